from http import HTTPStatus

from sqlalchemy import delete
from sqlalchemy.orm import Session

from tallyseal.access.dependencies import Actor
from tallyseal.board.composition import remove_board
from tallyseal.board.key import find_confirmed_key
from tallyseal.core.database import get_database_time
from tallyseal.core.errors import ApiError
from tallyseal.elections.audit_actions import ElectionAction
from tallyseal.elections.configuration import seal_election
from tallyseal.elections.drafts import (
    read_draft,
    record_election_change,
    require_draft,
    require_revision,
)
from tallyseal.elections.models import Election
from tallyseal.participation.service import create_participation
from tallyseal.publication.errors import PublicationError
from tallyseal.publication.schemas import DraftProblem, PublicationSummary
from tallyseal.publication.validation import build_problem, find_draft_problems
from tallyseal.registration.listing import count_voters
from tallyseal.registration.notices import queue_credential_notices
from tallyseal.results.server_key import create_server_key


def summarise_publication(session: Session, election: Election) -> PublicationSummary:
    require_draft(election)
    now = get_database_time(session)
    problems = list(find_draft_problems(election.id, read_draft(election), now))
    if election.board_size is not None and find_confirmed_key(session, election) is None:
        problems.append(build_problem(election.id, "board", PublicationError.BOARD_KEY_NOT_READY))
    return PublicationSummary(
        revision=election.revision,
        problems=problems,
        opens_at=election.opens_at,
        closes_at=election.closes_at,
        checked_at=now,
        voter_count=count_voters(session, election),
        board_threshold=election.board_threshold,
        board_size=election.board_size,
    )


def publish_draft(session: Session, actor: Actor, election: Election, revision: int) -> None:
    """Seal and freeze `election`, which the caller has locked, if it is still at `revision`."""
    summary = summarise_publication(session, election)
    require_revision(election, revision)
    if summary.problems:
        raise _build_refusal(summary.problems[0])
    key = find_confirmed_key(session, election) or create_server_key(session, election.id)
    seal_election(election, actor.organisation.name, key, summary.checked_at)
    create_participation(session, election.id)
    notice_count = queue_credential_notices(session, election)
    record_election_change(
        session,
        actor,
        election,
        ElectionAction.PUBLISHED,
        configSeal=election.config_seal,
        voterCount=notice_count,
    )


def discard_draft(session: Session, actor: Actor, election: Election) -> None:
    """Delete `election`, which the caller has locked, and revoke its board's open invitations."""
    require_draft(election)
    remove_board(session, actor, election)
    session.execute(delete(Election).where(Election.id == election.id))
    record_election_change(session, actor, election, ElectionAction.DELETED)


def _build_refusal(problem: DraftProblem) -> ApiError:
    if problem.code is PublicationError.OFFICE_NEEDS_CANDIDATES:
        count = problem.params["count"]
        message = f"Office needs at least {count} {'candidate' if count == 1 else 'candidates'}"
    else:
        message = f"The field {problem.field} of {problem.subject_id} is invalid: {problem.code}"
    params = {**problem.params, "subjectId": problem.subject_id, "field": problem.field}
    return ApiError(HTTPStatus.UNPROCESSABLE_ENTITY, problem.code, message, params)
