from ipaddress import IPv4Address
from unittest.mock import Mock

import pytest

from app.errors import ApiError
from app.uploads.rate_limiter import RateLimiter
from tests.support.api import (
    create_client,
    create_socket_client,
    create_test_app,
    get_error,
    post_ai_read,
    post_report,
)
from tests.support.sockets import serve_app


def get_retry_after(limiter):
    try:
        limiter.count_request("203.0.113.1")
    except ApiError as error:
        return error.retry_after_seconds
    return None


def test_allows_exactly_the_limit():
    limiter = RateLimiter(2, timer=lambda: 0)

    assert [get_retry_after(limiter) for _ in range(3)] == [None, None, 60]


def test_refused_requests_do_not_extend_the_window():
    timer = Mock()
    limiter = RateLimiter(1, timer)
    results = []

    for seconds in [0, 20, 59.5, 60]:
        timer.return_value = seconds
        results.append(get_retry_after(limiter))

    assert results == [None, 40, 1, None]


@pytest.mark.parametrize(("other_client_count", "expected"), [(19_999, 60), (20_000, None)])
def test_tracks_a_bounded_number_of_clients(other_client_count, expected):
    limiter = RateLimiter(1, timer=lambda: 0)
    get_retry_after(limiter)

    for index in range(other_client_count):
        limiter.count_request(str(IPv4Address(index)))

    assert get_retry_after(limiter) == expected


async def test_both_routes_share_one_limit():
    client = create_client(rate_limit_per_minute=1)
    await post_ai_read(client)

    assert get_error(await post_report(client)) == (429, "rate_limited")


async def test_health_is_not_limited():
    client = create_client(rate_limit_per_minute=1)
    await post_ai_read(client)

    assert (await client.get("/health")).status_code == 200


async def post_forwarded_reports(trusted_proxy, header_values):
    app = create_test_app(rate_limit_per_minute=1)
    async with (
        serve_app(app, forwarded_allow_ips=trusted_proxy) as port,
        create_socket_client(port) as client,
    ):
        return [
            (await post_report(client, headers={"X-Forwarded-For": value})).status_code
            for value in header_values
        ]


async def test_limits_each_client_behind_a_trusted_proxy_separately():
    header_values = ["203.0.113.1", "203.0.113.2", "203.0.113.1"]

    assert await post_forwarded_reports("127.0.0.1", header_values) == [201, 201, 429]


async def test_ignores_addresses_that_a_client_prepends():
    header_values = ["198.51.100.1, 203.0.113.1", "198.51.100.2, 203.0.113.1"]

    assert await post_forwarded_reports("127.0.0.1", header_values) == [201, 429]


async def test_ignores_the_header_from_an_untrusted_peer():
    header_values = ["203.0.113.1", "203.0.113.2"]

    assert await post_forwarded_reports("192.0.2.1", header_values) == [201, 429]
