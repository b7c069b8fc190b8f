from collections.abc import Callable, Sequence

from sqlalchemy import select
from sqlalchemy.orm import Session

from tallyseal.access.models import Account
from tallyseal.accounts.mailed_links import PASSWORD_RESET_LINK, VERIFICATION_LINK
from tallyseal.core.inputs import Locale
from tallyseal.core.links import build_reset_password_url, build_verify_email_url
from tallyseal.core.translation import translate
from tallyseal.notices.content import Composer, MailAction, MailContent
from tallyseal.notices.models import Notice, NoticeKind


def _build_content(locale: Locale, message_key: str, url: str, lifetime_hours: int) -> MailContent:
    return MailContent(
        subject=translate(locale, f"accounts.{message_key}.subject"),
        heading=translate(locale, f"accounts.{message_key}.heading"),
        paragraphs=[translate(locale, f"accounts.{message_key}.body")],
        action=MailAction(translate(locale, f"accounts.{message_key}.action"), url),
        footnotes=[
            translate(locale, "accounts.linkLifetime", count=lifetime_hours),
            translate(locale, f"accounts.{message_key}.footnote"),
        ],
    )


def _create_composer(build_content: Callable[[Locale, Account], MailContent]) -> Composer:
    def compose_notices(session: Session, notices: Sequence[Notice]) -> list[MailContent | None]:
        statement = select(Account).where(Account.id.in_(notice.account_id for notice in notices))
        accounts = {account.id: account for account in session.scalars(statement)}
        return [
            build_content(notice.locale, accounts[notice.account_id])
            if notice.account_id in accounts
            else None
            for notice in notices
        ]

    return compose_notices


def _build_verification_content(locale: Locale, account: Account) -> MailContent:
    url = build_verify_email_url(VERIFICATION_LINK.create_token(account))
    return _build_content(locale, "verification", url, VERIFICATION_LINK.lifetime_hours)


def _create_reset_link_composer(message_key: str) -> Composer:
    def build_content(locale: Locale, account: Account) -> MailContent:
        url = build_reset_password_url(PASSWORD_RESET_LINK.create_token(account))
        return _build_content(locale, message_key, url, PASSWORD_RESET_LINK.lifetime_hours)

    return _create_composer(build_content)


COMPOSERS: dict[NoticeKind, Composer] = {
    NoticeKind.EMAIL_VERIFICATION: _create_composer(_build_verification_content),
    NoticeKind.ACCOUNT_EXISTS: _create_reset_link_composer("accountExists"),
    NoticeKind.PASSWORD_RESET: _create_reset_link_composer("passwordReset"),
    NoticeKind.PASSWORD_CHANGED: _create_reset_link_composer("passwordChanged"),
}
