from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from tallyseal.core.inputs import Locale
from tallyseal.core.models import Base


class SignUp(Base):
    """The latest sign-up with an address. Verifying the address applies it to the account.

    It is also stored, and never applied, when the address is already verified: that way no later
    reply tells the two cases apart.
    """

    __tablename__ = "sign_up"

    account_id: Mapped[UUID] = mapped_column(
        ForeignKey("account.id", ondelete="CASCADE"), primary_key=True
    )
    name: Mapped[str]
    organisation_name: Mapped[str | None]
    locale: Mapped[Locale]
    password_hash: Mapped[str]
    # SHA-256 of the random token held by the device that signed up.
    token_hash: Mapped[str] = mapped_column(unique=True)
    is_applied: Mapped[bool]
    expires_at: Mapped[datetime]
