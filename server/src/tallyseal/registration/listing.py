"""The organiser's view of a roll. It never shows who has voted."""

from typing import Any

from sqlalchemy import func, select
from sqlalchemy.orm import Session

from tallyseal.core.links import build_registration_url
from tallyseal.core.paging import Page, PageRequest, fetch_page
from tallyseal.core.search import build_word_search
from tallyseal.elections.models import Election
from tallyseal.registration.match_hints import find_match_hints
from tallyseal.registration.models import Registrant, RegistrantStatus
from tallyseal.registration.notices import IS_ON_ROLL
from tallyseal.registration.schemas import LabelledAnswer, MatchHint, RegistrantItem, RollSummary


def count_voters(session: Session, election: Election) -> int:
    statement = select(func.count()).where(Registrant.election_id == election.id, IS_ON_ROLL)
    return session.execute(statement).scalar_one()


def build_roll_summary(session: Session, election: Election) -> RollSummary:
    rows = session.execute(
        select(Registrant.status, func.count())
        .filter_by(election_id=election.id)
        .group_by(Registrant.status)
    )
    counts = dict.fromkeys(RegistrantStatus, 0) | dict(rows.all())
    return RollSummary(
        title=election.title,
        state=election.state,
        allow_self_registration=election.allow_self_registration,
        registration_url=build_registration_url(election.id),
        registrant_count=sum(counts.values()),
        pending_count=counts[RegistrantStatus.PENDING],
        approved_count=counts[RegistrantStatus.APPROVED],
        rejected_count=counts[RegistrantStatus.REJECTED],
        removed_count=counts[RegistrantStatus.REMOVED],
    )


def fetch_registrant_page(
    session: Session,
    election: Election,
    status: RegistrantStatus,
    search: str,
    paging: PageRequest,
) -> Page[RegistrantItem]:
    statement = select(Registrant).where(
        Registrant.election_id == election.id,
        Registrant.status == status,
        build_word_search(search, Registrant.search_text),
    )
    page: Page[Any] = fetch_page(
        session, statement, paging, order_by=[Registrant.position], build_item=lambda row: row[0]
    )
    is_approved = status is RegistrantStatus.APPROVED
    hints = [[] for _ in page.items] if is_approved else find_match_hints(session, page.items)
    items = [build_registrant_item(election, *pair) for pair in zip(page.items, hints, strict=True)]
    return Page(items=items, next_cursor=page.next_cursor)


def build_registrant_item(
    election: Election, registrant: Registrant, hints: list[MatchHint]
) -> RegistrantItem:
    return RegistrantItem(
        id=registrant.id,
        name=registrant.name,
        email=registrant.email,
        status=registrant.status,
        answers=[
            LabelledAnswer(label=field.label, value=answer)
            for field in election.registration_fields
            if (answer := registrant.answers.get(str(field.id)))
        ],
        hints=hints,
    )
