from fastapi import APIRouter

from tallyseal.access.dependencies import Organiser
from tallyseal.core.database import DatabaseSession
from tallyseal.core.paging import Page, Paging, Search
from tallyseal.directory.filters import FilterQuery
from tallyseal.elections.dependencies import OrganiserElection
from tallyseal.registration import member_selection
from tallyseal.registration.schemas import (
    AddedVoters,
    AddVotersRequest,
    RollMember,
    SelectionCounts,
)

router = APIRouter(prefix="/elections/{election_id}")


@router.get("/directory-members")
def list_roll_members(
    session: DatabaseSession,
    actor: Organiser,
    election: OrganiserElection,
    member_filter: FilterQuery,
    paging: Paging,
    search: Search = "",
) -> Page[RollMember]:
    return member_selection.fetch_roll_member_page(
        session, actor, election.id, member_filter, search, paging
    )


@router.get("/directory-member-counts")
def count_roll_members(
    session: DatabaseSession,
    actor: Organiser,
    election: OrganiserElection,
    member_filter: FilterQuery,
) -> SelectionCounts:
    return member_selection.count_selection(session, actor, election.id, member_filter)


@router.post("/voters")
def add_voters(
    session: DatabaseSession, actor: Organiser, election: OrganiserElection, body: AddVotersRequest
) -> AddedVoters:
    return member_selection.add_selection(session, actor, election.id, body)
