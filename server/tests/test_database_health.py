from contextlib import AsyncExitStack
from dataclasses import replace

import pytest
from sqlalchemy import make_url

from tests.support.assertions import assert_error
from twinleaf.core import database as database_module
from twinleaf.core.database import Database


@pytest.fixture
async def replace_database(app, context):
    def connect_with_options(options=""):
        url = make_url(context.settings.DATABASE_URL).update_query_dict({"options": options})
        database = Database(url.render_as_string(hide_password=False))
        app.state.context = replace(context, database=database)
        return database

    yield connect_with_options
    await app.state.context.database.close_pools()
    app.state.context = context


async def test_health_fails_while_the_write_pool_is_exhausted(
    client, replace_database, monkeypatch
):
    monkeypatch.setattr(database_module, "POOL_TIMEOUT_SECONDS", 0.01)
    engine = replace_database().engine
    async with AsyncExitStack() as stack:
        for _ in range(engine.pool.size()):
            await stack.enter_async_context(engine.connect())

        assert_error(await client.get("/health"), 503, "service_unavailable")


async def test_health_fails_while_the_database_is_read_only(client, replace_database):
    replace_database("-c default_transaction_read_only=on")

    assert_error(await client.get("/health"), 503, "service_unavailable")


async def test_health_fails_while_the_listener_reconnects(client, context, monkeypatch):
    monkeypatch.setattr(context.subscriptions, "is_listener_reconnecting", True)

    assert_error(await client.get("/health"), 503, "service_unavailable")
