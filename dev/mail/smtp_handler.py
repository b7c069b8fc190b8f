"""SMTP behaviour of the development mail server, selected by the recipient's domain."""

import asyncio
from collections.abc import Callable
from dataclasses import dataclass

from aiosmtpd.smtp import SMTP, Envelope, Session
from inbox import Inbox
from reports import build_report

REPORT_DELAY_SECONDS = 1

REFUSALS_BY_DOMAIN = {
    "451.example.org": "451 4.3.0 Try again later",
    "550.example.org": "550 5.1.1 No such mailbox",
}
REPORTS_BY_DOMAIN = {
    "bounce.example.org": ("failed", "5.1.1"),
    "full.example.org": ("failed", "5.2.2"),
    "delivered.example.org": ("delivered", "2.0.0"),
}


def get_domain(address: str) -> str:
    return address.rpartition("@")[2].lower()


@dataclass
class InboxHandler:
    """aiosmtpd handler; the library fixes the names and signatures of the hooks."""

    inbox: Inbox
    submit_report: Callable[[bytes], None]

    async def handle_RCPT(  # noqa: N802
        self,
        _server: SMTP,
        _session: Session,
        envelope: Envelope,
        address: str,
        _options: list[str],
    ) -> str:
        if refusal := REFUSALS_BY_DOMAIN.get(get_domain(address)):
            return refusal
        envelope.rcpt_tos.append(address)
        return "250 OK"

    async def handle_DATA(  # noqa: N802
        self, _server: SMTP, _session: Session, envelope: Envelope
    ) -> str:
        content = envelope.original_content or b""
        for recipient in envelope.rcpt_tos:
            action, status = REPORTS_BY_DOMAIN.get(get_domain(recipient), ("", ""))
            if action != "failed":
                self.inbox.add_message(recipient, content)
            if action:
                self.schedule_report(
                    build_report(
                        return_address=envelope.mail_from or "",
                        recipient=recipient,
                        action=action,
                        status=status,
                        original_content=content,
                    )
                )
        return "250 OK"

    def schedule_report(self, report: bytes) -> None:
        loop = asyncio.get_running_loop()
        loop.call_later(
            REPORT_DELAY_SECONDS, loop.run_in_executor, None, self.submit_report, report
        )
