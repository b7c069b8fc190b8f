import pytest
from sqlalchemy import select

from tallyseal.access.models import Role
from tallyseal.audit.models import AuditEntry
from tests.access.factories import build_auth_headers, create_account
from tests.board.factories import get_error_code
from tests.core.replies import get_field_codes


def test_configuring_stores_k_and_n_on_the_election(session, board):
    session.refresh(board.election)

    assert (board.election.board_threshold, board.election.board_size) == (2, 3)
    assert board.read_member_fields("status") == ["due"] * 3


@pytest.mark.parametrize(
    ("threshold", "size", "expected"),
    [
        (1, 3, {"threshold": "too_small"}),
        (4, 3, {"threshold": "too_large"}),
        (2, 1, {"emails": "too_few"}),
        (2, 10, {"emails": "too_many"}),
    ],
)
def test_k_and_n_outside_their_range_are_refused(board, threshold, size, expected):
    emails = [f"member{index}@example.org" for index in range(size)]

    assert get_field_codes(board.configure_board(threshold=threshold, emails=emails)) == expected


def test_an_address_in_another_case_is_a_repeated_member(board):
    response = board.configure_board(emails=[*board.emails, f" {board.emails[0].upper()} "])

    assert get_field_codes(response) == {"emails.3": "board_member_repeated"}


def test_an_observer_cannot_be_a_member(session, board):
    observer = create_account(session, board.organisation, Role.OBSERVER)

    response = board.configure_board(emails=[observer.email, *board.emails])

    assert get_field_codes(response) == {"emails.0": "board_member_is_observer"}


def test_an_organiser_can_be_a_member(board):
    board.configure_board(emails=[board.organiser.email, *board.emails[1:]])

    assert board.request_as_member(board.organiser, "GET").status_code == 200


def test_an_invited_address_becomes_a_member_on_accepting(session, client, board):
    invitee = create_account(session, role=None)
    headers = build_auth_headers(invitee)
    board.configure_board(emails=[*board.emails[:2], invitee.email])
    assert board.read_member_fields("status")[2] == "invited"

    invitations = client.get("/invitations", params={"email": invitee.email}, headers=headers)
    client.post(f"/invitations/{invitations.json()['items'][0]['id']}/accept", headers=headers)

    assert board.read_member_fields("status")[2] == "due"
    assert board.read_member_fields("accountId")[2] == str(invitee.id)


def test_an_account_of_another_organisation_is_neither_named_nor_admitted(session, board):
    foreign_account = create_account(session, name="Outside Name")

    board.configure_board(emails=[*board.emails[:2], foreign_account.email])

    assert board.read_member_fields("name")[2] is None
    assert board.request_as_member(foreign_account, "GET").status_code == 404


def test_replacing_a_member_who_has_not_begun_keeps_the_other_packages(board):
    board.submit_package(board.members[0])

    progress = board.configure_board(emails=[*board.emails[:2], "new@example.org"]).json()

    assert progress["attempt"] == 1
    assert board.read_member_fields("completedStepCount") == [1, 0, 0]


def test_a_change_that_discards_steps_needs_allow_restart(board):
    board.complete_steps(1)

    response = board.configure_board(emails=[*board.emails[:2], "new@example.org"])

    assert get_error_code(response) == "board_restart_required"
    assert board.read_member_fields("completedStepCount") == [1, 1, 1]


def test_replacing_a_member_who_has_begun_starts_a_new_attempt(board):
    board.complete_steps()

    progress = board.configure_board(
        emails=[*board.emails[:2], "new@example.org"], allowRestart=True
    )

    assert progress.json()["attempt"] == 2
    assert board.read_member_fields("completedStepCount") == [0, 0, 0]
    assert board.request_as_member(board.members[2], "GET").status_code == 404


def test_changing_the_threshold_starts_a_new_attempt(board):
    assert board.configure_board(threshold=3).json()["attempt"] == 2


def test_saving_unchanged_settings_keeps_the_key(board):
    board.complete_steps()

    assert board.configure_board(allowRestart=True).json()["stage"] == "ready"


def test_setup_completes_after_a_restart(board):
    board.complete_steps(2)

    board.request_as_organiser("POST", "/board/restart").raise_for_status()
    board.generate_key()
    board.complete_steps()

    assert (board.attempt, board.read_progress()["stage"]) == (2, "ready")


def test_a_removed_board_reads_as_null(board):
    board.request_as_organiser("DELETE").raise_for_status()

    assert board.read_progress() is None


def test_a_board_added_again_does_not_reuse_an_attempt(board):
    board.request_as_organiser("DELETE")

    assert board.configure_board().json()["attempt"] == 2


@pytest.mark.parametrize(
    ("method", "path"), [("PUT", "/board"), ("DELETE", "/board"), ("POST", "/board/restart")]
)
def test_the_board_is_frozen_after_publish(published_board, method, path):
    body = {"threshold": 3, "emails": published_board.emails, "allowRestart": True}

    response = published_board.request_as_organiser(method, path, body)

    assert get_error_code(response) == "election_frozen"


def test_a_member_lists_only_their_own_boards(session, client, board):
    non_member = create_account(session, board.organisation, Role.BOARD)

    def list_election_ids(account):
        page = client.get("/board-memberships", headers=build_auth_headers(account)).json()
        return [item["electionId"] for item in page["items"]]

    assert list_election_ids(board.members[0]) == [str(board.election.id)]
    assert list_election_ids(non_member) == []


def test_every_step_is_audited_without_an_address(session, board):
    board.complete_steps()

    entries = session.scalars(select(AuditEntry).order_by(AuditEntry.seq)).all()

    assert [entry.action for entry in entries] == [
        "board.configured",
        *["board.package_submitted"] * 3,
        *["board.sub_shares_submitted"] * 3,
        *["board.key_confirmed"] * 3,
    ]
    assert not any("@" in entry.payload for entry in entries)
