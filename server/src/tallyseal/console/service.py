from typing import Any

from sqlalchemy import (
    BigInteger,
    ColumnElement,
    Label,
    Row,
    Select,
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
from tallyseal.elections.models import (
    PUBLISHED_STATES_BEFORE_CLOSE,
    Election,
    ElectionState,
    Office,
)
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


def _count_offices(name: str, condition: ColumnElement[bool]) -> Label[int]:
    count = select(func.count()).where(Office.election_id == Election.id, condition)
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


_IS_BEFORE_CLOSE = Election.state.in_(PUBLISHED_STATES_BEFORE_CLOSE)
# By reply field: the column that names a row's election, and which rows count.
_BADGE_COUNTS = {
    "pending_registration_count": (
        Registrant.election_id,
        (Registrant.status == RegistrantStatus.PENDING) & _IS_BEFORE_CLOSE,
    ),
    "pending_write_in_count": (
        WriteIn.election_id,
        (WriteIn.status == WriteInStatus.PENDING) & _IS_BEFORE_CLOSE,
    ),
    "undelivered_count": (Notice.election_id, NEEDS_ATTENTION),
}
_SUMMARY_COUNTS = {"voter_count": (Registrant.election_id, IS_ON_ROLL), **_BADGE_COUNTS}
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
    Election.quorum,
    _count_offices("office_count", Office.motion.is_(None)),
    _count_offices("motion_count", Office.motion.is_not(None)),
    func.coalesce(Participation.ballot_count, 0).label("ballot_count"),
).outerjoin_from(Election, Participation)


def _select_summaries(scope: ColumnElement[bool]) -> Select[*tuple[Any, ...]]:
    """Select the elections in `scope`, reading each counted table once.

    With a subquery per election, PostgreSQL scans the whole table for each of them whenever one
    large election holds most of its rows.
    """
    statement: Select[*tuple[Any, ...]] = _SELECT_SUMMARY.where(scope)
    for name, (election_id, condition) in _SUMMARY_COUNTS.items():
        counts = (
            select(election_id, func.count().label("row_count"))
            .where(election_id == Election.id, scope, condition)
            .group_by(election_id)
            .cte()
            .prefix_with("MATERIALIZED")
        )
        statement = statement.outerjoin_from(
            Election, counts, counts.c.election_id == Election.id
        ).add_columns(func.coalesce(counts.c.row_count, 0).label(name))
    return statement


def _build_reply_fields(row: Row[*tuple[Any, ...]]) -> dict[str, Any]:
    """Return the columns of a `_select_summaries` row, and its `required_ballot_count`."""
    required_ballot_count = None
    if row.quorum is not None:
        quorum = SealedQuorum(**row.quorum)
        required_ballot_count = compute_required_ballot_count(quorum, row.voter_count)
    return {**row._asdict(), "required_ballot_count": required_ballot_count}


def list_summaries(session: Session, actor: Actor, paging: PageRequest) -> Page[ElectionSummary]:
    statement = _select_summaries(Election.organisation_id == actor.organisation_id)
    if actor.role is Role.OBSERVER:
        statement = statement.where(Election.published_at.is_not(None))
    return fetch_page(
        session,
        statement,
        paging,
        order_by=_build_sort_key(),
        build_item=lambda row: ElectionSummary(**_build_reply_fields(row)),
    )


def count_badges(session: Session, actor: Actor) -> ConsoleBadges:
    scope = Election.organisation_id == actor.organisation_id
    totals = [
        select(func.count()).where(election_id == Election.id, scope, condition).label(name)
        for name, (election_id, condition) in _BADGE_COUNTS.items()
    ]
    return ConsoleBadges.model_validate(session.execute(select(*totals)).one())


def build_overview(session: Session, election: Election) -> ElectionOverview:
    statement = _select_summaries(Election.id == election.id).add_columns(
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
    return ElectionOverview(**_build_reply_fields(session.execute(statement).one()))
