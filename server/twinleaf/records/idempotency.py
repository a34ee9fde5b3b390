import hashlib

from fastapi import Request, Response
from fastapi.exceptions import RequestValidationError
from pydantic import ValidationError

from twinleaf.auth.sessions import Member
from twinleaf.records.schemas import RecordCreated


class ReplayedRequest(Exception):
    """Rolls back a write whose Idempotency-Key has already been committed."""


def calculate_request_digest(member: Member, request: Request, idempotency_key: str) -> bytes:
    identity = f"{member.user_id} {request.method} {request.scope['path']} {idempotency_key}"
    return hashlib.sha256(identity.encode()).digest()


async def handle_replayed_request(request: Request, replay: ReplayedRequest) -> Response:
    """A create answers 201 with the id from its body; every other write answers 204."""
    if request.scope["route"].status_code != 201:
        return Response(status_code=204)
    try:
        record = RecordCreated.model_validate_json(await request.body())
    except ValidationError as error:
        raise RequestValidationError(error.errors()) from error
    return Response(record.model_dump_json(), 201, media_type="application/json")
