"""Input types that normalise what people type."""

import re
import unicodedata
from enum import StrEnum, auto
from typing import Annotated

from email_validator import EmailNotValidError, validate_email
from pydantic import AfterValidator, BeforeValidator, StringConstraints

from tallyseal.core.errors import FieldError, FieldErrorCode

MAX_EMAIL_LENGTH = 254
MAX_NAME_LENGTH = 120

# Control characters other than tab and line feed, and surrogates, which UTF-8 cannot encode.
_FORBIDDEN_CHARACTERS = re.compile("[\x00-\x08\x0b-\x1f\x7f-\x9f\ud800-\udfff]")
_LINE_BREAKS = re.compile("\r\n?|[\u2028\u2029]")


class Locale(StrEnum):
    EN = auto()
    FR = auto()
    ES = auto()
    DE = auto()
    IT = auto()
    PT = auto()
    NL = auto()
    PL = auto()


def normalize_multiline_text(text: str) -> str:
    """Trim `text`, compose it to NFC and unify its line breaks. Raises FieldError."""
    text = _LINE_BREAKS.sub("\n", text).strip()
    if _FORBIDDEN_CHARACTERS.search(text):
        raise FieldError(FieldErrorCode.INVALID_CHARACTERS)
    return unicodedata.normalize("NFC", text)


def normalize_line(text: str) -> str:
    """Like `normalize_multiline_text`, but a run of line breaks and tabs becomes a space."""
    return re.sub("[\n\t]+", " ", normalize_multiline_text(text))


def normalize_email(address: str) -> str:
    """Return the one spelling under which `address` is stored. Raises FieldError."""
    address = address.strip().lower()
    if not address:
        raise FieldError(FieldErrorCode.REQUIRED)
    if len(address) > MAX_EMAIL_LENGTH:
        raise FieldError(FieldErrorCode.INVALID_EMAIL)
    try:
        return validate_email(address, check_deliverability=False).normalized
    except EmailNotValidError as error:
        raise FieldError(FieldErrorCode.INVALID_EMAIL) from error


# Put these last in `Annotated`, so that the length constraints apply to the normalised text.
SINGLE_LINE = BeforeValidator(
    lambda value: normalize_line(value) if isinstance(value, str) else value
)
MULTILINE = BeforeValidator(
    lambda value: normalize_multiline_text(value) if isinstance(value, str) else value
)

Email = Annotated[str, AfterValidator(normalize_email)]
Name = Annotated[str, StringConstraints(min_length=1, max_length=MAX_NAME_LENGTH), SINGLE_LINE]
