"""Reminders to the whole roll, sent now or at a scheduled time."""

from datetime import datetime
from http import HTTPStatus
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from tallyseal.access.dependencies import Actor
from tallyseal.audit.chain import append_audit_entry, append_system_audit_entry
from tallyseal.core.database import get_database_time, open_session
from tallyseal.core.errors import ApiError, FieldError, InvalidInputError, NotFoundError
from tallyseal.delivery.audit_actions import DeliveryAction
from tallyseal.delivery.errors import DeliveryError
from tallyseal.delivery.models import Reminder
from tallyseal.delivery.schemas import ReminderOverview, ReminderRequest
from tallyseal.elections.local_time import resolve_local_time
from tallyseal.elections.models import Election, ElectionState
from tallyseal.live.events import EventKind, publish_event
from tallyseal.notices.models import NoticeKind
from tallyseal.registration.listing import count_voters
from tallyseal.registration.notices import queue_roll_notices
from tallyseal.registration.roll_lock import lock_roll

MAX_REMINDER_COUNT = 10

IS_SCHEDULED = Reminder.recipient_count.is_(None)


def build_reminder_overview(session: Session, election: Election) -> ReminderOverview:
    reminders = select(Reminder).filter_by(election_id=election.id)
    return ReminderOverview(
        title=election.title,
        state=election.state,
        time_zone=election.time_zone,
        voter_count=count_voters(session, election),
        reminders=list(session.scalars(reminders.order_by(Reminder.send_at.desc()))),
    )


def create_reminder(
    session: Session, actor: Actor, election_id: UUID, request: ReminderRequest
) -> Reminder:
    election = lock_roll(session, election_id)
    require_reminder_allowed(session, election)
    now = get_database_time(session)
    is_scheduled = request.local_send_at is not None
    reminder = Reminder(
        organisation_id=actor.organisation_id,
        election_id=election.id,
        message=request.message,
        send_at=resolve_send_time(election, request.local_send_at, now) if is_scheduled else now,
    )
    session.add(reminder)
    session.flush()
    if not is_scheduled:
        queue_reminder_notices(session, election, reminder)
    action = DeliveryAction.REMINDER_SCHEDULED if is_scheduled else DeliveryAction.REMINDER_SENT
    append_audit_entry(session, actor, action, build_audit_details(reminder))
    publish_event(session, actor.organisation_id, EventKind.NOTICES_CHANGED, election.id)
    return reminder


def require_reminder_allowed(session: Session, election: Election) -> None:
    if election.state is ElectionState.DRAFT:
        raise ApiError(
            HTTPStatus.CONFLICT, DeliveryError.REMINDER_BEFORE_PUBLISH, "The election is a draft"
        )
    reminders = select(func.count()).where(Reminder.election_id == election.id)
    if session.execute(reminders).scalar_one() >= MAX_REMINDER_COUNT:
        raise ApiError(
            HTTPStatus.CONFLICT,
            DeliveryError.REMINDER_LIMIT_REACHED,
            f"An election has at most {MAX_REMINDER_COUNT} reminders",
            {"limit": MAX_REMINDER_COUNT},
        )


def resolve_send_time(election: Election, local_time: datetime | None, now: datetime) -> datetime:
    send_at = resolve_local_time(local_time, election.time_zone)
    if send_at is None:
        code = DeliveryError.REMINDER_TIME_NONEXISTENT
    elif send_at <= now:
        code = DeliveryError.REMINDER_TIME_PASSED
    elif election.closes_at is not None and send_at >= election.closes_at:
        code = DeliveryError.REMINDER_TIME_AFTER_CLOSE
    else:
        return send_at
    raise InvalidInputError({"localSendAt": FieldError(code)})


def cancel_reminder(session: Session, actor: Actor, election: Election, reminder_id: UUID) -> None:
    """The caller holds the election's row lock, which the scheduler also takes."""
    reminder = session.get(Reminder, reminder_id)
    if reminder is None or reminder.election_id != election.id:
        raise NotFoundError("Reminder")
    if reminder.recipient_count is not None:
        raise ApiError(
            HTTPStatus.CONFLICT, DeliveryError.REMINDER_ALREADY_SENT, "The reminder was sent"
        )
    session.delete(reminder)
    details = build_audit_details(reminder)
    append_audit_entry(session, actor, DeliveryAction.REMINDER_CANCELLED, details)
    publish_event(session, actor.organisation_id, EventKind.NOTICES_CHANGED, election.id)


def queue_due_reminders() -> None:
    due = select(Reminder.id, Reminder.election_id).where(
        IS_SCHEDULED, Reminder.send_at <= func.now()
    )
    with open_session() as session:
        rows = session.execute(due).all()
    for reminder_id, election_id in rows:
        with open_session() as session:
            queue_due_reminder(session, reminder_id, election_id)


def queue_due_reminder(session: Session, reminder_id: UUID, election_id: UUID) -> None:
    try:
        election = lock_roll(session, election_id)
    except ApiError:
        election = None
    # Read under the lock: another scheduler may have sent it, or an organiser cancelled it.
    reminder = session.scalar(select(Reminder).where(Reminder.id == reminder_id, IS_SCHEDULED))
    if reminder is None:
        return
    if election is None:
        session.delete(reminder)
        return
    queue_reminder_notices(session, election, reminder)
    details = build_audit_details(reminder)
    organisation_id = reminder.organisation_id
    append_system_audit_entry(session, organisation_id, DeliveryAction.REMINDER_SENT, details)
    publish_event(session, organisation_id, EventKind.NOTICES_CHANGED, election_id)


def queue_reminder_notices(session: Session, election: Election, reminder: Reminder) -> None:
    params = {"reminderId": reminder.id}
    reminder.recipient_count = queue_roll_notices(session, election, NoticeKind.REMINDER, params)


def build_audit_details(reminder: Reminder) -> dict[str, object]:
    details: dict[str, object] = {"electionId": reminder.election_id, "reminderId": reminder.id}
    if reminder.recipient_count is not None:
        details["count"] = reminder.recipient_count
    return details
