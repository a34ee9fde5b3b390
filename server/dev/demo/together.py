from datetime import datetime

from dev.api_client import ApiUser
from dev.demo.dates import format_date, format_instant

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
    await sam.create_record(
        "custom-questions",
        text="Where should we go for our first swim of the year?",
        questionDate=format_date(now, -3),
    )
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
            await noor.call_api("POST", f"{noor.couple_path}/answers/{noor_id}/seen")
            await sam.call_api("POST", f"{sam.couple_path}/answers/{sam_id}/seen")
    await noor.create_record("reactions", targetCollection="answers", targetId=sam_id, kind="love")
    await sam.create_record(
        "comments", targetCollection="answers", targetId=noor_id, text="Right then."
    )
    await sam.answer_question(
        todays_question, "Missing the last ferry, and finding that tiny noodle place because of it."
    )
