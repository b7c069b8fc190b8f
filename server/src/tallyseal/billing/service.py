from http import HTTPStatus
from typing import Literal
from uuid import UUID

from sqlalchemy import ColumnElement, func, select
from sqlalchemy.orm import Session

from tallyseal.access.dependencies import Actor, get_scoped
from tallyseal.audit.chain import append_audit_entry, append_system_audit_entry
from tallyseal.billing.audit_actions import OfferAction
from tallyseal.billing.errors import BillingError
from tallyseal.billing.models import Offer, OfferStatus
from tallyseal.billing.schemas import OfferInput, OfferView, PlanView
from tallyseal.core.database import get_database_time
from tallyseal.core.errors import ApiError, NotFoundError
from tallyseal.core.models import Base
from tallyseal.core.paging import Page, PageRequest, fetch_page
from tallyseal.elections.models import Election
from tallyseal.live.events import EventKind, publish_event
from tallyseal.registration.models import Registrant, RegistrantStatus

Decision = Literal[OfferStatus.ACCEPTED, OfferStatus.DECLINED]

_DECISION_ACTIONS = {
    OfferStatus.ACCEPTED: OfferAction.ACCEPTED,
    OfferStatus.DECLINED: OfferAction.DECLINED,
}


def prepare_offer(session: Session, organisation_id: UUID, offer_input: OfferInput) -> Offer:
    offer = Offer(organisation_id=organisation_id, **offer_input.model_dump())
    session.add(offer)
    session.flush()
    append_system_audit_entry(session, organisation_id, OfferAction.PREPARED, {"offerId": offer.id})
    publish_event(session, organisation_id, EventKind.OFFER_PREPARED)
    return offer


def list_offers(session: Session, actor: Actor, paging: PageRequest) -> Page[OfferView]:
    """List the pending offers first, then the decided ones, each newest first."""
    return fetch_page(
        session,
        select(Offer).filter_by(organisation_id=actor.organisation_id),
        paging,
        order_by=[Offer.decided_at.is_(None), Offer.created_at, Offer.id],
        build_item=lambda row: OfferView.model_validate(row[0]),
        descending=True,
    )


def decide_offer(session: Session, actor: Actor, offer_id: UUID, decision: Decision) -> OfferView:
    offer = get_scoped(session, actor, Offer, offer_id, for_update=True)
    if offer.status is not OfferStatus.PENDING:
        raise ApiError(
            HTTPStatus.CONFLICT,
            BillingError.OFFER_ALREADY_DECIDED,
            f"The offer is already {offer.status}",
        )
    offer.decided_at = get_database_time(session)
    offer.status = decision
    append_audit_entry(session, actor, _DECISION_ACTIONS[decision], {"offerId": offer.id})
    publish_event(session, actor.organisation_id, EventKind.BILLING_CHANGED)
    return OfferView.model_validate(offer)


def get_invoice_pdf(session: Session, actor: Actor, offer_id: UUID) -> bytes:
    invoice_pdf = get_scoped(session, actor, Offer, offer_id).invoice_pdf
    if invoice_pdf is None:
        raise NotFoundError("Invoice")
    return invoice_pdf


def get_plan(session: Session, actor: Actor) -> PlanView:
    def count_rows(model: type[Base], condition: ColumnElement[bool]) -> int:
        rows = select(func.count()).select_from(model).where(condition)
        return session.execute(rows.filter_by(organisation_id=actor.organisation_id)).scalar_one()

    accepted_offer = session.scalar(
        select(Offer)
        .filter_by(organisation_id=actor.organisation_id, status=OfferStatus.ACCEPTED)
        .order_by(Offer.decided_at.desc())
        .limit(1)
    )
    return PlanView(
        offer=OfferView.model_validate(accepted_offer) if accepted_offer else None,
        pending_offer_count=count_rows(Offer, Offer.status == OfferStatus.PENDING),
        election_count=count_rows(Election, Election.published_at.is_not(None)),
        voter_count=count_rows(Registrant, Registrant.status == RegistrantStatus.APPROVED),
    )
