import pytest

from tests.support.sync import insert_gratitudes, list_record_tombstones
from twinleaf.sync import recent_rows
from twinleaf.sync.shared_stream import PAGE_SIZE

NOTE_COUNT = PAGE_SIZE + 10


@pytest.fixture
async def long_history(context, ann, monkeypatch):
    monkeypatch.setattr(recent_rows, "RECENT_ROW_COUNT", 2)
    await insert_gratitudes(context, ann, range(10, 10 + NOTE_COUNT))


async def get_recent_page(user):
    return await user.call_api("GET", "/sync", params={"recentFirst": True})


async def create_reflection(user, **fields):
    return await user.create_record("reflections", promptText="Why?", text="Rest", **fields)


async def test_history_of_one_page_arrives_whole(ann):
    await ann.create_record("gratitudes", text="Thanks")

    assert await get_recent_page(ann) == await ann.get_sync_page()


@pytest.mark.usefixtures("long_history")
class TestLongHistory:
    async def test_first_page_has_the_newest_records(self, ann):
        for year in (2022, 2020, 2021):
            await ann.create_record("plans", title=str(year), createdAt=f"{year}-01-01T00:00:00Z")

        page = await get_recent_page(ann)

        assert {plan["title"] for plan in page["plans"]} == {"2021", "2022"}

    async def test_only_a_truncated_collection_is_partial(self, ann):
        for title in ("Ramen", "Udon"):
            await ann.create_record("plans", title=title)

        assert (await get_recent_page(ann))["partialCollections"] == ["gratitudes"]

    async def test_record_comes_with_its_whole_thread(self, ann, ben):
        target = {
            "targetCollection": "check-ins",
            "targetId": await ann.create_record("check-ins", mood=3),
        }
        for _ in range(3):
            await ben.create_record("comments", text="A reply", **target)

        assert len((await get_recent_page(ann))["comments"]) == 3

    async def test_cursor_leads_to_later_changes_only(self, ann, ben):
        cursor = (await get_recent_page(ann))["cursor"]
        await ben.create_record("gratitudes", text="Later")

        page = await ann.get_sync_page(cursor)

        assert [note["text"] for note in page["gratitudes"]] == ["Later"]

    async def test_history_cursor_leads_to_every_record(self, ann):
        first_page = await ann.get_sync_page((await get_recent_page(ann))["historyCursor"])
        last_page = await ann.get_sync_page(first_page["cursor"])

        assert not first_page["isFullSync"]
        assert len(first_page["gratitudes"] + last_page["gratitudes"]) == NOTE_COUNT

    async def test_own_private_record_is_included(self, ann):
        record_id = await create_reflection(ann)

        assert [record["id"] for record in (await get_recent_page(ann))["reflections"]] == [
            record_id
        ]

    async def test_private_records_leave_the_partners_page_unchanged(self, ann, ben):
        await create_reflection(ann, shared=True, createdAt="2020-01-01T00:00:00Z")
        expected_page = await get_recent_page(ben)

        for _ in range(3):
            await create_reflection(ann)
            await ann.create_record("gift-ideas", title="A scarf")

        assert await get_recent_page(ben) == expected_page

    async def test_unrevealed_answer_stays_hidden(self, ann, ben):
        await ann.answer_question(await ann.get_todays_question(), "A secret")

        assert [answer["text"] for answer in (await get_recent_page(ben))["answers"]] == [None]

    async def test_recent_deletion_is_included(self, ann, ben):
        record_id = await ann.create_record("plans", title="Ramen")
        await ann.delete_record("plans", record_id)

        page = await get_recent_page(ben)

        assert list_record_tombstones(page) == [{"collection": "plans", "id": record_id}]
