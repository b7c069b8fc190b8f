"""Removes the dead tuples from which a database superuser could read the casting order."""

from sqlalchemy import text

from tallyseal.core.database import get_engine
from tallyseal.participation.models import Participation
from tallyseal.results.models import ServerKey
from tallyseal.voting.models import Ballot

# While VACUUM FULL waits for its lock, casts in other elections wait behind it.
LOCK_TIMEOUT = "500ms"


def vacuum_voting_tables() -> None:
    """Raises OperationalError if a lock is not granted within LOCK_TIMEOUT."""
    with get_engine().connect().execution_options(isolation_level="AUTOCOMMIT") as connection:
        # The setting below must not return to the pool with the connection.
        connection.detach()
        connection.execute(text(f"SET lock_timeout = '{LOCK_TIMEOUT}'"))
        connection.execute(
            text(f"VACUUM FULL {Participation.__tablename__}, {ServerKey.__tablename__}")
        )
        # This one blocks no cast, and waiting makes a running autovacuum yield.
        connection.execute(text("RESET lock_timeout"))
        connection.execute(text(f"VACUUM {Ballot.__tablename__}"))
