"""Who voted. The list exists only after close, and only in name order."""

from collections.abc import Iterator, Sequence
from uuid import UUID

from sqlalchemy import Select, select
from sqlalchemy.orm import Session

from tallyseal.core.database import open_session
from tallyseal.core.inputs import Locale
from tallyseal.core.paging import Page, PageRequest, fetch_page
from tallyseal.core.search import build_word_search
from tallyseal.core.translation import translate
from tallyseal.elections.models import Election
from tallyseal.participation.bitmap import read_voted_bits
from tallyseal.registration.models import Registrant
from tallyseal.reports.schemas import Participant
from tallyseal.results.stored_record import get_record

ParticipantQuery = Select[UUID, str, str]

# The database's own collation may be C, which sorts "Łukasz" after "Zoë".
_NAME_ORDER = (Registrant.name.collate("und-x-icu"), Registrant.email)
_FETCH_SIZE = 2000


def select_participants(session: Session, election: Election) -> ParticipantQuery:
    """Raise `record_not_published` until the ballots are shuffled."""
    get_record(session, election)
    has_voted = read_voted_bits(session, election.id).build_condition(Registrant.roll_index)
    return select(Registrant.id, Registrant.name, Registrant.email).where(
        Registrant.election_id == election.id, has_voted
    )


def list_participants(
    session: Session, election: Election, search: str, paging: PageRequest
) -> Page[Participant]:
    matches_search = build_word_search(search, Registrant.search_text)
    return fetch_page(
        session,
        select_participants(session, election).where(matches_search),
        paging,
        order_by=_NAME_ORDER,
        build_item=Participant.model_validate,
    )


def generate_participant_rows(query: ParticipantQuery, locale: Locale) -> Iterator[Sequence[str]]:
    yield [translate(locale, "reports.columns.name"), translate(locale, "reports.columns.email")]
    with open_session() as session:
        statement = query.order_by(*_NAME_ORDER).execution_options(yield_per=_FETCH_SIZE)
        for row in session.execute(statement):
            yield [row.name, row.email]
