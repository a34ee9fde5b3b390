"""The transaction in which a member changes the couple's records."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass
from datetime import datetime
from typing import Annotated, Any
from uuid import UUID, uuid4

from fastapi import BackgroundTasks, Depends, Header, Request
from sqlalchemy import LargeBinary, Select, Uuid, bindparam, case, exists, select, true
from sqlalchemy.dialects.postgresql import array, insert
from sqlalchemy.ext.asyncio import AsyncConnection, AsyncSession

from twinleaf.auth.dependencies import (
    CoupleIdPath,
    CredentialsDep,
    get_token,
    require_couple_member,
    require_membership,
)
from twinleaf.auth.sessions import PRINCIPAL_STATEMENT, Member, authenticate_row, decode_token
from twinleaf.core.context import AppContext, get_context
from twinleaf.core.driver_queries import DriverQuery, begin_driver_transaction
from twinleaf.core.events import build_notify_call, publish_event
from twinleaf.couples.models import Couple
from twinleaf.couples.service import (
    build_dissolved_error,
    build_lock_statement,
    increment_couple_version,
)
from twinleaf.records.idempotency import (
    ReplayedRequest,
    calculate_request_digest,
    cancel_pending_create,
)
from twinleaf.records.models import IdempotencyKey


@dataclass(frozen=True)
class Caller:
    """The ids in a request's token and path, before the session is checked."""

    session_id: UUID
    user_id: UUID
    couple_id: UUID


@dataclass
class CoupleWrite:
    """An open transaction that holds the couple's row lock."""

    context: AppContext
    connection: AsyncConnection
    member: Member
    # None in a private write, which takes no version of the couple.
    shared_version: int | None
    now: datetime
    # Runs after the commit and the response, and not at all if the write fails.
    background_tasks: BackgroundTasks
    open_session: AsyncSession | None = None

    @property
    def session(self) -> AsyncSession:
        """The ORM session on `connection`. A plain create needs none, so it opens on first use."""
        if self.open_session is None:
            self.open_session = AsyncSession(self.connection)
        return self.open_session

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
    """Read the session, lock its couple, store any `request_digest` and queue the event."""
    principal = PRINCIPAL_STATEMENT.cte("principal")
    is_own_couple = Couple.id == select(principal.c.couple_id).scalar_subquery()
    couple = build_lock_statement(is_own_couple).subquery()
    digest = bindparam("request_digest").cast(LargeBinary)
    key_values = select(couple.c.id, digest).where(digest.is_not(None))
    new_key = (
        insert(IdempotencyKey)
        .from_select(["couple_id", "request_digest"], key_values)
        .on_conflict_do_nothing()
        .returning(IdempotencyKey.couple_id)
        .cte("new_key")
    )
    private_writer_id = bindparam("private_writer_id", type_=Uuid())
    viewer_ids = case(
        (private_writer_id.is_(None), array([couple.c.creator_id, couple.c.invitee_id])),
        else_=array([private_writer_id]),
    )
    return select(
        principal,
        couple.c.version,
        exists(new_key).label("is_key_new"),
        build_notify_call("records_changed", viewer_ids),
    ).outerjoin_from(principal, couple, true())


BEGIN_WRITE = DriverQuery(build_begin_statement())


@asynccontextmanager
async def begin_couple_write(
    context: AppContext,
    caller: Caller | Member,
    background_tasks: BackgroundTasks,
    is_private: bool = False,
    request_digest: bytes | None = None,
) -> AsyncIterator[CoupleWrite]:
    """With `is_private`, the partner gets no event, and nothing in their sync changes."""
    parameters = {
        "session_id": caller.session_id,
        "couple_id": caller.couple_id,
        "private_writer_id": caller.user_id if is_private else None,
        "checkpoint_id": uuid4(),
        "request_digest": request_digest,
    }
    async with begin_driver_transaction(context.database.engine) as connection:
        # Round trips are most of the cost of a write. Each refusal below rolls this one back.
        row = await BEGIN_WRITE.fetch_first_row(connection, parameters)
        now = context.clock.get_now()
        principal = await authenticate_row(connection, row, caller.session_id, caller.user_id, now)
        member = require_membership(principal, caller.couple_id)
        if row.version is None:
            raise build_dissolved_error(caller.couple_id)
        if request_digest is not None and not row.is_key_new:
            raise ReplayedRequest
        writer = caller if isinstance(caller, Member) else member
        version = None if is_private else row.version
        write = CoupleWrite(context, connection, writer, version, now, background_tasks)
        yield write
        if write.open_session is not None:
            await write.open_session.flush()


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
        couple_id: CoupleIdPath,
        credentials: CredentialsDep,
        background_tasks: BackgroundTasks,
        key: IdempotencyKeyHeader = None,
    ) -> AsyncIterator[CoupleWrite]:
        method, path = request.method, request.scope["path"]
        context = await get_context(request)
        session_id, user_id = decode_token(context.settings.JWT_SECRET, get_token(credentials))
        caller = Caller(session_id, user_id, couple_id)
        digest = calculate_request_digest(user_id, method, path, key) if key else None
        if method == "DELETE":
            member = await require_couple_member(couple_id, credentials, request)
            await cancel_pending_create(context, member, path)
        async with begin_couple_write(
            context, caller, background_tasks, self.is_private, digest
        ) as write:
            yield write


# scope="function" commits before the response starts, so a failed commit is never a 2xx.
CoupleWriteDep = Annotated[
    CoupleWrite, Depends(IdempotentWriteDependency(is_private=False), scope="function")
]
PrivateWriteDep = Annotated[
    CoupleWrite, Depends(IdempotentWriteDependency(is_private=True), scope="function")
]
