"""Ann's gift ideas hold a marker, which must be in nothing that Ben can obtain."""

import pytest

from tests.support.leaks import GET_ROUTES, MARKER, create_path_parameters, get_response_text


async def write_marked_ideas(user, wish_id):
    """Take the marker through every write of a gift idea. Return the remaining idea's id."""
    await user.delete_record("gift-ideas", await user.create_record("gift-ideas", title=MARKER))
    gift_idea_id = await user.create_record(
        "gift-ideas", title=MARKER, linkText=MARKER, wishItemId=wish_id
    )
    await user.patch_record("gift-ideas", gift_idea_id, note=MARKER)
    return gift_idea_id


@pytest.mark.parametrize("route", GET_ROUTES)
async def test_get_route_omits_the_marker_and_the_id(ann, ben, wish_id, route):
    gift_idea_id = await write_marked_ideas(ann, wish_id)

    response = await ben.send_request("GET", route.format(**await create_path_parameters(ann)))

    assert response.is_success
    assert MARKER not in get_response_text(response)
    assert gift_idea_id not in get_response_text(response)


@pytest.mark.parametrize("route", ["/sync", "/export", "/export/archive"])
async def test_get_route_holds_the_marker_for_the_author(ann, wish_id, route):
    await write_marked_ideas(ann, wish_id)

    assert MARKER in get_response_text(await ann.send_request("GET", route))


@pytest.mark.parametrize(("method", "body"), [("PATCH", {"title": "New"}), ("DELETE", None)])
async def test_partners_write_is_answered_as_if_the_idea_did_not_exist(ann, ben, method, body):
    path = f"{ann.couple_path}/gift-ideas/{await ann.create_record('gift-ideas', title=MARKER)}"

    response = await ben.send_request(method, path, json=body)

    await ann.call_api("DELETE", path)
    expected_response = await ben.send_request(method, path, json=body)
    assert (response.status_code, response.text) == (404, expected_response.text)


async def test_partners_socket_gets_no_event(ann, ben, wish_id, second_worker):
    async with second_worker.open_socket(ben) as websocket:
        await write_marked_ideas(ann, wish_id)

        assert await second_worker.drain_events(websocket, ben) == []


async def test_partner_gets_no_push(ann, ben, wish_id, push_gateway):
    await write_marked_ideas(ann, wish_id)

    assert push_gateway.list_payloads(ben.id) == []


async def test_logs_omit_the_marker(ann, wish_id, log_output):
    await write_marked_ideas(ann, wish_id)
    await ann.post_record("gift-ideas", title=MARKER * 100)

    assert "POST /couples/{coupleId}/gift-ideas 422" in log_output.getvalue()
    assert MARKER not in log_output.getvalue()
