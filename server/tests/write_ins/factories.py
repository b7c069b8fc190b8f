from sqlalchemy import select

from tallyseal.protocol.write_ins import compute_write_in_id
from tallyseal.write_ins.models import WriteIn
from tests.protocol.encryption import OfficeChoice
from tests.voting.factories import cast_choices


def get_option_id(election, name):
    return compute_write_in_id(election.offices[0].id, name)


def build_proposal(election, name):
    option_id = get_option_id(election, name)
    return OfficeChoice([option_id], unapproved_write_in_ids=[option_id], proposed_name=name)


def propose_name(session, election, name):
    """Cast a ballot that writes in `name` for the first office, and return its queue entry."""
    cast_choices(session, election, [build_proposal(election, name)])
    return session.scalar(select(WriteIn).filter_by(option_id=get_option_id(election, name)))


def post_decision(client, headers, write_in, decision, reason="Not a member"):
    url = f"/elections/{write_in.election_id}/write-ins/{write_in.id}/{decision}"
    return client.post(url, headers=headers, json={"reason": reason})
