from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import (
    CheckConstraint,
    Computed,
    ForeignKey,
    Index,
    Text,
    UniqueConstraint,
    func,
    literal_column,
    text,
)
from sqlalchemy.orm import Mapped, mapped_column

from tallyseal.core.inputs import Locale
from tallyseal.core.models import Base, CreatedAt, UuidPrimaryKey
from tallyseal.core.search import build_folded_text

_SEARCHED_TEXT = literal_column("name || ' ' || email || ' ' || coalesce(membership_key, '')", Text)


class RegistrantStatus(StrEnum):
    PENDING = auto()
    APPROVED = auto()
    REJECTED = auto()
    REMOVED = auto()


class CredentialChangeKind(StrEnum):
    RESEND = auto()
    ADDRESS_CHANGE = auto()
    LOST_CODE = auto()


class Registrant(Base):
    """A person in one election. The approved registrants are its roll.

    Casting never writes or locks this row: who voted is the bit `roll_index` in `participation`.
    """

    __tablename__ = "registrant"
    __table_args__ = (
        UniqueConstraint("email", "election_id"),
        UniqueConstraint("election_id", "position"),
        UniqueConstraint("election_id", "roll_index"),
        Index(None, "election_id", "status", "position"),
        Index(
            None,
            "election_id",
            "membership_key",
            postgresql_where=text("membership_key IS NOT NULL"),
        ),
        # Partial, so that replacing a hash does not conflict with foreign key locks on the row.
        Index(
            None,
            "credential_hash",
            unique=True,
            postgresql_where=text("credential_hash IS NOT NULL"),
        ),
        CheckConstraint(
            "(status = 'approved') = (credential_hash IS NOT NULL)", name="approved_has_credential"
        ),
        CheckConstraint("status <> 'approved' OR roll_index IS NOT NULL", name="approved_on_roll"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, server_default=func.gen_random_uuid())
    # The election outlives its organisation; the personal data here must not.
    organisation_id: Mapped[UUID] = mapped_column(
        ForeignKey("organisation.id", ondelete="CASCADE"), index=True
    )
    election_id: Mapped[UUID] = mapped_column(ForeignKey("election.id", ondelete="CASCADE"))
    member_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("member.id", ondelete="SET NULL"), index=True
    )
    # Order of arrival within the election, from 0. Assigned under the election's row lock.
    position: Mapped[int]

    email: Mapped[str]
    name: Mapped[str]
    locale: Mapped[Locale]
    # Registration field id -> answer.
    answers: Mapped[dict[str, str]] = mapped_column(server_default="{}")
    # The membership number in lower case, for matching.
    membership_key: Mapped[str | None]
    search_text: Mapped[str] = mapped_column(
        Computed(build_folded_text(_SEARCHED_TEXT), persisted=True), deferred=True
    )

    status: Mapped[RegistrantStatus] = mapped_column(default=RegistrantStatus.PENDING)
    # A removed voter keeps theirs, so that it is never assigned to someone else.
    roll_index: Mapped[int | None]
    credential_hash: Mapped[str | None]
    created_at: Mapped[CreatedAt]


class RegistrantAlias(Base):
    """Another address of a registrant: a former one, or one that the directory assigned later."""

    __tablename__ = "registrant_alias"

    email: Mapped[str] = mapped_column(primary_key=True)
    registrant_id: Mapped[UUID] = mapped_column(
        ForeignKey("registrant.id", ondelete="CASCADE"), primary_key=True, index=True
    )


class CredentialChange(Base):
    """One replacement of a voter's credential. Observers and the record get counts of these."""

    __tablename__ = "credential_change"

    id: Mapped[UuidPrimaryKey]
    election_id: Mapped[UUID] = mapped_column(
        ForeignKey("election.id", ondelete="CASCADE"), index=True
    )
    registrant_id: Mapped[UUID] = mapped_column(
        ForeignKey("registrant.id", ondelete="CASCADE"), index=True
    )
    kind: Mapped[CredentialChangeKind]
    created_at: Mapped[CreatedAt]
