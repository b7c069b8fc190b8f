from collections.abc import Sequence
from functools import partial

from sqlalchemy.orm import Session

from tallyseal.board.lookup import find_board
from tallyseal.board.models import Board
from tallyseal.board.progress import get_member_status, get_stage
from tallyseal.board.schemas import BoardMemberStatus, BoardStage
from tallyseal.core.links import build_board_url
from tallyseal.core.translation import translate
from tallyseal.elections.models import Election
from tallyseal.notices.content import Composer, MailAction, MailContent
from tallyseal.notices.models import Notice, NoticeKind


def compose_member_notices(session: Session, notices: Sequence[Notice]) -> list[MailContent | None]:
    """Describe each recipient's task as it is now, which may differ from when it was queued."""
    board = find_board(session, session.get_one(Election, notices[0].election_id))
    if board is None:
        return [None] * len(notices)
    stage = get_stage(board)
    statuses = {member.email: get_member_status(member, stage) for member in board.members}

    def is_current(notice: Notice) -> bool:
        status = statuses.get(notice.recipient)
        if notice.params.get("isKeyCheck"):
            return stage is BoardStage.READY and status is BoardMemberStatus.HOLDS_SHARE
        return status is BoardMemberStatus.DUE

    return [
        _build_content(notice, board, stage) if is_current(notice) else None for notice in notices
    ]


def _build_content(notice: Notice, board: Board, stage: BoardStage) -> MailContent:
    get_text = partial(
        translate,
        notice.locale,
        election=board.election.title or translate(notice.locale, "board.untitled"),
        threshold=board.threshold,
        size=len(board.members),
    )
    return MailContent(
        subject=get_text(f"board.{stage}.subject"),
        heading=get_text(f"board.{stage}.heading"),
        paragraphs=[get_text(f"board.{stage}.situation"), get_text(f"board.{stage}.task")],
        action=MailAction(get_text("board.action"), build_board_url(board.election_id)),
        footnotes=[get_text("board.passphraseWarning")],
    )


COMPOSERS: dict[NoticeKind, Composer] = {
    NoticeKind.BOARD_REMINDER: compose_member_notices,
    NoticeKind.CEREMONY: compose_member_notices,
}
