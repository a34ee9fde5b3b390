from anyio import to_thread
from fastapi import APIRouter
from fastapi.responses import StreamingResponse

from twinleaf.auth.dependencies import PairedUserDep
from twinleaf.core.context import ContextDep
from twinleaf.export.schemas import DataExport
from twinleaf.export.service import build_archive, load_export

router = APIRouter(prefix="/export", tags=["export"])


@router.get("")
async def export_data(member: PairedUserDep, context: ContextDep) -> DataExport:
    return await load_export(context, member)


@router.get(
    "/archive",
    response_class=StreamingResponse,
    responses={200: {"content": {"application/zip": {}}}},
)
async def export_archive(member: PairedUserDep, context: ContextDep) -> StreamingResponse:
    export = await load_export(context, member)
    archive = await to_thread.run_sync(build_archive, context.settings, export)
    headers = {
        "Content-Length": str(len(archive)),
        "Content-Disposition": 'attachment; filename="twinleaf.zip"',
    }
    return StreamingResponse(archive, media_type="application/zip", headers=headers)
