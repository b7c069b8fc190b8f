"""Writes an import in a fixed number of statements, through a temporary table."""

from collections.abc import Iterable, Mapping, Sequence
from typing import Any, cast
from uuid import UUID

import psycopg
from pydantic_core import to_json
from sqlalchemy import (
    Column,
    MetaData,
    Table,
    Text,
    Uuid,
    func,
    insert,
    literal,
    select,
    tuple_,
    update,
)
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import Session

from tallyseal.core.database import disable_nested_loops
from tallyseal.core.inputs import MAX_NAME_LENGTH
from tallyseal.directory.imports.rows import MemberRow
from tallyseal.directory.listeners import load_listeners
from tallyseal.directory.models import Member

_staged_member = Table(
    "staged_member",
    MetaData(),
    Column("member_id", Uuid),
    Column("name", Text),
    Column("email", Text),
    Column("membership_no", Text),
    Column("locale", Text),
    Column("custom_data", JSONB),
    prefixes=["TEMPORARY"],
    postgresql_on_commit="DROP",
)
_staged = _staged_member.c


def store_rows(
    session: Session,
    organisation_id: UUID,
    rows: Iterable[MemberRow],
    member_ids: Mapping[int, UUID | None],
    custom_labels: Sequence[str],
) -> None:
    """Store `rows`. `member_ids` gives, by row number, the member to update or None to add one."""
    _stage_rows(session, rows, member_ids, custom_labels)
    _report_address_changes(session, organisation_id)
    # Updates come first, since a new member may take an address that an update replaces.
    _update_members(session, custom_labels)
    _insert_members(session, organisation_id)


def _stage_rows(
    session: Session,
    rows: Iterable[MemberRow],
    member_ids: Mapping[int, UUID | None],
    custom_labels: Sequence[str],
) -> None:
    _staged_member.create(session.connection())
    connection = cast("psycopg.Connection[Any]", session.connection().connection.driver_connection)
    with connection.cursor() as cursor, cursor.copy("COPY staged_member FROM STDIN") as copy:
        for row in rows:
            values = zip(custom_labels, row.custom_values, strict=True)
            custom_data = to_json({label: value for label, value in values if value}).decode()
            locale = row.locale.value if row.locale else None
            member_id = member_ids[row.row_number]
            copy.write_row(
                (member_id, row.name or None, row.email, row.membership_no, locale, custom_data)
            )


def _report_address_changes(session: Session, organisation_id: UUID) -> None:
    changes = (
        select(Member.email.label("old_email"), _staged.email.label("new_email"))
        .where(
            Member.organisation_id == organisation_id,
            Member.id == _staged.member_id,
            Member.email != _staged.email,
        )
        .subquery()
    )
    disable_nested_loops(session)
    for listener in load_listeners():
        listener.handle_address_changes(session, organisation_id, changes)


def _update_members(session: Session, custom_labels: Sequence[str]) -> None:
    """An empty cell clears a custom value, but keeps a name, number or language."""
    other_data = Member.custom_data.op("-", return_type=JSONB)(literal(custom_labels, ARRAY(Text)))
    values: dict[Any, Any] = {
        Member.name: func.coalesce(_staged.name, Member.name),
        Member.email: _staged.email,
        Member.membership_no: func.coalesce(_staged.membership_no, Member.membership_no),
        Member.locale: func.coalesce(_staged.locale, Member.locale),
        Member.custom_data: other_data.concat(_staged.custom_data),
    }
    is_changed = tuple_(*values).is_distinct_from(tuple_(*values.values()))
    session.connection().execute(
        update(Member).where(Member.id == _staged.member_id, is_changed).values(values)
    )


def _insert_members(session: Session, organisation_id: UUID) -> None:
    columns = {
        Member.organisation_id: literal(organisation_id),
        Member.name: func.coalesce(_staged.name, func.left(_staged.email, MAX_NAME_LENGTH)),
        Member.email: _staged.email,
        Member.membership_no: _staged.membership_no,
        Member.locale: _staged.locale,
        Member.custom_data: _staged.custom_data,
    }
    rows = select(*columns.values()).where(_staged.member_id.is_(None))
    session.connection().execute(insert(Member).from_select(list(columns), rows))
