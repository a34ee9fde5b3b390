from datetime import datetime

from dev.api_client import ApiUser
from dev.demo.dates import format_date, format_instant


async def seed_home(noor: ApiUser, sam: ApiUser, now: datetime) -> None:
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
        (sam, 2, "Long day. Soup would fix it.", -2.1),
        (noor, 5, "Finished the big draft!", -1.2),
        (sam, 4, "Sun on the balcony and nothing due.", -0.1),
    ]:
        created_at = format_instant(now, day_offset)
        await author.create_record("check-ins", mood=mood, note=note, createdAt=created_at)

    await noor.call_api("POST", "/signals", json={"kind": "thinking"})
    await sam.call_api("POST", "/signals", json={"kind": "heartbeat", "pattern": [180, 620, 180]})
