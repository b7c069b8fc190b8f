from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import StringConstraints

from tallyseal.core.inputs import MULTILINE
from tallyseal.core.schemas import RequestSchema, ResponseSchema
from tallyseal.elections.local_time import LocalTime
from tallyseal.elections.models import AmendmentKind
from tallyseal.protocol.messages import OptionId

MAX_REASON_LENGTH = 500

Reason = Annotated[str, StringConstraints(min_length=1, max_length=MAX_REASON_LENGTH), MULTILINE]


class ExtensionRequest(RequestSchema):
    reason: Reason
    local_closes_at: LocalTime


class WithdrawalRequest(RequestSchema):
    reason: Reason
    office_id: UUID
    option_id: OptionId


class CancellationRequest(RequestSchema):
    reason: Reason


class BallotCandidate(ResponseSchema):
    """A listed candidate or an approved write-in."""

    office_id: UUID
    office_title: str
    option_id: str
    name: str


class AmendmentDetails(ResponseSchema):
    id: UUID
    kind: AmendmentKind
    reason: str
    amended_at: datetime
    closes_at: datetime | None
    candidate: BallotCandidate | None


class AmendmentList(ResponseSchema):
    amendments: list[AmendmentDetails]
    standing_candidates: list[BallotCandidate]
