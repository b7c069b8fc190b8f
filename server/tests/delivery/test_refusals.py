import pytest

from tallyseal.notices.models import FailureReason, NoticeStatus
from tests.delivery.factories import create_credential_notice
from tests.delivery.outbox import send_queued_mail

POLICY_REFUSAL = "550 5.7.1 Access denied"
REFUSED_ADDRESS = "ann@example.net"
OTHER_ADDRESS = "bo@example.com"


def send_notice(session, api, email, replies=None):
    notice = create_credential_notice(session, api.election, email=email)
    send_queued_mail(session, replies)
    return notice


@pytest.mark.parametrize("reply", [POLICY_REFUSAL, "550 5.4.1 Access denied", "554 Blocked"])
def test_refusal_of_one_recipient_in_a_mailing_bounces(session, api, reply):
    notice = create_credential_notice(session, api.election, email=REFUSED_ADDRESS)

    send_notice(session, api, OTHER_ADDRESS, {REFUSED_ADDRESS: reply})

    assert (notice.status, notice.failure_reason) == (NoticeStatus.BOUNCED, FailureReason.REFUSED)


def test_refusal_of_a_single_notice_needs_attention(session, api):
    send_notice(session, api, OTHER_ADDRESS)

    send_notice(session, api, REFUSED_ADDRESS, {REFUSED_ADDRESS: POLICY_REFUSAL})

    item = api.get("notices").json()["items"][0]
    assert (item["recipient"], item["needsAttention"]) == (REFUSED_ADDRESS, True)


def test_refused_notice_is_sent_when_the_organiser_tries_again(session, api):
    send_notice(session, api, OTHER_ADDRESS)
    send_notice(session, api, REFUSED_ADDRESS, {REFUSED_ADDRESS: POLICY_REFUSAL})

    api.post("notices/retry")

    assert [mail.to for mail in send_queued_mail(session)] == [REFUSED_ADDRESS]


def test_refusal_of_a_recipient_who_was_accepted_before_bounces(session, api):
    send_notice(session, api, OTHER_ADDRESS)
    notice = send_notice(session, api, REFUSED_ADDRESS)
    api.post(f"notices/{notice.id}/resend")

    send_queued_mail(session, {REFUSED_ADDRESS: POLICY_REFUSAL})

    assert api.get("delivery-summary").json()["noticeCounts"]["bounced"] == 1


def test_probe_sends_no_mail(session, api):
    send_notice(session, api, OTHER_ADDRESS)
    create_credential_notice(session, api.election, email=REFUSED_ADDRESS)

    assert send_queued_mail(session, {REFUSED_ADDRESS: POLICY_REFUSAL}) == []


def test_refusal_of_every_recipient_keeps_the_notice_queued(session, api):
    send_notice(session, api, OTHER_ADDRESS)
    replies = dict.fromkeys([OTHER_ADDRESS, REFUSED_ADDRESS], POLICY_REFUSAL)

    notice = send_notice(session, api, REFUSED_ADDRESS, replies)

    assert notice.status is NoticeStatus.QUEUED
    assert notice.failure_reason is FailureReason.SERVER_UNREACHABLE


@pytest.mark.parametrize(
    ("refused_address", "expected_status"),
    [(REFUSED_ADDRESS, NoticeStatus.QUEUED), ("ann@example.org", NoticeStatus.BOUNCED)],
)
def test_acceptance_in_the_domain_of_mail_from_counts_only_for_that_domain(
    session, api, refused_address, expected_status
):
    send_notice(session, api, "bo@example.org")

    notice = send_notice(session, api, refused_address, {refused_address: POLICY_REFUSAL})

    assert notice.status is expected_status


@pytest.mark.parametrize(
    ("refused_count", "accepted_count", "expected_status"),
    [(6, 1, NoticeStatus.QUEUED), (5, 1, NoticeStatus.BOUNCED), (6, 6, NoticeStatus.BOUNCED)],
)
def test_many_refusals_stay_queued_if_they_are_most_of_the_batch(
    session, api, refused_count, accepted_count, expected_status
):
    for index in range(accepted_count):
        create_credential_notice(session, api.election, email=f"staff{index}@office.example.org")
    replies = {f"voter{index}@example.net": POLICY_REFUSAL for index in range(refused_count)}
    notices = [create_credential_notice(session, api.election, email=email) for email in replies]

    send_queued_mail(session, replies)

    assert {notice.status for notice in notices} == {expected_status}


def test_probe_skips_an_international_address(session, api):
    send_notice(session, api, OTHER_ADDRESS)
    send_notice(session, api, "cy@müller.example.com")

    notice = send_notice(session, api, REFUSED_ADDRESS, {REFUSED_ADDRESS: POLICY_REFUSAL})

    assert notice.status is NoticeStatus.BOUNCED
