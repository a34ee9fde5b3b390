"""Rolls a database back without PostgreSQL's client programs, for the tests of a restore."""

from collections.abc import Collection

from fastapi import APIRouter

from dev.databases import SERVER_DIRECTORY
from twinleaf.core.context import AppContext, ContextDep
from twinleaf.core.database import Base

AFTER_RESTORE_SCRIPT = SERVER_DIRECTORY.parent / "deploy" / "after-restore.sql"

router = APIRouter(prefix="/dev", include_in_schema=False)


async def execute_script(context: AppContext, *statements: str) -> None:
    async with context.database.autocommit_engine.connect() as connection:
        # PostgreSQL runs the statements of one query in one transaction.
        await connection.exec_driver_sql("; ".join(statements))


def combine_statements(statements: list[str]) -> str:
    """Return one statement, so that foreign keys are checked only after all of `statements`."""
    queries = (f"step_{index} AS ({statement})" for index, statement in enumerate(statements))
    return f"WITH {', '.join(queries)} SELECT"


async def copy_tables(context: AppContext, schema: str) -> None:
    copies = (f"CREATE TABLE {schema}.{name} AS TABLE {name}" for name in Base.metadata.tables)
    await execute_script(
        context, f"DROP SCHEMA IF EXISTS {schema} CASCADE", f"CREATE SCHEMA {schema}", *copies
    )


async def restore_tables(
    context: AppContext, schema: str, skipped_tables: Collection[str] = ()
) -> None:
    """Replace every row with those that `copy_tables` stored in `schema`."""
    deletes, inserts = [], []
    for name, table in Base.metadata.tables.items():
        if name in skipped_tables:
            continue
        columns = ", ".join(f'"{column.name}"' for column in table.c if not column.computed)
        deletes.append(f"DELETE FROM {name}")
        inserts.append(f"INSERT INTO {name} ({columns}) SELECT {columns} FROM {schema}.{name}")
    await execute_script(context, combine_statements(deletes), combine_statements(inserts))


@router.post("/snapshot", status_code=204)
async def take_snapshot(context: ContextDep) -> None:
    await copy_tables(context, "snapshot")


@router.post("/rollback", status_code=204)
async def roll_back_to_snapshot(context: ContextDep) -> None:
    await restore_tables(context, "snapshot")


@router.post("/after-restore", status_code=204)
async def run_after_restore_script(context: ContextDep) -> None:
    await execute_script(context, AFTER_RESTORE_SCRIPT.read_text())
