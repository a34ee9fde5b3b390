from typing import Any, NamedTuple

from sqlalchemy.sql.dml import ReturningInsert

from twinleaf.core.driver_queries import Parameters


class SideEffect(NamedTuple):
    """A statement that runs as a CTE of a record's INSERT, which saves its round trip.

    It does not see the new record. The side effects of one INSERT share their parameter names.
    """

    # A constant, because the combined statement is cached by it.
    statement: ReturningInsert[Any]
    parameters: Parameters
