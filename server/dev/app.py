"""The application with stand-ins, plus `/dev/*` routes that inspect and control them."""

from datetime import datetime
from ipaddress import ip_address
from pathlib import Path
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Body, Depends, FastAPI, Query, Request
from fastapi.middleware.cors import CORSMiddleware
from pydantic import AwareDatetime, SecretStr

from dev.fakes import AdjustableClock, FakeMailer, FakePushGateway
from twinleaf.app import create_app
from twinleaf.core.api_version import API_VERSION_HEADER
from twinleaf.core.context import ContextDep
from twinleaf.core.errors import ApiError
from twinleaf.core.push import PushPayload
from twinleaf.core.server_time import SERVER_TIME_HEADER
from twinleaf.core.settings import Settings
from twinleaf.jobs import INTERVAL_SECONDS_BY_JOB
from twinleaf.notifications.delivery import send_due_pushes


def build_dev_settings(database_url: str, media_directory: Path) -> Settings:
    return Settings(
        DATABASE_URL=database_url,
        JWT_SECRET=SecretStr("development-secret-that-protects-nothing"),
        SMTP_HOST="localhost",
        MAIL_FROM="Twinleaf <twinleaf@example.com>",
        MEDIA_DIRECTORY=media_directory,
        # All local clients share one address.
        IP_RATE_LIMIT_PER_HOUR=100_000,
    )


async def require_loopback_client(request: Request) -> None:
    """The dev server listens on the network for phones, and `/dev/mail` returns sign-in codes."""
    if request.client is None or not ip_address(request.client.host).is_loopback:
        raise ApiError(404, "not_found", "/dev/* answers only on a loopback address")


def create_dev_app(
    settings: Settings, mailer: FakeMailer, start_time: datetime | None = None
) -> FastAPI:
    push_gateway = FakePushGateway()
    clock = AdjustableClock()
    if start_time:
        clock.set_time(start_time)
    router = APIRouter(
        prefix="/dev", include_in_schema=False, dependencies=[Depends(require_loopback_client)]
    )

    @router.get("/mail")
    async def get_latest_code(email: str) -> dict[str, str | None]:
        return {"code": mailer.codes_by_email.get(email)}

    @router.get("/pushes")
    async def list_pushes(
        user_id: Annotated[UUID, Query(alias="userId")], context: ContextDep
    ) -> list[PushPayload]:
        await send_due_pushes(context)
        return push_gateway.list_payloads(user_id)

    @router.put("/clock", status_code=204)
    async def set_clock(now: Annotated[AwareDatetime, Body(embed=True)]) -> None:
        clock.set_time(now)

    @router.post("/jobs", status_code=204)
    async def run_jobs(context: ContextDep) -> None:
        for job in INTERVAL_SECONDS_BY_JOB:
            await job(context)

    app = create_app(settings, mailer, push_gateway, clock)
    app.include_router(router)
    # The browser preview runs on Expo's port.
    app.add_middleware(
        CORSMiddleware,
        allow_origin_regex=r"http://(localhost|[\d.]+)(:\d+)?",
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["Retry-After", API_VERSION_HEADER, SERVER_TIME_HEADER],
    )
    return app
