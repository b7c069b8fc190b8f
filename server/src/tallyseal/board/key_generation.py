"""Accepts the three steps of key generation and the later key checks, under the election's lock."""

from datetime import timedelta
from http import HTTPStatus
from uuid import uuid4

from sqlalchemy.orm import Session

from tallyseal.board.audit_actions import BoardAction
from tallyseal.board.changes import record_board_change
from tallyseal.board.errors import BoardError
from tallyseal.board.key import derive_key
from tallyseal.board.lookup import Membership
from tallyseal.board.models import Board
from tallyseal.board.progress import SETUP_STAGES, get_stage
from tallyseal.board.reminders import queue_key_ready_notices, queue_member_notices
from tallyseal.board.schemas import (
    BoardStage,
    PackageSubmission,
    PossessionSubmission,
    SubShareSubmission,
)
from tallyseal.core.database import get_database_time
from tallyseal.core.errors import ApiError
from tallyseal.protocol.configuration import KeyMember
from tallyseal.protocol.election_key import verify_board_package, verify_possession_proof
from tallyseal.protocol.exceptions import CommitmentCountError, ProtocolError

# Someone whose app is open does the next step within this time, and so gets no mail.
NEXT_STEP_NOTICE_DELAY = timedelta(minutes=5)


def store_package(session: Session, membership: Membership, submission: PackageSubmission) -> None:
    board, member = membership.board, membership.member
    package = KeyMember(
        account_id=membership.actor.account_id, **submission.model_dump(exclude={"attempt"})
    )
    _require_attempt(board, submission.attempt)
    # This makes a retry after a lost reply idempotent.
    if member.package == package.model_dump(mode="json"):
        return
    _require_due_step(membership, BoardStage.PACKAGES)
    try:
        verify_board_package(board.election_id, board.attempt, board.threshold, package)
    except CommitmentCountError as error:
        raise _build_refusal(BoardError.WRONG_COMMITMENT_COUNT, error) from error
    except ProtocolError as error:
        raise _build_refusal(BoardError.INVALID_BOARD_PACKAGE, error) from error
    member.package = package.model_dump(mode="json")
    member.package_account_id = package.account_id
    _notify_of_stage(session, board, BoardStage.SUB_SHARES)
    record_board_change(session, membership.actor, board, BoardAction.PACKAGE_SUBMITTED)


def store_sub_shares(
    session: Session, membership: Membership, submission: SubShareSubmission
) -> None:
    board, member = membership.board, membership.member
    _require_attempt(board, submission.attempt)
    _require_due_step(membership, BoardStage.SUB_SHARES)
    recipient_ids = [str(sub_share.recipient_account_id) for sub_share in submission.sub_shares]
    peer_ids = [str(peer.package_account_id) for peer in board.members if peer is not member]
    if sorted(recipient_ids) != sorted(peer_ids):
        raise _build_refusal(
            BoardError.WRONG_SUB_SHARE_RECIPIENTS, "subShares must have one item per other member"
        )
    member.sub_shares = {
        str(sub_share.recipient_account_id): sub_share.ciphertext
        for sub_share in submission.sub_shares
    }
    _notify_of_stage(session, board, BoardStage.CONFIRMATIONS)
    record_board_change(session, membership.actor, board, BoardAction.SUB_SHARES_SUBMITTED)


def confirm_key(session: Session, membership: Membership, submission: PossessionSubmission) -> None:
    board = membership.board
    _require_attempt(board, submission.attempt)
    _require_due_step(membership, BoardStage.CONFIRMATIONS)
    _accept_possession_proof(session, membership, "confirm", submission.proof)
    if get_stage(board) is BoardStage.READY:
        queue_key_ready_notices(session, membership.actor, board, NEXT_STEP_NOTICE_DELAY)
    record_board_change(session, membership.actor, board, BoardAction.KEY_CONFIRMED)


def check_key(session: Session, membership: Membership, submission: PossessionSubmission) -> None:
    board, member = membership.board, membership.member
    _require_attempt(board, submission.attempt)
    require_confirmed_share(membership)
    _accept_possession_proof(session, membership, f"check:{member.check_nonce}", submission.proof)
    member.check_nonce = uuid4()
    record_board_change(session, membership.actor, board, BoardAction.KEY_CHECKED)


def require_confirmed_share(membership: Membership) -> None:
    if membership.member.key_checked_at is None:
        raise ApiError(
            HTTPStatus.CONFLICT, BoardError.BOARD_STEP_NOT_OPEN, "The member has not done step 3"
        )


def _require_attempt(board: Board, attempt: int) -> None:
    if attempt != board.attempt:
        raise ApiError(
            HTTPStatus.CONFLICT,
            BoardError.BOARD_ATTEMPT_OUTDATED,
            f"The board is at attempt {board.attempt}, not {attempt}",
        )


def _require_due_step(membership: Membership, step: BoardStage) -> None:
    if membership.member.completed_step_count > SETUP_STAGES.index(step):
        raise ApiError(
            HTTPStatus.CONFLICT, BoardError.BOARD_STEP_REPEATED, f"The step {step} is already done"
        )
    stage = get_stage(membership.board)
    if stage is not step:
        raise ApiError(
            HTTPStatus.CONFLICT,
            BoardError.BOARD_STEP_NOT_OPEN,
            f"The board is in stage {stage}, not {step}",
        )


def _accept_possession_proof(
    session: Session, membership: Membership, context: str, proof: str
) -> None:
    board = membership.board
    try:
        verify_possession_proof(
            board.election_id, derive_key(board), membership.actor.account_id, context, proof
        )
    except ProtocolError as error:
        raise _build_refusal(BoardError.INVALID_POSSESSION_PROOF, error) from error
    membership.member.key_checked_at = get_database_time(session)


def _notify_of_stage(session: Session, board: Board, stage: BoardStage) -> None:
    if get_stage(board) is stage:
        queue_member_notices(session, board.members, delay=NEXT_STEP_NOTICE_DELAY)


def _build_refusal(code: BoardError, cause: ProtocolError | str) -> ApiError:
    return ApiError(HTTPStatus.UNPROCESSABLE_ENTITY, code, f"Refused: {cause}")
