"""Validates a registrant's answers against the election's registration fields."""

import re
from collections.abc import Mapping, Sequence
from uuid import UUID

from tallyseal.core.errors import FieldError, FieldErrorCode, InvalidInputError
from tallyseal.directory.membership_numbers import is_membership_number_label
from tallyseal.elections.models import RegistrationField, RegistrationFieldType
from tallyseal.elections.patterns import matches_pattern
from tallyseal.registration.errors import RegistrationError

# An answer stays text, since the leading zeros of a membership number matter.
NUMBER_PATTERN = re.compile(r"-?[0-9]+([.,][0-9]+)?")


def validate_answers(
    fields: Sequence[RegistrationField], answers: Mapping[UUID, str]
) -> dict[str, str]:
    """Return the non-empty answers to `fields`, or raise with the error of each invalid one."""
    errors = {
        f"answers.{field.id}": error
        for field in fields
        if (error := find_answer_error(field, answers.get(field.id, "")))
    }
    if errors:
        raise InvalidInputError(errors)
    return {str(field.id): answer for field in fields if (answer := answers.get(field.id))}


def find_answer_error(field: RegistrationField, answer: str) -> FieldError | None:
    if not answer:
        return FieldError(FieldErrorCode.REQUIRED) if field.required else None
    if field.type is RegistrationFieldType.CHOICE and answer not in field.choices:
        return FieldError(FieldErrorCode.INVALID_VALUE)
    if field.type is RegistrationFieldType.NUMBER and not NUMBER_PATTERN.fullmatch(answer):
        return FieldError(RegistrationError.NOT_A_NUMBER)
    if field.pattern and not matches_pattern(field.pattern, answer):
        return FieldError(RegistrationError.PATTERN_MISMATCH)
    return None


def find_membership_number(
    fields: Sequence[RegistrationField], answers: Mapping[str, str]
) -> str | None:
    for field in fields:
        if is_membership_number_label(field.label):
            return answers.get(str(field.id))
    return None
