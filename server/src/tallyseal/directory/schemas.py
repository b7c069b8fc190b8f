from typing import Annotated
from uuid import UUID

from pydantic import BeforeValidator, Field, StringConstraints

from tallyseal.core.inputs import MAX_NAME_LENGTH, Email, Locale, normalize_line
from tallyseal.core.paging import Page
from tallyseal.core.schemas import RequestSchema, ResponseSchema

MAX_MEMBER_COUNT = 250_000
MAX_CUSTOM_COLUMN_COUNT = 100
MAX_NUMBER_LENGTH = 64
MAX_LABEL_LENGTH = 100
MAX_VALUE_LENGTH = 1000


def normalize_cell(text: str) -> str:
    """Like `normalize_line`, but every run of whitespace becomes one space. Raises FieldError."""
    text = " ".join(text.split())
    return text if text.isascii() and text.isprintable() else normalize_line(text)


CELL = BeforeValidator(lambda value: normalize_cell(value) if isinstance(value, str) else value)
Label = Annotated[str, StringConstraints(min_length=1, max_length=MAX_LABEL_LENGTH), CELL]
Value = Annotated[str, StringConstraints(max_length=MAX_VALUE_LENGTH), CELL]


class CustomField(RequestSchema):
    label: Label
    value: Value


class MemberInput(RequestSchema):
    name: Annotated[str, StringConstraints(min_length=1, max_length=MAX_NAME_LENGTH), CELL]
    email: Email
    membership_no: Annotated[str, StringConstraints(max_length=MAX_NUMBER_LENGTH), CELL] = ""
    locale: Locale | None = None
    custom_fields: list[CustomField] = Field(default=[], max_length=MAX_CUSTOM_COLUMN_COUNT)


class MemberSummary(ResponseSchema):
    id: UUID
    name: str
    email: str
    membership_no: str | None


class MemberDetails(MemberSummary):
    locale: Locale | None
    custom_data: dict[str, str]


class MemberPage(Page[MemberSummary]):
    member_count: Annotated[int, Field(description="All members, whatever the search.")]


class CustomColumns(ResponseSchema):
    labels: list[str]


class ColumnValue(ResponseSchema):
    value: str
    member_count: int
