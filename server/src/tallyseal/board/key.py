"""The public key that a board has generated."""

from sqlalchemy.orm import Session

from tallyseal.board.lookup import find_board
from tallyseal.board.models import Board
from tallyseal.board.progress import get_stage
from tallyseal.board.schemas import BoardStage
from tallyseal.elections.models import Election
from tallyseal.protocol.configuration import ElectionKey, KeyMember
from tallyseal.protocol.election_key import build_board_key


def derive_key(board: Board) -> ElectionKey:
    """Combine the members' packages, which must all be in."""
    packages = (KeyMember.model_validate(member.package) for member in board.members)
    return build_board_key(board.attempt, board.threshold, packages)


def find_confirmed_key(session: Session, election: Election) -> ElectionKey | None:
    """Return the key for Publish to seal, or None until every member has confirmed it."""
    board = find_board(session, election)
    if board is None or get_stage(board) is not BoardStage.READY:
        return None
    return derive_key(board)
