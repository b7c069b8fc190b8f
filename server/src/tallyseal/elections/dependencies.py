"""Route dependencies that load the election of the path parameter `election_id`.

An election of another organisation is `not_found`.
"""

from typing import Annotated
from uuid import UUID

from fastapi import Depends

from tallyseal.access.dependencies import Organiser, OrganiserOrObserver, get_scoped
from tallyseal.access.models import Role
from tallyseal.core.database import DatabaseSession
from tallyseal.core.errors import NotFoundError
from tallyseal.elections.models import Election


def _get_readable_election(
    session: DatabaseSession, actor: OrganiserOrObserver, election_id: UUID
) -> Election:
    election = get_scoped(session, actor, Election, election_id)
    if actor.role is Role.OBSERVER and election.published_at is None:
        raise NotFoundError("Election")
    return election


def _get_organiser_election(
    session: DatabaseSession, actor: Organiser, election_id: UUID
) -> Election:
    return get_scoped(session, actor, Election, election_id)


def _lock_organiser_election(
    session: DatabaseSession, actor: Organiser, election_id: UUID
) -> Election:
    election = get_scoped(session, actor, Election, election_id, for_update=True)
    # The locking query read the clock before it waited for the lock.
    session.refresh(election, ["state"])
    return election


# For organisers, and for observers once it is published.
ReadableElection = Annotated[Election, Depends(_get_readable_election)]
OrganiserElection = Annotated[Election, Depends(_get_organiser_election)]
# For organisers; holds the row lock that saving, Publish, amendments and closing also take.
LockedElection = Annotated[Election, Depends(_lock_organiser_election)]
