from collections.abc import Sequence
from dataclasses import replace
from functools import partial

from sqlalchemy.orm import Session

from tallyseal.board.lookup import find_board
from tallyseal.board.models import Board
from tallyseal.board.progress import get_member_status, get_stage
from tallyseal.board.reminders import NoticeTopic
from tallyseal.board.schemas import BoardMemberStatus, BoardStage
from tallyseal.core.links import build_board_url
from tallyseal.core.translation import translate
from tallyseal.elections.models import Election
from tallyseal.notices.content import Composer, MailAction, MailContent
from tallyseal.notices.models import Notice, NoticeKind


def compose_board_notices(session: Session, notices: Sequence[Notice]) -> list[MailContent | None]:
    """Describe each recipient's task as it is now, which may differ from when it was queued."""
    board = find_board(session, session.get_one(Election, notices[0].election_id))
    if board is None:
        return [None] * len(notices)
    stage = get_stage(board)
    is_draft = board.election.published_at is None
    statuses = {member.email: get_member_status(member, stage) for member in board.members}

    def compose_notice(notice: Notice) -> MailContent | None:
        status = statuses.get(notice.recipient)
        # The notice that `results` queues at close has no topic.
        match NoticeTopic(notice.params.get("topic", NoticeTopic.DUE_STEP)):
            case NoticeTopic.DUE_STEP if status is BoardMemberStatus.DUE:
                return _build_content(notice, board, stage)
            case NoticeTopic.KEY_CHECK if stage is BoardStage.READY and status is not None:
                return _build_content(notice, board, "keyCheck")
            case NoticeTopic.KEY_READY if stage is BoardStage.READY and is_draft:
                # The link and the footnote are for members.
                return replace(_build_content(notice, board, "keyReady"), action=None, footnotes=())
            case _:
                return None

    return [compose_notice(notice) for notice in notices]


def _build_content(notice: Notice, board: Board, text_key: str) -> MailContent:
    get_text = partial(
        translate,
        notice.locale,
        election=board.election.title or translate(notice.locale, "board.untitled"),
        threshold=board.threshold,
        size=len(board.members),
    )
    return MailContent(
        subject=get_text(f"board.{text_key}.subject"),
        heading=get_text(f"board.{text_key}.heading"),
        paragraphs=[get_text(f"board.{text_key}.situation"), get_text(f"board.{text_key}.task")],
        action=MailAction(get_text("board.action"), build_board_url(board.election_id)),
        footnotes=[get_text("board.passphraseWarning")],
    )


COMPOSERS: dict[NoticeKind, Composer] = {
    NoticeKind.BOARD_REMINDER: compose_board_notices,
    NoticeKind.CEREMONY: compose_board_notices,
}
