import pytest
from sqlalchemy import event

from tallyseal.access.models import Role
from tallyseal.core.inputs import Locale
from tallyseal.notices.models import NoticeKind, NoticeStatus
from tallyseal.notices.queue import queue_notice
from tests.access.factories import build_auth_headers, create_account
from tests.elections.factories import (
    build_motion,
    build_office,
    create_draft,
    create_election,
    get_time_from_now,
)
from tests.registration.factories import create_registrant, create_voter
from tests.results.factories import create_certified_election, reach_close_time
from tests.voting.factories import cast_votes, create_open_election


@pytest.fixture
def get_json(client, organiser):
    def send_request(path, account=organiser, **params):
        return client.get(path, params=params, headers=build_auth_headers(account)).json()

    return send_request


def create_bounce(session, election, *, is_resolved=False):
    notice = queue_notice(
        session,
        NoticeKind.CREDENTIAL,
        recipient="gone@example.org",
        locale=Locale.EN,
        organisation_id=election.organisation_id,
        election_id=election.id,
    )
    notice.status, notice.is_resolved = NoticeStatus.BOUNCED, is_resolved
    session.commit()


def test_pages_list_elections_by_state_and_then_by_urgency(get_json, session, organiser):
    organisation = organiser.organisation
    create_certified_election(session, organisation, title="Certified")
    create_draft(session, organisation, title="Older draft")
    create_draft(session, organisation, title="Newer draft")
    create_election(session, organisation, title="Published", opens_at=get_time_from_now(hours=1))
    create_election(session, organisation, title="Open", closes_at=get_time_from_now(days=9))
    create_election(session, organisation, title="Closing soon")
    create_election(session, title="Of another organisation")

    first_page = get_json("/elections", limit=4)
    second_page = get_json("/elections", limit=4, cursor=first_page["nextCursor"])

    assert [item["title"] for item in first_page["items"] + second_page["items"]] == [
        "Closing soon",
        "Open",
        "Published",
        "Newer draft",
        "Older draft",
        "Certified",
    ]


def test_summary_counts_only_its_own_election(get_json, session, organiser):
    offices = [build_office(), build_office("Treasurer"), build_motion()]
    create_draft(session, organiser.organisation, offices=offices)
    election = create_open_election(session, organiser.organisation)
    cast_votes(session, election, {"Ann Lee": 2})
    create_voter(session, election)
    create_registrant(session, election)

    names = ["officeCount", "motionCount", "voterCount", "ballotCount", "pendingRegistrationCount"]
    counts = [[item[name] for name in names] for item in get_json("/elections")["items"]]

    assert counts == [[1, 0, 3, 2, 1], [2, 1, 0, 0, 0]]


def test_query_count_does_not_grow_with_the_list(get_json, session, engine, organiser):
    def count_queries():
        statements = []

        def record_statement(_connection, _cursor, statement, *_arguments):
            statements.append(statement)

        event.listen(engine, "before_cursor_execute", record_statement)
        get_json("/elections")
        event.remove(engine, "before_cursor_execute", record_statement)
        return len(statements)

    create_election(session, organiser.organisation)
    expected = count_queries()
    create_election(session, organiser.organisation)
    create_draft(session, organiser.organisation)

    assert count_queries() == expected


def test_observer_list_has_no_drafts(get_json, session, organiser):
    observer = create_account(session, organiser.organisation, Role.OBSERVER)
    create_draft(session, organiser.organisation)
    create_election(session, organiser.organisation)

    assert [item["state"] for item in get_json("/elections", observer)["items"]] == ["open"]


def test_badges_sum_the_pending_items_of_the_organisation(get_json, session, organiser):
    first, second = (create_election(session, organiser.organisation) for _ in range(2))
    for election in (first, second, create_election(session)):
        create_registrant(session, election)
        create_bounce(session, election)
    create_bounce(session, first, is_resolved=True)

    assert get_json("/console/badges") == {
        "pendingRegistrationCount": 2,
        "pendingWriteInCount": 0,
        "undeliveredCount": 2,
    }


def test_pending_registrations_raise_no_badge_after_close(get_json, session, organiser):
    election = create_election(session, organiser.organisation)
    create_registrant(session, election)

    reach_close_time(session, election)

    assert get_json("/console/badges")["pendingRegistrationCount"] == 0


@pytest.mark.parametrize(
    ("quorum", "expected"),
    [(None, None), ({"kind": "count", "value": 7}, 7), ({"kind": "percentage", "value": 50}, 2)],
)
def test_overview_gives_the_quorum_for_the_current_roll(
    get_json, session, organiser, quorum, expected
):
    election = create_election(session, organiser.organisation, quorum=quorum)
    for _ in range(3):
        create_voter(session, election)

    assert get_json(f"/elections/{election.id}/overview")["requiredBallotCount"] == expected


def test_list_gives_the_quorum_of_each_election(get_json, session, organiser):
    quorum = {"kind": "count", "value": 4}
    create_certified_election(session, organiser.organisation, quorum=quorum)
    create_election(session, organiser.organisation)

    items = get_json("/elections")["items"]

    assert [item["requiredBallotCount"] for item in items] == [None, 4]
