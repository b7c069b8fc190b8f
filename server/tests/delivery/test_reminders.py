from concurrent.futures import ThreadPoolExecutor

import pytest
from sqlalchemy import func, update

from tallyseal.delivery.models import Reminder
from tallyseal.delivery.reminders import MAX_REMINDER_COUNT
from tallyseal.delivery.tasks import send_scheduled_reminders
from tallyseal.participation.service import create_participation, mark_voted
from tests.delivery.outbox import send_queued_mail
from tests.elections.factories import create_draft, get_time_from_now
from tests.registration.factories import create_election_api, create_registrant, create_voter


def schedule_reminder(api, **offset):
    local_time = get_time_from_now(**offset).replace(tzinfo=None).isoformat()
    return api.post("reminders", message="", localSendAt=local_time)


def make_reminders_due(session):
    session.execute(update(Reminder).values(send_at=func.now()))
    session.commit()


def test_whole_roll_gets_one_text_whether_or_not_they_have_voted(session, api):
    voters = [create_voter(session, api.election)[0] for _ in range(2)]
    create_registrant(session, api.election)
    create_participation(session, api.election.id)
    mark_voted(session, api.election.id, voters[0].roll_index)
    session.commit()

    api.post("reminders", message="Two days left")

    mails = send_queued_mail(session)
    assert {mail.to for mail in mails} == {voter.email for voter in voters}
    assert mails[0].text == mails[1].text
    assert "Two days left" in mails[0].text


def test_scheduled_reminder_waits_for_its_time(session, api):
    create_voter(session, api.election)
    schedule_reminder(api, hours=1)

    send_scheduled_reminders()

    assert send_queued_mail(session) == []


def test_due_reminder_is_sent_once_by_concurrent_schedulers(session, api):
    create_voter(session, api.election)
    schedule_reminder(api, hours=1)
    make_reminders_due(session)

    with ThreadPoolExecutor(3) as executor:
        list(executor.map(lambda _: send_scheduled_reminders(), range(3)))

    assert len(send_queued_mail(session)) == 1


def test_time_is_read_in_the_elections_zone(session, client):
    api = create_election_api(
        session, client, time_zone="Europe/Paris", closes_at=get_time_from_now(days=36500)
    )

    reminder = api.post("reminders", message="", localSendAt="2099-07-01T18:00:00").json()

    assert reminder["sendAt"] == "2099-07-01T16:00:00Z"


@pytest.mark.parametrize(
    ("hours", "expected_code"), [(-1, "reminder_time_passed"), (48, "reminder_time_after_close")]
)
def test_time_must_lie_between_now_and_close(api, hours, expected_code):
    error = schedule_reminder(api, hours=hours).json()

    assert error["params"]["fields"]["localSendAt"]["code"] == expected_code


def test_cancelled_reminder_is_gone(api):
    reminder_id = schedule_reminder(api, hours=1).json()["id"]

    api.request("DELETE", f"reminders/{reminder_id}")

    assert api.get("reminders").json()["reminders"] == []


def test_sent_reminder_cannot_be_cancelled(api):
    reminder_id = api.post("reminders", message="").json()["id"]

    response = api.request("DELETE", f"reminders/{reminder_id}")

    assert response.json()["code"] == "reminder_already_sent"


def test_reminder_of_a_cancelled_election_is_dropped(session, api):
    create_voter(session, api.election)
    schedule_reminder(api, hours=1)
    api.election.cancelled_at = get_time_from_now()
    make_reminders_due(session)

    send_scheduled_reminders()

    assert send_queued_mail(session) == []
    assert session.query(Reminder).count() == 0


def test_draft_has_no_reminders(session, client):
    api = create_election_api(session, client, factory=create_draft)

    assert api.post("reminders", message="").json()["code"] == "reminder_before_publish"


def test_reminder_past_the_limit_is_refused(api):
    for _ in range(MAX_REMINDER_COUNT):
        api.post("reminders", message="")

    assert api.post("reminders", message="").json()["code"] == "reminder_limit_reached"
