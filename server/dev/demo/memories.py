from dataclasses import dataclass
from datetime import date, datetime, timedelta

from dev.api_client import ApiUser
from dev.demo.dates import format_date, format_instant
from dev.demo.pictures import LANDSCAPE_SIZE, PORTRAIT_SIZE, draw_landscape

# The partner has seen every older memory.
NEW_MEMORY_DAY_COUNT = 14
PINS_BY_PLACE_NAME = {
    "Lisbon": {"lat": 38.7057, "lng": -9.1455},
    "Lake District": {"lat": 54.4609, "lng": -3.0886},
}


@dataclass(frozen=True)
class DemoMemory:
    days_ago: int
    title: str
    # Scene names, separated by spaces. The suffix ":portrait" selects that orientation.
    scenes: str = ""
    note: str | None = None
    place_name: str | None = None
    # The partner's reply, which comes with a reaction.
    reply: str | None = None


MEMORIES = [
    DemoMemory(
        5,
        "First snow",
        "snow snow:portrait dusk",
        "You said it wouldn't settle. It settled.",
        "The park",
        "I stand by my forecast.",
    ),
    DemoMemory(12, "The hill behind your parents' house", "autumn:portrait autumn"),
    DemoMemory(
        26,
        "Power cut",
        note="Three candles, one blanket, and the whole tub of ice cream.",
        reply="It would have melted.",
    ),
    DemoMemory(68, "Chestnuts", "autumn meadow", "Half of them burnt. We ate those too."),
    DemoMemory(
        116,
        "The ferry we missed",
        "sunset dusk coast:portrait sunset:portrait coast dusk:portrait sunset",
        "We watched it leave from the end of the pier. Best noodles of our lives.",
        "Lisbon",
    ),
    DemoMemory(158, "Swimming before breakfast", "coast:portrait coast"),
    DemoMemory(190, "You passed your driving test"),
    DemoMemory(221, "Keys to the flat", "meadow", "We had dinner on the floor, off a box."),
    DemoMemory(
        265,
        "Camping, barely",
        "dusk meadow:portrait sunset",
        "One tent pole short. We slept in the car and saw the sunrise anyway.",
        "Lake District",
    ),
    DemoMemory(330, "The great dumpling attempt", note="Forty dumplings, no two alike."),
    DemoMemory(372, "Midnight on the roof", "dusk:portrait dusk"),
    DemoMemory(431, "The orchard", "autumn autumn:portrait meadow", "Nine kilos of apples. Why?"),
    DemoMemory(476, "Your sister's wedding", "sunset:portrait meadow sunset dusk"),
    DemoMemory(540, "The island with one shop", "coast coast:portrait sunset coast"),
    DemoMemory(585, "Picnic, with wasps", "meadow:portrait"),
    DemoMemory(655, "The flu week", note="You read me a whole detective novel, with the voices."),
    DemoMemory(846, "Our first trip", "sunset coast dusk:portrait", place_name="Lisbon"),
    DemoMemory(964, "One year", "meadow sunset:portrait", "Same bench, better sandwiches."),
    DemoMemory(1111, "Snowed in", "snow:portrait snow"),
    DemoMemory(1240, "Shooting stars", "dusk", "You counted eleven. I was looking at you."),
    DemoMemory(1329, "The bench", "meadow:portrait", "One coffee that took five hours."),
]


async def upload_landscapes(author: ApiUser, scenes: str, phase: float = 0) -> list[str]:
    photo_keys = []
    for index, description in enumerate(scenes.split()):
        scene, _, orientation = description.partition(":")
        size = PORTRAIT_SIZE if orientation == "portrait" else LANDSCAPE_SIZE
        jpeg = draw_landscape(scene, phase + index * 1.7, size, has_couple=index % 3 != 2)
        photo_keys.append(await author.upload_photo(jpeg))
    return photo_keys


def build_on_this_day_memory(now: datetime) -> DemoMemory:
    # Adding the days avoids an invalid date on 29 February.
    two_years_ago = date(now.year - 2, now.month, 1) + timedelta(days=now.day - 1)
    return DemoMemory(
        (now.date() - two_years_ago).days,
        "The long way home",
        "meadow sunset",
        "You said it was a shortcut. It was eleven kilometres.",
    )


async def seed_memories(noor: ApiUser, sam: ApiUser, now: datetime) -> None:
    for index, memory in enumerate([*MEMORIES, build_on_this_day_memory(now)]):
        author, partner = (noor, sam) if index % 2 else (sam, noor)
        memory_id = await author.create_record(
            "memories",
            title=memory.title,
            note=memory.note,
            happenedOn=format_date(now, -memory.days_ago),
            photoKeys=await upload_landscapes(author, memory.scenes, phase=index),
            placeName=memory.place_name,
            **PINS_BY_PLACE_NAME.get(memory.place_name or "", {}),
        )
        if memory.reply:
            target = {"targetCollection": "memories", "targetId": memory_id}
            await partner.create_record("reactions", **target, kind="love")
            await partner.create_record("comments", **target, text=memory.reply)
        if memory.days_ago > NEW_MEMORY_DAY_COUNT:
            seen_records = {"collection": "memories", "recordIds": [memory_id]}
            await partner.call_api("POST", f"{partner.couple_path}/seen", json=seen_records)
    await seed_capsules(noor, sam, now)


async def seed_capsules(noor: ApiUser, sam: ApiUser, now: datetime) -> None:
    for author, title, note, open_day_offset in [
        (noor, "For our fifth year", "I hope we still argue about the duvet.", 498),
        (sam, "For a grey day", "By now you have found the chocolate in your boot.", -1),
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
