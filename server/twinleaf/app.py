import asyncio
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI

from twinleaf.auth.write_limits import list_limit_dependencies
from twinleaf.core.api_version import (
    API_VERSION,
    API_VERSION_HEADER,
    MinimumVersionMiddleware,
    VersionHeaderMiddleware,
)
from twinleaf.core.clock import Clock
from twinleaf.core.context import AppContext
from twinleaf.core.database import Database
from twinleaf.core.error_handlers import register_error_handlers
from twinleaf.core.errors import ErrorBody
from twinleaf.core.mail import Mailer
from twinleaf.core.middleware import BodySizeMiddleware, RequestLogMiddleware
from twinleaf.core.push import PushGateway
from twinleaf.core.server_time import ServerTimeMiddleware
from twinleaf.core.settings import Settings
from twinleaf.core.subscriptions import SubscriptionRegistry
from twinleaf.events.listener import listen_for_events
from twinleaf.gateways.blob_store import create_blob_store
from twinleaf.jobs import run_scheduler
from twinleaf.questions.bank import read_bank_file, store_bank
from twinleaf.rate_limits.write_limiter import WriteLimiter
from twinleaf.records.idempotency import ReplayedRequest, handle_replayed_request
from twinleaf.routers import ROUTERS

ERROR_RESPONSE = {
    "description": "Error",
    "content": {"application/json": {"schema": {"$ref": "#/components/schemas/ErrorBody"}}},
    "model": ErrorBody,
}


@asynccontextmanager
async def lifespan(app: FastAPI) -> AsyncIterator[None]:
    context: AppContext = app.state.context
    async with context.database.sessions.begin() as session:
        await store_bank(session, read_bank_file(), context.clock.get_now().date())
    async with asyncio.TaskGroup() as task_group:
        is_listening = asyncio.Event()
        listener = task_group.create_task(listen_for_events(context, is_listening))
        await is_listening.wait()
        async with run_scheduler(context) as scheduler:
            app.state.scheduler = scheduler
            yield
        listener.cancel()
    await context.database.close_pools()


def create_api() -> FastAPI:
    """Return the routes without collaborators, which is enough to export the OpenAPI file."""
    app = FastAPI(
        title="Twinleaf",
        version=str(API_VERSION),
        description=f"`info.version` is the value of the `{API_VERSION_HEADER}` header.",
        lifespan=lifespan,
        # The interactive pages load scripts from a CDN.
        docs_url=None,
        redoc_url=None,
        # Otherwise FastAPI looks for an OpenTelemetry provider on every request.
        telemetry={"tracing": False, "metrics": False, "logs": False},
        generate_unique_id_function=lambda route: route.name,
        responses={"4XX": ERROR_RESPONSE, "5XX": ERROR_RESPONSE},
        exception_handlers={ReplayedRequest: handle_replayed_request},
    )
    register_error_handlers(app)
    # Each middleware wraps those that are added before it.
    app.add_middleware(BodySizeMiddleware)
    app.add_middleware(MinimumVersionMiddleware)
    app.add_middleware(RequestLogMiddleware)
    app.add_middleware(VersionHeaderMiddleware)
    for router in ROUTERS:
        app.include_router(router, dependencies=list_limit_dependencies(router))
    return app


def create_app(
    settings: Settings, mailer: Mailer, push_gateway: PushGateway, clock: Clock
) -> FastAPI:
    app = create_api()
    app.add_middleware(ServerTimeMiddleware, clock=clock)
    app.state.write_limiter = WriteLimiter()
    app.state.context = AppContext(
        settings=settings,
        database=Database(settings.DATABASE_URL),
        blob_store=create_blob_store(settings),
        mailer=mailer,
        push_gateway=push_gateway,
        clock=clock,
        subscriptions=SubscriptionRegistry(),
    )
    return app
