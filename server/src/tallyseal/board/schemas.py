from datetime import datetime
from enum import StrEnum, auto
from typing import Annotated
from uuid import UUID

from pydantic import FailFast, Field, StringConstraints

from tallyseal.core.inputs import Email
from tallyseal.core.schemas import RequestSchema, ResponseSchema
from tallyseal.elections.models import ElectionState
from tallyseal.protocol.election_key import SUB_SHARE_SIZE
from tallyseal.protocol.messages import Hex
from tallyseal.protocol.tally import RecordAmendment

MIN_THRESHOLD = 2
MAX_BOARD_SIZE = 9

ShortHex = Annotated[Hex, Field(max_length=256)]


class BoardStage(StrEnum):
    PACKAGES = auto()
    SUB_SHARES = auto()
    CONFIRMATIONS = auto()
    # The key is complete, and voting has not closed.
    READY = auto()
    # Voting has closed, and the ballots are not yet published.
    CLOSING = auto()
    DECRYPTION = auto()
    OPENED = auto()
    CANCELLED = auto()


class BoardMemberStatus(StrEnum):
    LEFT = auto()
    INVITED = auto()
    INVITATION_EXPIRED = auto()
    # The board waits for this member's setup step or partial decryption.
    DUE = auto()
    # The member has done the current setup step.
    WAITING = auto()
    HOLDS_SHARE = auto()
    SUBMITTED = auto()


class BoardSettings(RequestSchema):
    threshold: int = Field(ge=MIN_THRESHOLD, le=MAX_BOARD_SIZE)
    emails: list[Email] = Field(min_length=MIN_THRESHOLD, max_length=MAX_BOARD_SIZE)
    allow_restart: bool = Field(
        default=False, description="Whether the change may discard the steps that members have done"
    )


class BoardMemberProgress(ResponseSchema):
    id: UUID
    account_id: UUID | None
    name: str | None
    email: str | None
    status: BoardMemberStatus
    completed_step_count: int
    key_checked_at: datetime | None


class BoardProgress(ResponseSchema):
    election_id: UUID
    title: str
    state: ElectionState
    time_zone: str
    closes_at: datetime | None
    attempt: int
    threshold: int
    stage: BoardStage
    members: list[BoardMemberProgress]


class MemberPackage(ResponseSchema):
    account_id: UUID
    commitments: list[str]
    proof_of_knowledge: str
    transport_public_key: str


class ReceivedSubShare(ResponseSchema):
    sender_account_id: UUID
    recipient_account_id: UUID
    ciphertext: str


class BoardPublication(ResponseSchema):
    configuration_json: str
    config_seal: str
    amendments: list[RecordAmendment]


class BoardMembership(ResponseSchema):
    """What a member's device needs for its next step. The device checks all of it."""

    board: BoardProgress
    packages: list[MemberPackage] = Field(description="Empty until every package is in")
    sub_shares: list[ReceivedSubShare]
    check_nonce: UUID
    publication: BoardPublication | None


class PackageSubmission(RequestSchema):
    attempt: int
    commitments: list[ShortHex] = Field(max_length=100)
    proof_of_knowledge: ShortHex
    transport_public_key: ShortHex


class SentSubShare(RequestSchema):
    recipient_account_id: UUID
    ciphertext: Annotated[Hex, Field(min_length=2 * SUB_SHARE_SIZE, max_length=2 * SUB_SHARE_SIZE)]


class SubShareSubmission(RequestSchema):
    attempt: int
    sub_shares: list[SentSubShare] = Field(max_length=MAX_BOARD_SIZE)


class PossessionSubmission(RequestSchema):
    attempt: int
    proof: ShortHex


class DecryptionSubmission(RequestSchema):
    factors: Annotated[list[Hex | None], FailFast()]


class RelayedShare(RequestSchema):
    blob: Annotated[str, StringConstraints(pattern=r"^[A-Za-z0-9_-]+$", max_length=2048)]
