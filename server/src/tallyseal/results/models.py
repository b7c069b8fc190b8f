from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from tallyseal.core.models import Base


class ServerKey(Base):
    """The private key of an election without a board, from Publish until the tally."""

    __tablename__ = "server_key"

    election_id: Mapped[UUID] = mapped_column(
        ForeignKey("election.id", ondelete="CASCADE"), primary_key=True
    )
    encrypted_private_key: Mapped[bytes]


class ElectionRecord(Base):
    """What was fixed at close and at the tally, as the stored text. It is never rebuilt."""

    __tablename__ = "election_record"

    election_id: Mapped[UUID] = mapped_column(
        ForeignKey("election.id", ondelete="CASCADE"), primary_key=True
    )
    closing_json: Mapped[str]
    encrypted_totals_json: Mapped[str] = mapped_column(deferred=True)
    # The canonical tally that `results_hash` covers; null until the totals are decrypted.
    tally_json: Mapped[str | None]


class StoredRollPage(Base):
    """A copy of the sealed credential hashes, which outlives the registrants."""

    __tablename__ = "roll_page"

    election_id: Mapped[UUID] = mapped_column(
        ForeignKey("election_record.election_id", ondelete="CASCADE"), primary_key=True
    )
    page_index: Mapped[int] = mapped_column(primary_key=True)
    credential_hashes: Mapped[list[str]]


class StoredPartialDecryption(Base):
    __tablename__ = "partial_decryption"

    election_id: Mapped[UUID] = mapped_column(
        ForeignKey("election_record.election_id", ondelete="CASCADE"), primary_key=True
    )
    # A member of the sealed key. No foreign key, since the record outlives the account.
    account_id: Mapped[UUID] = mapped_column(primary_key=True)
    factors: Mapped[list[str | None]] = mapped_column(JSONB)
