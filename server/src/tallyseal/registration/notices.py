"""Queues notices to registrants."""

from collections.abc import Mapping

from sqlalchemy import ColumnElement, select
from sqlalchemy.orm import Session

from tallyseal.elections.models import Election
from tallyseal.notices.models import Notice, NoticeKind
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
