from typing import Literal

from pydantic import BaseModel, ValidationError

from twinleaf.auth.schemas import CodeRequest
from twinleaf.core.locales import Locale
from twinleaf.core.translations import N_, load_translations

DELETE_CONFIRMATION = N_("DELETE")


def translate_confirmation(locale: Locale) -> str:
    return load_translations(locale).gettext(DELETE_CONFIRMATION)


class DeletionForm(BaseModel):
    """Holds the fields as typed, so that a mistake gets a page instead of a JSON error."""

    step: Literal["request", "confirmation"] = "request"
    email: str = ""
    code: str = ""
    confirmation: str = ""

    def is_confirmed(self, locale: Locale) -> bool:
        accepted_words = (DELETE_CONFIRMATION, translate_confirmation(locale))
        return self.confirmation.strip().upper() in accepted_words

    def parse_email(self) -> str | None:
        try:
            return CodeRequest(email=self.email).email
        except ValidationError:
            return None
