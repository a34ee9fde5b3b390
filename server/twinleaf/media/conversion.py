"""Schedules photo conversions, which take most of an upload's time and memory."""

import asyncio
from concurrent.futures import ThreadPoolExecutor
from uuid import UUID

from starlette.datastructures import UploadFile

from twinleaf.core.errors import ApiError
from twinleaf.core.fair_queue import FairQueue
from twinleaf.photos import images
from twinleaf.photos.images import FULL_EDGE_PIXELS, MAX_PIXEL_COUNT, ConvertedPhoto

MAX_CONCURRENT_UPLOADS = 16


class ConversionQueue(FairQueue):
    def __init__(self, max_pixel_count: int) -> None:
        super().__init__("uploads", MAX_CONCURRENT_UPLOADS)
        self.max_pixel_count = max_pixel_count
        # malloc keeps freed memory per thread, so a shared pool would multiply a decode's peak.
        self.executor = ThreadPoolExecutor(max_workers=1)

    async def convert_photo(self, content: bytes) -> ConvertedPhoto:
        return await asyncio.get_running_loop().run_in_executor(
            self.executor, images.convert_photo, content, self.max_pixel_count
        )


upload_queue = ConversionQueue(FULL_EDGE_PIXELS**2)
# Photos that are larger than the app's have their own queue, so that they never delay the app's.
large_photo_queue = ConversionQueue(MAX_PIXEL_COUNT)


async def convert_upload(user_id: UUID, file: UploadFile) -> ConvertedPhoto:
    try:
        return await convert_file(upload_queue, user_id, file)
    except ApiError as error:
        if error.body.code != "photo_too_large":
            raise
    return await convert_file(large_photo_queue, user_id, file)


async def convert_file(queue: ConversionQueue, user_id: UUID, file: UploadFile) -> ConvertedPhoto:
    # A waiting upload stays in its temporary file.
    async with queue.acquire_slot(user_id):
        await file.seek(0)
        return await queue.convert_photo(await file.read())
