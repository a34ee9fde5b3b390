import hashlib

from fastapi import Request, Response
from fastapi.exceptions import RequestValidationError
from pydantic import ValidationError
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from twinleaf.auth.sessions import Member
from twinleaf.records.models import IdempotencyKey
from twinleaf.records.schemas import RecordCreated

INSERT_KEY = insert(IdempotencyKey).on_conflict_do_nothing().returning(IdempotencyKey.couple_id)


class ReplayedRequest(Exception):
    """Rolls back a write that has already been committed, and carries its success response."""

    def __init__(self, response: Response) -> None:
        self.response = response


async def claim_idempotency_key(
    session: AsyncSession, member: Member, request: Request, idempotency_key: str
) -> None:
    """Store `idempotency_key` in the current transaction, or raise ReplayedRequest."""
    identity = f"{member.user_id} {request.method} {request.scope['path']} {idempotency_key}"
    request_digest = hashlib.sha256(identity.encode()).digest()
    connection = await session.connection()
    result = await connection.execute(
        INSERT_KEY, {"couple_id": member.couple_id, "request_digest": request_digest}
    )
    if result.first() is None:
        raise ReplayedRequest(await build_replay_response(request))


async def build_replay_response(request: Request) -> Response:
    """A create answers 201 with the id from its body; every other write answers 204."""
    if request.scope["route"].status_code != 201:
        return Response(status_code=204)
    try:
        record = RecordCreated.model_validate_json(await request.body())
    except ValidationError as error:
        raise RequestValidationError(error.errors()) from error
    return Response(record.model_dump_json(), 201, media_type="application/json")


async def handle_replayed_request(request: Request, replay: ReplayedRequest) -> Response:
    return replay.response
