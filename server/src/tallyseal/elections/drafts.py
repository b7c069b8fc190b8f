"""Saves a draft as one document, with optimistic concurrency on its revision."""

from collections.abc import Sequence
from http import HTTPStatus
from typing import Any
from uuid import UUID

from sqlalchemy import delete, insert, select
from sqlalchemy.dialects import postgresql
from sqlalchemy.exc import IntegrityError
from sqlalchemy.orm import Session

from tallyseal.access.dependencies import Actor, get_scoped
from tallyseal.audit.chain import append_audit_entry
from tallyseal.core.database import get_database_time
from tallyseal.core.errors import ApiError, FieldError, FieldErrorCode, InvalidInputError
from tallyseal.core.models import Base
from tallyseal.core.schemas import RequestSchema
from tallyseal.elections.audit_actions import ElectionAction
from tallyseal.elections.errors import ElectionError
from tallyseal.elections.local_time import resolve_local_time
from tallyseal.elections.models import Candidate, Election, Office, RegistrationField
from tallyseal.elections.schemas import DraftUpdate, ElectionDraft, SavedDraft
from tallyseal.live.events import EventKind, publish_event
from tallyseal.photos.models import Photo


def read_draft(election: Election) -> ElectionDraft:
    return ElectionDraft.model_validate(election, from_attributes=True)


def build_saved_draft(election: Election) -> SavedDraft:
    return SavedDraft(
        id=election.id,
        state=election.state,
        revision=election.revision,
        edited_at=election.edited_at,
        draft=read_draft(election),
    )


def require_draft(election: Election) -> None:
    if election.published_at is not None:
        raise ApiError(
            HTTPStatus.CONFLICT, ElectionError.ELECTION_FROZEN, "The election is already published"
        )


def require_revision(election: Election, expected_revision: int) -> None:
    if election.revision != expected_revision:
        raise ApiError(
            HTTPStatus.CONFLICT,
            ElectionError.DRAFT_CONFLICT,
            f"The draft is at revision {election.revision}, not {expected_revision}",
            {"revision": election.revision},
        )


def record_election_change(
    session: Session, actor: Actor, election: Election, action: ElectionAction, **details: object
) -> None:
    """Audit `action` and tell the organisation's open apps. `details` has camelCase keys."""
    append_audit_entry(session, actor, action, {"electionId": election.id, **details})
    publish_event(session, actor.organisation_id, EventKind.ELECTION_CHANGED, election.id)


def store_draft(session: Session, actor: Actor, election_id: UUID, update: DraftUpdate) -> Election:
    """Create or replace the draft. Content equal to the stored one succeeds without a change."""
    is_new = update.base_revision == 0 and _insert_election(session, actor, election_id)
    election = get_scoped(session, actor, Election, election_id, for_update=True)
    if not is_new:
        # This makes a retry after a lost reply idempotent.
        if read_draft(election) == update.draft:
            return election
        require_draft(election)
        require_revision(election, update.base_revision)
        election.revision += 1
    _require_stored_photos(session, update.draft)
    _write_columns(election, update.draft)
    election.edited_at = get_database_time(session)
    _replace_rows(session, election, update.draft)
    action = ElectionAction.CREATED if is_new else ElectionAction.EDITED
    record_election_change(session, actor, election, action, revision=election.revision)
    return election


def _insert_election(session: Session, actor: Actor, election_id: UUID) -> bool:
    """Insert an empty election, and return False if `election_id` exists already."""
    statement = (
        postgresql.insert(Election)
        .values(id=election_id, organisation_id=actor.organisation_id, title="", time_zone="UTC")
        .on_conflict_do_nothing()
        .returning(Election.id)
    )
    return session.scalar(statement) is not None


def _require_stored_photos(session: Session, draft: ElectionDraft) -> None:
    """Raise `photo_missing` with the name of the first candidate whose photo is not stored."""
    names_by_hash = {
        candidate.photo_hash: candidate.name
        for office in draft.offices
        for candidate in office.candidates
        if candidate.photo_hash is not None
    }
    stored_hashes = set(session.scalars(select(Photo.hash).where(Photo.hash.in_(names_by_hash))))
    for photo_hash, name in names_by_hash.items():
        if photo_hash not in stored_hashes:
            raise ApiError(
                HTTPStatus.UNPROCESSABLE_ENTITY,
                ElectionError.PHOTO_MISSING,
                f"No photo has the hash {photo_hash}",
                {"name": name},
            )


def _write_columns(election: Election, draft: ElectionDraft) -> None:
    columns = draft.model_dump(by_alias=False, exclude={"offices", "registration_fields"})
    for name, value in columns.items():
        setattr(election, name, value)
    election.opens_at = resolve_local_time(draft.local_opens_at, draft.time_zone)
    election.closes_at = resolve_local_time(draft.local_closes_at, draft.time_zone)


def _replace_rows(session: Session, election: Election, draft: ElectionDraft) -> None:
    offices = _build_rows(draft.offices, election_id=election.id)
    fields = _build_rows(draft.registration_fields, election_id=election.id)
    candidates = [
        row
        for office in draft.offices
        for row in _build_rows(office.candidates, office_id=office.id)
    ]
    session.execute(delete(Office).filter_by(election_id=election.id))
    session.execute(delete(RegistrationField).filter_by(election_id=election.id))
    _insert_rows(session, Office, offices, "draft.offices")
    _insert_rows(session, Candidate, candidates, "draft.offices")
    _insert_rows(session, RegistrationField, fields, "draft.registrationFields")
    session.flush()
    session.expire_all()


def _build_rows(items: Sequence[RequestSchema], **parent_key: UUID) -> list[dict[str, Any]]:
    return [
        {**item.model_dump(by_alias=False, exclude={"candidates"}), **parent_key, "position": index}
        for index, item in enumerate(items)
    ]


def _insert_rows(
    session: Session, model: type[Base], rows: list[dict[str, Any]], path: str
) -> None:
    if not rows:
        return
    try:
        session.execute(insert(model).execution_options(render_nulls=True), rows)
    except IntegrityError as error:
        # An id that is in use already.
        raise InvalidInputError({path: FieldError(FieldErrorCode.INVALID_VALUE)}) from error
