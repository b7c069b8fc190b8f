"""Adds directory members to a roll as approved voters, in a fixed number of statements."""

from uuid import UUID

from sqlalchemy import ColumnElement, Select, exists, func, insert, literal, select, update
from sqlalchemy.orm import Session

from tallyseal.access.dependencies import Actor
from tallyseal.core.database import discard_cached_plans
from tallyseal.directory.models import Member
from tallyseal.elections.models import Election
from tallyseal.registration.audit_actions import RegistrationAction
from tallyseal.registration.credentials import build_placeholder_hash
from tallyseal.registration.models import Registrant, RegistrantAlias, RegistrantStatus
from tallyseal.registration.notices import IS_ON_ROLL
from tallyseal.registration.review import (
    IS_PENDING,
    approve_matching,
    queue_new_credentials,
    record_roll_change,
)
from tallyseal.registration.roll_lock import (
    get_next_position,
    get_next_roll_index,
    lock_roll,
    require_capacity,
)
from tallyseal.registration.schemas import AddedVoters


def add_voters(
    session: Session, actor: Actor, election_id: UUID, member_ids: Select[UUID]
) -> AddedVoters:
    """Approve the members that `member_ids` selects, for an election of `actor`'s organisation.

    A member's pending registration is approved. A member is skipped if they were rejected or
    removed, or are already on the roll, also under another address.
    """
    election = lock_roll(session, election_id)
    discard_cached_plans(session)
    is_selected = (Member.organisation_id == actor.organisation_id) & Member.id.in_(member_ids)
    selected_count = session.execute(select(func.count()).where(is_selected)).scalar_one()
    is_eligible = is_selected & build_eligibility_condition(election.id)

    added_count = approve_pending_members(session, election, is_eligible)

    first_index = get_next_roll_index(session, election.id)
    is_new = is_eligible & ~has_registrant(election.id, Registrant.email == Member.email)
    added_count += insert_voters(session, actor, election.id, is_new, first_index)
    queue_new_credentials(session, election, first_index)

    action = RegistrationAction.VOTERS_ADDED
    record_roll_change(session, actor, election, action, {"count": added_count})
    return AddedVoters(added_count=added_count, skipped_count=selected_count - added_count)


def build_eligibility_condition(election_id: UUID) -> ColumnElement[bool]:
    """Match members who were not added before, also under another address or by their number."""
    has_same_number = Registrant.membership_key == func.lower(Member.membership_no)
    was_added = has_registrant(election_id, Registrant.member_id == Member.id)
    has_alias = (RegistrantAlias.registrant_id == Registrant.id) & (
        RegistrantAlias.email == Member.email
    )
    return (
        ~was_added
        & ~has_registrant(election_id, IS_ON_ROLL & has_same_number)
        & ~has_registrant(election_id, ~IS_PENDING & has_alias)
    )


def has_registrant(election_id: UUID, condition: ColumnElement[bool]) -> ColumnElement[bool]:
    return exists().where(Registrant.election_id == election_id, condition).correlate(Member)


def approve_pending_members(
    session: Session, election: Election, condition: ColumnElement[bool]
) -> int:
    """Approve the pending registrants whose address is that of a member who meets `condition`."""
    members = select(Member).where(condition).subquery()
    session.connection().execute(
        update(Registrant)
        .where(
            Registrant.election_id == election.id, IS_PENDING, Registrant.email == members.c.email
        )
        # Anyone can register under a member's address, so the directory's details prevail.
        .values(
            member_id=members.c.id,
            name=members.c.name,
            membership_key=func.lower(members.c.membership_no),
        )
    )
    return approve_matching(session, election, IS_PENDING & Registrant.member_id.is_not(None))


def insert_voters(
    session: Session,
    actor: Actor,
    election_id: UUID,
    condition: ColumnElement[bool],
    first_index: int,
) -> int:
    first_position = get_next_position(session, election_id)
    offset = func.row_number().over(order_by=(Member.name, Member.id)) - 1
    columns = {
        Registrant.organisation_id: Member.organisation_id,
        Registrant.election_id: literal(election_id),
        Registrant.member_id: Member.id,
        Registrant.position: offset + first_position,
        Registrant.email: Member.email,
        Registrant.name: Member.name,
        Registrant.locale: func.coalesce(Member.locale, actor.organisation.locale.value),
        Registrant.membership_key: func.lower(Member.membership_no),
        Registrant.status: literal(RegistrantStatus.APPROVED.value),
        Registrant.roll_index: offset + first_index,
        Registrant.credential_hash: build_placeholder_hash(),
    }
    rows = select(*columns.values()).where(condition)
    statement = insert(Registrant).from_select(list(columns), rows)
    result = session.connection().execute(statement.execution_options(preserve_rowcount=True))
    require_capacity(first_position + result.rowcount)
    return result.rowcount
