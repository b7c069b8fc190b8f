"""Decides which rows add a member, update one or are skipped. Holds only keys in memory."""

from collections.abc import Iterable
from dataclasses import dataclass, field
from typing import NamedTuple
from uuid import UUID

from tallyseal.directory.imports.rows import MemberRow
from tallyseal.directory.imports.schemas import ImportCounts, SkippedRow, SkipReason

MAX_LISTED_ROW_COUNT = 1000

# With these, `str.lower` agrees with PostgreSQL's `lower`, which the unique index uses.
_SIMPLE_CASE_MAPPINGS = str.maketrans("İΣ", "iσ")


class StoredMember(NamedTuple):
    id: UUID
    email: str
    membership_no: str | None


@dataclass
class ImportPlan:
    # Row number -> the member that it updates, or None if it adds one.
    member_ids: dict[int, UUID | None] = field(default_factory=dict)
    skipped_count: int = 0
    skipped_rows: list[SkippedRow] = field(default_factory=list)

    def skip_row(self, row: SkippedRow) -> None:
        self.skipped_count += 1
        if len(self.skipped_rows) < MAX_LISTED_ROW_COUNT:
            self.skipped_rows.append(row)

    def count_rows(self) -> ImportCounts:
        added_count = sum(member_id is None for member_id in self.member_ids.values())
        return ImportCounts(
            added_count=added_count,
            updated_count=len(self.member_ids) - added_count,
            skipped_count=self.skipped_count,
        )


def plan_import(
    rows: Iterable[MemberRow | SkippedRow], members: Iterable[StoredMember]
) -> ImportPlan:
    """Match `rows` with `members` by membership number, then by address."""
    plan = ImportPlan()
    rows_by_email, rows_by_number = _index_unique_rows(rows, plan)

    plan.member_ids = dict.fromkeys(rows_by_email.values())
    # Row number -> the stored address that the row replaces with another.
    replaced_emails: dict[int, str] = {}
    address_holders = []
    for member in members:
        row_number = rows_by_number.get(_build_number_key(member.membership_no or ""))
        if row_number is not None:
            plan.member_ids[row_number] = member.id
            if rows_by_email.get(member.email) != row_number:
                replaced_emails[row_number] = member.email
        elif member.email in rows_by_email:
            address_holders.append(member)

    # These members keep their addresses, since no row has their number.
    for member in address_holders:
        row_number = rows_by_email[member.email]
        if plan.member_ids[row_number] is None:
            plan.member_ids[row_number] = member.id
        else:
            _skip_colliding_rows(plan, member.email, rows_by_email, replaced_emails)

    plan.skipped_rows.sort(key=lambda row: row.row_number)
    return plan


def _index_unique_rows(
    rows: Iterable[MemberRow | SkippedRow], plan: ImportPlan
) -> tuple[dict[str, int], dict[str, int]]:
    """Return row numbers by address and by number key. The first of repeated rows is kept."""
    rows_by_email: dict[str, int] = {}
    rows_by_number: dict[str, int] = {}
    for row in rows:
        if isinstance(row, SkippedRow):
            plan.skip_row(row)
            continue
        number = row.membership_no or ""
        number_key = _build_number_key(number)
        if row.email in rows_by_email:
            reason, value, first_row = (
                SkipReason.REPEATED_EMAIL,
                row.email,
                rows_by_email[row.email],
            )
        elif number_key in rows_by_number:
            reason, value, first_row = (
                SkipReason.REPEATED_NUMBER,
                number,
                rows_by_number[number_key],
            )
        else:
            rows_by_email[row.email] = row.row_number
            if number:
                rows_by_number[number_key] = row.row_number
            continue
        plan.skip_row(
            SkippedRow(
                row_number=row.row_number, reason=reason, value=value, first_row_number=first_row
            )
        )
    return rows_by_email, rows_by_number


def _skip_colliding_rows(
    plan: ImportPlan, email: str, rows_by_email: dict[str, int], replaced_emails: dict[int, str]
) -> None:
    """Skip the row that assigns `email`, which another member keeps.

    The skipped row's member then keeps their own address, so the row that assigns it is next.
    """
    kept_email: str | None = email
    while kept_email is not None and kept_email in rows_by_email:
        row_number = rows_by_email[kept_email]
        del plan.member_ids[row_number]
        reason = SkipReason.EMAIL_OF_OTHER_MEMBER
        plan.skip_row(SkippedRow(row_number=row_number, reason=reason, value=kept_email))
        kept_email = replaced_emails.get(row_number)


def _build_number_key(number: str) -> str:
    return number.translate(_SIMPLE_CASE_MAPPINGS).lower()
