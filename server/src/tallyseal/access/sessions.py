"""Session tokens."""

from datetime import timedelta

from sqlalchemy.orm import Session, joinedload

from tallyseal.access.models import Account
from tallyseal.core.tokens import TokenClaims, decode_token, encode_token

SESSION_LIFETIME = timedelta(days=30)
_PURPOSE = "session"


def create_session_token(account: Account, lifetime: timedelta = SESSION_LIFETIME) -> str:
    return encode_token(_PURPOSE, TokenClaims(account.id, str(account.session_version)), lifetime)


def find_session_account(session: Session, token: str) -> Account | None:
    """Return the account that `token` signs in, or None if that session has ended."""
    claims = decode_token(_PURPOSE, token)
    if claims is None:
        return None
    account = session.get(Account, claims.subject_id, options=[joinedload(Account.organisation)])
    if account is None or str(account.session_version) != claims.version:
        return None
    return account
