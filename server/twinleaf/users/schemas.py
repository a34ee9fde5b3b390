import unicodedata
from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import MISSING, AfterValidator

from twinleaf.core.locales import Locale
from twinleaf.core.schemas import RequestModel, ResponseModel, TimeZoneName, constrain_text
from twinleaf.users.models import RestoreStatus

# The Hangul fillers and the empty Braille cell: letters and a symbol that draw nothing.
BLANK_CHARACTERS = "\u115f\u1160\u3164\uffa0\u2800"


def validate_visible_text(text: str) -> str:
    """Require a letter, number, punctuation mark or symbol.

    An unassigned code point also counts, because it can be an emoji that is newer than Python.
    """
    categories = map(unicodedata.category, set(text).difference(BLANK_CHARACTERS))
    if not any(category.startswith(("L", "N", "P", "S", "Cn")) for category in categories):
        raise ValueError("must have a visible character")
    return text


DisplayName = Annotated[str, constrain_text(40), AfterValidator(validate_visible_text)]


class MemberRead(ResponseModel):
    """All that a partner sees of a user."""

    id: UUID
    display_name: str | None
    photo_key: UUID | None
    time_zone: str


class UserRead(MemberRead):
    email: str
    locale: Locale
    couple_id: UUID | None
    pairing_count: int
    has_password: bool
    created_at: datetime
    restore_status: RestoreStatus | None


class UserUpdate(RequestModel):
    display_name: DisplayName | MISSING = MISSING
    time_zone: TimeZoneName | MISSING = MISSING
    locale: Locale | MISSING = MISSING
    photo_key: UUID | None = None
