from typing import Literal
from uuid import UUID

from pydantic import with_config
from typing_extensions import TypedDict

from twinleaf.core.schemas import ResponseModel

PhotoSize = Literal["full", "medium", "thumbnail"]


class PhotoCreated(ResponseModel):
    key: UUID


@with_config(ResponseModel.model_config)
class PhotoPreview(TypedDict):
    """The dimensions of a photo's full size in pixels, and a placeholder to show while it loads."""

    key: str
    width: int
    height: int
    blurhash: str
