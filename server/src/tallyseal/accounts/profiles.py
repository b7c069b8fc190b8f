"""The name and language of an account and of its organisation."""

from sqlalchemy.orm import Session

from tallyseal.access.dependencies import Actor, build_actor
from tallyseal.access.membership import join_organisation
from tallyseal.access.models import Account, Organisation, Role
from tallyseal.accounts.audit_actions import AccountAction
from tallyseal.audit.chain import append_audit_entry
from tallyseal.core.inputs import Locale
from tallyseal.live.events import EventKind, publish_event


def create_organisation(session: Session, account: Account, name: str, locale: Locale) -> None:
    organisation = Organisation(name=name, locale=locale)
    join_organisation(session, account, organisation, Role.ORGANISER)
    record_account_change(session, account, AccountAction.ORGANISATION_CREATED)


def update_organisation(session: Session, actor: Actor, name: str, locale: Locale) -> None:
    actor.organisation.name = name
    actor.organisation.locale = locale
    record_account_change(session, actor.account, AccountAction.ORGANISATION_UPDATED)


def update_account(session: Session, account: Account, name: str, locale: Locale) -> None:
    account.name = name
    account.locale = locale
    record_account_change(session, account, AccountAction.UPDATED)


def record_account_change(session: Session, account: Account, action: AccountAction) -> None:
    """Audit and announce `action`, if `account` is in an organisation."""
    if account.organisation_id is not None:
        publish_event(session, account.organisation_id, EventKind.TEAM_CHANGED)
        append_audit_entry(session, build_actor(account), action)
