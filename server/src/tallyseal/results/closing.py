"""Closes an election in one transaction, so that a killed worker leaves nothing half done."""

import math
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from tallyseal.access.models import Account
from tallyseal.elections.models import Election
from tallyseal.live.events import EventKind
from tallyseal.notices.models import NoticeKind
from tallyseal.participation.sealed import get_sealed_configuration
from tallyseal.participation.service import close_participation
from tallyseal.participation.team import announce_transition, queue_team_notices
from tallyseal.protocol.ballot_rules import OptionKey
from tallyseal.protocol.configuration import Configuration, SealedConfiguration
from tallyseal.protocol.record import CIPHERTEXTS_PER_PAGE, ROLL_PAGE_SIZE, RecordClosing
from tallyseal.protocol.seals import compute_ballots_hash, compute_roll_seal
from tallyseal.protocol.tally import RecordWriteIn
from tallyseal.protocol.totals import EncryptedTally, TotalsAccumulator
from tallyseal.protocol.write_ins import MAX_PENDING_OPTION_COUNT
from tallyseal.registration.models import (
    CredentialChange,
    CredentialChangeKind,
    Registrant,
    RegistrantStatus,
)
from tallyseal.results.audit_actions import ResultsAction
from tallyseal.results.models import ElectionRecord, StoredRollPage
from tallyseal.results.stored_record import ENCRYPTED_TOTALS_ADAPTER
from tallyseal.voting.ballot_store import iterate_ballot_pages, shuffle_ballots
from tallyseal.write_ins.ballot_options import list_approved_write_ins


def close_election(session: Session, election: Election) -> None:
    """Shuffle and add the ballots, seal the roll and publish both. The caller locks `election`."""
    close_participation(session, election.id)
    sealed = get_sealed_configuration(election)
    write_ins = list_approved_write_ins(session, election.id)
    page_size = _compute_page_size(sealed.configuration, len(write_ins))
    shuffle_ballots(session, election.id, page_size)
    tally = _add_stored_ballots(session, sealed, write_ins)
    roll = _list_credential_hashes(session, election.id)

    closing = RecordClosing(
        roll_seal=compute_roll_seal(roll),
        roll_size=len(roll),
        roll_page_count=math.ceil(len(roll) / ROLL_PAGE_SIZE),
        ballots_hash=tally.ballots_hash,
        ballot_count=tally.ballot_count,
        ballot_page_count=math.ceil(tally.ballot_count / page_size),
        encrypted_totals_hash=tally.compute_hash(),
        address_change_count=_count_address_changes(session, election.id),
        write_ins=write_ins,
    )
    _store_record(session, election.id, closing, tally, roll)

    key = sealed.configuration.key
    event_kind = EventKind.ELECTION_CHANGED
    if key.holder == "board":
        event_kind = EventKind.CEREMONY_STARTED
        is_member = Account.id.in_([member.account_id for member in key.members])
        queue_team_notices(session, election, NoticeKind.CEREMONY, is_member)
    details = {"ballotCount": closing.ballot_count, "rollSize": closing.roll_size}
    announce_transition(session, election, ResultsAction.CLOSED, event_kind, details)


def _add_stored_ballots(
    session: Session, sealed: SealedConfiguration, write_ins: list[RecordWriteIn]
) -> EncryptedTally:
    approved = {OptionKey(write_in.office_id, write_in.option_id) for write_in in write_ins}
    accumulator = TotalsAccumulator(sealed.configuration, approved)
    receipt_hashes = []
    for ballots in iterate_ballot_pages(session, sealed.configuration.election_id):
        for ballot in ballots:
            accumulator.add_ballot(ballot.offices)
            receipt_hashes.append(ballot.receipt_hash)
    return EncryptedTally(
        config_seal=sealed.config_seal,
        ballots_hash=compute_ballots_hash(receipt_hashes),
        ballot_count=len(receipt_hashes),
        totals=accumulator.compute_totals(),
    )


def _compute_page_size(configuration: Configuration, approved_write_in_count: int) -> int:
    # The pending names, the voter's own name and "other".
    max_unapproved_count = MAX_PENDING_OPTION_COUNT + 2
    max_option_count = approved_write_in_count + sum(
        len(office.listed_option_ids)
        + (max_unapproved_count if configuration.accepts_write_ins(office) else 0)
        for office in configuration.offices
    )
    return max(1, CIPHERTEXTS_PER_PAGE // max_option_count)


def _list_credential_hashes(session: Session, election_id: UUID) -> list[str]:
    hashes = session.scalars(
        select(Registrant.credential_hash).filter_by(
            election_id=election_id, status=RegistrantStatus.APPROVED
        )
    )
    return sorted(filter(None, hashes))


def _count_address_changes(session: Session, election_id: UUID) -> int:
    return session.execute(
        select(func.count()).where(
            CredentialChange.election_id == election_id,
            CredentialChange.kind == CredentialChangeKind.ADDRESS_CHANGE,
        )
    ).scalar_one()


def _store_record(
    session: Session,
    election_id: UUID,
    closing: RecordClosing,
    tally: EncryptedTally,
    roll: list[str],
) -> None:
    session.add(
        ElectionRecord(
            election_id=election_id,
            closing_json=closing.to_canonical_json(),
            encrypted_totals_json=ENCRYPTED_TOTALS_ADAPTER.dump_json(list(tally.totals)).decode(),
        )
    )
    session.flush()
    session.add_all(
        StoredRollPage(
            election_id=election_id,
            page_index=page_index,
            credential_hashes=roll[start : start + ROLL_PAGE_SIZE],
        )
        for page_index, start in enumerate(range(0, len(roll), ROLL_PAGE_SIZE))
    )
