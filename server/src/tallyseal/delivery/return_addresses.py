"""Per-notice envelope senders, `<mailbox>+<token>@<domain>`, to which reports return."""

import hmac
import re
from base64 import b32decode, b32encode
from email.utils import parseaddr
from uuid import UUID

from tallyseal.core.settings import get_settings

# With the 16 bytes of the id this makes 40 base32 symbols, without padding.
SIGNATURE_BYTE_COUNT = 9
TOKEN_PATTERN = re.compile(r"\+([a-z2-7]{40})@", re.ASCII | re.IGNORECASE)


def sign_notice_id(notice_id: UUID) -> str:
    """Anyone can mail the return mailbox, so a token must not follow from the id alone."""
    secret = get_settings().delivery_report_secret.get_secret_value().encode()
    signature = hmac.digest(secret, b"return-address:" + notice_id.bytes, "sha256")
    return b32encode(notice_id.bytes + signature[:SIGNATURE_BYTE_COUNT]).decode().lower()


def build_return_address(notice_id: UUID) -> str:
    settings = get_settings()
    _, address = parseaddr(settings.mail_return_address or settings.mail_from)
    mailbox, _, domain = address.rpartition("@")
    return f"{mailbox}+{sign_notice_id(notice_id)}@{domain}"


def parse_return_address(address: str) -> UUID | None:
    """Return the notice id in `address`, or None if its token is missing or forged."""
    match = TOKEN_PATTERN.search(address)
    if match is None:
        return None
    notice_id = UUID(bytes=b32decode(match[1], casefold=True)[:-SIGNATURE_BYTE_COUNT])
    return notice_id if hmac.compare_digest(match[1].lower(), sign_notice_id(notice_id)) else None
