from tests.support.assertions import assert_error
from tests.support.questions import get_synced_answer, post_answer_action


def count_reminders(push_gateway, user):
    return [push.data["kind"] for push in push_gateway.list_payloads(user.id)].count("reminder")


async def test_reminder_is_sent_once(ann, ben, ann_answer_id, push_gateway):
    await post_answer_action(ann, ann_answer_id, "reminder")
    await post_answer_action(ann, ann_answer_id, "reminder")

    assert count_reminders(push_gateway, ben) == 1


async def test_reminder_is_recorded_on_the_answer(ann, ann_answer_id):
    await post_answer_action(ann, ann_answer_id, "reminder")

    assert (await get_synced_answer(ann, ann_answer_id))["remindedAt"] is not None


async def test_withdrawal_allows_no_second_reminder(
    ann, ben, question, ann_answer_id, push_gateway
):
    await post_answer_action(ann, ann_answer_id, "reminder")
    await ann.delete_record("answers", ann_answer_id)
    new_answer_id = await ann.answer_question(question, "The kite")

    response = await post_answer_action(ann, new_answer_id, "reminder")

    assert response.status_code == 204
    assert count_reminders(push_gateway, ben) == 1


async def test_no_reminder_is_sent_after_the_partner_answered(
    ann, ben, ann_answer_id, ben_answer_id, push_gateway
):
    response = await post_answer_action(ann, ann_answer_id, "reminder")

    assert response.status_code == 204
    assert count_reminders(push_gateway, ben) == 0


async def test_only_the_author_can_send_a_reminder(ben, ann_answer_id):
    assert_error(await post_answer_action(ben, ann_answer_id, "reminder"), 403, "not_author")
