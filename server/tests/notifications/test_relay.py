"""The production gateway against a mock of gorush's `POST /api/push` on a loopback port."""

import json
import socket

import pytest

from dev.mock_relay import start_mock_relay
from twinleaf.core.push import PushPayload
from twinleaf.gateways.push_relay import PushDeliveryError, RelayPushGateway
from twinleaf.notifications import delivery

PUSH_DATA = {"kind": "signal", "coupleId": "couple-id", "signalId": "signal-id"}
IOS_FAILURE = {"type": "failed-push", "platform": "ios", "error": "Post /3/device/apns-token: EOF"}
IOS_FAILURE_RESPONSE = json.dumps({"success": "ok", "counts": 1, "logs": [IOS_FAILURE]})


@pytest.fixture
def relay():
    with start_mock_relay() as relay:
        yield relay


@pytest.fixture
def bound_socket():
    """A loopback socket that refuses connections until it listens, and never responds."""
    with socket.socket() as bound_socket:
        bound_socket.bind(("127.0.0.1", 0))
        yield bound_socket


@pytest.fixture
def create_gateway(settings, monkeypatch):
    monkeypatch.setenv("no_proxy", "127.0.0.1")
    return lambda url: RelayPushGateway(settings.model_copy(update={"PUSH_RELAY_URL": url}))


@pytest.fixture
def check_in_through_relay(ann, push_gateway, create_gateway, monkeypatch):
    """Create a check-in whose push goes to the relay at `url`, and return the status code."""

    async def create_check_in(url):
        monkeypatch.setattr(push_gateway, "send", create_gateway(url).send)
        return (await ann.post_record("check-ins", mood=4)).status_code

    return create_check_in


async def send_push(gateway, **tokens_by_platform):
    endpoint_ids = [
        await gateway.register(token, platform) for platform, token in tokens_by_platform.items()
    ]
    await gateway.send("user-id", PushPayload(endpoint_ids, "Title", "Body", PUSH_DATA))


async def test_ios_push_is_an_alert_with_its_data_under_body(relay, create_gateway):
    await send_push(create_gateway(relay.url), ios="apns-token")

    assert relay.notifications == [
        {
            "tokens": ["apns-token"],
            "platform": 1,
            "topic": "app.twinleaf",
            "push_type": "alert",
            "priority": "high",
            "title": "Title",
            "message": "Body",
            "sound": "default",
            "data": {"body": PUSH_DATA},
        }
    ]


async def test_android_push_is_a_high_priority_data_message(relay, create_gateway):
    await send_push(create_gateway(relay.url), android="instance-id:fcm-token")

    assert relay.notifications == [
        {
            "tokens": ["instance-id:fcm-token"],
            "platform": 2,
            "android": {"priority": "high"},
            "data": {
                "title": "Title",
                "message": "Body",
                "channelId": "partner",
                "body": json.dumps(PUSH_DATA),
            },
        }
    ]


async def test_devices_of_one_user_share_one_request(relay, create_gateway):
    await send_push(create_gateway(relay.url), ios="apns-token", android="fcm-token")

    assert (relay.request_paths, len(relay.notifications)) == (["/api/push"], 2)


@pytest.mark.parametrize("path_prefix", ["/relay", "/relay/"])
async def test_path_prefix_of_relay_url_is_kept(relay, create_gateway, path_prefix):
    await send_push(create_gateway(relay.url + path_prefix), ios="apns-token")

    assert relay.request_paths == ["/relay/api/push"]


async def test_write_succeeds_without_a_relay(check_in_through_relay, log_output):
    assert await check_in_through_relay(None) == 201
    assert "failed" not in log_output.getvalue()


@pytest.mark.parametrize("status", [400, 401, 503])
async def test_write_succeeds_if_relay_refuses(relay, check_in_through_relay, log_output, status):
    relay.response_status = status

    assert await check_in_through_relay(relay.url) == 201
    assert f"Relay returned status={status}" in log_output.getvalue()


async def test_write_succeeds_if_relay_returns_no_json(relay, check_in_through_relay, log_output):
    relay.response_body = "<html></html>"

    assert await check_in_through_relay(relay.url) == 201
    assert "JSONDecodeError" in log_output.getvalue()


async def test_write_succeeds_if_relay_is_down(bound_socket, check_in_through_relay, log_output):
    _, port = bound_socket.getsockname()

    assert await check_in_through_relay(f"http://127.0.0.1:{port}") == 201
    assert "ConnectError" in log_output.getvalue()


async def test_write_succeeds_if_relay_times_out(
    bound_socket, check_in_through_relay, log_output, monkeypatch
):
    monkeypatch.setattr(delivery, "SEND_TIMEOUT_SECONDS", 0.05)
    bound_socket.listen()
    _, port = bound_socket.getsockname()

    assert await check_in_through_relay(f"http://127.0.0.1:{port}") == 201
    assert "Timeout" in log_output.getvalue()


async def test_refused_request_raises_for_a_retry(relay, create_gateway):
    relay.response_status = 503

    with pytest.raises(PushDeliveryError):
        await send_push(create_gateway(relay.url), ios="apns-token")


async def test_push_that_reaches_no_device_raises_for_a_retry(relay, create_gateway):
    relay.response_body = IOS_FAILURE_RESPONSE

    with pytest.raises(PushDeliveryError):
        await send_push(create_gateway(relay.url), ios="apns-token")


async def test_partial_failure_is_logged_without_its_token(relay, create_gateway, log_output):
    relay.response_body = IOS_FAILURE_RESPONSE

    await send_push(create_gateway(relay.url), ios="apns-token", android="fcm-token")

    assert "Push to platform=ios of userId=user-id failed" in log_output.getvalue()
    assert "apns-token" not in log_output.getvalue()


@pytest.mark.parametrize(("url", "expected"), [(None, True), ("http://127.0.0.1", False)])
def test_gateway_is_disabled_only_without_a_relay_url(create_gateway, url, expected):
    assert create_gateway(url).is_disabled is expected


@pytest.mark.parametrize("is_disabled", [True, False])
async def test_profile_reports_a_disabled_gateway(ann, push_gateway, monkeypatch, is_disabled):
    monkeypatch.setattr(push_gateway, "is_disabled", is_disabled)

    assert (await ann.call_api("GET", "/me"))["isPushDisabled"] is is_disabled
