"""The Redis client. Redis holds nothing durable, so callers carry on without it."""

from collections.abc import Iterator
from contextlib import contextmanager
from functools import cache

import structlog
from kombu.exceptions import OperationalError
from redis import Redis, RedisError
from redis.backoff import NoBackoff
from redis.retry import Retry

from tallyseal.core.settings import get_settings

logger = structlog.get_logger()

REDIS_TIMEOUT_SECONDS = 1


@cache
def get_redis() -> Redis:
    return Redis.from_url(
        get_settings().redis_url,
        socket_connect_timeout=REDIS_TIMEOUT_SECONDS,
        socket_timeout=REDIS_TIMEOUT_SECONDS,
        retry=Retry(NoBackoff(), retries=0),
    )


def build_redis_key(name: str) -> str:
    return f"{get_settings().redis_key_prefix}{name}"


@contextmanager
def tolerate_redis_outage() -> Iterator[None]:
    """Skip the rest of the block if Redis is unreachable."""
    try:
        yield
    except (RedisError, OperationalError) as error:
        logger.warning("redis_unavailable", error=type(error).__name__)
