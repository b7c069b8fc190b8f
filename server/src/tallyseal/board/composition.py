"""The organiser chooses k and the members before Publish. The caller locks the election."""

from http import HTTPStatus

from sqlalchemy import select
from sqlalchemy.orm import Session

from tallyseal.access.dependencies import Actor
from tallyseal.access.models import Account
from tallyseal.board.audit_actions import BoardAction
from tallyseal.board.changes import record_board_change
from tallyseal.board.errors import BoardError
from tallyseal.board.invitations import invite_member, revoke_unused_invitations
from tallyseal.board.lookup import find_board, get_board
from tallyseal.board.models import MEMBER_ROLES, Board, BoardMember
from tallyseal.board.reminders import queue_member_notices
from tallyseal.board.schemas import BoardSettings
from tallyseal.core.errors import ApiError, FieldError, FieldErrorCode, InvalidInputError
from tallyseal.elections.drafts import require_draft
from tallyseal.elections.models import Election


def configure_board(
    session: Session, actor: Actor, election: Election, settings: BoardSettings
) -> Board:
    """Create or change the board. Replacing a member who has not begun needs no restart."""
    require_draft(election)
    _validate_settings(session, actor, settings)
    board = session.get(Board, election.id) or Board(election=election, attempt=1)
    session.add(board)
    previous_emails = [member.email for member in board.members]
    if (election.board_threshold, previous_emails) == (settings.threshold, settings.emails):
        return board

    is_restart = _invalidates_packages(board, settings)
    if is_restart:
        has_progress = any(member.package is not None for member in board.members)
        if has_progress and not settings.allow_restart:
            raise ApiError(
                HTTPStatus.CONFLICT,
                BoardError.BOARD_RESTART_REQUIRED,
                "The change discards the members' steps, and allowRestart is false",
            )
        start_next_attempt(board)
    _replace_members(actor, board, settings.emails)
    election.board_threshold = settings.threshold
    election.board_size = len(settings.emails)
    session.flush()
    session.expire_all()
    revoke_unused_invitations(session, actor, [email for email in previous_emails if email])

    added = [member for member in board.members if member.email not in previous_emails]
    queue_member_notices(session, board.members if is_restart else added)
    for member in added:
        if member.email and member.account is None and not member.has_pending_invitation:
            invite_member(session, actor, member.email)
    session.expire_all()
    record_board_change(
        session,
        actor,
        board,
        BoardAction.CONFIGURED,
        threshold=settings.threshold,
        memberIds=[member.id for member in board.members],
    )
    return board


def restart_board(session: Session, actor: Actor, election: Election) -> None:
    require_draft(election)
    board = get_board(session, election)
    start_next_attempt(board)
    queue_member_notices(session, board.members)
    record_board_change(session, actor, board, BoardAction.RESTARTED)


def remove_board(session: Session, actor: Actor, election: Election) -> None:
    require_draft(election)
    board = find_board(session, election)
    if board is None:
        return
    emails = [member.email for member in board.members if member.email]
    board.members = []
    election.board_threshold = election.board_size = None
    session.flush()
    revoke_unused_invitations(session, actor, emails)
    record_board_change(session, actor, board, BoardAction.REMOVED)
    start_next_attempt(board)


def start_next_attempt(board: Board) -> None:
    """Discard every step. Packages of an earlier attempt fail their proof of knowledge."""
    board.attempt += 1
    for member in board.members:
        member.package = member.package_account_id = member.sub_shares = None
        member.key_checked_at = member.relayed_blob = member.relay_expires_at = None


def _validate_settings(session: Session, actor: Actor, settings: BoardSettings) -> None:
    observer_emails = set(
        session.scalars(
            select(Account.email).where(
                Account.organisation_id == actor.organisation_id,
                Account.email.in_(settings.emails),
                Account.role.not_in(MEMBER_ROLES),
            )
        )
    )
    errors = {}
    if settings.threshold > len(settings.emails):
        errors["threshold"] = FieldError(FieldErrorCode.TOO_LARGE, {"limit": len(settings.emails)})
    for index, email in enumerate(settings.emails):
        if email in settings.emails[:index]:
            errors[f"emails.{index}"] = FieldError(BoardError.BOARD_MEMBER_REPEATED)
        elif email in observer_emails:
            errors[f"emails.{index}"] = FieldError(BoardError.BOARD_MEMBER_IS_OBSERVER)
    if errors:
        raise InvalidInputError(errors)


def _invalidates_packages(board: Board, settings: BoardSettings) -> bool:
    # A device stores its secrets for k and n before it uploads, so either change needs a new
    # attempt even while the server holds no package.
    return bool(board.members) and (
        settings.threshold != board.threshold
        or len(settings.emails) != len(board.members)
        or any(
            member.package is not None and member.email not in settings.emails
            for member in board.members
        )
    )


def _replace_members(actor: Actor, board: Board, emails: list[str]) -> None:
    members_by_email = {member.email: member for member in board.members}
    board.members = [
        members_by_email.get(email)
        or BoardMember(organisation_id=actor.organisation_id, email=email)
        for email in emails
    ]
    for position, member in enumerate(board.members):
        member.position = position
