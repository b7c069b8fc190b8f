from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from tallyseal.access.models import Organisation
from tallyseal.core.models import Base, CreatedAt, UuidPrimaryKey


class Poll(Base):
    __tablename__ = "poll"
    __table_args__ = (Index(None, "organisation_id", "created_at"),)

    id: Mapped[UuidPrimaryKey]
    organisation_id: Mapped[UUID] = mapped_column(ForeignKey("organisation.id", ondelete="CASCADE"))
    slug: Mapped[str] = mapped_column(unique=True)
    question: Mapped[str]
    options: Mapped[list[str]]
    closes_at: Mapped[datetime]
    created_at: Mapped[CreatedAt]

    organisation: Mapped[Organisation] = relationship(lazy="joined", innerjoin=True)


class PollVote(Base):
    __tablename__ = "poll_vote"
    __table_args__ = (
        UniqueConstraint("poll_id", "device_token"),
        Index(None, "poll_id", "option_index"),
    )

    id: Mapped[UuidPrimaryKey]
    poll_id: Mapped[UUID] = mapped_column(ForeignKey("poll.id", ondelete="CASCADE"))
    option_index: Mapped[int]
    device_token: Mapped[str]
