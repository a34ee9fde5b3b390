def list_pushes(context, user, kind):
    payloads = context.push_gateway.list_payloads(user.id)
    return [payload for payload in payloads if payload.data["kind"] == kind]
