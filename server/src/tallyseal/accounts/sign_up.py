"""Signing up and verifying the address.

Anyone can sign up with any address, so the mailed link alone activates nothing: if it did, the
owner of the address could activate an attacker's password by opening it. Verification also needs
the sign-up's token, which the device that signed up holds, or its password.
"""

import hashlib
import hmac
import secrets
from datetime import timedelta
from http import HTTPStatus

from sqlalchemy import delete, exists, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from tallyseal.access.models import Account
from tallyseal.accounts.errors import AccountError
from tallyseal.accounts.mailed_links import (
    VERIFICATION_LINK,
    build_link_error,
    consume_mail_limits,
    queue_account_notice,
)
from tallyseal.accounts.models import SignUp
from tallyseal.accounts.passwords import build_wrong_password_error, confirm_password, hash_password
from tallyseal.accounts.profiles import create_organisation
from tallyseal.accounts.schemas import SignUpRequest, VerifyEmailRequest
from tallyseal.core.errors import ApiError
from tallyseal.invitations.service import select_pending_invitations
from tallyseal.notices.models import NoticeKind

SIGN_UP_LIFETIME = timedelta(days=7)


def _hash_token(sign_up_token: str) -> str:
    return hashlib.sha256(sign_up_token.encode()).hexdigest()


def start_sign_up(session: Session, request: SignUpRequest, client_ip: str) -> str:
    """Store the sign-up, mail its address and return its token, whether or not it is taken."""
    consume_mail_limits(request.email, client_ip)
    sign_up_token = secrets.token_urlsafe()
    values = {
        "name": request.name,
        "organisation_name": request.organisation_name,
        "locale": request.locale,
        "password_hash": hash_password(request.password),
        "token_hash": _hash_token(sign_up_token),
        "is_applied": False,
        "expires_at": func.now() + SIGN_UP_LIFETIME,
    }
    # The update changes nothing; it locks and returns an existing row.
    account = session.scalars(
        insert(Account)
        .values(email=request.email, name=request.name, locale=request.locale)
        .on_conflict_do_update(index_elements=["email"], set_={"locale": Account.locale})
        .returning(Account)
    ).one()
    session.execute(
        insert(SignUp)
        .values(account_id=account.id, **values)
        .on_conflict_do_update(index_elements=["account_id"], set_=values)
    )
    _queue_sign_up_notice(session, account, session.get_one(SignUp, account.id))
    return sign_up_token


def resend_verification(session: Session, email: str, client_ip: str) -> None:
    consume_mail_limits(email, client_ip)
    row = session.execute(
        select(Account, SignUp).join(SignUp).where(Account.email == email, ~SignUp.is_applied)
    ).first()
    if row is not None:
        _queue_sign_up_notice(session, *row)


def _queue_sign_up_notice(session: Session, account: Account, sign_up: SignUp) -> None:
    if account.email_verified:
        queue_account_notice(session, account, NoticeKind.ACCOUNT_EXISTS)
    else:
        queue_account_notice(session, account, NoticeKind.EMAIL_VERIFICATION, sign_up.locale)


def verify_email(session: Session, request: VerifyEmailRequest) -> Account:
    """Activate the account. Its organisation is created now, unless it has an invitation."""
    account = VERIFICATION_LINK.lock_account(session, request.token)
    if account.email_verified:
        raise ApiError(
            HTTPStatus.CONFLICT,
            AccountError.EMAIL_ALREADY_VERIFIED,
            "The address is already verified",
        )
    sign_up = session.get(SignUp, account.id)
    if sign_up is None:
        raise build_link_error()
    if request.password is not None:
        confirm_password(account.email, request.password, sign_up.password_hash)
        # The device that signed up is still waiting, and claims its own session.
        sign_up.is_applied = True
    elif hmac.compare_digest(_hash_token(request.sign_up_token or ""), sign_up.token_hash):
        session.delete(sign_up)
    else:
        raise build_wrong_password_error()

    account.email_verified = True
    account.name = sign_up.name
    account.locale = sign_up.locale
    account.password_hash = sign_up.password_hash
    is_invited = session.scalar(select(select_pending_invitations(account.email).exists()))
    if sign_up.organisation_name is not None and not is_invited:
        create_organisation(session, account, sign_up.organisation_name, sign_up.locale)
    return account


def claim_verified_account(session: Session, sign_up_token: str) -> Account | None:
    """Return the account, once only, if this sign-up was verified on another device."""
    account_id = session.scalar(
        delete(SignUp)
        .where(SignUp.token_hash == _hash_token(sign_up_token), SignUp.is_applied)
        .returning(SignUp.account_id)
    )
    return session.get_one(Account, account_id) if account_id else None


def delete_expired_sign_ups(session: Session) -> None:
    session.execute(delete(SignUp).where(SignUp.expires_at <= func.now()))
    session.execute(
        delete(Account).where(
            ~Account.email_verified, ~exists().where(SignUp.account_id == Account.id)
        )
    )
