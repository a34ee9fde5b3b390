from datetime import date, datetime, timedelta

from dev.api_client import ApiUser
from dev.demo.dates import format_date, format_instant
from dev.demo.pictures import draw_landscape

LISBON = {"placeName": "Lisbon", "lat": 38.7057, "lng": -9.1455}
LAKE_DISTRICT = {"placeName": "Lake District", "lat": 54.4609, "lng": -3.0886}


async def upload_landscapes(author: ApiUser, *scenes: str) -> list[str]:
    return [
        await author.upload_photo(draw_landscape(scene, phase=index * 1.7))
        for index, scene in enumerate(scenes)
    ]


async def seed_memories(noor: ApiUser, sam: ApiUser, now: datetime) -> None:
    # Adding the days avoids an invalid date on 29 February.
    two_years_ago = date(now.year - 2, now.month, 1) + timedelta(days=now.day - 1)
    await noor.create_record(
        "memories",
        title="First snow",
        note="We were the first footprints in the whole park.",
        happenedOn=format_date(now, -5),
        placeName="The park",
        photoKeys=await upload_landscapes(noor, "snow", "dusk"),
    )
    await sam.create_record(
        "memories",
        title="The ferry we missed",
        note="We watched it leave from the end of the pier. Best noodles of our lives.",
        happenedOn=format_date(now, -116),
        photoKeys=await upload_landscapes(sam, "sunset", "dusk", "sunset"),
        **LISBON,
    )
    await noor.create_record(
        "memories",
        title="Keys to the flat",
        happenedOn=format_date(now, -221),
        photoKeys=await upload_landscapes(noor, "meadow"),
    )
    await noor.create_record(
        "memories",
        title="Camping, barely",
        note="One tent pole short. We slept in the car and saw the sunrise anyway.",
        happenedOn=format_date(now, -265),
        photoKeys=await upload_landscapes(noor, "dusk"),
        **LAKE_DISTRICT,
    )
    await sam.create_record(
        "memories",
        title="The great dumpling attempt",
        note="Forty dumplings, no two alike.",
        happenedOn=format_date(now, -330),
    )
    await sam.create_record(
        "memories",
        title="The long way home",
        note="You said it was a shortcut. It was eleven kilometres.",
        happenedOn=two_years_ago.isoformat(),
        photoKeys=await upload_landscapes(sam, "meadow", "sunset"),
    )
    await seed_capsules(noor, sam, now)


async def seed_capsules(noor: ApiUser, sam: ApiUser, now: datetime) -> None:
    for author, title, note, open_day_offset in [
        (noor, "For our fifth year", "I hope we still argue about the duvet.", 498),
        (sam, "Open in a week", "By now you have found the chocolate in your boot.", -1),
    ]:
        await author.create_record(
            "memories",
            title=title,
            note=note,
            happenedOn=format_date(now, -8),
            createdAt=format_instant(now, -8),
            isCapsule=True,
            opensAt=f"{format_date(now, open_day_offset)}T09:00Z",
            photoKeys=await upload_landscapes(author, "sunset"),
        )
