"""Runs the production entry point in a child process, for benchmarks and fault tests."""

import os
import socket
import subprocess
import sys
import time
from collections.abc import Iterator
from contextlib import contextmanager, suppress
from dataclasses import dataclass

import httpx
import psutil

from dev.databases import SERVER_DIRECTORY
from twinleaf.core.settings import Settings

START_TIMEOUT_SECONDS = 120


@dataclass(frozen=True)
class ServerProcess:
    port: int
    process: psutil.Process

    @property
    def url(self) -> str:
        return f"http://127.0.0.1:{self.port}"

    @property
    def events_url(self) -> str:
        return f"ws://127.0.0.1:{self.port}/events"

    def list_workers(self) -> list[psutil.Process]:
        """With one worker, uvicorn serves from its main process."""
        children = self.process.children()
        workers = [child for child in children if "--multiprocessing-fork" in child.cmdline()]
        return workers or [self.process]


def find_free_port() -> int:
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return int(listener.getsockname()[1])


def build_environment(settings: Settings) -> dict[str, str]:
    return {
        **os.environ,
        "DATABASE_URL": settings.DATABASE_URL,
        "JWT_SECRET": settings.JWT_SECRET.get_secret_value(),
        "MAIL_FROM": settings.MAIL_FROM,
        "MEDIA_DIRECTORY": str(settings.MEDIA_DIRECTORY),
        "MEDIA_S3_URL": settings.MEDIA_S3_URL or "",
        "IP_RATE_LIMIT_PER_HOUR": str(settings.IP_RATE_LIMIT_PER_HOUR),
        "SMTP_HOST": "127.0.0.1",
        # As in the Dockerfile.
        "MALLOC_MMAP_THRESHOLD_": "1048576",
        "MALLOC_TRIM_THRESHOLD_": "8388608",
    }


@contextmanager
def start_server_process(
    settings: Settings,
    worker_count: int = 1,
    relay_url: str | None = None,
) -> Iterator[ServerProcess]:
    """The SMTP server is a closed loopback port, as is the push relay without `relay_url`."""
    port, closed_port = find_free_port(), find_free_port()
    environment = {
        **build_environment(settings),
        "SMTP_PORT": str(closed_port),
        "PUSH_RELAY_URL": relay_url or f"http://127.0.0.1:{closed_port}",
        "WEB_CONCURRENCY": str(worker_count),
    }
    command = [sys.executable, "-m", "uvicorn", "twinleaf.main:app", "--port", str(port)]
    command += ["--ws-per-message-deflate", "false", "--timeout-graceful-shutdown", "5"]
    with subprocess.Popen(
        command,
        cwd=SERVER_DIRECTORY,
        env=environment,
        stdout=subprocess.DEVNULL,
        stderr=subprocess.DEVNULL,
    ) as process:
        try:
            server = ServerProcess(port, psutil.Process(process.pid))
            wait_until_healthy(server)
            yield server
        finally:
            process.terminate()


def wait_until_healthy(server: ServerProcess) -> None:
    deadline = time.monotonic() + START_TIMEOUT_SECONDS
    with httpx.Client() as client:
        while time.monotonic() < deadline:
            with suppress(httpx.TransportError):
                if client.get(f"{server.url}/health").is_success:
                    return
            time.sleep(0.2)
    raise TimeoutError(f"{server.url}/health did not succeed within {START_TIMEOUT_SECONDS} s")
