"""Voting credentials: 12 symbols of Crockford base32, stored only as a keyed hash."""

import hmac
import re
import secrets

from sqlalchemy import ColumnElement, func

from tallyseal.core.settings import get_settings

ALPHABET = "0123456789ABCDEFGHJKMNPQRSTVWXYZ"
GROUP_COUNT = 3
GROUP_LENGTH = 4

_SEPARATORS = re.compile(r"[\s\u2010-\u2015\u2212-]")
_CONFUSABLE_SYMBOLS = str.maketrans("OIL", "011")


def generate_credential() -> str:
    """Return a random credential as `XXXX-XXXX-XXXX`."""
    return "-".join(
        "".join(secrets.choice(ALPHABET) for _ in range(GROUP_LENGTH)) for _ in range(GROUP_COUNT)
    )


def hash_credential(code: str) -> str:
    """Return HMAC-SHA-256 in hex. Ignores case, spaces and dashes; reads O as 0, I and L as 1."""
    symbols = _SEPARATORS.sub("", code).upper().translate(_CONFUSABLE_SYMBOLS)
    secret = get_settings().credential_secret.get_secret_value().encode()
    return hmac.digest(secret, symbols.encode(errors="replace"), "sha256").hex()


def build_placeholder_hash() -> ColumnElement[str]:
    """Return SQL for a random hash of no known credential, held until the mail task sets one."""
    return func.encode(func.sha256(func.uuid_send(func.gen_random_uuid())), "hex")
