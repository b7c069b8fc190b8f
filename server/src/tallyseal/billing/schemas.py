from datetime import datetime
from decimal import Decimal
from typing import Annotated, Self
from uuid import UUID

from babel.numbers import get_currency_precision, is_currency
from pydantic import BaseModel, Field, StringConstraints, computed_field, model_validator

from tallyseal.billing.models import OfferStatus
from tallyseal.core.body_limit import MEGABYTE
from tallyseal.core.inputs import MULTILINE, Name
from tallyseal.core.schemas import ResponseSchema

MAX_INVOICE_SIZE = 10 * MEGABYTE


class OfferInput(BaseModel):
    """What the operator gives on the command line."""

    plan_name: Name
    terms: Annotated[str, StringConstraints(min_length=1, max_length=4000), MULTILINE]
    # Below this bound every amount survives the app's conversion to a double for formatting.
    amount: Annotated[Decimal, Field(ge=0, lt=10**11)]
    currency: Annotated[str, StringConstraints(to_upper=True)]
    invoice_pdf: Annotated[bytes, Field(max_length=MAX_INVOICE_SIZE)] | None

    @model_validator(mode="after")
    def validate_offer(self) -> Self:
        if not is_currency(self.currency):
            raise ValueError(f"currency {self.currency!r} is not an ISO 4217 code")
        precision = get_currency_precision(self.currency)
        if self.amount != round(self.amount, precision):
            raise ValueError(f"amount {self.amount} has more than {precision} decimal places")
        self.amount = round(self.amount, precision)
        if self.invoice_pdf is not None and not self.invoice_pdf.startswith(b"%PDF-"):
            raise ValueError("invoice is not a PDF file")
        return self


class OfferView(ResponseSchema):
    id: UUID
    plan_name: str
    terms: str
    amount: Decimal
    currency: str
    status: OfferStatus
    has_invoice: bool = Field(exclude=True)
    created_at: datetime
    decided_at: datetime | None

    @computed_field  # type: ignore[prop-decorator]
    @property
    def invoice_pdf_url(self) -> str | None:
        """Relative to the API's address; it needs the session token."""
        return f"/offers/{self.id}/invoice" if self.has_invoice else None


class PlanView(ResponseSchema):
    offer: OfferView | None = Field(description="The most recently accepted offer")
    pending_offer_count: int
    election_count: int = Field(description="Published elections")
    voter_count: int = Field(description="Approved voters, summed over all elections")
