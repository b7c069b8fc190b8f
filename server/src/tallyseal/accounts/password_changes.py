"""Resetting and changing a password. Both end every existing session and mailed link."""

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from tallyseal.access.models import Account
from tallyseal.accounts.audit_actions import AccountAction
from tallyseal.accounts.mailed_links import (
    PASSWORD_RESET_LINK,
    consume_mail_limits,
    queue_account_notice,
)
from tallyseal.accounts.models import SignUp
from tallyseal.accounts.passwords import confirm_password, hash_password
from tallyseal.accounts.profiles import record_account_change
from tallyseal.notices.models import NoticeKind


def request_password_reset(session: Session, email: str, client_ip: str) -> None:
    consume_mail_limits(email, client_ip)
    account = session.scalar(select(Account).filter_by(email=email))
    if account is not None:
        queue_account_notice(session, account, NoticeKind.PASSWORD_RESET)


def reset_password(session: Session, token: str, password: str) -> Account:
    account = PASSWORD_RESET_LINK.lock_account(session, token)
    _replace_password(session, account, password)
    # The link proves the mailbox, and its reader chose the password.
    account.email_verified = True
    return account


def change_password(
    session: Session, account: Account, current_password: str, new_password: str
) -> None:
    session.refresh(account, with_for_update={"of": Account})
    confirm_password(account.email, current_password, account.password_hash)
    _replace_password(session, account, new_password)


def _replace_password(session: Session, account: Account, password: str) -> None:
    account.password_hash = hash_password(password)
    account.session_version += 1
    session.execute(delete(SignUp).filter_by(account_id=account.id))
    queue_account_notice(session, account, NoticeKind.PASSWORD_CHANGED)
    record_account_change(session, account, AccountAction.PASSWORD_CHANGED)
