"""Compares registrants with the directory and with each other, for the reviewer."""

from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import Row, exists, func, select
from sqlalchemy.orm import Session, aliased

from tallyseal.directory.models import Member
from tallyseal.registration.models import Registrant, RegistrantStatus
from tallyseal.registration.schemas import MatchHint, MatchKind


def find_match_hints(
    session: Session, organisation_id: UUID, registrant_ids: Sequence[UUID]
) -> dict[UUID, list[MatchHint]]:
    by_address, by_number = aliased(Member), aliased(Member)
    other = aliased(Registrant)
    others = select(other.name).where(
        other.election_id == Registrant.election_id,
        other.id != Registrant.id,
        other.status.in_([RegistrantStatus.PENDING, RegistrantStatus.APPROVED]),
    )
    with_same_number = others.where(other.membership_key == Registrant.membership_key)
    with_same_member = others.where(other.member_id == by_address.id)
    rows = session.execute(
        select(
            Registrant.id,
            by_address.name.label("address_member_name"),
            by_number.name.label("number_member_name"),
            (by_address.id == by_number.id).label("is_same_member"),
            with_same_number.limit(1).scalar_subquery().label("number_registrant_name"),
            with_same_member.limit(1).scalar_subquery().label("member_registrant_name"),
        )
        .select_from(Registrant)
        .outerjoin(
            by_address,
            (by_address.organisation_id == organisation_id)
            & (by_address.email == Registrant.email),
        )
        .outerjoin(
            by_number,
            (by_number.organisation_id == organisation_id)
            & (func.lower(by_number.membership_no) == Registrant.membership_key),
        )
        .where(Registrant.id.in_(registrant_ids))
    ).all()
    has_members = session.scalar(select(exists().where(Member.organisation_id == organisation_id)))
    return {row.id: build_hints(row, has_members=bool(has_members)) for row in rows}


def build_hints(row: Row[*tuple[Any, ...]], *, has_members: bool) -> list[MatchHint]:
    number_kind = (
        MatchKind.NUMBER_MATCHES_MEMBER
        if row.is_same_member
        else MatchKind.NUMBER_MATCHES_OTHER_MEMBER
    )
    names = {
        MatchKind.ADDRESS_MATCHES_MEMBER: row.address_member_name,
        number_kind: row.number_member_name,
        MatchKind.NUMBER_MATCHES_REGISTRANT: row.number_registrant_name,
        MatchKind.MEMBER_ALREADY_ON_ROLL: row.member_registrant_name,
    }
    hints = [MatchHint(kind=kind, name=name) for kind, name in names.items() if name is not None]
    if has_members and row.address_member_name is None and row.number_member_name is None:
        hints.append(MatchHint(kind=MatchKind.NO_MEMBER_MATCHES))
    return hints
