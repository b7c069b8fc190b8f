from datetime import UTC, datetime
from typing import Annotated

from pydantic import AwareDatetime, Field, StringConstraints

from tallyseal.core.inputs import SINGLE_LINE
from tallyseal.core.schemas import RequestSchema, ResponseSchema

MAX_OPTION_COUNT = 20
LATEST_CLOSE_TIME = datetime(2200, 1, 1, tzinfo=UTC)

OptionLabel = Annotated[str, StringConstraints(min_length=1, max_length=120), SINGLE_LINE]


class PollInput(RequestSchema):
    question: Annotated[str, StringConstraints(min_length=1, max_length=300), SINGLE_LINE]
    options: Annotated[list[OptionLabel], Field(min_length=2, max_length=MAX_OPTION_COUNT)]
    closes_at: AwareDatetime


class PollVoteInput(RequestSchema):
    option_index: Annotated[int, Field(ge=0)]
    device_token: Annotated[str, StringConstraints(pattern=r"^[A-Za-z0-9_-]{16,64}$")]


class PollOption(ResponseSchema):
    label: str
    vote_count: int


class PollView(ResponseSchema):
    slug: str
    url: str
    organisation_name: str
    question: str
    options: list[PollOption]
    vote_count: int
    closes_at: datetime
    is_open: bool
