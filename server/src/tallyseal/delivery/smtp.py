"""Rate-limited SMTP sending over a few reused connections."""

import asyncio
import time
from collections.abc import Callable, Iterator, Sequence
from contextlib import suppress
from dataclasses import dataclass, field
from uuid import UUID

import structlog
from aiosmtplib import (
    SMTP,
    SMTPDataError,
    SMTPException,
    SMTPRecipientRefused,
    SMTPRecipientsRefused,
)

from tallyseal.core.settings import get_settings
from tallyseal.delivery.status_codes import classify_failure, has_status_code
from tallyseal.notices.models import FailureReason, NoticeStatus

TIMEOUT_SECONDS = 30
MIN_PERMANENT_REPLY_CODE = 500
# The replies to RCPT that RFC 5321 defines for a mailbox. Servers also use them to deny relaying.
MAILBOX_REPLY_CODES = (501, 550, 551, 552, 553)

logger = structlog.get_logger()


@dataclass(frozen=True)
class Envelope:
    notice_id: UUID
    return_address: str
    recipient: str
    content: bytes = field(repr=False)


@dataclass(frozen=True)
class Outcome:
    """The result of one attempt. The status `QUEUED` means a temporary failure."""

    status: NoticeStatus
    failure_reason: FailureReason | None = None


# The SMTP server is unreachable, or refuses for a cause that only the operator can correct.
SERVER_FAILURE = Outcome(NoticeStatus.QUEUED, FailureReason.SERVER_UNREACHABLE)
# A 5xx reply to RCPT that may concern the recipient or the setup. `refusals` replaces it.
AMBIGUOUS_REFUSAL = Outcome(NoticeStatus.QUEUED, FailureReason.REFUSED)

OutcomeHandler = Callable[[UUID, Outcome], None]


def classify_refusal(refusal: SMTPRecipientRefused | SMTPDataError) -> Outcome:
    if refusal.code < MIN_PERMANENT_REPLY_CODE:
        return Outcome(NoticeStatus.QUEUED, FailureReason.DEFERRED)
    if is_recipient_refusal(refusal):
        return Outcome(NoticeStatus.BOUNCED, classify_failure(refusal.message))
    # The text of the reply is not logged, since it may quote the message.
    logger.warning("smtp_refused", reply_code=refusal.code, error_type=type(refusal).__name__)
    return SERVER_FAILURE if isinstance(refusal, SMTPDataError) else AMBIGUOUS_REFUSAL


def is_recipient_refusal(refusal: SMTPRecipientRefused | SMTPDataError) -> bool:
    """A reply to DATA concerns the sender or the content, as the recipient was accepted before."""
    if isinstance(refusal, SMTPDataError):
        return False
    if has_status_code(refusal.message):
        return classify_failure(refusal.message) is not FailureReason.REFUSED
    return refusal.code in MAILBOX_REPLY_CODES


def create_client() -> SMTP:
    settings = get_settings()
    return SMTP(
        hostname=settings.smtp_host,
        port=settings.smtp_port,
        username=settings.smtp_username,
        password=settings.smtp_password.get_secret_value() if settings.smtp_password else None,
        use_tls=settings.smtp_security == "tls",
        start_tls=settings.smtp_security == "starttls",
        timeout=TIMEOUT_SECONDS,
    )


async def ensure_connection(client: SMTP) -> None:
    if not client.is_connected:
        await client.connect()
        await client.ehlo()


async def send_envelope(client: SMTP, envelope: Envelope) -> Outcome:
    needs_utf8 = not envelope.recipient.isascii()
    try:
        await ensure_connection(client)
        if needs_utf8 and not client.supports_extension("smtputf8"):
            return Outcome(NoticeStatus.BOUNCED, FailureReason.REFUSED)
        supports_dsn = client.supports_extension("dsn")
        await client.sendmail(
            envelope.return_address,
            [envelope.recipient],
            envelope.content,
            # RET=HDRS keeps the body, and with it the credential, out of reports (RFC 3461).
            mail_options=["SMTPUTF8"] * needs_utf8 + ["RET=HDRS"] * supports_dsn,
            rcpt_options=["NOTIFY=SUCCESS,FAILURE"] * supports_dsn,
        )
    except SMTPRecipientsRefused as error:
        return classify_refusal(error.recipients[0])
    except SMTPDataError as error:
        return classify_refusal(error)
    except (SMTPException, OSError) as error:
        logger.warning("smtp_unavailable", error=str(error))
        client.close()
        return SERVER_FAILURE
    return Outcome(NoticeStatus.SENT)


async def send_probe(client: SMTP, return_address: str, recipient: str) -> bool:
    try:
        await ensure_connection(client)
        await client.mail(return_address)
        try:
            await client.rcpt(recipient)
        finally:
            await client.rset()
    except SMTPRecipientRefused:
        return False
    except (SMTPException, OSError) as error:
        logger.warning("smtp_unavailable", error=str(error))
        client.close()
        return False
    return True


@dataclass
class Pacer:
    rate_per_second: float
    next_slot_time: float = 0

    def reserve_slot(self, now: float) -> float:
        """Return the seconds from `now` until the caller may send."""
        slot_time = max(now, self.next_slot_time)
        self.next_slot_time = slot_time + 1 / self.rate_per_second
        return slot_time - now


class SmtpPool:
    """Synchronous facade over `SMTP_CONNECTION_COUNT` connections, opened on first use."""

    def __init__(self) -> None:
        settings = get_settings()
        self._runner = asyncio.Runner()
        self._clients = [create_client() for _ in range(settings.smtp_connection_count)]
        self._pacer = Pacer(settings.mail_rate_per_second)

    @property
    def is_connected(self) -> bool:
        return any(client.is_connected for client in self._clients)

    def send_envelopes(self, envelopes: Sequence[Envelope], on_outcome: OutcomeHandler) -> None:
        """Call `on_outcome` once per envelope, as soon as its outcome is known."""
        pending = iter(envelopes)
        self._runner.run(self._run_clients(pending, on_outcome))
        for envelope in pending:
            on_outcome(envelope.notice_id, SERVER_FAILURE)

    def probe_recipient(self, return_address: str, recipient: str) -> bool:
        """Return whether the server accepts the ASCII address `recipient`. Sends no mail."""
        return self._runner.run(send_probe(self._clients[0], return_address, recipient))

    def close(self) -> None:
        for client in self._clients:
            if client.is_connected:
                with suppress(SMTPException, OSError):
                    self._runner.run(client.quit())
        self._runner.close()

    async def _run_clients(self, pending: Iterator[Envelope], on_outcome: OutcomeHandler) -> None:
        async with asyncio.TaskGroup() as tasks:
            for client in self._clients:
                tasks.create_task(self._run_client(client, pending, on_outcome))

    async def _run_client(
        self, client: SMTP, pending: Iterator[Envelope], on_outcome: OutcomeHandler
    ) -> None:
        for envelope in pending:
            await asyncio.sleep(self._pacer.reserve_slot(time.monotonic()))
            outcome = await send_envelope(client, envelope)
            on_outcome(envelope.notice_id, outcome)
            if outcome is SERVER_FAILURE and not client.is_connected:
                return
