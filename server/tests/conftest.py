"""Fixtures: one application on a temporary, migrated database that is emptied after each test."""

import asyncio
import logging
from contextlib import asynccontextmanager
from dataclasses import replace
from datetime import UTC, datetime
from functools import partial
from io import StringIO
from types import SimpleNamespace

import pytest
import uvloop
from httpx import ASGITransport, AsyncClient
from hypothesis import settings as hypothesis_settings
from sqlalchemy import text

from dev.api_client import sign_in_user
from dev.app import build_dev_settings
from dev.databases import create_temporary_database
from dev.fakes import AdjustableClock, FakeMailer, FakePushGateway
from dev.passwords import minimize_password_cost
from dev.snapshots import copy_tables, restore_tables
from tests.isolation.routes import create_target
from tests.support.couples import insert_couple
from tests.support.workers import start_worker
from twinleaf.app import create_app, lifespan
from twinleaf.backup.photos import list_database_blob_names
from twinleaf.core.garbage_collection import configure_garbage_collection
from twinleaf.core.logs import RedactingFormatter
from twinleaf.notifications.delivery import send_due_pushes

hypothesis_settings.register_profile("seeded", derandomize=True, max_examples=50, deadline=None)
hypothesis_settings.load_profile("seeded")
minimize_password_cost()
# As in production. pytest-asyncio's loop factory hook would restart the session's fixtures for
# each synchronous test that uses one.
asyncio.set_event_loop_policy(uvloop.EventLoopPolicy())

TEST_START_TIME = datetime(2027, 1, 8, 12, tzinfo=UTC)
DELETE_TEST_ROWS = """
    UPDATE users SET couple_id = NULL;
    DELETE FROM couples;
    DELETE FROM users;
    DELETE FROM photos;
    DELETE FROM deletion_holds;
    DELETE FROM email_codes;
    DELETE FROM rate_limit_attempts;
    DELETE FROM questions WHERE available_on > '0001-01-01';
"""


def pytest_collection_finish():
    configure_garbage_collection()


@pytest.fixture(scope="session")
def settings(tmp_path_factory):
    with create_temporary_database() as database_url:
        yield build_dev_settings(database_url, tmp_path_factory.mktemp("media"))


@pytest.fixture(scope="session")
async def app(settings):
    app = create_app(settings, FakeMailer(), FakePushGateway(), AdjustableClock())
    async with lifespan(app):
        # Tests call the job functions themselves.
        app.state.scheduler.pause()
        yield app


@pytest.fixture(scope="session")
async def second_worker(app):
    """Another worker on the same database and stand-ins, listening on a loopback port."""
    async with start_worker(app.state.context) as worker:
        yield worker


@asynccontextmanager
async def isolate_changes(context):
    context.clock.set_time(TEST_START_TIME)
    yield
    context.mailer.codes_by_email.clear()
    context.push_gateway.sent_pushes.clear()
    async with context.database.engine.begin() as connection:
        await connection.execute(text(DELETE_TEST_ROWS))


@pytest.fixture
async def context(app):
    async with isolate_changes(app.state.context):
        yield app.state.context


@pytest.fixture
def clock(context):
    return context.clock


@pytest.fixture
def mailer(context):
    return context.mailer


@pytest.fixture
def push_gateway(context):
    return context.push_gateway


@pytest.fixture
def log_output(caplog):
    """The log lines as production formats them."""
    caplog.set_level(logging.INFO, "twinleaf")
    handler = logging.StreamHandler(StringIO())
    handler.setFormatter(RedactingFormatter())
    logging.root.addHandler(handler)
    yield handler.stream
    logging.root.removeHandler(handler)


@pytest.fixture
def create_client(app, context):
    async def send_pushes_of_write(response):
        """Replaces the paused scheduler."""
        if response.is_success and response.request.method == "POST":
            await send_due_pushes(context)

    def build_client(client_address="127.0.0.1"):
        transport = ASGITransport(app, client=(client_address, 0))
        hooks = {"response": [send_pushes_of_write]}
        return AsyncClient(transport=transport, base_url="http://localhost", event_hooks=hooks)

    return build_client


@pytest.fixture
def client(create_client):
    return create_client()


@pytest.fixture
def create_user(client, mailer):
    """Sign in `<name>@example.com` with a profile and a registered push token."""

    async def sign_in_named_user(name, time_zone="UTC"):
        user = await sign_in_user(client, mailer, f"{name.lower()}@example.com")
        await user.call_api("PATCH", "/me", json={"displayName": name, "timeZone": time_zone})
        await user.call_api("PUT", "/me/device", json={"pushToken": name, "platform": "ios"})
        return user

    return sign_in_named_user


@pytest.fixture
def create_paired_users(context, client):
    return partial(insert_couple, context, client)


@pytest.fixture
async def couple(create_paired_users):
    return await create_paired_users()


@pytest.fixture
def ann(couple):
    """The creating partner."""
    return couple[0]


@pytest.fixture
def ben(couple):
    return couple[1]


@pytest.fixture(scope="session")
async def populated_snapshot(app):
    """Fills a couple through the API once, and keeps copies of its rows and photo files."""
    context = app.state.context
    client = AsyncClient(transport=ASGITransport(app), base_url="http://localhost")
    async with isolate_changes(context):
        users = await insert_couple(context, client)
        target = await create_target(*users)
        await send_due_pushes(context)
        await copy_tables(context, "populated")
        names = await list_database_blob_names(context)
    files = {name: (context.settings.MEDIA_DIRECTORY / name).read_bytes() for name in names}
    return SimpleNamespace(users=users, target=target, files=files)


@pytest.fixture
async def populated_couple(populated_snapshot, context, client):
    """Ann and Ben with a row in every table. A module that uses it overrides `couple` with it."""
    # The question bank outlives each test, and has more rows than the other tables together.
    await restore_tables(context, "populated", skipped_tables=["questions"])
    for name, content in populated_snapshot.files.items():
        (context.settings.MEDIA_DIRECTORY / name).write_bytes(content)
    return [replace(user, client=client) for user in populated_snapshot.users]


@pytest.fixture
def target(populated_snapshot, populated_couple):
    """The ids of `populated_couple`."""
    return populated_snapshot.target
