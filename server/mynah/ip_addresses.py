from ipaddress import IPv4Address, IPv6Address, ip_address

from fastapi import Request

IpAddress = IPv4Address | IPv6Address


def parse_ip_address(text: str) -> IpAddress | None:
    """Return the address in `text`, unwrapping an IPv4-mapped one, or None if it is invalid."""
    try:
        address = ip_address(text.strip())
    except ValueError:
        return None
    return (address.ipv4_mapped or address) if isinstance(address, IPv6Address) else address


def get_caller_address(request: Request) -> IpAddress | None:
    # uvicorn has already applied X-Forwarded-For if the peer is one of TRUSTED_PROXIES.
    return parse_ip_address(request.client.host) if request.client else None
