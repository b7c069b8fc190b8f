"""Recognises a registrant by any of their addresses: the current one and the aliases."""

from uuid import UUID

from sqlalchemy import ColumnElement, Select, Subquery, exists, select, union_all
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from tallyseal.registration.models import Registrant, RegistrantAlias, RegistrantStatus

IS_ACTIVE = Registrant.status.in_([RegistrantStatus.PENDING, RegistrantStatus.APPROVED])


def store_aliases(session: Session, rows: Select[UUID, str]) -> None:
    """Store the `rows` of registrant id and address that are not stored yet."""
    columns = [RegistrantAlias.registrant_id, RegistrantAlias.email]
    statement = insert(RegistrantAlias).from_select(columns, rows).on_conflict_do_nothing()
    session.connection().execute(statement)


def select_addresses(*conditions: ColumnElement[bool]) -> Subquery:
    """Select one row per address (`email`) of each registrant who meets `conditions`."""
    registrants = select(
        Registrant.id.label("registrant_id"),
        Registrant.name,
        Registrant.election_id,
        IS_ACTIVE.label("is_active"),
    ).where(*conditions)
    return union_all(
        registrants.add_columns(Registrant.email),
        registrants.add_columns(RegistrantAlias.email).join(RegistrantAlias),
    ).subquery()


def build_uniqueness_condition(election_id: UUID) -> ColumnElement[bool]:
    """Match registrants who share no address or number with another pending or approved one."""
    is_in_election = Registrant.election_id == election_id
    own, other = select_addresses(is_in_election), select_addresses(is_in_election, IS_ACTIVE)
    shares_address = exists().where(
        own.c.registrant_id == Registrant.id,
        own.c.email == other.c.email,
        own.c.registrant_id != other.c.registrant_id,
    )
    keys = (
        select(Registrant.id, Registrant.membership_key).where(is_in_election, IS_ACTIVE).subquery()
    )
    shares_number = exists().where(
        keys.c.membership_key == Registrant.membership_key, keys.c.id != Registrant.id
    )
    return ~shares_address & ~shares_number
