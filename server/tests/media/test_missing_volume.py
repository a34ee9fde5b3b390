import shutil
from contextlib import contextmanager

import pytest

from tests.support.assertions import assert_error
from tests.support.memories import create_memory
from tests.support.photos import JPEG, get_photo, list_photo_files, post_photo
from twinleaf.photos.cleanup import delete_released_photos


@contextmanager
def unmount_volume(settings):
    """Leave an empty directory in place of MEDIA_DIRECTORY."""
    directory = settings.MEDIA_DIRECTORY
    unmounted_directory = directory.rename(directory.with_suffix(".unmounted"))
    directory.mkdir()
    try:
        yield
    finally:
        shutil.rmtree(directory)
        unmounted_directory.rename(directory)


@pytest.fixture
async def key(ann):
    return await ann.upload_photo(JPEG)


@pytest.fixture(autouse=True)
async def memory_id(ann, key):
    return await create_memory(ann, photoKeys=[key])


@pytest.mark.parametrize("path", ["/health", "/export/archive"])
async def test_route_reports_the_missing_volume(ann, settings, path):
    with unmount_volume(settings):
        assert_error(await ann.send_request("GET", path), 503, "storage_unavailable")


async def test_photo_is_not_reported_as_deleted(ann, key, settings):
    with unmount_volume(settings):
        assert_error(await get_photo(ann, key), 503, "storage_unavailable")


async def test_upload_is_not_stored_in_the_mount_point(ann, settings):
    with unmount_volume(settings):
        assert_error(await post_photo(ann, JPEG), 503, "storage_unavailable")


async def test_json_export_does_not_need_the_volume(ann, settings):
    with unmount_volume(settings):
        assert len((await ann.call_api("GET", "/export"))["memories"]) == 1


async def test_files_are_deleted_once_the_volume_returns(ann, key, memory_id, context):
    with unmount_volume(context.settings):
        await ann.delete_record("memories", memory_id)

    await delete_released_photos(context)

    assert list_photo_files(context.settings, key) == []
