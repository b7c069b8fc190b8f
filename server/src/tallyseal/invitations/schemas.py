from datetime import datetime
from uuid import UUID

from pydantic import AliasPath, Field

from tallyseal.access.models import Role
from tallyseal.core.inputs import Email
from tallyseal.core.schemas import RequestSchema, ResponseSchema
from tallyseal.invitations.models import InvitationStatus


class InvitationRequest(RequestSchema):
    email: Email
    role: Role


class SentInvitation(ResponseSchema):
    id: UUID
    email: str
    role: Role
    status: InvitationStatus
    expires_at: datetime
    # Its latest mail bounced or could not be sent.
    is_undelivered: bool = False


class ReceivedInvitation(ResponseSchema):
    id: UUID
    organisation_name: str = Field(validation_alias=AliasPath("organisation", "name"))
    role: Role
    expires_at: datetime
