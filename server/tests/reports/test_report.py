from datetime import UTC, datetime

import pytest

from tallyseal.access.models import Role
from tests.access.factories import build_auth_headers, create_account
from tests.documents.pdf_text import extract_text, list_link_urls, remove_white_space
from tests.elections.factories import build_motion, build_office
from tests.protocol.encryption import OfficeChoice, select_candidates
from tests.registration.factories import create_voter
from tests.results.factories import add_amendment, create_certified_election, end_voting
from tests.voting.factories import cast_choices, create_open_election


@pytest.fixture
def observer(session):
    return create_account(session, role=Role.OBSERVER)


def download_report(client, account, election):
    url = f"/elections/{election.id}/report.pdf"
    return client.get(url, headers=build_auth_headers(account)).content


def list_missing_texts(content, expected_texts):
    text = extract_text(content)
    return [expected for expected in expected_texts if remove_white_space(expected) not in text]


def test_report_states_turnout_outcomes_amendments_and_seals(client, session, observer):
    office = build_office(names=["Ann", "Bob", "Cy"])
    election = create_open_election(
        session,
        observer.organisation,
        offices=[office, build_motion()],
        quorum={"kind": "percentage", "value": 50},
    )
    create_voter(session, election)
    for name, answer in [("Ann", "yes"), ("Bob", "no")]:
        cast_choices(session, election, [select_candidates(office, name), OfficeChoice([answer])])
    add_amendment(session, election, "extension", closes_at=datetime(2099, 3, 1, 18, tzinfo=UTC))
    cy_id = str(office.candidates[2].id)
    add_amendment(session, election, "withdrawal", "Moved", office_id=office.id, option_id=cy_id)
    end_voting(session, election)

    expected_texts = [
        "Voting closed 1 March 2099, 18:00 (UTC)",
        "2 of 3 (66.6%)",
        "Met: 2 ballots were needed.",
        "Ann 1 Tied",
        "1 seat is tied.",
        "Yes 1 Not carried",
        "Rule: at least 2/3 of the Yes and No votes. Out of 2, that is 2 Yes votes.",
        "Cy withdrew",
        "Reason: “Moved”",
        election.config_seal,
        election.roll_seal,
        election.results_hash,
    ]
    assert list_missing_texts(download_report(client, observer, election), expected_texts) == []


def test_report_says_that_the_quorum_was_missed(client, session, observer):
    quorum = {"kind": "count", "value": 5}
    election = create_certified_election(session, observer.organisation, {}, quorum=quorum)

    content = download_report(client, observer, election)

    assert list_missing_texts(content, ["0 of 0 (0%)", "Not met: 5 ballots were needed."]) == []


def test_report_links_to_the_verification_page(client, session, observer):
    election = create_certified_election(session, observer.organisation)

    urls = list_link_urls(download_report(client, observer, election))

    assert urls == [f"https://vote.example.org/e/{election.id}#{election.results_hash}"]


def test_long_motion_and_many_candidates_continue_on_further_pages(client, session, observer):
    names = [f"Candidate {index:03}" for index in range(100)]
    motion = build_motion(text="The rule reads thus. " * 470 + "End of motion.")
    election = create_certified_election(
        session, observer.organisation, {}, offices=[build_office(names=names), motion]
    )

    content = download_report(client, observer, election)

    assert list_missing_texts(content, [*names, "End of motion.", "Page 4"]) == []
