from fastapi import APIRouter
from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert

from twinleaf.auth.dependencies import PrincipalDep
from twinleaf.auth.models import UserSession
from twinleaf.core.context import ContextDep, SessionDep
from twinleaf.core.errors import ApiError
from twinleaf.notifications.models import Device
from twinleaf.notifications.schemas import DeviceRegistration, NotificationSettings
from twinleaf.users.models import User
from twinleaf.users.service import lock_user

router = APIRouter(prefix="/me", tags=["notifications"])


@router.put("/device", status_code=204)
async def register_device(
    body: DeviceRegistration, principal: PrincipalDep, session: SessionDep, context: ContextDep
) -> None:
    values = {
        "session_id": principal.session_id,
        "user_id": principal.user_id,
        "platform": body.platform,
        "endpoint_id": await context.push_gateway.register(body.push_token, body.platform),
    }
    if await session.get(UserSession, principal.session_id, with_for_update=True) is None:
        raise ApiError(401, "invalid_session", "Session is revoked")
    await session.execute(delete(Device).where(Device.session_id == principal.session_id))
    await session.execute(
        insert(Device)
        .values(push_token=body.push_token, **values)
        .on_conflict_do_update(index_elements=[Device.push_token], set_=values)
    )


@router.get("/notification-settings")
async def get_notification_settings(
    principal: PrincipalDep, session: SessionDep
) -> NotificationSettings:
    muted_kinds = (await session.get_one(User, principal.user_id)).muted_notification_kinds
    return NotificationSettings.model_validate(
        {kind: kind not in muted_kinds for kind in NotificationSettings.model_fields}
    )


@router.put("/notification-settings", status_code=204)
async def set_notification_settings(
    body: NotificationSettings, principal: PrincipalDep, session: SessionDep
) -> None:
    user = await lock_user(session, principal.user_id)
    user.muted_notification_kinds = [kind for kind, is_enabled in body if not is_enabled]
