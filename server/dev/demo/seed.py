"""Creates the demo couple through the API, so that it obeys every rule."""

from datetime import datetime, timedelta

from httpx import ASGITransport, AsyncClient
from sqlalchemy import select

from dev.api_client import ApiUser, pair_users, request_code, sign_in_user
from dev.demo.home import seed_home
from dev.demo.memories import seed_memories
from dev.demo.plans import seed_plans
from dev.demo.together import seed_together
from dev.fakes import AdjustableClock, FakeMailer, FakePushGateway
from twinleaf.app import create_app, lifespan
from twinleaf.core.settings import Settings
from twinleaf.users.models import User

DEMO_EMAILS_BY_NAME = {"Noor": "noor@example.com", "Sam": "sam@example.com"}
DEMO_PASSWORD = "twinleaf-demo"
PAIRED_DURATION = timedelta(days=9)
RELATIONSHIP_DURATION = timedelta(days=1329)


async def seed_demo_couple(settings: Settings, now: datetime) -> None:
    """Dates the records from `now`. Does nothing if the database already has a user."""
    mailer, clock = FakeMailer(), AdjustableClock()
    # Precedes the startup jobs, which would otherwise delete backdated codes as expired.
    clock.set_time(now - PAIRED_DURATION)
    app = create_app(settings, mailer, FakePushGateway(), clock)
    client = AsyncClient(transport=ASGITransport(app), base_url="http://localhost")
    async with lifespan(app), client:
        async with app.state.context.database.sessions() as session:
            if await session.scalar(select(User.id).limit(1)):
                return
        noor = await create_demo_user(client, mailer, "Noor")
        sam = await create_demo_user(client, mailer, "Sam")
        await pair_users(noor, sam, (now - RELATIONSHIP_DURATION).date())
        clock.advance_time(PAIRED_DURATION)
        for seed_area in (seed_together, seed_memories, seed_plans, seed_home):
            await seed_area(noor, sam, now)
        for user in (noor, sam):
            await user.call_api("POST", "/auth/logout")


async def create_demo_user(client: AsyncClient, mailer: FakeMailer, name: str) -> ApiUser:
    user = await sign_in_user(client, mailer, DEMO_EMAILS_BY_NAME[name])
    await user.call_api("PATCH", "/me", json={"displayName": name, "timeZone": "Europe/Lisbon"})
    code = await request_code(client, mailer, user.email)
    await user.call_api("PUT", "/me/password", json={"password": DEMO_PASSWORD, "code": code})
    return user
