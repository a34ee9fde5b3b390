from fastapi import APIRouter, BackgroundTasks

from twinleaf.auth.dependencies import PrincipalDep
from twinleaf.auth.sessions import revoke_sessions
from twinleaf.core.clock import get_local_date
from twinleaf.core.context import ContextDep, SessionDep
from twinleaf.couples.service import keep_current_question_open, record_member_change
from twinleaf.photos.attachments import set_profile_photo
from twinleaf.photos.cleanup import delete_released_photos
from twinleaf.users.models import User
from twinleaf.users.schemas import UserRead, UserUpdate
from twinleaf.users.service import delete_user, lock_user, require_unpaired

router = APIRouter(tags=["account"])


@router.get("/me")
async def get_profile(principal: PrincipalDep, session: SessionDep) -> UserRead:
    return UserRead.model_validate(await session.get_one(User, principal.user_id))


@router.patch("/me")
async def update_profile(
    body: UserUpdate,
    principal: PrincipalDep,
    session: SessionDep,
    context: ContextDep,
    background_tasks: BackgroundTasks,
) -> UserRead:
    user = await lock_user(session, principal.user_id)
    if "photo_key" in body.model_fields_set:
        await set_profile_photo(session, user.id, body.photo_key)
        background_tasks.add_task(delete_released_photos, context)
    if "time_zone" in body.model_fields_set and user.couple_id is not None:
        user_date = get_local_date(context.clock.get_now(), user.time_zone)
        await keep_current_question_open(session, user.couple_id, user.id, user_date)
    body.apply_changes(user)
    if user.couple_id is not None:
        await record_member_change(session, user.couple_id)
    return UserRead.model_validate(user)


@router.delete("/me", status_code=204)
async def delete_account(
    principal: PrincipalDep,
    session: SessionDep,
    context: ContextDep,
    background_tasks: BackgroundTasks,
) -> None:
    user = await lock_user(session, principal.user_id)
    require_unpaired(user)
    await revoke_sessions(session, user.id)
    await delete_user(session, user)
    background_tasks.add_task(delete_released_photos, context)
