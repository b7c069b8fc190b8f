from sqlalchemy import select

from tallyseal.participation.models import Participation


def read_ballot_count(session, election):
    return session.scalar(select(Participation.ballot_count).filter_by(election_id=election.id))
