from datetime import datetime
from uuid import UUID

from tallyseal.core.schemas import ResponseSchema
from tallyseal.elections.models import ElectionState


class ConsoleBadges(ResponseSchema):
    """What waits for an organiser. The first two counts are 0 once voting has closed."""

    pending_registration_count: int
    pending_write_in_count: int
    undelivered_count: int


class ElectionSummary(ConsoleBadges):
    id: UUID
    revision: int
    title: str
    state: ElectionState
    time_zone: str
    opens_at: datetime | None
    closes_at: datetime | None
    edited_at: datetime
    cancelled_at: datetime | None
    office_count: int
    motion_count: int
    voter_count: int
    ballot_count: int
    # The quorum for the current roll, or None without one.
    required_ballot_count: int | None


class ElectionOverview(ElectionSummary):
    """Holds counts and no personal data, since observers read it too."""

    server_time: datetime
    created_at: datetime
    published_at: datetime | None
    tallied_at: datetime | None
    certified_at: datetime | None
    allow_write_ins: bool
    allow_self_registration: bool
    board_threshold: int | None
    board_size: int | None
    config_seal: str | None
