"""The scheduled steps after voting ends.

Each step is one transaction that first checks, under the election's lock, that it is still due.
A killed worker or a second beat therefore changes nothing.
"""

from uuid import UUID

import structlog
from psycopg.errors import LockNotAvailable
from sqlalchemy import ColumnElement, and_, exists, or_, select, update
from sqlalchemy.exc import OperationalError
from sqlalchemy.orm import Session

from tallyseal.core.database import open_session
from tallyseal.core.jobs import dispatch_task, register_periodic_task, register_task
from tallyseal.elections.models import Election, ElectionState
from tallyseal.participation.models import Participation
from tallyseal.protocol.record import CIPHERTEXTS_PER_PAGE
from tallyseal.results.closing import close_election
from tallyseal.results.decryption import decrypt_with_server_key
from tallyseal.results.models import ElectionRecord, ServerKey
from tallyseal.results.vacuum import vacuum_voting_tables
from tallyseal.voting.ballot_store import shuffle_ballots
from tallyseal.voting.models import Ballot

logger = structlog.get_logger()

_HAS_RECORD = exists().where(ElectionRecord.election_id == Election.id)
_HAS_SERVER_KEY = exists().where(ServerKey.election_id == Election.id)
_HAS_UNSHUFFLED_BALLOTS = exists().where(
    Ballot.election_id == Election.id, Ballot.page_index.is_(None)
)

_NEEDS_CLOSE = and_(Election.state == ElectionState.CLOSED, ~_HAS_RECORD)
_NEEDS_DECRYPTION = and_(Election.state == ElectionState.CLOSED, _HAS_RECORD, _HAS_SERVER_KEY)
_NEEDS_SHUFFLE = and_(Election.state == ElectionState.CANCELLED, _HAS_UNSHUFFLED_BALLOTS)


@register_periodic_task()
def dispatch_ended_elections() -> None:
    with open_session() as session:
        election_ids = session.scalars(
            select(Election.id)
            .join(Participation)
            .where(
                or_(
                    _NEEDS_CLOSE,
                    _NEEDS_DECRYPTION,
                    and_(Participation.is_closed, ~Participation.is_vacuumed),
                )
            )
        ).all()
    for election_id in election_ids:
        dispatch_task(conclude_election, str(election_id))


@register_task
def conclude_election(election_id: str) -> None:
    """Run whichever steps are due: close, decryption with the server's key, and the vacuum."""
    with open_session() as session:
        if election := lock_due_election(session, UUID(election_id), _NEEDS_CLOSE):
            close_election(session, election)
    with open_session() as session:
        if election := lock_due_election(session, UUID(election_id), _NEEDS_DECRYPTION):
            decrypt_with_server_key(session, election)
    with open_session() as session:
        if election := lock_due_election(session, UUID(election_id), _NEEDS_SHUFFLE):
            # A cancelled election has no pages, so any page size will do.
            shuffle_ballots(session, election.id, CIPHERTEXTS_PER_PAGE)
    _vacuum_if_due(UUID(election_id))


def lock_due_election(
    session: Session, election_id: UUID, is_due: ColumnElement[bool]
) -> Election | None:
    """Lock the election if `is_due` holds. One that is locked already is left to the next beat."""
    statement = select(Election).where(Election.id == election_id, is_due)
    locking_statement = statement.with_for_update(key_share=True, skip_locked=True, of=Election)
    if session.scalar(locking_statement) is None:
        return None
    # The first query's snapshot predates its lock, and may lack the previous holder's commit.
    return session.scalar(statement.execution_options(populate_existing=True))


def _vacuum_if_due(election_id: UUID) -> None:
    with open_session() as session:
        is_due = session.scalar(
            select(Election.id)
            .join(Participation)
            .where(
                Election.id == election_id,
                Participation.is_closed,
                ~Participation.is_vacuumed,
                ~_NEEDS_DECRYPTION,
                ~_NEEDS_SHUFFLE,
            )
        )
    if not is_due:
        return
    try:
        vacuum_voting_tables()
    except OperationalError as error:
        if not isinstance(error.orig, LockNotAvailable):
            raise
        logger.info("vacuum_postponed", election_id=str(election_id))
        return
    with open_session() as session:
        session.execute(
            update(Participation).filter_by(election_id=election_id).values(is_vacuumed=True)
        )
