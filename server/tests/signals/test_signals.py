import asyncio
from collections import Counter
from datetime import timedelta

import pytest

from tests.support.assertions import assert_error


def post_signal(sender, kind="thinking", **fields):
    return sender.send_request("POST", "/signals", json={"kind": kind, **fields})


async def send_signal(sender):
    return (await post_signal(sender)).raise_for_status().json()["id"]


async def send_signals(sender, signal_count):
    for _ in range(signal_count):
        await send_signal(sender)


def post_signal_with_key(sender):
    headers = {"Idempotency-Key": "first-tap"}
    return sender.send_request("POST", "/signals", json={"kind": "thinking"}, headers=headers)


def post_seen(user, signal_id):
    return user.send_request("POST", f"/signals/{signal_id}/seen")


async def list_signals(viewer):
    return (await viewer.get_sync_page())["signals"]


async def test_heartbeat_reaches_the_partner_with_its_pattern(ann, ben):
    await post_signal(ann, "heartbeat", pattern=[200, 650])

    [signal] = await list_signals(ben)
    assert signal["senderId"] == ann.id
    assert (signal["kind"], signal["pattern"]) == ("heartbeat", [200, 650])


async def test_signal_pushes_its_id_to_the_partner_only(ann, ben, push_gateway):
    signal_id = await send_signal(ann)

    [push] = push_gateway.sent_pushes
    assert (str(push.user_id), push.payload.data["signalId"]) == (ben.id, signal_id)


async def test_signal_is_stored_if_the_push_fails(ann, ben, push_gateway, monkeypatch):
    async def raise_connection_error(user_id, payload):
        raise ConnectionError

    monkeypatch.setattr(push_gateway, "send", raise_connection_error)

    signal_id = await send_signal(ann)

    assert [signal["id"] for signal in await list_signals(ben)] == [signal_id]


@pytest.mark.parametrize("pattern", [[], [5000], [250] * 20])
async def test_pattern_within_the_limits_is_accepted(ann, pattern):
    assert (await post_signal(ann, "heartbeat", pattern=pattern)).status_code == 201


@pytest.mark.parametrize("pattern", [[100] * 21, [2500, 2501], [0], [-100], [100.5], [2**40]])
async def test_pattern_outside_the_limits_is_refused(ann, pattern):
    assert_error(await post_signal(ann, "heartbeat", pattern=pattern), 422, "invalid_request")


async def test_unknown_kind_is_refused(ann):
    assert_error(await post_signal(ann, "wave"), 422, "invalid_request")


async def test_unpaired_user_cannot_send_a_signal(create_user):
    assert_error(await post_signal(await create_user("Eve")), 403, "not_paired")


async def test_forty_concurrent_signals_across_two_workers_store_thirty(ann, ben, second_worker):
    senders = [ann, second_worker.route_user(ann)] * 20

    responses = await asyncio.gather(*(post_signal(sender) for sender in senders))

    assert Counter(response.status_code for response in responses) == {201: 30, 429: 10}
    assert len(await list_signals(ben)) == 30


async def test_signal_past_the_limit_sends_no_push(ann, ben, push_gateway):
    await send_signals(ann, 30)

    assert_error(await post_signal(ann), 429, "rate_limited")

    assert len(push_gateway.list_payloads(ben.id)) == 30


async def test_retry_after_is_the_time_until_the_oldest_signal_expires(ann, clock):
    await send_signals(ann, 30)
    clock.advance_time(timedelta(minutes=40))

    response = await post_signal(ann)

    assert 15 * 60 < int(response.headers["Retry-After"]) <= 20 * 60


async def test_limit_uses_a_rolling_hour(ann, clock):
    await send_signal(ann)
    clock.advance_time(timedelta(minutes=50))
    await send_signals(ann, 29)
    clock.advance_time(timedelta(minutes=11))

    status_codes = [(await post_signal(ann)).status_code for _ in range(2)]

    assert status_codes == [201, 429]


async def test_limit_counts_both_kinds_together(ann):
    await send_signals(ann, 30)

    assert_error(await post_signal(ann, "heartbeat"), 429, "rate_limited")


async def test_limit_is_per_sender(ann, ben):
    await send_signals(ann, 30)

    assert (await post_signal(ben)).status_code == 201


async def test_seen_time_reaches_the_receivers_next_sync(ann, ben):
    signal_id = await send_signal(ann)
    cursor = (await ben.get_sync_page())["cursor"]

    await post_seen(ben, signal_id)

    [signal] = (await ben.get_sync_page(cursor))["signals"]
    assert signal["seenAt"] is not None


async def test_marking_a_signal_seen_again_keeps_the_first_time(ann, ben, clock):
    signal_id = await send_signal(ann)
    await post_seen(ben, signal_id)
    expected_signals = await list_signals(ben)
    clock.advance_time(timedelta(hours=1))

    await post_seen(ben, signal_id)

    assert await list_signals(ben) == expected_signals


@pytest.mark.parametrize("path", ["/sync", "/export"])
async def test_sender_never_receives_the_seen_time(ann, ben, path):
    (await post_seen(ben, await send_signal(ann))).raise_for_status()

    [signal] = (await ann.call_api("GET", path))["signals"]

    assert signal["seenAt"] is None


async def test_sender_receives_no_event_when_a_signal_is_seen(ann, ben, second_worker):
    async with second_worker.open_socket(ann) as websocket:
        signal_id = await send_signal(ann)
        await second_worker.drain_events(websocket, ann)

        (await post_seen(ben, signal_id)).raise_for_status()

        assert await second_worker.drain_events(websocket, ann) == []


async def test_sender_cannot_mark_a_signal_seen(ann):
    assert_error(await post_seen(ann, await send_signal(ann)), 403, "not_receiver")


async def test_another_couple_cannot_mark_a_signal_seen(ann, create_paired_users):
    other_user, _ = await create_paired_users(("Cam", "Ida"))

    assert_error(await post_seen(other_user, await send_signal(ann)), 404, "not_found")


@pytest.mark.parametrize(("path", "expected_count"), [("/sync", 0), ("/export", 1)])
async def test_signal_older_than_thirty_days_is_only_exported(ann, clock, path, expected_count):
    await send_signal(ann)
    clock.advance_time(timedelta(days=31))

    assert len((await ann.call_api("GET", path))["signals"]) == expected_count


async def test_replayed_signal_gets_the_first_response(ann):
    first_response = await post_signal_with_key(ann)

    response = await post_signal_with_key(ann)

    assert (response.status_code, response.json()) == (201, first_response.json())


async def test_concurrent_replays_store_one_signal(ann, ben):
    await asyncio.gather(*(post_signal_with_key(ann) for _ in range(3)))

    assert len(await list_signals(ben)) == 1


async def test_replayed_signal_is_pushed_once(ann, push_gateway):
    await post_signal_with_key(ann)

    await post_signal_with_key(ann)

    assert len(push_gateway.sent_pushes) == 1


async def test_replay_of_the_last_allowed_signal_succeeds(ann):
    await send_signals(ann, 29)
    await post_signal_with_key(ann)

    assert (await post_signal_with_key(ann)).status_code == 201


async def test_partners_can_use_the_same_idempotency_key(ann, ben):
    await post_signal_with_key(ann)

    await post_signal_with_key(ben)

    assert len(await list_signals(ben)) == 2
