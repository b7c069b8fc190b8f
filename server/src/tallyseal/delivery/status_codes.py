"""Classification of RFC 3463 enhanced status codes."""

import re

from tallyseal.notices.models import FailureReason

STATUS_CODE_PATTERN = re.compile(r"\s*[245]\.(\d{1,3})\.(\d{1,3})\b", re.ASCII)

# By subject and detail. Servers also use X.1.0, X.1.7 and X.1.8 for the sender's address.
RECIPIENT_FAILURE_REASONS = {
    (1, 1): FailureReason.ADDRESS_NOT_FOUND,
    (1, 2): FailureReason.ADDRESS_NOT_FOUND,
    (1, 3): FailureReason.ADDRESS_NOT_FOUND,
    (1, 4): FailureReason.ADDRESS_NOT_FOUND,
    (1, 6): FailureReason.ADDRESS_NOT_FOUND,
    (1, 10): FailureReason.ADDRESS_NOT_FOUND,
    (2, 1): FailureReason.ADDRESS_NOT_FOUND,
    (2, 2): FailureReason.MAILBOX_FULL,
    (4, 4): FailureReason.ADDRESS_NOT_FOUND,
}


def has_status_code(status_text: str) -> bool:
    return STATUS_CODE_PATTERN.match(status_text) is not None


def classify_failure(status_text: str) -> FailureReason:
    """Map the status code at the start of `status_text` to a reason.

    `REFUSED` means that no code attributes the failure to the recipient. Only the reason is
    stored: the rest of a server's reply may quote the message.
    """
    match = STATUS_CODE_PATTERN.match(status_text)
    if match is None:
        return FailureReason.REFUSED
    return RECIPIENT_FAILURE_REASONS.get((int(match[1]), int(match[2])), FailureReason.REFUSED)
