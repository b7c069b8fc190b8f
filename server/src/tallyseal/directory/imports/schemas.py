from enum import StrEnum, auto
from typing import Annotated
from uuid import UUID

from pydantic import Field

from tallyseal.core.schemas import RequestSchema, ResponseSchema

MAX_COLUMN_COUNT = 200


class TextEncoding(StrEnum):
    """The values are also Python codec names."""

    UTF_8 = "utf-8"
    UTF_16_LE = "utf-16le"
    UTF_16_BE = "utf-16be"
    WINDOWS_1252 = "windows-1252"
    WINDOWS_1250 = "windows-1250"
    ISO_8859_2 = "iso-8859-2"
    MAC_ROMAN = "macintosh"
    DOS_850 = "ibm850"


class ColumnRole(StrEnum):
    NAME = auto()
    FIRST_NAME = auto()
    NAME_PREFIX = auto()
    LAST_NAME = auto()
    EMAIL = auto()
    MEMBERSHIP_NUMBER = auto()
    LOCALE = auto()
    CUSTOM = auto()
    IGNORED = auto()


class SkipReason(StrEnum):
    MISSING_EMAIL = auto()
    INVALID_EMAIL = auto()
    INVALID_CHARACTERS = auto()
    VALUE_TOO_LONG = auto()
    TOO_MANY_CELLS = auto()
    REPEATED_EMAIL = auto()
    REPEATED_NUMBER = auto()
    EMAIL_OF_OTHER_MEMBER = auto()


class ImportOptions(RequestSchema):
    """The server detects what is left out. Confirming needs `encoding` if it is a guess."""

    encoding: TextEncoding | None = None
    roles: Annotated[list[ColumnRole], Field(max_length=MAX_COLUMN_COUNT)] | None = None


class ImportColumn(ResponseSchema):
    label: str
    role: ColumnRole
    example: str


class SkippedRow(ResponseSchema):
    row_number: Annotated[int, Field(description="As a spreadsheet shows it, from 1.")]
    reason: SkipReason
    value: Annotated[str, Field(description="The start of the text that caused the skip.")]
    first_row_number: Annotated[int | None, Field(description="The row that is repeated.")] = None


class SampleMember(ResponseSchema):
    row_number: int
    name: str
    email: str
    membership_no: str | None


class EncodingChoice(ResponseSchema):
    encoding: TextEncoding
    example: Annotated[str, Field(description="A word of the file, read in `encoding`.")]


class ImportCounts(ResponseSchema):
    added_count: int
    updated_count: int
    skipped_count: int


class ImportPreview(ResponseSchema):
    id: UUID
    encoding: TextEncoding
    encoding_choices: Annotated[
        list[EncodingChoice],
        Field(description="Unless empty, `encoding` is a guess, and the organiser must choose."),
    ]
    columns: list[ImportColumn]
    counts: ImportCounts
    sample_members: list[SampleMember]
    skipped_rows: Annotated[list[SkippedRow], Field(description="At most 1,000.")]
