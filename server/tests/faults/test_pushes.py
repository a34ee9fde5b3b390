import pytest

from dev.mock_relay import start_mock_relay
from dev.production_process import start_server_process

pytestmark = pytest.mark.faults

PUSH_COUNT = 20


@pytest.fixture(scope="module")
def relay():
    with start_mock_relay() as relay:
        yield relay


@pytest.fixture(scope="module")
def server(cluster_settings, relay):
    with start_server_process(cluster_settings, worker_count=2, relay_url=relay.url) as server:
        yield server


@pytest.fixture
async def refused_check_in_ids(ann, ben, relay):
    """The ids of check-ins that were created while the relay answers 503."""
    relay.response_status = 503
    relay.request_paths.clear()
    relay.notifications.clear()
    await ben.call_api("PUT", "/me/device", json={"pushToken": "token", "platform": "ios"})
    check_in_ids = {await ann.create_record("check-ins", mood=4) for _ in range(PUSH_COUNT)}
    await relay.wait_until(lambda: len(relay.request_paths) >= PUSH_COUNT)
    return check_in_ids


async def receive_pushed_ids(relay):
    await relay.wait_until(lambda: len(relay.notifications) >= PUSH_COUNT)
    return {push["data"]["body"]["checkInId"] for push in relay.notifications}


async def test_relay_outage_loses_no_push(relay, refused_check_in_ids):
    relay.response_status = 200

    assert await receive_pushed_ids(relay) == refused_check_in_ids


async def test_killed_workers_lose_no_push(server, relay, refused_check_in_ids):
    for worker in server.list_workers():
        worker.kill()
    relay.response_status = 200

    assert await receive_pushed_ids(relay) == refused_check_in_ids
