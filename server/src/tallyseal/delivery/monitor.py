"""The Delivery monitor's lists and counts, and its actions that send no new notice."""

from uuid import UUID

from sqlalchemy import func, select, update
from sqlalchemy.orm import Session

from tallyseal.access.dependencies import Actor
from tallyseal.audit.chain import append_audit_entry
from tallyseal.core.errors import NotFoundError
from tallyseal.core.paging import Page, PageRequest, fetch_page
from tallyseal.core.search import build_word_search
from tallyseal.delivery.audit_actions import DeliveryAction
from tallyseal.delivery.schemas import (
    CredentialChangeCounts,
    DeliverySummary,
    NoticeCounts,
    NoticeItem,
)
from tallyseal.elections.models import Election
from tallyseal.live.events import EventKind, publish_event
from tallyseal.notices.models import NEEDS_ATTENTION, FailureReason, Notice, NoticeStatus
from tallyseal.notices.queue import wake_sender
from tallyseal.registration.models import CredentialChange

# A bounce that is not attributed to the recipient's address may come from the operator's setup.
IS_RETRYABLE = NEEDS_ATTENTION & (
    (Notice.status == NoticeStatus.FAILED) | (Notice.failure_reason == FailureReason.REFUSED)
)


def build_delivery_summary(session: Session, election: Election) -> DeliverySummary:
    notices = select(func.count()).where(Notice.election_id == election.id)
    notice_counts = session.execute(notices.add_columns(Notice.status).group_by(Notice.status))
    change_counts = session.execute(
        select(func.count(), CredentialChange.kind)
        .where(CredentialChange.election_id == election.id)
        .group_by(CredentialChange.kind)
    )
    return DeliverySummary(
        title=election.title,
        state=election.state,
        time_zone=election.time_zone,
        notice_counts=NoticeCounts(**{status: count for count, status in notice_counts}),
        retryable_count=session.execute(notices.where(IS_RETRYABLE)).scalar_one(),
        credential_changes=CredentialChangeCounts(**{kind: count for count, kind in change_counts}),
    )


def fetch_notice_page(
    session: Session,
    election: Election,
    status: NoticeStatus | None,
    search: str,
    paging: PageRequest,
) -> Page[NoticeItem]:
    """Return the notices that need attention first, then the others; newest first in both."""
    statement = select(Notice).where(
        Notice.election_id == election.id,
        build_word_search(search, Notice.search_text),
    )
    return fetch_page(
        session,
        statement if status is None else statement.where(Notice.status == status),
        paging,
        order_by=[Notice.needs_attention, Notice.sequence],
        descending=True,
        build_item=lambda row: NoticeItem.model_validate(row[0]),
    )


def get_notice(session: Session, election: Election, notice_id: UUID) -> Notice:
    notice = session.get(Notice, notice_id)
    if notice is None or notice.election_id != election.id:
        raise NotFoundError("Notice")
    return notice


def dismiss_notice(session: Session, actor: Actor, election: Election, notice_id: UUID) -> None:
    notice = get_notice(session, election, notice_id)
    if notice.needs_attention:
        notice.is_resolved = True
    details = {"electionId": election.id, "noticeId": notice.id}
    append_audit_entry(session, actor, DeliveryAction.NOTICE_DISMISSED, details)
    publish_event(session, actor.organisation_id, EventKind.NOTICES_CHANGED, election.id)


def retry_failed_notices(session: Session, actor: Actor, election: Election) -> int:
    """Queue the notices that failed, or bounced as `REFUSED`, again."""
    result = session.connection().execute(
        update(Notice)
        .where(Notice.election_id == election.id, IS_RETRYABLE)
        .values(
            status=NoticeStatus.QUEUED,
            failure_reason=None,
            attempt_count=0,
            next_attempt_at=func.now(),
        )
    )
    wake_sender(session)
    details = {"electionId": election.id, "count": result.rowcount}
    append_audit_entry(session, actor, DeliveryAction.NOTICES_RETRIED, details)
    publish_event(session, actor.organisation_id, EventKind.NOTICES_CHANGED, election.id)
    return result.rowcount
