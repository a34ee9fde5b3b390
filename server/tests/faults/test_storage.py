import asyncio
import resource
from dataclasses import replace

import pytest
from httpx import AsyncClient

from dev.production_process import start_server_process
from tests.support.assertions import assert_error
from tests.support.exports import create_large_memory, open_archive
from tests.support.photos import JPEG, post_photo

pytestmark = pytest.mark.faults


@pytest.fixture
def worker(cluster_settings):
    with start_server_process(cluster_settings) as server:
        yield server


@pytest.fixture
async def user(ann, worker):
    async with AsyncClient(base_url=worker.url, timeout=60) as client:
        yield replace(ann, client=client)


@pytest.fixture
def full_disk(worker):
    """The kernel fails each of the worker's writes past the first 100 bytes of a file."""
    if not hasattr(resource, "prlimit"):
        pytest.skip("prlimit requires Linux")
    resource.prlimit(worker.process.pid, resource.RLIMIT_FSIZE, (100, 100))


async def test_upload_names_a_full_temporary_directory(user, full_disk):
    response = await post_photo(user, JPEG.ljust(2_000_000))

    assert_error(response, 507, "storage_unavailable")
    assert "TMPDIR" in response.json()["message"]


async def test_upload_names_a_full_media_directory(user, full_disk):
    response = await post_photo(user, JPEG)

    assert_error(response, 507, "storage_unavailable")
    assert "MEDIA_DIRECTORY" in response.json()["message"]


async def test_export_reports_a_full_temporary_directory(user, full_disk):
    assert_error(await user.send_request("GET", "/export"), 507, "storage_unavailable")


async def test_stalled_export_does_not_block_shutdown(user, worker, cluster_settings):
    await create_large_memory(user, cluster_settings)

    async with open_archive(user):
        worker.process.terminate()
        await asyncio.to_thread(worker.process.wait, timeout=60)

    assert not worker.process.is_running()
