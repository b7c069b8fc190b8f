import pytest

from tests.board.factories import get_error_code
from tests.delivery.outbox import send_queued_mail
from tests.results.factories import (
    build_partial_decryption,
    cancel_election,
    end_voting,
    reach_close_time,
    read_votes,
)
from tests.voting.factories import cast_votes

VOTES = {"Ann Lee": 2, "Bob Ray": 1}


@pytest.fixture
def closed_board(session, published_board):
    cast_votes(session, published_board.election, VOTES)
    send_queued_mail(session)
    end_voting(session, published_board.election)
    return published_board


def build_body(session, board, member, share=None):
    share = share or board.generated.shares[member.id]
    return {"factors": build_partial_decryption(session, board.election, member.id, share).factors}


def submit_share(session, board, member, share=None):
    body = build_body(session, board, member, share)
    return board.request_as_member(member, "POST", "/decryption", body)


def test_the_stage_is_closing_until_the_ballots_are_published(session, published_board):
    reach_close_time(session, published_board.election)

    assert published_board.read_progress()["stage"] == "closing"


def test_every_member_is_mailed_at_close(session, closed_board):
    mails = [mail for mail in send_queued_mail(session) if "Open the results" in mail.subject]

    assert sorted(mail.to for mail in mails) == sorted(closed_board.emails)
    assert f"/l/board/{closed_board.election.id}" in mails[0].text


def test_no_route_gives_a_total_before_the_kth_share(session, closed_board):
    submit_share(session, closed_board, closed_board.members[0]).raise_for_status()

    assert closed_board.read_member_fields("status") == ["submitted", "due", "due"]
    assert closed_board.request_as_organiser("GET", "/results").json()["tallyJson"] is None
    assert closed_board.request_as_organiser("GET", "/record").json()["result"] is None
    assert "factors" not in closed_board.request_as_organiser("GET", "/record/download").text


@pytest.mark.parametrize("lost_index", range(3))
def test_a_two_of_three_board_opens_the_result_without_any_one_member(
    session, closed_board, lost_index
):
    for member in closed_board.members:
        if member is not closed_board.members[lost_index]:
            submit_share(session, closed_board, member).raise_for_status()

    session.expire_all()
    assert closed_board.read_progress()["stage"] == "opened"
    assert read_votes(session, closed_board.election) == VOTES


def test_a_forged_partial_decryption_is_refused_and_the_ceremony_goes_on(session, closed_board):
    member = closed_board.members[0]

    response = submit_share(session, closed_board, member, share=1)

    assert get_error_code(response) == "invalid_partial_decryption"
    assert submit_share(session, closed_board, member).is_success


def test_another_members_partial_decryption_is_refused(session, closed_board):
    body = build_body(session, closed_board, closed_board.members[0])

    response = closed_board.request_as_member(closed_board.members[1], "POST", "/decryption", body)

    assert get_error_code(response) == "invalid_partial_decryption"


def test_a_repeated_partial_decryption_counts_once(session, closed_board):
    submit_share(session, closed_board, closed_board.members[0])

    response = submit_share(session, closed_board, closed_board.members[0])

    assert get_error_code(response) == "partial_decryption_repeated"
    assert closed_board.read_progress()["stage"] == "decryption"


def test_a_partial_decryption_is_refused_while_voting_is_open(published_board):
    member = published_board.members[0]

    response = published_board.request_as_member(member, "POST", "/decryption", {"factors": []})

    assert get_error_code(response) == "record_not_published"


def test_a_cancelled_election_is_never_decrypted(session, closed_board):
    member = closed_board.members[0]
    body = build_body(session, closed_board, member)
    cancel_election(session, closed_board.election)

    response = closed_board.request_as_member(member, "POST", "/decryption", body)

    assert get_error_code(response) == "record_not_published"
    assert closed_board.read_membership(member)["board"]["stage"] == "cancelled"
