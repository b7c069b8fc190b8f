from datetime import datetime
from enum import StrEnum, auto
from typing import Any
from uuid import UUID

from sqlalchemy import (
    BigInteger,
    Computed,
    ForeignKey,
    Identity,
    Index,
    Text,
    func,
    literal_column,
    text,
    true,
)
from sqlalchemy.orm import Mapped, mapped_column

from tallyseal.core.inputs import Locale
from tallyseal.core.models import Base, CreatedAt
from tallyseal.core.search import build_folded_text

_SEARCHED_TEXT = literal_column("recipient_name || ' ' || recipient", Text)


class NoticeKind(StrEnum):
    EMAIL_VERIFICATION = auto()
    ACCOUNT_EXISTS = auto()
    PASSWORD_RESET = auto()
    PASSWORD_CHANGED = auto()
    INVITE = auto()
    CREDENTIAL = auto()
    REJECTION = auto()
    REMOVAL = auto()
    REMINDER = auto()
    RESULT = auto()
    ADDRESS_CHANGE = auto()
    LOST_CODE = auto()
    BOARD_REMINDER = auto()
    CEREMONY = auto()
    WRITE_IN_ALERT = auto()
    AMENDMENT = auto()
    TEST = auto()


class NoticeStatus(StrEnum):
    QUEUED = auto()
    SENT = auto()
    DELIVERED = auto()
    BOUNCED = auto()
    FAILED = auto()
    # Became obsolete before it was sent.
    CANCELLED = auto()


class FailureReason(StrEnum):
    ADDRESS_NOT_FOUND = auto()
    MAILBOX_FULL = auto()
    REFUSED = auto()
    DEFERRED = auto()
    SERVER_UNREACHABLE = auto()
    INTERNAL_ERROR = auto()


class Notice(Base):
    """One mail to one recipient. Its text is composed at send time and never stored."""

    __tablename__ = "notice"
    __table_args__ = (
        Index(None, "election_id", "needs_attention", "sequence"),
        Index(None, "batch_index", "sequence", postgresql_where=text("status = 'queued'")),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, server_default=func.gen_random_uuid())
    sequence: Mapped[int] = mapped_column(BigInteger, Identity())
    organisation_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("organisation.id", ondelete="CASCADE"), index=True
    )
    election_id: Mapped[UUID | None] = mapped_column(ForeignKey("election.id", ondelete="CASCADE"))
    registrant_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("registrant.id", ondelete="CASCADE"), index=True
    )
    account_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("account.id", ondelete="CASCADE"), index=True
    )

    kind: Mapped[NoticeKind]
    recipient: Mapped[str]
    recipient_name: Mapped[str]
    search_text: Mapped[str] = mapped_column(
        Computed(build_folded_text(_SEARCHED_TEXT), persisted=True), deferred=True
    )
    locale: Mapped[Locale]
    # Input of the composer. Never a secret.
    params: Mapped[dict[str, Any]]

    status: Mapped[NoticeStatus] = mapped_column(server_default=NoticeStatus.QUEUED)
    failure_reason: Mapped[FailureReason | None]
    # Index among the notices queued in one statement. Lower indexes are sent first, so that
    # a password reset or a small roll never waits behind a large one.
    batch_index: Mapped[int] = mapped_column(server_default="0")
    # Counts towards the limit of `failure_reason`; see `delivery.outcomes.record_outcome`.
    attempt_count: Mapped[int] = mapped_column(server_default="0")
    next_attempt_at: Mapped[datetime] = mapped_column(server_default=func.now())
    # An organiser asked for this notice; it counts towards the daily resend limit.
    is_resend: Mapped[bool] = mapped_column(server_default="false")
    # A bounce or failure that was resent or dismissed, and so raises no badge.
    is_resolved: Mapped[bool] = mapped_column(server_default="false")
    needs_attention: Mapped[bool] = mapped_column(
        Computed("status IN ('bounced', 'failed') AND NOT is_resolved", persisted=True)
    )
    created_at: Mapped[CreatedAt]
    updated_at: Mapped[datetime] = mapped_column(
        server_default=func.clock_timestamp(), onupdate=func.clock_timestamp()
    )


NEEDS_ATTENTION = Notice.needs_attention == true()


class MailPreferences(Base):
    """What an organiser has customised in the mail of one election."""

    __tablename__ = "mail_preferences"

    election_id: Mapped[UUID] = mapped_column(
        ForeignKey("election.id", ondelete="CASCADE"), primary_key=True
    )
    organisation_id: Mapped[UUID] = mapped_column(
        ForeignKey("organisation.id", ondelete="CASCADE"), index=True
    )
    reply_to: Mapped[str]
    credential_message: Mapped[str]
