"""Lets apps and servers of different ages recognize each other."""

import re

from starlette.datastructures import Headers, MutableHeaders
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from twinleaf.core.error_handlers import build_error_response
from twinleaf.core.errors import ApiError

API_VERSION_HEADER = "Twinleaf-API-Version"
# Increment it in a release that adds a route or a field on which the app depends.
API_VERSION = 2
# Raise it to API_VERSION in a release that removes or changes what older apps use.
MIN_APP_API_VERSION = 2


class VersionHeaderMiddleware:
    """Marks every response as the API's own, so that the app can tell it from a proxy's."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        async def send_with_version(message: Message) -> None:
            if message["type"] in ("http.response.start", "websocket.accept"):
                MutableHeaders(scope=message)[API_VERSION_HEADER] = str(API_VERSION)
            await send(message)

        await self.app(scope, receive, send_with_version)


class MinimumVersionMiddleware:
    """Refuses an outdated app before routing, where a removed route would answer 404."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        # A socket is exempt: its events carry no content and only prompt an HTTP request.
        if scope["type"] == "http" and (error := find_version_error(Headers(scope=scope))):
            return await build_error_response(error)(scope, receive, send)
        await self.app(scope, receive, send)


def find_version_error(headers: Headers) -> ApiError | None:
    app_version = headers.get(API_VERSION_HEADER, str(API_VERSION))
    if not re.fullmatch(r"[0-9]{1,9}", app_version):
        return ApiError(400, "invalid_request", f"{API_VERSION_HEADER} must be an integer")
    if int(app_version) < MIN_APP_API_VERSION:
        message = f"{API_VERSION_HEADER}={app_version} is below the minimum {MIN_APP_API_VERSION}"
        return ApiError(426, "app_update_required", message)
    return None
