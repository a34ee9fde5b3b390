import os
from collections.abc import AsyncIterator
from pathlib import Path
from uuid import uuid4

from anyio import open_file, to_thread

from twinleaf.core.blob_store import CHUNK_BYTES, translate_storage_errors


class DirectoryBlobStore:
    def __init__(self, directory: Path) -> None:
        self.directory = directory
        directory.mkdir(parents=True, exist_ok=True)

    async def put_blob(self, name: str, content: bytes) -> None:
        with translate_storage_errors("MEDIA_DIRECTORY", is_write=True):
            await to_thread.run_sync(write_file, self.directory / name, content)

    async def find_blob_size(self, name: str) -> int | None:
        with translate_storage_errors("MEDIA_DIRECTORY"):
            try:
                return await to_thread.run_sync(os.path.getsize, self.directory / name)
            except FileNotFoundError:
                return None

    async def stream_blob(self, name: str) -> AsyncIterator[bytes]:
        with translate_storage_errors("MEDIA_DIRECTORY"):
            async with await open_file(self.directory / name, "rb") as file:
                while chunk := await file.read(CHUNK_BYTES):
                    yield chunk

    async def delete_blob(self, name: str) -> None:
        with translate_storage_errors("MEDIA_DIRECTORY"):
            await to_thread.run_sync(delete_file, self.directory / name)


def write_file(path: Path, content: bytes) -> None:
    # Without parents=True, a store whose directory has disappeared fails instead of starting anew.
    path.parent.mkdir(exist_ok=True)
    temporary_path = path.with_suffix(f".{uuid4().hex}.tmp")
    with temporary_path.open("wb") as file:
        file.write(content)
        file.flush()
        os.fsync(file.fileno())
    temporary_path.replace(path)


def delete_file(path: Path) -> None:
    """Also delete what a failed `write_file` left."""
    for existing_path in [path, *path.parent.glob(f"{path.stem}.*tmp")]:
        existing_path.unlink(missing_ok=True)
