"""CSV downloads that are safe to open in a spreadsheet."""

import csv
import io
from collections.abc import Iterable, Iterator, Sequence
from typing import Any

from fastapi.responses import StreamingResponse

from tallyseal.core.downloads import build_attachment_headers

_BYTE_ORDER_MARK = "\ufeff"
_CHUNK_LENGTH = 64 * 1024
# A spreadsheet evaluates a cell that starts with one of these.
FORMULA_PREFIXES = ("=", "+", "-", "@", "\uff1d", "\uff0b", "\uff0d", "\uff20")


class CsvResponse(StreamingResponse):
    """Streams `rows`, header first.

    The request's session is closed by then, so a generator opens its own with `open_session`.
    """

    media_type = "text/csv"

    def __init__(
        self, file_name: str, rows: Iterable[Sequence[Any]], status_code: int = 200
    ) -> None:
        super().__init__(encode_csv(rows), status_code, build_attachment_headers(file_name))


def encode_csv(rows: Iterable[Sequence[Any]]) -> Iterator[bytes]:
    buffer = io.StringIO()
    # Without the mark, Excel reads the file in the system's code page.
    buffer.write(_BYTE_ORDER_MARK)
    writer = csv.writer(buffer, quoting=csv.QUOTE_NONNUMERIC)
    for row in rows:
        writer.writerow(map(_escape_formula, row))
        if buffer.tell() >= _CHUNK_LENGTH:
            yield buffer.getvalue().encode()
            buffer.seek(0)
            buffer.truncate()
    yield buffer.getvalue().encode()


def _escape_formula(cell: object) -> object:
    is_formula = isinstance(cell, str) and cell.lstrip().startswith(FORMULA_PREFIXES)
    return f"'{cell}" if is_formula else cell
