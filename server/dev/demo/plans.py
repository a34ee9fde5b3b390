from datetime import datetime

from dev.api_client import ApiUser
from dev.demo.dates import format_date, format_instant
from dev.demo.pictures import draw_landscape


async def seed_plans(noor: ApiUser, sam: ApiUser, now: datetime) -> None:
    await seed_vision_board(noor, sam)
    await seed_wishlist(noor, sam)
    await seed_goals(noor, sam, now)
    await seed_future_plans(noor, sam, now)
    await seed_playlist(noor, sam)


async def seed_vision_board(noor: ApiUser, sam: ApiUser) -> None:
    for author, caption, scene in [
        (sam, "Tomatoes we grew ourselves", "meadow"),
        (noor, "Slow Sundays, phones off", None),
        (sam, "Night train to the north", "snow"),
        (noor, "A porch that faces the sunset", "sunset"),
    ]:
        image_key = await author.upload_photo(draw_landscape(scene)) if scene else None
        await author.create_record("vision-cards", caption=caption, imageKey=image_key)


async def seed_wishlist(noor: ApiUser, sam: ApiUser) -> None:
    await noor.create_record(
        "wish-items", title="Wool socks", price="14.50", currency="EUR", got=True
    )
    await noor.create_record("wish-items", title="A proper bread knife", linkText="the corner shop")
    await sam.create_record("wish-items", title="Cast-iron teapot", price="12000", currency="JPY")
    camera = {
        "title": "Film camera",
        "price": "120",
        "currency": "EUR",
        "linkText": "https://example.com/camera",
    }
    camera_id = await sam.create_record("wish-items", **camera)
    await noor.create_record("gift-ideas", **camera, wishItemId=camera_id)
    await noor.create_record(
        "gift-ideas",
        title="The green scarf",
        note="Mentioned twice now",
        price="45",
        currency="EUR",
    )
    await sam.create_record("gift-ideas", title="A pottery class for two")


async def seed_goals(noor: ApiUser, sam: ApiUser, now: datetime) -> None:
    sofa_id = await sam.create_record(
        "funds",
        goalName="The good sofa",
        goalAmount="900",
        currency="GBP",
        isFinished=True,
        createdAt=format_instant(now, -230),
    )
    japan_id = await noor.create_record(
        "funds", goalName="Japan in spring", goalAmount="4000", currency="EUR"
    )
    for author, fund_id, amount, note, day_offset in [
        (noor, sofa_id, "400", "Birthday money", -300),
        (sam, sofa_id, "500", "Tax refund", -240),
        (noor, japan_id, "950", "Getting us started", -68),
        (sam, japan_id, "1050", "Year-end bonus", -19),
        (noor, japan_id, "300", "This month", -6),
        (sam, japan_id, "180", "Sold the old bike", -2),
    ]:
        created_at = format_instant(now, day_offset)
        await author.create_record(
            "contributions", fundId=fund_id, amount=amount, note=note, createdAt=created_at
        )


async def seed_future_plans(noor: ApiUser, sam: ApiUser, now: datetime) -> None:
    await sam.create_record("plans", title="Learn one dance properly", status="idea")
    await sam.create_record(
        "plans", title="Night train", status="done", targetDate=format_date(now, -204)
    )
    await noor.create_record(
        "plans", title="Walk the coast path", status="planned", targetDate=format_date(now, 12)
    )
    japan_id = await noor.create_record(
        "plans",
        title="Japan in spring",
        note="Kyoto first, then wherever the trains go.",
        status="planned",
        targetDate=format_date(now, 79),
    )
    for author, text, is_done in [
        (noor, "Book flights", True),
        (sam, "Renew passport", True),
        (noor, "Rail pass", False),
        (sam, "A night in Hakone", False),
    ]:
        await author.create_record("plan-steps", planId=japan_id, text=text, isDone=is_done)


async def seed_playlist(noor: ApiUser, sam: ApiUser) -> None:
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
