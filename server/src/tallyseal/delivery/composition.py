"""Turns notices into envelopes, through the composers of the domains."""

from collections.abc import Mapping, Sequence
from functools import cache

from sqlalchemy.orm import Session

from tallyseal.access.models import Organisation
from tallyseal.core.discovery import import_domain_modules
from tallyseal.delivery.outcomes import record_outcome
from tallyseal.delivery.rendering import Sender, build_envelope
from tallyseal.delivery.smtp import Envelope, Outcome
from tallyseal.notices.content import Composer
from tallyseal.notices.models import Notice, NoticeKind, NoticeStatus
from tallyseal.notices.preferences import find_reply_to


@cache
def load_composers() -> Mapping[NoticeKind, Composer]:
    return {
        kind: composer
        for module in import_domain_modules("mail")
        for kind, composer in module.COMPOSERS.items()
    }


def compose_envelopes(session: Session, notices: Sequence[Notice]) -> list[Envelope]:
    """Compose `notices`, which share a kind, organisation and election. Cancel obsolete ones."""
    sender = find_sender(session, notices[0])
    contents = load_composers()[notices[0].kind](session, notices)
    envelopes = []
    for notice, content in zip(notices, contents, strict=True):
        if content is None:
            record_outcome(session, notice, Outcome(NoticeStatus.CANCELLED))
        else:
            envelopes.append(build_envelope(notice, content, sender))
    return envelopes


def find_sender(session: Session, notice: Notice) -> Sender:
    if notice.organisation_id is None:
        return Sender()
    organisation = session.get_one(Organisation, notice.organisation_id)
    return Sender(organisation.name, find_reply_to(session, organisation.id, notice.election_id))
