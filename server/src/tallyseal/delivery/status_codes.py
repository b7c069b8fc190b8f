"""Classification of RFC 3463 enhanced status codes."""

import re

from tallyseal.notices.models import FailureReason

STATUS_CODE_PATTERN = re.compile(r"\s*[245]\.(\d{1,3})\.(\d{1,3})\b", re.ASCII)

ADDRESSING_SUBJECT = 1
FAILURE_REASONS = {
    # These two concern the sender's address, although servers give them in reply to RCPT.
    (1, 7): FailureReason.REFUSED,
    (1, 8): FailureReason.REFUSED,
    (2, 1): FailureReason.ADDRESS_NOT_FOUND,
    (2, 2): FailureReason.MAILBOX_FULL,
    (4, 4): FailureReason.ADDRESS_NOT_FOUND,
}


def classify_failure(status_text: str) -> FailureReason:
    """Map the status code at the start of `status_text` to a reason.

    Only the reason is stored: the rest of a server's reply may quote the message.
    """
    match = STATUS_CODE_PATTERN.match(status_text)
    if match is None:
        return FailureReason.REFUSED
    subject, detail = int(match[1]), int(match[2])
    is_address_error = subject == ADDRESSING_SUBJECT
    default_reason = FailureReason.ADDRESS_NOT_FOUND if is_address_error else FailureReason.REFUSED
    return FAILURE_REASONS.get((subject, detail), default_reason)
