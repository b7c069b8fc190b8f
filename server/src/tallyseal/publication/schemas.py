from datetime import datetime
from typing import Literal
from uuid import UUID

from tallyseal.core.schemas import RequestSchema, ResponseSchema
from tallyseal.elections.errors import ElectionError
from tallyseal.publication.errors import PublicationError

ProblemField = Literal[
    "title",
    "localOpensAt",
    "localClosesAt",
    "offices",
    "quorum",
    "board",
    "candidates",
    "name",
    "motionText",
    "motionRule",
    "label",
    "pattern",
    "choices",
]


class DraftProblem(ResponseSchema):
    """A fault in `field` of the election, office, candidate or registration field `subjectId`."""

    subject_id: UUID
    field: ProblemField
    code: PublicationError | ElectionError
    params: dict[str, int]


class PublicationSummary(ResponseSchema):
    """What Publish would freeze. The times are set whenever `problems` is empty."""

    revision: int
    problems: list[DraftProblem]
    opens_at: datetime | None
    closes_at: datetime | None
    checked_at: datetime
    voter_count: int
    board_threshold: int | None
    board_size: int | None


class PublicationRequest(RequestSchema):
    revision: int


class PublishedElection(ResponseSchema):
    id: UUID
    config_seal: str
