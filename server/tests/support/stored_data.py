"""Reads what the server stores, without going through the API."""

from typing import get_args

from sqlalchemy import select

from tests.support.photos import get_photo_path
from twinleaf.core.database import Base
from twinleaf.photos.schemas import PhotoSize


async def find_rows_containing(context, *values):
    """Return, by table name, the text of every row that has one of `values` in any column."""
    rows_by_table = {}
    async with context.database.engine.connect() as connection:
        for name, table in Base.metadata.tables.items():
            row_texts = [str(tuple(row)) for row in await connection.execute(select(table))]
            if matches := [text for text in row_texts if any(value in text for value in values)]:
                rows_by_table[name] = sorted(matches)
    return rows_by_table


def list_referencing_tables(table_name):
    """Return the names of the tables that have a foreign key to `table_name`."""
    return {
        name
        for name, table in Base.metadata.tables.items()
        if any(key.column.table.name == table_name for key in table.foreign_keys)
    }


def list_photo_files(settings, photo_keys):
    paths = [
        get_photo_path(settings, photo_key, size)
        for photo_key in photo_keys
        for size in get_args(PhotoSize)
    ]
    return [path for path in paths if path.exists()]
