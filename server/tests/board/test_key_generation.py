import json
from uuid import uuid4

import pytest

from tests.board.factories import get_error_code
from tests.protocol.factories import generate_board


def generate_other_key(board, election_id=None, threshold=2, attempt=1):
    account_ids = [member.id for member in board.members]
    return generate_board(election_id or board.election.id, account_ids, threshold, attempt).key


def build_key_check(board, member, share=None):
    context = f"check:{board.read_membership(member)['checkNonce']}"
    return board.build_possession(member, context, share)


@pytest.mark.parametrize(
    ("step_count", "expected"),
    [(0, "packages"), (1, "sub_shares"), (2, "confirmations"), (3, "ready")],
)
def test_the_stage_follows_the_steps_of_all_members(board, step_count, expected):
    board.complete_steps(step_count)

    assert board.read_progress()["stage"] == expected


def test_progress_shows_whom_the_board_waits_for(board):
    board.submit_package(board.members[1])

    assert board.read_member_fields("status") == ["due", "waiting", "due"]


def test_packages_are_withheld_until_all_are_in(board):
    board.submit_package(board.members[0])

    assert board.read_membership(board.members[1])["packages"] == []


def test_a_wrong_number_of_commitments_is_refused_and_setup_goes_on(board):
    response = board.submit_package(board.members[0], generate_other_key(board, threshold=3))

    assert get_error_code(response) == "wrong_commitment_count"
    assert board.submit_package(board.members[0]).is_success


@pytest.mark.parametrize("origin", [{"election_id": uuid4()}, {"attempt": 2}], ids=list)
def test_a_package_from_another_election_or_attempt_is_refused(board, origin):
    response = board.submit_package(board.members[0], generate_other_key(board, **origin))

    assert get_error_code(response) == "invalid_board_package"


def test_another_members_package_is_refused(board):
    package = board.generated.key.members[0].model_dump(mode="json")
    other_member = next(
        member for member in board.members if str(member.id) != package["accountId"]
    )

    assert get_error_code(board.submit_package(other_member, **package)) == "invalid_board_package"


@pytest.mark.parametrize("transport_public_key", ["", "02" + "ff" * 32])
def test_a_malformed_transport_key_is_refused(board, transport_public_key):
    response = board.submit_package(board.members[0], transportPublicKey=transport_public_key)

    assert get_error_code(response) == "invalid_board_package"


def test_the_same_package_can_be_sent_again(board):
    board.complete_steps(1)

    assert board.submit_package(board.members[0]).is_success


def test_a_stored_package_cannot_be_replaced(board):
    board.submit_package(board.members[0])

    response = board.submit_package(board.members[0], generate_other_key(board))

    assert get_error_code(response) == "board_step_repeated"


def test_a_step_of_the_attempt_before_a_restart_is_refused(board):
    board.request_as_organiser("POST", "/board/restart")

    assert get_error_code(board.submit_package(board.members[0])) == "board_attempt_outdated"


def test_sub_shares_wait_for_every_package(board):
    board.submit_package(board.members[0])

    assert get_error_code(board.submit_sub_shares(board.members[0])) == "board_step_not_open"


@pytest.mark.parametrize("indexes", [[1], [1, 1], [0, 1], [1, 2, 2]], ids=str)
def test_sub_shares_must_address_each_other_member_once(board, indexes):
    board.complete_steps(1)

    response = board.submit_sub_shares(board.members[0], [board.members[i] for i in indexes])

    assert get_error_code(response) == "wrong_sub_share_recipients"


def test_a_sub_share_of_the_wrong_length_is_refused(board):
    board.complete_steps(1)

    response = board.submit_sub_shares(board.members[0], byte_length=32)

    assert get_error_code(response) == "invalid_input"


def test_a_member_receives_only_their_own_sub_shares(board):
    board.complete_steps(2)
    recipient, *senders = board.members

    sub_shares = board.read_membership(recipient)["subShares"]

    assert [(item["senderAccountId"], item["recipientAccountId"]) for item in sub_shares] == [
        (str(sender.id), str(recipient.id)) for sender in senders
    ]


def test_a_confirmation_with_a_wrong_share_is_refused_and_setup_goes_on(board):
    board.complete_steps(2)

    response = board.confirm_key(board.members[0], share=1)

    assert get_error_code(response) == "invalid_possession_proof"
    assert board.confirm_key(board.members[0]).is_success


def test_publish_waits_for_the_last_confirmation(board):
    board.complete_steps(2)
    for member in board.members[:2]:
        board.confirm_key(member)

    assert get_error_code(board.publish()) == "board_key_not_ready"


def test_publish_seals_the_boards_key(published_board):
    key = json.loads(published_board.election.configuration)["key"]

    assert key == published_board.generated.key.model_dump(mode="json")


def test_a_key_check_updates_the_time_that_the_organiser_sees(published_board):
    board, member = published_board, published_board.members[0]
    before = board.read_member_fields("keyCheckedAt")

    board.request_as_member(member, "POST", "/key-checks", build_key_check(board, member))

    after = board.read_member_fields("keyCheckedAt")
    assert after[0] > before[0]
    assert after[1:] == before[1:]


def test_a_key_check_cannot_be_replayed(published_board):
    board, member = published_board, published_board.members[0]
    body = build_key_check(board, member)
    board.request_as_member(member, "POST", "/key-checks", body).raise_for_status()

    response = board.request_as_member(member, "POST", "/key-checks", body)

    assert get_error_code(response) == "invalid_possession_proof"


def test_a_key_check_does_not_replace_the_confirmation(board):
    board.complete_steps(2)
    member = board.members[0]

    response = board.request_as_member(
        member, "POST", "/key-checks", build_key_check(board, member)
    )

    assert get_error_code(response) == "board_step_not_open"
