"""Route dependencies that authenticate the caller, check the role and scope to the organisation."""

from collections.abc import Awaitable, Callable
from dataclasses import dataclass
from http import HTTPStatus
from typing import Annotated, TypeVar
from uuid import UUID

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlalchemy import select
from sqlalchemy.orm import Session

from tallyseal.access.errors import AccessError
from tallyseal.access.models import Account, Organisation, Role
from tallyseal.access.sessions import find_session_account
from tallyseal.core.database import DatabaseSession
from tallyseal.core.errors import ApiError, NotFoundError
from tallyseal.core.models import Base

ModelT = TypeVar("ModelT", bound=Base)

_bearer_scheme = HTTPBearer(auto_error=False)


@dataclass(frozen=True)
class Actor:
    """An account acting in its organisation."""

    account: Account
    organisation: Organisation
    role: Role

    @property
    def account_id(self) -> UUID:
        return self.account.id

    @property
    def organisation_id(self) -> UUID:
        return self.organisation.id


def build_actor(account: Account) -> Actor:
    """Raise `forbidden` if `account` is in no organisation."""
    if account.organisation is None or account.role is None:
        raise ApiError(
            HTTPStatus.FORBIDDEN, AccessError.FORBIDDEN, "The account is in no organisation"
        )
    return Actor(account, account.organisation, account.role)


def _authenticate_account(
    request: Request,
    session: DatabaseSession,
    authorization: Annotated[HTTPAuthorizationCredentials | None, Depends(_bearer_scheme)],
) -> Account:
    account = find_session_account(session, authorization.credentials) if authorization else None
    if account is None:
        raise ApiError(
            HTTPStatus.UNAUTHORIZED,
            AccessError.NOT_AUTHENTICATED,
            "The session token is missing, invalid or expired",
        )
    request.state.account_id = account.id
    if not account.email_verified:
        raise ApiError(
            HTTPStatus.FORBIDDEN, AccessError.EMAIL_NOT_VERIFIED, "The address is not verified"
        )
    return account


# A verified account, which may be in no organisation.
CurrentAccount = Annotated[Account, Depends(_authenticate_account)]


def _require_role(*roles: Role) -> Callable[[Account], Awaitable[Actor]]:
    async def authorise_actor(account: CurrentAccount) -> Actor:
        actor = build_actor(account)
        if actor.role not in roles:
            raise ApiError(
                HTTPStatus.FORBIDDEN,
                AccessError.FORBIDDEN,
                f"The role {actor.role} may not call this route",
            )
        return actor

    return authorise_actor


Organiser = Annotated[Actor, Depends(_require_role(Role.ORGANISER))]
OrganiserOrBoard = Annotated[Actor, Depends(_require_role(Role.ORGANISER, Role.BOARD))]
OrganiserOrObserver = Annotated[Actor, Depends(_require_role(Role.ORGANISER, Role.OBSERVER))]


def get_scoped(
    session: Session, actor: Actor, model: type[ModelT], row_id: UUID, *, for_update: bool = False
) -> ModelT:
    """Return the row of `model` with `row_id`. Another organisation's row is `not_found`."""
    statement = select(model).filter_by(id=row_id, organisation_id=actor.organisation_id)
    if for_update:
        # FOR NO KEY UPDATE, which does not block inserts that reference the row.
        statement = statement.with_for_update(key_share=True, of=model).execution_options(
            populate_existing=True
        )
    row = session.scalar(statement)
    if row is None:
        raise NotFoundError(model.__name__)
    return row
