from datetime import datetime

from tallyseal.core.schemas import ResponseSchema
from tallyseal.elections.models import ElectionState
from tallyseal.protocol.record import RecordTieSettlement


class ElectionResults(ResponseSchema):
    """The stored result. Every nullable field is null until the totals are decrypted."""

    state: ElectionState
    configuration_json: str
    config_seal: str
    roll_seal: str | None
    results_hash: str | None
    tally_json: str | None
    tallied_at: datetime | None
    certified_at: datetime | None
    tie_settlements: list[RecordTieSettlement]
