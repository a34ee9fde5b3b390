from decimal import Decimal
from typing import Annotated

from pydantic import AfterValidator, Field, StringConstraints, WithJsonSchema

from twinleaf.core.errors import ApiError

# The most that any circulating currency uses. The app applies each currency's own precision.
MAX_DECIMAL_PLACES = 3


def normalize_scale(amount: Decimal) -> Decimal:
    """Keep the scale of `amount` as sent, up to MAX_DECIMAL_PLACES."""
    decimal_places = -int(amount.as_tuple().exponent)
    return round(amount, min(max(decimal_places, 0), MAX_DECIMAL_PLACES))


Amount = Annotated[
    Decimal,
    Field(gt=0, lt=10**12, decimal_places=MAX_DECIMAL_PLACES),
    AfterValidator(normalize_scale),
    WithJsonSchema({"type": "string", "pattern": r"^[0-9]{1,12}(\.[0-9]{1,3})?$"}),
]
CurrencyCode = Annotated[
    str, StringConstraints(strip_whitespace=True, to_upper=True, pattern=r"^[A-Za-z]{3}$")
]


def require_currency(price: Decimal | None, currency: str | None) -> None:
    if price is not None and currency is None:
        raise ApiError(422, "invalid_request", "body.currency is required with a price")
