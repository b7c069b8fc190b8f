"""Records the result of a sending attempt, and schedules retries."""

from datetime import UTC, datetime, timedelta

from sqlalchemy import Interval, bindparam, func, text, update
from sqlalchemy.orm import Session

from tallyseal.core.settings import get_settings
from tallyseal.delivery.smtp import SERVER_FAILURE, Outcome
from tallyseal.live.events import EventKind, publish_event
from tallyseal.notices.models import Notice, NoticeStatus

MAX_ATTEMPT_COUNT = 9
BACKOFF_FACTOR = 3
# After `SERVER_FAILURE` the delay stops growing, so that mail goes out soon after a correction.
# With the default delay, that is an attempt every 13.5 minutes for a week.
MAX_SERVER_FAILURE_COUNT = 750
MAX_SERVER_FAILURE_EXPONENT = 3
# After this age a new reason no longer resets the count, so that alternating reasons reach a limit.
MAX_RESET_AGE = timedelta(days=7)

# Built once, since it runs for every mail. Its other columns come from the parameters.
RECORD_ATTEMPT = (
    update(Notice)
    .where(Notice.id == bindparam("notice_id"), Notice.status == NoticeStatus.QUEUED)
    .values(next_attempt_at=func.clock_timestamp() + bindparam("retry_delay", type_=Interval))
)


def record_outcome(session: Session, notice: Notice, outcome: Outcome) -> NoticeStatus:
    """Apply `outcome` and return the new status. A report or cancellation that came first wins."""
    # Counted per reason, so that an outage does not use up the attempts for a later deferral.
    is_new_reason = outcome.failure_reason is not notice.failure_reason
    is_reset = is_new_reason and datetime.now(UTC) - notice.created_at < MAX_RESET_AGE
    attempt_count = 1 if is_reset else notice.attempt_count + 1
    max_count, max_exponent = MAX_ATTEMPT_COUNT, MAX_ATTEMPT_COUNT - 1
    if outcome == SERVER_FAILURE:
        max_count, max_exponent = MAX_SERVER_FAILURE_COUNT, MAX_SERVER_FAILURE_EXPONENT
    exponent = min(attempt_count - 1, max_exponent)
    is_exhausted = outcome.status is NoticeStatus.QUEUED and attempt_count >= max_count
    status = NoticeStatus.FAILED if is_exhausted else outcome.status
    delay_seconds = get_settings().mail_retry_delay_seconds * BACKOFF_FACTOR**exponent
    session.connection().execute(
        RECORD_ATTEMPT,
        {
            "notice_id": notice.id,
            "status": status,
            "failure_reason": outcome.failure_reason,
            "attempt_count": attempt_count,
            "retry_delay": timedelta(seconds=delay_seconds),
        },
    )
    return status


def commit_asynchronously(session: Session) -> None:
    """Commit without waiting for the disk. An outcome lost in a crash only repeats one mail."""
    session.execute(text("SET LOCAL synchronous_commit = off"))
    session.commit()


def publish_status_event(session: Session, notice: Notice, *, has_bounced: bool) -> None:
    if notice.organisation_id is not None:
        kind = EventKind.NOTICE_BOUNCED if has_bounced else EventKind.NOTICES_CHANGED
        publish_event(session, notice.organisation_id, kind, notice.election_id)
