"""Factories commit, so that the API's own sessions see their rows."""

import re
import secrets
from dataclasses import dataclass

from fastapi.testclient import TestClient
from sqlalchemy import func, insert, select

from tallyseal.access.dependencies import Actor
from tallyseal.core.inputs import Locale
from tallyseal.directory.models import Member
from tallyseal.elections.models import Election
from tallyseal.registration.credentials import generate_credential, hash_credential
from tallyseal.registration.models import Registrant, RegistrantStatus
from tests.access.factories import build_auth_headers, create_actor
from tests.elections.factories import create_election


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


def create_pending_registrants(session, election, count):
    """Create `count` pending registrants in one statement."""
    first_position = get_next_value(session, election, Registrant.position)
    rows = [
        {
            "organisation_id": election.organisation_id,
            "election_id": election.id,
            "position": position,
            "email": f"voter-{position}@example.org",
            "name": f"Voter {position}",
            "locale": Locale.EN,
        }
        for position in range(first_position, first_position + count)
    ]
    session.execute(insert(Registrant), rows)
    session.commit()


def create_member(session, organisation, **overrides):
    defaults = {"name": "Mona Field", "email": f"member-{secrets.token_hex(4)}@example.org"}
    member = Member(organisation_id=organisation.id, **{**defaults, **overrides})
    session.add(member)
    session.commit()
    return member


def extract_code(mail):
    return re.search(r"[0-9A-Z]{4}-[0-9A-Z]{4}-[0-9A-Z]{4}", mail.text)[0]


def is_code_valid(session, code):
    return session.query(Registrant).filter_by(credential_hash=hash_credential(code)).count() == 1


@dataclass
class ElectionApi:
    """Calls the routes under `/elections/<id>` as the election's organiser."""

    client: TestClient
    actor: Actor
    election: Election

    def request(self, method, path, **arguments):
        url = f"/elections/{self.election.id}/{path}"
        headers = build_auth_headers(self.actor.account)
        return self.client.request(method, url, headers=headers, **arguments)

    def get(self, path, **params):
        return self.request("GET", path, params=params)

    def post(self, path, **body):
        return self.request("POST", path, json=body)

    def put(self, path, **body):
        return self.request("PUT", path, json=body)


def create_election_api(session, client, organisation=None, factory=create_election, **overrides):
    actor = create_actor(session, organisation)
    return ElectionApi(client, actor, factory(session, actor.organisation, **overrides))
