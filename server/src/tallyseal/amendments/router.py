from http import HTTPStatus

from fastapi import APIRouter

from tallyseal.access.dependencies import Organiser
from tallyseal.amendments.candidates import describe_amendments
from tallyseal.amendments.schemas import (
    AmendmentList,
    CancellationRequest,
    ExtensionRequest,
    WithdrawalRequest,
)
from tallyseal.amendments.service import apply_cancellation, apply_extension, apply_withdrawal
from tallyseal.core.database import DatabaseSession
from tallyseal.elections.dependencies import LockedElection, ReadableElection

router = APIRouter(prefix="/elections/{election_id}/amendments", tags=["amendments"])


@router.get("")
def get_amendments(session: DatabaseSession, election: ReadableElection) -> AmendmentList:
    return describe_amendments(session, election)


@router.post("/extension", status_code=HTTPStatus.NO_CONTENT)
def extend_election(
    session: DatabaseSession, actor: Organiser, election: LockedElection, body: ExtensionRequest
) -> None:
    """Move the close of an open election to a later time, given in the election's time zone."""
    apply_extension(session, actor, election, body)


@router.post("/withdrawal", status_code=HTTPStatus.NO_CONTENT)
def withdraw_candidate(
    session: DatabaseSession, actor: Organiser, election: LockedElection, body: WithdrawalRequest
) -> None:
    """Before the close, keep a candidate from being elected. Ballots for them stay valid."""
    apply_withdrawal(session, actor, election, body)


@router.post("/cancellation", status_code=HTTPStatus.NO_CONTENT)
def cancel_election(
    session: DatabaseSession, actor: Organiser, election: LockedElection, body: CancellationRequest
) -> None:
    """End the election without a result. Its ballots are never decrypted."""
    apply_cancellation(session, actor, election, body.reason)
