from copy import deepcopy

import pytest

from dev.databases import build_alembic_config
from tests.support.assertions import assert_error
from tests.support.migrations import list_schema_differences
from tests.support.photos import get_photo
from tests.support.release import PHOTO_KEYS, RECORD_IDS, RELEASE_DIRECTORY, RELEASE_RESPONSES

RELEASE_REQUESTS = [(name, path) for name, bodies in RELEASE_RESPONSES.items() for path in bodies]
SHARED_PHOTOS = ["profile", "memoryLandscape", "memoryPortrait", "openedCapsule", "visionCard"]


def convert_responses(responses):
    for response in responses:
        response |= {"targetCollection": "answers", "targetId": response.pop("answerId")}
    return responses


def convert_release_response(path, release_body):
    """Return `release_body` in the current API's format, without the values that may change."""
    body = deepcopy(release_body)
    if path == "/sync":
        del body["cursor"]
        for tombstone in body["tombstones"]:
            tombstone["collection"] = tombstone["collection"].removeprefix("answer-")
    if path in ("/sync", "/export"):
        body["comments"] = convert_responses(body.pop("answerComments"))
        body["reactions"] = convert_responses(body.pop("answerReactions"))
    if "fund" in body:
        fund = body.pop("fund")
        body["funds"] = [fund] if fund else []
    if path.startswith("/daily-questions"):
        for question in body:
            del question["text"], question["category"]
    return body


def sort_records(items):
    """Order records by id. Any other list, such as `photoKeys`, keeps its order."""
    return sorted(items, key=lambda item: item.get("id", "") if isinstance(item, dict) else "")


def assert_values_preserved(actual, expected, location):
    """Like `==`, except that an object in `actual` may have additional fields."""
    if isinstance(expected, dict):
        for name, expected_value in expected.items():
            assert name in actual, f"{location}.{name} is missing"
            assert_values_preserved(actual[name], expected_value, f"{location}.{name}")
    elif isinstance(expected, list):
        assert len(actual) == len(expected), f"{location} has another length"
        for item, expected_item in zip(sort_records(actual), sort_records(expected), strict=True):
            assert_values_preserved(item, expected_item, f"{location}[]")
    else:
        assert actual == expected, location


@pytest.mark.parametrize(("user_name", "path"), RELEASE_REQUESTS)
async def test_response_has_every_value_that_the_release_returned(server, user_name, path):
    expected_body = convert_release_response(path, RELEASE_RESPONSES[user_name][path])

    body = await server.users[user_name].call_api("GET", path)

    assert_values_preserved(body, expected_body, path)


@pytest.mark.parametrize("path", ["/sync", "/export", "/export/archive"])
async def test_hidden_text_stays_hidden_from_the_partner(server, path):
    response = await server.users["ben"].send_request("GET", path)

    assert b"Your yellow raincoat" in response.content
    assert b"SECRET" not in response.content


@pytest.mark.parametrize("path", ["/sync", "/export"])
async def test_private_reflection_stays_unknown_to_the_partner(server, path):
    body = await server.users["ben"].call_api("GET", path)

    assert RECORD_IDS["privateReflection"] not in str(body)


@pytest.mark.parametrize("size", ["full", "thumbnail"])
@pytest.mark.parametrize("photo_name", SHARED_PHOTOS)
async def test_shared_photo_is_served_unchanged(server, photo_name, size):
    key = PHOTO_KEYS[photo_name]
    release_path = RELEASE_DIRECTORY / "media" / key[:2] / f"{key}-{size}.jpg"

    response = await get_photo(server.users["ben"], key, size)

    assert response.content == release_path.read_bytes()


@pytest.mark.parametrize(
    ("user_name", "photo_name", "expected_code"),
    [
        ("ann", "sealedCapsule", "capsule_sealed"),
        ("ben", "sealedCapsule", "capsule_sealed"),
        ("ben", "unattached", "not_member"),
        ("cat", "memoryLandscape", "not_member"),
        ("eve", "dissolvedMemory", "not_paired"),
    ],
)
async def test_hidden_photo_stays_hidden(server, user_name, photo_name, expected_code):
    response = await get_photo(server.users[user_name], PHOTO_KEYS[photo_name])

    assert_error(response, 403, expected_code)


def test_upgraded_schema_matches_the_models(server):
    config = build_alembic_config(server.context.settings.DATABASE_URL)

    assert list_schema_differences(config) == []
