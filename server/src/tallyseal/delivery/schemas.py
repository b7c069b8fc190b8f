from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, StringConstraints

from tallyseal.core.inputs import MULTILINE, Email
from tallyseal.core.schemas import RequestSchema, ResponseSchema
from tallyseal.elections.local_time import LocalTime
from tallyseal.elections.models import ElectionState
from tallyseal.notices.models import FailureReason, NoticeKind, NoticeStatus

MAX_MESSAGE_LENGTH = 2000

OrganiserMessage = Annotated[str, StringConstraints(max_length=MAX_MESSAGE_LENGTH), MULTILINE]


class NoticeCounts(ResponseSchema):
    queued: int = 0
    sent: int = 0
    delivered: int = 0
    bounced: int = 0
    failed: int = 0
    cancelled: int = 0


class CredentialChangeCounts(ResponseSchema):
    resend: int = 0
    address_change: int = 0
    lost_code: int = 0


class DeliverySummary(ResponseSchema):
    title: str
    state: ElectionState
    time_zone: str
    notice_counts: NoticeCounts
    retryable_count: int
    credential_changes: CredentialChangeCounts


class NoticeItem(ResponseSchema):
    id: UUID
    kind: NoticeKind
    recipient: str
    recipient_name: str
    status: NoticeStatus
    failure_reason: FailureReason | None
    needs_attention: bool
    updated_at: datetime


class ResendOptions(ResponseSchema):
    email: Annotated[str, Field(description="The recipient's current address")]
    can_resend: bool
    can_change_address: bool
    remaining_resend_count: int


class ResendRequest(RequestSchema):
    email: Email | None = None


class RetryResult(ResponseSchema):
    count: int


class MailPreferencesBody(RequestSchema):
    reply_to: Email
    credential_message: OrganiserMessage


class TestNoticeRequest(RequestSchema):
    kind: Literal["credential", "reminder"]
    message: OrganiserMessage


class TestNoticeResult(ResponseSchema):
    email: str


class ReminderRequest(RequestSchema):
    message: OrganiserMessage
    local_send_at: Annotated[
        LocalTime | None, Field(description="In the election's time zone; null sends now")
    ] = None


class ReminderItem(ResponseSchema):
    id: UUID
    message: str
    send_at: datetime
    recipient_count: Annotated[int | None, Field(description="Null while it is scheduled")]


class ReminderOverview(ResponseSchema):
    title: str
    state: ElectionState
    time_zone: str
    voter_count: int
    reminders: list[ReminderItem]
