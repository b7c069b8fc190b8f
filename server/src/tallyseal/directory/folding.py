"""Removes case and accents from text, so that "zolc" matches "Żółć"."""

import re
import unicodedata

from sqlalchemy import ColumnElement, SQLColumnExpression, Text, func, literal_column

_COMBINING_MARKS = "[\u0300-\u036f]"
# Characters that have no decomposition, and their replacements.
_SPECIAL_CHARACTERS = "łŁøØ’"
_REPLACEMENTS = "lLoO'"


def fold_text(text: str) -> str:
    text = re.sub(_COMBINING_MARKS, "", unicodedata.normalize("NFKD", text))
    text = text.translate(str.maketrans(_SPECIAL_CHARACTERS, _REPLACEMENTS))
    return text.lower().replace("ß", "ss")


def build_folded_text(text: SQLColumnExpression[str]) -> ColumnElement[str]:
    """The SQL counterpart of `fold_text`."""
    text = func.normalize(text, literal_column("NFKD"))
    text = func.regexp_replace(text, _COMBINING_MARKS, "", "g")
    text = func.translate(text, _SPECIAL_CHARACTERS, _REPLACEMENTS)
    return func.replace(func.lower(text), "ß", "ss", type_=Text)
