"""RFC 3464 delivery reports, posted to the API as an operator's mail server would."""

import logging

import httpx2

REQUEST_TIMEOUT_SECONDS = 30
BOUNDARY = "delivery-report-boundary"

logger = logging.getLogger(__name__)


def build_report(
    *, return_address: str, recipient: str, action: str, status: str, original_content: bytes
) -> bytes:
    """Build a report that quotes `original_content` in full, as real mail servers do."""
    lines = [
        "From: Mail Delivery System <mailer-daemon@example.org>",
        f"To: {return_address}",
        "Subject: Delivery status notification",
        "MIME-Version: 1.0",
        f'Content-Type: multipart/report; report-type=delivery-status; boundary="{BOUNDARY}"',
        "",
        f"--{BOUNDARY}",
        "Content-Type: text/plain",
        "",
        f"Delivery status: {action}.",
        f"--{BOUNDARY}",
        "Content-Type: message/delivery-status",
        "",
        "Reporting-MTA: dns; mail.example.org",
        "",
        f"Final-Recipient: rfc822; {recipient}",
        f"Action: {action}",
        f"Status: {status}",
        "",
        f"--{BOUNDARY}",
        "Content-Type: message/rfc822",
        "",
        "",
    ]
    return "\r\n".join(lines).encode() + original_content + f"\r\n--{BOUNDARY}--\r\n".encode()


def post_report(report: bytes, *, api_url: str, secret: str) -> None:
    headers = {"Authorization": f"Bearer {secret}", "Content-Type": "message/rfc822"}
    url = f"{api_url.rstrip('/')}/delivery-reports"
    try:
        httpx2.post(
            url, content=report, headers=headers, timeout=REQUEST_TIMEOUT_SECONDS, trust_env=False
        ).raise_for_status()
    except httpx2.HTTPError as error:
        logger.warning("POST %s failed: %s", url, error)
