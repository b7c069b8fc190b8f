"""Finds the delimiter and the header row of a CSV file, and streams the rows under the header."""

import csv
import io
import re
from collections.abc import Iterator
from contextlib import suppress
from dataclasses import dataclass
from itertools import islice
from typing import NamedTuple

from tallyseal.directory.errors import DirectoryError
from tallyseal.directory.formula_escapes import unescape_cell
from tallyseal.directory.imports.file_error import UnreadableFileError
from tallyseal.directory.imports.headers import find_approximate_role, find_exact_role
from tallyseal.directory.imports.schemas import MAX_COLUMN_COUNT, TextEncoding
from tallyseal.directory.imports.values import has_address_shape
from tallyseal.directory.schemas import MAX_LABEL_LENGTH, MAX_MEMBER_COUNT

_DELIMITERS = ",;\t|"
_SAMPLE_ROW_COUNT = 100
_MAX_LINE_LENGTH = 256 * 1024
# A spreadsheet may write every row of its grid, also the empty ones.
_MAX_GRID_ROW_COUNT = 2**20
# Excel reads this first line as the delimiter, and does not show it.
_DELIMITER_LINE = re.compile(r'"?sep=.?"?\s*', re.IGNORECASE)


class Record(NamedTuple):
    """A row that is not empty. Its cells are trimmed."""

    row_number: int
    cells: list[str]


@dataclass(frozen=True)
class Table:
    content: bytes
    encoding: TextEncoding
    delimiter: str
    # Row 0, with empty cells, if the file has no header.
    header: Record
    # The first records under the header.
    samples: list[Record]

    def read_records(self) -> Iterator[Record]:
        records = (
            record
            for record in _read_records(self.content, self.encoding, self.delimiter)
            # A paginated report repeats its header.
            if record.row_number > self.header.row_number and record.cells != self.header.cells
        )
        yield from islice(records, MAX_MEMBER_COUNT)
        if next(records, None) is not None:
            raise _build_row_count_error()

    def list_samples(self, column_index: int) -> list[str]:
        """Return the values of one column in `samples` that are not empty."""
        rows = (cells for _, cells in self.samples if column_index < len(cells))
        return [cells[column_index] for cells in rows if cells[column_index]]


def open_table(content: bytes, encoding: TextEncoding) -> Table:
    delimiter = max(_DELIMITERS, key=lambda option: _score_delimiter(content, encoding, option))
    records = list(islice(_read_records(content, encoding, delimiter), _SAMPLE_ROW_COUNT))
    if not records:
        raise UnreadableFileError(DirectoryError.FILE_EMPTY, "The file has no rows")
    header = _find_header(records) or Record(0, [""] * max(len(cells) for _, cells in records))
    if len(header.cells) > MAX_COLUMN_COUNT:
        raise UnreadableFileError(
            DirectoryError.FILE_HAS_TOO_MANY_COLUMNS,
            f"The file has more than {MAX_COLUMN_COUNT} columns",
            limit=MAX_COLUMN_COUNT,
        )
    samples = [record for record in records if record.row_number > header.row_number]
    if not samples:
        raise UnreadableFileError(DirectoryError.FILE_EMPTY, "The file has only a header")
    return Table(content, encoding, delimiter, header, samples)


def _score_delimiter(content: bytes, encoding: TextEncoding, delimiter: str) -> tuple[int, int]:
    """The right delimiter isolates the most addresses or, failing that, the most cells."""
    cells: list[str] = []
    # The error of the right delimiter is raised again when the file is read with it.
    with suppress(UnreadableFileError):
        for record in islice(_read_records(content, encoding, delimiter), _SAMPLE_ROW_COUNT):
            cells += record.cells
    return sum(map(has_address_shape, cells)), len(cells)


def _find_header(records: list[Record]) -> Record | None:
    best_record = max(records, key=_count_known_headers)
    if _count_known_headers(best_record) >= 2:
        return best_record
    # Otherwise it is above the first address. A row with one unknown cell is a title.
    candidates = []
    for record in records:
        if any(map(has_address_shape, record.cells)):
            break
        if _count_known_headers(record) or sum(map(bool, record.cells)) >= 2:
            candidates.append(record)
    return max(
        candidates,
        key=lambda record: (sum(map(bool, record.cells)), _count_known_headers(record)),
        default=None,
    )


def _count_known_headers(record: Record) -> int:
    cells = (cell for cell in record.cells if len(cell) <= MAX_LABEL_LENGTH)
    return len({find_exact_role(cell) or find_approximate_role(cell) for cell in cells} - {None})


def _read_records(content: bytes, encoding: TextEncoding, delimiter: str) -> Iterator[Record]:
    reader = csv.reader(_read_lines(content, encoding), delimiter=delimiter, skipinitialspace=True)
    row_number = 0
    try:
        for row_number, raw_cells in enumerate(reader, start=1):
            if row_number > _MAX_GRID_ROW_COUNT:
                raise _build_row_count_error()
            cells = [unescape_cell(cell.strip()) for cell in raw_cells[:MAX_COLUMN_COUNT]]
            # One value past the limit is enough to refuse the header or skip the row.
            cells += islice(filter(None, raw_cells[MAX_COLUMN_COUNT:]), 1)
            if any(cells):
                yield Record(row_number, cells)
    except csv.Error as error:
        raise UnreadableFileError(
            DirectoryError.FILE_ROW_TOO_LONG,
            f"Row {row_number + 1} is too long, or has an unclosed quote",
            row=row_number + 1,
        ) from error


def _read_lines(content: bytes, encoding: TextEncoding) -> Iterator[str]:
    stream = io.TextIOWrapper(io.BytesIO(content), encoding, errors="replace")
    line = stream.readline(_MAX_LINE_LENGTH).removeprefix("\ufeff")
    if _DELIMITER_LINE.fullmatch(line):
        line = stream.readline(_MAX_LINE_LENGTH)
    # DOS programs end a file with SUB.
    while line not in ("", "\x1a"):
        if len(line) >= _MAX_LINE_LENGTH - 1:
            raise csv.Error(f"A line exceeds {_MAX_LINE_LENGTH} characters")
        yield line
        line = stream.readline(_MAX_LINE_LENGTH)


def _build_row_count_error() -> UnreadableFileError:
    return UnreadableFileError(
        DirectoryError.FILE_HAS_TOO_MANY_ROWS,
        f"The file has more than {MAX_MEMBER_COUNT} rows",
        limit=MAX_MEMBER_COUNT,
    )
