from datetime import datetime
from typing import Literal

from sqlalchemy import ARRAY, Index, Integer, Text
from sqlalchemy.orm import Mapped, mapped_column

from twinleaf.records.models import CoupleRecord, build_record_table_args

SignalKind = Literal["thinking", "heartbeat"]


class Signal(CoupleRecord):
    __tablename__ = "signals"
    __table_args__ = build_record_table_args(Index(None, "couple_id", "created_at"))

    kind: Mapped[SignalKind] = mapped_column(Text)
    # Milliseconds between consecutive taps.
    pattern: Mapped[list[int]] = mapped_column(ARRAY(Integer))
    seen_at: Mapped[datetime | None]
