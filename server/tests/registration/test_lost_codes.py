import re

import pytest

from tallyseal.notices.models import Notice
from tallyseal.registration.lost_codes import create_new_code_token
from tests.delivery.outbox import send_queued_mail
from tests.elections.factories import create_election, get_time_from_now
from tests.registration.factories import (
    create_registrant,
    create_voter,
    extract_code,
    is_code_valid,
)


def request_link(client, email):
    return client.post("/lost-code-requests", json={"email": email})


def post_confirmation(client, token):
    return client.post("/lost-code-confirmations", json={"token": token})


def read_link(session):
    [mail] = send_queued_mail(session)
    return re.search(r"https://\S+/l/new-code#\S+", mail.text)[0]


def test_old_code_works_until_the_voter_confirms_and_then_only_the_new_one(client, session):
    voter, old_code = create_voter(session, create_election(session))
    roll_index = voter.roll_index
    request_link(client, voter.email)
    token = read_link(session).partition("#")[2]
    assert is_code_valid(session, old_code)

    post_confirmation(client, token)

    assert not is_code_valid(session, old_code)
    assert is_code_valid(session, extract_code(send_queued_mail(session)[0]))
    assert voter.roll_index == roll_index


def test_unknown_address_gets_the_same_reply(client, session):
    voter, _ = create_voter(session, create_election(session))

    known, unknown = request_link(client, voter.email), request_link(client, "no@example.org")

    assert (known.status_code, known.content) == (unknown.status_code, unknown.content)
    assert [mail.to for mail in send_queued_mail(session)] == [voter.email]


def test_pending_registrant_gets_no_link(client, session):
    registrant = create_registrant(session, create_election(session))

    request_link(client, registrant.email)

    assert send_queued_mail(session) == []


def test_voter_gets_one_link_per_election_that_has_not_closed(client, session):
    for title, hours in [("First", 1), ("Second", 2), ("Closed", -0.5)]:
        election = create_election(session, title=title, closes_at=get_time_from_now(hours=hours))
        create_voter(session, election, email="ann@example.org")

    request_link(client, "Ann@example.org")

    assert sorted(mail.subject.split()[-1] for mail in send_queued_mail(session)) == [
        "First",
        "Second",
    ]


@pytest.mark.parametrize("email", ["ann@example.org", "unknown@example.org"])
def test_fourth_request_in_an_hour_is_refused_for_any_address(client, session, email):
    create_voter(session, create_election(session), email="ann@example.org")

    statuses = [request_link(client, email).status_code for _ in range(4)]

    assert statuses == [204, 204, 204, 429]


def test_link_works_once(client, session):
    voter, _ = create_voter(session, create_election(session))
    token = create_new_code_token(voter)
    post_confirmation(client, token)

    assert post_confirmation(client, token).json()["code"] == "new_code_link_invalid"


def test_malformed_token_is_refused(client):
    assert post_confirmation(client, "not-a-token").json()["code"] == "new_code_link_invalid"


def test_confirmation_fails_after_close(client, session):
    election = create_election(session, closes_at=get_time_from_now(minutes=-1))
    voter, code = create_voter(session, election)

    assert (
        post_confirmation(client, create_new_code_token(voter)).json()["code"] == "election_closed"
    )
    assert is_code_valid(session, code)


def test_confirmation_leaves_the_organisers_resends_untouched(client, session, api):
    voter, _ = create_voter(session, api.election)

    post_confirmation(client, create_new_code_token(voter))

    options = api.get(f"notices/{session.query(Notice).one().id}/resend-options").json()
    assert options["remainingResendCount"] == 3


def test_mail_scanner_that_opens_the_links_changes_nothing(client, session):
    voter, code = create_voter(session, create_election(session))
    request_link(client, voter.email)
    link = read_link(session)

    for url in (link, f"https://vote.example.org/c#{code}"):
        client.head(url)
        client.get(url)

    assert is_code_valid(session, code)
    assert post_confirmation(client, link.partition("#")[2]).status_code == 200
