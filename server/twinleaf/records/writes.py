"""The transaction in which a member changes the couple's records."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass
from datetime import datetime
from typing import Annotated, Any

from fastapi import BackgroundTasks, Depends, Header, Request
from sqlalchemy import LargeBinary, Select, bindparam, exists, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncSession

from twinleaf.auth.dependencies import CoupleMemberDep
from twinleaf.auth.sessions import Member
from twinleaf.core.context import AppContext, get_context
from twinleaf.core.events import NOTIFY_WORKERS, encode_event, publish_event
from twinleaf.couples.service import (
    LOCK_COUPLE,
    build_dissolved_error,
    build_lock_parameters,
    increment_couple_version,
)
from twinleaf.records.idempotency import (
    ReplayedRequest,
    calculate_request_digest,
    cancel_pending_create,
)
from twinleaf.records.models import IdempotencyKey


@dataclass
class CoupleWrite:
    """An open transaction that holds the couple's row lock."""

    context: AppContext
    session: AsyncSession
    # The connection of `session`, for statements that need no ORM objects.
    connection: AsyncConnection
    member: Member
    # None in a private write, which takes no version of the couple.
    shared_version: int | None
    now: datetime
    # Runs after the commit and the response, and not at all if the write fails.
    background_tasks: BackgroundTasks

    @property
    def is_private(self) -> bool:
        return self.shared_version is None

    @property
    def version(self) -> int:
        """The value to store on every changed row."""
        if self.shared_version is None:
            raise RuntimeError("A private write has no version: call mark_record_changed")
        return self.shared_version


def build_begin_statement() -> Select[Any]:
    """Lock the couple, store any `request_digest` and queue the event, in one round trip."""
    digest = bindparam("request_digest").cast(LargeBinary)
    key_values = select(LOCK_COUPLE.selected_columns.id, digest).where(digest.is_not(None))
    new_key = (
        insert(IdempotencyKey)
        .from_select(["couple_id", "request_digest"], key_values)
        .on_conflict_do_nothing()
        .returning(IdempotencyKey.couple_id)
        .cte("new_key")
    )
    return LOCK_COUPLE.add_columns(
        *NOTIFY_WORKERS.selected_columns, exists(new_key).label("is_key_new")
    )


BEGIN_WRITE = build_begin_statement()


@asynccontextmanager
async def begin_couple_write(
    context: AppContext,
    member: Member,
    background_tasks: BackgroundTasks,
    is_private: bool = False,
    request_digest: bytes | None = None,
) -> AsyncIterator[CoupleWrite]:
    """With `is_private`, the partner gets no event, and nothing in their sync changes."""
    viewer_ids = [member.user_id] if is_private else [member.user_id, member.partner_id]
    parameters = {
        **build_lock_parameters(member.couple_id, member.partner_id if is_private else None),
        "request_digest": request_digest,
        "payload": encode_event("records_changed", viewer_ids),
    }
    async with context.database.engine.begin() as connection:
        row = (await connection.execute(BEGIN_WRITE, parameters)).first()
        if row is None:
            raise build_dissolved_error(member.couple_id)
        if request_digest is not None and not row.is_key_new:
            raise ReplayedRequest
        session = AsyncSession(connection)
        now = context.clock.get_now()
        version = None if is_private else row.version
        yield CoupleWrite(context, session, connection, member, version, now, background_tasks)
        await session.flush()


async def share_private_write(write: CoupleWrite) -> None:
    """Make `write` visible to the partner. Call it before changing any record."""
    write.shared_version = await increment_couple_version(write.session, write.member.couple_id)
    await publish_event(write.session, "records_changed", [write.member.partner_id])


IdempotencyKeyHeader = Annotated[str | None, Header(alias="Idempotency-Key", max_length=200)]


@dataclass(frozen=True)
class IdempotentWriteDependency:
    is_private: bool

    async def __call__(
        self,
        request: Request,
        member: CoupleMemberDep,
        background_tasks: BackgroundTasks,
        key: IdempotencyKeyHeader = None,
    ) -> AsyncIterator[CoupleWrite]:
        method, path = request.method, request.scope["path"]
        digest = calculate_request_digest(member, method, path, key) if key else None
        context = await get_context(request)
        if method == "DELETE":
            await cancel_pending_create(context, member, path)
        async with begin_couple_write(
            context, member, background_tasks, self.is_private, digest
        ) as write:
            yield write


# scope="function" commits before the response starts, so a failed commit is never a 2xx.
CoupleWriteDep = Annotated[
    CoupleWrite, Depends(IdempotentWriteDependency(is_private=False), scope="function")
]
PrivateWriteDep = Annotated[
    CoupleWrite, Depends(IdempotentWriteDependency(is_private=True), scope="function")
]
