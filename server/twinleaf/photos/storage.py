"""Photo files in MEDIA_DIRECTORY. These functions block, so callers run them in a thread."""

import os
from pathlib import Path
from typing import get_args
from uuid import UUID

from twinleaf.core.settings import Settings
from twinleaf.photos.schemas import PhotoSize


def get_photo_path(settings: Settings, key: UUID, size: PhotoSize) -> Path:
    return settings.MEDIA_DIRECTORY / key.hex[:2] / f"{key}-{size}.jpg"


def write_photo_files(settings: Settings, key: UUID, jpegs: dict[PhotoSize, bytes]) -> None:
    for size, jpeg in jpegs.items():
        path = get_photo_path(settings, key, size)
        path.parent.mkdir(parents=True, exist_ok=True)
        temporary_path = path.with_suffix(".tmp")
        with temporary_path.open("wb") as file:
            file.write(jpeg)
            file.flush()
            os.fsync(file.fileno())
        temporary_path.replace(path)


def delete_photo_files(settings: Settings, key: UUID) -> None:
    for size in get_args(PhotoSize):
        path = get_photo_path(settings, key, size)
        path.unlink(missing_ok=True)
        path.with_suffix(".tmp").unlink(missing_ok=True)
