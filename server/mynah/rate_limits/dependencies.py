from ipaddress import IPv6Address, IPv6Network
from typing import Annotated

from fastapi import Depends, Request, params

from mynah.ip_addresses import get_caller_address
from mynah.rate_limits.policies import RateLimit
from mynah.rate_limits.service import RateLimiter

# One IPv6 subscriber can use every address in a network of this size.
IPV6_SUBSCRIBER_PREFIX_LENGTH = 64


async def get_rate_limiter(request: Request) -> RateLimiter:
    rate_limiter: RateLimiter = request.app.state.rate_limiter
    return rate_limiter


RateLimiterDependency = Annotated[RateLimiter, Depends(get_rate_limiter)]


def get_caller_network(request: Request) -> str:
    address = get_caller_address(request)
    if isinstance(address, IPv6Address):
        return str(IPv6Network((int(address), IPV6_SUBSCRIBER_PREFIX_LENGTH), strict=False))
    return str(address)


def limit_per_address(limit: RateLimit) -> params.Depends:
    async def count_request(request: Request, rate_limiter: RateLimiterDependency) -> None:
        await rate_limiter.count_request(limit, get_caller_network(request))

    return params.Depends(count_request)
