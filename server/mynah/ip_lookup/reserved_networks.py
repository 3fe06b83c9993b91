"""The ranges that the app also treats as private or reserved.

The standard library's `is_global` accepts multicast, and differs between patch releases.
"""

from ipaddress import ip_network

from mynah.ip_addresses import IpAddress

RANGES_BY_PURPOSE = {
    "unspecified": ["0.0.0.0/8"],
    "loopback": ["127.0.0.0/8"],
    "private": ["10.0.0.0/8", "172.16.0.0/12", "192.168.0.0/16"],
    "carrier-grade NAT": ["100.64.0.0/10"],
    "link-local": ["169.254.0.0/16"],
    "multicast": ["224.0.0.0/4"],
    "IPv4 documentation": ["192.0.2.0/24", "198.51.100.0/24", "203.0.113.0/24"],
    "IPv6 documentation": ["2001:db8::/32", "3fff::/20"],
    "benchmarking": ["198.18.0.0/15"],
    "protocol assignments": ["192.0.0.0/24", "192.52.193.0/24", "2001::/23"],
    "AS112": ["192.31.196.0/24", "192.175.48.0/24", "2620:4f:8000::/48"],
    "6to4": ["192.88.99.0/24", "2002::/16"],
    # Includes IPv6 loopback, private, link-local and multicast addresses.
    "outside IPv6 global unicast": ["::/3", "4000::/2", "8000::/1"],
    "future use and broadcast": ["240.0.0.0/4"],
}
RESERVED_NETWORKS = [ip_network(cidr) for ranges in RANGES_BY_PURPOSE.values() for cidr in ranges]


def is_reserved_address(address: IpAddress) -> bool:
    return any(address in network for network in RESERVED_NETWORKS)
