from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Identity, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from tallyseal.core.models import Base, UuidPrimaryKey


class WriteInStatus(StrEnum):
    PENDING = auto()
    APPROVED = auto()
    REJECTED = auto()


class WriteIn(Base):
    """A proposed name. It has no time and no count, which would tell about single ballots."""

    __tablename__ = "write_in"
    __table_args__ = (
        UniqueConstraint("office_id", "option_id"),
        Index(None, "election_id", "status"),
    )

    id: Mapped[UuidPrimaryKey]
    election_id: Mapped[UUID] = mapped_column(ForeignKey("election.id", ondelete="CASCADE"))
    office_id: Mapped[UUID] = mapped_column(ForeignKey("office.id", ondelete="CASCADE"))
    option_id: Mapped[str]
    # As the first voter who proposed it spelled it.
    name: Mapped[str]
    normalized_name: Mapped[str]
    status: Mapped[WriteInStatus] = mapped_column(default=WriteInStatus.PENDING)
    rejection_reason: Mapped[str | None]
    # Selects the oldest pending names for a ballot; never shown.
    sequence_number: Mapped[int] = mapped_column(BigInteger, Identity())


class WriteInAlert(Base):
    """Marks that the organisers got the alert that was due at `due_at`."""

    __tablename__ = "write_in_alert"

    election_id: Mapped[UUID] = mapped_column(
        ForeignKey("election.id", ondelete="CASCADE"), primary_key=True
    )
    due_at: Mapped[datetime] = mapped_column(primary_key=True)
