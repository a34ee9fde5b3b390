"""Stand-ins for the collaborators of `create_app`."""

from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from uuid import UUID

from twinleaf.core.locales import Locale
from twinleaf.core.push import Platform, PushPayload


class FakeMailer:
    def __init__(self) -> None:
        self.codes_by_email: dict[str, str] = {}

    async def send_code(self, email: str, code: str, locale: Locale) -> None:
        self.codes_by_email[email] = code


class ConsoleMailer(FakeMailer):
    async def send_code(self, email: str, code: str, locale: Locale) -> None:
        await super().send_code(email, code, locale)
        print(f"Sign-in code for {email}: {code}", flush=True)


@dataclass(frozen=True)
class SentPush:
    user_id: UUID
    payload: PushPayload


class FakePushGateway:
    def __init__(self) -> None:
        self.is_disabled = False
        self.sent_pushes: list[SentPush] = []

    async def register(self, token: str, platform: Platform) -> str:
        return f"fake:{token}"

    async def send(self, user_id: UUID, payload: PushPayload) -> None:
        self.sent_pushes.append(SentPush(user_id, payload))

    def list_payloads(self, user_id: UUID | str) -> list[PushPayload]:
        return [push.payload for push in self.sent_pushes if str(push.user_id) == str(user_id)]


class AdjustableClock:
    """A running clock with a settable offset from the system time."""

    def __init__(self) -> None:
        self.offset = timedelta()

    def get_now(self) -> datetime:
        return datetime.now(UTC) + self.offset

    def set_time(self, now: datetime) -> None:
        self.offset = now - datetime.now(UTC)

    def advance_time(self, duration: timedelta) -> None:
        self.offset += duration
