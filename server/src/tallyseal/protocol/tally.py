"""The canonical tally."""

from typing import Literal
from uuid import UUID

from pydantic import Field

from tallyseal.protocol.messages import FORMAT_VERSION, Hash, OptionId, ProtocolMessage, Time


class RecordAmendment(ProtocolMessage):
    kind: Literal["extension", "withdrawal", "cancellation"]
    reason: str
    amended_at: Time
    closes_at: Time | None
    office_id: UUID | None
    option_id: OptionId | None


class RecordWriteIn(ProtocolMessage):
    office_id: UUID
    option_id: Hash
    name: str
    normalized_name: str


class OptionTotal(ProtocolMessage):
    option_id: OptionId
    votes: int


class MotionOutcome(ProtocolMessage):
    base_count: int
    required_yes_count: int
    carried: bool


class QuorumOutcome(ProtocolMessage):
    required_ballot_count: int
    met: bool


class OfficeTally(ProtocolMessage):
    office_id: UUID
    totals: list[OptionTotal]
    elected_option_ids: list[OptionId] = Field(default_factory=list)
    tied_option_ids: list[OptionId] = Field(default_factory=list)
    withdrawn_option_ids: list[OptionId] = Field(default_factory=list)
    tied_seat_count: int = 0
    unfilled_seat_count: int = 0
    other_could_change_outcome: bool = False
    motion: MotionOutcome | None = None


class Tally(ProtocolMessage):
    format_version: Literal[1] = FORMAT_VERSION
    election_id: UUID
    roll_size: int
    ballot_count: int
    ballots_hash: Hash
    encrypted_totals_hash: Hash
    address_change_count: int
    amendments: list[RecordAmendment]
    write_ins: list[RecordWriteIn]
    quorum: QuorumOutcome | None
    offices: list[OfficeTally]
