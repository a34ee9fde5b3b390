from sqlalchemy import update

from twinleaf.account_security.schemas import PasswordUpdate
from twinleaf.auth.codes import hash_code, verify_code
from twinleaf.auth.models import UserSession
from twinleaf.auth.passwords import hash_password, is_password_match
from twinleaf.auth.sessions import Principal, revoke_sessions
from twinleaf.core.context import AppContext
from twinleaf.users.models import User
from twinleaf.users.service import lock_user


async def update_password(
    context: AppContext, principal: Principal, body: PasswordUpdate, client_address: str
) -> None:
    # Two short transactions keep a pooled connection free while the password is hashed.
    async with context.database.sessions() as session:
        user = await session.get_one(User, principal.user_id)
        user_session = await session.get_one(UserSession, principal.session_id)
    code_hash = hash_code(context, user.email, body.code)
    is_repeated_code = user_session.password_code_hash == code_hash
    if is_repeated_code and await is_password_match(body.password, user.password_hash):
        return

    await verify_code(context, user.email, body.code, client_address)
    password_hash = await hash_password(body.password)
    async with context.database.sessions.begin() as session:
        user = await lock_user(session, principal.user_id)
        user.password_hash = password_hash
        await session.execute(
            update(UserSession)
            .where(UserSession.id == principal.session_id)
            .values(password_code_hash=code_hash)
        )
        await revoke_sessions(session, user.id, UserSession.id != principal.session_id)
