"""Alerts the organisers to pending names before moderation ends."""

from datetime import timedelta

from sqlalchemy import exists, select
from sqlalchemy.dialects.postgresql import insert

from tallyseal.access.models import Account, Role
from tallyseal.core.database import get_database_time, open_session
from tallyseal.core.jobs import register_periodic_task
from tallyseal.elections.models import Election, ElectionState
from tallyseal.notices.models import NoticeKind
from tallyseal.participation.team import queue_team_notices
from tallyseal.write_ins.models import WriteIn, WriteInAlert, WriteInStatus

ALERT_LEAD_TIMES = (timedelta(days=1), timedelta(hours=1))
# Long enough that the time of an alert does not give the time of a cast.
ALERT_INTERVAL_SECONDS = 300


@register_periodic_task(ALERT_INTERVAL_SECONDS)
def queue_write_in_alerts() -> None:
    with open_session() as session:
        now = get_database_time(session)
        rows = session.execute(
            select(Election, Election.closes_at)
            .where(
                Election.closes_at.between(now, now + max(ALERT_LEAD_TIMES)),
                Election.state == ElectionState.OPEN,
                exists().where(
                    WriteIn.election_id == Election.id, WriteIn.status == WriteInStatus.PENDING
                ),
            )
            .order_by(Election.id)
        )
        for row in rows.all():
            election = row.Election
            due_times = [row.closes_at - lead_time for lead_time in ALERT_LEAD_TIMES]
            is_new_alert = session.scalar(
                insert(WriteInAlert)
                .values(election_id=election.id, due_at=max(at for at in due_times if at <= now))
                .on_conflict_do_nothing()
                .returning(WriteInAlert.election_id)
            )
            if is_new_alert:
                is_organiser = Account.role == Role.ORGANISER
                queue_team_notices(session, election, NoticeKind.WRITE_IN_ALERT, is_organiser)
