import subprocess
import sys
from concurrent.futures import ThreadPoolExecutor
from hashlib import sha256

import pytest
from cryptography.exceptions import InvalidTag
from pydantic import SecretStr
from sqlalchemy import select, text

from tallyseal.audit.models import AuditEntry
from tallyseal.participation.models import Participation
from tallyseal.protocol.group import encode_scalar
from tallyseal.registration.models import CredentialChange
from tallyseal.results import tasks
from tallyseal.results.models import ElectionRecord, ServerKey
from tallyseal.results.server_key import read_private_key
from tallyseal.results.stored_record import SealedResult
from tests.elections.factories import build_motion, build_office
from tests.participation.locks import wait_until_blocked
from tests.polling import wait_until
from tests.protocol.encryption import OfficeChoice, select_candidates
from tests.registration.factories import create_registrant, create_voter
from tests.results.factories import (
    add_amendment,
    cancel_election,
    create_certified_election,
    end_voting,
    reach_close_time,
    read_votes,
    run_scheduled_steps,
)
from tests.voting.factories import cast_choices, cast_votes, create_open_election

VOTES = {"Ann Lee": 2, "Bob Ray": 1}


@pytest.fixture
def election(session):
    election = create_open_election(session)
    cast_votes(session, election, VOTES)
    return election


def list_audit_actions(session):
    return session.scalars(select(AuditEntry.action).order_by(AuditEntry.seq)).all()


def test_tally_counts_an_office_and_a_motion_on_one_ballot(session):
    office = build_office(seats=2, names=["Ann", "Bob", "Cy"])
    election = create_open_election(session, offices=[office, build_motion()])
    for names, answers in [(["Ann", "Bob"], ["yes"]), (["Ann"], ["abstain"]), ([], [])]:
        cast_choices(session, election, [select_candidates(office, *names), OfficeChoice(answers)])

    end_voting(session, election)

    assert read_votes(session, election) == {"Ann": 2, "Bob": 1, "Cy": 0}
    assert read_votes(session, election, 1) == {"yes": 1, "no": 0, "abstain": 1}


def test_election_without_voters_or_ballots_is_certified_with_unfilled_seats(session):
    election = create_certified_election(session, votes_by_name={})

    assert election.state == "certified"
    assert SealedResult(session, election).tally.offices[0].unfilled_seat_count == 1


def test_roll_seal_covers_exactly_the_approved_registrants(session):
    election = create_open_election(session)
    hashes = [create_voter(session, election)[0].credential_hash for _ in range(3)]
    create_registrant(session, election)

    end_voting(session, election)

    assert election.roll_seal == sha256(bytes.fromhex("".join(sorted(hashes)))).hexdigest()


def test_tally_counts_address_changes_but_not_resends(session, election):
    voter, _ = create_voter(session, election)
    for kind in ["address_change", "resend"]:
        session.add(CredentialChange(election_id=election.id, registrant_id=voter.id, kind=kind))

    end_voting(session, election)

    assert SealedResult(session, election).tally.address_change_count == 1


def test_ballots_stay_valid_when_their_candidate_withdraws(session):
    election = create_open_election(session)
    cast_votes(session, election, {"Ann Lee": 8, "Bob Ray": 2})
    office = election.offices[0]
    ann_id, bob_id = (str(candidate.id) for candidate in office.candidates)
    add_amendment(session, election, "withdrawal", office_id=office.id, option_id=ann_id)

    end_voting(session, election)

    tally = SealedResult(session, election).tally
    assert read_votes(session, election) == {"Ann Lee": 8, "Bob Ray": 2}
    assert tally.offices[0].elected_option_ids == [bob_id]
    assert [amendment.option_id for amendment in tally.amendments] == [ann_id]


def test_open_election_is_left_alone(session, election):
    run_scheduled_steps(session, election)

    assert session.get(ElectionRecord, election.id) is None
    assert election.state == "open"


def test_cancelled_election_is_shuffled_but_never_decrypted(session, election):
    cancel_election(session, election)

    end_voting(session, election)

    assert (election.state, election.results_hash) == ("cancelled", None)
    assert session.get(ServerKey, election.id) is None
    assert session.scalar(text("SELECT count(DISTINCT xmin::text) FROM ballot")) == 1


def test_server_key_is_stored_encrypted(session, election):
    private_key = encode_scalar(read_private_key(session, election.id))

    assert private_key not in session.get_one(ServerKey, election.id).encrypted_private_key


def test_server_key_is_deleted_after_the_tally(session, election):
    end_voting(session, election)

    assert session.get(ServerKey, election.id) is None


def test_tally_resumes_once_a_changed_secret_is_restored(session, election, settings, monkeypatch):
    with monkeypatch.context() as patch:
        patch.setattr(settings, "election_key_secret", SecretStr("x" * 32))
        with pytest.raises(InvalidTag):
            end_voting(session, election)

    run_scheduled_steps(session, election)

    assert read_votes(session, election) == VOTES


def test_beat_dispatches_only_elections_with_a_step_due(session, election, monkeypatch):
    create_certified_election(session)
    create_open_election(session)
    reach_close_time(session, election)
    dispatched_ids = []
    monkeypatch.setattr(tasks, "dispatch_task", lambda _task, value: dispatched_ids.append(value))

    tasks.dispatch_ended_elections()

    assert dispatched_ids == [str(election.id)]


def test_concurrent_workers_close_and_tally_once(session, election):
    reach_close_time(session, election)

    with ThreadPoolExecutor(4) as executor:
        list(executor.map(tasks.conclude_election, [str(election.id)] * 4))
    run_scheduled_steps(session, election)

    assert list_audit_actions(session) == ["count.closed", "count.tallied", "count.certified"]
    assert read_votes(session, election) == VOTES


@pytest.mark.parametrize("blocked_table", ["roll_page", "partial_decryption"])
def test_next_worker_finishes_what_a_killed_worker_began(session, election, blocked_table):
    reach_close_time(session, election)
    session.execute(text(f"LOCK TABLE {blocked_table} IN SHARE MODE"))
    script = (
        "import tallyseal.worker, tallyseal.results.tasks as tasks;"
        f"tasks.conclude_election('{election.id}')"
    )
    with subprocess.Popen([sys.executable, "-c", script]) as worker:
        try:
            wait_until_blocked()
        finally:
            worker.kill()

    wait_until(lambda: run_scheduled_steps(session, election) or election.state == "certified")

    assert read_votes(session, election) == VOTES
    assert list_audit_actions(session) == ["count.closed", "count.tallied", "count.certified"]


def test_vacuum_that_gets_no_lock_is_retried_without_delaying_the_tally(engine, session, election):
    with engine.connect() as reader:
        reader.execute(select(Participation.election_id))
        end_voting(session, election)
    assert election.state == "certified"
    assert not session.get_one(Participation, election.id).is_vacuumed

    run_scheduled_steps(session, election)

    assert session.get_one(Participation, election.id).is_vacuumed
