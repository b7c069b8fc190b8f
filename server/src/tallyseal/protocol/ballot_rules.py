"""The rules for a ballot's offices, option lists and proposed names."""

import re
from collections.abc import Set
from typing import NamedTuple
from uuid import UUID

from tallyseal.protocol.ballot import BallotOffice, EncryptedBallot
from tallyseal.protocol.configuration import Configuration, SealedOffice
from tallyseal.protocol.exceptions import BallotRuleError
from tallyseal.protocol.write_ins import (
    MAX_PENDING_OPTION_COUNT,
    OTHER_OPTION_ID,
    check_write_in_name,
    compute_write_in_id,
)

_WRITE_IN_ID = re.compile("[0-9a-f]{64}")


class OptionKey(NamedTuple):
    office_id: UUID
    option_id: str


def check_ballot_rules(
    configuration: Configuration, ballot: EncryptedBallot, approved_write_ins: Set[OptionKey]
) -> None:
    """Raise BallotRuleError unless `ballot` follows ballot rules 1 to 4."""
    office_ids = [office.id for office in configuration.offices]
    if [entry.office_id for entry in ballot.offices] != office_ids:
        raise BallotRuleError("the ballot's offices are not those of the configuration, in order")
    for office, entry in zip(configuration.offices, ballot.offices, strict=True):
        _check_option_order(entry)
        _check_approved_options(office, entry, approved_write_ins)
        if configuration.accepts_write_ins(office):
            _check_unapproved_options(office, entry)
        elif entry.unapproved_option_ids:
            raise BallotRuleError(f"office {office.id} takes no write-ins")


def check_proposed_write_ins(ballot: EncryptedBallot, known_write_ins: Set[OptionKey]) -> None:
    """Raise BallotRuleError unless each unapproved id is known or belongs to a supplied name."""
    if len({proposal.office_id for proposal in ballot.write_ins}) != len(ballot.write_ins):
        raise BallotRuleError("the ballot proposes two names for one office")
    for proposal in ballot.write_ins:
        check_write_in_name(proposal.name)
    proposed = {
        OptionKey(proposal.office_id, compute_write_in_id(proposal.office_id, proposal.name))
        for proposal in ballot.write_ins
    }
    included = {
        OptionKey(entry.office_id, option_id)
        for entry in ballot.offices
        for option_id in entry.unapproved_option_ids
        if option_id != OTHER_OPTION_ID
    }
    if not proposed <= included:
        raise BallotRuleError("the id of a proposed name is not in unapprovedOptionIds")
    if not included - proposed <= known_write_ins:
        raise BallotRuleError("unapprovedOptionIds holds an unknown id without its name")


def _check_option_order(entry: BallotOffice) -> None:
    for option_ids in (entry.approved_option_ids, entry.unapproved_option_ids):
        if option_ids != sorted(option_ids):
            raise BallotRuleError(f"an option list of office {entry.office_id} is not sorted")
    if len(set(entry.option_ids)) != len(entry.option_ids):
        raise BallotRuleError(f"office {entry.office_id} holds an option id twice")


def _check_approved_options(
    office: SealedOffice, entry: BallotOffice, approved_write_ins: Set[OptionKey]
) -> None:
    option_ids = set(entry.approved_option_ids)
    listed_option_ids = office.listed_option_ids
    if not listed_option_ids <= option_ids:
        raise BallotRuleError(f"office {office.id} lacks a listed option")
    for option_id in option_ids - listed_option_ids:
        if OptionKey(office.id, option_id) not in approved_write_ins:
            raise BallotRuleError(f"option {option_id} of office {office.id} is not approved")


def _check_unapproved_options(office: SealedOffice, entry: BallotOffice) -> None:
    if OTHER_OPTION_ID not in entry.unapproved_option_ids:
        raise BallotRuleError(f"office {office.id} lacks the option {OTHER_OPTION_ID!r}")
    write_in_ids = set(entry.unapproved_option_ids) - {OTHER_OPTION_ID}
    max_count = MAX_PENDING_OPTION_COUNT + 1
    if len(write_in_ids) > max_count:
        raise BallotRuleError(f"office {office.id} holds more than {max_count} unapproved names")
    if not all(_WRITE_IN_ID.fullmatch(option_id) for option_id in write_in_ids):
        raise BallotRuleError(f"an unapproved id of office {office.id} is not 64 hex digits")
    if any(candidate.write_in_id in write_in_ids for candidate in office.candidates):
        raise BallotRuleError(f"office {office.id} holds a listed candidate's name as a write-in")
