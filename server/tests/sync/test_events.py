import json
from datetime import date
from unittest.mock import AsyncMock

import psycopg
import pytest
from sqlalchemy import text
from websockets import ConnectionClosed
from websockets.asyncio.client import connect

from dev.api_client import pair_users, sign_in_user
from tests.support.workers import receive_event
from twinleaf.auth.sessions import SELECT_PRINCIPAL

TERMINATE_LISTENERS = """
    SELECT pg_terminate_backend(pid) FROM pg_stat_activity
    WHERE datname = current_database() AND query LIKE 'LISTEN%'
"""


async def test_write_on_one_worker_reaches_a_socket_on_another(ann, ben, second_worker):
    async with second_worker.open_socket(ben) as websocket:
        await ann.create_record("gratitudes", text="Thanks")

        assert await receive_event(websocket) == {"type": "records_changed"}


async def test_inviter_is_told_of_the_pairing(create_user, second_worker):
    creator, invitee = await create_user("Cam"), await create_user("Ida")
    async with second_worker.open_socket(creator) as websocket:
        await pair_users(creator, invitee, date(2021, 5, 7))

        assert await receive_event(websocket) == {"type": "couple_paired"}


async def test_write_sends_no_event_to_another_user(ann, create_user, second_worker):
    other_user = await create_user("Eve")
    async with second_worker.open_socket(other_user) as websocket:
        await ann.create_record("gratitudes", text="Thanks")

        assert await second_worker.drain_events(websocket, other_user) == []


async def test_refused_write_sends_no_event(ann, ben, second_worker):
    async with second_worker.open_socket(ben) as websocket:
        await ann.post_record("gratitudes", text="")

        assert await second_worker.drain_events(websocket, ben) == []


@pytest.mark.parametrize("first_message", [json.dumps({"token": "invalid"}), "not json", b"\x00"])
async def test_socket_without_a_valid_token_is_closed(second_worker, first_message):
    async with connect(second_worker.events_url) as websocket:
        await websocket.send(first_message)

        with pytest.raises(ConnectionClosed, match="1008"):
            await receive_event(websocket)


async def test_logout_closes_the_socket_of_that_session(ann, second_worker):
    async with second_worker.open_socket(ann) as websocket:
        await ann.call_api("POST", "/auth/logout")

        with pytest.raises(ConnectionClosed, match="1008"):
            await receive_event(websocket)


async def test_logout_leaves_the_socket_of_another_session_open(ann, client, mailer, second_worker):
    other_session = await sign_in_user(client, mailer, ann.email)
    async with second_worker.open_socket(ann) as websocket:
        await other_session.call_api("POST", "/auth/logout")

        assert await second_worker.drain_events(websocket, ann) == []


async def test_socket_is_told_to_sync_after_the_listener_reconnects(ann, context, second_worker):
    async with second_worker.open_socket(ann) as websocket:
        async with context.database.engine.begin() as connection:
            await connection.execute(text(TERMINATE_LISTENERS))

        assert await receive_event(websocket) == {"type": "records_changed"}


async def test_socket_is_told_to_retry_during_a_database_outage(ann, second_worker, monkeypatch):
    failing_query = AsyncMock(side_effect=psycopg.OperationalError)
    monkeypatch.setattr(SELECT_PRINCIPAL, "execute", failing_query)
    async with connect(second_worker.events_url) as websocket:
        await websocket.send(json.dumps({"token": ann.token}))

        with pytest.raises(ConnectionClosed, match="1013"):
            await receive_event(websocket)
