from datetime import timedelta

import blurhash
from PIL import ExifTags, Image

from dev.populated_couple import populate_couple
from tests.support.memories import create_memory
from tests.support.photos import JPEG, encode_image
from twinleaf.memories.capsules import open_due_capsules


async def list_previews(user, cursor=None):
    return (await user.get_sync_page(cursor))["photoPreviews"]


async def seal_photo(user):
    key = await user.upload_photo(JPEG)
    await create_memory(user, photoKeys=[key], isCapsule=True, opensAt="2027-01-10T09:00Z")
    return key


async def test_sync_has_the_preview_of_every_records_photo(ann, ben):
    expected_keys = {
        data.photo_keys[usage]
        for data in await populate_couple(ann, ben)
        for usage in ("memory", "vision_card")
    }

    assert {preview["key"] for preview in await list_previews(ben)} == expected_keys


async def test_dimensions_are_those_of_the_upright_photo(ann, ben):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    await create_memory(ann, photoKeys=[await ann.upload_photo(encode_image((64, 48), exif=exif))])

    [preview] = await list_previews(ben)

    assert (preview["width"], preview["height"]) == (48, 64)


async def test_placeholder_resembles_the_photo(ann, ben):
    await create_memory(ann, photoKeys=[await ann.upload_photo(JPEG)])

    [preview] = await list_previews(ben)

    brightness_by_row = [row[2][0] for row in blurhash.decode(preview["blurhash"], 4, 4)]
    assert brightness_by_row[0] < 100 < 180 < brightness_by_row[-1]


async def test_unchanged_record_sends_no_preview_again(ann, ben):
    await create_memory(ann, photoKeys=[await ann.upload_photo(JPEG)])
    cursor = (await ben.get_sync_page())["cursor"]

    await create_memory(ann)

    assert await list_previews(ben, cursor) == []


async def test_sealed_capsule_has_no_preview_for_either_partner(ann, ben):
    await seal_photo(ann)

    assert await list_previews(ann) == await list_previews(ben) == []


async def test_preview_arrives_when_the_capsule_opens(ann, ben, context):
    key = await seal_photo(ann)
    cursor = (await ben.get_sync_page())["cursor"]
    context.clock.advance_time(timedelta(days=2))

    await open_due_capsules(context)

    assert [preview["key"] for preview in await list_previews(ben, cursor)] == [key]
