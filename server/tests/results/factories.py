"""Factories commit, so that the API's own sessions see their rows."""

from sqlalchemy import func

from tallyseal.certificates.tasks import certify_tallied_election
from tallyseal.elections.models import Amendment
from tallyseal.participation.service import create_participation
from tallyseal.protocol.decryption import create_partial_decryption
from tallyseal.results.cancellation import discard_count
from tallyseal.results.stored_record import SealedResult, get_record, parse_encrypted_tally
from tallyseal.results.tasks import conclude_election
from tests.elections.factories import create_draft, seal_draft
from tests.protocol.factories import generate_board
from tests.voting.factories import cast_votes, create_open_election


def create_board_election(session, account_ids, threshold=2, organisation=None, **overrides):
    """Return an open election under a board, and each member's share by account id."""
    election = create_draft(
        session, organisation, board_threshold=threshold, board_size=len(account_ids), **overrides
    )
    board = generate_board(election.id, account_ids, threshold)
    create_participation(session, election.id)
    return seal_draft(session, election, board.key), board.shares


def reach_close_time(session, election):
    election.closes_at = func.clock_timestamp()
    session.commit()


def run_scheduled_steps(session, election):
    session.commit()
    conclude_election(str(election.id))
    certify_tallied_election(str(election.id))
    session.expire_all()


def end_voting(session, election):
    """Close `election` now. Without a board, that also tallies and certifies it."""
    reach_close_time(session, election)
    run_scheduled_steps(session, election)
    return election


def create_certified_election(session, organisation=None, votes_by_name=None, **overrides):
    election = create_open_election(session, organisation, **overrides)
    default_votes = {"Ann Lee": 2, "Bob Ray": 1}
    cast_votes(session, election, default_votes if votes_by_name is None else votes_by_name)
    return end_voting(session, election)


def add_amendment(session, election, kind, reason="By resolution", **fields):
    position = len(election.amendments)
    election.amendments.append(Amendment(position=position, kind=kind, reason=reason, **fields))
    session.commit()
    session.expire_all()


def cancel_election(session, election):
    election.cancelled_at = func.clock_timestamp()
    discard_count(session, election)
    add_amendment(session, election, "cancellation")


def build_partial_decryption(session, election, account_id, share):
    tally = parse_encrypted_tally(election, get_record(session, election))
    return create_partial_decryption(tally, account_id, share)


def read_votes(session, election, office_index=0):
    """Return an office's totals by name, or by option id where there is no name."""
    result = SealedResult(session, election)
    return {
        result.option_names.get(total.option_id, total.option_id): total.votes
        for total in result.tally.offices[office_index].totals
    }
