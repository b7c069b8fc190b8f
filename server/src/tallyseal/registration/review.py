"""An organiser's decisions about registrants: approval, rejection and removal."""

from collections.abc import Mapping
from http import HTTPStatus
from uuid import UUID

from sqlalchemy import ColumnElement, func, select, update
from sqlalchemy.orm import Session

from tallyseal.access.dependencies import Actor
from tallyseal.audit.chain import append_audit_entry
from tallyseal.core.database import disable_nested_loops, discard_cached_plans
from tallyseal.core.errors import ApiError, NotFoundError
from tallyseal.directory.changes import lock_directory
from tallyseal.directory.models import Member
from tallyseal.elections.models import Election, ElectionState
from tallyseal.live.events import EventKind, publish_event
from tallyseal.notices.models import NoticeKind
from tallyseal.registration.aliases import build_uniqueness_condition
from tallyseal.registration.audit_actions import RegistrationAction
from tallyseal.registration.credentials import build_placeholder_hash
from tallyseal.registration.errors import RegistrationError
from tallyseal.registration.models import Registrant, RegistrantStatus
from tallyseal.registration.notices import (
    queue_registrant_notice,
    queue_roll_notices,
    withdraw_notices,
)
from tallyseal.registration.roll_lock import get_next_roll_index, lock_roll
from tallyseal.registration.schemas import ApprovalResult, RemovalReason

IS_PENDING = Registrant.status == RegistrantStatus.PENDING


def approve_registrant(
    session: Session, actor: Actor, election_id: UUID, registrant_id: UUID
) -> None:
    """Approve one registrant. This also reverses a rejection or a removal."""
    lock_directory(session, actor.organisation_id)
    election = lock_roll(session, election_id)
    registrant = get_registrant(session, election, registrant_id)
    if registrant.status is RegistrantStatus.APPROVED:
        raise build_already_reviewed_error()
    count = approve_matching(session, election, Registrant.id == registrant.id)
    details = {"count": count, "registrantId": registrant.id}
    record_roll_change(session, actor, election, RegistrationAction.REGISTRANTS_APPROVED, details)


def reject_registrant(
    session: Session, actor: Actor, election_id: UUID, registrant_id: UUID
) -> None:
    election = lock_roll(session, election_id)
    registrant = get_registrant(session, election, registrant_id)
    if registrant.status is not RegistrantStatus.PENDING:
        raise build_already_reviewed_error()
    count = reject_matching(session, election, Registrant.id == registrant.id)
    details = {"count": count, "registrantId": registrant.id}
    record_roll_change(session, actor, election, RegistrationAction.REGISTRANTS_REJECTED, details)


def approve_pending(
    session: Session, actor: Actor, election_id: UUID, shown_count: int
) -> ApprovalResult:
    """Approve whoever is pending among the first `shown_count` registrants.

    A registrant who shares an address or membership number with another one stays pending.
    """
    lock_directory(session, actor.organisation_id)
    election = lock_roll(session, election_id)
    is_unique = build_uniqueness_condition(election.id)
    is_selected = IS_PENDING & (Registrant.position < shown_count)
    selected_count = session.execute(
        select(func.count()).where(Registrant.election_id == election.id, is_selected)
    ).scalar_one()
    count = approve_matching(session, election, is_selected & is_unique)
    action = RegistrationAction.REGISTRANTS_APPROVED
    record_roll_change(session, actor, election, action, {"count": count})
    return ApprovalResult(count=count, duplicate_count=selected_count - count)


def reject_pending(session: Session, actor: Actor, election_id: UUID, shown_count: int) -> int:
    """Reject whoever is pending among the first `shown_count` registrants."""
    election = lock_roll(session, election_id)
    count = reject_matching(session, election, IS_PENDING & (Registrant.position < shown_count))
    action = RegistrationAction.REGISTRANTS_REJECTED
    record_roll_change(session, actor, election, action, {"count": count})
    return count


