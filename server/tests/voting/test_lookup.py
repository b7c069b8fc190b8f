from datetime import datetime

import pytest

from tests.elections.factories import create_draft, get_time_from_now
from tests.registration.factories import create_voter
from tests.results.factories import add_amendment
from tests.voting.factories import build_cast_body, create_open_election, post_ballot


def look_up(client, credential):
    return client.post("/credentials/lookup", json={"credential": credential})


def test_credential_alone_finds_the_sealed_configuration(client, session):
    election = create_open_election(session)
    _, credential = create_voter(session, election)

    body = look_up(client, credential.lower().replace("-", " ")).json()

    assert (body["electionId"], body["state"]) == (str(election.id), "open")
    assert body["configurationJson"] == election.configuration
    assert body["configSeal"] == election.config_seal


def test_tells_only_the_voter_who_voted_that_they_did(client, session):
    election = create_open_election(session)
    credentials = [create_voter(session, election)[1] for _ in range(2)]

    post_ballot(client, election, build_cast_body(election, credentials[1]))

    assert [look_up(client, code).json()["hasVoted"] for code in credentials] == [False, True]


def test_gives_the_extended_close_time_with_its_amendment(client, session):
    election = create_open_election(session)
    _, credential = create_voter(session, election)
    election.closes_at = closes_at = get_time_from_now(days=3)
    add_amendment(session, election, "extension", closes_at=closes_at)

    body = look_up(client, credential).json()

    assert datetime.fromisoformat(body["closesAt"]) == closes_at
    assert body["amendments"][0]["closesAt"] == f"{closes_at:%Y-%m-%dT%H:%M:%SZ}"


@pytest.mark.parametrize("credential", ["AAAA-AAAA-AAAA", "", "\x00"])
def test_refuses_an_unknown_credential(client, credential):
    response = look_up(client, credential)

    assert (response.status_code, response.json()["code"]) == (404, "unknown_credential")


def test_credential_of_a_draft_is_unknown(client, session):
    _, credential = create_voter(session, create_draft(session))

    assert look_up(client, credential).json()["code"] == "unknown_credential"


def test_rate_limit_on_unknown_codes_spares_valid_voters_at_the_same_address(client, session):
    election = create_open_election(session)
    _, credential = create_voter(session, election)

    codes = [look_up(client, "AAAA-AAAA-AAAA").json()["code"] for _ in range(31)]

    assert codes == ["unknown_credential"] * 30 + ["rate_limited"]
    assert look_up(client, credential).status_code == 200
    assert post_ballot(client, election, build_cast_body(election, credential)).status_code == 201
