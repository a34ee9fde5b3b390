"""Photo access needs no code per record type: it follows the parent's `redact_row`."""

from dataclasses import replace
from uuid import UUID

import pytest

from tests.support.assertions import assert_error
from tests.support.photos import JPEG, get_photo
from twinleaf.photos.attachments import replace_photos
from twinleaf.registry import RECORD_TYPES


def hide_record(row, viewer):
    return None


def hide_photo_column(row, viewer):
    return {**row, "image_key": None}


@pytest.fixture(params=[hide_record, hide_photo_column])
async def hidden_photo_key(request, ann, monkeypatch):
    key = await ann.upload_photo(JPEG)
    await ann.create_record("vision-cards", imageKey=key)
    record_type = replace(RECORD_TYPES["vision_cards"], redact_row=request.param)
    monkeypatch.setitem(RECORD_TYPES, "vision_cards", record_type)
    return key


@pytest.fixture
async def couple_photo_key(ann, context):
    key, couple_id = await ann.upload_photo(JPEG), UUID(ann.couple_id)
    async with context.database.sessions.begin() as session:
        await replace_photos(session, UUID(ann.id), couple_id, "couples", couple_id, [UUID(key)])
    return key


async def test_photo_that_its_parent_hides_is_refused(ben, hidden_photo_key):
    assert_error(await get_photo(ben, hidden_photo_key), 403, "not_member")


async def test_photo_that_its_parent_hides_is_not_in_the_archive(ben, hidden_photo_key):
    response = await ben.send_request("GET", "/export/archive")

    assert hidden_photo_key.encode() not in response.raise_for_status().content


async def test_photo_of_the_couple_is_readable_by_the_partner(ben, couple_photo_key):
    assert (await get_photo(ben, couple_photo_key)).status_code == 200


async def test_photo_of_the_couple_is_refused_to_another_couple(
    couple_photo_key, create_paired_users
):
    cat, _ = await create_paired_users(("Cat", "Dan"))

    assert_error(await get_photo(cat, couple_photo_key), 403, "not_member")


@pytest.mark.parametrize("table_name", RECORD_TYPES)
def test_every_key_column_is_declared_as_a_photo_column(table_name):
    model = RECORD_TYPES[table_name].model
    key_columns = {
        column.name for column in model.__table__.columns if column.name.endswith(("_key", "_keys"))
    }

    assert set(model.photo_columns) == key_columns
