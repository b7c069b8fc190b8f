from typing import Annotated
from uuid import UUID

from pydantic import StringConstraints

from tallyseal.core.inputs import MULTILINE
from tallyseal.core.schemas import RequestSchema, ResponseSchema
from tallyseal.write_ins.models import WriteInStatus

MAX_REJECTION_REASON_LENGTH = 500


class ApprovedWriteIn(ResponseSchema):
    option_id: str
    name: str


class OfficeWriteIns(ResponseSchema):
    """What a voter's device needs to build an office's option lists. Only approved names show."""

    office_id: UUID
    approved: list[ApprovedWriteIn]
    pending_option_ids: list[str]
    rejected_option_ids: list[str]


class WriteInItem(ResponseSchema):
    id: UUID
    office_id: UUID
    office_title: str
    option_id: str
    name: str
    status: WriteInStatus
    rejection_reason: str | None


class WriteInSummary(ResponseSchema):
    pending_count: int
    approved_count: int
    rejected_count: int
    is_moderation_open: bool


class WriteInRejection(RequestSchema):
    reason: Annotated[
        str, StringConstraints(min_length=1, max_length=MAX_REJECTION_REASON_LENGTH), MULTILINE
    ]
