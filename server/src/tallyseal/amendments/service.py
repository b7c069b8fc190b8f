"""Each function takes an election that the caller has locked."""

from datetime import datetime, timedelta
from http import HTTPStatus

from sqlalchemy.orm import Session

from tallyseal.access.dependencies import Actor
from tallyseal.amendments.candidates import describe_amendments
from tallyseal.amendments.errors import AmendmentError
from tallyseal.amendments.schemas import ExtensionRequest, WithdrawalRequest
from tallyseal.core.database import get_database_time
from tallyseal.core.errors import ApiError, FieldError, InvalidInputError
from tallyseal.elections.audit_actions import ElectionAction
from tallyseal.elections.drafts import record_election_change
from tallyseal.elections.errors import ElectionError
from tallyseal.elections.local_time import resolve_local_time
from tallyseal.elections.models import Amendment, AmendmentKind, Election, ElectionState
from tallyseal.notices.models import NoticeKind
from tallyseal.participation.service import require_not_closed
from tallyseal.registration.notices import queue_roll_notices
from tallyseal.results.cancellation import discard_count
from tallyseal.results.decryption import list_submitted_account_ids

# Counted from the close. After it, a board that is short of its threshold may have lost its shares.
DECRYPTION_TIMEOUT = timedelta(days=30)

_AMENDABLE_STATES = (ElectionState.PUBLISHED, ElectionState.OPEN, ElectionState.CLOSED)
_AUDIT_ACTIONS = {
    AmendmentKind.EXTENSION: ElectionAction.EXTENDED,
    AmendmentKind.WITHDRAWAL: ElectionAction.CANDIDATE_WITHDRAWN,
    AmendmentKind.CANCELLATION: ElectionAction.CANCELLED,
}


def apply_extension(
    session: Session, actor: Actor, election: Election, request: ExtensionRequest
) -> None:
    if election.state is not ElectionState.OPEN or election.closes_at is None:
        raise ApiError(
            HTTPStatus.CONFLICT,
            AmendmentError.EXTENSION_NEEDS_OPEN_VOTING,
            f"Only an open election can be extended; this one is {election.state}",
        )
    now = _get_time_before_close(session, election)
    closes_at = resolve_local_time(request.local_closes_at, election.time_zone)
    if closes_at is None:
        raise InvalidInputError({"localClosesAt": FieldError(ElectionError.TIME_DOES_NOT_EXIST)})
    if closes_at <= election.closes_at:
        raise InvalidInputError({"localClosesAt": FieldError(AmendmentError.EXTENSION_NOT_LATER)})
    election.closes_at = closes_at
    amendment = Amendment(
        kind=AmendmentKind.EXTENSION, reason=request.reason, amended_at=now, closes_at=closes_at
    )
    _record_amendment(session, actor, election, amendment)


def apply_withdrawal(
    session: Session, actor: Actor, election: Election, request: WithdrawalRequest
) -> None:
    """Refused from the close on, when the ballots are public and the totals may be known."""
    _require_amendable(election)
    if election.state is ElectionState.CLOSED:
        raise ApiError(
            HTTPStatus.CONFLICT,
            AmendmentError.WITHDRAWAL_AFTER_CLOSE,
            "A candidate cannot be withdrawn after the close time",
        )
    now = _get_time_before_close(session, election)
    if not any(
        (candidate.office_id, candidate.option_id) == (request.office_id, request.option_id)
        for candidate in describe_amendments(session, election).standing_candidates
    ):
        raise ApiError(
            HTTPStatus.CONFLICT,
            AmendmentError.CANDIDATE_NOT_STANDING,
            f"Option {request.option_id} is no standing candidate of office {request.office_id}",
        )
    amendment = Amendment(
        kind=AmendmentKind.WITHDRAWAL, amended_at=now, **request.model_dump(by_alias=False)
    )
    _record_amendment(session, actor, election, amendment)


def apply_cancellation(session: Session, actor: Actor, election: Election, reason: str) -> None:
    _require_amendable(election)
    now = get_database_time(session)
    _require_no_decryption_in_progress(session, election, now)
    election.cancelled_at = now
    discard_count(session, election)
    amendment = Amendment(kind=AmendmentKind.CANCELLATION, reason=reason, amended_at=now)
    _record_amendment(session, actor, election, amendment)


def _require_amendable(election: Election) -> None:
    if election.state not in _AMENDABLE_STATES:
        raise ApiError(
            HTTPStatus.CONFLICT,
            AmendmentError.NOT_AMENDABLE,
            f"An election in the state {election.state} cannot be amended",
        )


def _get_time_before_close(session: Session, election: Election) -> datetime:
    """Return the current time, or raise unless it precedes the close time, as verifiers require."""
    now = get_database_time(session)
    require_not_closed(session, election.id)
    return now


def _require_no_decryption_in_progress(session: Session, election: Election, now: datetime) -> None:
    """Raise from the first partial decryption until DECRYPTION_TIMEOUT.

    Each stored partial decryption lowers the number of members who could compute the totals in
    private, and then have an unwelcome result cancelled.
    """
    if election.closes_at is None or not list_submitted_account_ids(session, election.id):
        return
    if now < election.closes_at + DECRYPTION_TIMEOUT:
        raise ApiError(
            HTTPStatus.CONFLICT,
            AmendmentError.CANCELLATION_DURING_DECRYPTION,
            f"A partial decryption is stored and {DECRYPTION_TIMEOUT.days} days have not passed",
            {"dayCount": DECRYPTION_TIMEOUT.days},
        )


def _record_amendment(
    session: Session, actor: Actor, election: Election, amendment: Amendment
) -> None:
    amendment.position = len(election.amendments)
    election.amendments.append(amendment)
    session.flush()
    queue_roll_notices(session, election, NoticeKind.AMENDMENT, {"position": amendment.position})
    action = _AUDIT_ACTIONS[amendment.kind]
    record_election_change(session, actor, election, action, amendmentId=amendment.id)
