from tallyseal.board.relay import delete_expired_blobs
from tallyseal.core.database import open_session
from tallyseal.core.jobs import register_periodic_task


@register_periodic_task(interval_seconds=60)
def delete_expired_relayed_shares() -> None:
    with open_session() as session:
        delete_expired_blobs(session)
