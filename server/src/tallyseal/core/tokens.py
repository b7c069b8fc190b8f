"""Signed, expiring tokens. A token made for one purpose is invalid for any other."""

from dataclasses import dataclass
from datetime import UTC, datetime, timedelta
from typing import Annotated
from uuid import UUID

import jwt
from pydantic import StringConstraints

from tallyseal.core.settings import get_settings

Token = Annotated[str, StringConstraints(max_length=1024)]


@dataclass(frozen=True)
class TokenClaims:
    subject_id: UUID
    # State of the subject when the token was made; changing that state revokes the token.
    version: str


def _load_key() -> jwt.Key:
    return jwt.Key.from_secret(get_settings().session_secret.get_secret_value(), "HS256")


def encode_token(purpose: str, claims: TokenClaims, lifetime: timedelta) -> str:
    payload = {
        "aud": purpose,
        "sub": str(claims.subject_id),
        "ver": claims.version,
        "exp": datetime.now(UTC) + lifetime,
    }
    return jwt.encode(payload, _load_key())


def decode_token(purpose: str, token: str) -> TokenClaims | None:
    """Return None if `token` is malformed, forged, expired or made for another purpose."""
    try:
        payload = jwt.decode(token, _load_key(), audience=purpose)
    except jwt.InvalidTokenError:
        return None
    return TokenClaims(UUID(payload["sub"]), payload["ver"])
