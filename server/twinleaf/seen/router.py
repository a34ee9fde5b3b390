"""Every write here is private: an event would tell the partner that the caller is in the app."""

from uuid import UUID

from fastapi import APIRouter, BackgroundTasks

from twinleaf.answers.models import Answer
from twinleaf.answers.service import get_revealed_answer
from twinleaf.auth.dependencies import PairedUserDep
from twinleaf.core.context import ContextDep
from twinleaf.core.errors import ApiError
from twinleaf.records.service import get_own_record, get_record
from twinleaf.records.writes import PrivateWriteDep, begin_couple_write
from twinleaf.seen.schemas import SeenRecords
from twinleaf.seen.service import store_views
from twinleaf.signals.models import Signal

router = APIRouter(tags=["seen"])


@router.post("/couples/{coupleId}/seen", status_code=204)
async def mark_records_seen(body: SeenRecords, write: PrivateWriteDep) -> None:
    """An id that is unknown, hidden or already seen is ignored."""
    await store_views(write, body.collection, body.record_ids)


@router.post("/couples/{coupleId}/answers/{id}/seen", status_code=204)
async def mark_reveal_seen(id: UUID, write: PrivateWriteDep) -> None:
    await get_own_record(write, Answer, id)
    await get_revealed_answer(write, id)
    await store_views(write, "answers", [id])


@router.post("/signals/{id}/seen", status_code=204)
async def mark_signal_seen(
    id: UUID, member: PairedUserDep, context: ContextDep, background_tasks: BackgroundTasks
) -> None:
    async with begin_couple_write(context, member, background_tasks, is_private=True) as write:
        signal = await get_record(write, Signal, id)
        if signal.author_id == member.user_id:
            raise ApiError(403, "not_receiver", f"id={id} was sent by the caller")
        await store_views(write, "signals", [id])
