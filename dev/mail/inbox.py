"""In-memory store of the messages that the development SMTP server accepted."""

import zlib
from collections import defaultdict
from dataclasses import dataclass, field
from datetime import datetime
from email import message_from_bytes, policy
from email.message import EmailMessage


@dataclass(frozen=True)
class StoredMessage:
    """One accepted message. Parsing is deferred so that benchmarks measure the sender."""

    index: int
    recipient: str
    received_at: datetime
    compressed_content: bytes

    def parse_content(self) -> EmailMessage:
        return message_from_bytes(zlib.decompress(self.compressed_content), policy=policy.default)

    def to_json(self) -> dict[str, str | None]:
        message = self.parse_content()
        return {
            "to": self.recipient,
            "from": message["From"],
            "subject": message["Subject"],
            "text": get_body(message, "plain"),
            "html": get_body(message, "html"),
            "replyTo": message["Reply-To"],
        }


def get_body(message: EmailMessage, subtype: str) -> str:
    part = message.get_body(preferencelist=(subtype,))
    return "" if part is None else str(part.get_content()).replace("\r\n", "\n")


@dataclass
class Inbox:
    messages: list[StoredMessage] = field(default_factory=list)
    messages_by_recipient: defaultdict[str, list[StoredMessage]] = field(
        default_factory=lambda: defaultdict(list)
    )

    def add_message(self, recipient: str, content: bytes) -> None:
        message = StoredMessage(
            len(self.messages), recipient, datetime.now().astimezone(), zlib.compress(content, 1)
        )
        self.messages.append(message)
        self.messages_by_recipient[recipient.lower()].append(message)

    def list_messages(self, recipient: str = "") -> list[StoredMessage]:
        """Return the messages to `recipient`, or all if it is empty, oldest first."""
        if not recipient:
            return self.messages
        return self.messages_by_recipient.get(recipient.strip().lower(), [])
