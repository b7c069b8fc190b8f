from uuid import uuid4

import pytest
from pydantic import SecretStr

from tallyseal.core.settings import get_settings
from tallyseal.delivery.return_addresses import build_return_address
from tallyseal.notices.models import FailureReason, NoticeStatus
from tests.delivery.factories import build_report, create_credential_notice
from tests.delivery.outbox import send_queued_mail


@pytest.fixture
def notice(session, api):
    return create_credential_notice(session, api.election)


@pytest.fixture
def return_address(session, notice):
    return send_queued_mail(session)[0].return_address


@pytest.fixture
def post_report(client, session):
    def post(content, secret=None):
        secret = secret or get_settings().delivery_report_secret.get_secret_value()
        headers = {"Authorization": f"Bearer {secret}", "Content-Type": "message/rfc822"}
        response = client.post("/delivery-reports", content=content, headers=headers)
        session.expire_all()
        return response

    return post


@pytest.mark.parametrize(
    ("action", "expected_status"),
    [
        ("delivered", NoticeStatus.DELIVERED),
        ("failed", NoticeStatus.BOUNCED),
        ("delayed", NoticeStatus.SENT),
        ("relayed", NoticeStatus.SENT),
    ],
)
def test_report_sets_the_status(post_report, notice, return_address, action, expected_status):
    assert post_report(build_report(return_address, action)).status_code == 204
    assert notice.status is expected_status


def test_return_address_is_matched_in_any_letter_case(post_report, notice, return_address):
    post_report(build_report(return_address.upper(), status="5.2.2"))

    assert notice.failure_reason is FailureReason.MAILBOX_FULL


def test_bounce_is_not_undone_by_a_later_success_report(post_report, notice, return_address):
    post_report(build_report(return_address, "failed"))

    post_report(build_report(return_address, "delivered"))

    assert notice.status is NoticeStatus.BOUNCED


def test_report_with_a_wrong_secret_is_refused(post_report, notice, return_address):
    response = post_report(build_report(return_address), secret="guess")

    assert (response.status_code, response.json()["code"]) == (401, "report_not_authorised")
    assert notice.status is NoticeStatus.SENT


def test_report_with_a_forged_return_address_is_refused(post_report, notice, settings, monkeypatch):
    with monkeypatch.context() as patch:
        patch.setattr(settings, "delivery_report_secret", SecretStr("guess"))
        forged_address = build_return_address(notice.id)

    assert post_report(build_report(forged_address)).json()["code"] == "report_unmatched"
    assert notice.status is NoticeStatus.QUEUED


def test_report_about_a_deleted_notice_is_refused(post_report):
    response = post_report(build_report(build_return_address(uuid4())))

    assert response.json()["code"] == "report_unmatched"


def test_other_mail_is_refused_without_being_quoted(post_report):
    response = post_report(b"Subject: Out of office\n\nRe: 7KQM-4XD9-R2TW")

    assert response.json()["code"] == "report_malformed"
    assert "7KQM" not in response.text


def test_return_address_uses_the_configured_mailbox(settings, monkeypatch):
    monkeypatch.setattr(settings, "mail_return_address", "bounces@reports.example.org")

    mailbox, domain = build_return_address(uuid4()).split("@")

    assert (mailbox[:8], len(mailbox), domain) == ("bounces+", 48, "reports.example.org")
