"""Attributes an ambiguous refusal to its recipient or to the mail setup.

Servers give the same reply, such as 550 5.7.1, for a blocked address and for a denied relay. The
setup works if the server still accepts a recipient that it accepted before.
"""

from collections.abc import Sequence
from email.utils import parseaddr

from sqlalchemy import func, select

from tallyseal.core.database import open_session
from tallyseal.core.settings import get_settings
from tallyseal.delivery.return_addresses import build_return_address
from tallyseal.delivery.smtp import SERVER_FAILURE, Outcome, SmtpPool
from tallyseal.notices.models import FailureReason, Notice, NoticeStatus

MAX_ISOLATED_REFUSAL_COUNT = 5


def resolve_refusals(pool: SmtpPool, notices: Sequence[Notice], batch_size: int) -> Outcome:
    """Return the outcome of `notices`, which had an `AMBIGUOUS_REFUSAL` among `batch_size` sent."""
    # A probe could not rule out a denied relay: its recipient may be in a domain of the server's.
    if len(notices) > max(MAX_ISOLATED_REFUSAL_COUNT, batch_size / 2):
        return SERVER_FAILURE
    recipient = find_probe_recipient([notice.recipient for notice in notices])
    if recipient and pool.probe_recipient(build_return_address(notices[0].id), recipient):
        return Outcome(NoticeStatus.BOUNCED, FailureReason.REFUSED)
    return SERVER_FAILURE


def find_probe_recipient(refused_addresses: Sequence[str]) -> str | None:
    """Return the recipient of the newest accepted notice that is comparable to the refused ones."""
    is_ascii = func.octet_length(Notice.recipient) == func.length(Notice.recipient)
    statement = select(Notice.recipient).where(
        Notice.status.in_([NoticeStatus.SENT, NoticeStatus.DELIVERED]),
        Notice.recipient.not_in(refused_addresses),
        is_ascii,
    )
    _, from_address = parseaddr(get_settings().mail_from)
    local_suffix = "@" + from_address.rpartition("@")[2].lower()
    if not all(address.endswith(local_suffix) for address in refused_addresses):
        # A server that denies relaying still accepts the addresses of its own domain.
        statement = statement.where(~Notice.recipient.endswith(local_suffix))
    with open_session() as session:
        return session.scalar(statement.order_by(Notice.sequence.desc()).limit(1))
