"""Parser of RFC 3464 delivery status notifications."""

from dataclasses import dataclass
from email import message_from_bytes, message_from_string
from email.message import Message
from email.utils import getaddresses
from enum import StrEnum

from tallyseal.delivery.status_codes import classify_failure
from tallyseal.notices.models import FailureReason

RETURN_ADDRESS_HEADERS = ("X-Original-To", "Delivered-To", "To")


class ReportAction(StrEnum):
    """The Action field, RFC 3464 section 2.3.3."""

    FAILED = "failed"
    DELAYED = "delayed"
    DELIVERED = "delivered"
    RELAYED = "relayed"
    EXPANDED = "expanded"


class MalformedReportError(Exception):
    """The message is not a delivery status notification. Never quotes the message."""


@dataclass(frozen=True)
class DeliveryReport:
    return_addresses: list[str]
    action: ReportAction
    failure_reason: FailureReason | None


def parse_report(content: bytes) -> DeliveryReport:
    """Extract the outcome from a raw report. A notice has one recipient, so the first counts."""
    try:
        message = message_from_bytes(content)
        headers = [str(v) for name in RETURN_ADDRESS_HEADERS for v in message.get_all(name, [])]
        return_addresses = [address for _, address in getaddresses(headers)]
        fields = find_recipient_fields(message)
    except (RecursionError, ValueError, TypeError) as error:
        raise MalformedReportError("content is not a MIME message") from error
    action = parse_action(str(fields["Action"]))
    failure_reason = (
        classify_failure(str(fields.get("Status", ""))) if action is ReportAction.FAILED else None
    )
    return DeliveryReport(return_addresses, action, failure_reason)


def find_recipient_fields(message: Message) -> Message:
    if message.get_content_type() != "multipart/report":
        raise MalformedReportError("Content-Type is not multipart/report")
    # Only direct children count: the quoted original may itself contain a report.
    for part in get_subparts(message):
        for fields in get_field_groups(part):
            if "Action" in fields:
                return fields
    raise MalformedReportError("no message/delivery-status part has an Action field")


def get_field_groups(part: Message) -> list[Message]:
    if part.get_content_type() == "message/delivery-status":
        return get_subparts(part)
    if part.get_content_type() == "message/global-delivery-status":
        # RFC 6533. The library reads it as one message, whose body holds the per-recipient fields.
        return [message_from_string(str(child.get_payload())) for child in get_subparts(part)]
    return []


def get_subparts(message: Message) -> list[Message]:
    payload = message.get_payload() if message.is_multipart() else []
    return [part for part in payload if isinstance(part, Message)]


def parse_action(field_value: str) -> ReportAction:
    keyword = field_value.partition("(")[0].strip().lower()
    try:
        return ReportAction(keyword)
    except ValueError:
        raise MalformedReportError("the Action field has an unknown value") from None
