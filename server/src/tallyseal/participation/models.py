from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from tallyseal.core.models import Base


class Participation(Base):
    """The one row that every cast of an election updates.

    PostgreSQL stamps a row with the transaction that wrote or locked it. A flag on the voter's row
    would share that stamp with the ballot; this row's stamp says nothing about which bit changed.
    """

    __tablename__ = "participation"

    election_id: Mapped[UUID] = mapped_column(
        ForeignKey("election.id", ondelete="CASCADE"), primary_key=True
    )
    # Bit `roll_index` is set once that voter has voted. Bits past the end are unset.
    voted_bits: Mapped[bytes] = mapped_column(default=b"")
    ballot_count: Mapped[int] = mapped_column(default=0)
    is_closed: Mapped[bool] = mapped_column(default=False)
    # Whether the dead tuples that show the casting order have been removed since close.
    is_vacuumed: Mapped[bool] = mapped_column(default=False)
