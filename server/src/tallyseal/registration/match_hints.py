"""Compares registrants with the directory and with each other, for the reviewer."""

from collections import defaultdict
from collections.abc import Collection, Mapping, Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import Row, exists, func, select
from sqlalchemy.orm import Session

from tallyseal.directory.models import Member
from tallyseal.registration.aliases import IS_ACTIVE, select_addresses
from tallyseal.registration.models import Registrant
from tallyseal.registration.schemas import MatchHint, MatchKind

AnyRow = Row[*tuple[Any, ...]]


def find_match_hints(session: Session, registrants: Sequence[Registrant]) -> list[list[MatchHint]]:
    """Return the hints of each of `registrants`, who share an election, in six queries."""
    if not registrants:
        return []
    organisation_id, election_id = registrants[0].organisation_id, registrants[0].election_id
    emails = {registrant.email for registrant in registrants}
    keys = {registrant.membership_key for registrant in registrants} - {None}

    member_key = func.lower(Member.membership_no).label("key")
    members = select(Member.id, Member.name, Member.email, member_key).where(
        Member.organisation_id == organisation_id
    )
    has_members = session.scalar(select(exists(members)))
    by_address = {
        row.email: row for row in session.execute(members.where(Member.email.in_(emails)))
    }
    by_number = {row.key: row for row in session.execute(members.where(member_key.in_(keys)))}
    number_holders = fetch_number_holders(session, election_id, keys)
    duplicates = fetch_duplicates(session, registrants)

    def build_hints(registrant: Registrant) -> list[MatchHint]:
        address_member = by_address.get(registrant.email)
        number_member = by_number.get(registrant.membership_key)
        number_kind = (
            MatchKind.NUMBER_MATCHES_MEMBER
            if number_member == address_member
            else MatchKind.NUMBER_MATCHES_OTHER_MEMBER
        )
        matches = {
            MatchKind.ADDRESS_MATCHES_MEMBER: address_member,
            number_kind: number_member,
            MatchKind.NUMBER_MATCHES_REGISTRANT: find_other_holder(number_holders, registrant),
            MatchKind.MEMBER_ALREADY_ON_ROLL: duplicates.get(registrant.id),
        }
        hints = [MatchHint(kind=kind, name=row.name) for kind, row in matches.items() if row]
        if has_members and address_member is None and number_member is None:
            hints.append(MatchHint(kind=MatchKind.NO_MEMBER_MATCHES))
        return hints

    return [build_hints(registrant) for registrant in registrants]


def fetch_number_holders(
    session: Session, election_id: UUID, keys: Collection[str | None]
) -> dict[str | None, list[AnyRow]]:
    """Map each membership key in `keys` to up to two pending or approved registrants."""
    key = Registrant.membership_key
    rank = func.row_number().over(partition_by=key, order_by=Registrant.position)
    holders = (
        select(Registrant.id, Registrant.name, key, rank.label("rank"))
        .where(Registrant.election_id == election_id, IS_ACTIVE, key.in_(keys))
        .subquery()
    )
    holders_by_key = defaultdict(list)
    for row in session.execute(select(holders).where(holders.c.rank <= 2)):
        holders_by_key[row.membership_key].append(row)
    return holders_by_key


def find_other_holder(
    holders_by_key: Mapping[str | None, Sequence[AnyRow]], registrant: Registrant
) -> AnyRow | None:
    holders = holders_by_key.get(registrant.membership_key, [])
    return next((row for row in holders if row.id != registrant.id), None)


def fetch_duplicates(session: Session, registrants: Sequence[Registrant]) -> dict[UUID, AnyRow]:
    """Map the id of each of `registrants` to a registrant who shares one of their addresses."""
    own = select_addresses(Registrant.id.in_([registrant.id for registrant in registrants]))
    own_rows = session.execute(select(own)).all()
    holders_by_email = fetch_address_holders(
        session, registrants[0].election_id, {row.email for row in own_rows}
    )
    return {
        own_row.registrant_id: row
        for own_row in own_rows
        for row in holders_by_email.get(own_row.email, [])
        if row.registrant_id != own_row.registrant_id
    }


def fetch_address_holders(
    session: Session, election_id: UUID, emails: Collection[str]
) -> dict[str, list[AnyRow]]:
    """Map each address in `emails` to the pending or approved registrants who have it."""
    addresses = select_addresses()
    # Materialised, so that the search starts from the addresses. Until a new roll is analysed,
    # the planner would start from the election, and look up the aliases of all its registrants.
    holders = (
        select(addresses).where(addresses.c.email.in_(emails)).cte().prefix_with("MATERIALIZED")
    )
    statement = select(holders).where(holders.c.election_id == election_id, holders.c.is_active)
    holders_by_email = defaultdict(list)
    for row in session.execute(statement):
        holders_by_email[row.email].append(row)
    return holders_by_email
