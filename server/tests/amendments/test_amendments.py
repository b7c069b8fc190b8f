import json
from datetime import timedelta
from uuid import uuid4

import pytest
from sqlalchemy import select

from tallyseal.audit.models import AuditEntry
from tallyseal.elections.models import ElectionState
from tallyseal.results.decryption import submit_partial_decryption
from tallyseal.write_ins.models import WriteIn, WriteInStatus
from tests.access.factories import build_auth_headers
from tests.delivery.outbox import send_queued_mail
from tests.elections.factories import create_draft, get_time_from_now
from tests.registration.factories import create_voter
from tests.results.factories import (
    build_partial_decryption,
    create_board_election,
    create_certified_election,
    end_voting,
    reach_close_time,
    read_votes,
)
from tests.voting.factories import build_cast_body, cast_votes, create_open_election, post_ballot

REASON = "Resolved by the committee"


@pytest.fixture
def election(session, organiser):
    return create_open_election(session, organiser.organisation)


@pytest.fixture
def amend(client, session, organiser):
    def post_amendment(election, kind, **fields):
        reply = client.post(
            f"/elections/{election.id}/amendments/{kind}",
            json={"reason": REASON, **build_default_fields(election, kind), **fields},
            headers=build_auth_headers(organiser),
        )
        session.expire_all()
        return reply

    return post_amendment


@pytest.fixture
def create_ceremony(session, organiser):
    """Create a closed 2-of-3 election with `submitted_count` partial decryptions."""

    def create_closed_election(submitted_count):
        election, shares = create_board_election(
            session,
            [uuid4() for _ in range(3)],
            organisation=organiser.organisation,
            opens_at=get_time_from_now(days=-40),
        )
        cast_votes(session, election, {"Ann Lee": 1})
        end_voting(session, election)
        for account_id, share in list(shares.items())[:submitted_count]:
            partial = build_partial_decryption(session, election, account_id, share)
            submit_partial_decryption(session, election, partial)
        session.commit()
        return election

    return create_closed_election


def format_local_time(instant):
    return instant.replace(tzinfo=None).isoformat()


def build_default_fields(election, kind):
    """Extend by a day, or withdraw Ann Lee."""
    office = election.offices[0]
    return {
        "extension": {"localClosesAt": format_local_time(election.closes_at + timedelta(days=1))},
        "withdrawal": {"officeId": str(office.id), "optionId": str(office.candidates[0].id)},
        "cancellation": {},
    }[kind]


def get_field_code(reply, path):
    return reply.json()["params"]["fields"][path]["code"]


def test_extension_moves_the_close_and_keeps_the_sealed_configuration(amend, election):
    closes_at, configuration = election.closes_at, election.configuration

    amend(election, "extension")

    assert election.closes_at == closes_at + timedelta(days=1)
    assert election.configuration == configuration


@pytest.mark.parametrize("shift", [timedelta(0), timedelta(hours=-1)])
def test_extension_must_be_later(amend, election, shift):
    reply = amend(
        election, "extension", localClosesAt=format_local_time(election.closes_at + shift)
    )

    assert get_field_code(reply, "localClosesAt") == "extension_not_later"


def test_extension_to_a_skipped_time_is_refused(amend, session, organiser):
    election = create_open_election(session, organiser.organisation, time_zone="Europe/Paris")

    reply = amend(election, "extension", localClosesAt="2090-03-26T02:30")

    assert get_field_code(reply, "localClosesAt") == "time_does_not_exist"


def test_extension_cannot_reopen_voting(amend, session, election):
    reach_close_time(session, election)

    assert amend(election, "extension").json()["code"] == "extension_needs_open_voting"


def test_extension_waits_until_voting_opens(amend, session, organiser):
    opens_at = get_time_from_now(hours=1)
    election = create_open_election(session, organiser.organisation, opens_at=opens_at)

    assert amend(election, "extension").json()["code"] == "extension_needs_open_voting"


def test_candidate_who_withdraws_after_ten_ballots_is_not_elected(amend, client, session, election):
    cast_votes(session, election, {"Ann Lee": 7, "Bob Ray": 3})

    amend(election, "withdrawal")
    end_voting(session, election)

    ann, bob = election.offices[0].candidates
    record = client.get(f"/elections/{election.id}/record").json()
    [office] = json.loads(record["result"]["tallyJson"])["offices"]
    assert read_votes(session, election) == {"Ann Lee": 7, "Bob Ray": 3}
    assert office["electedOptionIds"] == [str(bob.id)]
    assert [(item["optionId"], item["reason"]) for item in record["amendments"]] == [
        (str(ann.id), REASON)
    ]


