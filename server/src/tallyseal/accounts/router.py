from http import HTTPStatus

from fastapi import APIRouter
from sqlalchemy import select

from tallyseal.access.dependencies import CurrentAccount, Organiser
from tallyseal.access.models import Account
from tallyseal.access.sessions import create_session_token
from tallyseal.accounts import password_changes, profiles
from tallyseal.accounts import sign_up as sign_ups
from tallyseal.accounts.schemas import (
    AccountDetails,
    AccountSession,
    ChangePasswordRequest,
    ClaimSessionRequest,
    EmailRequest,
    PendingSignUp,
    ProfileRequest,
    ResetPasswordRequest,
    SessionClaim,
    SignInRequest,
    SignUpRequest,
    TeamMember,
    VerifyEmailRequest,
)
from tallyseal.accounts.sign_in import authenticate_account
from tallyseal.core.database import DatabaseSession
from tallyseal.core.paging import Page, Paging, fetch_page
from tallyseal.core.rate_limits import ClientIp

router = APIRouter(tags=["accounts"])


def _create_account_session(account: Account) -> AccountSession:
    return AccountSession(
        token=create_session_token(account), account=AccountDetails.model_validate(account)
    )


@router.post("/sign-ups", status_code=HTTPStatus.ACCEPTED)
def sign_up(session: DatabaseSession, client_ip: ClientIp, body: SignUpRequest) -> PendingSignUp:
    """Mail a verification link. The reply is the same if the address has an account."""
    return PendingSignUp(sign_up_token=sign_ups.start_sign_up(session, body, client_ip))


@router.post("/sign-ups/resend", status_code=HTTPStatus.NO_CONTENT)
def resend_verification(session: DatabaseSession, client_ip: ClientIp, body: EmailRequest) -> None:
    sign_ups.resend_verification(session, body.email, client_ip)


@router.post("/sign-ups/verify")
def verify_email(session: DatabaseSession, body: VerifyEmailRequest) -> AccountSession:
    return _create_account_session(sign_ups.verify_email(session, body))


@router.post("/sign-ups/claim")
def claim_session(session: DatabaseSession, body: ClaimSessionRequest) -> SessionClaim:
    """Give the device that signed up its session, once the address is verified elsewhere."""
    account = sign_ups.claim_verified_account(session, body.sign_up_token)
    return SessionClaim(session=_create_account_session(account) if account else None)


@router.post("/sessions")
def sign_in(session: DatabaseSession, client_ip: ClientIp, body: SignInRequest) -> AccountSession:
    return _create_account_session(
        authenticate_account(session, body.email, body.password, client_ip)
    )


@router.post("/password-resets", status_code=HTTPStatus.NO_CONTENT)
def request_password_reset(
    session: DatabaseSession, client_ip: ClientIp, body: EmailRequest
) -> None:
    """Mail a reset link. The reply is the same if the address has no account."""
    password_changes.request_password_reset(session, body.email, client_ip)


@router.post("/password-resets/confirm")
def reset_password(session: DatabaseSession, body: ResetPasswordRequest) -> AccountSession:
    return _create_account_session(
        password_changes.reset_password(session, body.token, body.password)
    )


@router.get("/account")
def get_account(account: CurrentAccount) -> AccountDetails:
    return AccountDetails.model_validate(account)


@router.put("/account")
def update_account(
    session: DatabaseSession, account: CurrentAccount, body: ProfileRequest
) -> AccountDetails:
    profiles.update_account(session, account, body.name, body.locale)
    return AccountDetails.model_validate(account)


@router.put("/account/password")
def change_password(
    session: DatabaseSession, account: CurrentAccount, body: ChangePasswordRequest
) -> AccountSession:
    """End all sessions, and start a new one for the caller."""
    password_changes.change_password(session, account, body.current_password, body.new_password)
    return _create_account_session(account)


@router.post("/organisation", status_code=HTTPStatus.CREATED)
def create_organisation(
    session: DatabaseSession, account: CurrentAccount, body: ProfileRequest
) -> AccountDetails:
    profiles.create_organisation(session, account, body.name, body.locale)
    return AccountDetails.model_validate(account)


@router.put("/organisation")
def update_organisation(
    session: DatabaseSession, actor: Organiser, body: ProfileRequest
) -> AccountDetails:
    profiles.update_organisation(session, actor, body.name, body.locale)
    return AccountDetails.model_validate(actor.account)


@router.get("/team")
def list_team_members(
    session: DatabaseSession, actor: Organiser, paging: Paging
) -> Page[TeamMember]:
    return fetch_page(
        session,
        select(Account).filter_by(organisation_id=actor.organisation_id),
        paging,
        order_by=[Account.name, Account.id],
        build_item=lambda row: TeamMember.model_validate(row[0]),
    )
