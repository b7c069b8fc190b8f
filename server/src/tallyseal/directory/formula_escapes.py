"""Reverses the escapes that stop a spreadsheet from evaluating or reformatting a cell."""

import re

from tallyseal.core.csv_export import FORMULA_PREFIXES

_ESCAPED_FORMULA = re.compile(f"'+[{re.escape(''.join(FORMULA_PREFIXES))}]")
# ="00417" keeps the leading zeros.
_TEXT_FORMULA = re.compile(r'="([^"]*)"')


def escape_apostrophe(cell: str) -> str:
    """Escape a value that looks escaped already, so that `unescape_cell` restores it."""
    return f"'{cell}" if _ESCAPED_FORMULA.match(cell) else cell


def unescape_cell(cell: str) -> str:
    if not cell.startswith(("'", "=")):
        return cell
    if _ESCAPED_FORMULA.match(cell):
        return cell[1:]
    text_formula = _TEXT_FORMULA.fullmatch(cell)
    return text_formula[1] if text_formula else cell