def test_candidate_cannot_withdraw_after_the_close(amend, create_ceremony):
    reply = amend(create_ceremony(submitted_count=0), "withdrawal")

    assert reply.json()["code"] == "withdrawal_after_close"


def test_candidate_withdraws_once(amend, election):
    amend(election, "withdrawal")

    assert amend(election, "withdrawal").json()["code"] == "candidate_not_standing"


@pytest.mark.parametrize(
    ("status", "expected"), [(WriteInStatus.APPROVED, 204), (WriteInStatus.PENDING, 409)]
)
def test_write_in_can_withdraw_only_once_approved(amend, session, election, status, expected):
    names = {"name": "Cy Doe", "normalized_name": "cy doe"}
    ids = {"election_id": election.id, "office_id": election.offices[0].id, "option_id": "a" * 64}
    session.add(WriteIn(status=status, **ids, **names))
    session.commit()

    assert amend(election, "withdrawal", optionId="a" * 64).status_code == expected


def test_list_names_the_withdrawn_and_the_standing_candidates(amend, client, organiser, election):
    amend(election, "withdrawal")

    reply = client.get(
        f"/elections/{election.id}/amendments", headers=build_auth_headers(organiser)
    ).json()

    assert [item["candidate"]["name"] for item in reply["amendments"]] == ["Ann Lee"]
    assert [item["name"] for item in reply["standingCandidates"]] == ["Bob Ray"]


def test_cancelled_election_takes_no_ballot(amend, client, session, election):
    body = build_cast_body(election, create_voter(session, election)[1])

    amend(election, "cancellation")

    assert post_ballot(client, election, body).json()["code"] == "election_cancelled"


def test_cancelled_election_is_never_tallied(amend, session, election):
    cast_votes(session, election, {"Ann Lee": 1})

    amend(election, "cancellation")
    end_voting(session, election)

    assert (election.state, election.results_hash) == (ElectionState.CANCELLED, None)


def test_closed_election_can_be_cancelled_before_any_partial_decryption(amend, create_ceremony):
    assert amend(create_ceremony(submitted_count=0), "cancellation").status_code == 204


def test_election_cannot_be_cancelled_once_a_member_has_decrypted(amend, create_ceremony):
    reply = amend(create_ceremony(submitted_count=1), "cancellation")

    assert reply.json()["code"] == "cancellation_during_decryption"


@pytest.mark.parametrize(("elapsed_days", "expected"), [(29, 409), (31, 204)])
def test_unfinished_decryption_can_be_cancelled_30_days_after_the_close(
    amend, session, create_ceremony, elapsed_days, expected
):
    election = create_ceremony(submitted_count=1)
    election.closes_at = get_time_from_now(days=-elapsed_days)
    session.commit()

    assert amend(election, "cancellation").status_code == expected


@pytest.mark.parametrize("create", [create_draft, create_certified_election])
@pytest.mark.parametrize("kind", ["withdrawal", "cancellation"])
def test_draft_or_counted_election_cannot_be_amended(amend, session, organiser, create, kind):
    assert amend(create(session, organiser.organisation), kind).json()["code"] == "not_amendable"


def test_cancellation_is_the_last_amendment(amend, election):
    amend(election, "cancellation")

    assert amend(election, "withdrawal").json()["code"] == "not_amendable"


@pytest.mark.parametrize("kind", ["extension", "withdrawal", "cancellation"])
def test_amendment_needs_a_reason(amend, election, kind):
    assert get_field_code(amend(election, kind, reason=" "), "reason") == "required"


@pytest.mark.parametrize(
    ("kind", "expected_text", "expected_action"),
    [
        ("extension", "now closes on", "election.extended"),
        ("withdrawal", "Ann Lee is no longer standing for Chair", "election.candidate_withdrawn"),
        ("cancellation", "has been cancelled", "election.cancelled"),
    ],
)
def test_amendment_is_audited_and_mailed_to_the_roll(
    amend, session, election, kind, expected_text, expected_action
):
    addresses = {create_voter(session, election)[0].email for _ in range(2)}

    amend(election, kind)

    messages = send_queued_mail(session)
    assert {message.to for message in messages} == addresses
    assert expected_text in messages[0].text
    assert REASON in messages[0].text
    assert session.scalars(select(AuditEntry.action)).all() == [expected_action]
