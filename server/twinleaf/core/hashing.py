import hashlib
import hmac

from twinleaf.core.settings import Settings


def compute_keyed_hash(settings: Settings, value: str) -> bytes:
    """Return a digest of `value` that a database dump alone cannot reverse."""
    secret = settings.JWT_SECRET.get_secret_value().encode()
    return hmac.digest(secret, f"keyed-hash:{value}".encode(), hashlib.sha256)
