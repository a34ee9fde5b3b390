"""Before Ben answers, nothing that he can obtain tells whether Ann added a photo or a choice."""

from typing import get_args

import pytest
from sqlalchemy import update

from tests.support.assertions import assert_error
from tests.support.leaks import GET_ROUTES, get_response_text
from tests.support.photos import JPEG, get_photo, post_photo
from tests.support.questions import ask_question
from tests.support.responses import get_comparable_body
from twinleaf.photos.models import Photo
from twinleaf.photos.schemas import PhotoSize

QUOTA_BYTES = 1_000_000


@pytest.fixture
def small_quota(settings, monkeypatch):
    monkeypatch.setattr(settings, "MEDIA_QUOTA_BYTES", QUOTA_BYTES)


@pytest.fixture
async def question(ann):
    return await ask_question(ann, choices=["Sea", "Mountains"])


@pytest.fixture
async def photo_key(ann):
    return await ann.upload_photo(JPEG)


@pytest.fixture
async def answer_id(ann, question, photo_key):
    return await ann.answer_question(question, None, photoKey=photo_key, choiceIndex=1)


@pytest.mark.parametrize("route", GET_ROUTES)
async def test_get_route_omits_the_photo_and_the_choice(
    ben, answer_id, photo_key, path_parameters, route
):
    response = await ben.send_request("GET", route.format(**path_parameters))

    text = get_response_text(response).replace(" ", "")
    assert response.is_success
    assert photo_key not in text
    assert '"choiceIndex":1' not in text


@pytest.mark.parametrize("route", ["/sync", "/export", "/export/archive"])
async def test_get_route_has_both_after_the_reveal(ben, question, answer_id, photo_key, route):
    await ben.answer_question(question, "Either")

    text = get_response_text(await ben.send_request("GET", route)).replace(" ", "")

    assert photo_key in text
    assert '"choiceIndex":1' in text


@pytest.mark.parametrize("route", ["/sync", "/export"])
async def test_adding_a_photo_and_a_choice_changes_no_response(ann, ben, ann_answer_id, route):
    expected_body = await get_comparable_body(ben, route)
    changes = {"photoKey": await ann.upload_photo(JPEG), "choiceIndex": 1}

    await ann.call_api("PATCH", f"{ann.couple_path}/answers/{ann_answer_id}", json=changes)

    assert await get_comparable_body(ben, route) == expected_body


@pytest.mark.parametrize("size", get_args(PhotoSize))
async def test_photo_is_refused_before_the_reveal(ben, answer_id, photo_key, size):
    assert_error(await get_photo(ben, photo_key, size), 403, "not_member")


async def test_photo_is_served_after_the_reveal(ben, question, answer_id, photo_key):
    await ben.answer_question(question, "Either")

    assert (await get_photo(ben, photo_key)).status_code == 200


async def test_photo_cannot_become_the_cover(ben, answer_id, photo_key):
    response = await ben.send_request("PATCH", ben.couple_path, json={"coverPhotoKey": photo_key})

    assert_error(response, 422, "invalid_photo_key")


async def fill_quota(context):
    async with context.database.engine.begin() as connection:
        await connection.execute(update(Photo).values(byte_count=QUOTA_BYTES))


async def test_photo_does_not_use_the_partners_quota(ben, answer_id, context, small_quota):
    await fill_quota(context)

    assert (await post_photo(ben, JPEG)).status_code == 201


async def test_photo_uses_the_partners_quota_after_the_reveal(
    ben, question, answer_id, context, small_quota
):
    await fill_quota(context)
    await ben.answer_question(question, "Either")

    assert_error(await post_photo(ben, JPEG), 413, "quota_exceeded")


async def test_events_equal_those_of_a_text_answer(ann, ben, question, second_worker):
    async with second_worker.open_socket(ben) as websocket:
        await second_worker.drain_events(websocket, ben)
        await ann.answer_question(await ann.get_todays_question(), "Only text")
        expected_events = await second_worker.drain_events(websocket, ben)

        await ann.answer_question(
            question, None, photoKey=await ann.upload_photo(JPEG), choiceIndex=1
        )

        assert await second_worker.drain_events(websocket, ben) == expected_events


async def test_push_equals_that_of_a_text_answer(ann, ben, question, answer_id, push_gateway):
    daily_question = await ann.get_todays_question()
    await ann.answer_question(daily_question, "Only text")

    *_, photo_push, text_push = push_gateway.list_payloads(ben.id)

    assert (photo_push.title, photo_push.body) == (text_push.title, text_push.body)
    assert photo_push.data == text_push.data | {"questionId": question["questionId"]}
