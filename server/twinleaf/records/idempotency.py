import hashlib
from uuid import UUID

from fastapi import Request, Response
from fastapi.exceptions import RequestValidationError
from pydantic import ValidationError
from sqlalchemy.dialects.postgresql import insert

from twinleaf.auth.sessions import Member
from twinleaf.core.context import AppContext
from twinleaf.records.models import IdempotencyKey
from twinleaf.records.schemas import RecordCreated


class ReplayedRequest(Exception):
    """Rolls back a write whose Idempotency-Key has already been committed."""


def calculate_request_digest(user_id: UUID, method: str, path: str, idempotency_key: str) -> bytes:
    identity = f"{user_id} {method} {path} {idempotency_key}"
    return hashlib.sha256(identity.encode()).digest()


async def cancel_pending_create(context: AppContext, member: Member, record_path: str) -> None:
    """Make a later create of this record a replay, if its Idempotency-Key is the record's id.

    A delete can overtake a create that timed out. The key commits before the delete begins, so it
    stays stored when the delete finds no record and rolls back.
    """
    collection_path, _, record_id = record_path.rpartition("/")
    digest = calculate_request_digest(member.user_id, "POST", collection_path, record_id)
    statement = insert(IdempotencyKey).values(couple_id=member.couple_id, request_digest=digest)
    async with context.database.autocommit_engine.connect() as connection:
        await connection.execute(statement.on_conflict_do_nothing())


async def handle_replayed_request(request: Request, replay: ReplayedRequest) -> Response:
    """A create answers 201 with the id from its body; every other write answers 204."""
    if request.scope["route"].status_code != 201:
        return Response(status_code=204)
    try:
        record = RecordCreated.model_validate_json(await request.body())
    except ValidationError as error:
        raise RequestValidationError(error.errors()) from error
    return Response(record.model_dump_json(), 201, media_type="application/json")
