"""Queues and withdraws notices to registrants."""

from collections.abc import Collection, Mapping

from sqlalchemy import ColumnElement, select, update
from sqlalchemy.orm import Session

from tallyseal.elections.models import Election
from tallyseal.notices.models import NEEDS_ATTENTION, Notice, NoticeKind, NoticeStatus
from tallyseal.notices.queue import queue_notice, queue_notices
from tallyseal.registration.models import Registrant, RegistrantStatus

IS_ON_ROLL = Registrant.status == RegistrantStatus.APPROVED


def queue_registrant_notice(
    session: Session,
    registrant: Registrant,
    kind: NoticeKind,
    params: Mapping[str, object] | None = None,
) -> Notice:
    return queue_notice(
        session,
        kind,
        recipient=registrant.email,
        name=registrant.name,
        locale=registrant.locale,
        organisation_id=registrant.organisation_id,
        election_id=registrant.election_id,
        registrant_id=registrant.id,
        params=params,
    )


def queue_roll_notices(
    session: Session,
    election: Election,
    kind: NoticeKind,
    params: Mapping[str, object] | None = None,
    *,
    condition: ColumnElement[bool] = IS_ON_ROLL,
) -> int:
    """Queue a notice to each registrant that meets `condition`, and return their count."""
    recipients = (
        select(
            Registrant.email.label("recipient"),
            Registrant.name.label("recipient_name"),
            Registrant.locale,
            Registrant.id.label("registrant_id"),
        )
        .where(Registrant.election_id == election.id, condition)
        .order_by(Registrant.position)
    )
    return queue_notices(
        session,
        kind,
        recipients,
        organisation_id=election.organisation_id,
        election_id=election.id,
        params=params,
    )


def queue_credential_notices(session: Session, election: Election) -> int:
    """At Publish, queue the credentials of the voters who were added to the draft."""
    return queue_roll_notices(session, election, NoticeKind.CREDENTIAL)


def withdraw_notices(
    session: Session, registrant: Registrant, kinds: Collection[NoticeKind]
) -> None:
    """Cancel the registrant's queued notices of `kinds`, and resolve the undelivered ones."""
    statement = update(Notice).where(Notice.registrant_id == registrant.id, Notice.kind.in_(kinds))
    session.execute(
        statement.where(Notice.status == NoticeStatus.QUEUED).values(status=NoticeStatus.CANCELLED)
    )
    session.execute(statement.where(NEEDS_ATTENTION).values(is_resolved=True))
