"""What happens while a client is slow to read an archive."""

import asyncio
from contextlib import AsyncExitStack
from io import BytesIO
from zipfile import ZipFile

import pytest
from httpx import RemoteProtocolError

from tests.support.assertions import assert_error
from tests.support.exports import create_large_memory, open_archive
from tests.support.memories import create_memory
from tests.support.photos import JPEG, get_photo, list_photo_files
from twinleaf.export import dependencies, download
from twinleaf.export.dependencies import export_queue
from twinleaf.photos.cleanup import delete_released_photos
from twinleaf.photos.holds import HOLD_DURATION


async def wait_until_exports_end():
    async with asyncio.timeout(30):
        while True:
            if not export_queue.request_counts:
                return
            await asyncio.sleep(0.01)


@pytest.fixture
async def exporter(ann, settings, second_worker):
    await create_large_memory(ann, settings)
    yield second_worker.route_user(ann)
    await wait_until_exports_end()


@pytest.fixture
async def key(ben):
    return await ben.upload_photo(JPEG)


@pytest.fixture
async def memory_id(exporter, ben, key):
    """A memory that comes after the point at which the archive stalls."""
    return await create_memory(ben, photoKeys=[key])


async def test_memory_deleted_during_a_download_stays_in_the_archive(exporter, ben, key, memory_id):
    expected_jpeg = (await get_photo(ben, key)).content

    async with open_archive(exporter) as response:
        await ben.delete_record("memories", memory_id)
        archive = ZipFile(BytesIO(await response.aread()))

    assert archive.read(f"photos/{key}.jpg") == expected_jpeg


async def test_photo_deleted_during_a_download_is_no_longer_served(exporter, ben, key, memory_id):
    async with open_archive(exporter):
        await ben.delete_record("memories", memory_id)

        assert_error(await get_photo(ben, key), 404, "not_found")


async def test_held_files_are_deleted_when_the_download_is_cancelled(
    exporter, ben, key, memory_id, settings
):
    async with open_archive(exporter):
        await ben.delete_record("memories", memory_id)
    await wait_until_exports_end()

    assert list_photo_files(settings, key) == []


async def test_held_files_are_deleted_when_the_hold_expires(exporter, ben, key, memory_id, context):
    async with open_archive(exporter):
        await ben.delete_record("memories", memory_id)
        context.clock.advance_time(HOLD_DURATION)

        await delete_released_photos(context)

        assert list_photo_files(context.settings, key) == []


async def test_download_holds_no_files_of_another_couple(exporter, create_paired_users, settings):
    cat, _ = await create_paired_users(("Cat", "Dan"))
    key = await cat.upload_photo(JPEG)
    memory_id = await create_memory(cat, photoKeys=[key])

    async with open_archive(exporter):
        await cat.delete_record("memories", memory_id)

        assert list_photo_files(settings, key) == []


async def test_download_holds_no_database_connection(exporter, second_worker):
    async with open_archive(exporter):
        assert second_worker.context.database.engine.pool.checkedout() == 0


async def test_stalled_download_is_ended(exporter, monkeypatch):
    monkeypatch.setattr(download, "SEND_TIMEOUT_SECONDS", 0.05)

    async with open_archive(exporter) as response:
        await wait_until_exports_end()

        with pytest.raises(RemoteProtocolError):
            await response.aread()


async def test_fourth_concurrent_export_is_refused(exporter):
    async with AsyncExitStack() as stack:
        for _ in range(3):
            await stack.enter_async_context(open_archive(exporter))

        assert_error(await exporter.send_request("GET", "/export"), 429, "rate_limited")


async def test_export_over_the_hourly_limit_is_refused(ann, monkeypatch):
    monkeypatch.setattr(dependencies, "MAX_EXPORTS_PER_HOUR", 1)
    await ann.call_api("GET", "/export")

    assert_error(await ann.send_request("GET", "/export/archive"), 429, "rate_limited")
