from concurrent.futures import ThreadPoolExecutor

import pytest
from sqlalchemy import text

from tallyseal.core.database import open_session
from tallyseal.core.errors import ApiError
from tallyseal.participation.bitmap import read_voted_bits
from tallyseal.participation.service import (
    close_participation,
    mark_voted,
    require_not_closed,
)
from tests.participation.factories import read_ballot_count
from tests.participation.locks import wait_until_blocked
from tests.results.factories import reach_close_time
from tests.voting.factories import create_open_election


def run_in_transaction(function, *arguments):
    with open_session() as session:
        function(session, *arguments)


def test_bitmap_grows_to_hold_exactly_the_marked_indexes(session):
    election = create_open_election(session)

    for roll_index in [9, 249_999, 0, 7]:
        mark_voted(session, election.id, roll_index)

    bits = read_voted_bits(session, election.id)
    assert [index for index in range(250_100) if bits.has_voted(index)] == [0, 7, 9, 249_999]


def test_turnout_counts_each_election_apart(session):
    election, other = create_open_election(session), create_open_election(session)

    mark_voted(session, election.id, 3)

    assert (read_ballot_count(session, election), read_ballot_count(session, other)) == (1, 0)


def test_roll_changes_are_refused_from_the_close_time_without_a_worker(session):
    election = create_open_election(session)
    reach_close_time(session, election)

    with pytest.raises(ApiError, match="Voting has closed"):
        require_not_closed(session, election.id)


@pytest.mark.parametrize("call", [(mark_voted, 0), (require_not_closed,)], ids=["cast", "roll"])
def test_change_that_waits_for_the_close_is_refused(session, call):
    election = create_open_election(session)
    close_participation(session, election.id)

    with ThreadPoolExecutor() as executor:
        change = executor.submit(run_in_transaction, call[0], election.id, *call[1:])
        wait_until_blocked()
        session.commit()

    assert change.exception().code == "election_closed"


def test_close_waits_for_a_roll_change_in_progress(session):
    election = create_open_election(session)
    require_not_closed(session, election.id)

    with ThreadPoolExecutor() as executor:
        close = executor.submit(run_in_transaction, close_participation, election.id)
        wait_until_blocked()
        assert not close.done()
        session.commit()

    assert close.exception() is None


def test_cast_does_not_wait_for_a_roll_change_in_progress(session):
    election = create_open_election(session)
    require_not_closed(session, election.id)

    with open_session() as cast_session:
        cast_session.execute(text("SET LOCAL lock_timeout = '5s'"))
        mark_voted(cast_session, election.id, 0)

    assert read_ballot_count(session, election) == 1
