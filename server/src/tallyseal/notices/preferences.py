"""The Reply-To address and the organiser's message of an election."""

from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from tallyseal.access.models import Account, Role
from tallyseal.notices.models import MailPreferences


def find_reply_to(session: Session, organisation_id: UUID, election_id: UUID | None) -> str | None:
    """Return the election's Reply-To, by default the address of the oldest organiser account."""
    preferences = session.get(MailPreferences, election_id) if election_id else None
    if preferences is not None:
        return preferences.reply_to
    return session.scalar(
        select(Account.email)
        .filter_by(organisation_id=organisation_id, role=Role.ORGANISER)
        .order_by(Account.created_at)
        .limit(1)
    )


def get_credential_message(session: Session, election_id: UUID) -> str:
    preferences = session.get(MailPreferences, election_id)
    return preferences.credential_message if preferences else ""
