"""The moderation queue. A decision is final, and none can be made after close."""

from collections import Counter
from http import HTTPStatus
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from tallyseal.access.dependencies import Actor, get_scoped
from tallyseal.audit.chain import append_audit_entry
from tallyseal.core.errors import ApiError, NotFoundError
from tallyseal.core.paging import Page, PageRequest, fetch_page
from tallyseal.core.search import build_folded_text, build_word_search
from tallyseal.elections.models import PUBLISHED_STATES_BEFORE_CLOSE, Election, Office
from tallyseal.elections.schemas import MAX_CANDIDATE_COUNT
from tallyseal.live.events import EventKind, publish_event
from tallyseal.participation.sealed import get_sealed_configuration
from tallyseal.participation.service import require_not_closed
from tallyseal.protocol.configuration import MAX_OPTION_COUNT
from tallyseal.write_ins.audit_actions import WriteInAction
from tallyseal.write_ins.ballot_options import list_approved_write_ins
from tallyseal.write_ins.errors import WriteInError
from tallyseal.write_ins.models import WriteIn, WriteInStatus
from tallyseal.write_ins.schemas import WriteInItem, WriteInSummary


def list_write_ins(
    session: Session,
    election_id: UUID,
    status: WriteInStatus | None,
    search: str,
    paging: PageRequest,
) -> Page[WriteInItem]:
    """Return the names by office, then alphabetically."""
    matches_search = build_word_search(search, build_folded_text(WriteIn.name))
    statement = (
        select(WriteIn, Office.title)
        .join(Office)
        .where(WriteIn.election_id == election_id, matches_search)
    )
    if status is not None:
        statement = statement.where(WriteIn.status == status)
    return fetch_page(
        session,
        statement,
        paging,
        order_by=[Office.position, WriteIn.normalized_name],
        build_item=lambda row: _build_item(row.WriteIn, row.title),
    )


def summarise_write_ins(session: Session, election: Election) -> WriteInSummary:
    rows = session.execute(
        select(WriteIn.status, func.count())
        .filter_by(election_id=election.id)
        .group_by(WriteIn.status)
    )
    counts = Counter(dict(rows.all()))
    return WriteInSummary(
        pending_count=counts[WriteInStatus.PENDING],
        approved_count=counts[WriteInStatus.APPROVED],
        rejected_count=counts[WriteInStatus.REJECTED],
        is_moderation_open=election.state in PUBLISHED_STATES_BEFORE_CLOSE,
    )


def approve_write_in(
    session: Session, actor: Actor, election_id: UUID, write_in_id: UUID
) -> WriteInItem:
    election, write_in = _lock_pending_write_in(session, actor, election_id, write_in_id)
    _require_free_option(session, election, write_in.office_id)
    write_in.status = WriteInStatus.APPROVED
    return _record_decision(session, actor, write_in, WriteInAction.APPROVED)


def reject_write_in(
    session: Session, actor: Actor, election_id: UUID, write_in_id: UUID, reason: str
) -> WriteInItem:
    _, write_in = _lock_pending_write_in(session, actor, election_id, write_in_id)
    write_in.status = WriteInStatus.REJECTED
    write_in.rejection_reason = reason
    return _record_decision(session, actor, write_in, WriteInAction.REJECTED)


def _lock_pending_write_in(
    session: Session, actor: Actor, election_id: UUID, write_in_id: UUID
) -> tuple[Election, WriteIn]:
    # The election's lock serialises decisions, and with them the check of the option limits.
    election = get_scoped(session, actor, Election, election_id, for_update=True)
    write_in = session.scalar(select(WriteIn).filter_by(id=write_in_id, election_id=election_id))
    if write_in is None:
        raise NotFoundError("WriteIn")
    require_not_closed(session, election_id)
    if write_in.status is not WriteInStatus.PENDING:
        raise ApiError(
            HTTPStatus.CONFLICT,
            WriteInError.WRITE_IN_ALREADY_MODERATED,
            f"The write-in is already {write_in.status}",
        )
    return election, write_in


def _require_free_option(session: Session, election: Election, office_id: UUID) -> None:
    offices = get_sealed_configuration(election).configuration.offices
    option_counts = Counter({office.id: len(office.listed_option_ids) for office in offices})
    option_counts.update(item.office_id for item in list_approved_write_ins(session, election.id))
    if option_counts[office_id] >= MAX_CANDIDATE_COUNT or option_counts.total() >= MAX_OPTION_COUNT:
        raise ApiError(
            HTTPStatus.CONFLICT,
            WriteInError.WRITE_IN_LIMIT_REACHED,
            f"An office holds at most {MAX_CANDIDATE_COUNT} candidates, "
            f"and a ballot {MAX_OPTION_COUNT} options",
            {"officeLimit": MAX_CANDIDATE_COUNT, "ballotLimit": MAX_OPTION_COUNT},
        )


def _record_decision(
    session: Session, actor: Actor, write_in: WriteIn, action: WriteInAction
) -> WriteInItem:
    details = {
        "electionId": write_in.election_id,
        "officeId": write_in.office_id,
        "writeInId": write_in.id,
    }
    append_audit_entry(session, actor, action, details)
    publish_event(session, actor.organisation_id, EventKind.WRITE_INS_CHANGED, write_in.election_id)
    return _build_item(write_in, session.get_one(Office, write_in.office_id).title)


def _build_item(write_in: WriteIn, office_title: str) -> WriteInItem:
    return WriteInItem(
        id=write_in.id,
        office_id=write_in.office_id,
        office_title=office_title,
        option_id=write_in.option_id,
        name=write_in.name,
        status=write_in.status,
        rejection_reason=write_in.rejection_reason,
    )
