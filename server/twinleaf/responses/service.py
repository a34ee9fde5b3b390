from dataclasses import dataclass, replace
from typing import TypeVar
from uuid import UUID

from fastapi import BackgroundTasks
from sqlalchemy import select

from twinleaf.auth.dependencies import CoupleMemberDep
from twinleaf.core.context import ContextDep
from twinleaf.records.models import CoupleRecord, get_collection_name
from twinleaf.records.service import (
    build_not_found_error,
    delete_record,
    get_own_record,
    get_record,
)
from twinleaf.records.writes import CoupleWrite, begin_couple_write, share_private_write
from twinleaf.responses.models import Comment, Reaction, ResponseRecord

ResponseT = TypeVar("ResponseT", bound=ResponseRecord)
RESPONSE_MODELS: list[type[ResponseRecord]] = [Comment, Reaction]


async def list_responses(write: CoupleWrite, target: CoupleRecord) -> list[ResponseRecord]:
    reference = {
        "couple_id": target.couple_id,
        "target_collection": get_collection_name(type(target)),
        "target_id": target.id,
    }
    responses: list[ResponseRecord] = []
    for model in RESPONSE_MODELS:
        responses += await write.session.scalars(select(model).filter_by(**reference))
    return responses


async def delete_with_responses(write: CoupleWrite, target: CoupleRecord) -> None:
    for record in [*await list_responses(write, target), target]:
        await delete_record(write, record)


async def begin_response_change(
    write: CoupleWrite, model: type[ResponseT], response_id: UUID
) -> ResponseT:
    """Return the caller's response, and share the private `write` if the partner can see it."""
    response = await get_record(write, model, response_id)
    if not response.is_target_private:
        await share_private_write(write)
    elif response.target_author_id != write.member.user_id:
        raise build_not_found_error(model, response_id)
    return await get_own_record(write, model, response_id)


@dataclass(frozen=True)
class HiddenResponseDeletion:
    """Applies a queued delete that arrives after the partner has unshared the target.

    Otherwise sharing again would restore the response. It runs before the route, as a private write
    of the partner, so the caller gets the same 404 and cursor as if the target had been deleted.
    """

    model: type[ResponseRecord]

    async def __call__(
        self,
        id: UUID,
        member: CoupleMemberDep,
        context: ContextDep,
        background_tasks: BackgroundTasks,
    ) -> None:
        query = select(self.model).filter_by(
            couple_id=member.couple_id,
            id=id,
            author_id=member.user_id,
            target_author_id=member.partner_id,
            is_target_private=True,
        )
        async with context.database.sessions.begin() as session:
            if await session.scalar(query) is None:
                return
        partner = replace(member, user_id=member.partner_id, partner_id=member.user_id)
        async with begin_couple_write(context, partner, background_tasks, is_private=True) as write:
            # The query is repeated under the couple's lock.
            if response := await write.session.scalar(query):
                await delete_record(write, response)
