"""Runs the real sender against an SMTP server on loopback, and returns what it received."""

import socket
from contextlib import contextmanager
from dataclasses import dataclass, field
from email import message_from_bytes, policy
from email.message import EmailMessage
from unittest.mock import patch

from aiosmtpd.controller import Controller

from tallyseal.core.settings import get_settings
from tallyseal.delivery.sender import send_due_notices


@dataclass(frozen=True)
class SentMail:
    to: str
    return_address: str
    message: EmailMessage

    @property
    def subject(self):
        return str(self.message["Subject"])

    @property
    def reply_to(self):
        return self.message["Reply-To"]

    @property
    def text(self):
        return self.message.get_body(("plain",)).get_content().replace("\r\n", "\n")

    @property
    def html(self):
        return self.message.get_body(("html",)).get_content()


@dataclass
class Outbox:
    """An aiosmtpd handler. `replies` maps a recipient, "MAIL" or "DATA" to a refusal."""

    replies: dict[str, str] = field(default_factory=dict)
    mails: list[SentMail] = field(default_factory=list)
    client_addresses: set[tuple[str, int]] = field(default_factory=set)

    async def handle_MAIL(self, server, session, envelope, address, options):  # noqa: N802
        if "MAIL" in self.replies:
            return self.replies["MAIL"]
        envelope.mail_from = address
        return "250 OK"

    async def handle_RCPT(self, server, session, envelope, address, options):  # noqa: N802
        if address in self.replies:
            return self.replies[address]
        envelope.rcpt_tos.append(address)
        return "250 OK"

    async def handle_DATA(self, server, session, envelope):  # noqa: N802
        if "DATA" in self.replies:
            return self.replies["DATA"]
        message = message_from_bytes(envelope.original_content, policy=policy.default)
        self.mails.append(SentMail(envelope.rcpt_tos[0], envelope.mail_from, message))
        self.client_addresses.add(session.peer)
        return "250 OK"


def find_free_port():
    with socket.create_server(("127.0.0.1", 0)) as listener:
        return listener.getsockname()[1]


@contextmanager
def run_smtp_server(outbox):
    controller = Controller(outbox, "127.0.0.1", find_free_port(), server_hostname="localhost")
    controller.start()
    try:
        with patch.object(get_settings(), "smtp_port", controller.port):
            yield outbox
    finally:
        controller.stop()


def send_queued_mail(session, replies=None):
    """Commit `session`, send every due notice, and return the accepted mails."""
    session.commit()
    with run_smtp_server(Outbox(replies or {})) as outbox:
        send_due_notices(timeout_seconds=600)
    session.expire_all()
    return outbox.mails
