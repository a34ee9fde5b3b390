from fastapi import APIRouter, BackgroundTasks

from twinleaf.auth.dependencies import PrincipalDep
from twinleaf.auth.sessions import revoke_sessions
from twinleaf.core.clock import get_local_date
from twinleaf.core.context import ContextDep, SessionDep
from twinleaf.couples.service import keep_current_question_open, record_member_change
from twinleaf.photos.attachments import set_profile_photo
from twinleaf.photos.cleanup import delete_released_photos
from twinleaf.users.models import User
from twinleaf.users.schemas import MemberRead, UserRead, UserUpdate, build_user_read
from twinleaf.users.service import delete_user, lock_user, require_unpaired

router = APIRouter(tags=["account"])


@router.get("/me")
async def get_profile(
    principal: PrincipalDep, session: SessionDep, context: ContextDep
) -> UserRead:
    return build_user_read(await session.get_one(User, principal.user_id), context.push_gateway)


@router.patch("/me")
async def update_profile(
    body: UserUpdate,
    principal: PrincipalDep,
    session: SessionDep,
    context: ContextDep,
    background_tasks: BackgroundTasks,
) -> UserRead:
    user = await lock_user(session, principal.user_id)
    previous_member = MemberRead.model_validate(user)
    if "photo_key" in body.model_fields_set:
        await set_profile_photo(session, user.id, body.photo_key)
        background_tasks.add_task(delete_released_photos, context)
    body.apply_changes(user)
    if user.couple_id is not None and user.time_zone != previous_member.time_zone:
        user_date = get_local_date(context.clock.get_now(), previous_member.time_zone)
        await keep_current_question_open(session, user.couple_id, user.id, user_date)
    # Any other change, such as `locale`, would only tell the partner that the user is in the app.
    if user.couple_id is not None and MemberRead.model_validate(user) != previous_member:
        await record_member_change(session, user.couple_id)
    return build_user_read(user, context.push_gateway)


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
