"""Upload, preview and confirmation of an import."""

from collections.abc import Iterator, Sequence
from heapq import nsmallest
from itertools import islice, starmap
from uuid import UUID, uuid4

from sqlalchemy import delete, select
from sqlalchemy.orm import Session

from tallyseal.access.dependencies import Actor, get_scoped
from tallyseal.core.errors import NotFoundError
from tallyseal.directory.audit_actions import DirectoryAction
from tallyseal.directory.changes import (
    lock_directory,
    record_change,
    require_capacity,
    resolve_custom_labels,
)
from tallyseal.directory.errors import DirectoryError
from tallyseal.directory.imports.columns import build_columns
from tallyseal.directory.imports.decoding import (
    detect_encoding,
    list_encoding_choices,
    require_text_file,
)
from tallyseal.directory.imports.file_error import UnreadableFileError
from tallyseal.directory.imports.matching import ImportPlan, StoredMember, plan_import
from tallyseal.directory.imports.rows import MemberRow, read_member_rows
from tallyseal.directory.imports.schemas import (
    ColumnRole,
    ImportColumn,
    ImportCounts,
    ImportOptions,
    ImportPreview,
    SampleMember,
    TextEncoding,
)
from tallyseal.directory.imports.storage import store_rows
from tallyseal.directory.imports.table import Table, open_table
from tallyseal.directory.listing import count_members
from tallyseal.directory.models import Member, MemberImport

_SAMPLE_MEMBER_COUNT = 3
_SAMPLED_ROW_COUNT = 2000
_BATCH_SIZE = 5000


def create_import(
    session: Session, actor: Actor, content: bytes, encoding: TextEncoding | None
) -> ImportPreview:
    """Store `content` in place of the account's previous upload."""
    require_text_file(content)
    import_id = uuid4()
    preview = _build_preview(session, actor, import_id, content, ImportOptions(encoding=encoding))
    if not _has_email_column(preview.columns):
        raise UnreadableFileError(
            DirectoryError.FILE_HAS_NO_ADDRESSES, "No column holds email addresses"
        )
    session.execute(delete(MemberImport).filter_by(account_id=actor.account_id))
    session.add(
        MemberImport(
            id=import_id,
            organisation_id=actor.organisation_id,
            account_id=actor.account_id,
            content=content,
        )
    )
    return preview


def preview_import(
    session: Session, actor: Actor, import_id: UUID, options: ImportOptions
) -> ImportPreview:
    content = get_scoped(session, actor, MemberImport, import_id).content
    if content is None:
        raise NotFoundError("Uploaded content")
    return _build_preview(session, actor, import_id, content, options)


def confirm_import(
    session: Session, actor: Actor, import_id: UUID, options: ImportOptions
) -> ImportCounts:
    lock_directory(session, actor.organisation_id)
    member_import = get_scoped(session, actor, MemberImport, import_id, for_update=True)
    if member_import.content is None:
        return ImportCounts.model_validate(member_import)

    table, columns = _open_file(actor, member_import.content, options)
    if options.encoding is None and list_encoding_choices(member_import.content, table.encoding):
        raise UnreadableFileError(
            DirectoryError.FILE_ENCODING_UNKNOWN,
            "Windows-1252 and Windows-1250 give different text for this file; set `encoding`",
        )
    if not _has_email_column(columns):
        raise UnreadableFileError(
            DirectoryError.IMPORT_NEEDS_EMAIL_COLUMN, "`roles` has no email column"
        )
    custom_labels = [column.label for column in columns if column.role is ColumnRole.CUSTOM]
    labels = resolve_custom_labels(session, actor.organisation_id, custom_labels)
    plan = _build_plan(session, actor, table, columns)
    counts = plan.count_rows()
    require_capacity(count_members(session, actor.organisation_id) + counts.added_count)
    # The file is read a second time, so that its rows are never all in memory.
    rows = _read_planned_rows(table, columns, plan)
    store_rows(session, actor.organisation_id, rows, plan.member_ids, list(labels.values()))

    member_import.content = None
    member_import.added_count = counts.added_count
    member_import.updated_count = counts.updated_count
    member_import.skipped_count = counts.skipped_count
    record_change(session, actor, DirectoryAction.IMPORTED, counts.model_dump())
    return counts


def _open_file(
    actor: Actor, content: bytes, options: ImportOptions
) -> tuple[Table, list[ImportColumn]]:
    encoding = options.encoding or detect_encoding(content, actor.organisation.locale)
    table = open_table(content, encoding)
    return table, build_columns(table, options.roles)


def _has_email_column(columns: Sequence[ImportColumn]) -> bool:
    return any(column.role is ColumnRole.EMAIL for column in columns)


def _build_plan(
    session: Session, actor: Actor, table: Table, columns: Sequence[ImportColumn]
) -> ImportPlan:
    statement = (
        select(Member.id, Member.email, Member.membership_no)
        .filter_by(organisation_id=actor.organisation_id)
        .execution_options(yield_per=_BATCH_SIZE)
    )
    with session.execute(statement) as members:
        return plan_import(read_member_rows(table, columns), starmap(StoredMember, members))


def _read_planned_rows(
    table: Table, columns: Sequence[ImportColumn], plan: ImportPlan
) -> Iterator[MemberRow]:
    for row in read_member_rows(table, columns):
        if isinstance(row, MemberRow) and row.row_number in plan.member_ids:
            yield row


def _build_preview(
    session: Session, actor: Actor, import_id: UUID, content: bytes, options: ImportOptions
) -> ImportPreview:
    table, columns = _open_file(actor, content, options)
    plan = _build_plan(session, actor, table, columns)
    first_rows = islice(_read_planned_rows(table, columns, plan), _SAMPLED_ROW_COUNT)
    # Names with accents come first, since they show whether the encoding is right.
    samples = nsmallest(_SAMPLE_MEMBER_COUNT, first_rows, key=lambda row: row.name.isascii())
    return ImportPreview(
        id=import_id,
        encoding=table.encoding,
        encoding_choices=[] if options.encoding else list_encoding_choices(content, table.encoding),
        columns=columns,
        counts=plan.count_rows(),
        sample_members=[SampleMember.model_validate(row) for row in samples],
        skipped_rows=plan.skipped_rows,
    )
