"""Writes, shuffles and reads the stored ballots."""

from collections.abc import Iterator
from typing import Any
from uuid import UUID

from pydantic import TypeAdapter
from sqlalchemy import Select, delete, exists, func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from tallyseal.protocol.ballot import BallotOffice, EncryptedBallot
from tallyseal.protocol.record import PublishedBallot
from tallyseal.voting.models import Ballot

_OFFICES_ADAPTER = TypeAdapter(list[BallotOffice])
_INSERT_BALLOT = insert(Ballot).on_conflict_do_nothing().returning(Ballot.id)


def insert_ballot(
    session: Session, election_id: UUID, receipt_hash: str, ballot: EncryptedBallot
) -> bool:
    """Return False, and store nothing, if the election has a ballot with `receipt_hash`."""
    row = {
        "election_id": election_id,
        "receipt_hash": receipt_hash,
        "encrypted_choices": _OFFICES_ADAPTER.dump_json(ballot.offices).decode(),
        "proofs": bytes.fromhex(ballot.proofs),
    }
    return session.connection().scalar(_INSERT_BALLOT, row) is not None


def is_receipt_stored(session: Session, election_id: UUID, receipt_hash: str) -> bool:
    condition = exists().where(
        Ballot.election_id == election_id, Ballot.receipt_hash == receipt_hash
    )
    return bool(session.scalar(select(condition)))


def shuffle_ballots(session: Session, election_id: UUID, page_size: int) -> None:
    """Delete the ballots and insert them in receipt order, numbering their pages.

    The new rows' `xmin` and `ctid` say nothing about the order of casting. The deleted rows still
    do, until they are vacuumed.
    """
    kept_columns = [column for column in Ballot.__table__.columns if column.key != "page_index"]
    deleted = delete(Ballot).filter_by(election_id=election_id).returning(*kept_columns).cte()
    page_index = (func.row_number().over(order_by=deleted.c.receipt_hash) - 1) // page_size
    session.execute(
        insert(Ballot).from_select(
            [*kept_columns, Ballot.page_index],
            select(deleted, page_index).order_by(deleted.c.receipt_hash),
        )
    )


def iterate_ballot_pages(session: Session, election_id: UUID) -> Iterator[list[PublishedBallot]]:
    """Yield the pages of a shuffled election, holding one in memory at a time."""
    page_index = 0
    while ballots := read_ballots(session, election_id, page_index):
        yield ballots
        page_index += 1


def read_ballots(session: Session, election_id: UUID, page_index: int) -> list[PublishedBallot]:
    statement = select(Ballot.receipt_hash, Ballot.encrypted_choices)
    return [
        PublishedBallot(
            receipt_hash=row.receipt_hash,
            offices=_OFFICES_ADAPTER.validate_json(row.encrypted_choices),
        )
        for row in session.execute(_restrict_to_page(statement, election_id, page_index))
    ]


def read_proofs(session: Session, election_id: UUID, page_index: int) -> list[str]:
    statement = _restrict_to_page(select(Ballot.proofs), election_id, page_index)
    return [row.proofs.hex() for row in session.execute(statement)]


def _restrict_to_page(
    statement: Select[*tuple[Any, ...]], election_id: UUID, page_index: int
) -> Select[*tuple[Any, ...]]:
    return statement.where(
        Ballot.election_id == election_id, Ballot.page_index == page_index
    ).order_by(Ballot.receipt_hash)
