"""Stores the rows of a paired couple, which would take ten requests through the API."""

from datetime import date

from dev.api_client import ApiUser
from twinleaf.auth.models import UserSession
from twinleaf.auth.sessions import encode_token
from twinleaf.core.clock import get_local_date
from twinleaf.couples.models import Couple
from twinleaf.notifications.models import Device
from twinleaf.users.models import User


async def insert_couple(context, client, names=("Ann", "Ben"), time_zones=("UTC", "UTC")):
    """Return the creator and the invitee, each with a session and a registered push token."""
    now = context.clock.get_now()
    users = [
        User(email=f"{name.lower()}@example.com", display_name=name, time_zone=zone, created_at=now)
        for name, zone in zip(names, time_zones, strict=True)
    ]
    async with context.database.sessions.begin() as session:
        session.add_all(users)
        await session.flush()
        couple = Couple(
            creator_id=users[0].id,
            invitee_id=users[1].id,
            start_date=date(2021, 5, 7),
            created_at=now,
            created_on=get_local_date(now, time_zones[0]),
        )
        user_sessions = [
            UserSession(user_id=user.id, created_at=now, last_used_at=now) for user in users
        ]
        session.add_all([couple, *user_sessions])
        await session.flush()
        api_users = []
        for user, user_session in zip(users, user_sessions, strict=True):
            user.couple_id, user.pairing_count = couple.id, 1
            session.add(await build_device(context, user_session, user.display_name))
            token = encode_token(context.settings, user_session.id, user.id)
            api_users.append(ApiUser(client, str(user.id), user.email, token, str(couple.id)))
    return tuple(api_users)


async def build_device(context, user_session, push_token):
    return Device(
        session_id=user_session.id,
        user_id=user_session.user_id,
        push_token=push_token,
        platform="ios",
        endpoint_id=await context.push_gateway.register(push_token, "ios"),
    )
