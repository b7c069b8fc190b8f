"""The lock under which a roll changes, and the counters that it protects."""

from http import HTTPStatus
from uuid import UUID

from sqlalchemy import SQLColumnExpression, func, select
from sqlalchemy.orm import Session

from tallyseal.core.errors import ApiError
from tallyseal.elections.models import Election
from tallyseal.participation.service import require_not_closed
from tallyseal.registration.errors import RegistrationError
from tallyseal.registration.models import Registrant
from tallyseal.registration.schemas import MAX_REGISTRANT_COUNT


def lock_roll(session: Session, election_id: UUID) -> Election:
    """Exclude other roll changes, Publish and close until commit. Raise after close.

    Casts are not delayed. Returns the election with its current state.
    """
    session.execute(select(Election.id).filter_by(id=election_id).with_for_update(key_share=True))
    require_not_closed(session, election_id)
    return session.get_one(Election, election_id, populate_existing=True)


def get_next_position(session: Session, election_id: UUID) -> int:
    return _get_next_value(session, election_id, Registrant.position)


def get_next_roll_index(session: Session, election_id: UUID) -> int:
    return _get_next_value(session, election_id, Registrant.roll_index)


def _get_next_value(
    session: Session, election_id: UUID, column: SQLColumnExpression[int | None]
) -> int:
    statement = select(func.max(column)).where(Registrant.election_id == election_id)
    maximum = session.scalar(statement)
    return 0 if maximum is None else maximum + 1


def require_capacity(registrant_count: int) -> None:
    if registrant_count > MAX_REGISTRANT_COUNT:
        raise ApiError(
            HTTPStatus.CONFLICT,
            RegistrationError.ROLL_FULL,
            f"An election has at most {MAX_REGISTRANT_COUNT} registrants",
            {"limit": MAX_REGISTRANT_COUNT},
        )
