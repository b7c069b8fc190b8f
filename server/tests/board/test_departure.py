from tallyseal.board.departure import list_elections_needing_share, vacate_memberships
from tests.board.factories import get_error_code
from tests.results.factories import build_partial_decryption, cancel_election, end_voting


def remove_account(session, account):
    vacate_memberships(session, account)
    session.delete(account)
    session.commit()


def submit_shares(session, board, members):
    for member in members:
        share = board.generated.shares[member.id]
        factors = build_partial_decryption(session, board.election, member.id, share).factors
        board.request_as_member(member, "POST", "/decryption", {"factors": factors})


def test_a_draft_does_not_hold_a_member_back(session, board):
    board.complete_steps()

    assert list_elections_needing_share(session, board.members[0]) == []


def test_a_published_election_needs_each_share(session, published_board):
    elections = list_elections_needing_share(session, published_board.members[0])

    assert elections == [published_board.election]


def test_a_cancelled_election_needs_no_share(session, published_board):
    cancel_election(session, published_board.election)

    assert list_elections_needing_share(session, published_board.members[0]) == []


def test_a_member_who_leaves_during_setup_invalidates_the_key(session, board):
    board.complete_steps()

    remove_account(session, board.members[0])

    assert board.read_member_fields("status") == ["left", "due", "due"]
    assert board.read_member_fields("email")[0] is None
    assert get_error_code(board.publish()) == "board_key_not_ready"


def test_a_member_who_left_can_be_replaced_without_another_restart(session, board):
    board.complete_steps()
    remove_account(session, board.members[0])
    board.members[0] = board.organiser

    progress = board.configure_board(emails=[member.email for member in board.members]).json()
    board.generate_key()
    board.complete_steps()

    assert progress["attempt"] == 2
    assert board.publish().is_success


def test_the_record_is_unchanged_by_deleting_the_members_accounts(session, published_board):
    board = published_board
    end_voting(session, board.election)
    submit_shares(session, board, board.members[:2])
    expected = board.request_as_organiser("GET", "/record").json()

    for member in board.members:
        assert list_elections_needing_share(session, member) == []
        remove_account(session, member)

    assert len(expected["result"]["partialDecryptions"]) == 2
    assert board.request_as_organiser("GET", "/record").json() == expected
    assert board.read_member_fields("status") == ["submitted", "submitted", "left"]
