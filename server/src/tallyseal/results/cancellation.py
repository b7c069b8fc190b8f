from sqlalchemy.orm import Session

from tallyseal.elections.models import Election
from tallyseal.participation.service import close_participation
from tallyseal.results.server_key import delete_server_key


def discard_count(session: Session, election: Election) -> None:
    """Stop casts and destroy the server's key. The caller locks and cancels `election`."""
    close_participation(session, election.id)
    delete_server_key(session, election.id)
