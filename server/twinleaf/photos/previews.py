from uuid import UUID

from sqlalchemy import Text, any_, bindparam, cast, select
from sqlalchemy.ext.asyncio import AsyncConnection

from twinleaf.core.driver_queries import DriverQuery
from twinleaf.photos.models import Photo
from twinleaf.photos.schemas import PhotoPreview

# The key is read as text, because building UUID objects would take longer than the query.
SELECT_PREVIEWS = DriverQuery(
    select(cast(Photo.key, Text), Photo.width, Photo.height, Photo.blurhash)
    .where(Photo.key == any_(bindparam("keys")))
    .order_by(Photo.key)
)


async def load_previews(connection: AsyncConnection, keys: list[UUID]) -> list[PhotoPreview]:
    """A placeholder shows a photo's content, so `keys` must be visible to the viewer."""
    if not keys:
        return []
    rows = await SELECT_PREVIEWS.fetch_rows(connection, {"keys": keys})
    return [
        {"key": key, "width": width, "height": height, "blurhash": blurhash}
        for key, width, height, blurhash in rows
        if width and height and blurhash
    ]
