from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest
from sqlalchemy import update

from tallyseal.audit.models import AuditEntry
from tallyseal.notices.models import Notice, NoticeKind
from tallyseal.participation.service import create_participation, mark_voted
from tests.delivery.factories import create_credential_notice, make_retries_due
from tests.delivery.outbox import send_queued_mail
from tests.elections.factories import create_election, get_time_from_now
from tests.registration.factories import create_voter, extract_code, is_code_valid


@pytest.fixture
def notice(session, api):
    return create_credential_notice(session, api.election, email="typo@example.org")


def post_resend(api, notice, **body):
    return api.post(f"notices/{notice.id}/resend", **body)


def test_resend_voids_the_old_code_and_mails_a_new_one(session, api, notice):
    old_code = extract_code(send_queued_mail(session)[0])

    post_resend(api, notice)

    assert not is_code_valid(session, old_code)
    assert is_code_valid(session, extract_code(send_queued_mail(session)[0]))


def test_new_address_gets_the_code_and_the_old_one_is_told(session, api, notice):
    send_queued_mail(session)

    post_resend(api, notice, email=" Ann@Example.org ")

    mails = {mail.to: mail for mail in send_queued_mail(session)}
    assert is_code_valid(session, extract_code(mails["ann@example.org"]))
    assert "has changed your email address" in mails["typo@example.org"].text
    assert extract_code(mails["ann@example.org"]) not in mails["typo@example.org"].text


def test_address_change_is_audited_without_addresses_and_counted(session, api, notice):
    post_resend(api, notice, email="ann@example.org")

    entry = session.query(AuditEntry).filter_by(action="voter.address_changed").one()
    assert "@" not in entry.payload
    assert api.get("delivery-summary").json()["credentialChanges"]["addressChange"] == 1


def test_deferred_code_never_reaches_the_old_address_after_a_change(session, api, notice):
    send_queued_mail(session, {"typo@example.org": "451 Later"})
    post_resend(api, notice, email="ann@example.org")
    make_retries_due(session)

    mails = send_queued_mail(session)

    assert [mail.to for mail in mails if "/c#" in mail.text] == ["ann@example.org"]


def test_correcting_a_bounced_address_leaves_nothing_that_needs_attention(session, api, notice):
    replies = {"typo@example.org": "550 5.1.1 Unknown"}
    send_queued_mail(session, replies)
    assert notice.needs_attention

    post_resend(api, notice, email="ann@example.org")
    send_queued_mail(session, replies)

    assert not any(item["needsAttention"] for item in api.get("notices").json()["items"])


def test_address_of_another_registrant_is_refused(session, api, notice):
    create_voter(session, api.election, email="ann@example.org")

    error = post_resend(api, notice, email="ann@example.org").json()

    assert error["params"]["fields"]["email"]["code"] == "address_in_use"


def test_fourth_resend_of_a_day_is_refused_even_at_new_addresses(api, notice):
    responses = [post_resend(api, notice, email=f"ann{index}@example.org") for index in range(4)]

    assert [response.status_code for response in responses] == [204, 204, 204, 429]
    assert responses[-1].json()["code"] == "resend_limit_reached"


def test_limit_holds_under_concurrent_resends(api, notice):
    with ThreadPoolExecutor(6) as executor:
        responses = list(executor.map(lambda _: post_resend(api, notice), range(6)))

    assert sorted(response.status_code for response in responses) == [204] * 3 + [429] * 3


def test_limit_starts_again_the_next_day(session, api, notice):
    for _ in range(3):
        post_resend(api, notice)
    session.execute(update(Notice).values(created_at=Notice.created_at - timedelta(hours=24)))
    session.commit()

    assert post_resend(api, notice).status_code == 204


def test_resend_looks_the_same_whether_or_not_the_voter_has_voted(session, api):
    notices = [create_credential_notice(session, api.election) for _ in range(2)]
    create_participation(session, api.election.id)
    mark_voted(session, api.election.id, roll_index=0)
    session.commit()

    def observe_resend(notice):
        status_code = post_resend(api, notice).status_code
        options = api.get(f"notices/{notice.id}/resend-options").json()
        send_queued_mail(session)
        items = api.get("notices", search=notice.recipient).json()["items"]
        return status_code, options | {"email": ""}, items[0]["kind"], items[0]["status"]

    assert observe_resend(notices[0]) == observe_resend(notices[1])


def test_resending_a_reminder_keeps_the_code(session, api):
    _, code = create_voter(session, api.election)
    api.post("reminders", message="Last call")
    send_queued_mail(session)

    post_resend(api, session.query(Notice).filter_by(kind=NoticeKind.REMINDER).one())

    assert "Last call" in send_queued_mail(session)[0].text
    assert is_code_valid(session, code)


def test_code_cannot_be_resent_after_close(session, api, notice):
    api.election.closes_at = get_time_from_now(seconds=-1)
    session.commit()

    assert post_resend(api, notice).json()["code"] == "notice_not_resendable"


def test_address_cannot_change_after_close(session, api, notice):
    notice.kind = NoticeKind.RESULT
    api.election.closes_at = get_time_from_now(seconds=-1)
    session.commit()

    assert (
        post_resend(api, notice, email="ann@example.org").json()["code"] == "address_not_editable"
    )


def test_notice_of_another_election_is_not_found(session, api):
    notice = create_credential_notice(session, create_election(session))

    assert post_resend(api, notice).status_code == 404
