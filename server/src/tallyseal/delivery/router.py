from http import HTTPStatus
from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends, Request

from tallyseal.access.dependencies import Organiser
from tallyseal.core.database import DatabaseSession
from tallyseal.core.paging import Page, Paging, Search
from tallyseal.core.rate_limits import RateLimit
from tallyseal.delivery import customisation, monitor, reminders, reports, resend
from tallyseal.delivery.schemas import (
    DeliverySummary,
    MailPreferencesBody,
    NoticeItem,
    ReminderItem,
    ReminderOverview,
    ReminderRequest,
    ResendOptions,
    ResendRequest,
    RetryResult,
    TestNoticeRequest,
    TestNoticeResult,
)
from tallyseal.elections.dependencies import LockedElection, OrganiserElection, ReadableElection
from tallyseal.notices.models import NoticeStatus

TEST_NOTICE_LIMIT = RateLimit("test_notice", "20 per hour")

router = APIRouter(tags=["delivery"])
election_router = APIRouter(prefix="/elections/{election_id}")


async def read_raw_body(request: Request) -> bytes:
    return await request.body()


@router.post(
    "/delivery-reports",
    status_code=HTTPStatus.NO_CONTENT,
    dependencies=[Depends(reports.authenticate_mail_server)],
    openapi_extra={"requestBody": {"content": {"message/rfc822": {"schema": {"type": "string"}}}}},
)
def submit_delivery_report(
    content: Annotated[bytes, Depends(read_raw_body)], session: DatabaseSession
) -> None:
    """Take an RFC 3464 report from the operator's mail server."""
    reports.apply_report(session, content)


@election_router.get("/delivery-summary")
def get_delivery_summary(session: DatabaseSession, election: ReadableElection) -> DeliverySummary:
    """Counts only, so observers may read it."""
    return monitor.build_delivery_summary(session, election)


@election_router.get("/notices")
def list_notices(
    session: DatabaseSession,
    election: OrganiserElection,
    paging: Paging,
    status: NoticeStatus | None = None,
    search: Search = "",
) -> Page[NoticeItem]:
    return monitor.fetch_notice_page(session, election, status, search, paging)


@election_router.post("/notices/retry")
def retry_failed_notices(
    session: DatabaseSession, actor: Organiser, election: LockedElection
) -> RetryResult:
    return RetryResult(count=monitor.retry_failed_notices(session, actor, election))


@election_router.get("/notices/{notice_id}/resend-options")
def get_resend_options(
    session: DatabaseSession, election: OrganiserElection, notice_id: UUID
) -> ResendOptions:
    notice = monitor.get_notice(session, election, notice_id)
    return resend.build_resend_options(session, election, notice)


@election_router.post("/notices/{notice_id}/resend", status_code=HTTPStatus.NO_CONTENT)
def resend_notice(
    session: DatabaseSession,
    actor: Organiser,
    election: LockedElection,
    notice_id: UUID,
    body: ResendRequest,
) -> None:
    """Resend a notice. Resending a credential or changing the address replaces the code."""
    resend.resend_notice(session, actor, election, notice_id, body.email)


@election_router.post("/notices/{notice_id}/dismiss", status_code=HTTPStatus.NO_CONTENT)
def dismiss_notice(
    session: DatabaseSession, actor: Organiser, election: LockedElection, notice_id: UUID
) -> None:
    monitor.dismiss_notice(session, actor, election, notice_id)


@election_router.get("/mail-preferences")
def get_mail_preferences(
    session: DatabaseSession, actor: Organiser, election: OrganiserElection
) -> MailPreferencesBody:
    return customisation.read_preferences(session, actor, election)


@election_router.put("/mail-preferences", status_code=HTTPStatus.NO_CONTENT)
def update_mail_preferences(
    session: DatabaseSession, actor: Organiser, election: LockedElection, body: MailPreferencesBody
) -> None:
    customisation.save_preferences(session, actor, election, body)


@election_router.post("/test-notices")
def send_test_notice(
    session: DatabaseSession, actor: Organiser, election: OrganiserElection, body: TestNoticeRequest
) -> TestNoticeResult:
    TEST_NOTICE_LIMIT.consume(str(actor.account_id))
    customisation.queue_test_notice(session, actor, election, body)
    return TestNoticeResult(email=actor.account.email)


@election_router.get("/reminders")
def get_reminders(session: DatabaseSession, election: OrganiserElection) -> ReminderOverview:
    return reminders.build_reminder_overview(session, election)


@election_router.post("/reminders", status_code=HTTPStatus.CREATED)
def create_reminder(
    session: DatabaseSession, actor: Organiser, election: OrganiserElection, body: ReminderRequest
) -> ReminderItem:
    return ReminderItem.model_validate(reminders.create_reminder(session, actor, election.id, body))


@election_router.delete("/reminders/{reminder_id}", status_code=HTTPStatus.NO_CONTENT)
def cancel_reminder(
    session: DatabaseSession, actor: Organiser, election: LockedElection, reminder_id: UUID
) -> None:
    reminders.cancel_reminder(session, actor, election, reminder_id)


router.include_router(election_router)
