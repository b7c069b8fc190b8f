"""Publishes events to an organisation's open apps. An event says what changed, not how."""

from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy.orm import Session

from tallyseal.core.database import run_after_commit
from tallyseal.core.redis import build_redis_key, get_redis, tolerate_redis_outage
from tallyseal.core.schemas import ResponseSchema


class EventKind(StrEnum):
    ELECTION_CHANGED = auto()
    BOARD_CHANGED = auto()
    CEREMONY_STARTED = auto()
    RESULT_PUBLISHED = auto()
    REGISTRATION_RECEIVED = auto()
    ROLL_CHANGED = auto()
    WRITE_INS_CHANGED = auto()
    NOTICES_CHANGED = auto()
    NOTICE_BOUNCED = auto()
    DIRECTORY_CHANGED = auto()
    POLL_CHANGED = auto()
    OFFER_PREPARED = auto()
    BILLING_CHANGED = auto()
    TEAM_CHANGED = auto()


class LiveEvent(ResponseSchema):
    kind: EventKind
    election_id: UUID | None = None


def build_channel_name(organisation_id: UUID) -> str:
    return build_redis_key(f"events:{organisation_id}")


def publish_event(
    session: Session, organisation_id: UUID, kind: EventKind, election_id: UUID | None = None
) -> None:
    """Publish the event once `session` commits. While Redis is down it is dropped.

    Never call this for a cast ballot: the event would reveal the time of the vote.
    """
    message = LiveEvent(kind=kind, election_id=election_id).model_dump_json()

    def publish_message() -> None:
        with tolerate_redis_outage():
            get_redis().publish(build_channel_name(organisation_id), message)

    run_after_commit(session, publish_message)
