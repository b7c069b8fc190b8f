"""Password hashing, and the limits on guessing."""

import unicodedata
from http import HTTPStatus

from passlib.context import CryptContext

from tallyseal.accounts.errors import AccountError
from tallyseal.core.errors import ApiError
from tallyseal.core.rate_limits import RateLimit

# Argon2id with the parameters that OWASP recommends: 19 MiB, two passes, one lane.
password_context = CryptContext(
    ["argon2"], argon2__memory_cost=19 * 1024, argon2__rounds=2, argon2__parallelism=1
)

CONFIRMATION_LIMIT = RateLimit("password_confirmation", "10 per 15 minutes")


def _normalize_password(password: str) -> str:
    # Keyboards differ in how they encode the same accented letter.
    return unicodedata.normalize("NFKC", password)


def hash_password(password: str) -> str:
    return password_context.hash(_normalize_password(password))


def is_password_correct(password: str, password_hash: str | None) -> bool:
    """Without a hash, passlib verifies a dummy one, so the time taken reveals nothing."""
    return password_context.verify(_normalize_password(password), password_hash)


def confirm_password(email: str, password: str, password_hash: str | None) -> None:
    """Raise `wrong_password` unless a caller who is known to own `email` typed its password."""
    CONFIRMATION_LIMIT.consume(email)
    if not is_password_correct(password, password_hash):
        raise build_wrong_password_error()
    CONFIRMATION_LIMIT.reset(email)


def build_wrong_password_error() -> ApiError:
    return ApiError(HTTPStatus.FORBIDDEN, AccountError.WRONG_PASSWORD, "The password is wrong")
