from concurrent.futures import ThreadPoolExecutor

from sqlalchemy import select, text

from tallyseal.participation.bitmap import read_voted_bits
from tallyseal.voting.models import Ballot
from tests.participation.locks import wait_until_blocked
from tests.registration.factories import create_voter
from tests.system.api_process import run_api_process
from tests.voting.factories import build_cast_body, create_open_election, post_ballot


def test_server_killed_between_the_bit_and_the_ballot_loses_no_vote(client, session, tmp_path):
    election = create_open_election(session)
    bodies = [build_cast_body(election, create_voter(session, election)[1]) for _ in range(8)]

    with run_api_process(tmp_path) as process, ThreadPoolExecutor(5) as executor:
        receipts = [post_ballot(process.client, election, body).json() for body in bodies[:3]]
        # The next cast sets its bit and then waits here; the others wait behind it.
        session.execute(text("LOCK TABLE ballot IN SHARE MODE"))
        for body in bodies[3:]:
            executor.submit(post_ballot, process.client, election, body)
        wait_until_blocked(5)
        process.kill()
        session.rollback()

    bits = read_voted_bits(session, election.id)
    assert [bits.has_voted(index) for index in range(8)] == [True] * 3 + [False] * 5
    stored_hashes = set(session.scalars(select(Ballot.receipt_hash)))
    assert stored_hashes == {receipt["receiptHash"] for receipt in receipts}
    assert [post_ballot(client, election, body).status_code for body in bodies[3:]] == [201] * 5
