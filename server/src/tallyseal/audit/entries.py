"""Reads the audit chain for display and export."""

from collections.abc import Iterator, Sequence
from contextlib import suppress
from typing import Any
from uuid import UUID

from sqlalchemy import Row, Uuid, and_, column, select, table
from sqlalchemy.orm import Session

from tallyseal.access.dependencies import Actor
from tallyseal.access.models import Account, Role
from tallyseal.audit.chain import compute_entry_hash, format_entry_time
from tallyseal.audit.models import AuditEntry
from tallyseal.audit.schemas import AuditEntryDetails
from tallyseal.audit.verification import parse_payload, select_chain
from tallyseal.core.database import open_session
from tallyseal.core.paging import Page, PageRequest, fetch_page

# Declared by name, because the elections package imports this one.
_election = table(
    "election",
    column("id", Uuid),
    column("organisation_id", Uuid),
    column("title"),
    column("published_at"),
)


def list_entries(
    session: Session, reader: Actor, paging: PageRequest, max_seq: int
) -> Page[AuditEntryDetails]:
    is_current_actor = and_(
        Account.id == AuditEntry.actor_id, Account.organisation_id == reader.organisation_id
    )
    page = fetch_page(
        session,
        select(AuditEntry, Account.name, Account.role)
        .outerjoin(Account, is_current_actor)
        .where(AuditEntry.organisation_id == reader.organisation_id, AuditEntry.seq <= max_seq),
        paging,
        order_by=[AuditEntry.seq],
        descending=True,
        build_item=lambda row: _build_details(row, reader),
    )
    _fill_election_titles(session, reader, page.items)
    return page


def _build_details(row: Row[*tuple[Any, ...]], reader: Actor) -> AuditEntryDetails:
    entry, actor_name, actor_role, *_ = row
    details = parse_payload(entry.payload).get("details")
    return AuditEntryDetails(
        seq=entry.seq,
        action=entry.action,
        at=entry.at,
        actor_id=entry.actor_id,
        actor_name=actor_name if reader.role is Role.ORGANISER else None,
        actor_role=actor_role,
        election_title=None,
        details=details if isinstance(details, dict) else {},
        payload=entry.payload,
        prev_hash=entry.prev_hash,
        hash=entry.hash,
        recomputed_hash=compute_entry_hash(entry.prev_hash, entry.seq, entry.action, entry.payload),
    )


def _fill_election_titles(
    session: Session, reader: Actor, entries: Sequence[AuditEntryDetails]
) -> None:
    election_ids: dict[int, UUID] = {}
    for entry in entries:
        with suppress(ValueError):
            election_ids[entry.seq] = UUID(str(entry.details.get("electionId")))
    if not election_ids:
        return
    statement = select(_election.c.id, _election.c.title).where(
        _election.c.organisation_id == reader.organisation_id,
        _election.c.id.in_(election_ids.values()),
    )
    if reader.role is Role.OBSERVER:
        statement = statement.where(_election.c.published_at.is_not(None))
    titles = {row.id: row.title for row in session.execute(statement)}
    for entry in entries:
        entry.election_title = titles.get(election_ids.get(entry.seq))


def generate_export_rows(organisation_id: UUID) -> Iterator[Sequence[object]]:
    """Yield a header and every stored field, enough to recompute the chain elsewhere."""
    yield ["seq", "at", "actorId", "action", "payload", "prevHash", "hash"]
    with open_session() as session:
        for seq, at, *other_fields in session.execute(select_chain(organisation_id)):
            yield [seq, format_entry_time(at), *other_fields]
