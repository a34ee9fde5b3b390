"""Neither partner can obtain the contents of a capsule before it opens."""

from io import BytesIO
from zipfile import ZipFile

import pytest

from tests.support.assertions import assert_error
from tests.support.memories import create_memory, get_memory, post_memory
from tests.support.photos import JPEG, get_photo, list_photo_files

TITLE = "For next year"
CONTENTS = {"note": "Sealed note", "placeName": "Sealed place", "lat": 68.7057, "lng": -99.1455}


@pytest.fixture
async def key(ann):
    return await ann.upload_photo(JPEG)


@pytest.fixture(autouse=True)
async def capsule_id(ann, key):
    return await create_memory(
        ann, title=TITLE, isCapsule=True, opensAt="2027-01-09T09:00Z", photoKeys=[key], **CONTENTS
    )


@pytest.fixture(params=["author", "partner"])
def viewer(request, ann, ben):
    return ann if request.param == "author" else ben


def list_disclosed_values(text, key):
    return [value for value in (TITLE, key, *CONTENTS.values()) if str(value) in text]


@pytest.mark.parametrize("path", ["/sync", "/export"])
async def test_listing_discloses_only_the_title(viewer, key, path):
    response = await viewer.send_request("GET", path)

    assert list_disclosed_values(response.text, key) == [TITLE]


async def test_direct_read_discloses_only_the_title(viewer, key, capsule_id):
    assert list_disclosed_values(str(await get_memory(viewer, capsule_id)), key) == [TITLE]


async def test_archive_discloses_only_the_title(viewer, key):
    archive = ZipFile(BytesIO((await viewer.send_request("GET", "/export/archive")).content))

    assert archive.namelist() == ["twinleaf.json", "index.html"]
    for name in archive.namelist():
        assert list_disclosed_values(archive.read(name).decode(), key) == [TITLE]


@pytest.mark.parametrize("size", ["full", "thumbnail"])
async def test_photo_is_refused(viewer, key, size):
    assert_error(await get_photo(viewer, key, size), 403, "capsule_sealed")


async def test_edit_is_refused(ann, capsule_id):
    assert_error(await ann.patch_record("memories", capsule_id, note="New"), 409, "capsule_sealed")


@pytest.mark.parametrize("changes", [{"isCapsule": False}, {"opensAt": "2020-01-01T09:00Z"}])
async def test_capsule_fields_are_not_editable(ann, capsule_id, changes):
    assert_error(await ann.patch_record("memories", capsule_id, **changes), 422, "invalid_request")


async def test_capsule_cannot_be_overwritten_by_a_memory(viewer, key, capsule_id):
    assert_error(await post_memory(viewer, id=capsule_id, photoKeys=[key]), 409, "duplicate_id")


async def test_photo_cannot_be_attached_to_a_new_memory(viewer, key):
    assert_error(await post_memory(viewer, photoKeys=[key]), 422, "invalid_photo_key")


async def test_photo_cannot_be_attached_to_an_existing_memory(viewer, key):
    response = await viewer.patch_record("memories", await create_memory(viewer), photoKeys=[key])

    assert_error(response, 422, "invalid_photo_key")


async def test_photo_cannot_be_attached_to_a_vision_card_with_the_same_id(viewer, key, capsule_id):
    response = await viewer.post_record("vision-cards", id=capsule_id, imageKey=key, caption="A")

    assert_error(response, 422, "invalid_photo_key")


async def test_photo_cannot_become_a_profile_photo(viewer, key):
    response = await viewer.send_request("PATCH", "/me", json={"photoKey": key})

    assert_error(response, 422, "invalid_photo_key")


async def test_photo_cannot_be_attached_after_the_capsule_is_deleted(ann, key, capsule_id):
    await ann.delete_record("memories", capsule_id)

    assert_error(await post_memory(ann, photoKeys=[key]), 422, "invalid_photo_key")


async def test_author_can_delete_the_capsule_with_its_files(ann, key, capsule_id, settings):
    await ann.delete_record("memories", capsule_id)

    assert (await ann.get_sync_page())["memories"] == []
    assert list_photo_files(settings, key) == []
