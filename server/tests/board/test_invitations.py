import pytest
from sqlalchemy import select

from tallyseal.access.models import Role
from tallyseal.invitations.models import Invitation
from tests.access.factories import build_auth_headers
from tests.elections.factories import create_draft

INVITEE = "new@example.org"


def list_invited_roles(session):
    return session.scalars(select(Invitation.role).filter_by(email=INVITEE)).all()


def add_invitee(board):
    board.configure_board(emails=[*board.emails[:2], INVITEE]).raise_for_status()


@pytest.fixture
def organiser_invitation(client, board):
    body = {"email": INVITEE, "role": "organiser"}
    headers = build_auth_headers(board.organiser)
    client.post("/team/invitations", json=body, headers=headers).raise_for_status()


def test_replacing_an_invited_member_revokes_the_invitation(session, board):
    add_invitee(board)

    board.configure_board().raise_for_status()

    assert list_invited_roles(session) == []


def test_removing_the_board_revokes_its_invitations(session, board):
    add_invitee(board)

    board.request_as_organiser("DELETE").raise_for_status()

    assert list_invited_roles(session) == []


def test_deleting_the_draft_revokes_its_invitations(session, board):
    add_invitee(board)

    board.request_as_organiser("DELETE", "/draft").raise_for_status()

    assert list_invited_roles(session) == []


def test_an_invited_member_who_stays_keeps_the_invitation(session, board):
    add_invitee(board)

    board.configure_board(emails=[*board.emails, INVITEE]).raise_for_status()

    assert list_invited_roles(session) == [Role.BOARD]


def test_an_invitation_that_another_board_needs_is_kept(session, board):
    add_invitee(board)
    board.election = create_draft(session, board.organisation)
    add_invitee(board)

    board.request_as_organiser("DELETE").raise_for_status()

    assert list_invited_roles(session) == [Role.BOARD]


@pytest.mark.usefixtures("organiser_invitation")
def test_an_invitation_as_an_organiser_outlives_the_membership(session, board):
    add_invitee(board)

    board.configure_board().raise_for_status()

    assert list_invited_roles(session) == [Role.ORGANISER]


@pytest.mark.usefixtures("organiser_invitation")
def test_a_reminder_does_not_demote_an_invited_organiser(session, board):
    add_invitee(board)

    board.remind_member(2).raise_for_status()

    assert list_invited_roles(session) == [Role.ORGANISER]
