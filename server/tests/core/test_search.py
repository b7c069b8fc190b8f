import pytest
from sqlalchemy import literal, select

from tallyseal.core.search import build_folded_text, build_word_search

O_BRIEN_SPELLINGS = ["O'Brien", "O’Brien", "O‘Brien", "obrien"]
JEAN_PIERRE_SPELLINGS = ["Jean-Pierre", "jean pierre"]


def matches_search(session, text, search):
    return session.scalar(select(build_word_search(search, build_folded_text(literal(text)))))


@pytest.mark.parametrize("text", O_BRIEN_SPELLINGS)
@pytest.mark.parametrize("search", O_BRIEN_SPELLINGS)
def test_apostrophes_are_ignored(session, text, search):
    assert matches_search(session, text, search)


@pytest.mark.parametrize("text", JEAN_PIERRE_SPELLINGS)
@pytest.mark.parametrize("search", JEAN_PIERRE_SPELLINGS)
def test_hyphen_in_a_name_equals_a_space(session, text, search):
    assert matches_search(session, text, search)


@pytest.mark.parametrize(
    ("text", "search", "expected_match"),
    [
        ("AW-1", "aw-1", True),
        ("AW-21", "aw-1", False),
        ("ann-lee@x.org", "ann-lee@x.org", True),
        ("ann.lee@x.org", "ann-lee@x.org", False),
        ("o'brien@x.org", "o'brien@x.org", True),
    ],
)
def test_number_or_address_is_matched_as_one_word(session, text, search, expected_match):
    assert matches_search(session, text, search) is expected_match
