from datetime import timedelta

from sqlalchemy import delete, exists, func, update

from tallyseal.core.database import open_session
from tallyseal.core.jobs import register_periodic_task
from tallyseal.elections.models import Candidate
from tallyseal.photos.models import Photo

# A draft on an offline phone can refer to a photo that no stored candidate has.
UNUSED_PHOTO_RETENTION = timedelta(days=30)


@register_periodic_task(interval_seconds=3600)
def delete_unused_photos() -> None:
    """Delete the photos that no candidate has had for UNUSED_PHOTO_RETENTION."""
    is_used = exists().where(Candidate.photo_hash == Photo.hash)
    is_marked = Photo.unused_since.is_not(None)
    is_expired = Photo.unused_since < func.now() - UNUSED_PHOTO_RETENTION
    with open_session() as session:
        session.execute(update(Photo).where(is_used, is_marked).values(unused_since=None))
        session.execute(update(Photo).where(~is_used, ~is_marked).values(unused_since=func.now()))
        session.execute(delete(Photo).where(~is_used, is_expired))
