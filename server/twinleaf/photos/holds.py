"""Postpones the deletion of files that an export or a backup has yet to read."""

from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy import ColumnElement, delete, or_

from twinleaf.core.context import StorageContext
from twinleaf.photos.models import DeletionHold

# Ends the hold of a process that crashed.
HOLD_DURATION = timedelta(hours=24)


async def create_deletion_hold(context: StorageContext, owner_ids: list[UUID] | None) -> UUID:
    """Commit a hold. It protects every photo of a database snapshot that starts afterwards."""
    expires_at = context.clock.get_now() + HOLD_DURATION
    hold = DeletionHold(id=uuid4(), owner_ids=owner_ids, expires_at=expires_at)
    async with context.database.sessions.begin() as session:
        session.add(hold)
    return hold.id


async def delete_deletion_holds(context: StorageContext, condition: ColumnElement[bool]) -> None:
    """Delete the holds that match `condition`, and all expired ones."""
    is_expired = DeletionHold.expires_at <= context.clock.get_now()
    async with context.database.autocommit_engine.connect() as connection:
        await connection.execute(delete(DeletionHold).where(or_(condition, is_expired)))
