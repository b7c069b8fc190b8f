from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from tallyseal.core.models import Base, CreatedAt, UuidPrimaryKey


class Certificate(Base):
    __tablename__ = "certificate"
    __table_args__ = (UniqueConstraint("election_id", "office_id", "option_id"),)

    id: Mapped[UuidPrimaryKey]
    election_id: Mapped[UUID] = mapped_column(
        ForeignKey("election_record.election_id", ondelete="CASCADE")
    )
    office_id: Mapped[UUID] = mapped_column(ForeignKey("office.id", ondelete="CASCADE"))
    # A listed candidate's id, or an approved write-in's.
    option_id: Mapped[str]
    holder_name: Mapped[str]
    verify_code: Mapped[str] = mapped_column(unique=True)
    issued_at: Mapped[CreatedAt]


class TieSettlement(Base):
    """The organiser's statement of how the organisation's rules settled a tie."""

    __tablename__ = "tie_settlement"

    election_id: Mapped[UUID] = mapped_column(
        ForeignKey("election_record.election_id", ondelete="CASCADE"), primary_key=True
    )
    office_id: Mapped[UUID] = mapped_column(
        ForeignKey("office.id", ondelete="CASCADE"), primary_key=True
    )
    elected_option_ids: Mapped[list[str]]
    statement: Mapped[str]
    settled_at: Mapped[CreatedAt]
