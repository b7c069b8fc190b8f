"""The Celery app, and the two ways to start a task: on a schedule, and after a commit."""

from collections.abc import Callable
from typing import Any, TypeVar

from celery import Celery
from sqlalchemy.orm import Session

from tallyseal.core.database import run_after_commit
from tallyseal.core.redis import REDIS_TIMEOUT_SECONDS, tolerate_redis_outage
from tallyseal.core.settings import get_settings

FunctionT = TypeVar("FunctionT", bound=Callable[..., object])

_PERIODIC_GRACE_SECONDS = 60

# Task name -> interval in seconds, or None for SCHEDULER_INTERVAL_SECONDS.
_periodic_intervals: dict[str, float | None] = {}


def build_celery_configuration() -> dict[str, Any]:
    settings = get_settings()
    return {
        "broker_url": settings.redis_url,
        "broker_transport_options": {
            "global_keyprefix": settings.redis_key_prefix,
            "socket_connect_timeout": REDIS_TIMEOUT_SECONDS,
            # Without it, a Redis that accepts connections and gives no reply blocks requests.
            "socket_timeout": REDIS_TIMEOUT_SECONDS,
            # Publishing fails at once while Redis is down.
            "max_retries": 0,
        },
        # Workers, in contrast, wait for Redis indefinitely.
        "broker_connection_max_retries": None,
        "broker_connection_retry_on_startup": True,
        "task_publish_retry": False,
        "task_ignore_result": True,
        "worker_enable_remote_control": False,
        "worker_prefetch_multiplier": 1,
    }


celery_app = Celery("tallyseal")
# A callable, so that importing a task needs no settings.
celery_app.add_defaults(build_celery_configuration)


def _get_task_name(function: Callable[..., object]) -> str:
    return f"{function.__module__}.{function.__name__}"


def register_task(function: FunctionT) -> FunctionT:
    """Register `function` as a task, and return it unchanged. Tasks must be idempotent."""
    celery_app.task(name=_get_task_name(function))(function)
    return function


def register_periodic_task(
    interval_seconds: float | None = None,
) -> Callable[[FunctionT], FunctionT]:
    """Register a task that beat starts, by default every SCHEDULER_INTERVAL_SECONDS."""

    def register(function: FunctionT) -> FunctionT:
        _periodic_intervals[_get_task_name(function)] = interval_seconds
        return register_task(function)

    return register


def build_beat_schedule() -> dict[str, dict[str, Any]]:
    default_interval = get_settings().scheduler_interval_seconds
    return {
        name: {
            "task": name,
            "schedule": interval or default_interval,
            # Without an expiry, a worker that returns from an outage would run every missed start.
            "options": {"expires": (interval or default_interval) + _PERIODIC_GRACE_SECONDS},
        }
        for name, interval in _periodic_intervals.items()
    }


def dispatch_task(task: Callable[..., object] | str, *args: str | int) -> None:
    """Queue `task`, given as its function or its dotted name.

    While Redis is down the task is dropped, so a periodic task must also pick its work up.
    """
    name = task if isinstance(task, str) else _get_task_name(task)
    with tolerate_redis_outage():
        celery_app.send_task(name, args, ignore_result=True, retry=False)


def dispatch_task_after_commit(
    session: Session, task: Callable[..., object] | str, *args: str | int
) -> None:
    run_after_commit(session, lambda: dispatch_task(task, *args))
