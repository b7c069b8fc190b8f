from collections.abc import Iterable
from http import HTTPStatus
from typing import Any
from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.orm import Session

from tallyseal.access.dependencies import Actor
from tallyseal.audit.chain import append_audit_entry
from tallyseal.certificates.audit_actions import CertificateAction
from tallyseal.certificates.errors import CertificateError
from tallyseal.certificates.models import Certificate, TieSettlement
from tallyseal.certificates.pdf import render_certificate
from tallyseal.certificates.schemas import CertificateItem, TieSettlementRequest
from tallyseal.core.database import get_database_time
from tallyseal.core.errors import ApiError, NotFoundError
from tallyseal.core.inputs import Locale
from tallyseal.core.paging import Page, PageRequest, fetch_page
from tallyseal.elections.models import Election, Office
from tallyseal.live.events import EventKind, publish_event
from tallyseal.notices.models import NoticeKind
from tallyseal.participation.team import announce_transition
from tallyseal.protocol.codes import generate_code, normalize_code
from tallyseal.protocol.record import RecordCertificate, RecordTieSettlement
from tallyseal.registration.notices import queue_roll_notices
from tallyseal.results.stored_record import SealedResult

# Two fewer than a credential, so that nobody mistakes one for the other.
VERIFY_CODE_LENGTH = 10


def certify_election(session: Session, election: Election) -> None:
    """Issue the certificates and mail the result. The caller locks `election`, which is tallied."""
    result = SealedResult(session, election)
    for office in result.tally.offices:
        _issue_certificates(session, result, office.office_id, office.elected_option_ids)
    election.certified_at = get_database_time(session)
    if election.organisation_id is not None:
        queue_roll_notices(session, election, NoticeKind.RESULT)
    certificate_count = sum(len(office.elected_option_ids) for office in result.tally.offices)
    announce_transition(
        session,
        election,
        CertificateAction.CERTIFIED,
        EventKind.RESULT_PUBLISHED,
        {"certificateCount": certificate_count},
    )


def settle_tie(
    session: Session, actor: Actor, election: Election, request: TieSettlementRequest
) -> RecordTieSettlement:
    """Record a settlement, once, and issue its certificates. The caller locks `election`."""
    result = SealedResult(session, election)
    offices = {office.office_id: office for office in result.tally.offices}
    office = offices.get(request.office_id)
    if office is None or office.tied_seat_count == 0:
        raise ApiError(HTTPStatus.CONFLICT, CertificateError.NO_TIE, "The office has no tie")
    if session.get(TieSettlement, (election.id, office.office_id)) is not None:
        raise ApiError(
            HTTPStatus.CONFLICT, CertificateError.TIE_ALREADY_SETTLED, "The tie is already settled"
        )
    elected_ids = sorted(set(request.elected_option_ids))
    are_all_tied = set(elected_ids).issubset(office.tied_option_ids)
    if len(elected_ids) != office.tied_seat_count or not are_all_tied:
        raise ApiError(
            HTTPStatus.UNPROCESSABLE_ENTITY,
            CertificateError.INVALID_TIE_SELECTION,
            f"electedOptionIds must hold exactly {office.tied_seat_count} of the tied options",
            {"count": office.tied_seat_count},
        )

    settlement = TieSettlement(
        election_id=election.id,
        office_id=office.office_id,
        elected_option_ids=elected_ids,
        statement=request.statement,
    )
    session.add(settlement)
    _issue_certificates(session, result, office.office_id, elected_ids)
    details = {"electionId": election.id, "officeId": office.office_id, "optionIds": elected_ids}
    append_audit_entry(session, actor, CertificateAction.TIE_SETTLED, details)
    publish_event(session, actor.organisation_id, EventKind.ELECTION_CHANGED, election.id)
    return RecordTieSettlement.model_validate(settlement)


def find_certificate(session: Session, verify_code: str) -> CertificateItem:
    statement = _select_certificates().where(Certificate.verify_code == normalize_code(verify_code))
    row = session.execute(statement).first()
    if row is None:
        raise ApiError(
            HTTPStatus.NOT_FOUND,
            CertificateError.UNKNOWN_VERIFY_CODE,
            "No certificate has this code",
        )
    return CertificateItem.model_validate(row)


def list_certificates(
    session: Session, election_id: UUID, paging: PageRequest
) -> Page[CertificateItem]:
    return fetch_page(
        session,
        _select_certificates().where(Certificate.election_id == election_id),
        paging,
        order_by=[Office.position, Certificate.holder_name, Certificate.id],
        build_item=CertificateItem.model_validate,
    )


def build_certificate_pdf(
    session: Session, election: Election, certificate_id: UUID, locale: Locale
) -> bytes:
    row = session.execute(
        _select_certificates().where(
            Certificate.id == certificate_id, Certificate.election_id == election.id
        )
    ).first()
    if row is None:
        raise NotFoundError("Certificate")
    certificate = CertificateItem.model_validate(row)
    settlement = session.get(TieSettlement, (election.id, certificate.office_id))
    tie_statement = None
    if settlement is not None and certificate.option_id in settlement.elected_option_ids:
        tie_statement = settlement.statement
    return render_certificate(locale, SealedResult(session, election), certificate, tie_statement)


def list_record_certificates(session: Session, election_id: UUID) -> list[RecordCertificate]:
    rows = session.scalars(
        select(Certificate).filter_by(election_id=election_id).order_by(Certificate.verify_code)
    )
    return [RecordCertificate.model_validate(row) for row in rows]


def list_tie_settlements(session: Session, election_id: UUID) -> list[RecordTieSettlement]:
    rows = session.scalars(
        select(TieSettlement).filter_by(election_id=election_id).order_by(TieSettlement.settled_at)
    )
    return [RecordTieSettlement.model_validate(row) for row in rows]


def _select_certificates() -> Select[*tuple[Any, ...]]:
    return select(Certificate.__table__, Office.title.label("office_title")).join(Office)


def _issue_certificates(
    session: Session, result: SealedResult, office_id: UUID, option_ids: Iterable[str]
) -> None:
    session.add_all(
        Certificate(
            election_id=result.configuration.election_id,
            office_id=office_id,
            option_id=option_id,
            holder_name=result.option_names[option_id],
            verify_code=generate_code(VERIFY_CODE_LENGTH),
        )
        for option_id in option_ids
    )
