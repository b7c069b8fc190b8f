"""An organiser's Reply-To and message, and the test send that previews them."""

from sqlalchemy.orm import Session

from tallyseal.access.dependencies import Actor
from tallyseal.audit.chain import append_audit_entry
from tallyseal.delivery.audit_actions import DeliveryAction
from tallyseal.delivery.schemas import MailPreferencesBody, TestNoticeRequest
from tallyseal.elections.models import Election
from tallyseal.notices.models import MailPreferences, NoticeKind
from tallyseal.notices.preferences import find_reply_to, get_credential_message
from tallyseal.notices.queue import queue_notice


def read_preferences(session: Session, actor: Actor, election: Election) -> MailPreferencesBody:
    return MailPreferencesBody(
        reply_to=find_reply_to(session, actor.organisation_id, election.id) or actor.account.email,
        credential_message=get_credential_message(session, election.id),
    )


def save_preferences(
    session: Session, actor: Actor, election: Election, body: MailPreferencesBody
) -> None:
    session.merge(
        MailPreferences(
            election_id=election.id,
            organisation_id=actor.organisation_id,
            reply_to=body.reply_to,
            credential_message=body.credential_message,
        )
    )
    details = {"electionId": election.id}
    append_audit_entry(session, actor, DeliveryAction.MAIL_PREFERENCES_UPDATED, details)


def queue_test_notice(
    session: Session, actor: Actor, election: Election, request: TestNoticeRequest
) -> None:
    """Mail a sample to the organiser's own, verified address."""
    queue_notice(
        session,
        NoticeKind.TEST,
        recipient=actor.account.email,
        name=actor.account.name,
        locale=actor.account.locale,
        organisation_id=actor.organisation_id,
        election_id=election.id,
        account_id=actor.account_id,
        params=request.model_dump(),
    )
    append_audit_entry(session, actor, DeliveryAction.TEST_NOTICE_SENT, {"electionId": election.id})
