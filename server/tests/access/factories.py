"""Factories commit, so that the API's own sessions see their rows."""

import secrets

from tallyseal.access.dependencies import build_actor
from tallyseal.access.models import Account, Organisation, Role
from tallyseal.access.sessions import create_session_token
from tallyseal.core.inputs import Locale


def create_organisation(session, **overrides):
    organisation = Organisation(**{"name": "Riverside Co-op", "locale": Locale.EN, **overrides})
    session.add(organisation)
    session.commit()
    return organisation


def create_account(session, organisation=None, role=Role.ORGANISER, **overrides):
    """Create a verified account: in a new organisation by default, in none if `role` is None."""
    if role is not None and organisation is None:
        organisation = create_organisation(session)
    defaults = {
        "email": f"account-{secrets.token_hex(4)}@example.org",
        "name": "Olive Hart",
        "locale": Locale.EN,
        "email_verified": True,
    }
    account = Account(organisation=organisation, role=role, **{**defaults, **overrides})
    session.add(account)
    session.commit()
    return account


def create_actor(session, organisation=None, role=Role.ORGANISER, **overrides):
    return build_actor(create_account(session, organisation, role, **overrides))


def build_auth_headers(account):
    return {"Authorization": f"Bearer {create_session_token(account)}"}
