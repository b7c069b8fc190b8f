from tallyseal.accounts.sign_up import delete_expired_sign_ups
from tallyseal.core.database import open_session
from tallyseal.core.jobs import register_periodic_task


@register_periodic_task(interval_seconds=3600)
def purge_sign_ups() -> None:
    with open_session() as session:
        delete_expired_sign_ups(session)
