"""Runs the backup and restore commands of docs/backup-and-restore.md."""

import asyncio
import subprocess
import sys
from io import BytesIO
from pathlib import Path
from uuid import UUID

import psycopg
import pytest
from PIL import Image

from dev.app import build_dev_settings
from dev.production_process import build_environment
from tests.support.memories import create_memory
from tests.support.photos import JPEG, get_photo
from tests.support.s3 import serve_s3_bucket
from twinleaf.core.blob_store import read_blob
from twinleaf.gateways.blob_store import create_blob_store
from twinleaf.photos.storage import get_blob_name, list_blob_names

pytestmark = pytest.mark.faults


async def run_command(*command, **options):
    """Return the standard output."""
    return await asyncio.to_thread(subprocess.check_output, command, **options)


async def run_postgres_program(name, *arguments, **options):
    bin_directory = await run_command("pg_config", "--bindir", text=True)
    return await run_command(Path(bin_directory.strip(), name), *arguments, **options)


async def run_backup_command(settings, name, **options):
    command = [sys.executable, "-m", "twinleaf.backup", name]
    return await run_command(*command, env=build_environment(settings), **options)


async def create_photo_memory(user):
    return await create_memory(user, photoKeys=[await user.upload_photo(JPEG)])


async def replace_memories(user, memory_id, is_stopped):
    """At any time a memory with a photo exists, and moments later it has been deleted."""
    while not is_stopped.is_set():
        previous_id, memory_id = memory_id, await create_photo_memory(user)
        (await user.delete_record("memories", previous_id)).raise_for_status()
        await asyncio.sleep(0.2)


def query_keys(settings, query):
    with psycopg.connect(settings.DATABASE_URL) as connection:
        return [key for (key,) in connection.execute(query)]


@pytest.fixture(scope="module")
async def backup(couple, cluster_settings):
    """The database dump and the photo archive, taken while both partners write."""
    is_stopped = asyncio.Event()
    async with asyncio.TaskGroup() as task_group:
        for user in couple:
            memory_id = await create_photo_memory(user)
            task_group.create_task(replace_memories(user, memory_id, is_stopped))
        await run_backup_command(cluster_settings, "begin")
        options = ["--format=custom", "--exclude-table-data=deletion_holds"]
        dump = await run_postgres_program("pg_dump", *options, cluster_settings.DATABASE_URL)
        archive = await run_backup_command(cluster_settings, "dump-photos")
        is_stopped.set()
    return dump, archive


@pytest.fixture(scope="module")
async def restored_settings(backup, cluster, tmp_path_factory):
    dump, archive = backup
    await run_postgres_program("createdb", f"--maintenance-db={cluster.url}", "restored")
    database_url = f"{cluster.url.removesuffix('/postgres')}/restored"
    settings = build_dev_settings(database_url, tmp_path_factory.mktemp("restored"))
    await run_postgres_program(
        "pg_restore", "--single-transaction", f"--dbname={database_url}", input=dump
    )
    await run_backup_command(settings, "restore-photos", input=archive)
    return settings


async def test_restore_has_every_size_of_every_memorys_photo(restored_settings):
    store = create_blob_store(restored_settings)
    keys = query_keys(restored_settings, "SELECT unnest(photo_keys) FROM memories")

    jpegs = [await read_blob(store, name) for key in keys for name in list_blob_names(key)]

    assert {Image.open(BytesIO(jpeg)).convert("L").size for jpeg in jpegs} == {(64, 48)}


def test_restore_has_no_file_that_the_database_lacks(restored_settings):
    keys = query_keys(restored_settings, "SELECT key FROM photos")
    directory = restored_settings.MEDIA_DIRECTORY

    names = {str(path.relative_to(directory)) for path in directory.rglob("*.jpg")}

    assert names <= {name for key in keys for name in list_blob_names(key)}


def test_finished_backup_leaves_no_hold(backup, cluster_settings):
    assert query_keys(cluster_settings, "SELECT id FROM deletion_holds") == []


async def test_dump_without_begin_fails(cluster_settings, capfd):
    with pytest.raises(subprocess.CalledProcessError):
        await run_backup_command(cluster_settings, "dump-photos")

    assert "`begin` was not run" in capfd.readouterr().err


async def test_photos_move_from_the_directory_to_s3(ann, cluster_settings, monkeypatch):
    key = await ann.upload_photo(JPEG)
    # Release 0.1.0 documented this form of the archive.
    archive = await run_command("tar", "-cC", cluster_settings.MEDIA_DIRECTORY, ".")

    with serve_s3_bucket(monkeypatch) as url:
        s3_settings = cluster_settings.model_copy(update={"MEDIA_S3_URL": url})
        await run_backup_command(s3_settings, "restore-photos", input=archive)

        jpeg = await read_blob(create_blob_store(s3_settings), get_blob_name(UUID(key), "full"))

    assert jpeg == (await get_photo(ann, key)).content
