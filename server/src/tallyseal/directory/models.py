from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint, func, text
from sqlalchemy.orm import Mapped, mapped_column

from tallyseal.core.inputs import Locale
from tallyseal.core.models import Base, CreatedAt


class Member(Base):
    __tablename__ = "member"
    __table_args__ = (
        UniqueConstraint("organisation_id", "email"),
        Index(
            "uq_member_organisation_id_membership_no",
            "organisation_id",
            text("lower(membership_no)"),
            unique=True,
        ),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, server_default=func.gen_random_uuid())
    organisation_id: Mapped[UUID] = mapped_column(ForeignKey("organisation.id", ondelete="CASCADE"))
    name: Mapped[str]
    email: Mapped[str]
    membership_no: Mapped[str | None]
    # Null for the organisation's language.
    locale: Mapped[Locale | None]
    custom_data: Mapped[dict[str, str]] = mapped_column(server_default="{}")
    created_at: Mapped[CreatedAt]
