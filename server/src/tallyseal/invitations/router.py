from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from tallyseal.access.dependencies import CurrentAccount, Organiser
from tallyseal.access.errors import AccessError
from tallyseal.core.database import DatabaseSession
from tallyseal.core.errors import ApiError
from tallyseal.core.inputs import Email
from tallyseal.core.paging import Page, Paging, fetch_page
from tallyseal.invitations import service
from tallyseal.invitations.models import Invitation
from tallyseal.invitations.schemas import InvitationRequest, ReceivedInvitation, SentInvitation

router = APIRouter(tags=["invitations"])


@router.post("/team/invitations", status_code=HTTPStatus.CREATED)
def send_invitation(
    session: DatabaseSession, actor: Organiser, body: InvitationRequest
) -> SentInvitation:
    invitation = service.send_invitation(session, actor, body.email, body.role)
    return SentInvitation.model_validate(invitation)


@router.get("/team/invitations")
def list_sent_invitations(
    session: DatabaseSession, actor: Organiser, paging: Paging
) -> Page[SentInvitation]:
    """List the pending and expired invitations."""
    return service.list_sent_invitations(session, actor, paging)


@router.delete("/team/invitations/{invitation_id}", status_code=HTTPStatus.NO_CONTENT)
def revoke_invitation(session: DatabaseSession, actor: Organiser, invitation_id: UUID) -> None:
    service.revoke_invitation(session, actor, invitation_id)


@router.get("/invitations")
def list_received_invitations(
    session: DatabaseSession, account: CurrentAccount, email: Email, paging: Paging
) -> Page[ReceivedInvitation]:
    """List the pending invitations of `email`, which must be the caller's own address."""
    if email != account.email:
        raise ApiError(
            HTTPStatus.FORBIDDEN, AccessError.FORBIDDEN, "email is not the caller's address"
        )
    return fetch_page(
        session,
        service.select_pending_invitations(email),
        paging,
        order_by=[Invitation.expires_at, Invitation.id],
        descending=True,
        build_item=lambda row: ReceivedInvitation.model_validate(row[0]),
    )


@router.post("/invitations/{invitation_id}/accept", status_code=HTTPStatus.NO_CONTENT)
def accept_invitation(
    session: DatabaseSession, account: CurrentAccount, invitation_id: UUID
) -> None:
    service.accept_invitation(session, account, invitation_id)
