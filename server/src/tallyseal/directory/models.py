from uuid import UUID

from sqlalchemy import (
    Computed,
    ForeignKey,
    Index,
    LargeBinary,
    UniqueConstraint,
    func,
    literal_column,
    text,
)
from sqlalchemy.orm import Mapped, mapped_column

from tallyseal.core.inputs import Locale
from tallyseal.core.models import Base, CreatedAt, UuidPrimaryKey
from tallyseal.core.search import build_folded_text

_SEARCHED_TEXT = (
    "name || ' ' || email || ' ' || coalesce(membership_no, '') || ' ' "
    "|| CAST(jsonb_path_query_array(custom_data, '$.*') AS text)"
)


class Member(Base):
    __tablename__ = "member"
    __table_args__ = (
        # Deferrable, so that it is checked per statement: one UPDATE can swap two addresses.
        UniqueConstraint("organisation_id", "email", deferrable=True),
        Index(
            "uq_member_organisation_id_membership_no",
            "organisation_id",
            text("lower(membership_no)"),
            unique=True,
        ),
        Index(None, "organisation_id", "sort_name", "id"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, server_default=func.gen_random_uuid())
    organisation_id: Mapped[UUID] = mapped_column(ForeignKey("organisation.id", ondelete="CASCADE"))
    name: Mapped[str]
    email: Mapped[str]
    membership_no: Mapped[str | None]
    # Null for the organisation's language.
    locale: Mapped[Locale | None]
    # Column label -> value. An empty value is not stored.
    custom_data: Mapped[dict[str, str]] = mapped_column(server_default="{}")
    created_at: Mapped[CreatedAt]
    sort_name: Mapped[str] = mapped_column(
        Computed(build_folded_text(literal_column("name")), persisted=True), deferred=True
    )
    search_text: Mapped[str] = mapped_column(
        Computed(build_folded_text(literal_column(_SEARCHED_TEXT)), persisted=True), deferred=True
    )


class MemberImport(Base):
    """An uploaded file. Confirming replaces its content with the counts of the import."""

    __tablename__ = "member_import"

    id: Mapped[UuidPrimaryKey]
    organisation_id: Mapped[UUID] = mapped_column(
        ForeignKey("organisation.id", ondelete="CASCADE"), index=True
    )
    account_id: Mapped[UUID] = mapped_column(
        ForeignKey("account.id", ondelete="CASCADE"), index=True
    )
    content: Mapped[bytes | None] = mapped_column(LargeBinary)
    added_count: Mapped[int] = mapped_column(default=0)
    updated_count: Mapped[int] = mapped_column(default=0)
    skipped_count: Mapped[int] = mapped_column(default=0)
    created_at: Mapped[CreatedAt]
