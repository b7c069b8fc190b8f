"""Voter routes. Credentials and receipt hashes travel in bodies, never in a path or a query."""

from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter, Request

from tallyseal.core.database import DatabaseSession, run_transaction
from tallyseal.core.rate_limits import ClientIp
from tallyseal.voting import service
from tallyseal.voting.ballot_store import is_receipt_stored
from tallyseal.voting.schemas import (
    BallotReceipt,
    BallotSubmission,
    CredentialLookup,
    ReceiptLookup,
    ReceiptStatus,
    VoterElection,
)

router = APIRouter(tags=["voting"])


@router.post("/credentials/lookup")
def look_up_credential(
    session: DatabaseSession, lookup: CredentialLookup, client_ip: ClientIp
) -> VoterElection:
    """Return the election of a credential, in whatever state it is."""
    return service.look_up_credential(session, lookup.credential, client_ip)


@router.post("/elections/{election_id}/ballots", status_code=HTTPStatus.CREATED)
async def cast_ballot(
    request: Request, election_id: UUID, submission: BallotSubmission, client_ip: ClientIp
) -> BallotReceipt:
    receipt_hash = await run_transaction(
        request, lambda session: service.cast_ballot(session, election_id, submission, client_ip)
    )
    return BallotReceipt(receipt_hash=receipt_hash)


@router.post("/elections/{election_id}/receipts/lookup")
def look_up_receipt(
    session: DatabaseSession, election_id: UUID, lookup: ReceiptLookup
) -> ReceiptStatus:
    """Tell a device that lost the reply to its cast whether the ballot is stored."""
    return ReceiptStatus(stored=is_receipt_stored(session, election_id, lookup.receipt_hash))
