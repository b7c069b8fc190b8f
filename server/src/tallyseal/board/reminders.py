"""Queues the mail that tells members their next task. `mail.py` composes it at send time."""

from collections.abc import Iterable
from datetime import timedelta
from enum import StrEnum, auto
from http import HTTPStatus
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from tallyseal.access.dependencies import Actor
from tallyseal.access.models import Account, Role
from tallyseal.board.audit_actions import BoardAction
from tallyseal.board.changes import record_board_change
from tallyseal.board.errors import BoardError
from tallyseal.board.invitations import invite_member
from tallyseal.board.models import Board, BoardMember
from tallyseal.board.progress import get_member_status, get_stage
from tallyseal.board.schemas import BoardMemberStatus, BoardStage
from tallyseal.core.errors import ApiError, NotFoundError
from tallyseal.core.rate_limits import RateLimit
from tallyseal.notices.models import NoticeKind
from tallyseal.notices.queue import queue_notice

REMINDER_LIMIT = RateLimit("board_reminders_per_member", "3 per day")


class NoticeTopic(StrEnum):
    DUE_STEP = auto()
    KEY_CHECK = auto()
    KEY_READY = auto()


def queue_member_notices(
    session: Session,
    members: Iterable[BoardMember],
    topic: NoticeTopic = NoticeTopic.DUE_STEP,
    delay: timedelta = timedelta(),
) -> None:
    """Queue a notice to each member with an account. It is dropped if obsolete by then."""
    for member in members:
        if member.account is not None:
            _queue_account_notice(session, member.account, member.election_id, topic, delay)


def queue_key_ready_notices(session: Session, actor: Actor, board: Board, delay: timedelta) -> None:
    """Tell the organisers that they can publish. The notice is dropped once one has."""
    organisers = select(Account).filter_by(
        organisation_id=actor.organisation_id, role=Role.ORGANISER
    )
    for account in session.scalars(organisers):
        _queue_account_notice(session, account, board.election_id, NoticeTopic.KEY_READY, delay)


def remind_member(session: Session, actor: Actor, board: Board, member_id: UUID) -> None:
    """Renew the member's invitation, or ask for their due step or for a key check."""
    member = next((member for member in board.members if member.id == member_id), None)
    if member is None:
        raise NotFoundError("Board member")
    stage = get_stage(board)
    status = get_member_status(member, stage)
    if member.email is not None and member.account is None:
        invite_member(session, actor, member.email)
    elif status is BoardMemberStatus.DUE or (
        status is BoardMemberStatus.HOLDS_SHARE and stage is BoardStage.READY
    ):
        REMINDER_LIMIT.consume(str(member.id))
        topic = NoticeTopic.KEY_CHECK if stage is BoardStage.READY else NoticeTopic.DUE_STEP
        queue_member_notices(session, [member], topic)
    else:
        raise ApiError(
            HTTPStatus.CONFLICT,
            BoardError.BOARD_REMINDER_NOT_NEEDED,
            f"The member's status is {status} in stage {stage}",
        )
    record_board_change(session, actor, board, BoardAction.MEMBER_REMINDED, memberId=member.id)


def _queue_account_notice(
    session: Session, account: Account, election_id: UUID, topic: NoticeTopic, delay: timedelta
) -> None:
    notice = queue_notice(
        session,
        NoticeKind.BOARD_REMINDER,
        recipient=account.email,
        name=account.name,
        locale=account.locale,
        organisation_id=account.organisation_id,
        election_id=election_id,
        account_id=account.id,
        params={"topic": topic},
    )
    notice.next_attempt_at = func.now() + delay
