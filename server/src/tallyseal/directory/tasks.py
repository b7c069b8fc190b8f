from datetime import timedelta

from sqlalchemy import delete, func

from tallyseal.core.database import open_session
from tallyseal.core.jobs import register_periodic_task
from tallyseal.directory.models import MemberImport

IMPORT_LIFETIME = timedelta(hours=2)


@register_periodic_task(interval_seconds=600)
def delete_expired_imports() -> None:
    """An upload that was never confirmed holds personal data."""
    with open_session() as session:
        session.execute(
            delete(MemberImport).where(MemberImport.created_at < func.now() - IMPORT_LIFETIME)
        )
