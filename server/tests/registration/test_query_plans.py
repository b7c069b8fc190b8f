"""Bulk changes stay linear on a connection that cached its plans while the tables were small."""

import pytest
from sqlalchemy import func, insert, select, text

from tallyseal.directory.imports.rows import MemberRow
from tallyseal.directory.imports.storage import store_rows
from tallyseal.directory.models import Member
from tallyseal.registration.member_selection import add_selection
from tallyseal.registration.models import Registrant
from tallyseal.registration.review import approve_pending, reject_pending
from tallyseal.registration.schemas import AddVotersRequest
from tests.access.factories import create_actor
from tests.elections.factories import create_election

SMALL_COUNT = 20
LARGE_COUNT = 2000
MAX_FULL_SCAN_COUNT = 100


def build_people(actor, indexes):
    return [
        {"organisation_id": actor.organisation_id, "name": "Vera", "email": f"v{index}@example.org"}
        for index in indexes
    ]


def insert_registrants(session, actor, election, indexes):
    rows = [
        {**person, "election_id": election.id, "position": index, "locale": "en"}
        for index, person in zip(indexes, build_people(actor, indexes), strict=True)
    ]
    session.execute(insert(Registrant), rows)


def approve_all(session, actor, election_id, shown_count):
    return approve_pending(session, actor, election_id, shown_count).count


def add_all_members(session, actor, election_id, count):
    request = AddVotersRequest(selection={"kind": "all"}, expected_count=count)
    return add_selection(session, actor, election_id, request).added_count


def count_full_scans(session):
    tables = ("member", "registrant")
    return sum(
        session.scalar(select(func.pg_stat_get_xact_numscans(func.to_regclass(table))))
        for table in tables
    )


@pytest.fixture
def actor(session):
    return create_actor(session)


@pytest.fixture
def election(session, actor):
    """An empty roll, after a small one. Nothing commits, so the session keeps its connection."""
    small_election, election = (create_election(session, actor.organisation) for _ in range(2))
    session.execute(text("TRUNCATE member CASCADE"))
    session.execute(insert(Member), build_people(actor, range(SMALL_COUNT)))
    insert_registrants(session, actor, small_election, range(SMALL_COUNT))
    session.execute(text("ANALYZE member, registrant"))
    add_all_members(session, actor, small_election.id, SMALL_COUNT)
    return election


@pytest.mark.parametrize("change_roll", [add_all_members, approve_all, reject_pending])
def test_bulk_change_does_not_scan_a_table_per_row(session, actor, election, change_roll):
    session.execute(insert(Member), build_people(actor, range(SMALL_COUNT, LARGE_COUNT)))
    insert_registrants(session, actor, election, range(LARGE_COUNT))
    initial_scan_count = count_full_scans(session)

    changed_count = change_roll(session, actor, election.id, LARGE_COUNT)

    assert changed_count == LARGE_COUNT
    assert count_full_scans(session) - initial_scan_count < MAX_FULL_SCAN_COUNT


def test_changing_every_address_does_not_scan_a_table_per_row(session, actor, election):
    session.execute(insert(Member), build_people(actor, range(SMALL_COUNT, LARGE_COUNT)))
    insert_registrants(session, actor, election, range(LARGE_COUNT))
    member_ids = dict(enumerate(session.scalars(select(Member.id))))
    rows = [MemberRow(index, "", f"w{index}@example.org", None, None, []) for index in member_ids]
    initial_scan_count = count_full_scans(session)

    store_rows(session, actor.organisation_id, rows, member_ids, [])

    assert count_full_scans(session) - initial_scan_count < MAX_FULL_SCAN_COUNT


def test_adding_unregistered_members_does_not_scan_a_table_per_row(session, actor, election):
    session.execute(insert(Member), build_people(actor, range(SMALL_COUNT, LARGE_COUNT)))
    initial_scan_count = count_full_scans(session)

    add_all_members(session, actor, election.id, LARGE_COUNT)

    assert count_full_scans(session) - initial_scan_count < MAX_FULL_SCAN_COUNT
