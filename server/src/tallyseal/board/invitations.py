"""Sends and revokes the invitations of board members who have no account."""

from collections.abc import Collection

from sqlalchemy import exists, select
from sqlalchemy.orm import Session

from tallyseal.access.dependencies import Actor
from tallyseal.access.models import Role
from tallyseal.board.models import BoardMember
from tallyseal.invitations.models import Invitation, InvitationStatus
from tallyseal.invitations.service import revoke_invitation, send_invitation


def invite_member(session: Session, actor: Actor, email: str) -> None:
    """Send or renew an invitation. A pending invitation as an organiser keeps its role."""
    is_invited_as_organiser = exists().where(
        Invitation.organisation_id == actor.organisation_id,
        Invitation.email == email,
        Invitation.role == Role.ORGANISER,
        Invitation.status == InvitationStatus.PENDING,
    )
    role = Role.ORGANISER if session.scalar(select(is_invited_as_organiser)) else Role.BOARD
    send_invitation(session, actor, email, role)


def revoke_unused_invitations(session: Session, actor: Actor, emails: Collection[str]) -> None:
    """Revoke the open invitation with the board role of each of `emails` that is on no board.

    Call it before appending an audit entry: accepting locks the invitation and then the chain.
    """
    is_on_board = exists().where(
        BoardMember.organisation_id == Invitation.organisation_id,
        BoardMember.email == Invitation.email,
    )
    invitation_ids = session.scalars(
        select(Invitation.id)
        .where(
            Invitation.organisation_id == actor.organisation_id,
            Invitation.email.in_(emails),
            Invitation.role == Role.BOARD,
            ~Invitation.is_accepted,
            ~is_on_board,
        )
        .order_by(Invitation.id)
        .with_for_update()
    ).all()
    for invitation_id in invitation_ids:
        revoke_invitation(session, actor, invitation_id)
