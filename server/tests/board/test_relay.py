from datetime import UTC, datetime, timedelta

import pytest
from sqlalchemy import func, select, update

from tallyseal.board.models import BoardMember
from tallyseal.board.tasks import delete_expired_relayed_shares
from tests.board.factories import get_error_code

BODY = {"blob": "c2VhbGVk-_"}


@pytest.fixture
def sender(board):
    board.complete_steps()
    board.request_as_member(board.members[0], "PUT", "/relay", BODY).raise_for_status()
    return board.members[0]


def expire_relay(session):
    session.execute(update(BoardMember).values(relay_expires_at=func.now()))
    session.commit()


def count_blobs(session):
    return session.scalar(select(func.count(BoardMember.relayed_blob)))


def test_the_same_account_can_read_the_blob_more_than_once(board, sender):
    replies = [board.request_as_member(sender, "GET", "/relay").json() for _ in range(2)]

    assert replies == [BODY, BODY]


def test_another_member_cannot_read_the_blob(board, sender):
    response = board.request_as_member(board.members[1], "GET", "/relay")

    assert get_error_code(response) == "transfer_not_found"


def test_the_blob_expires_in_ten_minutes(session, sender):
    expires_at = session.scalar(select(func.max(BoardMember.relay_expires_at)))

    assert timedelta(minutes=9) < expires_at - datetime.now(UTC) <= timedelta(minutes=10)


def test_an_expired_blob_is_refused_without_a_worker(session, board, sender):
    expire_relay(session)

    assert get_error_code(board.request_as_member(sender, "GET", "/relay")) == "transfer_expired"


def test_the_periodic_task_deletes_only_expired_blobs(session, sender):
    delete_expired_relayed_shares()
    assert count_blobs(session) == 1

    expire_relay(session)
    delete_expired_relayed_shares()

    assert count_blobs(session) == 0


def test_the_member_can_delete_the_blob(session, board, sender):
    board.request_as_member(sender, "DELETE", "/relay")

    assert count_blobs(session) == 0


def test_a_share_cannot_be_relayed_before_step_three(board):
    board.complete_steps(2)

    response = board.request_as_member(board.members[0], "PUT", "/relay", BODY)

    assert get_error_code(response) == "board_step_not_open"
