from typing import Any

from sqlalchemy import (
    BigInteger,
    ColumnElement,
    Label,
    SQLColumnExpression,
    case,
    cast,
    extract,
    func,
    select,
)
from sqlalchemy.orm import Session

from tallyseal.access.dependencies import Actor
from tallyseal.access.models import Role
from tallyseal.console.schemas import ConsoleBadges, ElectionOverview, ElectionSummary
from tallyseal.core.paging import Page, PageRequest, fetch_page
from tallyseal.elections.models import Election, ElectionState, Office
from tallyseal.notices.models import NEEDS_ATTENTION, Notice
from tallyseal.participation.models import Participation
from tallyseal.protocol.configuration import SealedQuorum
from tallyseal.protocol.outcome import compute_required_ballot_count
from tallyseal.registration.models import Registrant, RegistrantStatus
from tallyseal.registration.notices import IS_ON_ROLL
from tallyseal.write_ins.models import WriteIn, WriteInStatus

_GROUP_ORDER = (
    ElectionState.OPEN,
    ElectionState.CLOSED,
    ElectionState.PUBLISHED,
    ElectionState.DRAFT,
    ElectionState.TALLIED,
    ElectionState.CERTIFIED,
    ElectionState.CANCELLED,
)


def _count_rows(
    name: str, election_id: SQLColumnExpression[Any], *conditions: ColumnElement[bool]
) -> Label[int]:
    """Build a subquery that counts rows of the enclosing query's election."""
    count = select(func.count()).where(election_id == Election.id, *conditions)
    return count.correlate(Election).scalar_subquery().label(name)


def _build_sort_key() -> list[SQLColumnExpression[Any]]:
    """Order by state; then the nearest deadline first, or else the most recent first."""
    group_index = case(
        {state.value: index for index, state in enumerate(_GROUP_ORDER)}, value=Election.state
    )
    seconds = case(
        (Election.state == ElectionState.OPEN, extract("epoch", Election.closes_at)),
        (Election.state == ElectionState.PUBLISHED, extract("epoch", Election.opens_at)),
        (Election.state == ElectionState.DRAFT, -extract("epoch", Election.edited_at)),
        else_=-extract("epoch", Election.closes_at),
    )
    return [group_index, cast(seconds * 1000, BigInteger), Election.id]


_IS_BEFORE_CLOSE = Election.state.in_([ElectionState.PUBLISHED, ElectionState.OPEN])
_BADGE_COLUMNS = (
    _count_rows(
        "pending_registration_count",
        Registrant.election_id,
        Registrant.status == RegistrantStatus.PENDING,
        _IS_BEFORE_CLOSE,
    ),
    _count_rows(
        "pending_write_in_count",
        WriteIn.election_id,
        WriteIn.status == WriteInStatus.PENDING,
        _IS_BEFORE_CLOSE,
    ),
    _count_rows("undelivered_count", Notice.election_id, NEEDS_ATTENTION),
)
_SELECT_SUMMARY = select(
    Election.id,
    Election.revision,
    Election.title,
    Election.state.label("state"),
    Election.time_zone,
    Election.opens_at,
    Election.closes_at,
    Election.edited_at,
    Election.cancelled_at,
    _count_rows("office_count", Office.election_id, Office.motion.is_(None)),
    _count_rows("motion_count", Office.election_id, Office.motion.is_not(None)),
    _count_rows("voter_count", Registrant.election_id, IS_ON_ROLL),
    func.coalesce(Participation.ballot_count, 0).label("ballot_count"),
    *_BADGE_COLUMNS,
).outerjoin_from(Election, Participation)


def list_summaries(session: Session, actor: Actor, paging: PageRequest) -> Page[ElectionSummary]:
    statement = _SELECT_SUMMARY.where(Election.organisation_id == actor.organisation_id)
    if actor.role is Role.OBSERVER:
        statement = statement.where(Election.published_at.is_not(None))
    return fetch_page(
        session,
        statement,
        paging,
        order_by=_build_sort_key(),
        build_item=ElectionSummary.model_validate,
    )


def count_badges(session: Session, actor: Actor) -> ConsoleBadges:
    counts = (
        select(*_BADGE_COLUMNS)
        .select_from(Election)
        .filter_by(organisation_id=actor.organisation_id)
        .subquery()
    )
    totals = select(*(func.coalesce(func.sum(column), 0).label(column.name) for column in counts.c))
    return ConsoleBadges.model_validate(session.execute(totals).one())


def build_overview(session: Session, election: Election) -> ElectionOverview:
    statement = _SELECT_SUMMARY.add_columns(
        func.clock_timestamp().label("server_time"),
        Election.created_at,
        Election.published_at,
        Election.tallied_at,
        Election.certified_at,
        Election.allow_write_ins,
        Election.allow_self_registration,
        Election.board_threshold,
        Election.board_size,
        Election.config_seal,
    )
    row = session.execute(statement.where(Election.id == election.id)).one()
    required_ballot_count = None
    if election.quorum is not None:
        quorum = SealedQuorum(**election.quorum)
        required_ballot_count = compute_required_ballot_count(quorum, row.voter_count)
    return ElectionOverview(**row._asdict(), required_ballot_count=required_ballot_count)
