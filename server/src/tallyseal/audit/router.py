from typing import Annotated

from fastapi import APIRouter, Query

from tallyseal.access.dependencies import OrganiserOrObserver
from tallyseal.audit.entries import generate_export_rows, list_entries
from tallyseal.audit.schemas import AuditEntryDetails, ChainHead, ChainVerification
from tallyseal.audit.verification import verify_chain
from tallyseal.core.csv_export import CsvResponse
from tallyseal.core.database import DatabaseSession
from tallyseal.core.paging import Page, Paging

MAX_SEQ = 2**31 - 1

router = APIRouter(prefix="/audit", tags=["audit"])


@router.get("")
def list_audit_entries(
    session: DatabaseSession,
    actor: OrganiserOrObserver,
    paging: Paging,
    max_seq: Annotated[int, Query(alias="maxSeq", ge=1, le=MAX_SEQ)] = MAX_SEQ,
) -> Page[AuditEntryDetails]:
    """List the entries up to `maxSeq`, newest first."""
    return list_entries(session, actor, paging, max_seq)


@router.get("/verify")
def verify_audit_chain(
    session: DatabaseSession,
    actor: OrganiserOrObserver,
    known_seq: Annotated[int | None, Query(alias="knownSeq", ge=1)] = None,
    known_hash: Annotated[str, Query(alias="knownHash", max_length=64)] = "",
) -> ChainVerification:
    """Recompute the chain. `knownSeq` and `knownHash` give the last head that was verified."""
    known_head = ChainHead(seq=known_seq, hash=known_hash) if known_seq else None
    return verify_chain(session, actor.organisation_id, known_head)


@router.get("/export", response_class=CsvResponse)
def export_audit_chain(actor: OrganiserOrObserver) -> CsvResponse:
    return CsvResponse("audit-chain.csv", generate_export_rows(actor.organisation_id))
