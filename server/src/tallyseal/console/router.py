from fastapi import APIRouter

from tallyseal.access.dependencies import Organiser, OrganiserOrObserver
from tallyseal.console.schemas import ConsoleBadges, ElectionOverview, ElectionSummary
from tallyseal.console.service import build_overview, count_badges, list_summaries
from tallyseal.core.database import DatabaseSession
from tallyseal.core.paging import Page, Paging
from tallyseal.elections.dependencies import ReadableElection

router = APIRouter(tags=["console"])


@router.get("/elections")
def list_elections(
    session: DatabaseSession, actor: OrganiserOrObserver, paging: Paging
) -> Page[ElectionSummary]:
    """List the organisation's elections, grouped by state. Observers get no drafts."""
    return list_summaries(session, actor, paging)


@router.get("/elections/{election_id}/overview")  # noqa: FAST003 - `ReadableElection` reads it
def get_election_overview(session: DatabaseSession, election: ReadableElection) -> ElectionOverview:
    return build_overview(session, election)


@router.get("/console/badges")
def get_console_badges(session: DatabaseSession, actor: Organiser) -> ConsoleBadges:
    return count_badges(session, actor)
