from io import BytesIO
from uuid import uuid4
from zipfile import ZipFile

import pytest

from tests.support.assertions import assert_error
from tests.support.memories import create_memory, post_memory
from tests.support.photos import JPEG, encode_image, get_photo, list_photo_files


@pytest.fixture
async def key(ann):
    return await ann.upload_photo(encode_image((640, 480)))


async def test_unattached_upload_is_readable_by_its_uploader_only(ann, ben, key):
    assert (await get_photo(ann, key)).status_code == 200
    assert_error(await get_photo(ben, key), 403, "not_member")


async def test_memory_photo_is_readable_by_the_partner(ann, ben, key):
    await create_memory(ann, photoKeys=[key])

    assert (await get_photo(ben, key)).headers["Content-Type"] == "image/jpeg"


async def test_memory_photo_is_not_readable_by_another_couple(ann, key, create_paired_users):
    await create_memory(ann, photoKeys=[key])
    cat, _ = await create_paired_users(("Cat", "Dan"))

    assert_error(await get_photo(cat, key), 403, "not_member")


async def test_memory_photo_is_not_readable_by_its_uploader_after_unpairing(ann, key):
    await create_memory(ann, photoKeys=[key])

    await ann.call_api("POST", "/unpair", json={"confirmation": "UNPAIR"})

    assert_error(await get_photo(ann, key), 403, "not_paired")


async def test_token_in_the_url_is_ignored(ann, key, client):
    response = await client.get(f"/media/{key}", params={"token": ann.token})

    assert_error(response, 401, "invalid_session")


async def test_photo_whose_file_is_missing_is_not_found(ann, key, settings):
    for path in list_photo_files(settings, key):
        path.unlink()

    assert_error(await get_photo(ann, key), 404, "not_found")


async def test_profile_photo_is_readable_by_the_partner(ann, ben, key):
    await ann.call_api("PATCH", "/me", json={"photoKey": key})

    assert (await get_photo(ben, key)).status_code == 200


async def test_profile_photo_is_readable_only_by_its_user_after_unpairing(ann, ben, key):
    await ann.call_api("PATCH", "/me", json={"photoKey": key})

    await ann.call_api("POST", "/unpair", json={"confirmation": "UNPAIR"})

    assert (await get_photo(ann, key)).status_code == 200
    assert_error(await get_photo(ben, key), 403, "not_paired")


async def test_partners_upload_cannot_be_attached(ben, key):
    assert_error(await post_memory(ben, photoKeys=[key]), 422, "invalid_photo_key")


async def test_repeated_key_cannot_be_attached(ann, key):
    assert_error(await post_memory(ann, photoKeys=[key, key]), 422, "invalid_photo_key")


async def test_refused_memory_leaves_its_valid_photo_attachable(ann, key):
    response = await post_memory(ann, photoKeys=[key, str(uuid4())])

    assert_error(response, 422, "invalid_photo_key")
    assert (await post_memory(ann, photoKeys=[key])).status_code == 201


async def test_archive_holds_exactly_the_full_size_photos_that_the_viewer_may_read(ann, ben, key):
    await create_memory(ann, photoKeys=[key])
    await ann.upload_photo(JPEG)

    archive = ZipFile(BytesIO((await ben.send_request("GET", "/export/archive")).content))

    photos = [archive.read(name) for name in archive.namelist() if name.endswith(".jpg")]
    assert photos == [(await get_photo(ben, key)).content]
