import unicodedata
from typing import Annotated

from pydantic import AfterValidator, EmailStr, StringConstraints

from twinleaf.core.locales import SOURCE_LOCALE, Locale
from twinleaf.core.schemas import RequestModel, ResponseModel, constrain_text
from twinleaf.users.schemas import UserRead


def normalize_code(code: str) -> str:
    """Uppercase `code`, and drop the spaces and dashes that people type or paste into it."""
    return "".join(filter(str.isalnum, unicodedata.normalize("NFKC", code))).upper()


def normalize_password(password: str) -> str:
    """Give composed and decomposed accents, which differ by keyboard, one encoding."""
    return unicodedata.normalize("NFC", password)


Email = Annotated[EmailStr, AfterValidator(str.lower)]
TypedCode = Annotated[str, constrain_text(64), AfterValidator(normalize_code)]
Password = Annotated[
    str,
    StringConstraints(min_length=1, max_length=128, pattern=r"^[^\x00]*$"),
    AfterValidator(normalize_password),
]


class CodeRequest(RequestModel):
    email: Email
    locale: Locale = SOURCE_LOCALE


class SignInRequest(RequestModel):
    email: Email
    device_name: Annotated[str, constrain_text(120)] | None = None


class CodeSignIn(SignInRequest):
    code: TypedCode


class PasswordSignIn(SignInRequest):
    password: Password


class SignInResult(ResponseModel):
    token: str
    user: UserRead
