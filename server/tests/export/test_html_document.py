import re
from datetime import UTC, datetime
from html import unescape

import pytest

from dev.populated_couple import build_small_jpeg, populate_couple
from tests.support.exports import download_archive
from tests.support.memories import create_memory
from twinleaf.export import snapshot
from twinleaf.registry import RECORD_TYPES

# What index.html shows of the records that populate_couple creates.
EXPECTED_TEXT_BY_TABLE = {
    "anniversaries": "First date",
    "answers": "Second answer",
    "check_ins": ">Good<",
    "comments": "A reply",
    "contributions": "<b>€300.00</b>",
    "custom_questions": "A question?",
    "funds": "€300.00 of €1,000.00",
    "gift_ideas": "A scarf",
    "gratitudes": "Thank you",
    "memories": "First snow",
    "plan_steps": "Book the tickets",
    "plans": "Night train",
    "reactions": "loved this",
    "reflections": "A reflection",
    "signals": "Thinking of you",
    "songs": "An artist",
    "unseen_items": ">New<",
    "vision_cards": "A porch",
    "wish_items": "A teapot",
}


async def download_html(user):
    return (await download_archive(user)).read("index.html").decode()


async def test_html_shows_every_record_type(ann, ben):
    await populate_couple(ann, ben)

    html = await download_html(ann)

    assert [name for name in RECORD_TYPES if EXPECTED_TEXT_BY_TABLE[name] not in html] == []


async def test_html_loads_the_archived_photos_and_nothing_else(ann, ben):
    await populate_couple(ann, ben)
    await ann.create_record(
        "check-ins", mood=3, photoKey=await ann.upload_photo(build_small_jpeg())
    )

    archive = await download_archive(ann)

    urls = re.findall(
        r'(?:src=|href=|url\()"(?!data:|#)([^"]*)', archive.read("index.html").decode()
    )
    assert set(urls) == {name for name in archive.namelist() if name.startswith("photos/")}


async def test_users_text_is_escaped(ann):
    markup = '"><script>alert(1)</script>'
    await ann.call_api("PATCH", "/me", json={"displayName": markup})
    await ann.create_record("custom-questions", text=markup, choices=[markup, "Tea"])
    await create_memory(ann, title=markup, note=markup, placeName=markup)

    html = await download_html(ann)

    assert "<script>" not in html
    assert "&lt;script&gt;" in html


async def test_answer_follows_its_question(ann):
    await ann.create_record("custom-questions", text="Unanswered?")
    question = await ann.get_todays_question()
    await ann.answer_question(question, "The ferry")

    articles = (await download_html(ann)).split("<article>")

    [article] = [article for article in articles if "The ferry" in article]
    assert question["text"] in unescape(article)


async def test_choice_answer_shows_the_chosen_option(ann):
    await ann.create_record("custom-questions", text="Which?", choices=["Tea", "Coffee"])
    [question] = (await ann.get_sync_page())["customQuestions"]
    await ann.create_record(
        "answers", questionId=question["id"], questionDate=question["questionDate"], choiceIndex=0
    )

    assert "<b>Tea</b>" in await download_html(ann)


async def test_unrevealed_answer_is_shown_to_its_author_only(ann, ben):
    await ann.answer_question(await ann.get_todays_question(), "A secret")

    assert "A secret" in await download_html(ann)
    assert "A secret" not in await download_html(ben)


@pytest.mark.parametrize(
    ("collection", "fields"),
    [
        ("reflections", {"promptText": "A prompt?", "text": "A secret"}),
        ("gift-ideas", {"title": "A secret"}),
    ],
)
async def test_private_record_does_not_change_the_partners_html(ann, ben, collection, fields):
    expected_html = await download_html(ben)

    await ann.create_record(collection, **fields)

    assert await download_html(ben) == expected_html
    assert "A secret" in await download_html(ann)


async def test_private_record_within_a_batch_does_not_change_the_html(ann, ben, monkeypatch):
    monkeypatch.setattr(snapshot, "BATCH_SIZE", 2)
    for title in ("A scarf", "A teapot"):
        await ben.create_record("gift-ideas", title=title)
    expected_html = await download_html(ben)

    await ann.create_record("gift-ideas", title="A secret", createdAt="2027-01-01T00:00:00Z")

    assert await download_html(ben) == expected_html


async def test_pack_question_is_in_the_viewers_language(ann, ben):
    await ben.call_api("PATCH", "/me", json={"locale": "es"})
    question = (await ben.call_api("GET", "/question-packs"))[0]["questions"][0]

    await ann.create_record("custom-questions", text="In English", packQuestionId=question["id"])

    assert question["text"] in unescape(await download_html(ben))


async def test_memories_of_several_batches_are_in_date_order_under_one_heading(ann, monkeypatch):
    monkeypatch.setattr(snapshot, "BATCH_SIZE", 2)
    for year in (2024, 2026, 2022, 2025, 2023):
        await create_memory(ann, title=str(year), happenedOn=f"{year}-01-01")

    headings = re.findall(r"<h[23][^>]*>([^<]*)", await download_html(ann))

    assert headings == ["Memories", "2022", "2023", "2024", "2025", "2026"]


async def test_dates_are_in_the_viewers_time_zone(ann, clock):
    await ann.call_api("PATCH", "/me", json={"timeZone": "Asia/Tokyo"})
    clock.set_time(datetime(2027, 1, 20, 23, 50, tzinfo=UTC))

    assert "January 21, 2027" in await download_html(ann)
