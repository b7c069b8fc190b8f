"""The contract between a domain's `mail.py` and the sender.

A `mail.py` exports `COMPOSERS: dict[NoticeKind, Composer]`. The sender calls a composer with
notices that share one kind and one `election_id`, commits the session, and only then sends. A
composer therefore generates tokens and credentials itself, and no secret is stored in a notice.
"""

from collections.abc import Callable, Sequence
from dataclasses import dataclass

from sqlalchemy.orm import Session

from tallyseal.notices.models import Notice


@dataclass(frozen=True)
class MailAction:
    label: str
    url: str


@dataclass(frozen=True, kw_only=True, repr=False)
class MailContent:
    """Translated plain text, in display order. The layout adds the greeting and all escaping."""

    subject: str
    heading: str
    paragraphs: Sequence[str]
    organiser_message: str = ""
    code: str | None = None
    action: MailAction | None = None
    details: Sequence[tuple[str, str]] = ()
    footnotes: Sequence[str] = ()


Composer = Callable[[Session, Sequence[Notice]], Sequence[MailContent | None]]
"""Returns one item per notice, in order; `None` marks a notice as obsolete and skips it."""
