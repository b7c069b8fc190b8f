from hashlib import sha256
from typing import BinaryIO

from sqlalchemy import func
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Session

from tallyseal.access.dependencies import Actor
from tallyseal.audit.chain import append_audit_entry
from tallyseal.core.rate_limits import RateLimit
from tallyseal.photos.audit_actions import PhotoAction
from tallyseal.photos.images import normalize_photo
from tallyseal.photos.models import Photo

# Twice the candidates of the largest ballot.
UPLOAD_LIMIT = RateLimit("photos_per_organisation", "1000 per day")


def store_photo(session: Session, actor: Actor, upload: BinaryIO) -> str:
    """Store the normalised image and return its hash. Repeating an upload is harmless."""
    UPLOAD_LIMIT.consume(str(actor.organisation_id))
    content = normalize_photo(upload)
    photo_hash = sha256(content).hexdigest()
    session.execute(
        insert(Photo)
        .values(hash=photo_hash, organisation_id=actor.organisation_id, content=content)
        .on_conflict_do_update(
            index_elements=[Photo.hash],
            set_={
                "organisation_id": func.coalesce(Photo.organisation_id, actor.organisation_id),
                "unused_since": None,
            },
        )
    )
    append_audit_entry(session, actor, PhotoAction.UPLOADED, {"photoHash": photo_hash})
    return photo_hash
