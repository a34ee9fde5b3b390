from fastapi import APIRouter
from sqlalchemy import select

from twinleaf.core.context import ContextDep

router = APIRouter(tags=["health"])


@router.get("/health")
async def get_health(context: ContextDep) -> dict[str, str]:
    async with context.database.autocommit_engine.connect() as connection:
        await connection.execute(select(1))
    return {"status": "ok"}
