"""Tells an election's organisation what the scheduler did. A deleted one is told nothing."""

from collections.abc import Mapping

from sqlalchemy import ColumnElement, select
from sqlalchemy.orm import Session

from tallyseal.access.models import Account
from tallyseal.audit.chain import AuditAction, append_system_audit_entry
from tallyseal.elections.models import Election
from tallyseal.live.events import EventKind, publish_event
from tallyseal.notices.models import NoticeKind
from tallyseal.notices.queue import queue_notices


def announce_transition(
    session: Session,
    election: Election,
    action: AuditAction,
    event_kind: EventKind,
    details: Mapping[str, object],
) -> None:
    """Write the audit entry of a change of state, and publish its live event."""
    if election.organisation_id is not None:
        append_system_audit_entry(
            session, election.organisation_id, action, {"electionId": election.id, **details}
        )
        publish_event(session, election.organisation_id, event_kind, election.id)


def queue_team_notices(
    session: Session, election: Election, kind: NoticeKind, condition: ColumnElement[bool]
) -> None:
    """Queue a notice for each account of the organisation that meets `condition`."""
    if election.organisation_id is not None:
        recipients = select(
            Account.email.label("recipient"),
            Account.name.label("recipient_name"),
            Account.locale,
            Account.id.label("account_id"),
        ).where(Account.organisation_id == election.organisation_id, condition)
        queue_notices(
            session,
            kind,
            recipients,
            organisation_id=election.organisation_id,
            election_id=election.id,
        )
