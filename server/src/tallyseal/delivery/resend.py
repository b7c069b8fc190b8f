"""Sends a notice again at an organiser's request, optionally to a corrected address."""

from http import HTTPStatus
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from tallyseal.access.dependencies import Actor
from tallyseal.audit.chain import AuditAction, append_audit_entry
from tallyseal.core.errors import ApiError
from tallyseal.delivery.audit_actions import DeliveryAction
from tallyseal.delivery.errors import DeliveryError
from tallyseal.delivery.monitor import get_notice
from tallyseal.delivery.schemas import ResendOptions
from tallyseal.elections.models import PUBLISHED_STATES_BEFORE_CLOSE, Election
from tallyseal.live.events import EventKind, publish_event
from tallyseal.notices.models import Notice, NoticeKind, NoticeStatus
from tallyseal.notices.queue import queue_notice
from tallyseal.registration.audit_actions import RegistrationAction
from tallyseal.registration.models import CredentialChangeKind, Registrant, RegistrantStatus
from tallyseal.registration.replacement import change_address, replace_credential
from tallyseal.registration.roll_lock import lock_roll

DAILY_RESEND_LIMIT = 3

# These answer one event, or a voter's own request, and would mislead if repeated.
SINGLE_USE_KINDS = (NoticeKind.ADDRESS_CHANGE, NoticeKind.LOST_CODE, NoticeKind.TEST)
# These are useful only to a voter who can still vote.
BALLOT_KINDS = (NoticeKind.CREDENTIAL, NoticeKind.REMINDER)


def build_resend_options(session: Session, election: Election, notice: Notice) -> ResendOptions:
    registrant = find_registrant(session, notice)
    is_active_voter = (
        registrant is not None
        and registrant.status is RegistrantStatus.APPROVED
        and election.state in PUBLISHED_STATES_BEFORE_CLOSE
    )
    can_resend = notice.kind not in SINGLE_USE_KINDS and (
        is_active_voter or notice.kind not in BALLOT_KINDS
    )
    return ResendOptions(
        email=registrant.email if registrant else notice.recipient,
        can_resend=can_resend,
        can_change_address=can_resend and is_active_voter,
        remaining_resend_count=max(
            0, DAILY_RESEND_LIMIT - count_resends(session, election, notice)
        ),
    )


def find_registrant(session: Session, notice: Notice) -> Registrant | None:
    return session.get(Registrant, notice.registrant_id) if notice.registrant_id else None


def count_resends(session: Session, election: Election, notice: Notice) -> int:
    """Count the resends to this person, at any address, since midnight in the election's zone."""
    is_same_person = (
        Notice.registrant_id == notice.registrant_id
        if notice.registrant_id
        else Notice.recipient == notice.recipient
    )
    statement = select(func.count()).where(
        Notice.election_id == election.id,
        Notice.is_resend,
        Notice.created_at >= func.date_trunc("day", func.now(), election.time_zone),
        is_same_person,
    )
    return session.execute(statement).scalar_one()


def resend_notice(
    session: Session, actor: Actor, election: Election, notice_id: UUID, email: str | None
) -> None:
    """The caller holds the election's row lock, which makes the daily limit exact."""
    notice = get_notice(session, election, notice_id)
    options = build_resend_options(session, election, notice)
    new_email = None if email == options.email else email
    require_resendable(options, changes_address=new_email is not None)

    registrant = find_registrant(session, notice)
    action: AuditAction = DeliveryAction.NOTICE_RESENT
    if registrant is not None and new_email is not None:
        lock_roll(session, election.id)
        new_notice = change_address(session, registrant, new_email)
        action = RegistrationAction.VOTER_ADDRESS_CHANGED
        if notice.kind is NoticeKind.AMENDMENT:
            queue_copy(session, notice, new_email)
    elif registrant is not None and notice.kind is NoticeKind.CREDENTIAL:
        lock_roll(session, election.id)
        new_notice = replace_credential(session, registrant, CredentialChangeKind.RESEND)
    else:
        new_notice = queue_copy(session, notice, options.email)
    new_notice.is_resend = True
    notice.is_resolved = True
    if notice.status is NoticeStatus.QUEUED:
        notice.status = NoticeStatus.CANCELLED

    details = {
        "electionId": election.id,
        "noticeId": notice.id,
        "registrantId": notice.registrant_id,
    }
    append_audit_entry(session, actor, action, details)
    publish_event(session, actor.organisation_id, EventKind.NOTICES_CHANGED, election.id)


def require_resendable(options: ResendOptions, *, changes_address: bool) -> None:
    if not options.can_resend:
        raise ApiError(
            HTTPStatus.CONFLICT, DeliveryError.NOTICE_NOT_RESENDABLE, "The notice cannot be resent"
        )
    if changes_address and not options.can_change_address:
        raise ApiError(
            HTTPStatus.CONFLICT,
            DeliveryError.ADDRESS_NOT_EDITABLE,
            "Only the address of an approved voter can change, and only before close",
        )
    if options.remaining_resend_count == 0:
        raise ApiError(
            HTTPStatus.TOO_MANY_REQUESTS,
            DeliveryError.RESEND_LIMIT_REACHED,
            f"At most {DAILY_RESEND_LIMIT} resends per recipient per day",
            {"limit": DAILY_RESEND_LIMIT},
        )


def queue_copy(session: Session, notice: Notice, recipient: str) -> Notice:
    return queue_notice(
        session,
        notice.kind,
        recipient=recipient,
        name=notice.recipient_name,
        locale=notice.locale,
        organisation_id=notice.organisation_id,
        election_id=notice.election_id,
        account_id=notice.account_id,
        registrant_id=notice.registrant_id,
        params=notice.params,
    )
