from decimal import Decimal
from typing import Annotated

from pydantic import AfterValidator, Field, WithJsonSchema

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
