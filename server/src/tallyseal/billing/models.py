from datetime import datetime
from decimal import Decimal
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Numeric
from sqlalchemy.orm import Mapped, column_property, mapped_column

from tallyseal.core.models import Base, CreatedAt, UuidPrimaryKey


class OfferStatus(StrEnum):
    PENDING = auto()
    ACCEPTED = auto()
    DECLINED = auto()


class Offer(Base):
    __tablename__ = "offer"
    __table_args__ = (
        CheckConstraint("(status = 'pending') = (decided_at IS NULL)", name="decision_time"),
    )

    id: Mapped[UuidPrimaryKey]
    organisation_id: Mapped[UUID] = mapped_column(
        ForeignKey("organisation.id", ondelete="CASCADE"), index=True
    )
    plan_name: Mapped[str]
    terms: Mapped[str]
    amount: Mapped[Decimal] = mapped_column(Numeric)
    # ISO 4217.
    currency: Mapped[str]
    status: Mapped[OfferStatus] = mapped_column(default=OfferStatus.PENDING)
    invoice_pdf: Mapped[bytes | None] = mapped_column(deferred=True)
    has_invoice: Mapped[bool] = column_property(invoice_pdf.is_not(None))
    created_at: Mapped[CreatedAt]
    decided_at: Mapped[datetime | None]
