"""Restores a real dump as in docs/backup-and-restore.md, under the production entry point."""

import subprocess
from contextlib import asynccontextmanager
from dataclasses import replace
from datetime import date

import pytest
from httpx import ASGITransport, AsyncClient

from dev.api_client import pair_users, sign_in_user
from dev.app import build_dev_settings
from dev.databases import create_empty_database, create_temporary_database
from dev.fakes import AdjustableClock, FakeMailer, FakePushGateway
from dev.production_process import start_server_process
from dev.snapshots import AFTER_RESTORE_SCRIPT
from tests.support.assertions import assert_error
from twinleaf.app import create_app

pytestmark = pytest.mark.faults


async def sign_in_users(settings, names, should_pair=False):
    """Sign in through an in-process app, whose mail can be read."""
    mailer = FakeMailer()
    app = create_app(settings, mailer, FakePushGateway(), AdjustableClock())
    client = AsyncClient(transport=ASGITransport(app), base_url="http://localhost")
    users = [await sign_in_user(client, mailer, f"{name}@example.com") for name in names]
    if should_pair:
        await pair_users(*users, date(2021, 5, 7))
    await app.state.context.database.close_pools()
    return users


@asynccontextmanager
async def serve_users(settings, users):
    with start_server_process(settings, worker_count=1) as server:
        async with AsyncClient(base_url=server.url, timeout=60) as client:
            yield [replace(user, client=client) for user in users]


def run_client_program(name, settings, *arguments):
    subprocess.run([name, "--dbname", settings.DATABASE_URL, *arguments], check=True)


def run_after_restore_script(settings):
    run_client_program("psql", settings, "--set=ON_ERROR_STOP=1", "--file", AFTER_RESTORE_SCRIPT)


@pytest.fixture(scope="module")
async def history(tmp_path_factory):
    """After the dump, Ann writes a note, unshares a reflection and unpairs, and Eve signs up."""
    directory = tmp_path_factory.mktemp("history")
    with create_temporary_database() as database_url:
        settings = build_dev_settings(database_url, directory)
        partners = await sign_in_users(settings, ["ann", "ben"], should_pair=True)
        async with serve_users(settings, partners) as (ann, ben):
            fields = {"promptText": "What do I need?", "text": "Space", "shared": True}
            reflection_id = await ann.create_record("reflections", **fields)
            run_client_program("pg_dump", settings, "--format=custom", "--file", directory / "dump")
            await ann.create_record("gratitudes", text="Lost")
            cursor = (await ben.get_sync_page())["cursor"]
            await ann.patch_record("reflections", reflection_id, shared=False)
            await ann.call_api("POST", "/unpair", json={"confirmation": "UNPAIR"})
        [eve] = await sign_in_users(settings, ["eve"])
    return {"directory": directory, "partners": partners, "eve": eve, "cursor": cursor}


@pytest.fixture
def restored_settings(history):
    with create_empty_database() as database_url:
        settings = build_dev_settings(database_url, history["directory"])
        run_client_program("pg_restore", settings, history["directory"] / "dump")
        yield settings


async def test_restore_gives_the_former_partner_no_access(restored_settings):
    run_after_restore_script(restored_settings)
    users = await sign_in_users(restored_settings, ["ben"])

    async with serve_users(restored_settings, users) as [ben]:
        await ben.call_api("POST", "/me/restore/continue")

        assert_error(await ben.send_request("GET", "/sync"), 403, "couple_suspended")


async def test_reflection_stays_private_after_both_continue(restored_settings):
    run_after_restore_script(restored_settings)
    users = await sign_in_users(restored_settings, ["ann", "ben"])

    async with serve_users(restored_settings, users) as [ann, ben]:
        for user in (ann, ben):
            await user.call_api("POST", "/me/restore/continue")

        assert (await ben.get_sync_page())["reflections"] == []


async def test_account_newer_than_the_dump_is_reported_as_lost(history, restored_settings):
    run_after_restore_script(restored_settings)

    async with serve_users(restored_settings, [history["eve"]]) as [eve]:
        assert (await eve.send_request("GET", "/me")).json()["reason"] == "server_restored"


async def test_rollback_is_noticed_after_the_version_has_caught_up(history, restored_settings):
    async with serve_users(restored_settings, history["partners"]) as [ann, ben]:
        await ann.create_record("gratitudes", text="Later")

        page = await ben.get_sync_page(history["cursor"])

    assert page["isRolledBack"]
    assert [record["text"] for record in page["gratitudes"]] == ["Later"]
