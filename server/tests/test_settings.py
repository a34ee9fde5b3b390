import pytest
from pydantic import ValidationError

from twinleaf.core.settings import Settings

REQUIRED_VARIABLES = {
    "DATABASE_URL": "postgresql://localhost/twinleaf",
    "JWT_SECRET": "s" * 32,
    "SMTP_HOST": "localhost",
    "MAIL_FROM": "twinleaf@example.com",
}


@pytest.fixture(autouse=True)
def set_required_variables(monkeypatch):
    for name, value in REQUIRED_VARIABLES.items():
        monkeypatch.setenv(name, value)


@pytest.mark.parametrize("name", REQUIRED_VARIABLES)
def test_missing_variable_is_named(monkeypatch, name):
    monkeypatch.delenv(name)

    with pytest.raises(ValidationError, match=name):
        Settings()


def test_short_secret_is_named_without_its_value(monkeypatch):
    monkeypatch.setenv("JWT_SECRET", "hunter2")

    with pytest.raises(ValidationError, match="JWT_SECRET") as error:
        Settings()

    assert "hunter2" not in str(error.value)
