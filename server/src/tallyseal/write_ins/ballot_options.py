"""Write-ins as casting and the tally see them."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import func, or_, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from tallyseal.protocol.ballot import EncryptedBallot, ProposedWriteIn
from tallyseal.protocol.ballot_rules import OptionKey
from tallyseal.protocol.configuration import Configuration
from tallyseal.protocol.tally import RecordWriteIn
from tallyseal.protocol.write_ins import (
    MAX_PENDING_OPTION_COUNT,
    collapse_white_space,
    compute_write_in_id,
    normalize_name,
)
from tallyseal.write_ins.models import WriteIn, WriteInStatus
from tallyseal.write_ins.schemas import ApprovedWriteIn, OfficeWriteIns


def list_office_write_ins(session: Session, configuration: Configuration) -> list[OfficeWriteIns]:
    """Return the lists of every office that takes write-ins."""
    if not configuration.allow_write_ins:
        return []
    age_rank = func.row_number().over(
        partition_by=(WriteIn.office_id, WriteIn.status), order_by=WriteIn.sequence_number
    )
    ranked = (
        select(WriteIn, age_rank.label("age_rank"))
        .filter_by(election_id=configuration.election_id)
        .subquery()
    )
    rows = session.execute(
        select(ranked)
        .where(
            or_(
                ranked.c.status != WriteInStatus.PENDING,
                ranked.c.age_rank <= MAX_PENDING_OPTION_COUNT,
            )
        )
        .order_by(ranked.c.option_id)
    )
    offices = {
        office.id: OfficeWriteIns(
            office_id=office.id, approved=[], pending_option_ids=[], rejected_option_ids=[]
        )
        for office in configuration.offices
        if configuration.accepts_write_ins(office)
    }
    for row in rows:
        office = offices[row.office_id]
        if row.status is WriteInStatus.APPROVED:
            office.approved.append(ApprovedWriteIn.model_validate(row))
        elif row.status is WriteInStatus.PENDING:
            office.pending_option_ids.append(row.option_id)
        else:
            office.rejected_option_ids.append(row.option_id)
    return list(offices.values())


def find_ballot_write_ins(
    session: Session, configuration: Configuration, ballot: EncryptedBallot
) -> dict[OptionKey, WriteInStatus]:
    """Return the status of each known write-in that `ballot` includes."""
    if not configuration.allow_write_ins:
        return {}
    option_ids = [option_id for office in ballot.offices for option_id in office.option_ids]
    rows = session.execute(
        select(WriteIn.office_id, WriteIn.option_id, WriteIn.status).where(
            WriteIn.office_id.in_([office.id for office in configuration.offices]),
            # One array parameter, since the sender decides the length of the list.
            WriteIn.option_id == func.any(option_ids),
        )
    )
    return {OptionKey(row.office_id, row.option_id): row.status for row in rows}


def queue_proposed_names(
    session: Session, election_id: UUID, proposals: Sequence[ProposedWriteIn]
) -> None:
    rows = [
        {
            "election_id": election_id,
            "office_id": proposal.office_id,
            "option_id": compute_write_in_id(proposal.office_id, proposal.name),
            "name": collapse_white_space(proposal.name),
            "normalized_name": normalize_name(proposal.name),
        }
        for proposal in proposals
    ]
    if rows:
        session.execute(insert(WriteIn).on_conflict_do_nothing(), rows)


def list_approved_write_ins(session: Session, election_id: UUID) -> list[RecordWriteIn]:
    """Return them in the order of the record."""
    write_ins = session.scalars(
        select(WriteIn).filter_by(election_id=election_id, status=WriteInStatus.APPROVED)
    )
    return sorted(map(RecordWriteIn.model_validate, write_ins), key=lambda item: item.option_id)
