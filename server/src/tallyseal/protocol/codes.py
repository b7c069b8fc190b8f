"""Codes that people type, in Crockford's base32."""

import re
import secrets

ALPHABET = "0123456789ABCDEFGHJKMNPQRSTVWXYZ"

_SEPARATORS = re.compile(r"[\s\u2010-\u2015\u2212-]")
_CONFUSABLE_SYMBOLS = str.maketrans("OIL", "011")


def generate_code(length: int) -> str:
    return "".join(secrets.choice(ALPHABET) for _ in range(length))


def normalize_code(text: str) -> str:
    """Ignore case, white space and dashes; read O as 0, and I and L as 1."""
    return _SEPARATORS.sub("", text).upper().translate(_CONFUSABLE_SYMBOLS)


def split_into_groups(text: str, group_length: int) -> list[str]:
    return [text[start : start + group_length] for start in range(0, len(text), group_length)]
