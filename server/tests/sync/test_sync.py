import asyncio

import pytest
from psycopg import AsyncCursor
from sqlalchemy import text, update

from tests.support.assertions import assert_error
from tests.support.locks import wait_until_blocked
from tests.support.sync import insert_gratitudes, list_record_tombstones, list_sync_pages
from twinleaf.gratitudes.models import Gratitude
from twinleaf.records.models import CoupleRecord
from twinleaf.registry import RECORD_TYPES
from twinleaf.sync.schemas import RecordCollections


def test_every_record_model_is_a_record_type_and_a_sync_field():
    models = [mapper.class_ for mapper in CoupleRecord.registry.mappers]
    table_names = {model.__tablename__ for model in models if issubclass(model, CoupleRecord)}

    assert table_names == set(RECORD_TYPES) == set(RecordCollections.model_fields)


async def test_first_sync_is_full_and_carries_the_couple(ann, ben):
    page = await ann.get_sync_page()

    assert page["isFullSync"]
    assert page["couple"]["memberIds"] == [ann.id, ben.id]


async def test_unchanged_sync_is_empty(ann):
    await ann.create_record("gratitudes", text="Thanks")
    cursor = (await ann.get_sync_page())["cursor"]

    page = await ann.get_sync_page(cursor)

    assert {key for key, value in page.items() if value} == {
        "cursor",
        "coupleId",
        "progress",
        "questionsDigest",
    }


async def test_unchanged_sync_runs_one_statement(ann, monkeypatch):
    await ann.create_record("reflections", promptText="Why?", text="Rest")
    cursor = (await ann.get_sync_page())["cursor"]
    statements = []
    execute_statement = AsyncCursor.execute

    def record_statement(database_cursor, statement, *arguments, **options):
        statements.append(statement)
        return execute_statement(database_cursor, statement, *arguments, **options)

    monkeypatch.setattr(AsyncCursor, "execute", record_statement)
    await ann.get_sync_page(cursor)

    assert len(statements) == 1


async def test_incremental_sync_carries_only_later_changes(ann, ben):
    await ann.create_record("gratitudes", text="First")
    cursor = (await ben.get_sync_page())["cursor"]
    await ann.create_record("gratitudes", text="Second")

    page = await ben.get_sync_page(cursor)

    assert [record["text"] for record in page["gratitudes"]] == ["Second"]
    assert page["couple"] is None


async def test_deletion_arrives_as_a_tombstone(ann, ben):
    record_id = await ann.create_record("check-ins", mood=3)
    cursor = (await ben.get_sync_page())["cursor"]
    await ann.delete_record("check-ins", record_id)

    page = await ben.get_sync_page(cursor)

    assert list_record_tombstones(page) == [{"collection": "check-ins", "id": record_id}]


@pytest.mark.parametrize("cursor", ["garbage", f"{'0' * 32}.1"])
async def test_unknown_cursor_starts_a_full_sync(ann, cursor):
    assert (await ann.get_sync_page(cursor))["isFullSync"]


@pytest.mark.parametrize("path", ["/sync", "/export"])
async def test_read_ignores_a_write_that_commits_between_its_queries(ann, context, path):
    await ann.create_record("gratitudes", text="Before")

    async with context.database.engine.begin() as connection:
        # The lock suspends the read after it has selected the couple.
        await connection.execute(text("LOCK TABLE gratitudes"))
        pending_read = asyncio.create_task(ann.call_api("GET", path))
        await wait_until_blocked(context, transaction_count=1)
        await connection.execute(update(Gratitude).values(text="After"))

    assert [record["text"] for record in (await pending_read)["gratitudes"]] == ["Before"]


async def test_pages_deliver_each_record_once(ann, context):
    await insert_gratitudes(context, ann, range(2, 1202))

    pages = await list_sync_pages(ann)

    assert [len(page["gratitudes"]) for page in pages] == [500, 500, 200]
    assert len({record["id"] for page in pages for record in page["gratitudes"]}) == 1200


async def test_page_never_splits_a_version(ann, context):
    await insert_gratitudes(context, ann, [*range(2, 502), 501, 502])

    assert len((await ann.get_sync_page())["gratitudes"]) == 501


async def test_sync_during_concurrent_writes_misses_no_record(ann, ben):
    writes = asyncio.gather(
        *(author.create_record("gratitudes", text="Thanks") for author in [ann, ben] * 20)
    )
    pages = [await ben.get_sync_page()]
    while not writes.done():
        pages.append(await ben.get_sync_page(pages[-1]["cursor"]))
    pages.append(await ben.get_sync_page(pages[-1]["cursor"]))

    assert {record["id"] for page in pages for record in page["gratitudes"]} == set(await writes)


async def test_unpaired_user_cannot_sync(create_user):
    user = await create_user("Eve")

    assert_error(await user.send_request("GET", "/sync"), 403, "not_paired")


async def test_record_omits_the_columns_that_its_schema_does_not_name(ann):
    await ann.create_record("gratitudes", text="Thanks")

    [gratitude] = (await ann.get_sync_page())["gratitudes"]

    assert gratitude.keys() == {"id", "coupleId", "authorId", "createdAt", "text"}
