from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Path

from tallyseal.access.dependencies import Organiser, OrganiserOrObserver
from tallyseal.certificates import service
from tallyseal.certificates.schemas import CertificateItem, TieSettlementRequest
from tallyseal.core.database import DatabaseSession
from tallyseal.core.paging import Page, Paging
from tallyseal.documents.response import PdfResponse
from tallyseal.elections.dependencies import LockedElection, ReadableElection
from tallyseal.protocol.record import RecordTieSettlement

router = APIRouter(tags=["certificates"])
election_router = APIRouter(prefix="/elections/{election_id}")

VerifyCode = Annotated[str, Path(max_length=64, pattern=r"^[^\x00]*$")]


@router.get("/verify/{verify_code}")
def get_certificate(session: DatabaseSession, verify_code: VerifyCode) -> CertificateItem:
    """Find a certificate's election. The verifier then checks the certificate in its record."""
    return service.find_certificate(session, verify_code)


@election_router.get("/certificates")
def list_certificates(
    session: DatabaseSession, election: ReadableElection, paging: Paging
) -> Page[CertificateItem]:
    return service.list_certificates(session, election.id, paging)


@election_router.get("/certificates/{certificate_id}/pdf", response_class=PdfResponse)
def download_certificate(
    session: DatabaseSession,
    actor: OrganiserOrObserver,
    election: ReadableElection,
    certificate_id: UUID,
) -> PdfResponse:
    locale = actor.organisation.locale
    content = service.build_certificate_pdf(session, election, certificate_id, locale)
    return PdfResponse("certificate.pdf", content)


@election_router.post("/tie-settlements", status_code=HTTPStatus.CREATED)
def settle_tie(
    session: DatabaseSession,
    actor: Organiser,
    election: LockedElection,
    settlement: TieSettlementRequest,
) -> RecordTieSettlement:
    return service.settle_tie(session, actor, election, settlement)


router.include_router(election_router)
