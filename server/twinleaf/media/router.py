from uuid import UUID

from fastapi import APIRouter, Request
from fastapi.responses import FileResponse
from starlette.datastructures import UploadFile

from twinleaf.auth.dependencies import PrincipalDep
from twinleaf.context import ContextDep, SessionDep
from twinleaf.errors import ApiError
from twinleaf.media.models import Photo
from twinleaf.media.schemas import PhotoCreated, PhotoSize
from twinleaf.media.storage import get_photo_path
from twinleaf.media.uploads import store_upload
from twinleaf.media.visibility import require_photo_access
from twinleaf.middleware import MAX_PHOTO_BYTES

UPLOAD_FORM_SCHEMA = {
    "type": "object",
    "properties": {"file": {"type": "string", "format": "binary"}},
    "required": ["file"],
}
UPLOAD_BODY = {"required": True, "content": {"multipart/form-data": {"schema": UPLOAD_FORM_SCHEMA}}}

router = APIRouter(prefix="/media", tags=["media"])


@router.post("", status_code=201, openapi_extra={"requestBody": UPLOAD_BODY})
async def upload_photo(
    request: Request, principal: PrincipalDep, context: ContextDep
) -> PhotoCreated:
    # An UploadFile parameter would spool the whole body before authentication.
    async with request.form(max_files=1) as form:
        file = form.get("file")
        if not isinstance(file, UploadFile):
            raise ApiError(422, "invalid_request", "body.file must be a multipart file")
        if (file.size or 0) > MAX_PHOTO_BYTES:
            message = f"file has {file.size} bytes; the limit is {MAX_PHOTO_BYTES}"
            raise ApiError(413, "photo_too_large", message)
        return PhotoCreated(key=await store_upload(context, principal, file.file))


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
    return FileResponse(get_photo_path(context.settings, key, size), media_type="image/jpeg")
