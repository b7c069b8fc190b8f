"""Derives a board's stage and its members' statuses from what they have submitted."""

from tallyseal.board.models import Board, BoardMember
from tallyseal.board.schemas import (
    BoardMemberProgress,
    BoardMemberStatus,
    BoardProgress,
    BoardStage,
)
from tallyseal.elections.models import ElectionState

SETUP_STAGES = (BoardStage.PACKAGES, BoardStage.SUB_SHARES, BoardStage.CONFIRMATIONS)


def get_stage(board: Board) -> BoardStage:
    match board.election.state:
        case ElectionState.DRAFT:
            step_index = min(member.completed_step_count for member in board.members)
            return (*SETUP_STAGES, BoardStage.READY)[step_index]
        case ElectionState.PUBLISHED | ElectionState.OPEN:
            return BoardStage.READY
        case ElectionState.CLOSED:
            return BoardStage.DECRYPTION if board.has_record else BoardStage.CLOSING
        case ElectionState.TALLIED | ElectionState.CERTIFIED:
            return BoardStage.OPENED
        case ElectionState.CANCELLED:
            return BoardStage.CANCELLED


def get_member_status(member: BoardMember, stage: BoardStage) -> BoardMemberStatus:
    if member.has_submitted_decryption:
        return BoardMemberStatus.SUBMITTED
    if member.email is None:
        return BoardMemberStatus.LEFT
    if member.account is None:
        if member.has_pending_invitation:
            return BoardMemberStatus.INVITED
        return BoardMemberStatus.INVITATION_EXPIRED
    if stage in SETUP_STAGES:
        is_step_done = member.completed_step_count > SETUP_STAGES.index(stage)
        return BoardMemberStatus.WAITING if is_step_done else BoardMemberStatus.DUE
    if stage is BoardStage.DECRYPTION:
        return BoardMemberStatus.DUE
    return BoardMemberStatus.HOLDS_SHARE


def build_progress(board: Board) -> BoardProgress:
    stage = get_stage(board)
    return BoardProgress(
        election_id=board.election_id,
        title=board.election.title,
        state=board.election.state,
        time_zone=board.election.time_zone,
        closes_at=board.election.closes_at,
        attempt=board.attempt,
        threshold=board.threshold,
        stage=stage,
        members=[
            BoardMemberProgress(
                id=member.id,
                account_id=member.account.id if member.account else member.package_account_id,
                name=member.account.name if member.account else None,
                email=member.email,
                status=get_member_status(member, stage),
                completed_step_count=member.completed_step_count,
                key_checked_at=member.key_checked_at,
            )
            for member in board.members
        ],
    )
