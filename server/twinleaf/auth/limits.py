from typing import Literal

from twinleaf.rate_limits.service import DAY, RateLimit

MAX_FAILURES_PER_EMAIL = 40
# Lower than the limit per email, so that one client cannot lock another user out.
MAX_FAILURES_PER_CLIENT = 10


def build_failure_limits(
    credential: Literal["code", "password"], email: str, client_address: str
) -> list[RateLimit]:
    client_subject = f"{email}:{client_address}"
    return [
        RateLimit(f"{credential}_failures_per_email", email, MAX_FAILURES_PER_EMAIL, DAY),
        RateLimit(
            f"{credential}_failures_per_client", client_subject, MAX_FAILURES_PER_CLIENT, DAY
        ),
    ]
