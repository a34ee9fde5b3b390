from twinleaf.auth.passwords import crypt_context


def minimize_password_cost() -> None:
    """For tests. bcrypt's minimum of 4 makes a hash 256 times cheaper than the default of 12."""
    crypt_context.update(bcrypt_sha256__default_rounds=4)
