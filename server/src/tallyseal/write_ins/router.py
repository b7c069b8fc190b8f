from uuid import UUID

from fastapi import APIRouter

from tallyseal.access.dependencies import Organiser
from tallyseal.core.database import DatabaseSession
from tallyseal.core.paging import Page, Paging, Search
from tallyseal.elections.dependencies import OrganiserElection
from tallyseal.write_ins import moderation
from tallyseal.write_ins.models import WriteInStatus
from tallyseal.write_ins.schemas import WriteInItem, WriteInRejection, WriteInSummary

router = APIRouter(prefix="/elections/{election_id}/write-ins", tags=["write-ins"])


@router.get("")
def list_write_ins(
    session: DatabaseSession,
    election: OrganiserElection,
    paging: Paging,
    status: WriteInStatus | None = None,
    search: Search = "",
) -> Page[WriteInItem]:
    return moderation.list_write_ins(session, election.id, status, search, paging)


@router.get("/summary")
def get_write_in_summary(session: DatabaseSession, election: OrganiserElection) -> WriteInSummary:
    return moderation.summarise_write_ins(session, election)


@router.post("/{write_in_id}/approve")
def approve_write_in(
    session: DatabaseSession, actor: Organiser, election_id: UUID, write_in_id: UUID
) -> WriteInItem:
    return moderation.approve_write_in(session, actor, election_id, write_in_id)


@router.post("/{write_in_id}/reject")
def reject_write_in(
    session: DatabaseSession,
    actor: Organiser,
    election_id: UUID,
    write_in_id: UUID,
    rejection: WriteInRejection,
) -> WriteInItem:
    return moderation.reject_write_in(session, actor, election_id, write_in_id, rejection.reason)
