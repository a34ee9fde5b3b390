import json
from uuid import uuid4

import pytest

from tests.support.assertions import assert_error


async def post_raw_body(user, content):
    headers = {"Content-Type": "application/json"}
    path = f"{user.couple_path}/gratitudes"
    return await user.send_request("POST", path, content=content, headers=headers)


@pytest.mark.parametrize("text", ["<b>bold</b>", "'; --", "100%", "شكرا لك", "👩‍❤️‍👨", "a\nb"])
async def test_text_is_stored_as_typed(ann, text):
    await ann.create_record("gratitudes", text=text)

    assert (await ann.get_sync_page())["gratitudes"][0]["text"] == text


@pytest.mark.parametrize("text", ["a\x00b", "a\ud83db", " \n "])
async def test_unstorable_or_blank_text_is_refused(ann, text):
    response = await post_raw_body(ann, json.dumps({"id": str(uuid4()), "text": text}))

    assert_error(response, 422, "invalid_request")


@pytest.mark.parametrize(("length", "expected_status"), [(280, 201), (281, 422)])
async def test_length_counts_code_points_after_trimming(ann, length, expected_status):
    response = await ann.post_record("check-ins", mood=3, note=f" {'😀' * length} ")

    assert response.status_code == expected_status


async def test_validation_message_names_the_limit_without_the_input(ann):
    response = await ann.post_record("gratitudes", text="x" * 501)

    assert response.json()["message"] == "body.text: String should have at most 500 characters"


async def test_oversize_body_is_refused(ann):
    assert_error(await post_raw_body(ann, b" " * (256 * 1024 + 1)), 413, "body_too_large")


async def test_upload_limit_does_not_apply_to_a_record_path_that_ends_in_media(ann):
    response = await ann.patch_record("plans", "media", title=" " * 256 * 1024)

    assert_error(response, 413, "body_too_large")


async def test_oversize_chunked_body_is_refused(ann):
    async def generate_chunks():
        for _ in range(3):
            yield b" " * 100_000

    assert_error(await post_raw_body(ann, generate_chunks()), 413, "body_too_large")


@pytest.mark.parametrize(
    ("created_at", "expected_date"),
    [("2026-12-24T10:00:00+01:00", "2026-12-24"), ("2030-01-01T00:00:00Z", "2027-01-08")],
)
async def test_created_at_is_clamped_to_now(ann, created_at, expected_date):
    await ann.create_record("gratitudes", text="Thanks", createdAt=created_at)

    assert (await ann.get_sync_page())["gratitudes"][0]["createdAt"].startswith(expected_date)


@pytest.mark.parametrize(
    ("collection", "field_name"),
    [("gratitudes", "text"), ("plans", "title"), ("vision-cards", "caption")],
)
async def test_invisible_required_text_is_refused(ann, collection, field_name):
    response = await ann.post_record(collection, **{field_name: "\u200b \u2060"})

    assert_error(response, 422, "invalid_request")


async def test_invisible_optional_text_is_stored_as_empty(ann):
    await ann.create_record("check-ins", mood=3, note="\u200b")

    assert (await ann.get_sync_page())["checkIns"][0]["note"] == ""
