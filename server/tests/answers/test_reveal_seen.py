from datetime import timedelta

from tests.support.assertions import assert_error
from tests.support.questions import get_synced_answer, post_answer_action


async def test_reveal_starts_unseen(ben, ben_answer_id):
    assert (await get_synced_answer(ben, ben_answer_id))["revealSeenAt"] is None


async def test_seen_keeps_the_time_of_the_first_view(ben, ben_answer_id, clock):
    await post_answer_action(ben, ben_answer_id, "seen")
    clock.advance_time(timedelta(days=1))

    await post_answer_action(ben, ben_answer_id, "seen")

    assert (await get_synced_answer(ben, ben_answer_id))["revealSeenAt"].startswith("2027-01-08")


async def test_partner_does_not_sync_the_seen_time(ann, ben, ben_answer_id):
    await post_answer_action(ben, ben_answer_id, "seen")

    assert (await get_synced_answer(ann, ben_answer_id))["revealSeenAt"] is None


async def test_seen_sends_the_partner_no_event(ann, ben, ben_answer_id, second_worker):
    async with second_worker.open_socket(ann) as websocket:
        await second_worker.drain_events(websocket, ann)

        await post_answer_action(ben, ben_answer_id, "seen")

        assert await second_worker.drain_events(websocket, ann) == []


async def test_seen_is_refused_before_the_reveal(ann, ann_answer_id):
    assert_error(await post_answer_action(ann, ann_answer_id, "seen"), 409, "not_revealed")


async def test_seen_is_refused_on_the_partners_answer(ann, ben_answer_id):
    assert_error(await post_answer_action(ann, ben_answer_id, "seen"), 403, "not_author")
