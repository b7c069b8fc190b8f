import pytest

from tallyseal.core.errors import ApiError
from tallyseal.core.rate_limits import RateLimit
from tallyseal.core.redis import build_redis_key, get_redis

# The `session` fixture clears this process's Redis keys.
pytestmark = pytest.mark.usefixtures("session")

LIMIT = RateLimit("test", "1 per hour")


def list_redis_keys():
    return list(get_redis().scan_iter(build_redis_key("*"), count=1000))


def test_each_key_has_its_own_allowance():
    LIMIT.consume("ann")
    LIMIT.consume("bob")

    with pytest.raises(ApiError):
        LIMIT.consume("ann")


def test_redis_does_not_hold_the_key():
    LIMIT.consume("ann@example.org")

    [redis_key] = list_redis_keys()
    assert b"example.org" not in redis_key


def test_factor_raises_only_the_limits_per_ip(settings, monkeypatch):
    monkeypatch.setattr(settings, "ip_rate_limit_factor", 2)
    ip_limit = RateLimit("test_ip", "1 per hour", is_per_ip=True)
    for limit in (ip_limit, ip_limit, LIMIT):
        limit.consume("key")

    with pytest.raises(ApiError):
        LIMIT.consume("key")
