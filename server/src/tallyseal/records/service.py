"""Serves the stored documents as they are: a verifier must see a change, not a repair of it."""

from collections.abc import Iterator
from uuid import UUID

from sqlalchemy.orm import Session

from tallyseal.certificates.service import list_record_certificates, list_tie_settlements
from tallyseal.core.database import open_session
from tallyseal.core.errors import NotFoundError
from tallyseal.elections.models import Election
from tallyseal.participation.sealed import list_record_amendments
from tallyseal.protocol.messages import ProtocolMessage
from tallyseal.protocol.record import BallotsPage, ProofsPage, RecordHeader, RecordResult, RollPage
from tallyseal.records.schemas import ElectionResults
from tallyseal.results.models import ElectionRecord, StoredRollPage
from tallyseal.results.stored_record import get_record, list_partial_decryptions, parse_closing
from tallyseal.voting.ballot_store import read_ballots, read_proofs


def get_published_election(session: Session, election_id: UUID) -> Election:
    election = session.get(Election, election_id)
    if election is None or election.published_at is None:
        raise NotFoundError("Election")
    return election


def build_header(session: Session, election: Election) -> RecordHeader:
    configuration_json, config_seal = _get_stored_configuration(election)
    header = RecordHeader(
        state="cancelled",
        configuration_json=configuration_json,
        config_seal=config_seal,
        amendments=list_record_amendments(election),
        closing=None,
        result=None,
    )
    if election.cancelled_at is not None:
        return header
    record = get_record(session, election)
    result = _build_result(session, election, record)
    state = "closed" if result is None else "tallied"
    return header.model_copy(
        update={"state": state, "closing": parse_closing(record), "result": result}
    )


def read_roll_page(session: Session, election_id: UUID, page_index: int) -> RollPage:
    page = session.get(StoredRollPage, (election_id, page_index))
    if page is None:
        raise NotFoundError("Page")
    return RollPage.model_validate(page)


def read_ballots_page(session: Session, election_id: UUID, page_index: int) -> BallotsPage:
    return BallotsPage(
        page_index=page_index, ballots=read_ballots(session, election_id, page_index)
    )


def read_proofs_page(session: Session, election_id: UUID, page_index: int) -> ProofsPage:
    return ProofsPage(page_index=page_index, proofs=read_proofs(session, election_id, page_index))


def stream_record(election_id: UUID, header: RecordHeader) -> Iterator[bytes]:
    """Yield the record, one document a line. No connection is held while the client reads."""
    yield _encode_line(header)
    if header.closing is None:
        return
    for page_index in range(header.closing.roll_page_count):
        with open_session() as session:
            roll_page = read_roll_page(session, election_id, page_index)
        yield _encode_line(roll_page)
    for page_index in range(header.closing.ballot_page_count):
        with open_session() as session:
            ballots_page = read_ballots_page(session, election_id, page_index)
            proofs_page = read_proofs_page(session, election_id, page_index)
        yield _encode_line(ballots_page) + _encode_line(proofs_page)


def build_results(session: Session, election: Election) -> ElectionResults:
    configuration_json, config_seal = _get_stored_configuration(election)
    record = session.get(ElectionRecord, election.id) if election.tallied_at else None
    return ElectionResults(
        state=election.state,
        configuration_json=configuration_json,
        config_seal=config_seal,
        roll_seal=election.roll_seal,
        results_hash=election.results_hash,
        tally_json=record.tally_json if record else None,
        tallied_at=election.tallied_at,
        certified_at=election.certified_at,
        tie_settlements=list_tie_settlements(session, election.id),
    )


def _get_stored_configuration(election: Election) -> tuple[str, str]:
    if election.configuration is None or election.config_seal is None:
        raise NotFoundError("Published election")
    return election.configuration, election.config_seal


def _build_result(
    session: Session, election: Election, record: ElectionRecord
) -> RecordResult | None:
    if record.tally_json is None or election.results_hash is None:
        return None
    return RecordResult(
        tally_json=record.tally_json,
        results_hash=election.results_hash,
        partial_decryptions=list_partial_decryptions(session, election.id),
        tie_settlements=list_tie_settlements(session, election.id),
        certificates=list_record_certificates(session, election.id),
    )


def _encode_line(document: ProtocolMessage) -> bytes:
    return document.model_dump_json().encode() + b"\n"
