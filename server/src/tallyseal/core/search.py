"""Search that ignores case, accents and apostrophes: "zolc" matches "Żółć", "obrien" "O'Brien"."""

import re
import unicodedata
from collections.abc import Iterator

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
# The apostrophes that remain after folding. iOS keyboards also type the second.
_APOSTROPHES = "'‘"


def fold_text(text: str) -> str:
    text = re.sub(_COMBINING_MARKS, "", unicodedata.normalize("NFKD", text))
    text = text.translate(str.maketrans(_SPECIAL_CHARACTERS, _REPLACEMENTS))
    return text.lower().replace("ß", "ss")


def build_folded_text(text: SQLColumnExpression[str]) -> ColumnElement[str]:
    """The SQL counterpart of `fold_text`. Generated columns use it: a change needs a migration."""
    text = func.normalize(text, literal_column("NFKD"))
    text = func.regexp_replace(text, _COMBINING_MARKS, "", "g")
    text = func.translate(text, _SPECIAL_CHARACTERS, _REPLACEMENTS)
    return func.replace(func.lower(text), "ß", "ss", type_=Text)


def build_word_search(search: str, folded_column: SQLColumnExpression[str]) -> ColumnElement[bool]:
    """Match rows where `folded_column`, made by `build_folded_text`, has every word of `search`."""
    text = _remove_apostrophes(folded_column)
    distinct_words = dict.fromkeys(_split_words(search))
    words = (_remove_apostrophes(build_folded_text(literal(word))) for word in distinct_words)
    # A scalar subquery is evaluated once, also in the generic plan of a prepared statement.
    return and_(true(), *(func.strpos(text, select(word).scalar_subquery()) > 0 for word in words))


def _split_words(search: str) -> Iterator[str]:
    """Also split a name at its hyphens, so that "Jean-Pierre" matches "Jean Pierre"."""
    for word in search.split():
        is_number_or_address = re.search(r"[\d@]", word) is not None
        yield from [word] if is_number_or_address else word.replace("-", " ").split()


def _remove_apostrophes(text: SQLColumnExpression[str]) -> SQLColumnExpression[str]:
    for apostrophe in _APOSTROPHES:
        text = func.replace(text, apostrophe, "", type_=Text)
    return text
