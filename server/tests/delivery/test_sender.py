from concurrent.futures import ThreadPoolExecutor
from unittest.mock import patch

import pytest
from pydantic import SecretStr
from sqlalchemy import text
from sqlalchemy.exc import OperationalError

from tallyseal.delivery import composition, sender, smtp
from tallyseal.delivery.outcomes import MAX_ATTEMPT_COUNT, MAX_RESET_AGE, MAX_SERVER_FAILURE_COUNT
from tallyseal.delivery.sender import send_due_notices
from tallyseal.notices.models import FailureReason, Notice, NoticeKind, NoticeStatus
from tests.delivery.factories import create_credential_notice, make_retries_due
from tests.delivery.outbox import Outbox, find_free_port, run_smtp_server, send_queued_mail
from tests.registration.factories import create_pending_registrants, extract_code, is_code_valid

DEFERRAL = "451 4.3.0 Try again later"
RELAY_REFUSAL = "550 5.7.1 Relaying denied"
RECIPIENT = "ann@example.org"
END_LOCK_CONNECTION = text("""
    SELECT pg_terminate_backend(pid, 10000) FROM pg_locks
    WHERE locktype = 'advisory'
        AND database = (SELECT oid FROM pg_database WHERE datname = current_database())
""")


def queue_credentials(session, api, count):
    create_pending_registrants(session, api.election, count)
    api.post("registrants/approve", registrantCount=count)


def get_delay_seconds(notice):
    return round((notice.next_attempt_at - notice.updated_at).total_seconds())


def test_accepted_notice_is_sent_once(session, api):
    notice = create_credential_notice(session, api.election)

    assert len(send_queued_mail(session)) == 1
    assert notice.status is NoticeStatus.SENT
    assert send_queued_mail(session) == []


@pytest.mark.parametrize(
    ("reply", "expected_reason"),
    [
        ("550 5.1.1 No such user", FailureReason.ADDRESS_NOT_FOUND),
        ("552 5.2.2 Over quota", FailureReason.MAILBOX_FULL),
        ("550 No such user", FailureReason.REFUSED),
    ],
)
def test_permanent_refusal_bounces_with_its_reason(session, api, reply, expected_reason):
    notice = create_credential_notice(session, api.election)

    send_queued_mail(session, {notice.recipient: reply})

    assert (notice.status, notice.failure_reason) == (NoticeStatus.BOUNCED, expected_reason)


@pytest.mark.parametrize(
    "replies",
    [
        {"MAIL": "530 5.7.0 Authentication required"},
        {"MAIL": "553 Sender not allowed"},
        {RECIPIENT: "530 Authentication required"},
        {RECIPIENT: RELAY_REFUSAL},
        {RECIPIENT: "554 Relay access denied"},
        {RECIPIENT: "553 5.7.1 Sender address rejected: not owned by user"},
        {RECIPIENT: "550 5.1.0 Sender address rejected: User unknown"},
        {RECIPIENT: "550 5.1.8 Sender address rejected: Domain not found"},
        {"DATA": "554 Message rejected: Email address is not verified"},
        {"DATA": "554 5.2.2 The sender's mailbox is full"},
    ],
    ids=str,
)
def test_notice_refused_for_the_setup_is_sent_after_its_correction(session, api, replies):
    create_credential_notice(session, api.election, email=RECIPIENT)
    assert send_queued_mail(session, replies) == []

    make_retries_due(session)

    [mail] = send_queued_mail(session)
    assert is_code_valid(session, extract_code(mail))


def test_refused_login_keeps_the_notice_queued(session, api, settings, monkeypatch):
    notice = create_credential_notice(session, api.election)
    monkeypatch.setattr(settings, "smtp_username", "elections")
    monkeypatch.setattr(settings, "smtp_password", SecretStr("wrong"))

    assert send_queued_mail(session) == []
    assert notice.status is NoticeStatus.QUEUED


@pytest.mark.parametrize(
    ("attempt_count", "reply", "expected_status", "expected_delay_seconds"),
    [
        (MAX_ATTEMPT_COUNT, RELAY_REFUSAL, NoticeStatus.QUEUED, 810),
        (MAX_ATTEMPT_COUNT, DEFERRAL, NoticeStatus.QUEUED, 30),
        (MAX_SERVER_FAILURE_COUNT - 1, RELAY_REFUSAL, NoticeStatus.FAILED, 810),
    ],
)
def test_server_failures_have_their_own_attempt_limit_and_a_bounded_delay(
    session, api, attempt_count, reply, expected_status, expected_delay_seconds
):
    notice = create_credential_notice(session, api.election)
    notice.attempt_count = attempt_count
    notice.failure_reason = FailureReason.SERVER_UNREACHABLE

    send_queued_mail(session, {notice.recipient: reply})

    assert (notice.status, get_delay_seconds(notice)) == (expected_status, expected_delay_seconds)


@pytest.mark.parametrize("attempt_count", [MAX_ATTEMPT_COUNT, MAX_SERVER_FAILURE_COUNT - 1])
def test_new_reason_does_not_reset_the_attempts_of_an_old_notice(session, api, attempt_count):
    notice = create_credential_notice(session, api.election)
    notice.created_at -= MAX_RESET_AGE
    notice.attempt_count = attempt_count
    notice.failure_reason = FailureReason.SERVER_UNREACHABLE

    send_queued_mail(session, {notice.recipient: DEFERRAL})

    assert notice.status is NoticeStatus.FAILED


