import asyncio
from io import BytesIO

from PIL import Image

from tests.support.photos import get_photo, get_photo_path
from tests.support.release import PHOTO_KEYS, RECORD_IDS
from twinleaf.media.backfill import backfill_photos

VISIBLE_KEYS = {
    PHOTO_KEYS[name]
    for name in ("memoryLandscape", "memoryPortrait", "openedCapsule", "visionCard")
}
PORTRAIT_KEY = PHOTO_KEYS["memoryPortrait"]


async def sync_after_backfill(server):
    """Return the next page of a phone that synced before two workers ran the backfill."""
    ben = server.users["ben"]
    cursor = (await ben.get_sync_page())["cursor"]
    await asyncio.gather(backfill_photos(server.context), backfill_photos(server.context))
    return await ben.get_sync_page(cursor)


async def test_synced_phone_receives_the_dimensions_of_each_visible_photo(server):
    page = await sync_after_backfill(server)

    sizes = {photo["key"]: (photo["width"], photo["height"]) for photo in page["photoPreviews"]}
    assert sizes == {
        key: Image.open(BytesIO((await get_photo(server.users["ben"], key)).content)).size
        for key in VISIBLE_KEYS
    }


async def test_sealed_capsule_is_not_synced_again(server):
    page = await sync_after_backfill(server)

    assert RECORD_IDS["sealedCapsule"] not in str(page)


async def test_second_run_changes_nothing(server):
    page = await sync_after_backfill(server)

    assert (await sync_after_backfill(server))["cursor"] == page["cursor"]


async def test_medium_size_is_the_full_size_until_the_backfill(server):
    response = await get_photo(server.users["ben"], PORTRAIT_KEY, "medium")

    assert response.content == get_photo_path(server.context.settings, PORTRAIT_KEY).read_bytes()


async def test_backfill_stores_the_medium_size(server):
    await backfill_photos(server.context)

    response = await get_photo(server.users["ben"], PORTRAIT_KEY, "medium")

    path = get_photo_path(server.context.settings, PORTRAIT_KEY, "medium")
    assert response.content == path.read_bytes()


async def test_missing_file_does_not_stop_the_backfill(server):
    get_photo_path(server.context.settings, PORTRAIT_KEY).unlink()

    page = await sync_after_backfill(server)

    assert {photo["key"] for photo in page["photoPreviews"]} == VISIBLE_KEYS - {PORTRAIT_KEY}
