from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from tallyseal.access.dependencies import Organiser
from tallyseal.core.database import DatabaseSession
from tallyseal.core.paging import Page, Paging, Search
from tallyseal.core.rate_limits import ClientIp, RateLimit
from tallyseal.elections.dependencies import OrganiserElection, ReadableElection
from tallyseal.registration import listing, lost_codes, member_router, review, self_registration
from tallyseal.registration.models import RegistrantStatus
from tallyseal.registration.schemas import (
    ApprovalResult,
    BulkReviewRequest,
    LostCodeRequest,
    NewCodeConfirmation,
    NewCodeResult,
    RegistrantItem,
    RegistrationForm,
    RegistrationRequest,
    RemovalRequest,
    ReviewResult,
    RollSummary,
    SelfRegistrationUpdate,
)

# Per-IP limits allow for a meeting hall or a workplace behind one address.
REGISTRATION_IP_LIMIT = RateLimit("registration", "1000 per 10 minutes", is_per_ip=True)
LOST_CODE_IP_LIMIT = RateLimit("lost_code_ip", "200 per 10 minutes", is_per_ip=True)
LOST_CODE_ADDRESS_LIMIT = RateLimit("lost_code_address", "3 per hour")

router = APIRouter(tags=["registration"])
election_router = APIRouter(prefix="/elections/{election_id}")


@election_router.get("/registration-form")
def get_registration_form(session: DatabaseSession, election_id: UUID) -> RegistrationForm:
    return self_registration.build_registration_form(session, election_id)


@election_router.post("/registrants", status_code=HTTPStatus.NO_CONTENT)
def register_voter(
    session: DatabaseSession, client_ip: ClientIp, election_id: UUID, body: RegistrationRequest
) -> None:
    REGISTRATION_IP_LIMIT.consume(client_ip)
    self_registration.create_registrant(session, election_id, body)


@router.post("/lost-code-requests", status_code=HTTPStatus.NO_CONTENT)
def request_lost_code(session: DatabaseSession, client_ip: ClientIp, body: LostCodeRequest) -> None:
    """Mail a confirmation link. The reply is the same for an address that is on no roll."""
    LOST_CODE_IP_LIMIT.consume(client_ip)
    LOST_CODE_ADDRESS_LIMIT.consume(body.email)
    lost_codes.queue_lost_code_notices(session, body.email)


@router.post("/lost-code-confirmations")
def confirm_new_code(session: DatabaseSession, body: NewCodeConfirmation) -> NewCodeResult:
    """Void the voter's code and mail a new one."""
    return lost_codes.redeem_new_code_token(session, body.token)


@election_router.get("/roll-summary")
def get_roll_summary(session: DatabaseSession, election: ReadableElection) -> RollSummary:
    return listing.build_roll_summary(session, election)


@election_router.put("/self-registration", status_code=HTTPStatus.NO_CONTENT)
def update_self_registration(
    session: DatabaseSession,
    actor: Organiser,
    election: OrganiserElection,
    body: SelfRegistrationUpdate,
) -> None:
    self_registration.set_self_registration(session, actor, election.id, is_allowed=body.is_allowed)


@election_router.get("/registrants")
def list_registrants(
    session: DatabaseSession,
    election: OrganiserElection,
    paging: Paging,
    status: RegistrantStatus = RegistrantStatus.PENDING,
    search: Search = "",
) -> Page[RegistrantItem]:
    return listing.fetch_registrant_page(session, election, status, search, paging)


@election_router.post("/registrants/approve")
def approve_all_registrants(
    session: DatabaseSession, actor: Organiser, election: OrganiserElection, body: BulkReviewRequest
) -> ApprovalResult:
    return review.approve_pending(session, actor, election.id, body.registrant_count)


@election_router.post("/registrants/reject")
def reject_all_registrants(
    session: DatabaseSession, actor: Organiser, election: OrganiserElection, body: BulkReviewRequest
) -> ReviewResult:
    count = review.reject_pending(session, actor, election.id, body.registrant_count)
    return ReviewResult(count=count)


@election_router.post(
    "/registrants/{registrant_id}/approve",
    status_code=HTTPStatus.NO_CONTENT,
)
def approve_registrant(
    session: DatabaseSession, actor: Organiser, election: OrganiserElection, registrant_id: UUID
) -> None:
    review.approve_registrant(session, actor, election.id, registrant_id)


@election_router.post(
    "/registrants/{registrant_id}/reject",
    status_code=HTTPStatus.NO_CONTENT,
)
def reject_registrant(
    session: DatabaseSession, actor: Organiser, election: OrganiserElection, registrant_id: UUID
) -> None:
    review.reject_registrant(session, actor, election.id, registrant_id)


@election_router.post(
    "/registrants/{registrant_id}/remove",
    status_code=HTTPStatus.NO_CONTENT,
)
def remove_voter(
    session: DatabaseSession,
    actor: Organiser,
    election: OrganiserElection,
    registrant_id: UUID,
    body: RemovalRequest,
) -> None:
    review.remove_voter(session, actor, election.id, registrant_id, body.reason)


router.include_router(election_router)
router.include_router(member_router.router)
