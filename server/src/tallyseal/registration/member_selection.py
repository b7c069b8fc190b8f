"""Shows which directory members can join a roll, and adds a selection of them."""

from http import HTTPStatus
from uuid import UUID

from sqlalchemy import ColumnElement, func, select, true
from sqlalchemy.orm import Session

from tallyseal.access.dependencies import Actor
from tallyseal.core.database import disable_nested_loops
from tallyseal.core.errors import ApiError
from tallyseal.core.paging import Page, PageRequest, fetch_page
from tallyseal.core.search import build_word_search
from tallyseal.directory.changes import lock_directory
from tallyseal.directory.errors import DirectoryError
from tallyseal.directory.filters import MemberFilter, build_filter_condition
from tallyseal.directory.listing import MEMBER_ORDER, SUMMARY_COLUMNS
from tallyseal.directory.models import Member
from tallyseal.directory.schemas import MemberSummary
from tallyseal.registration import member_roll
from tallyseal.registration.models import Registrant
from tallyseal.registration.review import IS_PENDING
from tallyseal.registration.roll_lock import lock_roll
from tallyseal.registration.schemas import (
    AddedVoters,
    AddVotersRequest,
    ChosenMembers,
    FilteredMembers,
    RollMember,
    SelectionCounts,
)


def fetch_roll_member_page(
    session: Session,
    actor: Actor,
    election_id: UUID,
    member_filter: MemberFilter | None,
    search: str,
    paging: PageRequest,
) -> Page[RollMember]:
    page = fetch_page(
        session,
        select(*SUMMARY_COLUMNS).where(
            _build_scope(actor, member_filter), build_word_search(search, Member.search_text)
        ),
        paging,
        order_by=MEMBER_ORDER,
        build_item=MemberSummary.model_validate,
    )
    is_on_page = Member.id.in_([member.id for member in page.items])
    addable_ids = set(
        session.scalars(select(Member.id).where(is_on_page, _build_addable_condition(election_id)))
    )
    items = [RollMember(**dict(item), is_addable=item.id in addable_ids) for item in page.items]
    return Page(items=items, next_cursor=page.next_cursor)


def count_selection(
    session: Session, actor: Actor, election_id: UUID, member_filter: MemberFilter | None
) -> SelectionCounts:
    disable_nested_loops(session)
    scope = _build_scope(actor, member_filter)
    return SelectionCounts(
        member_count=session.execute(select(func.count()).where(scope)).scalar_one(),
        addable_count=_count_addable(session, election_id, scope),
    )


def add_selection(
    session: Session, actor: Actor, election_id: UUID, request: AddVotersRequest
) -> AddedVoters:
    """Raise if a selection that does not name its members differs from `expected_count`."""
    lock_directory(session, actor.organisation_id)
    lock_roll(session, election_id)
    disable_nested_loops(session)
    selection = request.selection
    member_filter = selection.filter if isinstance(selection, FilteredMembers) else None
    scope = _build_scope(actor, member_filter)
    if isinstance(selection, ChosenMembers):
        scope &= Member.id.in_(selection.member_ids)
    elif (addable_count := _count_addable(session, election_id, scope)) != request.expected_count:
        raise ApiError(
            HTTPStatus.CONFLICT,
            DirectoryError.MEMBER_SELECTION_CHANGED,
            f"The selection adds {addable_count} voters, not {request.expected_count}",
        )
    member_ids = select(Member.id).where(scope).correlate(None)
    return member_roll.add_voters(session, actor, election_id, member_ids)


def _build_scope(actor: Actor, member_filter: MemberFilter | None) -> ColumnElement[bool]:
    is_match = (
        build_filter_condition(actor.organisation, member_filter) if member_filter else true()
    )
    return (Member.organisation_id == actor.organisation_id) & is_match


def _build_addable_condition(election_id: UUID) -> ColumnElement[bool]:
    is_reviewed = member_roll.has_registrant(
        election_id, (Registrant.email == Member.email) & ~IS_PENDING
    )
    return member_roll.build_eligibility_condition(election_id) & ~is_reviewed


def _count_addable(session: Session, election_id: UUID, scope: ColumnElement[bool]) -> int:
    statement = select(func.count(Member.id)).where(scope, _build_addable_condition(election_id))
    return session.execute(statement).scalar_one()
