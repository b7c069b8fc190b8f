import secrets
from collections import Counter
from collections.abc import Sequence
from http import HTTPStatus
from uuid import UUID

from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from tallyseal.access.dependencies import Actor
from tallyseal.audit.chain import append_audit_entry
from tallyseal.core.database import get_database_time
from tallyseal.core.errors import (
    ApiError,
    FieldError,
    FieldErrorCode,
    InvalidInputError,
    NotFoundError,
)
from tallyseal.core.links import build_poll_url
from tallyseal.core.paging import Page, PageRequest, fetch_page
from tallyseal.core.rate_limits import RateLimit
from tallyseal.live.events import EventKind, publish_event
from tallyseal.polls.audit_actions import PollAction
from tallyseal.polls.errors import PollError
from tallyseal.polls.models import Poll, PollVote
from tallyseal.polls.schemas import (
    LATEST_CLOSE_TIME,
    PollInput,
    PollOption,
    PollView,
    PollVoteInput,
)

_SLUG_BYTE_COUNT = 6
# Allows for many respondents behind one NAT address.
_VOTE_RATE_LIMIT = RateLimit("poll_vote", "1000 per 10 minutes", is_per_ip=True)


def create_poll(session: Session, actor: Actor, poll_input: PollInput) -> PollView:
    _validate_poll(session, poll_input)
    poll = Poll(
        organisation=actor.organisation,
        slug=secrets.token_hex(_SLUG_BYTE_COUNT),
        question=poll_input.question,
        options=poll_input.options,
        closes_at=poll_input.closes_at,
    )
    session.add(poll)
    session.flush()
    _record_change(session, actor, PollAction.CREATED, poll)
    return _build_views(session, [poll])[0]


def list_polls(session: Session, actor: Actor, paging: PageRequest) -> Page[PollView]:
    page = fetch_page(
        session,
        select(Poll).filter_by(organisation_id=actor.organisation_id),
        paging,
        order_by=[Poll.created_at, Poll.id],
        build_item=lambda row: row[0],
        descending=True,
    )
    return Page(items=_build_views(session, page.items), next_cursor=page.next_cursor)


def get_poll(session: Session, slug: str) -> PollView:
    return _build_views(session, [_load_poll(session, slug)])[0]


def close_poll(session: Session, actor: Actor, slug: str) -> PollView:
    poll = _lock_own_poll(session, actor, slug)
    _require_open(session, poll)
    poll.closes_at = get_database_time(session)
    _record_change(session, actor, PollAction.CLOSED, poll)
    return _build_views(session, [poll])[0]


def delete_poll(session: Session, actor: Actor, slug: str) -> None:
    poll = _lock_own_poll(session, actor, slug)
    session.delete(poll)
    _record_change(session, actor, PollAction.DELETED, poll)


def answer_poll(session: Session, slug: str, vote: PollVoteInput, client_ip: str) -> PollView:
    _VOTE_RATE_LIMIT.consume(client_ip)
    poll = _load_poll(session, slug, lock_shared=True)
    _require_open(session, poll)
    if vote.option_index >= len(poll.options):
        error = FieldError(FieldErrorCode.TOO_LARGE, {"limit": len(poll.options) - 1})
        raise InvalidInputError({"optionIndex": error})
    vote_id = session.scalar(
        insert(PollVote)
        .values(poll_id=poll.id, option_index=vote.option_index, device_token=vote.device_token)
        .on_conflict_do_nothing()
        .returning(PollVote.id)
    )
    if vote_id is None:
        raise ApiError(
            HTTPStatus.CONFLICT,
            PollError.POLL_ALREADY_ANSWERED,
            "This deviceToken has already answered the poll",
        )
    publish_event(session, poll.organisation_id, EventKind.POLL_CHANGED)
    return _build_views(session, [poll])[0]


def _validate_poll(session: Session, poll_input: PollInput) -> None:
    labels = [label.casefold() for label in poll_input.options]
    errors = {
        f"options.{index}": FieldError(PollError.POLL_OPTION_REPEATED)
        for index, label in enumerate(labels)
        if label in labels[:index]
    }
    if poll_input.closes_at <= get_database_time(session):
        errors["closesAt"] = FieldError(PollError.POLL_CLOSE_TIME_PASSED)
    elif poll_input.closes_at > LATEST_CLOSE_TIME:
        errors["closesAt"] = FieldError(FieldErrorCode.INVALID_VALUE)
    if errors:
        raise InvalidInputError(errors)


def _load_poll(session: Session, slug: str, *, lock_shared: bool = False) -> Poll:
    statement = select(Poll).filter_by(slug=slug)
    # The shared lock keeps a vote from being stored after the poll was closed or deleted.
    poll = session.scalar(
        statement.with_for_update(read=True, of=Poll) if lock_shared else statement
    )
    if poll is None:
        raise NotFoundError("Poll")
    return poll


def _lock_own_poll(session: Session, actor: Actor, slug: str) -> Poll:
    statement = select(Poll).filter_by(slug=slug, organisation_id=actor.organisation_id)
    poll = session.scalar(statement.with_for_update(of=Poll))
    if poll is None:
        raise NotFoundError("Poll")
    return poll


def _require_open(session: Session, poll: Poll) -> None:
    if poll.closes_at <= get_database_time(session):
        raise ApiError(HTTPStatus.CONFLICT, PollError.POLL_CLOSED, "The poll is closed")


def _record_change(session: Session, actor: Actor, action: PollAction, poll: Poll) -> None:
    append_audit_entry(session, actor, action, {"pollId": poll.id})
    publish_event(session, actor.organisation_id, EventKind.POLL_CHANGED)


def _count_votes(session: Session, polls: Sequence[Poll]) -> Counter[tuple[UUID, int]]:
    """Return the number of votes by poll id and option index."""
    rows = session.execute(
        select(PollVote.poll_id, PollVote.option_index, func.count())
        .where(PollVote.poll_id.in_([poll.id for poll in polls]))
        .group_by(PollVote.poll_id, PollVote.option_index)
    )
    return Counter({(poll_id, index): count for poll_id, index, count in rows})


def _build_views(session: Session, polls: Sequence[Poll]) -> list[PollView]:
    vote_counts = _count_votes(session, polls)
    now = get_database_time(session)

    def build_view(poll: Poll) -> PollView:
        options = [
            PollOption(label=label, vote_count=vote_counts[poll.id, index])
            for index, label in enumerate(poll.options)
        ]
        return PollView(
            slug=poll.slug,
            url=build_poll_url(poll.slug),
            organisation_name=poll.organisation.name,
            question=poll.question,
            options=options,
            vote_count=sum(option.vote_count for option in options),
            closes_at=poll.closes_at,
            is_open=now < poll.closes_at,
        )

    return [build_view(poll) for poll in polls]
