"""Fills a couple, through the API, with a row in every table."""

from dataclasses import dataclass
from io import BytesIO
from uuid import uuid4

from PIL import Image

from dev.api_client import ApiUser, JsonObject
from twinleaf.records.models import get_collection_name
from twinleaf.registry import RECORD_TYPES

COLLECTIONS = [get_collection_name(record_type.model) for record_type in RECORD_TYPES.values()]

# Valid in both a create and an update. Signals have a route of their own.
FIELDS_BY_COLLECTION: dict[str, JsonObject] = {
    "anniversaries": {"title": "First date", "date": "2021-05-07"},
    "comments": {"text": "A reply"},
    "reactions": {"kind": "love"},
    "answers": {"text": "An answer"},
    "check-ins": {"mood": 4},
    "contributions": {"amount": "300"},
    "custom-questions": {"text": "A question?"},
    "funds": {"goalName": "Japan", "goalAmount": "1000"},
    "gift-ideas": {"title": "A scarf"},
    "gratitudes": {"text": "Thank you"},
    "memories": {"title": "First snow", "happenedOn": "2027-01-03"},
    "plan-steps": {"text": "Book the tickets"},
    "plans": {"title": "Night train"},
    "reflections": {"promptText": "A prompt?", "text": "A reflection", "shared": True},
    "songs": {"title": "A song", "artist": "An artist"},
    "vision-cards": {"caption": "A porch"},
    "wish-items": {"title": "A teapot"},
}


@dataclass
class AuthoredData:
    record_ids: dict[str, str]
    photo_keys: dict[str, str]


def build_small_jpeg() -> bytes:
    output = BytesIO()
    Image.new("RGB", (8, 8)).save(output, "JPEG")
    return output.getvalue()


async def populate_couple(
    first_user: ApiUser, second_user: ApiUser
) -> tuple[AuthoredData, AuthoredData]:
    """Create one record of every type for each user. Return their AuthoredData in that order."""
    question = await first_user.get_todays_question()
    first_answer_id = await first_user.answer_question(question, "First answer")
    await first_user.call_api(
        "POST", f"{first_user.couple_path}/answers/{first_answer_id}/reminder"
    )
    second_answer_id = await second_user.answer_question(question, "Second answer")
    headers = {"Idempotency-Key": str(uuid4())}
    await first_user.call_api(
        "PATCH", first_user.couple_path, json={"startDate": "2021-05-07"}, headers=headers
    )
    deleted_id = await first_user.create_record("plans", title="Leaves a tombstone")
    await first_user.delete_record("plans", deleted_id)
    return (
        await create_authored_data(first_user, first_answer_id, second_answer_id),
        await create_authored_data(second_user, second_answer_id, first_answer_id),
    )


async def create_authored_data(
    user: ApiUser, answer_id: str, partner_answer_id: str
) -> AuthoredData:
    photo_keys = {
        usage: await user.upload_photo(build_small_jpeg())
        for usage in ("profile", "memory", "vision_card", "unattached")
    }
    await user.call_api("PATCH", "/me", json={"photoKey": photo_keys["profile"]})
    signal = await user.call_api("POST", "/signals", json={"kind": "thinking"})
    record_ids = {"answers": answer_id, "signals": signal["id"]}
    record_ids["funds"] = await user.create_record(
        "funds", **FIELDS_BY_COLLECTION["funds"], currency="EUR"
    )
    record_ids["plans"] = await user.create_record("plans", **FIELDS_BY_COLLECTION["plans"])
    references_by_collection: dict[str, JsonObject] = {
        "comments": {"targetCollection": "answers", "targetId": partner_answer_id},
        "reactions": {"targetCollection": "answers", "targetId": partner_answer_id},
        "contributions": {"fundId": record_ids["funds"]},
        "memories": {"photoKeys": [photo_keys["memory"]]},
        "plan-steps": {"planId": record_ids["plans"]},
        "vision-cards": {"imageKey": photo_keys["vision_card"]},
    }
    for collection in FIELDS_BY_COLLECTION:
        if collection not in record_ids:
            fields = FIELDS_BY_COLLECTION[collection] | references_by_collection.get(collection, {})
            record_ids[collection] = await user.create_record(collection, **fields)
    return AuthoredData(record_ids, photo_keys)


async def unpair_user(user: ApiUser) -> None:
    await user.call_api("POST", "/unpair", json={"confirmation": "UNPAIR"})
