"""One-time codes, which prove control of an email address."""

import hmac
import secrets
from datetime import timedelta

from sqlalchemy.dialects.postgresql import insert

from twinleaf.auth.limits import build_failure_limits
from twinleaf.auth.models import EmailCode
from twinleaf.core.context import AppContext
from twinleaf.core.errors import ApiError
from twinleaf.core.hashing import compute_keyed_hash
from twinleaf.rate_limits.service import HOUR, RateLimit, limit_failures, record_attempt

CODE_LIFETIME = timedelta(minutes=10)
MAX_FAILED_ATTEMPTS_PER_CODE = 5
MAX_CODE_REQUESTS_PER_HOUR = 10


async def issue_code(context: AppContext, email: str) -> None:
    await record_attempt(
        context, RateLimit("code_requests", email, MAX_CODE_REQUESTS_PER_HOUR, HOUR)
    )
    code = f"{secrets.randbelow(1_000_000):06d}"
    values = {
        "code_hash": compute_keyed_hash(context.settings, f"{email}:{code}"),
        "failed_attempt_count": 0,
        "expires_at": context.clock.get_now() + CODE_LIFETIME,
    }
    async with context.database.sessions.begin() as session:
        await session.execute(
            insert(EmailCode)
            .values(email_hash=compute_keyed_hash(context.settings, email), **values)
            .on_conflict_do_update(index_elements=[EmailCode.email_hash], set_=values)
        )
    await context.mailer.send_code(email, code)


async def verify_code(context: AppContext, email: str, code: str, client_address: str) -> None:
    """Consume `code`, or raise 401 `invalid_code` and count the failure."""
    async with limit_failures(context, *build_failure_limits("code", email, client_address)):
        if not await consume_code(context, email, code):
            raise ApiError(401, "invalid_code", "code is wrong, expired or already used")


async def consume_code(context: AppContext, email: str, code: str) -> bool:
    async with context.database.sessions.begin() as session:
        email_hash = compute_keyed_hash(context.settings, email)
        stored_code = await session.get(EmailCode, email_hash, with_for_update=True)
        if stored_code is None or stored_code.expires_at <= context.clock.get_now():
            return False
        code_hash = compute_keyed_hash(context.settings, f"{email}:{code}")
        if hmac.compare_digest(code_hash, stored_code.code_hash):
            await session.delete(stored_code)
            return True
        stored_code.failed_attempt_count += 1
        if stored_code.failed_attempt_count >= MAX_FAILED_ATTEMPTS_PER_CODE:
            await session.delete(stored_code)
        return False
