"""Ann's answers hold a marker, which must be in nothing that Ben can obtain before he answers."""

import json

import pytest

from tests.support.leaks import GET_ROUTES, MARKER, create_path_parameters, get_response_text
from tests.support.questions import post_answer, post_answer_action
from twinleaf.answers import service


async def write_marked_answers(user):
    """Take the marker through every write of a hidden answer. Return the daily answer's id."""
    question = await user.get_todays_question()
    custom_question_id = await user.create_record("custom-questions", text="Where to?")
    await user.answer_question({**question, "questionId": custom_question_id}, MARKER)
    await user.delete_record("answers", await user.answer_question(question, f"{MARKER} withdrawn"))
    answer_id = await user.answer_question(question, MARKER)
    await user.patch_record("answers", answer_id, text=f"{MARKER} edited")
    await post_answer_action(user, answer_id, "reminder")
    return answer_id


@pytest.mark.parametrize("route", GET_ROUTES)
async def test_get_route_omits_the_marker(ann, ben, route):
    await write_marked_answers(ann)

    response = await ben.send_request("GET", route.format(**await create_path_parameters(ann)))

    assert response.is_success
    assert MARKER not in get_response_text(response)


@pytest.mark.parametrize("route", ["/sync", "/export", "/export/archive"])
async def test_get_route_holds_the_marker_after_the_reveal(ann, ben, question, route):
    await write_marked_answers(ann)
    await ben.answer_question(question, "The candle")

    assert MARKER in get_response_text(await ben.send_request("GET", route))


async def test_incremental_sync_omits_the_marker(ann, ben):
    cursor = (await ben.get_sync_page())["cursor"]
    await write_marked_answers(ann)

    page = await ben.get_sync_page(cursor)

    assert len(page["answers"]) == 2
    assert MARKER not in json.dumps(page)


async def send_refused_writes(user, question, answer_id):
    return [
        await user.patch_record("answers", answer_id, text="New"),
        await user.patch_record("answers", answer_id, text=""),
        await user.delete_record("answers", answer_id),
        await post_answer_action(user, answer_id, "reminder"),
        await post_answer_action(user, answer_id, "seen"),
        await post_answer(user, question, id=answer_id),
        await post_answer(user, question, text=" "),
        await post_answer(user, question, text="\u200b"),
        await user.post_record(
            "reactions", targetCollection="answers", targetId=answer_id, kind="love"
        ),
        await user.post_record(
            "comments", targetCollection="answers", targetId=answer_id, text="Early"
        ),
    ]


async def test_error_bodies_omit_the_marker(ann, ben, question):
    responses = await send_refused_writes(ben, question, await write_marked_answers(ann))

    assert all(response.is_client_error for response in responses)
    assert MARKER not in "".join(map(get_response_text, responses))


async def test_refused_writes_reveal_nothing(ann, ben, question):
    await send_refused_writes(ben, question, await write_marked_answers(ann))

    assert MARKER not in json.dumps(await ben.get_sync_page())


async def test_socket_events_omit_the_marker(ann, ben, second_worker):
    async with second_worker.open_socket(ben) as websocket:
        await write_marked_answers(ann)
        events = await second_worker.drain_events(websocket, ben)

    assert events
    assert MARKER not in json.dumps(events)


async def test_pushes_omit_the_marker(ann, ben, push_gateway):
    await write_marked_answers(ann)

    payloads = push_gateway.list_payloads(ben.id)
    assert payloads
    assert MARKER not in repr(payloads)


async def test_logs_omit_the_marker(ann, question, log_output):
    await write_marked_answers(ann)
    await post_answer(ann, question, MARKER)
    await post_answer(ann, question, MARKER * 100)

    assert "POST /couples/{coupleId}/answers 422" in log_output.getvalue()
    assert MARKER not in log_output.getvalue()


async def test_database_error_is_reported_without_the_marker(
    ann, question, log_output, monkeypatch
):
    async def find_no_answer(write, body):
        return None

    await write_marked_answers(ann)
    # Without the duplicate check, the insert violates the unique constraint.
    monkeypatch.setattr(service, "find_partner_answer", find_no_answer)

    response = await post_answer(ann, question, MARKER)

    assert "UniqueViolation" in log_output.getvalue()
    assert MARKER not in response.text + log_output.getvalue()
