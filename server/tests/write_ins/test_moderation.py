import pytest
from sqlalchemy import select

from tallyseal.audit.models import AuditEntry
from tallyseal.write_ins.tasks import queue_write_in_alerts
from tests.access.factories import build_auth_headers, create_account
from tests.delivery.outbox import send_queued_mail
from tests.elections.factories import build_office, get_time_from_now
from tests.results.factories import reach_close_time
from tests.voting.factories import create_open_election
from tests.write_ins.factories import post_decision, propose_name


def list_write_ins(client, headers, election, **params):
    url = f"/elections/{election.id}/write-ins"
    return client.get(url, headers=headers, params=params).json()["items"]


def send_alerts(session, election, **time_left):
    election.closes_at = get_time_from_now(**time_left)
    session.commit()
    queue_write_in_alerts()
    queue_write_in_alerts()
    return send_queued_mail(session)


def test_queue_is_alphabetical_and_holds_each_name_once(client, session, election, headers):
    for name in ["zed  Young", "Dee Fox", "DEE FOX", "abe Hill"]:
        propose_name(session, election, name)

    names = [item["name"] for item in list_write_ins(client, headers, election)]

    assert names == ["abe Hill", "Dee Fox", "zed Young"]


def test_search_ignores_accents(client, session, election, headers):
    for name in ["Łukasz Żółć", "Dee Fox"]:
        propose_name(session, election, name)

    items = list_write_ins(client, headers, election, search="zolc")

    assert [item["name"] for item in items] == ["Łukasz Żółć"]


def test_rejection_keeps_its_reason(client, session, election, headers):
    propose_name(session, election, "Abe Hill")
    post_decision(
        client, headers, propose_name(session, election, "Dee Fox"), "reject", "Not eligible"
    )

    (item,) = list_write_ins(client, headers, election, status="rejected")

    assert (item["name"], item["rejectionReason"]) == ("Dee Fox", "Not eligible")


def test_rejection_needs_a_reason(client, session, election, headers):
    response = post_decision(
        client, headers, propose_name(session, election, "Dee Fox"), "reject", " "
    )

    assert response.json()["params"]["fields"]["reason"]["code"] == "required"


def test_summary_counts_each_status(client, session, election, headers):
    write_ins = [propose_name(session, election, name) for name in "ABC"]
    post_decision(client, headers, write_ins[0], "approve")

    summary = client.get(f"/elections/{election.id}/write-ins/summary", headers=headers).json()

    expected = {"pendingCount": 2, "approvedCount": 1, "rejectedCount": 0, "isModerationOpen": True}
    assert summary == expected


def test_decision_is_audited_without_the_name(client, session, election, headers):
    post_decision(client, headers, propose_name(session, election, "Dee Fox"), "approve")

    entry = session.scalars(select(AuditEntry)).one()

    assert entry.action == "write_in.approved"
    assert "Dee" not in entry.payload


@pytest.mark.parametrize(("first", "second"), [("approve", "reject"), ("reject", "approve")])
def test_decision_is_final(client, session, election, headers, first, second):
    write_in = propose_name(session, election, "Dee Fox")
    post_decision(client, headers, write_in, first)

    response = post_decision(client, headers, write_in, second)

    assert response.json()["code"] == "write_in_already_moderated"


def test_moderation_ends_at_close(client, session, election, headers):
    write_in = propose_name(session, election, "Dee Fox")
    reach_close_time(session, election)

    assert post_decision(client, headers, write_in, "approve").json()["code"] == "election_closed"


def test_another_organisation_cannot_moderate(client, session, election):
    write_in = propose_name(session, election, "Dee Fox")

    response = post_decision(
        client, build_auth_headers(create_account(session)), write_in, "approve"
    )

    assert response.status_code == 404


def test_approval_cannot_take_an_office_past_100_candidates(client, session, organiser, headers):
    office = build_office(names=[f"Candidate {index}" for index in range(99)])
    election = create_open_election(
        session, organiser.organisation, offices=[office], allow_write_ins=True
    )
    write_ins = [propose_name(session, election, name) for name in "AB"]

    replies = [post_decision(client, headers, write_in, "approve").json() for write_in in write_ins]

    assert [reply.get("code") for reply in replies] == [None, "write_in_limit_reached"]


def test_organiser_is_alerted_once_on_the_last_day(session, election, organiser):
    propose_name(session, election, "Dee Fox")

    (mail,) = send_alerts(session, election, hours=5)

    assert mail.to == organiser.email
    assert "1 write-in name needs your decision" in mail.html


def test_no_alert_while_close_is_days_away(session, election):
    propose_name(session, election, "Dee Fox")

    assert send_alerts(session, election, days=2) == []


def test_no_alert_without_a_pending_name(client, session, election, headers):
    post_decision(client, headers, propose_name(session, election, "Dee Fox"), "approve")

    assert send_alerts(session, election, minutes=30) == []
