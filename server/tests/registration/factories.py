"""Factories commit, so that the API's own sessions see their rows."""

import secrets

from sqlalchemy import func, select

from tallyseal.core.inputs import Locale
from tallyseal.registration.credentials import generate_credential, hash_credential
from tallyseal.registration.models import Registrant, RegistrantStatus


def get_next_value(session, election, column):
    statement = select(func.coalesce(func.max(column) + 1, 0))
    return session.scalar(statement.filter_by(election_id=election.id))


def create_registrant(session, election, **overrides):
    """Create a registrant, pending by default."""
    defaults = {
        "email": f"voter-{secrets.token_hex(4)}@example.org",
        "name": "Vera Stone",
        "locale": Locale.EN,
        "position": get_next_value(session, election, Registrant.position),
    }
    registrant = Registrant(
        organisation_id=election.organisation_id,
        election_id=election.id,
        **{**defaults, **overrides},
    )
    session.add(registrant)
    session.commit()
    return registrant


def create_voter(session, election, **overrides):
    """Return an approved registrant and their plain credential. Queues no notice."""
    code = generate_credential()
    defaults = {
        "status": RegistrantStatus.APPROVED,
        "roll_index": get_next_value(session, election, Registrant.roll_index),
        "credential_hash": hash_credential(code),
    }
    return create_registrant(session, election, **{**defaults, **overrides}), code
