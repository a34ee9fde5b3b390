from datetime import datetime

from dev.api_client import ApiUser
from dev.demo.dates import format_date, format_instant
from dev.demo.pictures import draw_landscape


async def seed_plans(noor: ApiUser, sam: ApiUser, now: datetime) -> None:
    for author, caption, scene in [
        (sam, "Tomatoes we grew ourselves", "meadow"),
        (noor, "Slow Sundays, phones off", None),
        (sam, "Night train to the north", "snow"),
        (noor, "A porch that faces the sunset", "sunset"),
    ]:
        image_key = await author.upload_photo(draw_landscape(scene)) if scene else None
        await author.create_record("vision-cards", caption=caption, imageKey=image_key)

    await noor.create_record("wish-items", title="Wool socks", price="14.50", got=True)
    await sam.create_record("wish-items", title="A pottery class for two", price="90")
    await noor.create_record("wish-items", title="A proper bread knife", linkText="the corner shop")
    await sam.create_record(
        "wish-items", title="Film camera", price="120", linkText="https://example.com/camera"
    )

    goal = {"goalName": "Japan in spring", "goalAmount": "4000", "currency": "EUR"}
    await noor.call_api("PUT", f"{noor.couple_path}/fund", json=goal)
    for author, amount, note, day_offset in [
        (noor, "950", "Getting us started", -68),
        (sam, "1050", "Year-end bonus", -19),
        (noor, "300", "This month", -6),
        (sam, "180", "Sold the old bike", -2),
    ]:
        created_at = format_instant(now, day_offset)
        await author.create_record("contributions", amount=amount, note=note, createdAt=created_at)

    await sam.create_record("plans", title="Learn to make ramen", status="idea")
    await sam.create_record(
        "plans", title="Paint the hallway", status="done", targetDate=format_date(now, -12)
    )
    await noor.create_record(
        "plans", title="Walk the coast path", status="planned", targetDate=format_date(now, 50)
    )

    await noor.create_record(
        "songs",
        title="Clair de lune",
        artist="Claude Debussy",
        note="The night the power went out.",
    )
    await sam.create_record(
        "songs",
        title="Gymnopédie No. 1",
        artist="Erik Satie",
        link="https://example.com/t/1",
        note="Someone was practising it next door the week we moved in.",
    )
    await noor.create_record(
        "songs",
        title="Maple Leaf Rag",
        artist="Scott Joplin",
        link="https://example.com/t/2",
        note="The only way the washing-up gets done.",
    )
