from http import HTTPStatus

from fastapi import APIRouter

from tallyseal.access.dependencies import Organiser
from tallyseal.core.database import DatabaseSession
from tallyseal.elections.dependencies import LockedElection, OrganiserElection
from tallyseal.publication.schemas import PublicationRequest, PublicationSummary, PublishedElection
from tallyseal.publication.service import discard_draft, publish_draft, summarise_publication

router = APIRouter(prefix="/elections/{election_id}", tags=["elections"])


@router.get("/publication-summary")
def get_publication_summary(
    session: DatabaseSession, election: OrganiserElection
) -> PublicationSummary:
    """Validate the draft without publishing it."""
    return summarise_publication(session, election)


@router.post("/publish")
def publish_election(
    session: DatabaseSession, actor: Organiser, election: LockedElection, body: PublicationRequest
) -> PublishedElection:
    """Freeze the draft at `revision`. An invalid draft is refused with its first problem."""
    publish_draft(session, actor, election, body.revision)
    return PublishedElection.model_validate(election)


@router.delete("/draft", status_code=HTTPStatus.NO_CONTENT)
def delete_draft(session: DatabaseSession, actor: Organiser, election: LockedElection) -> None:
    discard_draft(session, actor, election)
