from uuid import UUID

from fastapi import APIRouter, Response

from tallyseal.access.dependencies import Organiser
from tallyseal.billing import service
from tallyseal.billing.models import OfferStatus
from tallyseal.billing.schemas import OfferView, PlanView
from tallyseal.core.database import DatabaseSession
from tallyseal.core.paging import Page, Paging

router = APIRouter(tags=["billing"])


@router.get("/plan")
def get_plan(session: DatabaseSession, actor: Organiser) -> PlanView:
    return service.get_plan(session, actor)


@router.get("/offers")
def list_offers(session: DatabaseSession, actor: Organiser, paging: Paging) -> Page[OfferView]:
    return service.list_offers(session, actor, paging)


@router.post("/offers/{offer_id}/accept")
def accept_offer(session: DatabaseSession, actor: Organiser, offer_id: UUID) -> OfferView:
    return service.decide_offer(session, actor, offer_id, OfferStatus.ACCEPTED)


@router.post("/offers/{offer_id}/decline")
def decline_offer(session: DatabaseSession, actor: Organiser, offer_id: UUID) -> OfferView:
    return service.decide_offer(session, actor, offer_id, OfferStatus.DECLINED)


@router.get("/offers/{offer_id}/invoice", response_class=Response)
def download_invoice(session: DatabaseSession, actor: Organiser, offer_id: UUID) -> Response:
    return Response(service.get_invoice_pdf(session, actor, offer_id), media_type="application/pdf")
