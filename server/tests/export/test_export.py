import json
import tracemalloc
from datetime import timedelta

import pytest
from pydantic.alias_generators import to_camel

from dev.populated_couple import COLLECTIONS, build_small_jpeg, populate_couple
from tests.support.exports import download_archive
from tests.support.photos import get_photo_path
from twinleaf.export import snapshot

MEBIBYTE = 1024 * 1024
DOCUMENT_NAMES = ["twinleaf.json", "index.html"]
EXPORT_PATHS = ["/export", "/export/archive"]


async def download_json_text(user, path):
    if path == "/export/archive":
        return (await download_archive(user)).read("twinleaf.json").decode()
    return (await user.send_request("GET", path)).raise_for_status().text


async def create_memory(user, **fields):
    """Return the key of the memory's photo."""
    photo_key = await user.upload_photo(build_small_jpeg())
    await user.create_record(
        "memories", title="A title", happenedOn="2027-01-08", photoKeys=[photo_key], **fields
    )
    return photo_key


async def create_capsule(user):
    return await create_memory(
        user,
        note="Secret note",
        placeName="Secret place",
        isCapsule=True,
        opensAt="2027-01-10T09:00:00Z",
    )


@pytest.mark.parametrize("path", EXPORT_PATHS)
async def test_export_has_both_partners_records_of_every_shared_type(ann, ben, path):
    authored_data = await populate_couple(ann, ben)

    export = json.loads(await download_json_text(ann, path))

    for collection in set(COLLECTIONS) - {"gift-ideas", "unseen-items"}:
        exported_ids = {record["id"] for record in export[to_camel(collection.replace("-", "_"))]}
        assert exported_ids == {data.record_ids[collection] for data in authored_data}, collection


async def test_export_has_the_account_and_couple(ann, ben):
    await populate_couple(ann, ben)

    export = await ann.call_api("GET", "/export")

    assert export["user"]["email"] == ann.email
    assert export["couple"]["startDate"] == "2021-05-07"


@pytest.mark.parametrize("path", EXPORT_PATHS)
async def test_gift_idea_is_exported_for_its_author_only(ann, ben, path):
    gift_idea_id = await ann.create_record("gift-ideas", title="A scarf")

    assert gift_idea_id in await download_json_text(ann, path)
    assert gift_idea_id not in await download_json_text(ben, path)


async def test_export_has_the_text_of_each_answered_question(ann):
    question = await ann.get_todays_question()
    await ann.answer_question(question, "An answer")

    assert (await ann.call_api("GET", "/export"))["dailyQuestions"] == [question]


async def test_export_has_signals_that_are_too_old_for_sync(ann, clock):
    await ann.call_api("POST", "/signals", json={"kind": "thinking"})
    clock.advance_time(timedelta(days=31))

    assert len((await ann.call_api("GET", "/export"))["signals"]) == 1


@pytest.mark.parametrize("path", EXPORT_PATHS)
async def test_hidden_answer_is_exported_for_its_author_only(ann, ben, path):
    await ann.answer_question(await ann.get_todays_question(), "Secret")

    assert "Secret" in await download_json_text(ann, path)
    assert "Secret" not in await download_json_text(ben, path)


@pytest.mark.parametrize("path", EXPORT_PATHS)
async def test_private_reflection_is_exported_for_its_author_only(ann, ben, path):
    reflection_id = await ann.create_record("reflections", promptText="A prompt?", text="Secret")

    assert reflection_id in await download_json_text(ann, path)
    assert reflection_id not in await download_json_text(ben, path)


@pytest.mark.parametrize("path", EXPORT_PATHS)
async def test_sealed_capsule_text_is_exported_for_neither_partner(ann, ben, path):
    await create_capsule(ann)

    assert "Secret" not in await download_json_text(ann, path)
    assert "Secret" not in await download_json_text(ben, path)


@pytest.mark.parametrize("path", EXPORT_PATHS)
async def test_export_omits_the_partners_email(ann, ben, path):
    assert ben.email not in await download_json_text(ann, path)


async def test_archive_has_every_attached_photo(ann, ben):
    expected_names = {
        f"photos/{data.photo_keys[usage]}.jpg"
        for data in await populate_couple(ann, ben)
        for usage in ("profile", "memory", "vision_card")
    }

    assert set((await download_archive(ann)).namelist()) == {*DOCUMENT_NAMES, *expected_names}


async def test_archive_omits_the_photos_of_a_sealed_capsule(ann):
    await create_capsule(ann)

    assert (await download_archive(ann)).namelist() == DOCUMENT_NAMES


async def test_archive_has_the_photo_of_an_opened_capsule(ann, ben, clock):
    photo_key = await create_capsule(ann)
    clock.advance_time(timedelta(days=2))

    archived_jpeg = (await download_archive(ben)).read(f"photos/{photo_key}.jpg")

    assert archived_jpeg == (await ben.send_request("GET", f"/media/{photo_key}")).content


async def test_archive_declares_its_exact_length(ann):
    await create_memory(ann, note="Multi-byte text: 😀")

    response = await ann.send_request("GET", "/export/archive")

    assert int(response.headers["Content-Length"]) == len(response.content)


async def test_archive_names_a_photo_whose_file_is_missing(ann, settings):
    photo_key = await create_memory(ann)
    get_photo_path(settings, photo_key).unlink()

    assert photo_key in (await download_archive(ann)).read("missing-photos.txt").decode()


async def test_records_of_several_batches_are_exported_in_order(ann, ben, monkeypatch):
    monkeypatch.setattr(snapshot, "BATCH_SIZE", 2)
    # Ann's first batch is empty, because it has only Ben's private reflections.
    record_ids = [
        await user.create_record("reflections", promptText="A prompt?", text="One\nTwo")
        for user in (ben, ben, ann, ann, ann)
    ]

    export = await ann.call_api("GET", "/export")

    exported = [(record["id"], record["text"]) for record in export["reflections"]]
    assert exported == [(record_id, "One\nTwo") for record_id in record_ids[2:]]


async def test_archive_streams_with_bounded_memory(ann, settings, second_worker):
    for _ in range(16):
        photo_path = get_photo_path(settings, await create_memory(ann))
        photo_path.write_bytes(bytes(2 * MEBIBYTE))
    headers = {"Authorization": f"Bearer {ann.token}"}

    tracemalloc.start()
    try:
        async with second_worker.client.stream("GET", "/export/archive", headers=headers) as stream:
            byte_count = sum([len(chunk) async for chunk in stream.aiter_raw()])
        _, peak_byte_count = tracemalloc.get_traced_memory()
    finally:
        tracemalloc.stop()

    assert byte_count > 32 * MEBIBYTE
    assert peak_byte_count < 8 * MEBIBYTE
