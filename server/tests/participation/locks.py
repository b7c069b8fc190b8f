"""Waits for database states, so that tests of races need no sleep."""

import time

from sqlalchemy import text

from tallyseal.core.database import open_session


def wait_until(condition, timeout_seconds=60):
    deadline = time.monotonic() + timeout_seconds
    while not condition():
        assert time.monotonic() < deadline, f"Timed out after {timeout_seconds} s"
        time.sleep(0.01)


def count_blocked_sessions():
    with open_session() as session:
        return session.scalar(
            text(
                "SELECT count(*) FROM pg_stat_activity "
                "WHERE datname = current_database() AND wait_event_type = 'Lock'"
            )
        )


def wait_until_blocked(session_count=1):
    wait_until(lambda: count_blocked_sessions() >= session_count)
