"""Factories commit, so that the API's own sessions see their rows."""

from tallyseal.participation.sealed import get_sealed_configuration
from tallyseal.participation.service import create_participation
from tallyseal.results.server_key import create_server_key
from tallyseal.voting.schemas import BallotSubmission
from tallyseal.voting.service import cast_ballot
from tests.elections.factories import create_draft, seal_draft
from tests.protocol.encryption import encrypt_ballot, select_candidates
from tests.registration.factories import create_voter


def create_open_election(session, organisation=None, **overrides):
    """Publish an election under a server key. Takes the arguments of `create_draft`."""
    election = create_draft(session, organisation, **overrides)
    create_participation(session, election.id)
    return seal_draft(session, election, create_server_key(session, election.id))


def build_cast_body(election, credential, choices=()):
    """Return the JSON of a cast with one OfficeChoice per office; blank by default."""
    ballot = encrypt_ballot(get_sealed_configuration(election), choices)
    return {"credential": credential, "ballot": ballot.model_dump(mode="json")}


def post_ballot(client, election, body):
    return client.post(f"/elections/{election.id}/ballots", json=body)


def cast_choices(session, election, choices=(), **voter_fields):
    """Add a voter to the roll and cast their ballot. Returns the receipt hash."""
    _, credential = create_voter(session, election, **voter_fields)
    submission = BallotSubmission.model_validate(build_cast_body(election, credential, choices))
    receipt_hash = cast_ballot(session, election.id, submission, "127.0.0.1")
    session.commit()
    return receipt_hash


def cast_votes(session, election, votes_by_name):
    """Cast one ballot per vote, each for one candidate of the first office."""
    return [
        cast_choices(session, election, [select_candidates(election.offices[0], name)])
        for name, vote_count in votes_by_name.items()
        for _ in range(vote_count)
    ]
