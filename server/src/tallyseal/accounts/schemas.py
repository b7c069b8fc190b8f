from typing import Annotated
from uuid import UUID

from pydantic import StringConstraints

from tallyseal.access.models import Role
from tallyseal.core.inputs import Email, Locale, Name
from tallyseal.core.schemas import RequestSchema, ResponseSchema
from tallyseal.core.tokens import Token

MIN_PASSWORD_LENGTH = 12
MAX_PASSWORD_LENGTH = 256

Password = Annotated[str, StringConstraints(min_length=1, max_length=MAX_PASSWORD_LENGTH)]
NewPassword = Annotated[
    str, StringConstraints(min_length=MIN_PASSWORD_LENGTH, max_length=MAX_PASSWORD_LENGTH)
]


class SignUpRequest(RequestSchema):
    name: Name
    email: Email
    password: NewPassword
    # Someone who was invited needs none.
    organisation_name: Name | None = None
    locale: Locale = Locale.EN


class PendingSignUp(ResponseSchema):
    sign_up_token: str


class EmailRequest(RequestSchema):
    email: Email


class VerifyEmailRequest(RequestSchema):
    """`token` proves the mailbox; `signUpToken` or `password` proves who signed up."""

    token: Token
    sign_up_token: Token | None = None
    password: Password | None = None


class ClaimSessionRequest(RequestSchema):
    sign_up_token: Token


class SignInRequest(RequestSchema):
    email: Email
    password: Password


class ResetPasswordRequest(RequestSchema):
    token: Token
    password: NewPassword


class ChangePasswordRequest(RequestSchema):
    current_password: Password
    new_password: NewPassword


class ProfileRequest(RequestSchema):
    """The editable part of an account or of an organisation."""

    name: Name
    locale: Locale


class OrganisationDetails(ResponseSchema):
    id: UUID
    name: str
    locale: Locale


class TeamMember(ResponseSchema):
    id: UUID
    name: str
    email: str
    role: Role


class AccountDetails(ResponseSchema):
    id: UUID
    name: str
    email: str
    locale: Locale
    role: Role | None
    organisation: OrganisationDetails | None


class AccountSession(ResponseSchema):
    token: str
    account: AccountDetails


class SessionClaim(ResponseSchema):
    session: AccountSession | None
