from uuid import UUID

from sqlalchemy import select

from tallyseal.certificates.service import certify_election
from tallyseal.core.database import open_session
from tallyseal.core.jobs import dispatch_task, register_periodic_task, register_task
from tallyseal.elections.models import Election, ElectionState
from tallyseal.results.tasks import lock_due_election

_IS_TALLIED = Election.state == ElectionState.TALLIED


@register_task
def certify_tallied_election(election_id: str) -> None:
    with open_session() as session:
        if election := lock_due_election(session, UUID(election_id), _IS_TALLIED):
            certify_election(session, election)


@register_periodic_task()
def dispatch_tallied_elections() -> None:
    """Pick up the elections whose task was lost with Redis or with a worker."""
    with open_session() as session:
        election_ids = session.scalars(select(Election.id).where(_IS_TALLIED)).all()
    for election_id in election_ids:
        dispatch_task(certify_tallied_election, str(election_id))
