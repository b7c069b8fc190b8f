"""Recomputes an audit chain in constant memory."""

from typing import Any
from uuid import UUID

from pydantic_core import from_json
from sqlalchemy import Row, Select, select
from sqlalchemy.orm import Session

from tallyseal.audit.chain import GENESIS_HASH, compute_entry_hash, format_entry_time
from tallyseal.audit.models import AuditEntry
from tallyseal.audit.schemas import ChainFault, ChainFaultKind, ChainHead, ChainVerification

BATCH_SIZE = 2000


def select_chain(organisation_id: UUID) -> Select[*tuple[Any, ...]]:
    """Select the stored fields of all entries, oldest first, through a server-side cursor."""
    return (
        select(
            AuditEntry.seq,
            AuditEntry.at,
            AuditEntry.actor_id,
            AuditEntry.action,
            AuditEntry.payload,
            AuditEntry.prev_hash,
            AuditEntry.hash,
        )
        .where(AuditEntry.organisation_id == organisation_id)
        .order_by(AuditEntry.seq)
        .execution_options(yield_per=BATCH_SIZE)
    )


def parse_payload(payload: str) -> dict[str, Any]:
    """Return an empty object for text that is not a JSON object, which only tampering stores."""
    try:
        value = from_json(payload)
    except ValueError:
        return {}
    return value if isinstance(value, dict) else {}


def verify_chain(
    session: Session, organisation_id: UUID, known_head: ChainHead | None = None
) -> ChainVerification:
    """Report the first fault of the chain.

    A chain that was truncated, or rehashed from some entry on, is self-consistent. Only
    `known_head`, which the caller remembers from an earlier verification, exposes it.
    """
    seq, entry_hash, fault_kind = 0, GENESIS_HASH, None
    with session.connection().execute(select_chain(organisation_id)) as entries:
        for entry in entries:
            fault_kind = _find_fault(entry, seq + 1, entry_hash, known_head)
            if fault_kind is not None:
                break
            seq, entry_hash = entry.seq, entry.hash
    if fault_kind is None and known_head is not None and known_head.seq > seq:
        fault_kind = ChainFaultKind.TAIL_REMOVED
    return ChainVerification(
        head=ChainHead(seq=seq, hash=entry_hash) if seq else None,
        fault=ChainFault(seq=seq + 1, kind=fault_kind) if fault_kind else None,
    )


def _find_fault(
    entry: Row[*tuple[Any, ...]],
    expected_seq: int,
    expected_prev_hash: str,
    known_head: ChainHead | None,
) -> ChainFaultKind | None:
    seq, at, actor_id, action, payload, prev_hash, entry_hash = entry
    if seq != expected_seq:
        return ChainFaultKind.ENTRY_MISSING
    fields = parse_payload(payload)
    if (
        entry_hash != compute_entry_hash(prev_hash, seq, action, payload)
        or fields.get("at") != format_entry_time(at)
        or fields.get("actorId") != (str(actor_id) if actor_id else None)
    ):
        return ChainFaultKind.ENTRY_ALTERED
    if prev_hash != expected_prev_hash:
        return ChainFaultKind.LINK_BROKEN
    if known_head is not None and known_head.seq == seq and known_head.hash != entry_hash:
        return ChainFaultKind.HISTORY_REWRITTEN
    return None