def test_refused_batch_does_not_delay_the_next_one(session, api, monkeypatch):
    monkeypatch.setattr(sender, "MAX_BATCH_SIZE", 1)
    refused_notice = create_credential_notice(session, api.election)
    create_credential_notice(session, api.election, email=RECIPIENT)

    mails = send_queued_mail(session, {refused_notice.recipient: RELAY_REFUSAL})

    assert [mail.to for mail in mails] == [RECIPIENT]


@pytest.mark.parametrize("reply", ["550 No", RELAY_REFUSAL])
def test_refusal_does_not_affect_the_other_recipients(session, api, settings, monkeypatch, reply):
    monkeypatch.setattr(settings, "smtp_connection_count", 1)
    queue_credentials(session, api, 20)

    assert len(send_queued_mail(session, {"voter-3@example.org": reply})) == 19


def test_deferred_notice_waits_and_is_then_sent_with_a_working_code(session, api):
    notice = create_credential_notice(session, api.election)
    send_queued_mail(session, {notice.recipient: DEFERRAL})
    assert send_queued_mail(session) == []

    make_retries_due(session)

    [mail] = send_queued_mail(session)
    assert is_code_valid(session, extract_code(mail))


def test_notice_that_stays_deferred_is_retried_with_backoff_and_then_fails(session, api):
    notice = create_credential_notice(session, api.election)
    statuses, delays = [], []

    for _ in range(MAX_ATTEMPT_COUNT):
        make_retries_due(session)
        send_queued_mail(session, {notice.recipient: DEFERRAL})
        statuses.append(notice.status)
        delays.append(get_delay_seconds(notice))

    assert statuses == [NoticeStatus.QUEUED] * (MAX_ATTEMPT_COUNT - 1) + [NoticeStatus.FAILED]
    assert delays[:3] == [30, 90, 270]


def test_no_notice_is_lost_while_the_mail_server_is_down(session, api, settings):
    queue_credentials(session, api, 10)
    with patch.object(settings, "smtp_port", find_free_port()):
        send_due_notices(timeout_seconds=600)

    make_retries_due(session)

    assert len(send_queued_mail(session)) == 10


def test_server_without_starttls_gets_no_mail_by_default(session, api, settings, monkeypatch):
    notice = create_credential_notice(session, api.election)
    monkeypatch.setattr(settings, "smtp_security", "starttls")

    assert send_queued_mail(session) == []
    assert notice.failure_reason is FailureReason.SERVER_UNREACHABLE


def test_connections_are_reused(session, api, settings):
    queue_credentials(session, api, 30)

    with run_smtp_server(Outbox()) as outbox:
        send_due_notices(timeout_seconds=600)

    assert len(outbox.mails) == 30
    assert len(outbox.client_addresses) <= settings.smtp_connection_count


def test_sends_are_spaced_by_the_configured_rate():
    pacer = smtp.Pacer(rate_per_second=4)

    delays = [pacer.reserve_slot(now) for now in (100, 100, 100, 200)]

    assert delays == [0, 0.25, 0.5, 0]


def test_concurrent_workers_send_each_notice_once(session, api):
    queue_credentials(session, api, 40)

    with run_smtp_server(Outbox()) as outbox, ThreadPoolExecutor(3) as executor:
        list(executor.map(send_due_notices, [600] * 3))

    assert len(outbox.mails) == len({mail.to for mail in outbox.mails}) == 40


def test_sender_stops_once_its_lock_connection_is_lost(session, api, settings, monkeypatch):
    monkeypatch.setattr(settings, "smtp_connection_count", 1)
    queue_credentials(session, api, 10)
    send_envelope = smtp.send_envelope

    async def end_lock_and_send(client, envelope):
        session.execute(END_LOCK_CONNECTION)
        return await send_envelope(client, envelope)

    monkeypatch.setattr(smtp, "send_envelope", end_lock_and_send)

    with run_smtp_server(Outbox()) as outbox, pytest.RaisesGroup(OperationalError):
        send_due_notices(timeout_seconds=600)

    assert len(outbox.mails) == 1


def test_single_notice_overtakes_a_large_mailing(session, api, settings, monkeypatch):
    monkeypatch.setattr(settings, "smtp_connection_count", 1)
    queue_credentials(session, api, 10)
    notice = create_credential_notice(session, api.election)

    assert send_queued_mail(session)[1].to == notice.recipient


def test_timeout_reports_that_notices_remain(session, api):
    create_credential_notice(session, api.election)

    assert send_due_notices(timeout_seconds=0) is True


def test_failing_composer_defers_only_its_own_notices(session, api):
    api.post("test-notices", kind="reminder", message="")
    credential = create_credential_notice(session, api.election)

    with patch.dict(composition.load_composers(), {NoticeKind.TEST: lambda *_: 1 / 0}):
        mails = send_queued_mail(session)

    deferred = session.query(Notice).filter_by(status=NoticeStatus.QUEUED).one()
    assert [mail.to for mail in mails] == [credential.recipient]
    assert deferred.failure_reason is FailureReason.INTERNAL_ERROR


def test_every_kind_has_a_composer():
    assert set(composition.load_composers()) == set(NoticeKind)
