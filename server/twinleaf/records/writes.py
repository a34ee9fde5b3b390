"""The transaction in which every change to a couple's records runs."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass
from datetime import datetime
from typing import Annotated
from uuid import UUID

from fastapi import BackgroundTasks, Depends, Header, Request
from sqlalchemy.ext.asyncio import AsyncSession

from twinleaf.auth.dependencies import CoupleMemberDep
from twinleaf.auth.sessions import Member
from twinleaf.context import AppContext, ContextDep
from twinleaf.couples.service import increment_couple_version
from twinleaf.events.publisher import publish_event
from twinleaf.records.idempotency import claim_idempotency_key


@dataclass
class CoupleWrite:
    """An open transaction that holds the couple's row lock."""

    context: AppContext
    session: AsyncSession
    member: Member
    # The value to store on every changed row.
    version: int
    now: datetime
    # Runs after the commit and the response, and not at all if the write fails.
    background_tasks: BackgroundTasks
    # True withholds the event and any tombstone from the partner.
    is_private: bool = False

    @property
    def viewer_ids(self) -> list[UUID]:
        if self.is_private:
            return [self.member.user_id]
        return [self.member.user_id, self.member.partner_id]


@asynccontextmanager
async def begin_couple_write(
    context: AppContext, member: Member, background_tasks: BackgroundTasks
) -> AsyncIterator[CoupleWrite]:
    async with context.database.sessions.begin() as session:
        version = await increment_couple_version(session, member.couple_id)
        now = context.clock.get_now()
        write = CoupleWrite(context, session, member, version, now, background_tasks)
        yield write
        await publish_event(session, "records_changed", write.viewer_ids)


async def begin_idempotent_write(
    request: Request,
    context: ContextDep,
    member: CoupleMemberDep,
    background_tasks: BackgroundTasks,
    idempotency_key: Annotated[str | None, Header(alias="Idempotency-Key", max_length=200)] = None,
) -> AsyncIterator[CoupleWrite]:
    async with begin_couple_write(context, member, background_tasks) as write:
        if idempotency_key:
            await claim_idempotency_key(write.session, member, request, idempotency_key)
        yield write


# scope="function" commits before the response starts, so a failed commit is never a 2xx.
CoupleWriteDep = Annotated[CoupleWrite, Depends(begin_idempotent_write, scope="function")]
