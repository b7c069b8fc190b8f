import pytest

from tests.delivery.outbox import send_queued_mail
from tests.registration.factories import create_registrant, create_voter
from tests.results.factories import end_voting
from tests.voting.factories import cast_choices, create_open_election


def send_result_mail(session, **overrides):
    election = create_open_election(session, **overrides)
    cast_choices(session, election, email="voted@example.org")
    create_voter(session, election, email="absent@example.org")
    create_registrant(session, election, email="pending@example.org")
    end_voting(session, election)
    return election, {mail.to: mail.text for mail in send_queued_mail(session)}


def test_whole_roll_gets_the_link_with_the_results_hash(session):
    election, texts = send_result_mail(session)

    link = f"https://vote.example.org/e/{election.id}#{election.results_hash}"
    assert sorted(texts) == ["absent@example.org", "voted@example.org"]
    assert all(link in text for text in texts.values())


def test_each_voter_learns_whether_they_are_recorded_as_having_voted(session):
    _, texts = send_result_mail(session)

    assert "recorded as having voted" in texts["voted@example.org"]
    assert "recorded as not having voted" in texts["absent@example.org"]


@pytest.mark.parametrize(("required_count", "expected"), [(1, False), (2, True)])
def test_mail_says_when_the_quorum_was_missed(session, required_count, expected):
    _, texts = send_result_mail(session, quorum={"kind": "count", "value": required_count})

    assert ("The quorum was missed" in texts["voted@example.org"]) is expected
