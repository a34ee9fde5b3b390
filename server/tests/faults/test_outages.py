import asyncio
import json
from contextlib import asynccontextmanager, suppress
from uuid import uuid4

import pytest
from httpx import TransportError
from websockets.asyncio.client import connect

from dev.production_process import wait_until_healthy
from tests.support.assertions import assert_error
from tests.support.workers import receive_event

pytestmark = pytest.mark.faults

WRITER_COUNT = 8
WRITES_PER_WRITER = 40


async def write_until_acknowledged(user):
    """Retry with one Idempotency-Key, as the outbox does, and return the record's id."""
    record_id = str(uuid4())
    options = {"json": {"id": record_id, "text": "x"}, "headers": {"Idempotency-Key": record_id}}
    async with asyncio.timeout(120):
        while True:
            with suppress(TransportError):
                path = f"{user.couple_path}/gratitudes"
                response = await user.send_request("POST", path, **options)
                if response.status_code == 201:
                    return record_id
                assert_error(response, 503, "service_unavailable")
            await asyncio.sleep(0.1)


async def write_during_fault(user, inject_fault):
    """Return the ids of concurrent writes, a quarter of which precede `inject_fault`."""
    acknowledged_ids = []

    async def write_records():
        for _ in range(WRITES_PER_WRITER):
            acknowledged_ids.append(await write_until_acknowledged(user))
            if len(acknowledged_ids) == WRITER_COUNT * WRITES_PER_WRITER // 4:
                await asyncio.to_thread(inject_fault)

    await asyncio.gather(*(write_records() for _ in range(WRITER_COUNT)))
    return acknowledged_ids


async def list_synced_ids(user):
    pages = [await user.get_sync_page()]
    while pages[-1]["hasMore"]:
        pages.append(await user.get_sync_page(pages[-1]["cursor"]))
    return {record["id"] for page in pages for record in page["gratitudes"]}


@asynccontextmanager
async def open_socket(server, user):
    async with connect(server.events_url) as websocket:
        await websocket.send(json.dumps({"token": user.token, "cursor": "outdated"}))
        await receive_event(websocket)
        yield websocket


@pytest.fixture
def restart_database(cluster, server):
    def crash_and_start_cluster():
        cluster.crash_server()
        cluster.start_server()
        wait_until_healthy(server)

    return crash_and_start_cluster


async def test_database_crash_loses_no_acknowledged_write(ann, ben, restart_database):
    acknowledged_ids = await write_during_fault(ann, restart_database)

    assert set(acknowledged_ids) <= await list_synced_ids(ben)


async def test_open_socket_receives_events_after_a_database_crash(
    ann, ben, server, restart_database
):
    async with open_socket(server, ben) as websocket:
        await asyncio.to_thread(restart_database)
        # The listener's reconnect sends one event of its own.
        await receive_event(websocket)

        await write_until_acknowledged(ann)

        assert await receive_event(websocket) == {"type": "records_changed"}


async def test_killed_workers_lose_no_acknowledged_write(ann, ben, server):
    def kill_workers():
        for worker in server.list_workers():
            worker.kill()

    acknowledged_ids = await write_during_fault(ann, kill_workers)

    assert set(acknowledged_ids) <= await list_synced_ids(ben)


async def test_new_socket_receives_events_after_a_worker_is_killed(ann, ben, server):
    server.list_workers()[0].kill()
    await asyncio.to_thread(wait_until_healthy, server)

    async with open_socket(server, ben) as websocket:
        await write_until_acknowledged(ann)

        assert await receive_event(websocket) == {"type": "records_changed"}


async def test_signal_reaches_the_partner_while_the_push_relay_is_down(ann, ben):
    await ben.call_api("PUT", "/me/device", json={"pushToken": "token", "platform": "ios"})

    signal = await ann.call_api("POST", "/signals", json={"kind": "thinking"})

    assert (await ben.call_api("GET", "/export"))["signals"] == [signal]


async def test_code_request_is_refused_while_smtp_is_down(ann):
    response = await ann.client.post("/auth/request-code", json={"email": ann.email})

    assert_error(response, 503, "mail_unavailable")
