"""One-time codes, which prove control of an email address."""

import hmac
import secrets
from datetime import timedelta

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from twinleaf.auth.limits import build_failure_limits
from twinleaf.auth.models import EmailCode
from twinleaf.core.context import AppContext
from twinleaf.core.errors import ApiError
from twinleaf.core.hashing import compute_keyed_hash
from twinleaf.core.locales import Locale
from twinleaf.rate_limits.dependencies import build_client_limit
from twinleaf.rate_limits.service import (
    HOUR,
    RateLimit,
    delete_attempts,
    limit_failures,
    record_attempt,
)

CODE_LIFETIME = timedelta(minutes=10)
MAX_FAILED_ATTEMPTS_PER_CODE = 5
MAX_CODE_REQUESTS_PER_HOUR = 10


def hash_code(context: AppContext, email: str, code: str) -> bytes:
    return compute_keyed_hash(context.settings, f"{email}:{code}")


async def issue_code(context: AppContext, email: str, locale: Locale, client_address: str) -> None:
    """Mail a new code. Earlier codes stay valid, and a failed delivery changes nothing."""
    attempt_ids = await record_attempt(
        context,
        build_client_limit(context, client_address),
        RateLimit("code_requests", email, MAX_CODE_REQUESTS_PER_HOUR, HOUR),
    )
    code = f"{secrets.randbelow(1_000_000):06d}"
    try:
        await context.mailer.send_code(email, code, locale)
    except ApiError:
        await delete_attempts(context, attempt_ids)
        raise
    await store_code(context, email, code)


async def store_code(context: AppContext, email: str, code: str) -> None:
    key = {
        "email_hash": compute_keyed_hash(context.settings, email),
        "code_hash": hash_code(context, email, code),
    }
    values = {"failed_attempt_count": 0, "expires_at": context.clock.get_now() + CODE_LIFETIME}
    async with context.database.sessions.begin() as session:
        await session.execute(
            insert(EmailCode)
            .values(**key, **values)
            .on_conflict_do_update(index_elements=list(key), set_=values)
        )


async def verify_code(context: AppContext, email: str, code: str, client_address: str) -> None:
    """Consume `code`, or raise 401 `invalid_code` and count the failure."""
    async with limit_failures(context, *build_failure_limits("code", email, client_address)):
        if not await consume_code(context, email, code):
            raise ApiError(401, "invalid_code", "code is wrong, expired or already used")


async def consume_code(context: AppContext, email: str, code: str) -> bool:
    """A match ends every code of `email`. A mismatch is a failed attempt on each of them."""
    code_hash = hash_code(context, email, code)
    async with context.database.sessions.begin() as session:
        result = await session.scalars(
            select(EmailCode)
            .where(
                EmailCode.email_hash == compute_keyed_hash(context.settings, email),
                EmailCode.expires_at > context.clock.get_now(),
            )
            # A fixed lock order prevents deadlocks between concurrent attempts.
            .order_by(EmailCode.code_hash)
            .with_for_update()
        )
        valid_codes = result.all()
        is_match = any(hmac.compare_digest(code_hash, row.code_hash) for row in valid_codes)
        for row in valid_codes:
            row.failed_attempt_count += 1
            if is_match or row.failed_attempt_count >= MAX_FAILED_ATTEMPTS_PER_CODE:
                await session.delete(row)
    return is_match
