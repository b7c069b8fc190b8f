import pytest

from tallyseal.elections.patterns import is_valid_pattern, matches_pattern


@pytest.mark.parametrize(
    ("text", "expected"),
    [("M1234", True), ("M12345", False), ("xM1234", False), ("M1234\n", False)],
)
def test_pattern_must_match_the_whole_answer(text, expected):
    assert matches_pattern(r"M\d{4}", text) is expected


@pytest.mark.parametrize("pattern", ["(", "(?=a)a", r"(a)\1", "(a{1000}){1000}"])
def test_pattern_that_re2_cannot_compile_is_invalid(pattern):
    assert not is_valid_pattern(pattern)


def test_pattern_that_would_backtrack_exponentially_completes():
    assert not matches_pattern("(a+)+b", "a" * 5000)
