"""Search that ignores case and accents, so that "zolc" matches "Żółć"."""

import re
import unicodedata

from sqlalchemy import (
    ColumnElement,
    SQLColumnExpression,
    Text,
    and_,
    func,
    literal,
    literal_column,
    select,
    true,
)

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


def build_word_search(search: str, folded_column: SQLColumnExpression[str]) -> ColumnElement[bool]:
    """Match rows where `folded_column`, made by `build_folded_text`, has every word of `search`."""
    # A scalar subquery is evaluated once, also in the generic plan of a prepared statement.
    words = (select(build_folded_text(literal(word))).scalar_subquery() for word in search.split())
    return and_(true(), *(func.strpos(folded_column, word) > 0 for word in words))
