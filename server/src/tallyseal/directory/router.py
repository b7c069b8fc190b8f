from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter, UploadFile

from tallyseal.access.dependencies import Organiser, get_scoped
from tallyseal.core.body_limit import MEGABYTE
from tallyseal.core.csv_export import CsvResponse
from tallyseal.core.database import DatabaseSession
from tallyseal.core.paging import Paging, Search
from tallyseal.directory import export, filters, listing, service
from tallyseal.directory.imports import service as imports
from tallyseal.directory.imports.schemas import (
    ImportCounts,
    ImportOptions,
    ImportPreview,
    TextEncoding,
)
from tallyseal.directory.models import Member
from tallyseal.directory.schemas import (
    ColumnValue,
    CustomColumns,
    Label,
    MemberDetails,
    MemberInput,
    MemberPage,
)

MAX_UPLOAD_SIZE = 50 * MEGABYTE

router = APIRouter(tags=["directory"])


@router.get("/members")
def list_members(
    session: DatabaseSession, actor: Organiser, paging: Paging, search: Search = ""
) -> MemberPage:
    return listing.fetch_member_page(session, actor.organisation_id, search, paging)


@router.post("/members", status_code=HTTPStatus.CREATED)
def create_member(session: DatabaseSession, actor: Organiser, body: MemberInput) -> MemberDetails:
    return MemberDetails.model_validate(service.create_member(session, actor, body))


@router.get("/members/{member_id}")
def get_member(session: DatabaseSession, actor: Organiser, member_id: UUID) -> MemberDetails:
    return MemberDetails.model_validate(get_scoped(session, actor, Member, member_id))


@router.put("/members/{member_id}")
def update_member(
    session: DatabaseSession, actor: Organiser, member_id: UUID, body: MemberInput
) -> MemberDetails:
    return MemberDetails.model_validate(service.update_member(session, actor, member_id, body))


@router.delete("/members/{member_id}", status_code=HTTPStatus.NO_CONTENT)
def delete_member(session: DatabaseSession, actor: Organiser, member_id: UUID) -> None:
    service.delete_member(session, actor, member_id)


@router.get("/directory/custom-columns")
def list_custom_columns(session: DatabaseSession, actor: Organiser) -> CustomColumns:
    return CustomColumns(labels=listing.list_custom_labels(session, actor.organisation_id))


@router.get("/directory/custom-values")
def list_custom_values(
    session: DatabaseSession, actor: Organiser, label: Label
) -> list[ColumnValue]:
    return filters.list_frequent_values(session, actor.organisation, label)


@router.get("/directory/export", response_class=CsvResponse)
def export_members(session: DatabaseSession, actor: Organiser) -> CsvResponse:
    return export.build_export(session, actor)


@router.post("/directory/imports", status_code=HTTPStatus.CREATED, max_body_size=MAX_UPLOAD_SIZE)
def upload_member_file(
    session: DatabaseSession,
    actor: Organiser,
    file: UploadFile,
    encoding: TextEncoding | None = None,
) -> ImportPreview:
    """Store a CSV file and preview it. The columns are detected, and `encoding` if unset."""
    return imports.create_import(session, actor, file.file.read(), encoding)


@router.post("/directory/imports/{import_id}/preview")
def preview_member_import(
    session: DatabaseSession, actor: Organiser, import_id: UUID, body: ImportOptions
) -> ImportPreview:
    return imports.preview_import(session, actor, import_id, body)


@router.post("/directory/imports/{import_id}/confirmation")
def confirm_member_import(
    session: DatabaseSession, actor: Organiser, import_id: UUID, body: ImportOptions
) -> ImportCounts:
    """Import the valid rows. A repeated request changes nothing and returns the same counts."""
    return imports.confirm_import(session, actor, import_id, body)
