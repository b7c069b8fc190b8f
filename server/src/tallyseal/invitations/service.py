from datetime import timedelta
from http import HTTPStatus
from uuid import UUID

from sqlalchemy import Select, exists, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session, joinedload

from tallyseal.access.dependencies import Actor, get_scoped
from tallyseal.access.membership import join_organisation
from tallyseal.access.models import Account, Role
from tallyseal.audit.chain import append_audit_entry
from tallyseal.core.errors import ApiError, NotFoundError
from tallyseal.core.paging import Page, PageRequest, fetch_page
from tallyseal.core.rate_limits import RateLimit
from tallyseal.invitations.audit_actions import InvitationAction
from tallyseal.invitations.errors import InvitationError
from tallyseal.invitations.models import Invitation, InvitationStatus
from tallyseal.invitations.schemas import SentInvitation
from tallyseal.live.events import EventKind, publish_event
from tallyseal.notices.models import NEEDS_ATTENTION, Notice, NoticeKind
from tallyseal.notices.queue import queue_notice

INVITATION_LIFETIME = timedelta(days=14)
ORGANISATION_LIMIT = RateLimit("invitations_per_organisation", "100 per day")
RECIPIENT_LIMIT = RateLimit("invitations_per_recipient", "3 per day")


def send_invitation(session: Session, actor: Actor, email: str, role: Role) -> Invitation:
    """Invite the normalised address `email`, or renew its invitation with `role`."""
    is_on_team = exists().where(
        Account.organisation_id == actor.organisation_id, Account.email == email
    )
    if session.scalar(select(is_on_team)):
        raise ApiError(
            HTTPStatus.CONFLICT, InvitationError.ALREADY_ON_TEAM, "The address is on the team"
        )
    RECIPIENT_LIMIT.consume(f"{actor.organisation_id}:{email}")
    ORGANISATION_LIMIT.consume(str(actor.organisation_id))

    values = {"role": role, "expires_at": func.now() + INVITATION_LIFETIME, "is_accepted": False}
    invitation_id = session.execute(
        insert(Invitation)
        .values(organisation_id=actor.organisation_id, email=email, **values)
        .on_conflict_do_update(index_elements=["organisation_id", "email"], set_=values)
        .returning(Invitation.id)
    ).scalar_one()
    invitation = session.get_one(Invitation, invitation_id, populate_existing=True)
    queue_notice(
        session,
        NoticeKind.INVITE,
        recipient=email,
        locale=actor.organisation.locale,
        organisation_id=actor.organisation_id,
        params={"invitationId": str(invitation.id)},
    )
    _record_change(session, actor, InvitationAction.SENT, invitation)
    return invitation


def revoke_invitation(session: Session, actor: Actor, invitation_id: UUID) -> None:
    invitation = get_scoped(session, actor, Invitation, invitation_id, for_update=True)
    if invitation.is_accepted:
        raise _build_not_pending_error(invitation)
    session.delete(invitation)
    _record_change(session, actor, InvitationAction.REVOKED, invitation)


def accept_invitation(session: Session, account: Account, invitation_id: UUID) -> None:
    invitation = session.scalar(
        select(Invitation).filter_by(id=invitation_id, email=account.email).with_for_update()
    )
    if invitation is None:
        raise NotFoundError("Invitation")
    if invitation.status != InvitationStatus.PENDING:
        raise _build_not_pending_error(invitation)
    actor = join_organisation(session, account, invitation.organisation, invitation.role)
    invitation.is_accepted = True
    _record_change(session, actor, InvitationAction.ACCEPTED, invitation)


def select_pending_invitations(email: str) -> Select[Invitation]:
    return (
        select(Invitation)
        .filter_by(email=email, status=InvitationStatus.PENDING.value)
        .options(joinedload(Invitation.organisation))
    )


def list_sent_invitations(
    session: Session, actor: Actor, paging: PageRequest
) -> Page[SentInvitation]:
    is_latest_notice_undelivered = (
        select(NEEDS_ATTENTION)
        .where(
            Notice.organisation_id == Invitation.organisation_id,
            Notice.election_id.is_(None),
            Notice.kind == NoticeKind.INVITE,
            Notice.recipient == Invitation.email,
        )
        .order_by(Notice.sequence.desc())
        .limit(1)
        .scalar_subquery()
    )
    return fetch_page(
        session,
        select(Invitation, is_latest_notice_undelivered).where(
            Invitation.organisation_id == actor.organisation_id, ~Invitation.is_accepted
        ),
        paging,
        order_by=[Invitation.email],
        build_item=lambda row: SentInvitation.model_validate(row[0]).model_copy(
            update={"is_undelivered": bool(row[1])}
        ),
    )


def _record_change(
    session: Session, actor: Actor, action: InvitationAction, invitation: Invitation
) -> None:
    publish_event(session, actor.organisation_id, EventKind.TEAM_CHANGED)
    append_audit_entry(
        session, actor, action, {"invitationId": invitation.id, "role": invitation.role}
    )


def _build_not_pending_error(invitation: Invitation) -> ApiError:
    return ApiError(
        HTTPStatus.CONFLICT,
        InvitationError.INVITATION_NOT_PENDING,
        f"The invitation is {invitation.status}",
    )
