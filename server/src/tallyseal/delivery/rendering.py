"""Renders composed content as a MIME message with a text and an HTML part."""

from collections.abc import Mapping
from dataclasses import dataclass
from email import policy
from email.charset import QP, Charset
from email.header import Header
from email.mime.multipart import MIMEMultipart
from email.mime.nonmultipart import MIMENonMultipart
from email.utils import formataddr, formatdate, make_msgid, parseaddr

from email_validator import validate_email
from jinja2 import Environment, PackageLoader, StrictUndefined, select_autoescape

from tallyseal.core.settings import get_settings
from tallyseal.core.translation import translate
from tallyseal.delivery.return_addresses import build_return_address
from tallyseal.delivery.smtp import Envelope
from tallyseal.notices.content import MailContent
from tallyseal.notices.models import Notice

PRODUCT_NAME = "Tallyseal"

# Quoted-printable text never contains "=_", so no body can end a part early.
BOUNDARY = "=_alternative"
SMTP_POLICY = policy.compat32.clone(linesep="\r\n", mangle_from_=False)
BODY_CHARSET = Charset("utf-8")
BODY_CHARSET.body_encoding = QP

templates = Environment(
    loader=PackageLoader("tallyseal.delivery"),
    autoescape=select_autoescape(["html.jinja"]),
    undefined=StrictUndefined,
    trim_blocks=True,
    auto_reload=False,
)


@dataclass(frozen=True)
class Sender:
    name: str = PRODUCT_NAME
    reply_to: str | None = None


def build_envelope(notice: Notice, content: MailContent, sender: Sender) -> Envelope:
    recipient = encode_address(notice.recipient)
    _, from_address = parseaddr(get_settings().mail_from)
    subject = Header(collapse_whitespace(content.subject), "utf-8", header_name="Subject")
    # Encoded here, not by `EmailMessage`: that decodes encoded words inside a value, and so would
    # turn an organisation named "=?utf-8?q?=0D=0A...?=" into a line break.
    headers = {
        "From": formataddr((collapse_whitespace(sender.name), from_address)),
        "To": recipient,
        "Subject": subject.encode(linesep="\r\n"),
        "Date": formatdate(usegmt=True),
        "Message-ID": make_msgid(domain=from_address.rpartition("@")[2]),
        "Auto-Submitted": "auto-generated",
        "Content-Language": notice.locale.value,
    }
    if sender.reply_to and (reply_to := encode_address(sender.reply_to)).isascii():
        headers["Reply-To"] = reply_to
    header_lines = "".join(f"{name}: {value}\r\n" for name, value in headers.items())
    return Envelope(
        notice_id=notice.id,
        return_address=build_return_address(notice.id),
        recipient=recipient,
        content=header_lines.encode() + encode_bodies(render_bodies(notice, content, sender)),
    )


def encode_bodies(bodies: Mapping[str, str]) -> bytes:
    """Return the MIME headers and the body of a multipart/alternative message."""
    message = MIMEMultipart("alternative", BOUNDARY)
    for subtype, body in bodies.items():
        part = MIMENonMultipart("text", subtype, charset="utf-8")
        part.set_payload(body, BODY_CHARSET)
        message.attach(part)
    return message.as_bytes(policy=SMTP_POLICY)


def render_bodies(notice: Notice, content: MailContent, sender: Sender) -> dict[str, str]:
    """Return the bodies by MIME subtype, in increasing order of preference."""
    locale = notice.locale
    greeting_key = "greeting" if notice.recipient_name else "anonymousGreeting"
    context = {
        "locale": locale.value,
        "content": content,
        "sender_name": sender.name,
        "greeting": translate(locale, f"delivery.{greeting_key}", name=notice.recipient_name),
        "organiser_message_label": translate(locale, "delivery.organiserMessage"),
        "footer": translate(locale, "delivery.footer"),
    }
    return {
        "plain": templates.get_template("mail.txt.jinja").render(context),
        "html": templates.get_template("mail.html.jinja").render(context),
    }


def collapse_whitespace(text: str) -> str:
    return " ".join(text.split())


def encode_address(address: str) -> str:
    """Convert an international domain to IDNA, so that only a non-ASCII mailbox needs SMTPUTF8."""
    if address.isascii():
        return address
    return validate_email(address, check_deliverability=False).ascii_email or address
