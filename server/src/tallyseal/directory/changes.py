"""The lock, limits and records that every change of a directory shares."""

from collections.abc import Iterable, Mapping
from http import HTTPStatus
from uuid import UUID

from sqlalchemy.orm import Session

from tallyseal.access.dependencies import Actor
from tallyseal.audit.chain import append_audit_entry
from tallyseal.core.database import acquire_advisory_lock
from tallyseal.core.errors import ApiError
from tallyseal.directory.audit_actions import DirectoryAction
from tallyseal.directory.errors import DirectoryError
from tallyseal.directory.listing import list_custom_labels
from tallyseal.directory.schemas import MAX_CUSTOM_COLUMN_COUNT, MAX_MEMBER_COUNT
from tallyseal.live.events import EventKind, publish_event


def lock_directory(session: Session, organisation_id: UUID) -> None:
    """Exclude other changes of this directory until commit. Reads are not delayed."""
    acquire_advisory_lock(session, f"directory:{organisation_id}")


def require_capacity(member_count: int) -> None:
    if member_count > MAX_MEMBER_COUNT:
        raise ApiError(
            HTTPStatus.CONFLICT,
            DirectoryError.DIRECTORY_FULL,
            f"A directory has at most {MAX_MEMBER_COUNT} members",
            {"limit": MAX_MEMBER_COUNT},
        )


def resolve_custom_labels(
    session: Session, organisation_id: UUID, labels: Iterable[str]
) -> dict[str, str]:
    """Map each of `labels` to the directory's spelling of it. Raise past the column limit."""
    spellings = {label.casefold(): label for label in list_custom_labels(session, organisation_id)}
    resolved_labels = {label: spellings.setdefault(label.casefold(), label) for label in labels}
    if len(spellings) > MAX_CUSTOM_COLUMN_COUNT:
        raise ApiError(
            HTTPStatus.CONFLICT,
            DirectoryError.TOO_MANY_CUSTOM_COLUMNS,
            f"A directory has at most {MAX_CUSTOM_COLUMN_COUNT} custom columns",
            {"limit": MAX_CUSTOM_COLUMN_COUNT},
        )
    return resolved_labels


def record_change(
    session: Session, actor: Actor, action: DirectoryAction, details: Mapping[str, object]
) -> None:
    append_audit_entry(session, actor, action, details)
    publish_event(session, actor.organisation_id, EventKind.DIRECTORY_CHANGED)
