"""Registration patterns. RE2 matches in linear time, so no pattern can stall the server."""

import re2

MAX_PATTERN_LENGTH = 200

_OPTIONS = re2.Options()
_OPTIONS.log_errors = False


def is_valid_pattern(pattern: str) -> bool:
    try:
        re2.compile(pattern, _OPTIONS)
    except re2.error:
        return False
    return True


def matches_pattern(pattern: str, text: str) -> bool:
    """Return whether `pattern`, which Publish validated, matches the whole of `text`."""
    return re2.fullmatch(pattern, text, _OPTIONS) is not None
