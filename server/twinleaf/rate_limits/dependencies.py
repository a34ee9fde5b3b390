from ipaddress import IPv6Address, IPv6Network
from typing import Annotated

from fastapi import Depends, Request

from twinleaf.core.context import AppContext, ContextDep
from twinleaf.rate_limits.service import HOUR, RateLimit, record_attempt


async def get_client_address(request: Request) -> str:
    """Return the IPv4 address, or the IPv6 /64 network, which one subscriber controls."""
    host = request.client.host if request.client else "unknown"
    if ":" not in host:
        return host
    return str(IPv6Address(host).ipv4_mapped or IPv6Network((host, 64), strict=False))


ClientAddressDep = Annotated[str, Depends(get_client_address)]


def build_client_limit(context: AppContext, client_address: str) -> RateLimit:
    max_attempts = context.settings.IP_RATE_LIMIT_PER_HOUR
    return RateLimit("client_address", client_address, max_attempts, HOUR)


async def limit_client_address(context: ContextDep, client_address: ClientAddressDep) -> None:
    await record_attempt(context, build_client_limit(context, client_address))
