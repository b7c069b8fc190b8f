from collections.abc import Sequence

from sqlalchemy.orm import Session

from tallyseal.core.inputs import Locale
from tallyseal.core.translation import format_date_time, translate
from tallyseal.elections.models import Election
from tallyseal.notices.content import Composer, MailContent
from tallyseal.notices.models import Notice, NoticeKind
from tallyseal.write_ins.moderation import summarise_write_ins


def compose_alerts(session: Session, notices: Sequence[Notice]) -> list[MailContent | None]:
    election = session.get_one(Election, notices[0].election_id)
    summary = summarise_write_ins(session, election)
    closes_at = election.closes_at
    if closes_at is None or not summary.is_moderation_open or summary.pending_count == 0:
        return [None] * len(notices)

    def compose_alert(locale: Locale) -> MailContent:
        close_time = format_date_time(locale, closes_at, election.time_zone)
        return MailContent(
            subject=translate(locale, "write_ins.alert.subject", election=election.title),
            heading=translate(locale, "write_ins.alert.heading", count=summary.pending_count),
            paragraphs=[
                translate(
                    locale, "write_ins.alert.deadline", election=election.title, time=close_time
                ),
                translate(locale, "write_ins.alert.consequence"),
            ],
        )

    return [compose_alert(notice.locale) for notice in notices]


COMPOSERS: dict[NoticeKind, Composer] = {NoticeKind.WRITE_IN_ALERT: compose_alerts}
