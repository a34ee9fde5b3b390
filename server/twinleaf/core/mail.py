from typing import Protocol


class Mailer(Protocol):
    async def send_code(self, email: str, code: str) -> None:
        """Deliver a one-time `code`, or raise ApiError with status 503."""
