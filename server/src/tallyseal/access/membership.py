"""Moves an account into an organisation. An account is in at most one."""

from http import HTTPStatus

from sqlalchemy.orm import Session

from tallyseal.access.dependencies import Actor
from tallyseal.access.errors import AccessError
from tallyseal.access.models import Account, Organisation, Role
from tallyseal.core.errors import ApiError


def join_organisation(
    session: Session, account: Account, organisation: Organisation, role: Role
) -> Actor:
    session.flush()
    session.refresh(account, with_for_update={"of": Account})
    if account.organisation_id is not None:
        raise ApiError(
            HTTPStatus.CONFLICT,
            AccessError.ALREADY_IN_ORGANISATION,
            "The account is already in an organisation",
        )
    account.organisation = organisation
    account.role = role
    session.flush()
    return Actor(account, organisation, role)
