import shutil

import pytest

from dev.snapshots import roll_back_to_snapshot, take_snapshot
from tests.support.release import (
    CAPTURE_TIME,
    UpgradedServer,
    copy_release_photos,
    start_upgraded_app,
)


@pytest.fixture(scope="session")
async def upgraded_app(tmp_path_factory):
    async with start_upgraded_app(tmp_path_factory.mktemp("media")) as app:
        await take_snapshot(app.state.context)
        yield app


@pytest.fixture
async def server(upgraded_app):
    """The server as it is directly after the upgrade."""
    context = upgraded_app.state.context
    await roll_back_to_snapshot(context)
    shutil.rmtree(context.settings.MEDIA_DIRECTORY)
    copy_release_photos(context.settings)
    context.clock.set_time(CAPTURE_TIME)
    context.push_gateway.sent_pushes.clear()
    return UpgradedServer(upgraded_app)
