from fastapi import APIRouter

from tallyseal.access.dependencies import Organiser, OrganiserOrObserver
from tallyseal.certificates.service import list_tie_settlements
from tallyseal.core.csv_export import CsvResponse
from tallyseal.core.database import DatabaseSession
from tallyseal.core.paging import Page, Paging, Search
from tallyseal.documents.response import PdfResponse
from tallyseal.elections.dependencies import OrganiserElection, ReadableElection
from tallyseal.reports import participants
from tallyseal.reports.pdf import render_report
from tallyseal.reports.schemas import Participant
from tallyseal.reports.totals import generate_totals_table
from tallyseal.results.stored_record import SealedResult

router = APIRouter(prefix="/elections/{election_id}", tags=["reports"])


@router.get("/participants")
def list_participants(
    session: DatabaseSession, election: OrganiserElection, paging: Paging, search: Search = ""
) -> Page[Participant]:
    """List who voted, in name order. Answers `record_not_published` until close."""
    return participants.list_participants(session, election, search, paging)


@router.get("/participants.csv", response_class=CsvResponse)
def export_participants(
    session: DatabaseSession, actor: Organiser, election: OrganiserElection
) -> CsvResponse:
    query = participants.select_participants(session, election)
    rows = participants.generate_participant_rows(query, actor.organisation.locale)
    return CsvResponse("who-voted.csv", rows)


@router.get("/totals.csv", response_class=CsvResponse)
def export_totals(
    session: DatabaseSession, actor: OrganiserOrObserver, election: ReadableElection
) -> CsvResponse:
    result = SealedResult(session, election)
    settlements = list_tie_settlements(session, election.id)
    rows = generate_totals_table(actor.organisation.locale, result, settlements)
    return CsvResponse("totals.csv", rows)


@router.get("/report.pdf", response_class=PdfResponse)
def download_report(
    session: DatabaseSession, actor: OrganiserOrObserver, election: ReadableElection
) -> PdfResponse:
    result = SealedResult(session, election)
    settlements = list_tie_settlements(session, election.id)
    return PdfResponse("report.pdf", render_report(actor.organisation.locale, result, settlements))
