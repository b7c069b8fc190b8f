"""Reads the participation bitmap. Until close, only the voter may learn their own bit."""

from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import ColumnElement, SQLColumnExpression, case, func, select
from sqlalchemy.orm import Session

from tallyseal.participation.models import Participation


@dataclass(frozen=True)
class VotedBits:
    data: bytes

    def has_voted(self, roll_index: int | None) -> bool:
        if roll_index is None or roll_index >= 8 * len(self.data):
            return False
        # PostgreSQL's set_bit counts from the least significant bit of each byte.
        return bool(self.data[roll_index // 8] >> roll_index % 8 & 1)

    def build_condition(self, roll_index: SQLColumnExpression[int | None]) -> ColumnElement[bool]:
        """Return `has_voted` as SQL."""
        is_in_range = roll_index < 8 * len(self.data)
        return case((is_in_range, func.get_bit(self.data, roll_index)), else_=0) == 1


def read_voted_bits(session: Session, election_id: UUID) -> VotedBits:
    data = session.scalar(select(Participation.voted_bits).filter_by(election_id=election_id))
    return VotedBits(data or b"")
