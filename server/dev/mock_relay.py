"""A mock of gorush's `POST /api/push` on a loopback port, for tests and benchmarks."""

import asyncio
import json
import time
from collections.abc import Callable, Iterator
from contextlib import contextmanager
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer
from threading import Thread
from typing import Any

WAIT_TIMEOUT_SECONDS = 300


class MockRelay(ThreadingHTTPServer):
    request_queue_size = 256

    def __init__(self) -> None:
        super().__init__(("127.0.0.1", 0), MockRelayHandler)
        self.url = f"http://127.0.0.1:{self.server_port}"
        self.request_paths: list[str] = []
        # The notifications of the requests that got status 200.
        self.notifications: list[dict[str, Any]] = []
        self.response_delay_seconds = 0.0
        self.response_status = 200
        self.response_body = json.dumps({"success": "ok", "counts": 1, "logs": []})

    async def wait_until(self, condition: Callable[[], bool]) -> None:
        async with asyncio.timeout(WAIT_TIMEOUT_SECONDS):
            while True:
                if condition():
                    return
                await asyncio.sleep(0.05)


class MockRelayHandler(BaseHTTPRequestHandler):
    server: MockRelay
    protocol_version = "HTTP/1.1"
    disable_nagle_algorithm = True

    def do_POST(self) -> None:
        request = json.loads(self.rfile.read(int(self.headers["Content-Length"])))
        time.sleep(self.server.response_delay_seconds)
        status, body = self.server.response_status, self.server.response_body.encode()
        self.server.request_paths.append(self.path)
        if status == 200:
            self.server.notifications.extend(request["notifications"])
        self.send_response_only(status)
        self.send_header("Content-Length", str(len(body)))
        self.end_headers()
        self.wfile.write(body)


@contextmanager
def start_mock_relay() -> Iterator[MockRelay]:
    with MockRelay() as relay:
        Thread(target=relay.serve_forever, kwargs={"poll_interval": 0.01}).start()
        try:
            yield relay
        finally:
            relay.shutdown()
