from collections.abc import AsyncIterator

from fastapi import APIRouter, Depends, params
from fastapi.requests import HTTPConnection
from fastapi.routing import iter_route_contexts
from fastapi.security.utils import get_authorization_scheme_param

from twinleaf.auth.sessions import decode_token
from twinleaf.core.context import get_context
from twinleaf.core.errors import ApiError
from twinleaf.rate_limits.write_limiter import WriteLimiter

WRITE_METHODS = {"POST", "PUT", "PATCH", "DELETE"}
# Uploads and sign-in have limits of their own.
EXEMPT_PATH_PREFIXES = ("/media", "/auth/")


def is_limited_write(connection: HTTPConnection) -> bool:
    return (
        connection.scope.get("method") in WRITE_METHODS
        and "Authorization" in connection.headers
        and not connection.scope["route"].path.startswith(EXEMPT_PATH_PREFIXES)
    )


async def limit_user_writes(connection: HTTPConnection) -> AsyncIterator[None]:
    """Runs before every route authenticates, so that a waiting write uses no connection."""
    if not is_limited_write(connection):
        yield
        return

    context = await get_context(connection)
    limiter: WriteLimiter = connection.app.state.write_limiter
    _, token = get_authorization_scheme_param(connection.headers["Authorization"])
    _, user_id = decode_token(context.settings.JWT_SECRET, token)
    limiter.count_write(user_id, context.clock.get_now())
    try:
        async with limiter.queue_write(user_id):
            yield
    except ApiError as error:
        # A revoked token must not use up the limit of its user.
        if error.status_code == 401:
            limiter.refund_write(user_id)
        raise


def list_limit_dependencies(router: APIRouter) -> list[params.Depends]:
    """A router that only reads has none, because FastAPI resolves them on every request."""
    routes = iter_route_contexts(router.routes)
    has_writes = any(WRITE_METHODS.intersection(route.methods or ()) for route in routes)
    return [Depends(limit_user_writes, scope="function")] if has_writes else []
