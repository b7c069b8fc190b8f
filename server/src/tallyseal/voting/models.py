from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index, Text, UniqueConstraint, func, text
from sqlalchemy.orm import Mapped, mapped_column

from tallyseal.core.models import Base, UuidPrimaryKey


class Ballot(Base):
    """An encrypted ballot. It has no reference to a voter and no sequence number."""

    __tablename__ = "ballot"
    __table_args__ = (
        UniqueConstraint("election_id", "receipt_hash"),
        Index(None, "election_id", "page_index", postgresql_where=text("page_index IS NOT NULL")),
    )

    id: Mapped[UuidPrimaryKey]
    # References the row that a cast has locked already, so that it locks no other.
    election_id: Mapped[UUID] = mapped_column(
        ForeignKey("participation.election_id", ondelete="CASCADE")
    )
    # The "C" collation sorts by bytes, as the record does.
    receipt_hash: Mapped[str] = mapped_column(Text(collation="C"))
    # The ballot's `offices` as JSON.
    encrypted_choices: Mapped[str]
    proofs: Mapped[bytes]
    cast_at: Mapped[datetime] = mapped_column(
        default=func.date_trunc("hour", func.clock_timestamp(), "UTC")
    )
    # The page of the public record; null until the shuffle.
    page_index: Mapped[int | None]
