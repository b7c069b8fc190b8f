from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from tallyseal.core.inputs import Locale
from tallyseal.core.models import Base, CreatedAt, UuidPrimaryKey


class Role(StrEnum):
    ORGANISER = auto()
    BOARD = auto()
    OBSERVER = auto()


class Organisation(Base):
    __tablename__ = "organisation"

    id: Mapped[UuidPrimaryKey]
    name: Mapped[str]
    locale: Mapped[Locale]
    created_at: Mapped[CreatedAt]


class Account(Base):
    """A person who signs in. They create or join an organisation after verifying their address."""

    __tablename__ = "account"
    __table_args__ = (
        CheckConstraint("(organisation_id IS NULL) = (role IS NULL)", name="role_in_organisation"),
    )

    id: Mapped[UuidPrimaryKey]
    organisation_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("organisation.id", ondelete="RESTRICT"), index=True
    )
    role: Mapped[Role | None]
    email: Mapped[str] = mapped_column(unique=True)
    name: Mapped[str]
    locale: Mapped[Locale]
    email_verified: Mapped[bool] = mapped_column(default=False)
    # Null until the address is verified.
    password_hash: Mapped[str | None]
    # Every session token carries this number; incrementing it ends all sessions.
    session_version: Mapped[int] = mapped_column(default=0)
    created_at: Mapped[CreatedAt]

    organisation: Mapped[Organisation | None] = relationship()
