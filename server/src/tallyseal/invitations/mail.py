from collections.abc import Sequence
from functools import partial
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session, joinedload

from tallyseal.core.links import build_invitation_url
from tallyseal.core.translation import translate
from tallyseal.invitations.models import Invitation, InvitationStatus
from tallyseal.invitations.service import INVITATION_LIFETIME
from tallyseal.notices.content import Composer, MailAction, MailContent
from tallyseal.notices.models import Notice, NoticeKind


def compose_invitations(session: Session, notices: Sequence[Notice]) -> list[MailContent | None]:
    invitation_ids = [UUID(notice.params["invitationId"]) for notice in notices]
    statement = (
        select(Invitation)
        .where(Invitation.id.in_(invitation_ids), Invitation.status == InvitationStatus.PENDING)
        .options(joinedload(Invitation.organisation))
    )
    pending_by_id = {invitation.id: invitation for invitation in session.scalars(statement)}
    return [
        _build_content(notice, pending_by_id[invitation_id])
        if invitation_id in pending_by_id
        else None
        for notice, invitation_id in zip(notices, invitation_ids, strict=True)
    ]


def _build_content(notice: Notice, invitation: Invitation) -> MailContent:
    get_text = partial(
        translate, notice.locale, organisation=invitation.organisation.name, email=invitation.email
    )
    return MailContent(
        subject=get_text("invitations.subject"),
        heading=get_text("invitations.heading"),
        paragraphs=[
            get_text(f"invitations.roles.{invitation.role}"),
            get_text("invitations.steps"),
        ],
        action=MailAction(get_text("invitations.action"), build_invitation_url()),
        footnotes=[
            get_text("invitations.expiry", count=INVITATION_LIFETIME.days),
            get_text("invitations.otherOrganisation"),
        ],
    )


COMPOSERS: dict[NoticeKind, Composer] = {NoticeKind.INVITE: compose_invitations}
