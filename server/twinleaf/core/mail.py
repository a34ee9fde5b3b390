from typing import Protocol

from twinleaf.core.locales import Locale


class Mailer(Protocol):
    async def send_code(self, email: str, code: str, locale: Locale) -> None:
        """Deliver a one-time `code`, or raise ApiError with status 503."""
