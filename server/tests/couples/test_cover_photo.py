from io import BytesIO
from zipfile import ZipFile

import pytest

from tests.support.assertions import assert_error
from tests.support.memories import create_memory
from tests.support.photos import JPEG, get_photo


@pytest.fixture
async def key(ann):
    return await ann.upload_photo(JPEG)


async def set_cover(user, key):
    return await user.send_request("PATCH", user.couple_path, json={"coverPhotoKey": key})


async def list_archived_photos(user):
    response = await user.send_request("GET", "/export/archive")
    return [name for name in ZipFile(BytesIO(response.content)).namelist() if name.endswith(".jpg")]


async def test_cover_reaches_the_partner(ann, ben, key):
    cursor = (await ben.get_sync_page())["cursor"]

    await set_cover(ann, key)

    assert (await ben.get_sync_page(cursor))["couple"]["coverPhotoKey"] == key
    assert (await get_photo(ben, key)).status_code == 200


async def test_partner_can_remove_the_cover(ann, ben, key):
    await set_cover(ann, key)

    await set_cover(ben, None)

    assert_error(await get_photo(ann, key), 404, "not_found")


async def test_start_date_change_keeps_the_cover(ann, ben, key):
    await set_cover(ann, key)

    await ann.call_api("PATCH", ann.couple_path, json={"startDate": "2020-02-02"})

    assert (await get_photo(ben, key)).status_code == 200


async def test_cover_survives_the_deletion_of_its_memory(ann, ben, key):
    memory_id = await create_memory(ann, photoKeys=[key])
    await set_cover(ben, key)

    await ann.delete_record("memories", memory_id)

    assert (await get_photo(ben, key)).status_code == 200


async def test_cover_survives_its_removal_from_the_memory(ann, ben, key):
    memory_id = await create_memory(ann, photoKeys=[key])
    await set_cover(ben, key)

    await ann.patch_record("memories", memory_id, photoKeys=[])

    assert (await get_photo(ben, key)).status_code == 200


async def test_memory_keeps_a_photo_that_is_no_longer_the_cover(ann, ben, key):
    await create_memory(ann, photoKeys=[key])
    await set_cover(ben, key)

    await set_cover(ben, None)

    assert (await get_photo(ben, key)).status_code == 200


async def test_photo_of_a_sealed_capsule_is_refused(ann, key):
    await create_memory(ann, photoKeys=[key], isCapsule=True, opensAt="2030-01-01T00:00:00Z")

    assert_error(await set_cover(ann, key), 422, "invalid_photo_key")


async def test_archive_has_the_cover(ann, ben, key):
    await set_cover(ann, key)

    assert await list_archived_photos(ben) == [f"photos/{key}.jpg"]


async def test_archive_has_a_cover_from_a_memory_once(ann, ben, key):
    await create_memory(ann, photoKeys=[key])
    await set_cover(ann, key)

    assert await list_archived_photos(ben) == [f"photos/{key}.jpg"]
