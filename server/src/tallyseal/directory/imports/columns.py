"""Gives each column of a table a unique label and a role."""

from collections.abc import Sequence
from itertools import chain, count

from tallyseal.core.errors import FieldError, FieldErrorCode, InvalidInputError
from tallyseal.directory.imports.headers import (
    find_approximate_role,
    find_exact_role,
    is_ambiguous_name,
)
from tallyseal.directory.imports.schemas import ColumnRole, ImportColumn
from tallyseal.directory.imports.table import Table
from tallyseal.directory.imports.values import has_address_shape, parse_locale
from tallyseal.directory.schemas import MAX_CUSTOM_COLUMN_COUNT, MAX_LABEL_LENGTH, normalize_cell

MAX_EXCERPT_LENGTH = 80

_REPEATABLE_ROLES = (ColumnRole.CUSTOM, ColumnRole.IGNORED)


def build_columns(table: Table, roles: Sequence[ColumnRole] | None) -> list[ImportColumn]:
    """Use the organiser's `roles`, one per column, or detect them if `roles` is None."""
    if roles is None:
        roles = _detect_roles(table)
    unique_roles = [role for role in roles if role not in _REPEATABLE_ROLES]
    if len(roles) != len(table.header.cells) or len(unique_roles) != len(set(unique_roles)):
        raise InvalidInputError({"roles": FieldError(FieldErrorCode.INVALID_VALUE)})

    # Custom columns come first, so that they keep their labels if a header is repeated.
    labels: dict[int, str] = {}
    for index in sorted(range(len(roles)), key=lambda index: roles[index] != ColumnRole.CUSTOM):
        labels[index] = _build_label(table.header.cells[index], index, list(labels.values()))
    return [
        ImportColumn(
            label=labels[index],
            role=role,
            example=next(iter(table.list_samples(index)), "")[:MAX_EXCERPT_LENGTH],
        )
        for index, role in enumerate(roles)
    ]


def _build_label(header: str, index: int, used_labels: list[str]) -> str:
    try:
        label = normalize_cell(header)[:MAX_LABEL_LENGTH].rstrip()
    except FieldError:
        label = ""
    label = label or f"#{index + 1}"
    used_keys = {used_label.casefold() for used_label in used_labels}
    numbered_labels = (f"{label[: MAX_LABEL_LENGTH - 6]} ({number})" for number in count(2))
    candidates = chain([label], numbered_labels)
    return next(candidate for candidate in candidates if candidate.casefold() not in used_keys)


def _detect_roles(table: Table) -> list[ColumnRole]:
    headers = table.header.cells
    indexes: dict[ColumnRole, int] = {}
    for find_role in (find_exact_role, find_approximate_role):
        for index, header in enumerate(headers):
            if (role := find_role(header)) and index not in indexes.values():
                indexes.setdefault(role, index)
    _check_roles_against_values(table, indexes)
    _resolve_name_roles(headers, indexes)

    custom_indexes = [
        index
        for index, header in enumerate(headers)
        if index not in indexes.values() and (header or table.list_samples(index))
    ]
    roles = {index: role for role, index in indexes.items()}
    roles |= dict.fromkeys(custom_indexes[:MAX_CUSTOM_COLUMN_COUNT], ColumnRole.CUSTOM)
    return [roles.get(index, ColumnRole.IGNORED) for index in range(len(headers))]


def _check_roles_against_values(table: Table, indexes: dict[ColumnRole, int]) -> None:
    samples = [table.list_samples(index) for index in range(len(table.header.cells))]

    address_counts = [sum(map(has_address_shape, values)) for values in samples]
    email_index = indexes.get(ColumnRole.EMAIL)
    if any(address_counts) and (email_index is None or not address_counts[email_index]):
        email_index = address_counts.index(max(address_counts))
        for role in [role for role, index in indexes.items() if index == email_index]:
            del indexes[role]
        indexes[ColumnRole.EMAIL] = email_index

    if ColumnRole.LOCALE in indexes:
        languages = samples[indexes[ColumnRole.LOCALE]]
        if languages and not any(map(parse_locale, languages)):
            del indexes[ColumnRole.LOCALE]

    if not any(table.header.cells):
        for index, values in enumerate(samples):
            has_digits = any(character.isdigit() for value in values for character in value)
            if values and index != email_index and not has_digits:
                indexes.setdefault(ColumnRole.NAME, index)


def _resolve_name_roles(headers: list[str], indexes: dict[ColumnRole, int]) -> None:
    """Keep either the full name or its parts."""
    name_index = indexes.get(ColumnRole.NAME)
    if name_index is None:
        return
    missing_roles = {ColumnRole.FIRST_NAME, ColumnRole.LAST_NAME} - indexes.keys()
    if len(missing_roles) == 1 and is_ambiguous_name(headers[name_index]):
        indexes[missing_roles.pop()] = indexes.pop(ColumnRole.NAME)
        return
    for role in (ColumnRole.FIRST_NAME, ColumnRole.NAME_PREFIX, ColumnRole.LAST_NAME):
        indexes.pop(role, None)
