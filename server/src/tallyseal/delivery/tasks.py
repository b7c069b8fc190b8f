from tallyseal.core.jobs import dispatch_task, register_periodic_task
from tallyseal.delivery.reminders import queue_due_reminders
from tallyseal.delivery.sender import send_due_notices

# A large mailing yields this often, so that other tasks and shutdowns do not wait for it.
SEND_TIMEOUT_SECONDS = 15


@register_periodic_task()
def send_notices() -> None:
    """Also periodic, for retries and for notices queued while Redis was down."""
    if send_due_notices(SEND_TIMEOUT_SECONDS):
        dispatch_task(send_notices)


@register_periodic_task()
def send_scheduled_reminders() -> None:
    queue_due_reminders()
