from fastapi import APIRouter
from sqlalchemy import text

from twinleaf.core.context import AppContext, ContextDep
from twinleaf.core.errors import ApiError
from twinleaf.photos.storage import require_photo_storage

router = APIRouter(tags=["health"])


@router.get("/health")
async def get_health(context: ContextDep) -> dict[str, str]:
    await check_database(context)
    await require_photo_storage(context)
    return {"status": "ok"}


async def check_database(context: AppContext) -> None:
    """Require a writable connection from each pool, and a connected event listener."""
    for engine in (context.database.autocommit_engine, context.database.engine):
        async with engine.connect() as connection:
            if await connection.scalar(text("SHOW transaction_read_only")) == "on":
                raise ApiError(503, "service_unavailable", "Database is read-only")
    if context.subscriptions.is_listener_reconnecting:
        raise ApiError(503, "service_unavailable", "Event listener has no database connection")
