import asyncio
import logging
from collections.abc import AsyncIterator, Iterator
from dataclasses import dataclass
from typing import IO

from anyio import AsyncFile
from fastapi.responses import StreamingResponse
from starlette.types import Message, Send

from twinleaf.core.blob_store import CHUNK_BYTES

logger = logging.getLogger(__name__)

SEND_TIMEOUT_SECONDS = 120


@dataclass(frozen=True)
class SpooledFile:
    """A temporary file that has been written completely."""

    file: IO[bytes]
    byte_count: int

    def read_chunks(self) -> Iterator[bytes]:
        self.file.seek(0)
        while chunk := self.file.read(CHUNK_BYTES):
            yield chunk


async def finish_file(file: AsyncFile[bytes]) -> SpooledFile:
    await file.flush()
    return SpooledFile(file.wrapped, await file.tell())


@dataclass(frozen=True)
class Download:
    chunks: AsyncIterator[bytes]
    byte_count: int


class DownloadResponse(StreamingResponse):
    """Declares its length, and ends when the client stops reading."""

    def __init__(self, download: Download, media_type: str, file_name: str) -> None:
        headers = {
            "Content-Length": str(download.byte_count),
            "Content-Disposition": f'attachment; filename="{file_name}"',
        }
        super().__init__(download.chunks, media_type=media_type, headers=headers)

    async def stream_response(self, send: Send) -> None:
        async def send_with_timeout(message: Message) -> None:
            async with asyncio.timeout(SEND_TIMEOUT_SECONDS):
                await send(message)

        try:
            await super().stream_response(send_with_timeout)
        except TimeoutError:
            logger.warning("Ended a download that stalled for %s s", SEND_TIMEOUT_SECONDS)
