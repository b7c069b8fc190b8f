import pytest

from tallyseal.access.models import Role
from tallyseal.notices.models import NoticeStatus
from tests.access.factories import create_actor
from tests.delivery.factories import create_credential_notice
from tests.delivery.outbox import send_queued_mail
from tests.registration.factories import ElectionApi


@pytest.fixture
def notices(session, api):
    """One notice per status, oldest first, each addressed to the name of its status."""
    notices = {}
    for status in ("bounced", "failed", "sent", "delivered"):
        notices[status] = create_credential_notice(
            session, api.election, email=f"{status}@example.org"
        )
        notices[status].status = NoticeStatus(status)
    session.commit()
    return notices


def list_statuses(api, **params):
    return [item["status"] for item in api.get("notices", **params).json()["items"]]


def test_undelivered_notices_come_first_and_then_the_newest(api, notices):
    assert list_statuses(api) == ["failed", "bounced", "delivered", "sent"]


def test_second_page_continues_the_first(api, notices):
    cursor = api.get("notices", limit=1).json()["nextCursor"]

    assert list_statuses(api, cursor=cursor) == ["bounced", "delivered", "sent"]


@pytest.mark.parametrize("status", ["bounced", "failed"])
def test_filter_keeps_one_status(api, notices, status):
    assert list_statuses(api, status=status) == [status]


def test_search_matches_part_of_an_address(api, notices):
    assert list_statuses(api, search="DELIV") == ["delivered"]


def test_dismissed_bounce_keeps_its_status_but_needs_no_attention(api, notices):
    api.post(f"notices/{notices['bounced'].id}/dismiss")

    [item] = api.get("notices", status="bounced").json()["items"]
    assert item["needsAttention"] is False


def test_retry_sends_the_failed_notices_only(session, api, notices):
    assert api.post("notices/retry").json() == {"count": 1}
    assert [mail.to for mail in send_queued_mail(session)] == ["failed@example.org"]


@pytest.mark.parametrize(
    ("reply", "expected_count"), [("550 relay not permitted", 1), ("550 5.1.1 No such user", 0)]
)
def test_retry_sends_a_bounce_that_the_setup_may_have_caused(session, api, reply, expected_count):
    notice = create_credential_notice(session, api.election)
    send_queued_mail(session, {notice.recipient: reply})

    api.post("notices/retry")

    assert len(send_queued_mail(session)) == expected_count


def test_observer_gets_counts_but_no_addresses(session, client, api, notices):
    observer = create_actor(session, api.actor.organisation, Role.OBSERVER)
    observer_api = ElectionApi(client, observer, api.election)

    summary = observer_api.get("delivery-summary")

    assert summary.json()["noticeCounts"]["bounced"] == 1
    assert "@" not in summary.text
    assert observer_api.get("notices").status_code == 403
