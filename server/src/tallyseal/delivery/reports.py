"""Applies delivery reports to notices. A report quotes the credential, so it is never stored."""

import hmac
from http import HTTPStatus
from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlalchemy.orm import Session

from tallyseal.core.errors import ApiError
from tallyseal.core.settings import get_settings
from tallyseal.delivery.errors import DeliveryError
from tallyseal.delivery.outcomes import publish_status_event
from tallyseal.delivery.report_parser import MalformedReportError, ReportAction, parse_report
from tallyseal.delivery.return_addresses import parse_return_address
from tallyseal.notices.models import Notice, NoticeStatus

# The other actions say nothing final about the message.
STATUS_BY_ACTION = {
    ReportAction.DELIVERED: NoticeStatus.DELIVERED,
    ReportAction.FAILED: NoticeStatus.BOUNCED,
}

_report_scheme = HTTPBearer(scheme_name="DeliveryReportSecret", auto_error=False)


async def authenticate_mail_server(
    authorization: Annotated[HTTPAuthorizationCredentials | None, Depends(_report_scheme)],
) -> None:
    secret = get_settings().delivery_report_secret.get_secret_value()
    token = authorization.credentials if authorization else ""
    if not hmac.compare_digest(token.encode(), secret.encode()):
        raise ApiError(
            HTTPStatus.UNAUTHORIZED,
            DeliveryError.REPORT_NOT_AUTHORISED,
            "The bearer token is not DELIVERY_REPORT_SECRET",
        )


def apply_report(session: Session, content: bytes) -> None:
    try:
        report = parse_report(content)
    except MalformedReportError as error:
        raise ApiError(
            HTTPStatus.UNPROCESSABLE_ENTITY,
            DeliveryError.REPORT_MALFORMED,
            f"The body is not an RFC 3464 report: {error}",
        ) from None
    notice_id = next(filter(None, map(parse_return_address, report.return_addresses)), None)
    notice = session.get(Notice, notice_id, with_for_update=True) if notice_id else None
    if notice is None:
        raise ApiError(
            HTTPStatus.UNPROCESSABLE_ENTITY,
            DeliveryError.REPORT_UNMATCHED,
            "The report is not addressed to the return address of a notice",
        )
    status = STATUS_BY_ACTION.get(report.action)
    # A bounce is final: a forwarding mailbox can report success and then fail downstream.
    if status is not None and notice.status is not NoticeStatus.BOUNCED:
        notice.status = status
        notice.failure_reason = report.failure_reason
        has_bounced = status is NoticeStatus.BOUNCED and not notice.is_resolved
        publish_status_event(session, notice, has_bounced=has_bounced)
