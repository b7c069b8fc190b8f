"""Voting credentials: 12 symbols of Crockford base32, stored only as a keyed hash."""

import hmac

from sqlalchemy import ColumnElement, func

from tallyseal.core.settings import get_settings
from tallyseal.protocol.codes import generate_code, normalize_code, split_into_groups

SYMBOL_COUNT = 12
GROUP_LENGTH = 4


def generate_credential() -> str:
    """Return a random credential as `XXXX-XXXX-XXXX`."""
    return "-".join(split_into_groups(generate_code(SYMBOL_COUNT), GROUP_LENGTH))


def hash_credential(code: str) -> str:
    """Return HMAC-SHA-256 in hex. Ignores case, spaces and dashes; reads O as 0, I and L as 1."""
    symbols = normalize_code(code)
    secret = get_settings().credential_secret.get_secret_value().encode()
    return hmac.digest(secret, symbols.encode(errors="replace"), "sha256").hex()


def build_placeholder_hash() -> ColumnElement[str]:
    """Return SQL for a random hash of no known credential, held until the mail task sets one."""
    return func.encode(func.sha256(func.uuid_send(func.gen_random_uuid())), "hex")
