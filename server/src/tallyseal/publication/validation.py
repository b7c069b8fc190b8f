"""The rules that a draft must meet to be published."""

from collections.abc import Iterator
from datetime import datetime
from uuid import UUID

from tallyseal.elections.errors import ElectionError
from tallyseal.elections.local_time import resolve_local_time
from tallyseal.elections.models import RegistrationFieldType
from tallyseal.elections.patterns import is_valid_pattern
from tallyseal.elections.schemas import DraftField, DraftOffice, ElectionDraft, Motion
from tallyseal.protocol.configuration import MAX_OPTION_COUNT, MOTION_OPTION_IDS
from tallyseal.protocol.write_ins import normalize_name
from tallyseal.publication.errors import PublicationError
from tallyseal.publication.schemas import DraftProblem, ProblemField

MIN_CHOICE_COUNT = 2

Problems = Iterator[DraftProblem]


def build_problem(
    subject_id: UUID, field: ProblemField, code: PublicationError | ElectionError, **params: int
) -> DraftProblem:
    return DraftProblem(subject_id=subject_id, field=field, code=code, params=params)


def find_draft_problems(election_id: UUID, draft: ElectionDraft, now: datetime) -> Problems:
    """Yield every problem, in the order of the editor's fields."""
    if not draft.title:
        yield build_problem(election_id, "title", PublicationError.TITLE_MISSING)
    yield from _check_times(election_id, draft, now)
    if not draft.offices:
        yield build_problem(election_id, "offices", PublicationError.OFFICE_MISSING)
    if sum(map(_count_options, draft.offices)) > MAX_OPTION_COUNT:
        code = PublicationError.TOO_MANY_OPTIONS
        yield build_problem(election_id, "offices", code, limit=MAX_OPTION_COUNT)
    for office in draft.offices:
        if not office.title:
            yield build_problem(office.id, "title", PublicationError.OFFICE_TITLE_MISSING)
        yield from _check_motion(office, office.motion) if office.motion else _check_office(office)
    for field in draft.registration_fields:
        yield from _check_field(field)
    quorum = draft.quorum
    if quorum and (quorum.value == 0 or (quorum.kind == "percentage" and quorum.value > 100)):
        yield build_problem(election_id, "quorum", PublicationError.QUORUM_INVALID)


def _count_options(office: DraftOffice) -> int:
    return len(MOTION_OPTION_IDS if office.motion else office.candidates)


def _check_times(election_id: UUID, draft: ElectionDraft, now: datetime) -> Problems:
    opens_at = resolve_local_time(draft.local_opens_at, draft.time_zone)
    closes_at = resolve_local_time(draft.local_closes_at, draft.time_zone)
    if draft.local_opens_at is None:
        yield build_problem(election_id, "localOpensAt", PublicationError.OPEN_TIME_MISSING)
    elif opens_at is None:
        yield build_problem(election_id, "localOpensAt", ElectionError.TIME_DOES_NOT_EXIST)

    if draft.local_closes_at is None:
        yield build_problem(election_id, "localClosesAt", PublicationError.CLOSE_TIME_MISSING)
    elif closes_at is None:
        yield build_problem(election_id, "localClosesAt", ElectionError.TIME_DOES_NOT_EXIST)
    elif opens_at is not None and closes_at <= opens_at:
        yield build_problem(election_id, "localClosesAt", PublicationError.CLOSE_NOT_AFTER_OPEN)
    elif closes_at <= now:
        yield build_problem(election_id, "localClosesAt", PublicationError.CLOSE_TIME_PASSED)


def _check_office(office: DraftOffice) -> Problems:
    if len(office.candidates) < office.seats:
        code = PublicationError.OFFICE_NEEDS_CANDIDATES
        yield build_problem(office.id, "candidates", code, count=office.seats)
    seen_names = set()
    for candidate in office.candidates:
        name = normalize_name(candidate.name)
        if not name:
            yield build_problem(candidate.id, "name", PublicationError.CANDIDATE_NAME_MISSING)
        elif name in seen_names:
            yield build_problem(candidate.id, "name", PublicationError.CANDIDATE_NAME_REPEATED)
        seen_names.add(name)


def _check_motion(office: DraftOffice, motion: Motion) -> Problems:
    if not motion.text:
        yield build_problem(office.id, "motionText", PublicationError.MOTION_TEXT_MISSING)
    # "More than all" can never be met.
    max_numerator = motion.denominator - (1 if motion.comparison == "more_than" else 0)
    if not 1 <= motion.numerator <= max_numerator:
        yield build_problem(office.id, "motionRule", PublicationError.MOTION_RULE_INVALID)


def _check_field(field: DraftField) -> Problems:
    if not field.label:
        yield build_problem(field.id, "label", PublicationError.FIELD_LABEL_MISSING)
    if field.pattern is not None and not is_valid_pattern(field.pattern):
        yield build_problem(field.id, "pattern", PublicationError.FIELD_PATTERN_INVALID)
    if field.type is RegistrationFieldType.CHOICE and len(field.choices) < MIN_CHOICE_COUNT:
        yield build_problem(field.id, "choices", PublicationError.FIELD_CHOICES_INVALID)
