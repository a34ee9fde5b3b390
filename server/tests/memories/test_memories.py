from uuid import uuid4

import pytest

from tests.support.assertions import assert_error
from tests.support.memories import create_memory, get_memory, post_memory
from tests.support.photos import JPEG

PLACE = {"placeName": "Lisbon", "lat": 38.7057, "lng": -9.1455}


async def test_memory_reaches_the_partner_as_written(ann, ben):
    fields = {"title": "😀" * 80, "note": "<b>'; -- 100% مرحبا", **PLACE}

    await create_memory(ann, **fields)

    [memory] = (await ben.get_sync_page())["memories"]
    assert {name: memory[name] for name in fields} == fields


@pytest.mark.parametrize(
    "fields",
    [
        pytest.param({"title": " "}, id="blank-title"),
        pytest.param({"title": "😀" * 81}, id="long-title"),
        pytest.param({"note": "a" * 5001}, id="long-note"),
        pytest.param({"placeName": "a" * 121}, id="long-place"),
        pytest.param({"happenedOn": "2027-02-30"}, id="impossible-date"),
        pytest.param({"photoKeys": [str(uuid4()) for _ in range(11)]}, id="eleven-photos"),
        pytest.param({"lat": 91, "lng": 0}, id="latitude-range"),
        pytest.param({"lat": 0, "lng": "NaN"}, id="longitude-nan"),
        pytest.param({"lat": 38.7}, id="latitude-only"),
        pytest.param({"isCapsule": True}, id="capsule-without-date"),
        pytest.param({"opensAt": "2028-01-01T09:00Z"}, id="date-without-capsule"),
    ],
)
async def test_invalid_memory_is_refused(ann, fields):
    assert_error(await post_memory(ann, **fields), 422, "invalid_request")


async def test_ten_photos_can_be_reordered(ann):
    keys = [await ann.upload_photo(JPEG) for _ in range(10)]
    memory_id = await create_memory(ann, photoKeys=keys)

    await ann.patch_record("memories", memory_id, photoKeys=keys[::-1])

    assert (await get_memory(ann, memory_id))["photoKeys"] == keys[::-1]


@pytest.mark.parametrize("changes", [{"lng": 0}, {"lat": None, "lng": None}, {"placeName": None}])
async def test_edit_changes_only_the_named_place_fields(ann, changes):
    memory_id = await create_memory(ann, **PLACE)

    await ann.patch_record("memories", memory_id, **changes)

    memory = await get_memory(ann, memory_id)
    assert {name: memory[name] for name in PLACE} == PLACE | changes


async def test_one_coordinate_cannot_be_cleared(ann):
    memory_id = await create_memory(ann, **PLACE)

    assert_error(await ann.patch_record("memories", memory_id, lat=None), 422, "invalid_request")


async def test_partner_cannot_edit_a_memory(ann, ben):
    response = await ben.patch_record("memories", await create_memory(ann), title="Mine")

    assert_error(response, 403, "not_author")


async def test_partner_cannot_delete_a_memory(ann, ben):
    assert_error(await ben.delete_record("memories", await create_memory(ann)), 403, "not_author")
