"""The documents of the public record."""

from typing import Literal
from uuid import UUID

from tallyseal.protocol.ballot import BallotOffice
from tallyseal.protocol.decryption import PartialDecryption
from tallyseal.protocol.messages import FORMAT_VERSION, Hash, OptionId, ProtocolMessage, Time
from tallyseal.protocol.tally import RecordAmendment, RecordWriteIn

ROLL_PAGE_SIZE = 5000
CIPHERTEXTS_PER_PAGE = 2000


class RecordClosing(ProtocolMessage):
    """The facts that are fixed when voting closes."""

    roll_seal: Hash
    roll_size: int
    roll_page_count: int
    ballots_hash: Hash
    ballot_count: int
    ballot_page_count: int
    encrypted_totals_hash: Hash
    address_change_count: int
    write_ins: list[RecordWriteIn]


class RecordTieSettlement(ProtocolMessage):
    office_id: UUID
    elected_option_ids: list[OptionId]
    statement: str
    settled_at: Time


class RecordCertificate(ProtocolMessage):
    verify_code: str
    office_id: UUID
    option_id: OptionId
    holder_name: str


class RecordResult(ProtocolMessage):
    tally_json: str
    results_hash: str
    partial_decryptions: list[PartialDecryption]
    tie_settlements: list[RecordTieSettlement]
    certificates: list[RecordCertificate]


class RecordHeader(ProtocolMessage):
    type: Literal["header"] = "header"
    format_version: Literal[1] = FORMAT_VERSION
    state: Literal["closed", "tallied", "cancelled"]
    configuration_json: str
    config_seal: str
    amendments: list[RecordAmendment]
    closing: RecordClosing | None
    result: RecordResult | None


class RollPage(ProtocolMessage):
    type: Literal["roll"] = "roll"
    page_index: int
    credential_hashes: list[str]


class PublishedBallot(ProtocolMessage):
    receipt_hash: str
    offices: list[BallotOffice]


class BallotsPage(ProtocolMessage):
    type: Literal["ballots"] = "ballots"
    page_index: int
    ballots: list[PublishedBallot]


class ProofsPage(ProtocolMessage):
    type: Literal["proofs"] = "proofs"
    page_index: int
    proofs: list[str]
