from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from datetime import timedelta
from unittest.mock import Mock

import pytest
from sqlalchemy import func, select, text
from sqlalchemy.exc import OperationalError
from sqlalchemy.orm import Session

from tallyseal.core.errors import ApiError
from tallyseal.voting.models import Ballot
from tallyseal.voting.schemas import BallotSubmission
from tallyseal.voting.service import cast_ballot
from tests.elections.factories import get_time_from_now
from tests.participation.factories import read_ballot_count
from tests.protocol.encryption import select_candidates
from tests.registration.factories import create_voter
from tests.results.factories import cancel_election, end_voting, reach_close_time
from tests.voting.factories import build_cast_body, create_open_election, post_ballot


@pytest.fixture
def election(session):
    return create_open_election(session)


@pytest.fixture
def credential(session, election):
    return create_voter(session, election)[1]


def count_stored_ballots(session):
    return session.scalar(select(func.count(Ballot.id)))


@contextmanager
def freeze_database_clock(session, instant):
    """Shadow `clock_timestamp` until the end of the current transaction of `session`."""
    session.execute(text("CREATE SCHEMA frozen"))
    session.execute(
        text(
            "CREATE FUNCTION frozen.clock_timestamp() RETURNS timestamptz "
            f"RETURN '{instant.isoformat()}'::timestamptz"
        )
    )
    session.execute(text("SET LOCAL search_path = public, frozen, pg_catalog"))
    try:
        yield
    finally:
        session.rollback()
        session.execute(text("DROP SCHEMA IF EXISTS frozen CASCADE"))
        session.commit()


def cast_at(session, election, credential, instant):
    submission = BallotSubmission.model_validate(build_cast_body(election, credential))
    with freeze_database_clock(session, instant):
        cast_ballot(session, election.id, submission, "127.0.0.1")
        session.commit()


def test_receipt_of_a_cast_ballot_is_reported_as_stored(client, election, credential):
    receipt = post_ballot(client, election, build_cast_body(election, credential)).json()

    url = f"/elections/{election.id}/receipts/lookup"
    assert client.post(url, json=receipt).json() == {"stored": True}
    assert client.post(url, json={"receiptHash": "0" * 64}).json() == {"stored": False}


def test_cast_time_is_truncated_to_the_hour(client, session, election, credential):
    post_ballot(client, election, build_cast_body(election, credential))

    stored_time = session.scalar(select(Ballot.cast_at))

    assert (stored_time.minute, stored_time.second, stored_time.microsecond) == (0, 0, 0)


@pytest.mark.parametrize("is_same_ballot", [True, False])
def test_second_cast_is_already_voted(client, session, election, credential, is_same_ballot):
    body = build_cast_body(election, credential)
    post_ballot(client, election, body)

    second_body = body if is_same_ballot else build_cast_body(election, credential)
    response = post_ballot(client, election, second_body)

    assert (response.status_code, response.json()["message"]) == (409, "already voted")
    assert count_stored_ballots(session) == 1


def test_used_credential_is_already_voted_after_close_too(client, session, election, credential):
    body = build_cast_body(election, credential)
    post_ballot(client, election, body)
    end_voting(session, election)

    assert post_ballot(client, election, body).json()["code"] == "already_voted"


def test_used_credential_is_already_voted_whatever_the_ballot(client, election, credential):
    body = build_cast_body(election, credential)
    post_ballot(client, election, body)
    body["ballot"]["proofs"] = ""

    assert post_ballot(client, election, body).json()["code"] == "already_voted"


def test_twenty_concurrent_casts_with_one_credential_store_one_ballot(
    client, session, election, credential
):
    bodies = [build_cast_body(election, credential) for _ in range(20)]

    with ThreadPoolExecutor(len(bodies)) as executor:
        responses = list(executor.map(lambda body: post_ballot(client, election, body), bodies))

    outcomes = sorted(response.json().get("code", "stored") for response in responses)
    assert outcomes == ["already_voted"] * 19 + ["stored"]
    assert count_stored_ballots(session) == read_ballot_count(session, election) == 1


