"""Factories commit, so that the API's own sessions see their rows."""

from datetime import UTC, datetime, timedelta
from uuid import uuid4

from tallyseal.access.models import Organisation
from tallyseal.elections.configuration import seal_election
from tallyseal.elections.models import (
    Candidate,
    Election,
    Office,
    RegistrationField,
    RegistrationFieldType,
)
from tallyseal.protocol.election_key import build_server_key
from tests.access.factories import create_organisation

PRIVATE_KEY = 0x7A11_5EA1
TWO_THIRDS_MOTION = {
    "text": "That the annual fee rises to 40 pounds.",
    "numerator": 2,
    "denominator": 3,
    "comparison": "at_least",
    "base": "yes_and_no",
}


def get_time_from_now(**offset):
    """Return the current time plus `timedelta(**offset)`, in whole seconds."""
    return datetime.now(UTC).replace(microsecond=0) + timedelta(**offset)


def build_office(title="Chair", seats=1, names=("Ann Lee", "Bob Ray")):
    candidates = [Candidate(position=index, name=name) for index, name in enumerate(names)]
    return Office(title=title, seats=seats, candidates=candidates)


def build_motion(title="Annual fee", **rule):
    return Office(title=title, seats=1, motion={**TWO_THIRDS_MOTION, **rule})


def build_registration_field(**overrides):
    defaults = {"label": "Membership number", "type": RegistrationFieldType.TEXT, "required": True}
    return RegistrationField(**{**defaults, **overrides})


def create_draft(session, organisation=None, offices=None, registration_fields=(), **overrides):
    """Create a valid draft whose voting period began an hour ago and ends in a day."""
    organisation = organisation or create_organisation(session)
    defaults = {
        "id": uuid4(),
        "title": "Annual Election",
        "time_zone": "UTC",
        "opens_at": get_time_from_now(hours=-1),
        "closes_at": get_time_from_now(days=1),
    }
    election = Election(
        organisation_id=organisation.id,
        offices=[build_office()] if offices is None else list(offices),
        registration_fields=list(registration_fields),
        **{**defaults, **overrides},
    )
    election.local_opens_at = election.opens_at.replace(tzinfo=None)
    election.local_closes_at = election.closes_at.replace(tzinfo=None)
    for rows in (election.offices, election.registration_fields):
        for position, row in enumerate(rows):
            row.position = position
    session.add(election)
    session.commit()
    return election


def seal_draft(session, election, key=None):
    """Freeze `election` under `key`, by default that of PRIVATE_KEY. Writes no other table."""
    organisation = session.get_one(Organisation, election.organisation_id)
    key = key or build_server_key(election.id, PRIVATE_KEY)
    seal_election(election, organisation.name, key, get_time_from_now())
    session.commit()
    return election


def create_election(session, organisation=None, **overrides):
    """Create a sealed election, open by default. Takes the arguments of `create_draft`."""
    return seal_draft(session, create_draft(session, organisation, **overrides))
