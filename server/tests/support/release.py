"""Runs the current server on a migrated copy of the data of release 0.1.0."""

import json
import shutil
from contextlib import asynccontextmanager
from dataclasses import dataclass
from datetime import datetime

import psycopg
from httpx import ASGITransport, AsyncClient

from dev.api_client import ApiUser
from dev.app import build_dev_settings
from dev.databases import SERVER_DIRECTORY, create_empty_database, migrate_database
from dev.fakes import AdjustableClock, FakeMailer, FakePushGateway
from twinleaf.app import create_app, lifespan
from twinleaf.core.context import AppContext

RELEASE_DIRECTORY = SERVER_DIRECTORY / "tests" / "upgrade" / "release-0.1.0"
MANIFEST = json.loads((RELEASE_DIRECTORY / "manifest.json").read_bytes())
RELEASE_RESPONSES = json.loads((RELEASE_DIRECTORY / "responses.json").read_bytes())
RECORD_IDS = MANIFEST["recordIds"]
PHOTO_KEYS = MANIFEST["photoKeys"]


@dataclass
class UpgradedServer:
    context: AppContext
    client: AsyncClient
    # Signed in with the tokens that the release issued.
    users: dict[str, ApiUser]


def restore_release_data(settings):
    shutil.copytree(RELEASE_DIRECTORY / "media", settings.MEDIA_DIRECTORY, dirs_exist_ok=True)
    with psycopg.connect(settings.DATABASE_URL) as connection:
        connection.execute((RELEASE_DIRECTORY / "database.sql").read_bytes())


@asynccontextmanager
async def start_upgraded_server(media_directory):
    with create_empty_database() as database_url:
        settings = build_dev_settings(database_url, media_directory)
        restore_release_data(settings)
        migrate_database(database_url)
        clock = AdjustableClock()
        clock.set_time(datetime.fromisoformat(MANIFEST["capturedAt"]))
        app = create_app(settings, FakeMailer(), FakePushGateway(), clock)
        async with lifespan(app):
            app.state.scheduler.pause()
            client = AsyncClient(transport=ASGITransport(app), base_url="http://localhost")
            users = {
                name: ApiUser(client, user["id"], user["email"], user["token"], user["coupleId"])
                for name, user in MANIFEST["users"].items()
            }
            yield UpgradedServer(app.state.context, client, users)
