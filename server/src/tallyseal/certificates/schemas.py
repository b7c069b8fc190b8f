from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field, StringConstraints

from tallyseal.core.inputs import SINGLE_LINE
from tallyseal.core.schemas import RequestSchema, ResponseSchema
from tallyseal.protocol.messages import OptionId

MAX_STATEMENT_LENGTH = 300


class CertificateItem(ResponseSchema):
    id: UUID
    election_id: UUID
    office_id: UUID
    office_title: str
    option_id: str
    holder_name: str
    verify_code: str
    issued_at: datetime


class TieSettlementRequest(RequestSchema):
    office_id: UUID
    elected_option_ids: Annotated[list[OptionId], Field(min_length=1, max_length=100)]
    statement: Annotated[
        str, StringConstraints(min_length=1, max_length=MAX_STATEMENT_LENGTH), SINGLE_LINE
    ]
