"""What a user or a phone began under the release can be completed after the upgrade."""

from datetime import UTC, date, datetime

from dev.api_client import pair_users
from tests.support.memories import create_memory, get_memory
from tests.support.photos import get_photo
from tests.support.questions import get_synced_answer, list_questions
from tests.support.release import MANIFEST, PHOTO_KEYS, RECORD_IDS, RELEASE_RESPONSES
from twinleaf.memories.capsules import open_due_capsules
from twinleaf.questions.bank import read_bank_file, store_bank

CACHED_SCHEDULE = RELEASE_RESPONSES["ann"]["/daily-questions?fromDate=2027-01-06"]


async def test_password_signs_in(server):
    credentials = {"email": server.users["ann"].email, "password": MANIFEST["annPassword"]}

    response = await server.client.post("/auth/verify", json=credentials)

    assert response.json()["user"]["id"] == server.users["ann"].id


async def test_invite_can_be_accepted(server):
    eve, gus = server.users["eve"], server.users["gus"]
    body = {"code": MANIFEST["inviteCode"], "startDate": "2026-01-01"}

    couple = await eve.call_api("POST", "/pair/accept", json=body)

    assert couple["memberIds"] == [gus.id, eve.id]


async def test_pairing_again_restores_the_dissolved_couple(server):
    await pair_users(server.users["eve"], server.users["fay"], date(2021, 5, 7))

    memory = await get_memory(server.users["fay"], RECORD_IDS["dissolvedMemory"])

    assert memory["photoKeys"] == [PHOTO_KEYS["dissolvedMemory"]]


async def test_answer_with_a_cached_question_id_reveals_the_hidden_answer(server):
    ben = server.users["ben"]
    [question] = [entry for entry in CACHED_SCHEDULE if entry["questionDate"] == "2027-01-08"]

    await ben.answer_question(question, "Queued before the upgrade")

    assert (await get_synced_answer(ben, RECORD_IDS["hiddenAnswer"]))["text"] == "SECRET answer"


async def test_corrected_wording_reaches_each_question_under_its_released_id(server):
    entries = [entry.model_copy(update={"text": entry.key}) for entry in read_bank_file()]

    async with server.context.database.sessions.begin() as session:
        await store_bank(session, entries, date(2027, 1, 8))

    questions = await list_questions(server.users["ann"])
    assert [(question["questionId"], question["text"]) for question in questions] == [
        (question["questionId"], f"daily-{number:04d}")
        for number, question in enumerate(CACHED_SCHEDULE, start=1)
    ]


async def test_sealed_capsule_opens_on_its_date(server):
    server.context.clock.set_time(datetime(2027, 2, 1, 9, tzinfo=UTC))

    await open_due_capsules(server.context)

    capsule = await get_memory(server.users["ben"], RECORD_IDS["sealedCapsule"])
    assert capsule["note"] == "SECRET capsule note"


async def test_unattached_upload_can_be_attached(server):
    await create_memory(server.users["ann"], photoKeys=[PHOTO_KEYS["unattached"]])

    assert (await get_photo(server.users["ben"], PHOTO_KEYS["unattached"])).status_code == 200


async def test_replayed_create_does_not_restore_a_deleted_record(server):
    ann, plan_id = server.users["ann"], RECORD_IDS["deletedPlan"]
    body, headers = {"id": plan_id, "title": "Deleted"}, {"Idempotency-Key": plan_id}

    await ann.call_api("POST", f"{ann.couple_path}/plans", json=body, headers=headers)

    assert plan_id not in [plan["id"] for plan in (await ann.get_sync_page())["plans"]]


async def test_sync_from_a_released_cursor_delivers_a_new_record(server):
    record_id = await server.users["ann"].create_record("gratitudes", text="Thanks")

    page = await server.users["ben"].get_sync_page(RELEASE_RESPONSES["ben"]["/sync"]["cursor"])

    assert record_id in [gratitude["id"] for gratitude in page["gratitudes"]]
