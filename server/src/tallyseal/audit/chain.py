"""Appends entries to an organisation's audit chain."""

import hashlib
from collections.abc import Mapping
from datetime import UTC, datetime
from enum import StrEnum
from uuid import UUID

import rfc8785
from pydantic_core import to_jsonable_python
from sqlalchemy import select
from sqlalchemy.orm import Session

from tallyseal.access.dependencies import Actor
from tallyseal.audit.models import AuditEntry
from tallyseal.core.database import acquire_advisory_lock, get_database_time

GENESIS_HASH = "0" * 64


class AuditAction(StrEnum):
    """Each domain lists its actions, `<subject>.<past_tense>`, in a subclass."""


def compute_entry_hash(prev_hash: str, seq: int, action: str, payload: str) -> str:
    # Canonical JSON and the other fields hold no line feed, so the boundaries are unambiguous.
    return hashlib.sha256(f"{prev_hash}\n{seq}\n{action}\n{payload}".encode()).hexdigest()


def format_entry_time(at: datetime) -> str:
    return at.astimezone(UTC).isoformat(timespec="microseconds")


def build_payload(actor_id: UUID | None, at: datetime, details: Mapping[str, object]) -> str:
    payload = {"actorId": actor_id, "at": format_entry_time(at), "details": details}
    return rfc8785.dumps(to_jsonable_python(payload)).decode()


def append_audit_entry(
    session: Session, actor: Actor, action: AuditAction, details: Mapping[str, object] | None = None
) -> None:
    """Record that `actor` did `action`, in the caller's transaction.

    `details` has camelCase keys and holds ids and counts, never personal data. The chain stays
    locked until commit, so call this after taking the transaction's other locks.
    """
    _append_entry(session, actor.organisation_id, actor.account_id, action, details or {})


def append_system_audit_entry(
    session: Session,
    organisation_id: UUID,
    action: AuditAction,
    details: Mapping[str, object] | None = None,
) -> None:
    """Like `append_audit_entry`, for what the scheduler or the operator does."""
    _append_entry(session, organisation_id, None, action, details or {})


def _append_entry(
    session: Session,
    organisation_id: UUID,
    actor_id: UUID | None,
    action: AuditAction,
    details: Mapping[str, object],
) -> None:
    acquire_advisory_lock(session, f"audit:{organisation_id}")
    head = session.execute(
        select(AuditEntry.seq, AuditEntry.hash)
        .where(AuditEntry.organisation_id == organisation_id)
        .order_by(AuditEntry.seq.desc())
        .limit(1)
    ).first()
    seq, prev_hash = (head.seq + 1, head.hash) if head else (1, GENESIS_HASH)
    at = get_database_time(session)
    payload = build_payload(actor_id, at, details)
    session.add(
        AuditEntry(
            organisation_id=organisation_id,
            seq=seq,
            actor_id=actor_id,
            action=action.value,
            payload=payload,
            prev_hash=prev_hash,
            hash=compute_entry_hash(prev_hash, seq, action.value, payload),
            at=at,
        )
    )
    session.flush()
