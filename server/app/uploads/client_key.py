"""Identifies a client for the per-client limits."""

from ipaddress import IPv4Address, IPv6Network, ip_address

# A subscriber is assigned a whole /64 and can send from any address in it.
IPV6_PREFIX_LENGTH = 64
UNKNOWN_CLIENT_KEY = "unknown"


def get_client_key(host: str) -> str:
    try:
        address = ip_address(host)
    except ValueError:
        return UNKNOWN_CLIENT_KEY
    if isinstance(address, IPv4Address):
        return str(address)
    if address.ipv4_mapped is not None:
        return str(address.ipv4_mapped)
    return str(IPv6Network((int(address), IPV6_PREFIX_LENGTH), strict=False))
