from uuid import UUID

from sqlalchemy import update

from twinleaf.couples.models import Couple
from twinleaf.photos.attachments import replace_photos
from twinleaf.photos.cleanup import delete_released_photos
from twinleaf.photos.models import Photo
from twinleaf.records.models import CoupleRecord
from twinleaf.records.schemas import RecordRow
from twinleaf.records.writes import CoupleWrite


def list_photo_keys(model: type[CoupleRecord], *rows: RecordRow) -> list[UUID]:
    """Return the keys in the `photo_columns` of `rows`. A redacted column contributes none."""
    keys: list[UUID] = []
    for column_name in model.photo_columns:
        for row in rows:
            if value := row[column_name]:
                keys += value if isinstance(value, list) else [value]
    return keys


async def set_parent_photos(
    write: CoupleWrite, parent_table: str, parent_id: UUID, keys: list[UUID]
) -> None:
    """Make `keys` the photos of a record or of the couple, and delete its other photos."""
    member = write.member
    await retain_cover_photo(write, parent_table, parent_id, keys)
    await replace_photos(
        write.session, member.user_id, member.couple_id, parent_table, parent_id, keys
    )
    write.background_tasks.add_task(delete_released_photos, write.context)


async def retain_cover_photo(
    write: CoupleWrite, parent_table: str, parent_id: UUID, kept_keys: list[UUID]
) -> None:
    """Attach the cover to the couple if it is a photo that this parent is about to release."""
    await write.connection.execute(
        update(Photo)
        .where(
            Couple.id == write.member.couple_id,
            Photo.key == Couple.cover_photo_key,
            Photo.parent_table == parent_table,
            Photo.parent_id == parent_id,
            Photo.key.not_in(kept_keys),
        )
        .values(parent_table=Couple.__tablename__, parent_id=Couple.id)
    )
