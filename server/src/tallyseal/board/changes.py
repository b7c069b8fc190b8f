from sqlalchemy.orm import Session

from tallyseal.access.dependencies import Actor
from tallyseal.audit.chain import append_audit_entry
from tallyseal.board.audit_actions import BoardAction
from tallyseal.board.models import Board
from tallyseal.live.events import EventKind, publish_event


def record_board_change(
    session: Session, actor: Actor, board: Board, action: BoardAction, **details: object
) -> None:
    """Audit `action` and tell the organisation's open apps. `details` has camelCase keys."""
    payload = {"electionId": board.election_id, "attempt": board.attempt, **details}
    append_audit_entry(session, actor, action, payload)
    publish_event(session, actor.organisation_id, EventKind.BOARD_CHANGED, board.election_id)
