from typing import Literal

from pydantic import BaseModel, ValidationError

from twinleaf.auth.schemas import CodeRequest

DELETE_CONFIRMATION = "DELETE"


class DeletionForm(BaseModel):
    """Holds the fields as typed, so that a mistake gets a page instead of a JSON error."""

    step: Literal["request", "confirmation"] = "request"
    email: str = ""
    code: str = ""
    confirmation: str = ""

    @property
    def is_confirmed(self) -> bool:
        return self.confirmation.strip().upper() == DELETE_CONFIRMATION

    def parse_email(self) -> str | None:
        try:
            return CodeRequest(email=self.email).email
        except ValidationError:
            return None