def test_more_concurrent_casts_than_threads_and_connections_are_all_stored(
    client, session, election
):
    bodies = [build_cast_body(election, create_voter(session, election)[1]) for _ in range(80)]

    with ThreadPoolExecutor(len(bodies)) as executor:
        responses = list(executor.map(lambda body: post_ballot(client, election, body), bodies))

    assert {response.status_code for response in responses} == {201}
    assert count_stored_ballots(session) == len(bodies)


def test_cast_whose_commit_fails_gets_no_receipt(client, election, credential, monkeypatch):
    body = build_cast_body(election, credential)
    error = OperationalError("COMMIT", None, OSError())
    monkeypatch.setattr(Session, "commit", Mock(side_effect=error))

    response = post_ballot(client, election, body)

    assert (response.status_code, response.json()["code"]) == (503, "service_unavailable")


def test_cast_one_second_before_close_is_counted(session, election, credential):
    cast_at(session, election, credential, election.closes_at - timedelta(seconds=1))

    assert count_stored_ballots(session) == 1


def test_cast_at_the_close_time_is_refused(session, election, credential):
    with pytest.raises(ApiError, match="Voting has closed"):
        cast_at(session, election, credential, election.closes_at)


def test_cast_before_opening_is_refused(client, session):
    election = create_open_election(session, opens_at=get_time_from_now(hours=1))
    _, credential = create_voter(session, election)

    response = post_ballot(client, election, build_cast_body(election, credential))

    assert response.json()["code"] == "election_not_open"


@pytest.mark.parametrize(
    ("end_election", "expected_code"),
    [(reach_close_time, "election_closed"), (cancel_election, "election_cancelled")],
)
def test_cast_after_the_end_is_refused(
    client, session, election, credential, end_election, expected_code
):
    end_election(session, election)

    response = post_ballot(client, election, build_cast_body(election, credential))

    assert response.json()["code"] == expected_code


def test_credential_of_another_election_is_unknown(client, session, credential):
    other = create_open_election(session)

    response = post_ballot(client, other, build_cast_body(other, credential))

    assert response.json()["code"] == "unknown_credential"


@pytest.mark.parametrize(
    ("changes", "expected_code"),
    [
        pytest.param({"ciphertexts": "04" * 260}, "invalid_ballot", id="point off the curve"),
        pytest.param({"ciphertexts": ""}, "invalid_ballot", id="no ciphertexts"),
        pytest.param({"ciphertexts": "0G"}, "invalid_input", id="not hex"),
        pytest.param({"approvedOptionIds": []}, "invalid_ballot", id="no candidates"),
    ],
)
def test_malformed_ballot_does_not_use_up_the_credential(
    client, election, credential, changes, expected_code
):
    body = build_cast_body(election, credential)
    body["ballot"]["offices"][0].update(changes)

    assert post_ballot(client, election, body).json()["code"] == expected_code
    assert post_ballot(client, election, build_cast_body(election, credential)).status_code == 201


def test_ballot_with_two_votes_for_one_seat_is_refused(client, election, credential):
    choice = select_candidates(election.offices[0], "Ann Lee", "Bob Ray")

    response = post_ballot(client, election, build_cast_body(election, credential, [choice]))

    assert (response.status_code, response.json()["code"]) == (422, "invalid_ballot")


def test_copied_ballot_is_refused_without_using_up_the_credential(
    client, session, election, credential
):
    body = build_cast_body(election, create_voter(session, election)[1])
    post_ballot(client, election, body)

    response = post_ballot(client, election, {**body, "credential": credential})

    assert response.json()["code"] == "duplicate_ballot"
    assert post_ballot(client, election, build_cast_body(election, credential)).status_code == 201
