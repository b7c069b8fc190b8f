"""Handles an account that is deleted or removed from the team."""

from sqlalchemy import select
from sqlalchemy.orm import Session

from tallyseal.access.models import Account
from tallyseal.audit.chain import append_system_audit_entry
from tallyseal.board.audit_actions import BoardAction
from tallyseal.board.composition import start_next_attempt
from tallyseal.board.lookup import select_account_boards
from tallyseal.board.models import Board, BoardMember
from tallyseal.board.relay import delete_blob
from tallyseal.elections.models import Election
from tallyseal.live.events import EventKind, publish_event


def list_elections_needing_share(session: Session, account: Account) -> list[Election]:
    """Return the published, unopened elections for which `account` has yet to use its share.

    This locks the elections of all the account's boards, so that none is published meanwhile.
    """
    return [
        board.election
        for board, member in _lock_memberships(session, account)
        if board.election.published_at is not None
        and board.election.tallied_at is None
        and board.election.cancelled_at is None
        and not member.has_submitted_decryption
    ]


def vacate_memberships(session: Session, account: Account) -> None:
    """Remove `account` from its boards. Call it while the account is still in its organisation.

    A draft's board then waits for a replacement, in a new attempt if the member had begun.
    """
    for board, member in _lock_memberships(session, account):
        if board.election.published_at is None and member.package is not None:
            start_next_attempt(board)
        member.email = None
        delete_blob(member)
        details = {"electionId": board.election_id, "attempt": board.attempt, "memberId": member.id}
        append_system_audit_entry(session, member.organisation_id, BoardAction.MEMBER_LEFT, details)
        publish_event(session, member.organisation_id, EventKind.BOARD_CHANGED, board.election_id)


def _lock_memberships(session: Session, account: Account) -> list[tuple[Board, BoardMember]]:
    boards = select_account_boards(account)
    session.execute(
        select(Election.id)
        .where(Election.id.in_(boards.with_only_columns(Board.election_id)))
        .order_by(Election.id)
        .with_for_update(key_share=True)
    )
    return [
        (board, member)
        for board in session.scalars(boards.execution_options(populate_existing=True))
        for member in board.members
        if member.email == account.email
    ]
