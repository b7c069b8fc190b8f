"""What a voter does. Nothing here writes, locks or logs anything that belongs to one voter."""

from http import HTTPStatus
from threading import Lock
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import bindparam, select
from sqlalchemy.orm import Session

from tallyseal.core.database import get_database_time
from tallyseal.core.errors import ApiError
from tallyseal.core.rate_limits import RateLimit
from tallyseal.elections.models import Election
from tallyseal.participation.bitmap import read_voted_bits
from tallyseal.participation.sealed import list_record_amendments
from tallyseal.participation.service import mark_voted, require_may_vote
from tallyseal.protocol.ballot import EncryptedBallot
from tallyseal.protocol.ballot_proofs import verify_ballot_proofs
from tallyseal.protocol.ballot_rules import check_ballot_rules, check_proposed_write_ins
from tallyseal.protocol.configuration import SealedConfiguration, parse_configuration
from tallyseal.protocol.exceptions import ProtocolError
from tallyseal.registration.credentials import hash_credential
from tallyseal.registration.models import Registrant, RegistrantStatus
from tallyseal.voting.ballot_store import insert_ballot
from tallyseal.voting.errors import VotingError
from tallyseal.voting.schemas import BallotSubmission, VoterElection
from tallyseal.write_ins.ballot_options import (
    find_ballot_write_ins,
    list_office_write_ins,
    queue_proposed_names,
)
from tallyseal.write_ins.models import WriteInStatus

# A valid code is never counted or refused, so voters who share an address cannot be locked out.
UNKNOWN_CREDENTIAL_LIMIT = RateLimit("unknown_credential", "30 per 10 minutes", is_per_ip=True)

# coincurve releases the GIL in each of its hundreds of calls per ballot. Threads that verify at
# once spend more time on handing it over than they gain.
_VERIFICATION_LOCK = Lock()

_FIND_VOTER = (
    select(Election.id, Election.configuration, Registrant.roll_index)
    .join(Registrant, Registrant.election_id == Election.id)
    .where(
        Registrant.credential_hash == bindparam("credential_hash"),
        Registrant.status == RegistrantStatus.APPROVED,
        Election.published_at.is_not(None),
    )
)


class _Voter(NamedTuple):
    election_id: UUID
    sealed: SealedConfiguration
    roll_index: int


def look_up_credential(session: Session, credential: str, client_ip: str) -> VoterElection:
    election_id, sealed, roll_index = _authenticate_voter(session, credential, client_ip)
    election = session.get_one(Election, election_id)
    return VoterElection(
        election_id=election.id,
        state=election.state,
        has_voted=read_voted_bits(session, election.id).has_voted(roll_index),
        configuration_json=sealed.configuration_json,
        config_seal=sealed.config_seal,
        closes_at=election.closes_at,
        server_time=get_database_time(session),
        amendments=list_record_amendments(election),
        write_ins=list_office_write_ins(session, sealed.configuration),
    )


def cast_ballot(
    session: Session, election_id: UUID, submission: BallotSubmission, client_ip: str
) -> str:
    """Verify and store a ballot, and return its receipt hash. A refusal uses up nothing."""
    voter = _authenticate_voter(session, submission.credential, client_ip)
    if voter.election_id != election_id:
        raise _build_unknown_credential_error()
    ballot = submission.ballot
    try:
        receipt_hash = _verify_ballot(session, voter.sealed, ballot)
    except ProtocolError as error:
        # "already voted" and "closed" come first: another ballot would not help.
        require_may_vote(session, election_id, voter.roll_index)
        raise ApiError(
            HTTPStatus.UNPROCESSABLE_ENTITY, VotingError.INVALID_BALLOT, f"Invalid ballot: {error}"
        ) from error

    mark_voted(session, election_id, voter.roll_index)
    if not insert_ballot(session, election_id, receipt_hash, ballot):
        raise ApiError(
            HTTPStatus.CONFLICT,
            VotingError.DUPLICATE_BALLOT,
            "A ballot with this receipt hash is already stored",
        )
    queue_proposed_names(session, election_id, ballot.write_ins)
    return receipt_hash


def _authenticate_voter(session: Session, credential: str, client_ip: str) -> _Voter:
    parameters = {"credential_hash": hash_credential(credential)}
    row = session.connection().execute(_FIND_VOTER, parameters).first()
    if row is None:
        UNKNOWN_CREDENTIAL_LIMIT.consume(client_ip)
        raise _build_unknown_credential_error()
    return _Voter(row.id, parse_configuration(row.configuration), row.roll_index)


def _verify_ballot(session: Session, sealed: SealedConfiguration, ballot: EncryptedBallot) -> str:
    statuses = find_ballot_write_ins(session, sealed.configuration, ballot)
    approved = {key for key, status in statuses.items() if status is WriteInStatus.APPROVED}
    check_ballot_rules(sealed.configuration, ballot, approved)
    check_proposed_write_ins(ballot, statuses.keys())
    with _VERIFICATION_LOCK:
        return verify_ballot_proofs(sealed, ballot)


def _build_unknown_credential_error() -> ApiError:
    return ApiError(
        HTTPStatus.NOT_FOUND, VotingError.UNKNOWN_CREDENTIAL, "No voter has this credential"
    )
