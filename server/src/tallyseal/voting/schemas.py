from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import StringConstraints

from tallyseal.core.schemas import RequestSchema, ResponseSchema
from tallyseal.elections.models import ElectionState
from tallyseal.protocol.ballot import EncryptedBallot
from tallyseal.protocol.messages import Hash
from tallyseal.protocol.tally import RecordAmendment
from tallyseal.write_ins.schemas import OfficeWriteIns

Credential = Annotated[str, StringConstraints(max_length=64)]


class CredentialLookup(RequestSchema):
    credential: Credential


class VoterElection(ResponseSchema):
    election_id: UUID
    state: ElectionState
    has_voted: bool
    configuration_json: str
    config_seal: str
    # The close time in force, which an extension moves past the sealed one.
    closes_at: datetime
    server_time: datetime
    amendments: list[RecordAmendment]
    write_ins: list[OfficeWriteIns]


class BallotSubmission(RequestSchema):
    credential: Credential
    ballot: EncryptedBallot


class BallotReceipt(ResponseSchema):
    receipt_hash: str


class ReceiptLookup(RequestSchema):
    receipt_hash: Hash


class ReceiptStatus(ResponseSchema):
    stored: bool
