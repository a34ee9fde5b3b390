from fastapi import APIRouter, Depends
from fastapi.responses import StreamingResponse
from starlette.concurrency import iterate_in_threadpool

from twinleaf.core.context import ContextDep
from twinleaf.export.archive import build_archive
from twinleaf.export.dependencies import ArchiveContentsDep, DocumentDep, hold_photos
from twinleaf.export.download import Download, DownloadResponse
from twinleaf.export.schemas import DataExport

router = APIRouter(prefix="/export", tags=["export"])


@router.get("", response_model=DataExport)
async def export_data(document: DocumentDep) -> DownloadResponse:
    download = Download(
        iterate_in_threadpool(document.file.read_chunks()), document.file.byte_count
    )
    return DownloadResponse(download, "application/json", "twinleaf.json")


@router.get(
    "/archive",
    # These are resolved before the dependencies of the parameters.
    dependencies=[Depends(hold_photos)],
    response_class=StreamingResponse,
    responses={200: {"content": {"application/zip": {}}}},
)
async def export_archive(contents: ArchiveContentsDep, context: ContextDep) -> DownloadResponse:
    archive = await build_archive(context.blob_store, contents)
    return DownloadResponse(archive, "application/zip", "twinleaf.zip")
