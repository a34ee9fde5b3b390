"""The transaction in which a member changes the couple's records."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass
from datetime import datetime
from typing import Annotated, Any
from uuid import UUID

from fastapi import BackgroundTasks, Depends, Header, Request
from sqlalchemy import LargeBinary, Select, bindparam, exists, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncSession

from twinleaf.auth.dependencies import CoupleMemberDep
from twinleaf.auth.sessions import Member
from twinleaf.core.context import AppContext, get_context
from twinleaf.core.events import NOTIFY_WORKERS, encode_event, publish_event
from twinleaf.couples.service import INCREMENT_VERSION, build_dissolved_error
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
    # The value to store on every changed row.
    version: int
    now: datetime
    # Runs after the commit and the response, and not at all if the write fails.
    background_tasks: BackgroundTasks
    # The members who receive the event and any tombstone.
    viewer_ids: list[UUID]


def build_begin_statement() -> Select[Any]:
    """Increment the version, store any `request_digest` and queue the event, in one round trip."""
    couple = INCREMENT_VERSION.cte("locked_couple")
    digest = bindparam("request_digest").cast(LargeBinary)
    key_values = select(couple.c.id, digest).where(digest.is_not(None))
    new_key = (
        insert(IdempotencyKey)
        .from_select(["couple_id", "request_digest"], key_values)
        .on_conflict_do_nothing()
        .returning(IdempotencyKey.couple_id)
        .cte("new_key")
    )
    return NOTIFY_WORKERS.add_columns(couple.c.version, exists(new_key).label("is_key_new"))


BEGIN_WRITE = build_begin_statement()


@asynccontextmanager
async def begin_couple_write(
    context: AppContext,
    member: Member,
    background_tasks: BackgroundTasks,
    is_private: bool = False,
    request_digest: bytes | None = None,
) -> AsyncIterator[CoupleWrite]:
    """`is_private` withholds the event and any tombstone from the partner."""
    viewer_ids = [member.user_id] if is_private else [member.user_id, member.partner_id]
    parameters = {
        "couple_id": member.couple_id,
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
        yield CoupleWrite(
            context, session, connection, member, row.version, now, background_tasks, viewer_ids
        )
        await session.flush()


async def share_private_write(write: CoupleWrite) -> None:
    write.viewer_ids.append(write.member.partner_id)
    await publish_event(write.session, "records_changed", [write.member.partner_id])


@dataclass(frozen=True)
class IdempotentWriteDependency:
    is_private: bool

    async def __call__(
        self,
        request: Request,
        member: CoupleMemberDep,
        background_tasks: BackgroundTasks,
        key: Annotated[str | None, Header(alias="Idempotency-Key", max_length=200)] = None,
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
