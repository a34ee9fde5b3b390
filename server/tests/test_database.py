import asyncio
from dataclasses import replace

import psycopg
import pytest
from psycopg.conninfo import conninfo_to_dict
from sqlalchemy import make_url, text

from dev.production_process import find_free_port
from twinleaf.core.database import Database
from twinleaf.events.listener import listen_for_events


@pytest.mark.parametrize(
    ("options", "name", "expected_value"),
    [
        ("-c search_path=custom", "search_path", "custom"),
        ("-c search_path=custom", "lock_timeout", "5s"),
        ("-c search_path=custom", "statement_timeout", "30s"),
        ("-c lock_timeout=1s", "lock_timeout", "1s"),
        ("-c timezone=Asia/Tokyo", "timezone", "UTC"),
    ],
)
async def test_url_options_are_merged_with_the_defaults(settings, options, name, expected_value):
    url = make_url(settings.DATABASE_URL).update_query_dict({"options": options})
    database = Database(url.render_as_string(hide_password=False))

    async with database.engine.connect() as connection:
        value = await connection.scalar(text(f"SHOW {name}"))
    await database.close_pools()

    assert value == expected_value


def test_libpq_reads_a_password_with_a_space():
    database = Database("postgresql://twinleaf:two%20words%40%2B@127.0.0.1/twinleaf")

    assert conninfo_to_dict(database.conninfo)["password"] == "two words@+"


async def test_listener_that_cannot_connect_at_start_up_raises(context):
    database = Database(f"postgresql://127.0.0.1:{find_free_port()}/twinleaf")

    with pytest.raises(psycopg.OperationalError):
        await listen_for_events(replace(context, database=database), asyncio.Event())
