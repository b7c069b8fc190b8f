from datetime import datetime
from enum import StrEnum, auto
from typing import Any
from uuid import UUID

from tallyseal.access.models import Role
from tallyseal.core.schemas import ResponseSchema


class AuditEntryDetails(ResponseSchema):
    seq: int
    action: str
    at: datetime
    actor_id: UUID | None
    # Both are null for the scheduler, the operator and a former team member.
    # The name is also null for an observer, who sees no personal data.
    actor_name: str | None
    actor_role: Role | None
    election_title: str | None
    details: dict[str, Any]
    payload: str
    prev_hash: str
    hash: str
    recomputed_hash: str


class ChainHead(ResponseSchema):
    seq: int
    hash: str


class ChainFaultKind(StrEnum):
    ENTRY_ALTERED = auto()
    ENTRY_MISSING = auto()
    LINK_BROKEN = auto()
    TAIL_REMOVED = auto()
    HISTORY_REWRITTEN = auto()


class ChainFault(ResponseSchema):
    seq: int
    kind: ChainFaultKind


class ChainVerification(ResponseSchema):
    # The last entry that was verified without a fault.
    head: ChainHead | None
    fault: ChainFault | None
