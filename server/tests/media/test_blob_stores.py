"""The contract of BlobStore, for each implementation."""

import asyncio
import random

import pytest
from pydantic import ValidationError

from dev.app import build_dev_settings
from dev.production_process import find_free_port
from tests.support.s3 import serve_s3_bucket, set_s3_variables
from twinleaf.core.blob_store import CHUNK_BYTES, StorageError, read_blob
from twinleaf.gateways.blob_store import create_blob_store

NAME = "ab/photo-full.jpg"


def create_store(directory, s3_url=None):
    settings = build_dev_settings("postgresql://", directory)
    return create_blob_store(settings.model_copy(update={"MEDIA_S3_URL": s3_url}))


@pytest.fixture(scope="module")
def bucket_url():
    with pytest.MonkeyPatch.context() as monkeypatch, serve_s3_bucket(monkeypatch) as url:
        yield url


@pytest.fixture(params=["directory", "s3"])
def store(request, tmp_path, bucket_url):
    return create_store(
        tmp_path, f"{bucket_url}/{tmp_path.name}" if request.param == "s3" else None
    )


@pytest.fixture(params=["directory", "s3"])
def unavailable_store(request, tmp_path, monkeypatch):
    set_s3_variables(monkeypatch, find_free_port())
    directory = tmp_path / "media"
    directory.mkdir()
    store = create_store(directory, "s3://bucket" if request.param == "s3" else None)
    directory.rmdir()
    directory.touch()
    return store


@pytest.mark.parametrize("byte_count", [0, 1, 3 * CHUNK_BYTES + 1])
async def test_stored_blob_is_read_unchanged(store, byte_count):
    content = random.Random(0).randbytes(byte_count)

    await store.put_blob(NAME, content)

    assert await read_blob(store, NAME) == content


async def test_size_is_the_length_in_bytes(store):
    await store.put_blob(NAME, b"12345")

    assert await store.find_blob_size(NAME) == 5


async def test_missing_blob_has_no_size(store):
    assert await store.find_blob_size(NAME) is None


async def test_streaming_a_missing_blob_fails(store):
    with pytest.raises(StorageError):
        await anext(store.stream_blob(NAME))


async def test_large_blob_is_streamed_in_chunks(store):
    await store.put_blob(NAME, bytes(16 * CHUNK_BYTES))

    assert max([len(chunk) async for chunk in store.stream_blob(NAME)]) <= 4 * CHUNK_BYTES


async def test_concurrent_puts_leave_one_complete_content(store):
    contents = [bytes([index]) * CHUNK_BYTES for index in range(4)]

    await asyncio.gather(*(store.put_blob(NAME, content) for content in contents))

    assert await read_blob(store, NAME) in contents


async def test_delete_removes_only_the_named_blob(store):
    names = [NAME, "ab/photo-medium.jpg"]
    for name in names:
        await store.put_blob(name, b"1")

    await store.delete_blob(NAME)

    assert [await store.find_blob_size(name) for name in names] == [None, 1]


async def test_deleting_a_missing_blob_succeeds(store):
    await store.delete_blob(NAME)

    assert await store.find_blob_size(NAME) is None


async def test_unavailable_store_fails_a_put_with_507(unavailable_store):
    with pytest.raises(StorageError) as error:
        await unavailable_store.put_blob(NAME, b"1")

    assert error.value.status_code == 507


@pytest.mark.parametrize("method_name", ["find_blob_size", "delete_blob"])
async def test_unavailable_store_is_not_taken_for_a_missing_blob(unavailable_store, method_name):
    with pytest.raises(StorageError):
        await getattr(unavailable_store, method_name)(NAME)


def test_missing_storage_setting_is_named():
    with pytest.raises(ValueError, match="MEDIA_DIRECTORY or MEDIA_S3_URL"):
        create_store(None)


def test_missing_s3_credential_is_named(bucket_url, monkeypatch):
    monkeypatch.delenv("AWS_SECRET_ACCESS_KEY")

    with pytest.raises(ValidationError, match="AWS_SECRET_ACCESS_KEY"):
        create_store(None, bucket_url)
