import secrets
from concurrent.futures import ThreadPoolExecutor
from datetime import UTC, datetime, timedelta

import pytest

from tests.access.factories import build_auth_headers, create_account
from tests.polls.factories import create_poll


@pytest.fixture
def poll(session, organiser):
    return create_poll(session, organiser.organisation)


def post_poll(client, organiser, **overrides):
    closes_at = (datetime.now(UTC) + timedelta(days=1)).isoformat()
    body = {"question": "Tea?", "options": ["Yes", "No"], "closesAt": closes_at, **overrides}
    return client.post("/polls", json=body, headers=build_auth_headers(organiser))


def post_vote(client, poll, option_index=0, device_token=None):
    body = {"optionIndex": option_index, "deviceToken": device_token or secrets.token_hex(16)}
    return client.post(f"/polls/{poll.slug}/votes", json=body)


def get_vote_counts(client, poll):
    return [option["voteCount"] for option in client.get(f"/polls/{poll.slug}").json()["options"]]


def test_created_poll_is_public_at_its_slug(client, organiser):
    slug = post_poll(client, organiser).json()["slug"]

    view = client.get(f"/polls/{slug}").json()

    assert (view["question"], view["isOpen"]) == ("Tea?", True)


@pytest.mark.parametrize(
    ("overrides", "expected_field", "expected_code"),
    [
        ({"options": ["Yes"]}, "options", "too_few"),
        ({"options": ["Yes", " yes "]}, "options.1", "poll_option_repeated"),
        ({"closesAt": "2020-01-01T00:00:00Z"}, "closesAt", "poll_close_time_passed"),
        ({"closesAt": "9999-12-31T23:59:59-10:00"}, "closesAt", "invalid_value"),
    ],
)
def test_invalid_poll_names_the_field(client, organiser, overrides, expected_field, expected_code):
    fields = post_poll(client, organiser, **overrides).json()["params"]["fields"]

    assert fields[expected_field]["code"] == expected_code


def test_votes_are_counted_per_option(client, poll):
    for option_index in (1, 0, 1):
        post_vote(client, poll, option_index)

    assert get_vote_counts(client, poll) == [1, 2]


def test_concurrent_votes_with_one_device_token_count_once(client, poll):
    with ThreadPoolExecutor(8) as executor:
        responses = list(executor.map(lambda _: post_vote(client, poll, 0, "a" * 16), range(8)))

    assert sorted(response.status_code for response in responses) == [201] + [409] * 7
    assert get_vote_counts(client, poll) == [1, 0]


def test_option_index_past_the_last_option_is_refused(client, poll):
    assert (
        post_vote(client, poll, 2).json()["params"]["fields"]["optionIndex"]["code"] == "too_large"
    )


def test_vote_after_the_close_time_is_refused(client, session, organiser):
    poll = create_poll(session, organiser.organisation, closes_at=datetime.now(UTC))

    assert post_vote(client, poll).json()["code"] == "poll_closed"


def test_closing_early_stops_voting(client, organiser, poll):
    client.post(f"/polls/{poll.slug}/close", headers=build_auth_headers(organiser))

    assert post_vote(client, poll).json()["code"] == "poll_closed"


def test_deleted_poll_is_not_found(client, organiser, poll):
    post_vote(client, poll)

    client.delete(f"/polls/{poll.slug}", headers=build_auth_headers(organiser))

    assert client.get(f"/polls/{poll.slug}").status_code == 404


def test_list_holds_the_own_polls_newest_first(client, session, organiser, poll):
    newer_poll = create_poll(session, organiser.organisation)
    create_poll(session, create_account(session).organisation)

    items = client.get("/polls", headers=build_auth_headers(organiser)).json()["items"]

    assert [item["slug"] for item in items] == [newer_poll.slug, poll.slug]
