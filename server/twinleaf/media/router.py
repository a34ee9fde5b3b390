from uuid import UUID

from anyio import to_thread
from fastapi import APIRouter, Request
from fastapi.responses import FileResponse
from starlette.datastructures import FormData, UploadFile
from starlette.requests import ClientDisconnect

from twinleaf.auth.dependencies import PrincipalDep
from twinleaf.core.context import ContextDep, SessionDep
from twinleaf.core.errors import ApiError
from twinleaf.core.middleware import MAX_PHOTO_BYTES
from twinleaf.media.access import require_photo_access
from twinleaf.media.uploads import store_upload
from twinleaf.photos.models import Photo
from twinleaf.photos.schemas import PhotoCreated, PhotoSize
from twinleaf.photos.storage import get_photo_path

UPLOAD_FORM_SCHEMA = {
    "type": "object",
    "properties": {"file": {"type": "string", "format": "binary", "maxLength": MAX_PHOTO_BYTES}},
    "required": ["file"],
}
UPLOAD_BODY = {"required": True, "content": {"multipart/form-data": {"schema": UPLOAD_FORM_SCHEMA}}}

router = APIRouter(prefix="/media", tags=["media"])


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
    try:
        # An UploadFile parameter would spool the whole body before authentication.
        async with request.form(max_files=1) as form:
            key = await store_upload(context, principal, get_photo_file(form).file)
    except ClientDisconnect as error:
        raise ApiError(408, "invalid_request", "The body ended before it was complete") from error
    return PhotoCreated(key=key)


@router.get("/{key}", response_class=FileResponse, responses={200: {"content": {"image/jpeg": {}}}})
async def get_photo(
    key: UUID,
    principal: PrincipalDep,
    session: SessionDep,
    context: ContextDep,
    size: PhotoSize = "full",
) -> FileResponse:
    photo = await session.get(Photo, key)
    if photo is None or photo.uploader_id is None:
        raise ApiError(404, "not_found", f"key={key} is not a stored photo")
    await require_photo_access(session, photo, principal, context.clock.get_now())
    path = get_photo_path(context.settings, key, size)
    # A restored database can have rows whose files were deleted after its backup.
    if not await to_thread.run_sync(path.exists):
        raise ApiError(404, "not_found", f"key={key} has no file in MEDIA_DIRECTORY")
    return FileResponse(path, media_type="image/jpeg")
