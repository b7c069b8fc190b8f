"""Finds an election's board and the caller's membership of it."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.orm import Session

from tallyseal.access.dependencies import Actor, get_scoped
from tallyseal.access.models import Account
from tallyseal.board.models import Board, BoardMember
from tallyseal.core.errors import NotFoundError
from tallyseal.elections.models import Election


@dataclass(frozen=True)
class Membership:
    actor: Actor
    board: Board
    member: BoardMember


def find_board(session: Session, election: Election) -> Board | None:
    return None if election.board_size is None else session.get_one(Board, election.id)


def get_board(session: Session, election: Election) -> Board:
    board = find_board(session, election)
    if board is None:
        raise NotFoundError("Board")
    return board


def get_membership(
    session: Session, actor: Actor, election_id: UUID, *, for_update: bool = False
) -> Membership:
    """Raise `not_found` unless `actor` is on the board. `for_update` locks the election's row."""
    election = get_scoped(session, actor, Election, election_id, for_update=for_update)
    board = get_board(session, election)
    for member in board.members:
        if member.email == actor.account.email:
            return Membership(actor, board, member)
    raise NotFoundError("Board")


def select_account_boards(account: Account) -> Select[Board]:
    return select(Board).where(
        Board.members.any(
            (BoardMember.organisation_id == account.organisation_id)
            & (BoardMember.email == account.email)
        )
    )
