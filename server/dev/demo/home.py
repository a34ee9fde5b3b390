from datetime import datetime

from dev.api_client import ApiUser
from dev.demo.dates import format_date, format_instant
from dev.demo.pictures import draw_landscape


async def seed_home(noor: ApiUser, sam: ApiUser, now: datetime) -> None:
    """Must run after the other areas, so that only its own records are unseen."""
    for title, date_offset, recurs_yearly in [
        ("First date", 37 - 1461, True),
        ("Moving day", -221, True),
        ("Flight to Tokyo", 84, False),
    ]:
        date = format_date(now, date_offset)
        await noor.create_record(
            "anniversaries", title=title, date=date, recursYearly=recurs_yearly
        )

    for author, mood, note, day_offset in [
        (sam, 4, "Sun on the balcony and nothing due.", -2.1),
        (noor, 5, "Finished the big draft!", -1.2),
    ]:
        created_at = format_instant(now, day_offset)
        await author.create_record("check-ins", mood=mood, note=note, createdAt=created_at)

    cover_key = await noor.upload_photo(draw_landscape("sunset", has_couple=True))
    await noor.call_api("PATCH", noor.couple_path, json={"coverPhotoKey": cover_key})
    for user in (noor, sam):
        await mark_history_seen(user)
    await seed_unseen_records(noor, sam, now)


async def mark_history_seen(user: ApiUser) -> None:
    """Leaves memories unseen, because an unseen capsule is one that is ready to open."""
    for item in (await user.call_api("GET", "/sync"))["unseenItems"]:
        if item["collection"] != "memories":
            body = {"collection": item["collection"], "recordIds": [item["recordId"]]}
            await user.call_api("POST", f"{user.couple_path}/seen", json=body)


async def seed_unseen_records(noor: ApiUser, sam: ApiUser, now: datetime) -> None:
    await sam.create_record("gratitudes", text="Thank you for staying on the phone last night.")
    await sam.create_record(
        "check-ins",
        mood=2,
        note="Long shift, and the flat is too quiet without you.",
        photoKey=await sam.upload_photo(draw_landscape("dusk")),
        createdAt=format_instant(now, -0.1),
    )
    await noor.call_api("POST", "/signals", json={"kind": "thinking"})
    await sam.call_api("POST", "/signals", json={"kind": "heartbeat", "pattern": [180, 620, 180]})
