from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from tallyseal.core.models import Base, UuidPrimaryKey


class AuditEntry(Base):
    __tablename__ = "audit_entry"
    __table_args__ = (UniqueConstraint("organisation_id", "seq"),)

    id: Mapped[UuidPrimaryKey]
    organisation_id: Mapped[UUID] = mapped_column(ForeignKey("organisation.id", ondelete="CASCADE"))
    seq: Mapped[int]
    # Null for the scheduler and the operator. No foreign key: the entry outlives the account.
    actor_id: Mapped[UUID | None]
    action: Mapped[str]
    # The canonical JSON text that was hashed.
    payload: Mapped[str]
    prev_hash: Mapped[str]
    hash: Mapped[str]
    at: Mapped[datetime]
