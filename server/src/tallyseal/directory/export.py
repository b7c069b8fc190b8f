"""The CSV export, which imports back to the same members."""

from collections.abc import Iterator
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from tallyseal.access.dependencies import Actor
from tallyseal.audit.chain import append_audit_entry
from tallyseal.core.csv_export import CsvResponse
from tallyseal.core.database import open_session
from tallyseal.directory.audit_actions import DirectoryAction
from tallyseal.directory.formula_escapes import escape_apostrophe
from tallyseal.directory.listing import MEMBER_ORDER, count_members, list_custom_labels
from tallyseal.directory.models import Member

# "Full name", because "Name" next to a custom "First name" column imports as the last name.
_HEADER = ("Full name", "Email", "Membership number", "Language")
_BATCH_SIZE = 1000


def build_export(session: Session, actor: Actor) -> CsvResponse:
    member_count = count_members(session, actor.organisation_id)
    append_audit_entry(session, actor, DirectoryAction.EXPORTED, {"count": member_count})
    rows = ([escape_apostrophe(cell) for cell in row] for row in _read_rows(actor.organisation_id))
    return CsvResponse("members.csv", rows)


def _read_rows(organisation_id: UUID) -> Iterator[list[str]]:
    with open_session() as session:
        # The labels and the members must come from one snapshot.
        session.connection(execution_options={"isolation_level": "REPEATABLE READ"})
        labels = list_custom_labels(session, organisation_id)
        yield [*_HEADER, *labels]
        rows = session.execute(
            select(
                Member.name, Member.email, Member.membership_no, Member.locale, Member.custom_data
            )
            .filter_by(organisation_id=organisation_id)
            .order_by(*MEMBER_ORDER)
            .execution_options(yield_per=_BATCH_SIZE)
        )
        for name, email, number, locale, custom_data in rows:
            values = (custom_data.get(label, "") for label in labels)
            yield [name, email, number or "", locale or "", *values]
