"""The normalisation and option id of a write-in name."""

import re
import unicodedata
from uuid import UUID

from tallyseal.protocol.exceptions import BallotRuleError
from tallyseal.protocol.hashing import compute_hash, encode_string

OTHER_OPTION_ID = "other"
MAX_WRITE_IN_LENGTH = 80
MAX_PENDING_OPTION_COUNT = 10

# Spelled out because `\s` differs between Python and JavaScript.
_WHITE_SPACE = re.compile("[\t-\r \x85\xa0\u1680\u2000-\u200a\u2028\u2029\u202f\u205f\u3000]+")


def collapse_white_space(text: str) -> str:
    return _WHITE_SPACE.sub(" ", text).strip(" ")


def normalize_name(name: str) -> str:
    return collapse_white_space(unicodedata.normalize("NFKC", name).lower())


def compute_write_in_id(office_id: UUID, name: str) -> str:
    """Return the option id of `name`, which is normalised first."""
    normalized_name = normalize_name(name)
    return compute_hash("write-in", encode_string(office_id), encode_string(normalized_name)).hex()


def check_write_in_name(name: str) -> None:
    if len(name) > MAX_WRITE_IN_LENGTH:
        raise BallotRuleError(f"a write-in name exceeds {MAX_WRITE_IN_LENGTH} code points")
    if any(unicodedata.category(character) in ("Cc", "Cs") for character in name):
        raise BallotRuleError("a write-in name holds a control character or a lone surrogate")
    if not normalize_name(name):
        raise BallotRuleError("a write-in name is empty once normalised")
