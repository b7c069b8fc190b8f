import pytest
from sqlalchemy import select

from tallyseal.elections.models import Election, ElectionState
from tests.elections.factories import create_draft, create_election, get_time_from_now

PAST = {"opens_at": get_time_from_now(days=-2), "closes_at": get_time_from_now(days=-1)}
FUTURE = {"opens_at": get_time_from_now(days=1), "closes_at": get_time_from_now(days=2)}
NOW = get_time_from_now()


def test_draft_stays_a_draft_inside_its_voting_period(session):
    assert create_draft(session).state is ElectionState.DRAFT


@pytest.mark.parametrize(
    ("columns", "expected"),
    [
        (FUTURE, ElectionState.PUBLISHED),
        ({}, ElectionState.OPEN),
        (PAST, ElectionState.CLOSED),
        ({**PAST, "tallied_at": NOW}, ElectionState.TALLIED),
        ({**PAST, "tallied_at": NOW, "certified_at": NOW}, ElectionState.CERTIFIED),
        ({"cancelled_at": NOW}, ElectionState.CANCELLED),
    ],
)
def test_state_follows_the_database_clock(session, columns, expected):
    election = create_election(session, **columns)

    assert election.state is expected
    assert session.scalar(select(Election.id).where(Election.state == expected)) == election.id
