from collections.abc import Sequence

from sqlalchemy import select
from sqlalchemy.orm import Session

from tallyseal.core.inputs import Locale
from tallyseal.core.links import build_result_url
from tallyseal.core.translation import translate
from tallyseal.elections.models import Election
from tallyseal.notices.content import Composer, MailAction, MailContent
from tallyseal.notices.models import Notice, NoticeKind
from tallyseal.participation.bitmap import read_voted_bits
from tallyseal.registration.models import Registrant
from tallyseal.results.stored_record import SealedResult


def compose_result_mail(session: Session, notices: Sequence[Notice]) -> list[MailContent | None]:
    election = session.get_one(Election, notices[0].election_id)
    result = SealedResult(session, election)
    voted_bits = read_voted_bits(session, election.id)
    rows = session.execute(
        select(Registrant.id, Registrant.roll_index).where(
            Registrant.id.in_([notice.registrant_id for notice in notices])
        )
    )
    has_voted = {row.id: voted_bits.has_voted(row.roll_index) for row in rows}
    return [
        _compose_result(notice.locale, result, has_voted[notice.registrant_id])
        if notice.registrant_id in has_voted
        else None
        for notice in notices
    ]


def _compose_result(locale: Locale, result: SealedResult, has_voted: bool) -> MailContent:
    title = result.configuration.title
    turnout = translate(
        locale,
        "results.turnoutValue",
        ballotCount=result.tally.ballot_count,
        rollSize=result.tally.roll_size,
    )
    paragraphs = [translate(locale, "results.mail.introduction", election=title)]
    if result.tally.quorum is not None and not result.tally.quorum.met:
        paragraphs.append(translate(locale, "results.mail.quorumMissed"))
    paragraphs.append(
        translate(locale, "results.mail.voted" if has_voted else "results.mail.notVoted")
    )
    return MailContent(
        subject=translate(locale, "results.mail.subject", election=title),
        heading=translate(locale, "results.mail.heading"),
        paragraphs=paragraphs,
        action=MailAction(
            translate(locale, "results.mail.action"),
            build_result_url(result.configuration.election_id, result.results_hash),
        ),
        details=[
            (translate(locale, "results.turnout"), turnout),
            (translate(locale, "results.seals.results.title"), result.results_hash),
        ],
        footnotes=[translate(locale, "results.mail.footnote")],
    )


COMPOSERS: dict[NoticeKind, Composer] = {NoticeKind.RESULT: compose_result_mail}
