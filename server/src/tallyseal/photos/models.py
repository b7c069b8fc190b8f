from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from tallyseal.core.models import Base


class Photo(Base):
    """A square JPEG. `hash` is the SHA-256 of `content`, which the configuration seals."""

    __tablename__ = "photo"

    hash: Mapped[str] = mapped_column(primary_key=True)
    # The uploader. Null after its deletion, when only sealed records keep the photo.
    organisation_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("organisation.id", ondelete="SET NULL"), index=True
    )
    content: Mapped[bytes]
    # When the clean-up task first found that no candidate has this photo.
    unused_since: Mapped[datetime | None]
