"""Runs the current server on a migrated copy of the data of release 0.1.0."""

import json
import shutil
from contextlib import asynccontextmanager
from datetime import datetime

import psycopg
from httpx import ASGITransport, AsyncClient

from dev.api_client import ApiUser
from dev.app import build_dev_settings
from dev.databases import SERVER_DIRECTORY, create_empty_database, migrate_database
from dev.fakes import AdjustableClock, FakeMailer, FakePushGateway
from twinleaf.app import create_app, lifespan

RELEASE_DIRECTORY = SERVER_DIRECTORY / "tests" / "upgrade" / "release-0.1.0"
MANIFEST = json.loads((RELEASE_DIRECTORY / "manifest.json").read_bytes())
RELEASE_RESPONSES = json.loads((RELEASE_DIRECTORY / "responses.json").read_bytes())
RECORD_IDS = MANIFEST["recordIds"]
PHOTO_KEYS = MANIFEST["photoKeys"]
CAPTURE_TIME = datetime.fromisoformat(MANIFEST["capturedAt"])


class UpgradedServer:
    def __init__(self, app):
        self.context = app.state.context
        self.client = AsyncClient(transport=ASGITransport(app), base_url="http://localhost")
        # Signed in with the tokens that the release issued.
        self.users = {
            name: ApiUser(self.client, user["id"], user["email"], user["token"], user["coupleId"])
            for name, user in MANIFEST["users"].items()
        }


def copy_release_photos(settings):
    shutil.copytree(RELEASE_DIRECTORY / "media", settings.MEDIA_DIRECTORY, dirs_exist_ok=True)


@asynccontextmanager
async def start_upgraded_app(media_directory):
    with create_empty_database() as database_url:
        settings = build_dev_settings(database_url, media_directory)
        copy_release_photos(settings)
        with psycopg.connect(database_url) as connection:
            connection.execute((RELEASE_DIRECTORY / "database.sql").read_bytes())
        migrate_database(database_url)
        clock = AdjustableClock()
        clock.set_time(CAPTURE_TIME)
        app = create_app(settings, FakeMailer(), FakePushGateway(), clock)
        async with lifespan(app):
            app.state.scheduler.pause()
            yield app
