"""Collects partial decryptions, and opens the tally with the last one that is needed."""

from http import HTTPStatus
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from tallyseal.core.database import get_database_time
from tallyseal.core.errors import ApiError
from tallyseal.core.jobs import dispatch_task_after_commit
from tallyseal.elections.models import Election
from tallyseal.live.events import EventKind
from tallyseal.participation.sealed import get_sealed_configuration, list_record_amendments
from tallyseal.participation.team import announce_transition
from tallyseal.protocol.decryption import (
    PartialDecryption,
    create_partial_decryption,
    decrypt_totals,
    verify_partial_decryption,
)
from tallyseal.protocol.exceptions import ProtocolError
from tallyseal.protocol.outcome import build_tally
from tallyseal.protocol.seals import compute_results_hash
from tallyseal.results.audit_actions import ResultsAction
from tallyseal.results.errors import ResultsError
from tallyseal.results.models import ElectionRecord, StoredPartialDecryption
from tallyseal.results.server_key import delete_server_key, read_private_key
from tallyseal.results.stored_record import (
    get_record,
    list_partial_decryptions,
    parse_closing,
    parse_encrypted_tally,
)

# By name, because `certificates` is in a higher layer.
CERTIFY_TASK_NAME = "tallyseal.certificates.tasks.certify_tallied_election"


def list_submitted_account_ids(session: Session, election_id: UUID) -> set[UUID]:
    statement = select(StoredPartialDecryption.account_id).filter_by(election_id=election_id)
    return set(session.scalars(statement))


def submit_partial_decryption(
    session: Session, election: Election, partial: PartialDecryption
) -> None:
    """Verify and store one member's factors; the k-th opens the tally.

    The caller authenticates `partial.account_id`. The election's row stays locked until commit.
    """
    session.refresh(election, with_for_update={"key_share": True})
    record = get_record(session, election)
    if partial.account_id in list_submitted_account_ids(session, election.id):
        raise ApiError(
            HTTPStatus.CONFLICT,
            ResultsError.PARTIAL_DECRYPTION_REPEATED,
            "This member's partial decryption is already stored",
        )
    if election.tallied_at is not None:
        raise ApiError(
            HTTPStatus.CONFLICT, ResultsError.RESULTS_ALREADY_OPENED, "The result is already open"
        )
    configuration = get_sealed_configuration(election).configuration
    try:
        verify_partial_decryption(configuration, parse_encrypted_tally(election, record), partial)
    except ProtocolError as error:
        raise ApiError(
            HTTPStatus.UNPROCESSABLE_ENTITY,
            ResultsError.INVALID_PARTIAL_DECRYPTION,
            f"Invalid partial decryption: {error}",
        ) from error

    session.add(
        StoredPartialDecryption(
            election_id=election.id, account_id=partial.account_id, factors=partial.factors
        )
    )
    partials = list_partial_decryptions(session, election.id)
    if len(partials) == configuration.key.threshold:
        _open_tally(session, election, record, partials)


def decrypt_with_server_key(session: Session, election: Election) -> None:
    """Open the tally of an election without a board, as its 1-of-1 board, and delete the key."""
    tally = parse_encrypted_tally(election, get_record(session, election))
    partial = create_partial_decryption(tally, election.id, read_private_key(session, election.id))
    delete_server_key(session, election.id)
    submit_partial_decryption(session, election, partial)


def _open_tally(
    session: Session, election: Election, record: ElectionRecord, partials: list[PartialDecryption]
) -> None:
    sealed = get_sealed_configuration(election)
    closing = parse_closing(record)
    votes = decrypt_totals(sealed.configuration, parse_encrypted_tally(election, record), partials)
    tally = build_tally(sealed.configuration, closing, list_record_amendments(election), votes)
    tally_json = tally.to_canonical_json()
    results_hash = compute_results_hash(tally_json, sealed.config_seal, closing.roll_seal)

    record.tally_json = tally_json
    election.tallied_at = get_database_time(session)
    election.roll_seal = closing.roll_seal
    election.results_hash = results_hash
    details = {"resultsHash": results_hash}
    announce_transition(
        session, election, ResultsAction.TALLIED, EventKind.ELECTION_CHANGED, details
    )
    dispatch_task_after_commit(session, CERTIFY_TASK_NAME, str(election.id))
