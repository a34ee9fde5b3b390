async def get_comparable_body(user, path):
    """Return the body of a GET without `exportedAt`, which differs between requests."""
    body = await user.call_api("GET", path)
    body.pop("exportedAt", None)
    return body
