from datetime import datetime
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import ForeignKey, UniqueConstraint, and_, exists
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, column_property, foreign, mapped_column, relationship

from tallyseal.access.models import Account, Role
from tallyseal.core.models import Base, CreatedAt, UuidPrimaryKey
from tallyseal.elections.models import Election
from tallyseal.invitations.models import Invitation, InvitationStatus
from tallyseal.results.models import ElectionRecord, StoredPartialDecryption

MEMBER_ROLES = (Role.ORGANISER, Role.BOARD)


class Board(Base):
    """An election's key generation. The row outlives a removed board, so no attempt is reused."""

    __tablename__ = "board"

    election_id: Mapped[UUID] = mapped_column(
        ForeignKey("election.id", ondelete="CASCADE"), primary_key=True
    )
    attempt: Mapped[int] = mapped_column(default=1)
    created_at: Mapped[CreatedAt]

    has_record: Mapped[bool] = column_property(
        exists().where(ElectionRecord.election_id == election_id)
    )

    election: Mapped[Election] = relationship(lazy="joined", innerjoin=True)
    members: Mapped[list["BoardMember"]] = relationship(
        order_by="BoardMember.position",
        cascade="all, delete-orphan",
        passive_deletes=True,
        lazy="selectin",
    )

    @property
    def threshold(self) -> int:
        if self.election.board_threshold is None:
            raise ValueError(f"election {self.election_id} has no board_threshold")
        return self.election.board_threshold


class BoardMember(Base):
    """One of a board's n members, and the public or encrypted data of their three steps."""

    __tablename__ = "board_member"
    __table_args__ = (UniqueConstraint("election_id", "email"),)

    id: Mapped[UuidPrimaryKey]
    election_id: Mapped[UUID] = mapped_column(ForeignKey("board.election_id", ondelete="CASCADE"))
    organisation_id: Mapped[UUID] = mapped_column(
        ForeignKey("organisation.id", ondelete="CASCADE"), index=True
    )
    position: Mapped[int]
    # An address, because an invited member has no account yet. Null once the member has left.
    email: Mapped[str | None] = mapped_column()

    # Step 1: a dumped `KeyMember` and its account. No foreign key, since it is part of the key.
    package: Mapped[dict[str, Any] | None] = mapped_column(JSONB(none_as_null=True))
    package_account_id: Mapped[UUID | None] = mapped_column()
    # Step 2: the ciphertext for each other member, by account id.
    sub_shares: Mapped[dict[str, str] | None] = mapped_column(JSONB(none_as_null=True))
    # Step 3 and each later key check: when the member last proved that they hold their share.
    key_checked_at: Mapped[datetime | None]
    # Replaced by every key check, so that a proof cannot be replayed.
    check_nonce: Mapped[UUID] = mapped_column(default=uuid4)

    # A share under a transfer code that the server never sees.
    relayed_blob: Mapped[str | None]
    relay_expires_at: Mapped[datetime | None]

    has_pending_invitation: Mapped[bool] = column_property(
        exists().where(
            Invitation.organisation_id == organisation_id,
            Invitation.email == email,
            Invitation.role.in_(MEMBER_ROLES),
            Invitation.status == InvitationStatus.PENDING,
        )
    )
    has_submitted_decryption: Mapped[bool] = column_property(
        exists().where(
            StoredPartialDecryption.election_id == election_id,
            StoredPartialDecryption.account_id == package_account_id,
        )
    )

    account: Mapped[Account | None] = relationship(
        primaryjoin=lambda: and_(
            foreign(BoardMember.email) == Account.email,
            foreign(BoardMember.organisation_id) == Account.organisation_id,
            Account.role.in_(MEMBER_ROLES),
        ),
        viewonly=True,
        lazy="joined",
    )

    @property
    def completed_step_count(self) -> int:
        steps = (self.package, self.sub_shares, self.key_checked_at)
        return sum(step is not None for step in steps)
