"""The draft document. It has only upper bounds, so that an unfinished draft always saves."""

from datetime import datetime
from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import Field, StringConstraints, model_validator

from tallyseal.core.inputs import MAX_NAME_LENGTH, MULTILINE, SINGLE_LINE
from tallyseal.core.schemas import RequestSchema, ResponseSchema
from tallyseal.elections.local_time import LocalTime, TimeZoneName
from tallyseal.elections.models import ElectionState, RegistrationFieldType
from tallyseal.elections.patterns import MAX_PATTERN_LENGTH
from tallyseal.protocol.messages import Hash

MAX_OFFICE_COUNT = 50
MAX_CANDIDATE_COUNT = 100
MAX_STATEMENT_LENGTH = 2000
MAX_MOTION_LENGTH = 10_000
MAX_RULE_DENOMINATOR = 1000
MAX_QUORUM_COUNT = 250_000
MAX_FIELD_COUNT = 20
MAX_CHOICE_COUNT = 100

Line = Annotated[str, StringConstraints(max_length=MAX_NAME_LENGTH), SINGLE_LINE]
RuleTerm = Annotated[int, Field(ge=0, le=MAX_RULE_DENOMINATOR)]


class Quorum(RequestSchema):
    kind: Literal["count", "percentage"]
    value: Annotated[int, Field(ge=0, le=MAX_QUORUM_COUNT)]


class Motion(RequestSchema):
    text: Annotated[str, StringConstraints(max_length=MAX_MOTION_LENGTH), MULTILINE]
    numerator: RuleTerm
    denominator: RuleTerm
    comparison: Literal["at_least", "more_than"]
    base: Literal["yes_and_no", "ballots_cast", "roll"]


class DraftCandidate(RequestSchema):
    id: UUID
    name: Line
    statement: Annotated[str, StringConstraints(max_length=MAX_STATEMENT_LENGTH), MULTILINE]
    photo_hash: Hash | None


class DraftOffice(RequestSchema):
    id: UUID
    title: Line
    seats: Annotated[int, Field(ge=1, le=MAX_CANDIDATE_COUNT)]
    motion: Motion | None
    candidates: Annotated[list[DraftCandidate], Field(max_length=MAX_CANDIDATE_COUNT)]

    @model_validator(mode="after")
    def check_motion_shape(self) -> Self:
        if self.motion is not None and (self.seats != 1 or self.candidates):
            raise ValueError("a motion has one seat and no candidates")
        return self


class DraftField(RequestSchema):
    id: UUID
    label: Line
    type: RegistrationFieldType
    required: bool
    pattern: Annotated[str, StringConstraints(max_length=MAX_PATTERN_LENGTH), SINGLE_LINE] | None
    choices: Annotated[list[Line], Field(max_length=MAX_CHOICE_COUNT)]

    @model_validator(mode="after")
    def drop_unused_settings(self) -> Self:
        """Drop blank and repeated choices, and the setting that `type` does not use."""
        is_choice = self.type is RegistrationFieldType.CHOICE
        self.choices = list(dict.fromkeys(filter(None, self.choices))) if is_choice else []
        self.pattern = None if is_choice else self.pattern or None
        return self


class ElectionDraft(RequestSchema):
    """Everything that the editor changes. Lists are in display order; the client makes the ids."""

    title: Line
    time_zone: TimeZoneName
    local_opens_at: LocalTime | None
    local_closes_at: LocalTime | None
    allow_write_ins: bool
    allow_self_registration: bool
    random_candidate_order: bool
    quorum: Quorum | None
    offices: Annotated[list[DraftOffice], Field(max_length=MAX_OFFICE_COUNT)]
    registration_fields: Annotated[list[DraftField], Field(max_length=MAX_FIELD_COUNT)]


class DraftUpdate(RequestSchema):
    base_revision: Annotated[
        int, Field(ge=0, description="The revision that was edited, or 0 for a new election")
    ]
    draft: ElectionDraft


class SavedDraft(ResponseSchema):
    id: UUID
    state: ElectionState
    revision: int
    edited_at: datetime
    draft: ElectionDraft
