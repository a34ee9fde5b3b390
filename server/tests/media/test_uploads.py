import asyncio
import errno
import os
from unittest.mock import Mock
from uuid import UUID

import pytest
from starlette.requests import ClientDisconnect

from tests.support.assertions import assert_error
from tests.support.memories import create_memory
from tests.support.photos import JPEG, list_photo_files, post_photo
from twinleaf.media import router, uploads
from twinleaf.media.conversion import large_photo_queue, upload_queue


@pytest.fixture
async def first_key(ann, settings, monkeypatch):
    """Upload one photo, and set the quota to the size of two."""
    key = await ann.upload_photo(JPEG)
    byte_count = sum(path.stat().st_size for path in list_photo_files(settings, key))
    monkeypatch.setattr(settings, "MEDIA_QUOTA_BYTES", 2 * byte_count)
    return key


@pytest.fixture
def full_disk(monkeypatch):
    monkeypatch.setattr(os, "fsync", Mock(side_effect=OSError(errno.ENOSPC, "No space left")))


async def test_upload_requires_a_session(client):
    assert_error(await client.post("/media", files={"file": JPEG}), 401, "invalid_session")


async def test_upload_without_a_file_is_refused(ann):
    response = await ann.send_request("POST", "/media", data={"file": "text"})

    assert_error(response, 422, "invalid_request")


async def test_malformed_multipart_body_is_refused(ann):
    headers = {"Content-Type": "multipart/form-data; boundary=boundary"}

    response = await ann.send_request("POST", "/media", headers=headers, content=JPEG)

    assert_error(response, 400, "invalid_request")


async def test_interrupted_upload_is_not_a_server_error(ann):
    async def stream_body():
        yield b"--boundary\r\n"
        raise ClientDisconnect

    headers = {"Content-Type": "multipart/form-data; boundary=boundary"}

    response = await ann.send_request("POST", "/media", headers=headers, content=stream_body())

    assert_error(response, 408, "invalid_request")


async def test_partners_share_one_quota(ann, ben, first_key):
    await create_memory(ann, photoKeys=[first_key])
    await ben.upload_photo(JPEG)

    assert_error(await post_photo(ben, JPEG), 413, "quota_exceeded")


async def test_sealed_capsule_does_not_use_the_partners_quota(ann, ben, first_key):
    keys = [first_key, await ann.upload_photo(JPEG)]
    await create_memory(ann, isCapsule=True, opensAt="2027-01-09T09:00Z", photoKeys=keys)

    assert (await post_photo(ben, JPEG)).status_code == 201


async def test_concurrent_uploads_cannot_exceed_the_quota(ann, first_key):
    responses = await asyncio.gather(*(post_photo(ann, JPEG) for _ in range(4)))

    assert sorted(response.status_code for response in responses) == [201, 413, 413, 413]


async def test_deleting_a_memory_frees_its_quota(ann, first_key):
    await ann.upload_photo(JPEG)

    await ann.delete_record("memories", await create_memory(ann, photoKeys=[first_key]))

    assert (await post_photo(ann, JPEG)).status_code == 201


async def test_another_couple_has_its_own_quota(ann, first_key, create_paired_users):
    await ann.upload_photo(JPEG)
    cat, _ = await create_paired_users(("Cat", "Dan"))

    assert (await post_photo(cat, JPEG)).status_code == 201


async def test_unpaired_user_has_a_separate_quota(create_user, monkeypatch):
    monkeypatch.setattr(uploads, "UNPAIRED_QUOTA_BYTES", 1)

    assert_error(await post_photo(await create_user("Cat"), JPEG), 413, "quota_exceeded")


async def test_full_disk_is_reported(ann, full_disk):
    assert_error(await post_photo(ann, JPEG), 507, "storage_unavailable")


async def test_failed_write_leaves_no_partial_jpeg(ann, settings, full_disk):
    expected_paths = set(settings.MEDIA_DIRECTORY.rglob("*.jpg"))

    await post_photo(ann, JPEG)

    assert set(settings.MEDIA_DIRECTORY.rglob("*.jpg")) == expected_paths


async def test_upload_over_the_concurrency_limit_is_refused(ann, monkeypatch):
    monkeypatch.setattr(upload_queue, "max_requests_per_user", 1)

    with upload_queue.admit_request(UUID(ann.id)):
        assert_error(await post_photo(ann, JPEG), 429, "rate_limited")


async def test_upload_over_the_unattached_limit_is_refused(ann, monkeypatch):
    monkeypatch.setattr(uploads, "MAX_UNATTACHED_UPLOADS", 1)
    await ann.upload_photo(JPEG)

    assert_error(await post_photo(ann, JPEG), 429, "rate_limited")


async def test_attached_photo_does_not_count_against_the_unattached_limit(ann, monkeypatch):
    monkeypatch.setattr(uploads, "MAX_UNATTACHED_UPLOADS", 1)
    await create_memory(ann, photoKeys=[await ann.upload_photo(JPEG)])

    assert (await post_photo(ann, JPEG)).status_code == 201


async def test_stalled_upload_times_out(ann, monkeypatch):
    monkeypatch.setattr(router, "UPLOAD_TIMEOUT_SECONDS", 0.01)

    async def stream_body():
        yield b"--boundary\r\n"
        await asyncio.Event().wait()

    headers = {"Content-Type": "multipart/form-data; boundary=boundary"}

    response = await ann.send_request("POST", "/media", headers=headers, content=stream_body())

    assert_error(response, 408, "invalid_request")


async def test_upload_does_not_wait_for_a_large_photo(ann, ben):
    async with asyncio.timeout(30), large_photo_queue.acquire_slot(UUID(ben.id)):
        assert (await post_photo(ann, JPEG)).status_code == 201
