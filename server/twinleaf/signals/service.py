from uuid import UUID

from sqlalchemy import func, select

from twinleaf.notifications.messages import build_signal_notification
from twinleaf.notifications.service import notify_partner
from twinleaf.rate_limits.service import HOUR, build_rate_limit_error
from twinleaf.records.unseen_items import announce_record
from twinleaf.records.writes import CoupleWrite
from twinleaf.signals.models import Signal
from twinleaf.signals.schemas import SignalCreate

MAX_SIGNALS_PER_HOUR = 30


async def enforce_signal_limit(write: CoupleWrite) -> None:
    """The couple lock of `write` makes this count exact across workers."""
    result = await write.session.execute(
        select(func.count(), func.min(Signal.created_at)).where(
            Signal.couple_id == write.member.couple_id,
            Signal.author_id == write.member.user_id,
            Signal.created_at > write.now - HOUR,
        )
    )
    signal_count, first_sent_at = result.one()
    if signal_count >= MAX_SIGNALS_PER_HOUR:
        retry_after = first_sent_at + HOUR - write.now
        raise build_rate_limit_error("signals", MAX_SIGNALS_PER_HOUR, retry_after)


async def create_signal(write: CoupleWrite, signal_id: UUID, body: SignalCreate) -> Signal:
    await enforce_signal_limit(write)
    signal = Signal(
        id=signal_id,
        couple_id=write.member.couple_id,
        author_id=write.member.user_id,
        version=write.version,
        created_at=write.now,
        kind=body.kind,
        pattern=body.pattern,
    )
    write.session.add(signal)
    await announce_record(write, write.member.partner_id, Signal, signal.id)
    await notify_partner(write, build_signal_notification(body.kind, write.member, signal_id))
    return signal
