"""Waits for database states, so that tests of races need no sleep."""

from sqlalchemy import text

from tallyseal.core.database import open_session
from tests.polling import wait_until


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
