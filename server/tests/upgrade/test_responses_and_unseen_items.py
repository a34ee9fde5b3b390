import pytest

from tests.support.release import RELEASE_RESPONSES


async def test_create_that_the_release_applied_is_a_replay_on_the_new_route(server):
    comment = (await server.users["ann"].get_sync_page())["comments"][0]
    [author] = [user for user in server.users.values() if user.id == comment["authorId"]]
    body = {name: comment[name] for name in ("id", "targetCollection", "targetId", "text")}

    response = await author.send_request(
        "POST", f"{author.couple_path}/comments", json=body, headers={"Idempotency-Key": body["id"]}
    )

    assert response.status_code == 201


@pytest.mark.parametrize("user_name", ["ann", "ben"])
async def test_unseen_reveals_stay_unseen(server, user_name):
    user = server.users[user_name]
    expected_ids = {
        answer["id"]
        for answer in RELEASE_RESPONSES[user_name]["/sync"]["answers"]
        if answer["userId"] == user.id and answer["revealedAt"] and not answer["revealSeenAt"]
    }

    items = (await user.get_sync_page())["unseenItems"]

    assert {item["recordId"] for item in items if item["collection"] == "answers"} == expected_ids


async def test_records_without_a_seen_state_do_not_become_new(server):
    items = (await server.users["ben"].get_sync_page())["unseenItems"]

    assert {item["collection"] for item in items} <= {"answers", "memories", "signals"}
