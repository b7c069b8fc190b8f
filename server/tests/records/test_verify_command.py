"""The independent TypeScript verifier accepts the records that this server publishes."""

from uuid import uuid4

import pytest

from tallyseal.results.decryption import submit_partial_decryption
from tests.access.factories import build_auth_headers
from tests.certificates.factories import settle_tie
from tests.elections.factories import build_motion, build_office, get_time_from_now
from tests.protocol.encryption import OfficeChoice, select_candidates
from tests.records import verifier
from tests.results.factories import (
    add_amendment,
    build_partial_decryption,
    create_board_election,
    create_certified_election,
    end_voting,
    run_scheduled_steps,
)
from tests.voting.factories import cast_choices
from tests.write_ins.factories import post_decision, propose_name


@pytest.fixture
def assert_record_verifies(client, tmp_path):
    def assert_record_verifies(election):
        response = client.get(f"/elections/{election.id}/record/download")
        verifier.assert_record_verifies(response.content, tmp_path)

    return assert_record_verifies


def test_record_without_ballots_verifies(session, assert_record_verifies):
    assert_record_verifies(create_certified_election(session, votes_by_name={}))


def test_record_with_a_settled_tie_verifies(client, session, organiser, assert_record_verifies):
    votes = {"Łukasz Żółć": 1, "Zoe\u0308": 1}
    offices = [build_office(names=list(votes))]
    election = create_certified_election(session, organiser.organisation, votes, offices=offices)

    settle_tie(client, organiser, election, "Łukasz Żółć").raise_for_status()

    assert_record_verifies(election)


def test_board_record_with_write_ins_a_motion_and_amendments_verifies(
    client, session, organiser, assert_record_verifies
):
    office = build_office(seats=2)
    election, shares = create_board_election(
        session,
        [uuid4() for _ in range(3)],
        organisation=organiser.organisation,
        offices=[office, build_motion()],
        allow_write_ins=True,
        quorum={"kind": "percentage", "value": 50},
    )
    cast_choices(session, election, [select_candidates(office, "Ann Lee"), OfficeChoice(["yes"])])
    write_ins = [propose_name(session, election, name) for name in ["Dee", " DEE", "Eve"]]
    post_decision(client, build_auth_headers(organiser), write_ins[0], "approve").raise_for_status()
    for _ in range(3):
        cast_choices(session, election, [OfficeChoice(*[[write_ins[0].option_id]] * 2)])
    add_amendment(session, election, "extension", closes_at=get_time_from_now(days=2))
    ann_id = str(office.candidates[0].id)
    add_amendment(session, election, "withdrawal", office_id=office.id, option_id=ann_id)

    end_voting(session, election)
    for member in list(shares.items())[1:]:
        partial = build_partial_decryption(session, election, *member)
        submit_partial_decryption(session, election, partial)
    run_scheduled_steps(session, election)

    assert election.state == "certified"
    assert_record_verifies(election)
