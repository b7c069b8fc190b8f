from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint, case, func
from sqlalchemy.orm import Mapped, column_property, mapped_column, relationship

from tallyseal.access.models import Organisation, Role
from tallyseal.core.models import Base, UuidPrimaryKey


class InvitationStatus(StrEnum):
    PENDING = auto()
    ACCEPTED = auto()
    EXPIRED = auto()


class Invitation(Base):
    """The latest invitation of one address to one organisation. Revoking deletes it."""

    __tablename__ = "invitation"
    __table_args__ = (UniqueConstraint("organisation_id", "email"),)

    id: Mapped[UuidPrimaryKey]
    organisation_id: Mapped[UUID] = mapped_column(ForeignKey("organisation.id", ondelete="CASCADE"))
    email: Mapped[str] = mapped_column(index=True)
    role: Mapped[Role]
    expires_at: Mapped[datetime] = mapped_column()
    is_accepted: Mapped[bool] = mapped_column(default=False)

    # Derived from the database clock, so that expiry needs no worker.
    status: Mapped[str] = column_property(
        case(
            (is_accepted, InvitationStatus.ACCEPTED.value),
            (expires_at <= func.clock_timestamp(), InvitationStatus.EXPIRED.value),
            else_=InvitationStatus.PENDING.value,
        )
    )

    organisation: Mapped[Organisation] = relationship()
