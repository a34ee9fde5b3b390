import asyncio
from uuid import UUID

from fastapi import APIRouter, Request
from fastapi.responses import StreamingResponse
from starlette.datastructures import FormData, UploadFile
from starlette.requests import ClientDisconnect

from twinleaf.auth.dependencies import PrincipalDep
from twinleaf.core.blob_store import translate_storage_errors
from twinleaf.core.context import ContextDep
from twinleaf.core.errors import ApiError
from twinleaf.core.middleware import MAX_PHOTO_BYTES
from twinleaf.media.access import require_photo_access
from twinleaf.media.conversion import upload_queue
from twinleaf.media.uploads import store_upload
from twinleaf.photos.models import Photo
from twinleaf.photos.schemas import PhotoCreated, PhotoSize
from twinleaf.photos.storage import get_blob_name, require_photo_storage

UPLOAD_FORM_SCHEMA = {
    "type": "object",
    "properties": {"file": {"type": "string", "format": "binary", "maxLength": MAX_PHOTO_BYTES}},
    "required": ["file"],
}
UPLOAD_BODY = {"required": True, "content": {"multipart/form-data": {"schema": UPLOAD_FORM_SCHEMA}}}
# Frees the request of a phone that lost its connection without closing it.
UPLOAD_TIMEOUT_SECONDS = 600

router = APIRouter(prefix="/media", tags=["media"])


async def receive_form(request: Request) -> FormData:
    """An UploadFile parameter would instead spool the whole body before authentication."""
    try:
        async with asyncio.timeout(UPLOAD_TIMEOUT_SECONDS):
            # Unlike the file, other fields are held in memory.
            return await request.form(max_files=1, max_fields=10, max_part_size=1024)
    except (ClientDisconnect, TimeoutError) as error:
        raise ApiError(408, "invalid_request", "The body ended before it was complete") from error


def get_photo_file(form: FormData) -> UploadFile:
    file = form.get("file")
    if not isinstance(file, UploadFile):
        raise ApiError(422, "invalid_request", "body.file must be a multipart file")
    if (file.size or 0) > MAX_PHOTO_BYTES:
        message = f"file has {file.size} bytes; the limit is {MAX_PHOTO_BYTES}"
        raise ApiError(413, "photo_too_large", message)
    return file


@router.post("", status_code=201, openapi_extra={"requestBody": UPLOAD_BODY})
async def upload_photo(
    request: Request, principal: PrincipalDep, context: ContextDep
) -> PhotoCreated:
    with (
        upload_queue.admit_request(principal.user_id),
        translate_storage_errors("TMPDIR", is_write=True),
    ):
        form = await receive_form(request)
        try:
            return PhotoCreated(key=await store_upload(context, principal, get_photo_file(form)))
        finally:
            await form.close()


@router.get(
    "/{key}", response_class=StreamingResponse, responses={200: {"content": {"image/jpeg": {}}}}
)
async def get_photo(
    key: UUID, principal: PrincipalDep, context: ContextDep, size: PhotoSize = "full"
) -> StreamingResponse:
    # The session ends here, so that a slow blob store holds no database connection.
    async with context.database.sessions.begin() as session:
        photo = await session.get(Photo, key)
        if photo is None or photo.uploader_id is None:
            raise ApiError(404, "not_found", f"key={key} is not a stored photo")
        await require_photo_access(session, photo, principal, context.clock.get_now())
    awaits_backfill = size == "medium" and photo.blurhash is None
    name = get_blob_name(key, "full" if awaits_backfill else size)
    byte_count = await context.blob_store.find_blob_size(name)
    if byte_count is None:
        await require_photo_storage(context)
        # A restored database can have rows whose files were deleted after its backup.
        raise ApiError(404, "not_found", f"key={key} has no file in the blob store")
    return StreamingResponse(
        context.blob_store.stream_blob(name),
        media_type="image/jpeg",
        headers={"Content-Length": str(byte_count)},
    )
