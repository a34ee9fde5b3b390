import json
from uuid import uuid4

import pytest

from tests.support.assertions import assert_error
from tests.support.photos import JPEG, get_photo
from twinleaf.core.api_version import API_VERSION, API_VERSION_HEADER, MIN_APP_API_VERSION

OUTDATED_HEADERS = {API_VERSION_HEADER: str(MIN_APP_API_VERSION - 1)}


def assert_version_header(response, expected_status):
    assert response.status_code == expected_status
    assert response.headers[API_VERSION_HEADER] == str(API_VERSION)


@pytest.mark.parametrize(
    ("method", "path", "expected_status"),
    [
        ("GET", "/sync", 200),
        ("GET", "/export/archive", 200),
        ("POST", "/auth/logout", 204),
        ("GET", "/unknown", 404),
        ("DELETE", "/sync", 405),
        ("POST", "/signals", 422),
    ],
)
async def test_response_has_the_version(ann, method, path, expected_status):
    assert_version_header(await ann.send_request(method, path), expected_status)


async def test_photo_response_has_the_version(ann):
    assert_version_header(await get_photo(ann, await ann.upload_photo(JPEG)), 200)


async def test_oversize_body_response_has_the_version(client):
    assert_version_header(await client.post("/signals", content=b" " * 300_000), 413)


async def test_unhandled_exception_response_has_the_version(client, mailer, monkeypatch):
    async def raise_error(email, code, locale):
        raise RuntimeError

    monkeypatch.setattr(mailer, "send_code", raise_error)

    response = await client.post("/auth/request-code", json={"email": "ann@example.com"})

    assert_version_header(response, 500)


async def test_socket_handshake_has_the_version(ann, second_worker):
    async with second_worker.open_socket(ann) as websocket:
        assert_version_header(websocket.response, 101)


def test_openapi_file_has_the_version(app):
    assert app.openapi()["info"]["version"] == str(API_VERSION)


@pytest.mark.parametrize("path", ["/sync", "/removed-route"])
async def test_outdated_app_is_told_to_update(ann, path):
    response = await ann.send_request("GET", path, headers=OUTDATED_HEADERS)

    assert_error(response, 426, "app_update_required")
    assert_version_header(response, 426)


@pytest.mark.parametrize("app_version", [MIN_APP_API_VERSION, API_VERSION + 1])
async def test_app_at_or_above_the_minimum_is_served(client, app_version):
    response = await client.get("/health", headers={API_VERSION_HEADER: str(app_version)})

    assert_version_header(response, 200)


@pytest.mark.parametrize("app_version", ["", "two", "2.0", "9" * 10])
async def test_malformed_version_is_refused(client, app_version):
    response = await client.get("/health", headers={API_VERSION_HEADER: app_version})

    assert_error(response, 400, "invalid_request")


async def test_unknown_body_field_is_refused_by_name(ann):
    response = await ann.post_record("gratitudes", text="Thanks", stickerId=3)

    assert_error(response, 422, "invalid_request")
    assert response.json()["message"].startswith("body.stickerId: ")


async def test_unknown_field_name_with_a_lone_surrogate_is_refused(ann):
    content = json.dumps({"id": str(uuid4()), "text": "Thanks", "a\ud83d": 1})
    headers = {"Content-Type": "application/json"}
    path = f"{ann.couple_path}/gratitudes"

    response = await ann.send_request("POST", path, content=content, headers=headers)

    assert_error(response, 422, "invalid_request")


def test_every_json_request_body_forbids_unknown_fields(app):
    document = app.openapi()
    body_schemas = [
        content["schema"]
        for path_item in document["paths"].values()
        for operation in path_item.values()
        if (content := operation.get("requestBody", {}).get("content", {}).get("application/json"))
    ]
    names = {
        variant["$ref"].rpartition("/")[2]
        for schema in body_schemas
        for variant in schema.get("anyOf", [schema])
    }

    schemas = document["components"]["schemas"]
    assert [name for name in names if schemas[name].get("additionalProperties", True)] == []
