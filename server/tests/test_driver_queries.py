import pytest
from sqlalchemy import func, select, update

from twinleaf.core.database import Database
from twinleaf.core.driver_queries import DriverQuery, begin_driver_transaction
from twinleaf.users.models import User

SELECT_BACKEND_PID = DriverQuery(select(func.pg_backend_pid()))
RENAME_USERS = DriverQuery(update(User).values(display_name="Eve").returning(User.id))


async def rename_users_and_raise(engine):
    async with begin_driver_transaction(engine) as connection:
        await RENAME_USERS.fetch_rows(connection, {})
        raise RuntimeError


async def test_exception_rolls_back_a_driver_transaction(context, ann):
    with pytest.raises(RuntimeError):
        await rename_users_and_raise(context.database.engine)

    async with context.database.autocommit_engine.connect() as connection:
        # NOWAIT fails if the transaction is still open.
        query = select(User.display_name).filter_by(id=ann.id).with_for_update(nowait=True)
        assert await connection.scalar(query) == "Ann"


async def test_reused_cursor_is_replaced_with_its_connection(settings):
    database = Database(settings.DATABASE_URL)

    async with database.autocommit_engine.connect() as connection:
        first_row = await SELECT_BACKEND_PID.fetch_first_row(connection, {})
        await connection.invalidate()
    async with database.autocommit_engine.connect() as connection:
        second_row = await SELECT_BACKEND_PID.fetch_first_row(connection, {})
    await database.close_pools()

    assert second_row != first_row
