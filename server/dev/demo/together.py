from datetime import datetime

from dev.api_client import ApiUser, JsonObject
from dev.demo.dates import format_date, format_instant
from dev.demo.pictures import draw_landscape

# Noor's and Sam's answers to the first questions of the bank. None is a missed day.
ANSWER_PAIRS = [
    ("You were reading the last page of a book first.", "Your laugh, from two tables away."),
    ("Postcards, and very strong coffee.", "Only left socks. We have the stock."),
    ("You warmed my side of the bed.", "You saved me the crispy corner piece."),
    (None, "Wet tarmac and my grandmother's orange cake."),
    ("The Azores, with one bag between us.", "Anywhere a night train goes."),
    ("The first coffee, before anyone needs me.", None),
    ("The lopsided blue mug.", "My dad's radio. It only gets one station."),
    ("Pancakes on the first rainy day of autumn.", "A swim every New Year's Day."),
    ("'Right then', before doing nothing at all.", "I call every dog 'sir' now."),
]


async def seed_together(noor: ApiUser, sam: ApiUser, now: datetime) -> None:
    await seed_answers(noor, sam, now)
    await seed_custom_questions(noor, sam, now)
    for author, text, day_offset in [
        (noor, "You walked to the station with me in the rain.", -3.2),
        (sam, "For remembering my sister's birthday before I did.", -1.3),
        (noor, "The note in my coat pocket.", -1.1),
        (sam, "Tea that appeared without my asking.", -0.05),
    ]:
        created_at = format_instant(now, day_offset)
        await author.create_record("gratitudes", text=text, createdAt=created_at)

    for author, prompt, text, is_shared, day_offset in [
        (noor, "What felt unhurried this week?", "Peeling oranges on the steps.", False, -4),
        (sam, "What would you like to remember about today?", "The light at four.", True, -2),
    ]:
        created_at = format_instant(now, day_offset)
        await author.create_record(
            "reflections", promptText=prompt, text=text, shared=is_shared, createdAt=created_at
        )


async def seed_answers(noor: ApiUser, sam: ApiUser, now: datetime) -> None:
    todays_question = await noor.get_todays_question()
    date_range = {"fromDate": format_date(now, -30), "toDate": todays_question["questionDate"]}
    *past_questions, _ = await noor.call_api("GET", "/daily-questions", params=date_range)
    for question, (noor_text, sam_text) in zip(past_questions, ANSWER_PAIRS, strict=False):
        day = question["questionDate"]
        if sam_text:
            sam_id = await sam.answer_question(question, sam_text, createdAt=f"{day}T08:12Z")
        if noor_text:
            noor_id = await noor.answer_question(question, noor_text, createdAt=f"{day}T09:40Z")
        if noor_text and sam_text:
            await mark_seen(noor, "answers", noor_id)
            await mark_seen(sam, "answers", sam_id)
    await noor.create_record("reactions", targetCollection="answers", targetId=sam_id, kind="love")
    await sam.create_record(
        "comments", targetCollection="answers", targetId=noor_id, text="Right then."
    )
    await sam.answer_question(
        todays_question,
        "Missing the last ferry, and finding that tiny noodle place because of it.",
        photoKey=await sam.upload_photo(draw_landscape("sunset")),
    )


async def seed_custom_questions(noor: ApiUser, sam: ApiUser, now: datetime) -> None:
    await ask_question(sam, {"text": "Where should we go for our first swim of the year?"}, now, -3)
    pack_questions = {
        pack["id"]: {
            "text": pack["questions"][0]["text"],
            "packQuestionId": pack["questions"][0]["id"],
        }
        for pack in await noor.call_api("GET", "/question-packs")
    }
    await ask_question(noor, pack_questions["show-me"], now, -2)

    question = await ask_question(sam, pack_questions["this-or-that"], now, -1)
    answer_fields = {**question, "createdAt": format_instant(now, -1)}
    noor_id = await noor.create_record("answers", choiceIndex=0, **answer_fields)
    sam_id = await sam.create_record("answers", choiceIndex=1, **answer_fields)
    for author, partner, answer_id, text, day_offset in [
        (sam, noor, sam_id, "A cliff, then.", -0.998),
        (noor, sam, noor_id, "Deal.", -0.996),
    ]:
        await mark_seen(author, "answers", answer_id)
        reply_id = await author.create_record(
            "comments",
            targetCollection="answers",
            targetId=answer_id,
            text=text,
            createdAt=format_instant(now, day_offset),
        )
        await mark_seen(partner, "comments", reply_id)


async def ask_question(
    author: ApiUser, fields: JsonObject, now: datetime, day_offset: int
) -> JsonObject:
    """Create a custom question, and return the fields with which an answer names it."""
    question_date = format_date(now, day_offset)
    question_id = await author.create_record(
        "custom-questions",
        questionDate=question_date,
        createdAt=format_instant(now, day_offset),
        **fields,
    )
    return {"questionId": question_id, "questionDate": question_date}


async def mark_seen(viewer: ApiUser, collection: str, record_id: str) -> None:
    body = {"collection": collection, "recordIds": [record_id]}
    await viewer.call_api("POST", f"{viewer.couple_path}/seen", json=body)
