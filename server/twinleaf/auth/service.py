from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from twinleaf.auth.models import UserSession
from twinleaf.auth.sessions import encode_token
from twinleaf.core.context import AppContext
from twinleaf.users.models import User


async def get_or_create_user(context: AppContext, verified_email: str) -> User:
    async with context.database.sessions.begin() as session:
        await session.execute(
            insert(User)
            .values(email=verified_email, created_at=context.clock.get_now())
            .on_conflict_do_nothing()
        )
        return (await session.scalars(select(User).where(User.email == verified_email))).one()


async def create_session_token(context: AppContext, user: User, device_name: str | None) -> str:
    now = context.clock.get_now()
    user_session = UserSession(
        user_id=user.id, device_name=device_name, created_at=now, last_used_at=now
    )
    async with context.database.sessions.begin() as session:
        session.add(user_session)
    return encode_token(context.settings, user_session.id, user_session.user_id)
