"""Rate limits shared by all API processes. While Redis is down, every request passes."""

import hmac
import ipaddress
import math
import time
from dataclasses import dataclass
from functools import cache
from http import HTTPStatus
from typing import Annotated

from fastapi import Depends, Request
from limits import RateLimitItem, parse
from limits.storage import RedisStorage
from limits.strategies import FixedWindowRateLimiter
from redis import Redis

from tallyseal.core.errors import ApiError, CoreError
from tallyseal.core.redis import build_redis_key, get_redis, tolerate_redis_outage
from tallyseal.core.settings import get_settings

_IPV6_SUBSCRIBER_PREFIX_LENGTH = 64


@cache
def _create_limiter(redis: Redis) -> FixedWindowRateLimiter:
    storage = RedisStorage(
        get_settings().redis_url,
        connection_pool=redis.connection_pool,
        key_prefix=build_redis_key("rate-limit"),
    )
    return FixedWindowRateLimiter(storage)


def _get_limiter() -> FixedWindowRateLimiter:
    return _create_limiter(get_redis())


@dataclass(frozen=True)
class RateLimit:
    """A limit such as `RateLimit("sign_in", "10 per 15 minutes")`, counted per key."""

    name: str
    rate: str
    is_per_ip: bool = False

    def consume(self, key: str) -> None:
        """Count one use by `key`, and raise `rate_limited` if it is over the limit."""
        with tolerate_redis_outage():
            if not _get_limiter().hit(self._parse_rate(), self._hash_key(key)):
                raise self._build_error(key)

    def reset(self, key: str) -> None:
        with tolerate_redis_outage():
            _get_limiter().clear(self._parse_rate(), self._hash_key(key))

    def _parse_rate(self) -> RateLimitItem:
        item = parse(self.rate)
        factor = get_settings().ip_rate_limit_factor if self.is_per_ip else 1
        return type(item)(item.amount * factor, item.multiples, namespace=self.name)

    def _hash_key(self, key: str) -> str:
        # Keys are email and IP addresses, which Redis should not hold.
        secret = get_settings().session_secret.get_secret_value().encode()
        return hmac.digest(secret, f"rate-limit:{key}".encode(), "sha256").hex()

    def _build_error(self, key: str) -> ApiError:
        window = _get_limiter().get_window_stats(self._parse_rate(), self._hash_key(key))
        return ApiError(
            HTTPStatus.TOO_MANY_REQUESTS,
            CoreError.RATE_LIMITED,
            f"Rate limit {self.name} exceeded",
            {"retryAfterSeconds": max(1, math.ceil(window.reset_time - time.time()))},
        )


async def _get_client_ip(request: Request) -> str:
    # Behind a proxy listed in FORWARDED_ALLOW_IPS, Uvicorn takes this from X-Forwarded-For.
    host = request.client.host if request.client else ""
    try:
        address = ipaddress.IPv6Address(host)
    except ValueError:
        return host
    if address.ipv4_mapped:
        return str(address.ipv4_mapped)
    return str(ipaddress.IPv6Network((address, _IPV6_SUBSCRIBER_PREFIX_LENGTH), strict=False))


ClientIp = Annotated[str, Depends(_get_client_ip)]
