"""Passes an encrypted share between two devices of one account."""

from datetime import timedelta
from http import HTTPStatus

from sqlalchemy import func, update
from sqlalchemy.orm import Session

from tallyseal.board.audit_actions import BoardAction
from tallyseal.board.changes import record_board_change
from tallyseal.board.errors import BoardError
from tallyseal.board.key_generation import require_confirmed_share
from tallyseal.board.lookup import Membership
from tallyseal.board.models import BoardMember
from tallyseal.core.database import get_database_time
from tallyseal.core.errors import ApiError

RELAY_LIFETIME = timedelta(minutes=10)


def store_blob(session: Session, membership: Membership, blob: str) -> None:
    require_confirmed_share(membership)
    membership.member.relayed_blob = blob
    membership.member.relay_expires_at = get_database_time(session) + RELAY_LIFETIME
    record_board_change(session, membership.actor, membership.board, BoardAction.SHARE_RELAYED)


def read_blob(session: Session, member: BoardMember) -> str:
    if member.relay_expires_at is None:
        raise ApiError(HTTPStatus.NOT_FOUND, BoardError.TRANSFER_NOT_FOUND, "No share is relayed")
    if member.relayed_blob is None or member.relay_expires_at <= get_database_time(session):
        raise ApiError(HTTPStatus.GONE, BoardError.TRANSFER_EXPIRED, "The relayed share expired")
    return member.relayed_blob


def delete_blob(member: BoardMember) -> None:
    member.relayed_blob = member.relay_expires_at = None


def delete_expired_blobs(session: Session) -> None:
    """Keep `relay_expires_at`, so that `read_blob` can still name the cause."""
    session.execute(
        update(BoardMember)
        .where(BoardMember.relayed_blob.is_not(None), BoardMember.relay_expires_at <= func.now())
        .values(relayed_blob=None)
    )
