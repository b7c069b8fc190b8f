from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Path
from fastapi.responses import StreamingResponse

from tallyseal.core.database import DatabaseSession
from tallyseal.core.downloads import build_attachment_headers
from tallyseal.core.errors import NotFoundError
from tallyseal.elections.dependencies import ReadableElection
from tallyseal.protocol.record import BallotsPage, ProofsPage, RecordClosing, RecordHeader, RollPage
from tallyseal.records import service
from tallyseal.records.schemas import ElectionResults
from tallyseal.results.stored_record import get_record, parse_closing

router = APIRouter(prefix="/elections/{election_id}", tags=["records"])


class RecordResponse(StreamingResponse):
    media_type = "application/x-ndjson"


def _get_closing(session: DatabaseSession, election_id: UUID) -> RecordClosing:
    return parse_closing(get_record(session, service.get_published_election(session, election_id)))


def _require_page(page_index: int, page_count: int) -> None:
    if page_index >= page_count:
        raise NotFoundError("Page")


Closing = Annotated[RecordClosing, Depends(_get_closing)]
PageIndex = Annotated[int, Path(ge=0)]


@router.get("/results")
def get_results(session: DatabaseSession, election: ReadableElection) -> ElectionResults:
    return service.build_results(session, election)


@router.get("/record")
def get_record_header(session: DatabaseSession, election_id: UUID) -> RecordHeader:
    """Answer `record_not_published`, with `params.state`, until the close is complete."""
    return service.build_header(session, service.get_published_election(session, election_id))


@router.get("/record/roll/{page_index}")
def get_roll_page(
    session: DatabaseSession, election_id: UUID, closing: Closing, page_index: PageIndex
) -> RollPage:
    _require_page(page_index, closing.roll_page_count)
    return service.read_roll_page(session, election_id, page_index)


@router.get("/record/ballots/{page_index}")
def get_ballots_page(
    session: DatabaseSession, election_id: UUID, closing: Closing, page_index: PageIndex
) -> BallotsPage:
    _require_page(page_index, closing.ballot_page_count)
    return service.read_ballots_page(session, election_id, page_index)


@router.get("/record/proofs/{page_index}")
def get_proofs_page(
    session: DatabaseSession, election_id: UUID, closing: Closing, page_index: PageIndex
) -> ProofsPage:
    _require_page(page_index, closing.ballot_page_count)
    return service.read_proofs_page(session, election_id, page_index)


@router.get("/record/download", response_class=RecordResponse)
def download_record(session: DatabaseSession, election_id: UUID) -> RecordResponse:
    header = service.build_header(session, service.get_published_election(session, election_id))
    return RecordResponse(
        service.stream_record(election_id, header),
        headers=build_attachment_headers(f"record-{election_id}.ndjson"),
    )
