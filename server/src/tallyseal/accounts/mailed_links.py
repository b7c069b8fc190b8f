"""Links that prove access to an account's mailbox, and the requests that mail them."""

from dataclasses import dataclass
from datetime import timedelta
from http import HTTPStatus

from sqlalchemy.orm import Session

from tallyseal.access.models import Account
from tallyseal.accounts.errors import AccountError
from tallyseal.core.errors import ApiError
from tallyseal.core.inputs import Locale
from tallyseal.core.rate_limits import RateLimit
from tallyseal.core.tokens import TokenClaims, decode_token, encode_token
from tallyseal.notices.models import NoticeKind
from tallyseal.notices.queue import queue_notice

MAIL_PER_ADDRESS_LIMIT = RateLimit("account_mail_per_address", "5 per hour")
MAIL_PER_IP_LIMIT = RateLimit("account_mail_per_ip", "30 per hour", is_per_ip=True)


@dataclass(frozen=True)
class MailedLink:
    """A kind of link. Its tokens last for `lifetime_hours`, or until the password changes."""

    purpose: str
    lifetime_hours: int

    def create_token(self, account: Account) -> str:
        claims = TokenClaims(account.id, str(account.session_version))
        return encode_token(self.purpose, claims, timedelta(hours=self.lifetime_hours))

    def lock_account(self, session: Session, token: str) -> Account:
        """Return the account of `token`, locked for update. Raises `link_invalid`."""
        claims = decode_token(self.purpose, token)
        if claims is None:
            raise build_link_error()
        account = session.get(Account, claims.subject_id, with_for_update=True)
        if account is None or str(account.session_version) != claims.version:
            raise build_link_error()
        return account


VERIFICATION_LINK = MailedLink("verify-email", lifetime_hours=24)
PASSWORD_RESET_LINK = MailedLink("reset-password", lifetime_hours=1)


def build_link_error() -> ApiError:
    return ApiError(HTTPStatus.GONE, AccountError.LINK_INVALID, "The link is invalid or expired")


def consume_mail_limits(email: str, client_ip: str) -> None:
    """Call this before looking `email` up, so that unknown addresses are limited alike."""
    MAIL_PER_IP_LIMIT.consume(client_ip)
    MAIL_PER_ADDRESS_LIMIT.consume(email)


def queue_account_notice(
    session: Session, account: Account, kind: NoticeKind, locale: Locale | None = None
) -> None:
    queue_notice(
        session,
        kind,
        recipient=account.email,
        locale=locale or account.locale,
        # Until verification, the name may be an attacker's text.
        name=account.name if account.email_verified else "",
        account_id=account.id,
    )
