from collections.abc import Sequence

from sqlalchemy.orm import Session

from tallyseal.amendments.candidates import describe_amendments
from tallyseal.amendments.schemas import AmendmentDetails
from tallyseal.core.inputs import Locale
from tallyseal.core.links import build_result_url
from tallyseal.core.translation import format_date_time, translate
from tallyseal.elections.models import AmendmentKind, Election
from tallyseal.notices.content import Composer, MailAction, MailContent
from tallyseal.notices.models import Notice, NoticeKind


def compose_amendment_mail(session: Session, notices: Sequence[Notice]) -> list[MailContent]:
    election = session.get_one(Election, notices[0].election_id)
    amendments = describe_amendments(session, election).amendments
    return [
        _build_content(notice.locale, election, amendments[notice.params["position"]])
        for notice in notices
    ]


def _build_content(locale: Locale, election: Election, amendment: AmendmentDetails) -> MailContent:
    params = {"title": election.title}
    if amendment.closes_at is not None:
        params["time"] = format_date_time(locale, amendment.closes_at, election.time_zone)
    if amendment.candidate is not None:
        params |= {"name": amendment.candidate.name, "office": amendment.candidate.office_title}
    key = f"amendments.{amendment.kind}"
    record_action = MailAction(
        translate(locale, "amendments.viewRecord"), build_result_url(election.id)
    )
    return MailContent(
        subject=translate(locale, f"{key}.subject", **params),
        heading=translate(locale, f"{key}.heading", **params),
        paragraphs=[
            translate(locale, f"{key}.change", **params),
            translate(locale, f"{key}.effect", **params),
        ],
        details=[(translate(locale, "amendments.reason"), amendment.reason)],
        # The record of any other election becomes public only at close.
        action=record_action if amendment.kind is AmendmentKind.CANCELLATION else None,
        footnotes=[translate(locale, "amendments.footnote")],
    )


COMPOSERS: dict[NoticeKind, Composer] = {NoticeKind.AMENDMENT: compose_amendment_mail}
