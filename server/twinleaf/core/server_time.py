from starlette.datastructures import MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from twinleaf.core.clock import Clock

SERVER_TIME_HEADER = "Twinleaf-Server-Time"


class ServerTimeMiddleware:
    """Lets the app correct a wrong clock. `Date` does not serve, because a proxy replaces it."""

    def __init__(self, app: ASGIApp, clock: Clock) -> None:
        self.app = app
        self.clock = clock

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        async def send_with_time(message: Message) -> None:
            if message["type"] == "http.response.start":
                now = self.clock.get_now().isoformat(timespec="milliseconds")
                MutableHeaders(scope=message)[SERVER_TIME_HEADER] = now
            await send(message)

        await self.app(scope, receive, send_with_time)
