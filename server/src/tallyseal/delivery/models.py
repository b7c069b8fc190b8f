from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from tallyseal.core.models import Base, UuidPrimaryKey


class Reminder(Base):
    """One text for the whole roll. Mailing only abstainers would show who has voted."""

    __tablename__ = "reminder"
    __table_args__ = (Index(None, "send_at", postgresql_where=text("recipient_count IS NULL")),)

    id: Mapped[UuidPrimaryKey]
    organisation_id: Mapped[UUID] = mapped_column(
        ForeignKey("organisation.id", ondelete="CASCADE"), index=True
    )
    election_id: Mapped[UUID] = mapped_column(
        ForeignKey("election.id", ondelete="CASCADE"), index=True
    )
    message: Mapped[str]
    send_at: Mapped[datetime]
    # Null until the notices are queued.
    recipient_count: Mapped[int | None]
