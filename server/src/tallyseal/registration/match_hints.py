"""Compares registrants with the directory and with each other, for the reviewer."""

from collections.abc import Collection, Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import Row, exists, func, select
from sqlalchemy.orm import InstrumentedAttribute, Session

from tallyseal.directory.models import Member
from tallyseal.registration.models import Registrant, RegistrantStatus
from tallyseal.registration.schemas import MatchHint, MatchKind

AnyRow = Row[*tuple[Any, ...]]


def find_match_hints(session: Session, registrants: Sequence[Registrant]) -> list[list[MatchHint]]:
    """Return the hints of each of `registrants`, who share an election, in five queries."""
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
    number_holders = fetch_holders(session, election_id, Registrant.membership_key, keys)
    member_ids = {member.id for member in by_address.values()}
    member_holders = fetch_holders(session, election_id, Registrant.member_id, member_ids)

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
            MatchKind.NUMBER_MATCHES_REGISTRANT: find_other_holder(
                number_holders, registrant, registrant.membership_key
            ),
            MatchKind.MEMBER_ALREADY_ON_ROLL: find_other_holder(
                member_holders, registrant, address_member.id if address_member else None
            ),
        }
        hints = [MatchHint(kind=kind, name=row.name) for kind, row in matches.items() if row]
        if has_members and address_member is None and number_member is None:
            hints.append(MatchHint(kind=MatchKind.NO_MEMBER_MATCHES))
        return hints

    return [build_hints(registrant) for registrant in registrants]


def fetch_holders(
    session: Session,
    election_id: UUID,
    column: InstrumentedAttribute[Any],
    values: Collection[object],
) -> Sequence[AnyRow]:
    """Return up to two pending or approved registrants for each of `values` in `column`."""
    rank = func.row_number().over(partition_by=column, order_by=Registrant.position)
    holders = (
        select(Registrant.id, Registrant.name, column.label("value"), rank.label("rank"))
        .where(
            Registrant.election_id == election_id,
            Registrant.status.in_([RegistrantStatus.PENDING, RegistrantStatus.APPROVED]),
            column.in_(values),
        )
        .subquery()
    )
    return session.execute(select(holders).where(holders.c.rank <= 2)).all()


def find_other_holder(
    holders: Sequence[AnyRow], registrant: Registrant, value: object
) -> AnyRow | None:
    return next((row for row in holders if row.value == value and row.id != registrant.id), None)