def remove_voter(
    session: Session, actor: Actor, election_id: UUID, registrant_id: UUID, reason: RemovalReason
) -> None:
    """Void a voter's credential before voting opens. Their roll index stays unused."""
    election = lock_roll(session, election_id)
    registrant = get_registrant(session, election, registrant_id)
    if election.state is ElectionState.OPEN:
        raise ApiError(
            HTTPStatus.CONFLICT, RegistrationError.ROLL_FINAL, "Approval is final once voting opens"
        )
    require_on_roll(registrant)
    registrant.status = RegistrantStatus.REMOVED
    registrant.credential_hash = None
    withdraw_notices(session, registrant, list(NoticeKind))
    if election.state is ElectionState.PUBLISHED:
        queue_registrant_notice(session, registrant, NoticeKind.REMOVAL)
    details = {"registrantId": registrant.id, "reason": reason}
    record_roll_change(session, actor, election, RegistrationAction.VOTER_REMOVED, details)


def approve_matching(session: Session, election: Election, condition: ColumnElement[bool]) -> int:
    """Approve the registrants that meet `condition`. The caller locks directory and roll."""
    first_index = get_next_roll_index(session, election.id)
    disable_nested_loops(session)
    discard_cached_plans(session)
    is_in_election = Registrant.election_id == election.id
    is_same_person = (Member.organisation_id == election.organisation_id) & (
        Member.email == Registrant.email
    )
    rank = func.row_number().over(order_by=Registrant.position)
    ranks = (
        select(Registrant.id, rank.label("rank"), Member.id.label("member_id"))
        .outerjoin(Member, is_same_person)
        .where(is_in_election, condition)
        .subquery()
    )
    result = session.connection().execute(
        update(Registrant)
        .where(is_in_election, Registrant.id == ranks.c.id)
        .values(
            status=RegistrantStatus.APPROVED,
            roll_index=ranks.c.rank + (first_index - 1),
            credential_hash=build_placeholder_hash(),
            member_id=func.coalesce(Registrant.member_id, ranks.c.member_id),
        )
    )
    queue_new_credentials(session, election, first_index)
    return result.rowcount


def queue_new_credentials(session: Session, election: Election, first_index: int) -> None:
    """Mail the voters from `first_index` on. In a draft they wait for Publish."""
    if election.state is not ElectionState.DRAFT:
        is_new = Registrant.roll_index >= first_index
        queue_roll_notices(session, election, NoticeKind.CREDENTIAL, condition=is_new)


def reject_matching(session: Session, election: Election, condition: ColumnElement[bool]) -> int:
    count = queue_roll_notices(session, election, NoticeKind.REJECTION, condition=condition)
    session.connection().execute(
        update(Registrant)
        .where(Registrant.election_id == election.id, condition)
        .values(status=RegistrantStatus.REJECTED)
    )
    return count


def get_registrant(session: Session, election: Election, registrant_id: UUID) -> Registrant:
    registrant = session.get(Registrant, registrant_id, populate_existing=True)
    if registrant is None or registrant.election_id != election.id:
        raise NotFoundError("Registrant")
    return registrant


def require_on_roll(registrant: Registrant) -> None:
    if registrant.status is not RegistrantStatus.APPROVED:
        raise ApiError(
            HTTPStatus.CONFLICT, RegistrationError.NOT_ON_ROLL, "The registrant is not approved"
        )


def build_already_reviewed_error() -> ApiError:
    return ApiError(
        HTTPStatus.CONFLICT, RegistrationError.ALREADY_REVIEWED, "The registrant is not pending"
    )


def record_roll_change(
    session: Session,
    actor: Actor,
    election: Election,
    action: RegistrationAction,
    details: Mapping[str, object],
) -> None:
    append_audit_entry(session, actor, action, {"electionId": election.id, **details})
    publish_event(session, actor.organisation_id, EventKind.ROLL_CHANGED, election.id)
