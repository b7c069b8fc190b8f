from datetime import datetime
from enum import StrEnum, auto
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, StringConstraints

from tallyseal.core.inputs import SINGLE_LINE, Email, Locale, Name
from tallyseal.core.schemas import RequestSchema, ResponseSchema
from tallyseal.core.tokens import Token
from tallyseal.directory.filters import MemberFilter
from tallyseal.directory.schemas import MemberSummary
from tallyseal.elections.models import ElectionState, RegistrationFieldType
from tallyseal.elections.schemas import MAX_FIELD_COUNT
from tallyseal.registration.models import RegistrantStatus

MAX_ANSWER_LENGTH = 200
MAX_REGISTRANT_COUNT = 250_000
MAX_CHOSEN_MEMBER_COUNT = 10_000

Answer = Annotated[str, StringConstraints(max_length=MAX_ANSWER_LENGTH), SINGLE_LINE]


class RegistrationFormField(ResponseSchema):
    id: UUID
    label: str
    type: RegistrationFieldType
    required: bool
    choices: list[str]


class RegistrationForm(ResponseSchema):
    title: str
    organisation_name: str
    state: ElectionState
    time_zone: str
    opens_at: datetime
    closes_at: datetime
    allow_self_registration: bool
    fields: list[RegistrationFormField]


class RegistrationRequest(RequestSchema):
    name: Name
    email: Email
    locale: Locale | None = None
    answers: Annotated[
        dict[UUID, Answer],
        # The length is checked last, after an error has been built for every invalid item.
        Field(max_length=MAX_FIELD_COUNT, fail_fast=True, description="By field id"),
    ]


class MatchKind(StrEnum):
    ADDRESS_MATCHES_MEMBER = auto()
    NUMBER_MATCHES_MEMBER = auto()
    NUMBER_MATCHES_OTHER_MEMBER = auto()
    NUMBER_MATCHES_REGISTRANT = auto()
    MEMBER_ALREADY_ON_ROLL = auto()
    NO_MEMBER_MATCHES = auto()


class MatchHint(ResponseSchema):
    kind: MatchKind
    name: Annotated[str | None, Field(description="The matching member or registrant")] = None


class LabelledAnswer(ResponseSchema):
    label: str
    value: str


class RegistrantItem(ResponseSchema):
    id: UUID
    name: str
    email: str
    status: RegistrantStatus
    answers: list[LabelledAnswer]
    hints: list[MatchHint]


class RollSummary(ResponseSchema):
    title: str
    state: ElectionState
    allow_self_registration: bool
    registration_url: str
    registrant_count: int
    pending_count: int
    approved_count: int
    rejected_count: int
    removed_count: int


class BulkReviewRequest(RequestSchema):
    registrant_count: Annotated[
        int,
        Field(
            ge=0,
            le=MAX_REGISTRANT_COUNT,
            description="From the roll summary that the organiser was shown. "
            "Whoever registered after that summary is left pending.",
        ),
    ]


class ReviewResult(ResponseSchema):
    count: int


class ApprovalResult(ReviewResult):
    duplicate_count: Annotated[
        int, Field(description="Left pending, for sharing an address or membership number.")
    ]


class AllMembers(RequestSchema):
    kind: Literal["all"]


class ChosenMembers(RequestSchema):
    kind: Literal["chosen"]
    member_ids: Annotated[list[UUID], Field(max_length=MAX_CHOSEN_MEMBER_COUNT)]


class FilteredMembers(RequestSchema):
    kind: Literal["filter"]
    filter: MemberFilter


class AddVotersRequest(RequestSchema):
    selection: Annotated[AllMembers | ChosenMembers | FilteredMembers, Field(discriminator="kind")]
    expected_count: Annotated[int, Field(description="The count that the organiser confirmed.")]


class RollMember(MemberSummary):
    is_addable: bool


class SelectionCounts(ResponseSchema):
    member_count: int
    addable_count: int


class AddedVoters(ResponseSchema):
    added_count: int
    skipped_count: int


class RemovalReason(StrEnum):
    """A fixed list, because the audit chain holds no free text about a person."""

    NOT_ELIGIBLE = auto()
    DUPLICATE = auto()
    ADDED_BY_MISTAKE = auto()
    OWN_REQUEST = auto()


class RemovalRequest(RequestSchema):
    reason: RemovalReason


class SelfRegistrationUpdate(RequestSchema):
    is_allowed: bool


class LostCodeRequest(RequestSchema):
    email: Email


class NewCodeConfirmation(RequestSchema):
    token: Token


class NewCodeResult(ResponseSchema):
    election_title: str
    email: str
