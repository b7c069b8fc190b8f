"""Sends the notices that are due.

One worker at a time sends a batch, under a PostgreSQL advisory lock. That makes the rate global,
keeps the last credential mailed the valid one, and needs no lease: the lock ends with a killed
worker's connection. Delivery is at least once.
"""

import time
from collections import defaultdict
from collections.abc import Iterator, Sequence
from contextlib import closing, contextmanager
from uuid import UUID

import structlog
from sqlalchemy import func, select
from sqlalchemy.orm import Session

from tallyseal.core.database import open_session, try_advisory_lock
from tallyseal.core.settings import get_settings
from tallyseal.delivery.composition import compose_envelopes
from tallyseal.delivery.outcomes import commit_asynchronously, publish_status_event, record_outcome
from tallyseal.delivery.refusals import resolve_refusals
from tallyseal.delivery.smtp import AMBIGUOUS_REFUSAL, SERVER_FAILURE, Envelope, Outcome, SmtpPool
from tallyseal.notices.models import FailureReason, Notice, NoticeStatus

MAX_BATCH_SIZE = 200
BATCH_DURATION_SECONDS = 2

IS_DUE = (Notice.status == NoticeStatus.QUEUED) & (Notice.next_attempt_at <= func.now())

logger = structlog.get_logger()


def send_due_notices(timeout_seconds: float) -> bool:
    """Send batches for up to `timeout_seconds`. Return whether notices remain at timeout."""
    deadline = time.monotonic() + timeout_seconds
    with closing(SmtpPool()) as pool:
        # Checked after each release of the lock, for notices whose own task could not acquire it.
        while has_due_notices():
            if time.monotonic() >= deadline:
                return True
            with try_sender_lock() as lock_session:
                if lock_session is None or not send_batch(pool, lock_session):
                    break
    return False


def has_due_notices() -> bool:
    with open_session() as session:
        return bool(fetch_due_notices(session, limit=1))


def fetch_due_notices(session: Session, limit: int) -> Sequence[Notice]:
    statement = select(Notice).where(IS_DUE).order_by(Notice.batch_index, Notice.sequence)
    return session.scalars(statement.limit(limit)).all()


@contextmanager
def try_sender_lock() -> Iterator[Session | None]:
    """Yield the session that holds the lock, or None if another sender has it."""
    with open_session() as session:
        yield session if try_advisory_lock(session, "notice-sender") else None


def send_batch(pool: SmtpPool, lock_session: Session) -> bool:
    """Send one batch. Return False if the SMTP server was unreachable throughout."""
    batch_size = min(MAX_BATCH_SIZE, get_settings().mail_rate_per_second * BATCH_DURATION_SECONDS)
    with open_session() as session:
        notices = {notice.id: notice for notice in fetch_due_notices(session, batch_size)}
    groups = group_notices(list(notices.values()))
    envelopes = [envelope for group in groups for envelope in compose_or_defer(group)]
    outcomes: list[Outcome] = []
    bounced_ids: set[UUID] = set()
    unresolved_notices: list[Notice] = []

    with open_session() as session:

        def handle_outcome(notice_id: UUID, outcome: Outcome) -> None:
            # Raises if a restart of PostgreSQL ended the lock. Another sender may then have
            # replaced the codes in the remaining envelopes.
            lock_session.execute(select(1))
            if outcome == AMBIGUOUS_REFUSAL:
                unresolved_notices.append(notices[notice_id])
                return
            outcomes.append(outcome)
            if record_outcome(session, notices[notice_id], outcome) is NoticeStatus.BOUNCED:
                bounced_ids.add(notice_id)
            commit_asynchronously(session)

        pool.send_envelopes(envelopes, handle_outcome)
        if unresolved_notices:
            resolved_outcome = resolve_refusals(pool, unresolved_notices, len(envelopes))
            for notice in unresolved_notices:
                handle_outcome(notice.id, resolved_outcome)
        for group in groups:
            has_bounced = any(
                notice.id in bounced_ids and not notice.is_resolved for notice in group
            )
            publish_status_event(session, group[0], has_bounced=has_bounced)
    # A server that refused this batch may accept the next, which must not wait behind its retries.
    return set(outcomes) != {SERVER_FAILURE} or pool.is_connected


def group_notices(notices: Sequence[Notice]) -> list[list[Notice]]:
    groups = defaultdict(list)
    for notice in notices:
        groups[notice.kind, notice.organisation_id, notice.election_id].append(notice)
    return list(groups.values())


def compose_or_defer(notices: Sequence[Notice]) -> list[Envelope]:
    """Compose and commit. On an exception defer `notices`, so that they cannot block the queue."""
    try:
        with open_session() as session:
            return compose_envelopes(session, notices)
    except Exception:
        logger.exception("notice_composition_failed", kind=notices[0].kind)
    with open_session() as session:
        outcome = Outcome(NoticeStatus.QUEUED, FailureReason.INTERNAL_ERROR)
        for notice in notices:
            record_outcome(session, notice, outcome)
    return []
