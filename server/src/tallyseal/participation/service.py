"""Exactly-once voting, and the lock that keeps other changes from racing the close.

Transactions lock in one order: the election's row, its participation row, the audit chain.
"""

from http import HTTPStatus
from uuid import UUID

from sqlalchemy import Integer, LargeBinary, Update, bindparam, false, func, select, update
from sqlalchemy.orm import Session

from tallyseal.core.errors import ApiError
from tallyseal.elections.models import STATES_BEFORE_CLOSE, Election, ElectionState
from tallyseal.participation.bitmap import read_voted_bits
from tallyseal.participation.errors import ParticipationError
from tallyseal.participation.models import Participation


def _build_mark_voted_statement() -> Update:
    roll_index = bindparam("roll_index", type_=Integer)
    missing_byte_count = roll_index // 8 + 1 - func.length(Participation.voted_bits)
    padding = func.decode(func.repeat("00", missing_byte_count), "hex", type_=LargeBinary)
    padded_bits = Participation.voted_bits.concat(padding)
    return (
        update(Participation)
        .where(
            Participation.election_id == bindparam("target_id"),
            ~Participation.is_closed,
            func.get_bit(padded_bits, roll_index) == 0,
            Election.id == Participation.election_id,
            Election.state == ElectionState.OPEN,
        )
        .values(
            voted_bits=func.set_bit(padded_bits, roll_index, 1),
            ballot_count=Participation.ballot_count + 1,
        )
        .returning(Participation.election_id)
    )


# The statements of a cast are built once: building them costs more than running them.
_MARK_VOTED = _build_mark_voted_statement()


def create_participation(session: Session, election_id: UUID) -> None:
    session.add(Participation(election_id=election_id))
    session.flush()


def require_not_closed(session: Session, election_id: UUID) -> None:
    """Raise after close or cancellation; otherwise keep the election from closing until commit.

    The lock, FOR KEY SHARE, delays neither casts nor other callers of this function.
    """
    session.execute(
        select(Participation.election_id)
        .filter_by(election_id=election_id)
        .with_for_update(read=True, key_share=True)
    )
    state = _read_state(session, election_id)
    if state not in STATES_BEFORE_CLOSE:
        raise _build_state_error(state)


def require_may_vote(session: Session, election_id: UUID, roll_index: int) -> None:
    """Raise unless voting is open and the voter at `roll_index` has not voted. Takes no lock."""
    if read_voted_bits(session, election_id).has_voted(roll_index):
        raise ApiError(HTTPStatus.CONFLICT, ParticipationError.ALREADY_VOTED, "already voted")
    state = _read_state(session, election_id)
    if state is not ElectionState.OPEN:
        raise _build_state_error(state)


def mark_voted(session: Session, election_id: UUID, roll_index: int) -> None:
    """Set the voter's bit, or raise. Casts of the election then wait for this transaction."""
    parameters = {"target_id": election_id, "roll_index": roll_index}
    if session.connection().scalar(_MARK_VOTED, parameters) is None:
        require_may_vote(session, election_id, roll_index)
        # The close time had passed at the update, and an extension committed since.
        raise _build_state_error(ElectionState.CLOSED)


def close_participation(session: Session, election_id: UUID) -> None:
    """Wait for casts and roll changes in progress, and refuse all later ones."""
    participation = session.get_one(Participation, election_id, with_for_update=True)
    participation.is_closed = True
    session.flush()


def _read_state(session: Session, election_id: UUID) -> ElectionState:
    state: ElectionState
    state, is_closed = session.execute(
        select(Election.state, func.coalesce(Participation.is_closed, false()))
        .outerjoin(Participation)
        .where(Election.id == election_id)
    ).one()
    # The flag decides if the database clock was set back after close.
    return ElectionState.CLOSED if is_closed and state in STATES_BEFORE_CLOSE else state


def _build_state_error(state: ElectionState) -> ApiError:
    if state is ElectionState.CANCELLED:
        code, message = ParticipationError.ELECTION_CANCELLED, "The election was cancelled"
    elif state in STATES_BEFORE_CLOSE:
        code, message = ParticipationError.ELECTION_NOT_OPEN, "Voting has not opened"
    else:
        code, message = ParticipationError.ELECTION_CLOSED, "Voting has closed"
    return ApiError(HTTPStatus.CONFLICT, code, message)
