"""Composes the mail about registration and credentials."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.orm import Session

from tallyseal.core.errors import ApiError
from tallyseal.core.inputs import Locale
from tallyseal.core.links import build_credential_url, build_new_code_url
from tallyseal.core.translation import format_date_time, translate
from tallyseal.elections.models import Election
from tallyseal.notices.content import Composer, MailAction, MailContent
from tallyseal.notices.models import Notice, NoticeKind, NoticeStatus
from tallyseal.notices.preferences import get_credential_message
from tallyseal.registration.credentials import generate_credential, hash_credential
from tallyseal.registration.lost_codes import LINK_LIFETIME_HOURS, create_new_code_token
from tallyseal.registration.models import Registrant, RegistrantStatus
from tallyseal.registration.roll_lock import lock_roll


def compose_credentials(session: Session, notices: Sequence[Notice]) -> list[MailContent | None]:
    """Generate each code and store its hash. The plain code exists only in the returned content."""
    election = session.get_one(Election, notices[0].election_id)
    try:
        lock_roll(session, election.id)
    except ApiError:
        return [None] * len(notices)
    voters = fetch_registrants(session, notices, RegistrantStatus.APPROVED)
    message = get_credential_message(session, election.id)

    def compose_credential(notice: Notice) -> MailContent:
        code = generate_credential()
        voters[notice.id].credential_hash = hash_credential(code)
        is_replacement = notice.params.get("isReplacement", False)
        return build_credential_content(
            election, notice.locale, code, message, is_replacement=is_replacement
        )

    return [compose_credential(notice) if notice.id in voters else None for notice in notices]


def build_credential_content(
    election: Election, locale: Locale, code: str, message: str, *, is_replacement: bool = False
) -> MailContent:
    key = "registration.newCredential" if is_replacement else "registration.credential"
    return MailContent(
        subject=translate(locale, f"{key}.subject", title=election.title),
        heading=translate(locale, f"{key}.heading"),
        paragraphs=[translate(locale, f"{key}.body", title=election.title)],
        organiser_message=message,
        code=code,
        action=MailAction(
            translate(locale, "registration.credential.action"), build_credential_url(code)
        ),
        details=build_schedule_details(election, locale),
        footnotes=[
            translate(locale, "registration.credential.privacy"),
            translate(locale, "registration.credential.latestOnly"),
        ],
    )


def build_schedule_details(election: Election, locale: Locale) -> list[tuple[str, str]]:
    times = {"opensAt": election.opens_at, "closesAt": election.closes_at}
    return [
        (
            translate(locale, f"registration.{key}"),
            format_date_time(locale, time, election.time_zone),
        )
        for key, time in times.items()
        if time is not None
    ]


def compose_lost_codes(session: Session, notices: Sequence[Notice]) -> list[MailContent | None]:
    election = session.get_one(Election, notices[0].election_id)
    voters = fetch_registrants(session, notices, RegistrantStatus.APPROVED)

    def compose_lost_code(notice: Notice) -> MailContent:
        locale = notice.locale
        url = build_new_code_url(create_new_code_token(voters[notice.id]))
        return MailContent(
            subject=translate(locale, "registration.lostCode.subject", title=election.title),
            heading=translate(locale, "registration.lostCode.heading"),
            paragraphs=[translate(locale, "registration.lostCode.body", title=election.title)],
            action=MailAction(translate(locale, "registration.lostCode.action"), url),
            footnotes=[
                translate(locale, "registration.lostCode.expiry", count=LINK_LIFETIME_HOURS),
                translate(locale, "registration.lostCode.notYou"),
            ],
        )

    return [compose_lost_code(notice) if notice.id in voters else None for notice in notices]


def create_announcement_composer(key: str, status: RegistrantStatus | None = None) -> Composer:
    """Return a composer of mail without an action, obsolete once the registrant leaves `status`."""

    def compose_announcements(
        session: Session, notices: Sequence[Notice]
    ) -> list[MailContent | None]:
        title = session.get_one(Election, notices[0].election_id).title
        registrants = fetch_registrants(session, notices, status) if status else None
        return [
            MailContent(
                subject=translate(notice.locale, f"{key}.subject", title=title),
                heading=translate(notice.locale, f"{key}.heading"),
                paragraphs=[
                    translate(notice.locale, f"{key}.body", title=title),
                    translate(notice.locale, f"{key}.advice"),
                ],
            )
            if registrants is None or notice.id in registrants
            else None
            for notice in notices
        ]

    return compose_announcements


def fetch_registrants(
    session: Session, notices: Sequence[Notice], status: RegistrantStatus
) -> dict[UUID, Registrant]:
    """Map notice ids to registrants, omitting notices that a later change made obsolete."""
    rows = session.execute(
        select(Notice.id, Notice.status, Registrant)
        .join(Registrant, Registrant.id == Notice.registrant_id)
        .where(Notice.id.in_([notice.id for notice in notices]))
    )
    recipients = {notice.id: notice.recipient for notice in notices}
    return {
        notice_id: registrant
        for notice_id, notice_status, registrant in rows
        if notice_status is NoticeStatus.QUEUED
        and registrant.status is status
        and registrant.email == recipients[notice_id]
    }


COMPOSERS: dict[NoticeKind, Composer] = {
    NoticeKind.CREDENTIAL: compose_credentials,
    NoticeKind.LOST_CODE: compose_lost_codes,
    NoticeKind.REJECTION: create_announcement_composer(
        "registration.rejection", RegistrantStatus.REJECTED
    ),
    NoticeKind.REMOVAL: create_announcement_composer(
        "registration.removal", RegistrantStatus.REMOVED
    ),
    NoticeKind.ADDRESS_CHANGE: create_announcement_composer("registration.addressChange"),
}
