"""Serves the API and a web export from a temporary database, until SIGINT or SIGTERM.

The first line of standard output is the server's URL.
"""

import argparse
import asyncio
import signal
import socket
from collections.abc import Callable, Coroutine
from contextlib import suppress
from datetime import datetime
from functools import partial
from pathlib import Path
from tempfile import TemporaryDirectory
from typing import Any

import uvicorn
from fastapi.staticfiles import StaticFiles

from dev.app import build_dev_settings, create_dev_app
from dev.databases import create_temporary_database
from dev.demo.seed import seed_demo_couple
from dev.fakes import FakeMailer
from dev.long_history import router as long_history_router
from dev.passwords import minimize_password_cost
from dev.snapshots import router as snapshots_router
from twinleaf.core.garbage_collection import configure_garbage_collection
from twinleaf.core.settings import Settings


def serve_temporary_app(
    web_directory: Path | None,
    seed_database: Callable[[Settings], Coroutine[Any, Any, object]] | None,
    start_time: datetime | None = None,
) -> None:
    # Raising KeyboardInterrupt on SIGTERM runs the cleanup of the temporary database.
    signal.signal(signal.SIGTERM, signal.default_int_handler)
    with (
        suppress(KeyboardInterrupt),
        create_temporary_database() as database_url,
        TemporaryDirectory() as media_directory,
    ):
        settings = build_dev_settings(database_url, Path(media_directory))
        if seed_database:
            asyncio.run(seed_database(settings))
        app = create_dev_app(settings, FakeMailer(), start_time)
        app.include_router(snapshots_router)
        app.include_router(long_history_router)
        if web_directory:
            app.mount("/", StaticFiles(directory=web_directory, html=True))
        listener = socket.create_server(("127.0.0.1", 0))
        print(f"http://127.0.0.1:{listener.getsockname()[1]}", flush=True)
        config = uvicorn.Config(app, log_level="warning", timeout_graceful_shutdown=2)
        uvicorn.Server(config).run([listener])


if __name__ == "__main__":
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--web-directory", type=Path, help="the web export to serve at /")
    parser.add_argument(
        "--demo-time", type=datetime.fromisoformat, help="start at this time, with the demo couple"
    )
    arguments = parser.parse_args()
    minimize_password_cost()
    configure_garbage_collection()
    seed_demo = partial(seed_demo_couple, now=arguments.demo_time) if arguments.demo_time else None
    serve_temporary_app(arguments.web_directory, seed_demo, arguments.demo_time)
