import logging
from collections.abc import AsyncIterator, Iterator
from contextlib import contextmanager
from typing import Protocol

from twinleaf.core.errors import ApiError

logger = logging.getLogger(__name__)

CHUNK_BYTES = 256 * 1024


class StorageError(ApiError):
    """The blob store or the temporary directory failed."""

    def __init__(self, message: str, is_write: bool = False) -> None:
        super().__init__(507 if is_write else 503, "storage_unavailable", message)


@contextmanager
def translate_storage_errors(
    setting_name: str, *error_types: type[Exception], is_write: bool = False
) -> Iterator[None]:
    """Log an OSError, or one of `error_types`, and raise a StorageError that names the setting."""
    caught_types: tuple[type[Exception], ...] = (OSError, *error_types)
    try:
        yield
    except caught_types as error:
        logger.exception("%s failed with errno=%s", setting_name, getattr(error, "errno", None))
        problem = "is full or not writable" if is_write else "is unavailable"
        raise StorageError(f"{setting_name} {problem}", is_write) from error


class BlobStore(Protocol):
    """Holds files by a name that may contain `/`. Every method can raise StorageError."""

    async def put_blob(self, name: str, content: bytes) -> None:
        """Store `content` atomically and durably."""

    async def find_blob_size(self, name: str) -> int | None:
        """Return the length in bytes, or None if `name` does not exist."""

    def stream_blob(self, name: str) -> AsyncIterator[bytes]:
        """Yield the content of `name`, which must exist, in chunks of about CHUNK_BYTES."""

    async def delete_blob(self, name: str) -> None:
        """Do nothing if `name` does not exist."""


async def read_blob(store: BlobStore, name: str) -> bytes | None:
    """Return None if `name` does not exist."""
    if await store.find_blob_size(name) is None:
        return None
    return b"".join([chunk async for chunk in store.stream_blob(name)])
