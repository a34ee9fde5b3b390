"""Rolling-window rate limits, stored in PostgreSQL so that every worker shares them."""

import math
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass
from datetime import timedelta
from uuid import UUID

from sqlalchemy import delete, func, select

from twinleaf.core.context import AppContext
from twinleaf.core.errors import ApiError
from twinleaf.core.hashing import compute_keyed_hash
from twinleaf.rate_limits.models import RateLimitAttempt

HOUR = timedelta(hours=1)
DAY = timedelta(days=1)


@dataclass(frozen=True)
class RateLimit:
    name: str
    subject: str
    max_attempts: int
    window: timedelta


async def record_attempt(context: AppContext, *limits: RateLimit) -> list[UUID]:
    """Commit one attempt against each of `limits`, or raise 429 and record none."""
    now = context.clock.get_now()
    attempts = []
    async with context.database.sessions.begin() as session:
        for limit in limits:
            key_hash = compute_keyed_hash(context.settings, f"{limit.name}:{limit.subject}")
            # The advisory lock makes the count and the insert atomic for this key.
            lock_id = int.from_bytes(key_hash[:8], signed=True)
            await session.execute(select(func.pg_advisory_xact_lock(lock_id)))
            result = await session.execute(
                select(func.count(), func.min(RateLimitAttempt.expires_at)).where(
                    RateLimitAttempt.key_hash == key_hash, RateLimitAttempt.expires_at > now
                )
            )
            attempt_count, first_expiry = result.one()
            if attempt_count >= limit.max_attempts:
                raise build_rate_limit_error(limit.name, limit.max_attempts, first_expiry - now)
            attempts.append(RateLimitAttempt(key_hash=key_hash, expires_at=now + limit.window))
        session.add_all(attempts)
    return [attempt.id for attempt in attempts]


async def delete_attempts(context: AppContext, attempt_ids: list[UUID]) -> None:
    async with context.database.sessions.begin() as session:
        await session.execute(delete(RateLimitAttempt).where(RateLimitAttempt.id.in_(attempt_ids)))


@asynccontextmanager
async def limit_failures(context: AppContext, *limits: RateLimit) -> AsyncIterator[None]:
    """Count the block against `limits` only if it raises.

    The attempt is recorded first and deleted on success, so concurrent guesses cannot exceed a
    limit. The caller must not hold a pooled connection when the block starts or ends.
    """
    attempt_ids = await record_attempt(context, *limits)
    yield
    await delete_attempts(context, attempt_ids)


def build_rate_limit_error(name: str, max_attempts: int, retry_after: timedelta) -> ApiError:
    retry_after_seconds = math.ceil(retry_after.total_seconds())
    message = f"limit={name} allows {max_attempts} attempts; retry in {retry_after_seconds} s"
    return ApiError(429, "rate_limited", message, {"Retry-After": str(retry_after_seconds)})
