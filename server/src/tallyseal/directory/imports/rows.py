"""Validates each record of a table as a member."""

from collections.abc import Iterator, Sequence
from typing import NamedTuple

from tallyseal.core.errors import FieldError
from tallyseal.core.inputs import MAX_NAME_LENGTH, Locale
from tallyseal.directory.errors import DirectoryError
from tallyseal.directory.imports.columns import MAX_EXCERPT_LENGTH
from tallyseal.directory.imports.decoding import REPLACEMENT_CHARACTER
from tallyseal.directory.imports.file_error import UnreadableFileError
from tallyseal.directory.imports.schemas import ColumnRole, ImportColumn, SkippedRow, SkipReason
from tallyseal.directory.imports.table import Record, Table
from tallyseal.directory.imports.values import has_address_shape, parse_email, parse_locale
from tallyseal.directory.schemas import MAX_NUMBER_LENGTH, MAX_VALUE_LENGTH, normalize_cell

_NAME_PARTS = (ColumnRole.FIRST_NAME, ColumnRole.NAME_PREFIX, ColumnRole.LAST_NAME)


class MemberRow(NamedTuple):
    row_number: int
    # Empty if the file gives none.
    name: str
    email: str
    membership_no: str | None
    locale: Locale | None
    # One value, possibly empty, per custom column.
    custom_values: list[str]


class _InvalidRowError(Exception):
    def __init__(self, reason: SkipReason, value: str) -> None:
        self.reason = reason
        self.value = value


def read_member_rows(
    table: Table, columns: Sequence[ImportColumn]
) -> Iterator[MemberRow | SkippedRow]:
    """Yield nothing unless one of `columns` has the email role."""
    indexes = {column.role: index for index, column in enumerate(columns)}
    if ColumnRole.EMAIL not in indexes:
        return
    custom_indexes = [
        index for index, column in enumerate(columns) if column.role is ColumnRole.CUSTOM
    ]
    for record in table.read_records():
        _require_closed_quotes(record, table.delimiter, indexes[ColumnRole.EMAIL])
        try:
            yield _parse_record(record, len(columns), indexes, custom_indexes)
        except _InvalidRowError as error:
            excerpt = error.value[:MAX_EXCERPT_LENGTH]
            yield SkippedRow(row_number=record.row_number, reason=error.reason, value=excerpt)


def _require_closed_quotes(record: Record, delimiter: str, email_index: int) -> None:
    """An unclosed quote puts the following rows into one cell, where they would be lost."""
    lines = (line for cell in record.cells if "\n" in cell for line in cell.split("\n")[1:])
    for line in lines:
        cells = line.split(delimiter)
        is_row = len(cells) >= max(len(record.cells), email_index + 1)
        if is_row and any(map(has_address_shape, cells[email_index:])):
            raise UnreadableFileError(
                DirectoryError.FILE_HAS_UNCLOSED_QUOTE,
                f"Row {record.row_number} has an unclosed quote",
                row=record.row_number,
            )


def _parse_record(
    record: Record, column_count: int, indexes: dict[ColumnRole, int], custom_indexes: list[int]
) -> MemberRow:
    if any(record.cells[column_count:]):
        raise _InvalidRowError(SkipReason.TOO_MANY_CELLS, _join_cells(record))
    cells = record.cells + [""] * (column_count - len(record.cells))
    values = {role: cells[index] for role, index in indexes.items()}

    if not values[ColumnRole.EMAIL]:
        raise _InvalidRowError(SkipReason.MISSING_EMAIL, _join_cells(record))
    try:
        email = parse_email(values[ColumnRole.EMAIL])
    except FieldError as error:
        raise _InvalidRowError(SkipReason.INVALID_EMAIL, values[ColumnRole.EMAIL]) from error

    name = values.get(ColumnRole.NAME) or " ".join(values.get(role, "") for role in _NAME_PARTS)
    number = _parse_text(values.get(ColumnRole.MEMBERSHIP_NUMBER, ""), MAX_NUMBER_LENGTH)
    return MemberRow(
        row_number=record.row_number,
        name=_parse_text(name, MAX_NAME_LENGTH),
        email=email,
        membership_no=number or None,
        locale=parse_locale(values.get(ColumnRole.LOCALE, "")),
        custom_values=[_parse_text(cells[index], MAX_VALUE_LENGTH) for index in custom_indexes],
    )


def _parse_text(cell: str, max_length: int) -> str:
    if REPLACEMENT_CHARACTER in cell:
        raise _InvalidRowError(SkipReason.INVALID_CHARACTERS, cell)
    try:
        text = normalize_cell(cell)
    except FieldError as error:
        raise _InvalidRowError(SkipReason.INVALID_CHARACTERS, cell) from error
    if len(text) > max_length:
        raise _InvalidRowError(SkipReason.VALUE_TOO_LONG, text)
    return text


def _join_cells(record: Record) -> str:
    return ", ".join(filter(None, record.cells))
