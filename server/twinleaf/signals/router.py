from uuid import UUID, uuid4

from fastapi import APIRouter, BackgroundTasks

from twinleaf.auth.dependencies import PairedUserDep
from twinleaf.core.context import ContextDep
from twinleaf.records.idempotency import ReplayedRequest, calculate_request_digest
from twinleaf.records.writes import IdempotencyKeyHeader, begin_couple_write
from twinleaf.signals.models import Signal
from twinleaf.signals.schemas import SignalCreate, SignalRead
from twinleaf.signals.service import create_signal

router = APIRouter(prefix="/signals", tags=["signals"])


@router.post("", status_code=201)
async def send_signal(
    body: SignalCreate,
    member: PairedUserDep,
    context: ContextDep,
    background_tasks: BackgroundTasks,
    key: IdempotencyKeyHeader = None,
) -> SignalRead:
    digest = calculate_request_digest(member.user_id, "POST", router.prefix, key) if key else None
    # The body has no id, so a replay finds the first signal by one that follows from the key.
    signal_id = UUID(bytes=digest[:16], version=4) if digest else uuid4()
    try:
        async with begin_couple_write(
            context, member, background_tasks, request_digest=digest
        ) as write:
            signal = await create_signal(write, signal_id, body)
    except ReplayedRequest:
        async with context.database.sessions() as session:
            signal = await session.get_one(Signal, {"couple_id": member.couple_id, "id": signal_id})
    return SignalRead(
        id=signal.id,
        couple_id=signal.couple_id,
        author_id=signal.author_id,
        kind=signal.kind,
        pattern=signal.pattern,
        created_at=signal.created_at,
        sent_at=signal.created_at,
        seen_at=None,
    )
