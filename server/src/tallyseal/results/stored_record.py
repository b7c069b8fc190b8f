"""Reads what close and the tally have stored."""

from http import HTTPStatus
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import select
from sqlalchemy.orm import Session

from tallyseal.core.errors import ApiError
from tallyseal.elections.models import Election
from tallyseal.participation.sealed import get_sealed_configuration
from tallyseal.protocol.configuration import Configuration
from tallyseal.protocol.decryption import PartialDecryption
from tallyseal.protocol.record import RecordClosing
from tallyseal.protocol.tally import Tally
from tallyseal.protocol.totals import EncryptedTally, EncryptedTotal
from tallyseal.results.errors import ResultsError
from tallyseal.results.models import ElectionRecord, StoredPartialDecryption

ENCRYPTED_TOTALS_ADAPTER = TypeAdapter(list[EncryptedTotal])


def get_record(session: Session, election: Election) -> ElectionRecord:
    """Raise `record_not_published` until the close is complete, and after a cancellation."""
    record = session.get(ElectionRecord, election.id)
    if record is None or election.cancelled_at is not None:
        raise ApiError(
            HTTPStatus.CONFLICT,
            ResultsError.RECORD_NOT_PUBLISHED,
            "The ballots are not published",
            {"state": election.state, "closesAt": election.closes_at},
        )
    return record


def parse_closing(record: ElectionRecord) -> RecordClosing:
    return RecordClosing.model_validate_json(record.closing_json)


def parse_encrypted_tally(election: Election, record: ElectionRecord) -> EncryptedTally:
    closing = parse_closing(record)
    return EncryptedTally(
        config_seal=get_sealed_configuration(election).config_seal,
        ballots_hash=closing.ballots_hash,
        ballot_count=closing.ballot_count,
        totals=ENCRYPTED_TOTALS_ADAPTER.validate_json(record.encrypted_totals_json),
    )


def list_partial_decryptions(session: Session, election_id: UUID) -> list[PartialDecryption]:
    rows = session.scalars(
        select(StoredPartialDecryption)
        .filter_by(election_id=election_id)
        .order_by(StoredPartialDecryption.account_id)
    )
    return [PartialDecryption.model_validate(row) for row in rows]


class SealedResult:
    """The stored tally of an election, with its configuration and seals."""

    def __init__(self, session: Session, election: Election) -> None:
        """Raise `results_not_ready` until the totals are decrypted."""
        record = session.get(ElectionRecord, election.id)
        if record is None or record.tally_json is None or election.results_hash is None:
            raise ApiError(
                HTTPStatus.CONFLICT,
                ResultsError.RESULTS_NOT_READY,
                "The election has no result",
                {"state": election.state},
            )
        sealed = get_sealed_configuration(election)
        self.configuration: Configuration = sealed.configuration
        self.tally = Tally.model_validate_json(record.tally_json)
        self.config_seal = sealed.config_seal
        self.roll_seal = parse_closing(record).roll_seal
        self.results_hash: str = election.results_hash
        # The name of each listed candidate and approved write-in, by option id.
        self.option_names = {
            str(candidate.id): candidate.name
            for office in self.configuration.offices
            for candidate in office.candidates
        } | {write_in.option_id: write_in.name for write_in in self.tally.write_ins}
