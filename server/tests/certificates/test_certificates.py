import pytest
from sqlalchemy import select

from tallyseal.certificates.models import Certificate
from tests.access.factories import build_auth_headers
from tests.certificates.factories import settle_tie
from tests.elections.factories import build_office
from tests.results.factories import create_certified_election, run_scheduled_steps
from tests.voting.factories import create_open_election

TIED_VOTES = {"Eve": 3, "Cy": 5, "Ann": 10, "Dee": 5, "Bob": 8}


@pytest.fixture
def tied_election(session, organiser):
    offices = [build_office(seats=3, names=list(TIED_VOTES))]
    return create_certified_election(session, organiser.organisation, TIED_VOTES, offices=offices)


def list_holders(client, organiser, election):
    url = f"/elections/{election.id}/certificates"
    items = client.get(url, headers=build_auth_headers(organiser)).json()["items"]
    return [item["holderName"] for item in items]


def test_three_seats_with_a_tie_for_the_last_give_two_certificates(
    client, organiser, tied_election
):
    assert tied_election.state == "certified"
    assert list_holders(client, organiser, tied_election) == ["Ann", "Bob"]


def test_settlement_adds_a_certificate_and_leaves_the_results_hash(
    client, organiser, tied_election
):
    settle_tie(client, organiser, tied_election, "Dee")

    result = client.get(f"/elections/{tied_election.id}/record").json()["result"]
    assert list_holders(client, organiser, tied_election) == ["Ann", "Bob", "Dee"]
    assert [settlement["statement"] for settlement in result["tieSettlements"]] == ["By lot"]
    assert result["resultsHash"] == tied_election.results_hash


def test_tie_is_settled_only_once(client, organiser, tied_election):
    settle_tie(client, organiser, tied_election, "Dee")

    response = settle_tie(client, organiser, tied_election, "Cy")

    assert response.json()["code"] == "tie_already_settled"


@pytest.mark.parametrize("names", [["Eve"], ["Ann"], ["Cy", "Dee"]])
def test_settlement_elects_exactly_the_tied_seats_from_the_tied(
    client, organiser, tied_election, names
):
    response = settle_tie(client, organiser, tied_election, *names)

    assert response.json()["code"] == "invalid_tie_selection"


@pytest.mark.parametrize(
    ("create_election", "expected_code"),
    [(create_certified_election, "no_tie"), (create_open_election, "results_not_ready")],
)
def test_settlement_needs_a_tie(client, session, organiser, create_election, expected_code):
    election = create_election(session, organiser.organisation)

    assert settle_tie(client, organiser, election, "Bob Ray").json()["code"] == expected_code


def test_missed_quorum_certifies_the_election_without_a_certificate(client, session, organiser):
    quorum = {"kind": "count", "value": 4}

    election = create_certified_election(session, organiser.organisation, quorum=quorum)

    assert election.state == "certified"
    assert list_holders(client, organiser, election) == []


def test_repeated_task_issues_no_second_certificate(client, session, organiser):
    election = create_certified_election(session, organiser.organisation)

    run_scheduled_steps(session, election)

    assert list_holders(client, organiser, election) == ["Ann Lee"]


def test_verify_code_has_ten_symbols(session):
    create_certified_election(session)

    assert len(session.scalar(select(Certificate.verify_code))) == 10


def test_verify_code_is_found_however_it_is_typed(client, session):
    election = create_certified_election(session)
    session.scalar(select(Certificate)).verify_code = "M4TQ8ZC011"
    session.commit()

    body = client.get("/verify/m4tq8-zcoil").json()

    assert (body["electionId"], body["holderName"]) == (str(election.id), "Ann Lee")


def test_unknown_verify_code_is_refused(client):
    response = client.get("/verify/0000000000")

    assert (response.status_code, response.json()["code"]) == (404, "unknown_verify_code")
