from uuid import uuid4

from sqlalchemy import insert, update

from twinleaf.couples.models import Couple
from twinleaf.gratitudes.models import Gratitude
from twinleaf.records.models import UNSHARED_VERSION, PrivateChange
from twinleaf.reflections.models import Reflection


async def list_sync_pages(user):
    pages = [await user.get_sync_page()]
    while pages[-1]["hasMore"]:
        pages.append(await user.get_sync_page(pages[-1]["cursor"]))
    return pages


def build_row(context, author, version):
    owners = {"couple_id": author.couple_id, "author_id": author.id}
    return {**owners, "id": uuid4(), "version": version, "created_at": context.clock.get_now()}


async def insert_gratitudes(context, author, versions):
    rows = [build_row(context, author, version) for version in versions]
    async with context.database.engine.begin() as connection:
        await connection.execute(insert(Gratitude).values(text="Thanks"), rows)
        await connection.execute(update(Couple).values(version=max(versions)))


async def insert_private_reflections(context, author, row_count):
    rows = [build_row(context, author, UNSHARED_VERSION) for _ in range(row_count)]
    changes = [{"record_id": row["id"], "version": index + 1} for index, row in enumerate(rows)]
    stream = {"couple_id": author.couple_id, "viewer_id": author.id, "table_name": "reflections"}
    async with context.database.engine.begin() as connection:
        await connection.execute(
            insert(Reflection).values(prompt_text="Why?", text="Rest", shared=False), rows
        )
        await connection.execute(
            insert(PrivateChange).values(**stream, is_record_shared=False), changes
        )


def list_record_tombstones(page):
    """Omit the tombstones of unseen items, which accompany those of their records."""
    return [
        tombstone for tombstone in page["tombstones"] if tombstone["collection"] != "unseen-items"
    ]
