from datetime import timedelta

import pytest

from tests.support.memories import create_memory
from tests.support.photos import JPEG, list_photo_files
from twinleaf.photos.cleanup import delete_unattached_photos
from twinleaf.unpairing.purge import purge_dissolved_couples


@pytest.fixture
async def key(ann):
    return await ann.upload_photo(JPEG)


async def test_deleting_a_memory_deletes_its_files(ann, key, settings):
    await ann.delete_record("memories", await create_memory(ann, photoKeys=[key]))

    assert list_photo_files(settings, key) == []


async def test_removing_a_photo_deletes_only_its_files(ann, key, settings):
    kept_key = await ann.upload_photo(JPEG)
    memory_id = await create_memory(ann, photoKeys=[key, kept_key])

    await ann.patch_record("memories", memory_id, photoKeys=[kept_key])

    assert list_photo_files(settings, key) == []
    assert len(list_photo_files(settings, kept_key)) == 3


async def test_editing_the_title_keeps_the_files(ann, key, settings):
    memory_id = await create_memory(ann, photoKeys=[key])

    await ann.patch_record("memories", memory_id, title="Second snow")

    assert len(list_photo_files(settings, key)) == 3


async def test_replacing_a_profile_photo_deletes_its_files(ann, key, settings):
    await ann.call_api("PATCH", "/me", json={"photoKey": key})

    await ann.call_api("PATCH", "/me", json={"photoKey": await ann.upload_photo(JPEG)})

    assert list_photo_files(settings, key) == []


@pytest.mark.parametrize(("age_days", "expected_file_count"), [(6, 3), (7, 0)])
async def test_unattached_upload_is_kept_for_7_days(key, context, age_days, expected_file_count):
    context.clock.advance_time(timedelta(days=age_days))

    await delete_unattached_photos(context)

    assert len(list_photo_files(context.settings, key)) == expected_file_count


async def test_attached_photo_is_kept_after_7_days(ann, key, context):
    await create_memory(ann, photoKeys=[key])
    context.clock.advance_time(timedelta(days=8))

    await delete_unattached_photos(context)

    assert len(list_photo_files(context.settings, key)) == 3


class TestSealedCapsuleOfDissolvedCouple:
    @pytest.fixture(autouse=True)
    async def seal_and_unpair(self, ann, key):
        await create_memory(ann, photoKeys=[key], isCapsule=True, opensAt="2030-01-01T09:00Z")
        await ann.call_api("POST", "/unpair", json={"confirmation": "UNPAIR"})

    @pytest.mark.parametrize(("age_days", "expected_file_count"), [(29, 3), (30, 0)])
    async def test_files_are_kept_for_30_days(self, key, context, age_days, expected_file_count):
        context.clock.advance_time(timedelta(days=age_days))

        await purge_dissolved_couples(context)

        assert len(list_photo_files(context.settings, key)) == expected_file_count

    async def test_deleting_the_authors_account_deletes_the_files(self, ann, key, settings):
        await ann.call_api("DELETE", "/me")

        assert list_photo_files(settings, key) == []

    async def test_deleting_the_partners_account_keeps_the_files(self, ben, key, settings):
        await ben.call_api("DELETE", "/me")

        assert len(list_photo_files(settings, key)) == 3
