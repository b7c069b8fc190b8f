"""Registration by voters themselves, from the election's link."""

from http import HTTPStatus
from uuid import UUID

from sqlalchemy import exists, func, select
from sqlalchemy.orm import Session

from tallyseal.access.dependencies import Actor
from tallyseal.access.models import Organisation
from tallyseal.audit.chain import append_audit_entry
from tallyseal.core.errors import ApiError, NotFoundError
from tallyseal.elections.models import Election, ElectionState
from tallyseal.live.events import EventKind, publish_event
from tallyseal.registration.answers import find_membership_number, validate_answers
from tallyseal.registration.audit_actions import RegistrationAction
from tallyseal.registration.errors import RegistrationError
from tallyseal.registration.models import Registrant
from tallyseal.registration.roll_lock import get_next_position, lock_roll, require_capacity
from tallyseal.registration.schemas import RegistrationForm, RegistrationRequest


def get_published_election(session: Session, election_id: UUID) -> tuple[Election, Organisation]:
    row = session.execute(
        select(Election, Organisation)
        .join(Organisation)
        .where(Election.id == election_id, Election.published_at.is_not(None))
    ).first()
    if row is None:
        raise NotFoundError("Election")
    return row[0], row[1]


def build_registration_form(session: Session, election_id: UUID) -> RegistrationForm:
    election, organisation = get_published_election(session, election_id)
    return RegistrationForm(
        title=election.title,
        organisation_name=organisation.name,
        state=election.state,
        time_zone=election.time_zone,
        opens_at=election.opens_at,
        closes_at=election.closes_at,
        allow_self_registration=election.allow_self_registration,
        fields=election.registration_fields,
    )


def create_registrant(session: Session, election_id: UUID, request: RegistrationRequest) -> None:
    _, organisation = get_published_election(session, election_id)
    election = lock_roll(session, election_id)
    if not election.allow_self_registration:
        raise ApiError(
            HTTPStatus.CONFLICT,
            RegistrationError.SELF_REGISTRATION_OFF,
            "The organiser has turned self-registration off",
        )
    answers = validate_answers(election.registration_fields, request.answers)
    if is_address_registered(session, election.id, request.email):
        raise ApiError(
            HTTPStatus.CONFLICT,
            RegistrationError.ALREADY_REGISTERED,
            "This address is already registered for the election",
        )
    position = get_next_position(session, election.id)
    require_capacity(position + 1)
    session.add(
        Registrant(
            organisation_id=organisation.id,
            election_id=election.id,
            position=position,
            email=request.email,
            name=request.name,
            locale=request.locale or organisation.locale,
            answers=answers,
            membership_key=func.lower(
                find_membership_number(election.registration_fields, answers)
            ),
        )
    )
    publish_event(session, organisation.id, EventKind.REGISTRATION_RECEIVED, election.id)


def is_address_registered(session: Session, election_id: UUID, email: str) -> bool:
    is_registered = exists().where(Registrant.election_id == election_id, Registrant.email == email)
    return bool(session.scalar(select(is_registered)))


def set_self_registration(
    session: Session, actor: Actor, election_id: UUID, *, is_allowed: bool
) -> None:
    election = lock_roll(session, election_id)
    election.allow_self_registration = is_allowed
    if election.state is ElectionState.DRAFT:
        # The flag is part of the draft, so an editor that holds an older copy must see a conflict.
        election.revision += 1
    action = (
        RegistrationAction.SELF_REGISTRATION_ENABLED
        if is_allowed
        else RegistrationAction.SELF_REGISTRATION_DISABLED
    )
    append_audit_entry(session, actor, action, {"electionId": election.id})
    publish_event(session, actor.organisation_id, EventKind.ELECTION_CHANGED, election.id)
