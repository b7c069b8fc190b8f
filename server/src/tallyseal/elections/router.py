from uuid import UUID

from fastapi import APIRouter

from tallyseal.access.dependencies import Organiser
from tallyseal.core.database import DatabaseSession
from tallyseal.elections.dependencies import ReadableElection
from tallyseal.elections.drafts import build_saved_draft, store_draft
from tallyseal.elections.schemas import DraftUpdate, SavedDraft

router = APIRouter(prefix="/elections/{election_id}", tags=["elections"])


@router.get("/draft")
def get_draft(election: ReadableElection) -> SavedDraft:
    """Return the editor's document. After Publish it is frozen, and still readable."""
    return build_saved_draft(election)


@router.put("/draft")
def save_draft(
    session: DatabaseSession, actor: Organiser, election_id: UUID, update: DraftUpdate
) -> SavedDraft:
    """Create or replace a draft. It need not be complete: Publish validates it."""
    return build_saved_draft(store_draft(session, actor, election_id, update))
