import logging
import secrets
import time

from starlette.datastructures import Headers, MutableHeaders
from starlette.middleware.body_limit import RequestBodyLimitMiddleware
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from twinleaf.core.error_handlers import build_error_response
from twinleaf.core.errors import ApiError
from twinleaf.core.logs import request_id_var, user_id_var

logger = logging.getLogger(__name__)

MAX_JSON_BYTES = 256 * 1024
MAX_PHOTO_BYTES = 15 * 1024 * 1024
MULTIPART_OVERHEAD_BYTES = 16 * 1024


class RequestLogMiddleware:
    """Logs one line per request, and answers an unhandled exception with 500."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            return await self.app(scope, receive, send)

        request_id = secrets.token_hex(8)
        request_id_var.set(request_id)
        user_id_var.set("-")
        start_time = time.perf_counter()
        status_code: int | None = None

        async def send_with_request_id(message: Message) -> None:
            nonlocal status_code
            if message["type"] == "http.response.start":
                status_code = message["status"]
                headers = MutableHeaders(scope=message)
                headers.append("X-Request-Id", request_id)
                # Keeps responses out of proxies and the phone's HTTP cache.
                headers.setdefault("Cache-Control", "no-store")
            await send(message)

        try:
            await self.app(scope, receive, send_with_request_id)
        except Exception:
            logger.exception("Unhandled exception")
            if status_code is None:
                error = ApiError(500, "internal_error", f"requestId={request_id} failed")
                await build_error_response(error)(scope, receive, send_with_request_id)
        # The route template is logged because a raw path can hold any client-supplied text.
        route_path = scope["route"].path if "route" in scope else "-"
        duration_ms = (time.perf_counter() - start_time) * 1000
        logger.info("%s %s %s %.1fms", scope["method"], route_path, status_code, duration_ms)


class BodySizeMiddleware:
    """Refuses an oversize body before it is read."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        if scope["type"] != "http":
            return await self.app(scope, receive, send)

        is_upload = scope["path"].removeprefix(scope.get("root_path", "")) == "/media"
        max_bytes = MAX_PHOTO_BYTES + MULTIPART_OVERHEAD_BYTES if is_upload else MAX_JSON_BYTES
        content_length = int(Headers(scope=scope).get("content-length", "0"))
        # Starlette answers an oversize Content-Length in plain text instead of an error body.
        if content_length > max_bytes:
            message = f"Content-Length={content_length} exceeds the limit of {max_bytes} bytes"
            error = ApiError(413, "photo_too_large" if is_upload else "body_too_large", message)
            return await build_error_response(error)(scope, receive, send)
        await RequestBodyLimitMiddleware(self.app, max_bytes)(scope, receive, send)
