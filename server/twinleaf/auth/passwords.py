from anyio import CapacityLimiter, to_thread
from passlib.context import CryptContext
from sqlalchemy import select

from twinleaf.auth.limits import build_failure_limits
from twinleaf.core.context import AppContext
from twinleaf.core.errors import ApiError
from twinleaf.rate_limits.service import limit_failures
from twinleaf.users.models import User

# Plain bcrypt ignores everything after byte 72; bcrypt_sha256 digests the password first.
crypt_context = CryptContext(schemes=["bcrypt_sha256"])
# A hash takes about 270 ms of CPU. The limit leaves a core for the event loop.
hash_limiter = CapacityLimiter(2)


async def hash_password(password: str) -> str:
    return await to_thread.run_sync(crypt_context.hash, password, limiter=hash_limiter)


async def is_password_match(password: str, password_hash: str | None) -> bool:
    """With a None hash passlib verifies a dummy, so timing does not reveal an account."""
    return await to_thread.run_sync(
        crypt_context.verify, password, password_hash, limiter=hash_limiter
    )


async def verify_password(
    context: AppContext, email: str, password: str, client_address: str
) -> User:
    """Return the user of `email`, or raise 401 `invalid_password` and count the failure."""
    async with limit_failures(context, *build_failure_limits("password", email, client_address)):
        async with context.database.sessions() as session:
            user = await session.scalar(select(User).where(User.email == email))
        is_match = await is_password_match(password, user.password_hash if user else None)
        if user is None or not is_match:
            raise ApiError(401, "invalid_password", "email and password do not match")
    return user
