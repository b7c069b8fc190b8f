"""Keeps a registrant recognisable when their member changes, so that nobody gets two credentials.

Implements `directory.listeners.MemberListener`.
"""

from uuid import UUID

from sqlalchemy import Subquery, func, select, update
from sqlalchemy.orm import Session

from tallyseal.core.database import discard_cached_plans
from tallyseal.directory.models import Member
from tallyseal.elections.models import STATES_BEFORE_CLOSE, Election
from tallyseal.registration.aliases import select_addresses, store_aliases
from tallyseal.registration.models import Registrant


def handle_address_changes(session: Session, organisation_id: UUID, changes: Subquery) -> None:
    """Make each `new_email` an alias of the registrants who are known by its `old_email`."""
    addresses = _select_addresses_before_close(organisation_id)
    rows = select(addresses.c.registrant_id, changes.c.new_email).where(
        addresses.c.email == changes.c.old_email
    )
    discard_cached_plans(session)
    store_aliases(session, rows)


def handle_deletion(session: Session, member: Member) -> None:
    """Copy the membership number of `member` to the registrants who are known by its address."""
    if member.membership_no is None:
        return
    addresses = _select_addresses_before_close(member.organisation_id)
    session.connection().execute(
        update(Registrant)
        .where(Registrant.id == addresses.c.registrant_id, addresses.c.email == member.email)
        .values(membership_key=func.lower(member.membership_no))
    )


def _select_addresses_before_close(organisation_id: UUID) -> Subquery:
    election_ids = select(Election.id).where(
        Election.organisation_id == organisation_id, Election.state.in_(STATES_BEFORE_CLOSE)
    )
    return select_addresses(Registrant.election_id.in_(election_ids))
