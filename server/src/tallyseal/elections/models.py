from datetime import datetime
from enum import StrEnum, auto
from typing import Any
from uuid import UUID

from sqlalchemy import (
    CheckConstraint,
    DateTime,
    Enum,
    ForeignKey,
    UniqueConstraint,
    case,
    func,
    type_coerce,
)
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, column_property, mapped_column, relationship

from tallyseal.core.models import Base, CreatedAt, UuidPrimaryKey


class ElectionState(StrEnum):
    DRAFT = auto()
    PUBLISHED = auto()
    OPEN = auto()
    CLOSED = auto()
    TALLIED = auto()
    CERTIFIED = auto()
    CANCELLED = auto()


PUBLISHED_STATES_BEFORE_CLOSE = (ElectionState.PUBLISHED, ElectionState.OPEN)
STATES_BEFORE_CLOSE = (ElectionState.DRAFT, *PUBLISHED_STATES_BEFORE_CLOSE)


class RegistrationFieldType(StrEnum):
    TEXT = auto()
    NUMBER = auto()
    CHOICE = auto()


class AmendmentKind(StrEnum):
    EXTENSION = auto()
    WITHDRAWAL = auto()
    CANCELLATION = auto()


class Election(Base):
    __tablename__ = "election"
    __table_args__ = (
        CheckConstraint(
            "published_at IS NULL OR (opens_at < closes_at AND config_seal IS NOT NULL) IS TRUE",
            name="published_is_complete",
        ),
        CheckConstraint(
            "(board_threshold IS NULL AND board_size IS NULL) OR "
            "(board_threshold BETWEEN 2 AND board_size AND board_size <= 9) IS TRUE",
            name="board_threshold_range",
        ),
    )

    id: Mapped[UuidPrimaryKey]
    # Null once the organisation is deleted: the sealed record stays.
    organisation_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("organisation.id", ondelete="SET NULL"), index=True
    )
    # Counts the saved versions of the draft, so that a save can detect a concurrent one.
    revision: Mapped[int] = mapped_column(default=1)
    title: Mapped[str]
    time_zone: Mapped[str]
    # The wall-clock times that the organiser entered, which may not exist in `time_zone`.
    local_opens_at: Mapped[datetime | None] = mapped_column(DateTime(timezone=False))
    local_closes_at: Mapped[datetime | None] = mapped_column(DateTime(timezone=False))
    # The times in force, never null after Publish. An extension moves `closes_at`.
    opens_at: Mapped[datetime | None] = mapped_column()
    closes_at: Mapped[datetime | None] = mapped_column(index=True)
    allow_write_ins: Mapped[bool] = mapped_column(default=False)
    allow_self_registration: Mapped[bool] = mapped_column(default=True)
    random_candidate_order: Mapped[bool] = mapped_column(default=False)
    # A dumped `schemas.Quorum`.
    quorum: Mapped[dict[str, Any] | None] = mapped_column(JSONB(none_as_null=True))
    # Both null without a board. The board's routes set them; they are not part of the draft.
    board_threshold: Mapped[int | None]
    board_size: Mapped[int | None]

    created_at: Mapped[CreatedAt]
    edited_at: Mapped[CreatedAt]
    published_at: Mapped[datetime | None] = mapped_column()
    tallied_at: Mapped[datetime | None] = mapped_column()
    certified_at: Mapped[datetime | None] = mapped_column()
    cancelled_at: Mapped[datetime | None] = mapped_column()

    # The canonical JSON that `config_seal` covers. Deferred, since it can exceed a megabyte.
    configuration: Mapped[str | None] = mapped_column(deferred=True)
    public_key: Mapped[str | None]
    config_seal: Mapped[str | None]
    roll_seal: Mapped[str | None]
    results_hash: Mapped[str | None]

    offices: Mapped[list["Office"]] = relationship(
        order_by="Office.position", cascade="all, delete-orphan", passive_deletes=True
    )
    registration_fields: Mapped[list["RegistrationField"]] = relationship(
        order_by="RegistrationField.position", cascade="all, delete-orphan", passive_deletes=True
    )
    amendments: Mapped[list["Amendment"]] = relationship(
        order_by="Amendment.position", cascade="all, delete-orphan", passive_deletes=True
    )

    # Evaluated by the database when the row is loaded, so voting opens and closes without a worker.
    state: Mapped[ElectionState] = column_property(
        type_coerce(
            case(
                (published_at.is_(None), ElectionState.DRAFT.value),
                (cancelled_at.is_not(None), ElectionState.CANCELLED.value),
                (certified_at.is_not(None), ElectionState.CERTIFIED.value),
                (tallied_at.is_not(None), ElectionState.TALLIED.value),
                (closes_at <= func.clock_timestamp(), ElectionState.CLOSED.value),
                (opens_at <= func.clock_timestamp(), ElectionState.OPEN.value),
                else_=ElectionState.PUBLISHED.value,
            ),
            Enum(ElectionState, native_enum=False, values_callable=list),
        )
    )


class Office(Base):
    """An office, or a motion if `motion` is set. A motion has one seat and no candidates."""

    __tablename__ = "office"

    id: Mapped[UuidPrimaryKey]
    election_id: Mapped[UUID] = mapped_column(
        ForeignKey("election.id", ondelete="CASCADE"), index=True
    )
    position: Mapped[int]
    title: Mapped[str]
    seats: Mapped[int]
    # A dumped `schemas.Motion`.
    motion: Mapped[dict[str, Any] | None] = mapped_column(JSONB(none_as_null=True))

    candidates: Mapped[list["Candidate"]] = relationship(
        order_by="Candidate.position",
        cascade="all, delete-orphan",
        passive_deletes=True,
        lazy="selectin",
    )


class Candidate(Base):
    """A listed candidate. Write-ins are in `write_ins.models`."""

    __tablename__ = "candidate"

    id: Mapped[UuidPrimaryKey]
    office_id: Mapped[UUID] = mapped_column(ForeignKey("office.id", ondelete="CASCADE"), index=True)
    position: Mapped[int]
    name: Mapped[str]
    statement: Mapped[str] = mapped_column(default="")
    photo_hash: Mapped[str | None] = mapped_column(
        ForeignKey("photo.hash", ondelete="RESTRICT"), index=True
    )


class RegistrationField(Base):
    __tablename__ = "registration_field"

    id: Mapped[UuidPrimaryKey]
    election_id: Mapped[UUID] = mapped_column(
        ForeignKey("election.id", ondelete="CASCADE"), index=True
    )
    position: Mapped[int]
    label: Mapped[str]
    type: Mapped[RegistrationFieldType]
    required: Mapped[bool]
    pattern: Mapped[str | None]
    choices: Mapped[list[str]] = mapped_column(default=list)


class Amendment(Base):
    """A change after Publish. It is public, and leaves the sealed configuration as it is."""

    __tablename__ = "amendment"
    __table_args__ = (
        UniqueConstraint("election_id", "position"),
        UniqueConstraint("office_id", "option_id"),
    )

    id: Mapped[UuidPrimaryKey]
    election_id: Mapped[UUID] = mapped_column(ForeignKey("election.id", ondelete="CASCADE"))
    position: Mapped[int]
    kind: Mapped[AmendmentKind]
    reason: Mapped[str]
    amended_at: Mapped[CreatedAt]
    # An extension's new close time.
    closes_at: Mapped[datetime | None]
    # A withdrawal's listed candidate or approved write-in.
    office_id: Mapped[UUID | None] = mapped_column(ForeignKey("office.id", ondelete="CASCADE"))
    option_id: Mapped[str | None]
