from datetime import datetime
from typing import cast
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from twinleaf.auth.sessions import Member
from twinleaf.memories.models import Memory
from twinleaf.memories.schemas import MemoryRead
from twinleaf.records.record_types import RECORD_TYPES, load_visible_rows
from twinleaf.records.schemas import Viewer
from twinleaf.records.service import build_not_found_error


async def load_visible_memory(
    session: AsyncSession, member: Member, memory_id: UUID, now: datetime
) -> MemoryRead:
    rows = await load_visible_rows(
        await session.connection(),
        RECORD_TYPES["memories"],
        member.couple_id,
        Viewer(member.user_id, now),
        Memory.id == memory_id,
    )
    if not rows:
        raise build_not_found_error(Memory, memory_id)
    return cast(MemoryRead, rows[0])
