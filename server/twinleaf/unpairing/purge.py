from sqlalchemy import select

from twinleaf.core.context import AppContext
from twinleaf.couples.models import Couple
from twinleaf.couples.service import DISSOLVED_COUPLE_RETENTION
from twinleaf.photos.cleanup import delete_released_photos, release_photos
from twinleaf.photos.models import Photo


async def purge_dissolved_couples(context: AppContext) -> None:
    """Delete every couple whose retention period has ended, with its records and photos."""
    cutoff = context.clock.get_now() - DISSOLVED_COUPLE_RETENTION
    while True:
        async with context.database.sessions.begin() as session:
            # A concurrent re-pair holds this row lock, and clears dissolved_at before releasing it.
            couple = await session.scalar(
                select(Couple)
                .where(Couple.dissolved_at <= cutoff)
                .limit(1)
                .with_for_update(skip_locked=True)
            )
            if couple is None:
                break
            await release_photos(session, Photo.couple_id == couple.id)
            # Foreign keys delete every row that has this couple_id.
            await session.delete(couple)
    await delete_released_photos(context)
