from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends

from tallyseal.access.dependencies import Organiser, OrganiserOrBoard
from tallyseal.board import composition, key_generation, lookup, relay, reminders
from tallyseal.board.membership import describe_membership, store_decryption
from tallyseal.board.models import Board
from tallyseal.board.progress import build_progress
from tallyseal.board.schemas import (
    BoardMembership,
    BoardProgress,
    BoardSettings,
    DecryptionSubmission,
    PackageSubmission,
    PossessionSubmission,
    RelayedShare,
    SubShareSubmission,
)
from tallyseal.core.database import DatabaseSession
from tallyseal.core.paging import Page, Paging, fetch_page
from tallyseal.elections.dependencies import LockedElection, OrganiserElection

router = APIRouter(tags=["board"])

BOARD_PATH = "/elections/{election_id}/board"
MEMBERSHIP_PATH = "/board-memberships/{election_id}"


def _get_membership(
    session: DatabaseSession, actor: OrganiserOrBoard, election_id: UUID
) -> lookup.Membership:
    return lookup.get_membership(session, actor, election_id)


def _lock_membership(
    session: DatabaseSession, actor: OrganiserOrBoard, election_id: UUID
) -> lookup.Membership:
    return lookup.get_membership(session, actor, election_id, for_update=True)


OwnMembership = Annotated[lookup.Membership, Depends(_get_membership)]
LockedMembership = Annotated[lookup.Membership, Depends(_lock_membership)]


@router.get(BOARD_PATH)
def get_board(session: DatabaseSession, election: OrganiserElection) -> BoardProgress | None:
    """Return null if the election has no board."""
    board = lookup.find_board(session, election)
    return build_progress(board) if board else None


@router.put(BOARD_PATH)
def configure_board(
    session: DatabaseSession, actor: Organiser, election: LockedElection, body: BoardSettings
) -> BoardProgress:
    """Set the threshold and the members. An address that is not on the team is invited."""
    return build_progress(composition.configure_board(session, actor, election, body))


@router.delete(BOARD_PATH, status_code=HTTPStatus.NO_CONTENT)
def remove_board(session: DatabaseSession, actor: Organiser, election: LockedElection) -> None:
    composition.remove_board(session, actor, election)


@router.post(f"{BOARD_PATH}/restart", status_code=HTTPStatus.NO_CONTENT)
def restart_board(session: DatabaseSession, actor: Organiser, election: LockedElection) -> None:
    composition.restart_board(session, actor, election)


@router.post(f"{BOARD_PATH}/members/{{member_id}}/reminder", status_code=HTTPStatus.NO_CONTENT)
def remind_board_member(
    session: DatabaseSession, actor: Organiser, election: LockedElection, member_id: UUID
) -> None:
    reminders.remind_member(session, actor, lookup.get_board(session, election), member_id)


@router.get("/board-memberships")
def list_board_memberships(
    session: DatabaseSession, actor: OrganiserOrBoard, paging: Paging
) -> Page[BoardProgress]:
    """List the boards that the caller is on, newest first."""
    return fetch_page(
        session,
        lookup.select_account_boards(actor.account),
        paging,
        order_by=[Board.created_at, Board.election_id],
        descending=True,
        build_item=lambda row: build_progress(row[0]),
    )


@router.get(MEMBERSHIP_PATH)
def get_board_membership(membership: OwnMembership) -> BoardMembership:
    return describe_membership(membership)


@router.put(f"{MEMBERSHIP_PATH}/package", status_code=HTTPStatus.NO_CONTENT)
def submit_board_package(
    session: DatabaseSession, membership: LockedMembership, body: PackageSubmission
) -> None:
    key_generation.store_package(session, membership, body)


@router.post(f"{MEMBERSHIP_PATH}/sub-shares", status_code=HTTPStatus.NO_CONTENT)
def submit_sub_shares(
    session: DatabaseSession, membership: LockedMembership, body: SubShareSubmission
) -> None:
    key_generation.store_sub_shares(session, membership, body)


@router.post(f"{MEMBERSHIP_PATH}/confirmation", status_code=HTTPStatus.NO_CONTENT)
def confirm_board_key(
    session: DatabaseSession, membership: LockedMembership, body: PossessionSubmission
) -> None:
    """`proof` is the possession proof for the context `confirm`."""
    key_generation.confirm_key(session, membership, body)


@router.post(f"{MEMBERSHIP_PATH}/key-checks", status_code=HTTPStatus.NO_CONTENT)
def check_board_key(
    session: DatabaseSession, membership: LockedMembership, body: PossessionSubmission
) -> None:
    """`proof` is the possession proof for the context `check:<checkNonce>`."""
    key_generation.check_key(session, membership, body)


@router.put(f"{MEMBERSHIP_PATH}/relay", status_code=HTTPStatus.NO_CONTENT)
def relay_share(session: DatabaseSession, membership: LockedMembership, body: RelayedShare) -> None:
    """Hold an encrypted share for the caller's other device, for 10 minutes."""
    relay.store_blob(session, membership, body.blob)


@router.get(f"{MEMBERSHIP_PATH}/relay")
def get_relayed_share(session: DatabaseSession, membership: OwnMembership) -> RelayedShare:
    return RelayedShare(blob=relay.read_blob(session, membership.member))


@router.delete(f"{MEMBERSHIP_PATH}/relay", status_code=HTTPStatus.NO_CONTENT)
def delete_relayed_share(membership: LockedMembership) -> None:
    relay.delete_blob(membership.member)


@router.post(f"{MEMBERSHIP_PATH}/decryption", status_code=HTTPStatus.NO_CONTENT)
def submit_board_decryption(
    session: DatabaseSession, membership: LockedMembership, body: DecryptionSubmission
) -> None:
    """Submit the caller's partial decryption. The k-th valid one opens the result."""
    store_decryption(session, membership, body.factors)
