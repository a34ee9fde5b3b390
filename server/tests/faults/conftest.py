"""The production entry point, with two workers, on a PostgreSQL server of its own."""

import os
import shutil
import subprocess
from dataclasses import replace
from datetime import date
from pathlib import Path
from tempfile import TemporaryDirectory

import pytest
from httpx import ASGITransport, AsyncClient

from dev.api_client import pair_users, sign_in_user
from dev.app import build_dev_settings
from dev.databases import migrate_database
from dev.fakes import AdjustableClock, FakeMailer, FakePushGateway
from dev.production_process import find_free_port, start_server_process
from twinleaf.app import create_app

# PostgreSQL refuses to run as root.
CLUSTER_OWNER = "nobody" if os.geteuid() == 0 else None


class PostgresCluster:
    def __init__(self, directory):
        self.directory = directory
        self.port = find_free_port()
        self.url = f"postgresql://twinleaf@127.0.0.1:{self.port}/postgres"

    def run_program(self, name, *arguments):
        bin_directory = subprocess.check_output(["pg_config", "--bindir"], text=True).strip()
        command = [Path(bin_directory, name), "--pgdata", "data", *arguments]
        subprocess.run(command, cwd=self.directory, user=CLUSTER_OWNER, check=True)

    def start_server(self):
        options = f"-h 127.0.0.1 -p {self.port} -k {self.directory}"
        self.run_program("pg_ctl", "start", "--log", "postgresql.log", "--options", options)

    def crash_server(self):
        """Stop without a checkpoint, so that the next start runs crash recovery."""
        self.run_program("pg_ctl", "stop", "--mode", "immediate")


@pytest.fixture(scope="module")
def cluster():
    with TemporaryDirectory() as directory:
        if CLUSTER_OWNER:
            shutil.chown(directory, CLUSTER_OWNER)
        cluster = PostgresCluster(directory)
        cluster.run_program("initdb", "--username=twinleaf", "--auth=trust", "--encoding=UTF8")
        cluster.start_server()
        migrate_database(cluster.url)
        yield cluster
        cluster.crash_server()


@pytest.fixture(scope="module")
def cluster_settings(cluster, tmp_path_factory):
    return build_dev_settings(cluster.url, tmp_path_factory.mktemp("media"))


@pytest.fixture(scope="module")
def server(cluster_settings):
    with start_server_process(cluster_settings, worker_count=2) as server:
        yield server


@pytest.fixture(scope="module")
async def create_couple(server, cluster_settings):
    """Signs in through an in-process app, whose mail can be read, and then uses `server`."""
    mailer = FakeMailer()
    app = create_app(cluster_settings, mailer, FakePushGateway(), AdjustableClock())
    setup_client = AsyncClient(transport=ASGITransport(app), base_url="http://localhost")

    async def pair_named_users(*names):
        users = [await sign_in_user(setup_client, mailer, f"{name}@example.com") for name in names]
        await pair_users(*users, date(2021, 5, 7))
        await app.state.context.database.close_pools()
        return [replace(user, client=client) for user in users]

    async with AsyncClient(base_url=server.url, timeout=60) as client:
        yield pair_named_users


@pytest.fixture(scope="module")
async def couple(create_couple):
    return await create_couple("ann", "ben")
