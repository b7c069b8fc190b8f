from concurrent.futures import ThreadPoolExecutor

import pytest

from tallyseal.audit.models import AuditEntry
from tallyseal.registration.models import Registrant, RegistrantStatus
from tests.delivery.outbox import send_queued_mail
from tests.elections.factories import build_registration_field, create_election, get_time_from_now
from tests.registration.factories import (
    create_election_api,
    create_pending_registrants,
    create_registrant,
    create_voter,
    extract_code,
    is_code_valid,
)


@pytest.fixture
def upcoming_api(session, client):
    return create_election_api(session, client, opens_at=get_time_from_now(hours=1))


def test_approval_mails_a_working_code_and_a_link_that_holds_it_in_the_fragment(session, api):
    registrant = create_registrant(session, api.election)

    api.post(f"registrants/{registrant.id}/approve")

    [mail] = send_queued_mail(session)
    code = extract_code(mail)
    assert mail.to == registrant.email
    assert is_code_valid(session, code)
    assert f"https://vote.example.org/c#{code}" in mail.text


def test_second_approval_is_refused_and_mails_nothing(session, api):
    voter, code = create_voter(session, api.election)

    response = api.post(f"registrants/{voter.id}/approve")

    assert response.json()["code"] == "already_reviewed"
    assert send_queued_mail(session) == []
    assert is_code_valid(session, code)


def test_concurrent_approvals_assign_distinct_roll_indexes(session, api):
    ids = [create_registrant(session, api.election).id for _ in range(6)]

    with ThreadPoolExecutor(6) as executor:
        list(executor.map(lambda row_id: api.post(f"registrants/{row_id}/approve"), ids))

    assert sorted(index for (index,) in session.query(Registrant.roll_index)) == list(range(6))


def test_approving_2320_at_once_mails_2320_distinct_codes(session, api):
    create_pending_registrants(session, api.election, 2320)

    api.post("registrants/approve", registrantCount=2320)

    mails = send_queued_mail(session)
    assert len(mails) == len({mail.to for mail in mails}) == 2320
    assert len({extract_code(mail) for mail in mails}) == 2320


@pytest.mark.parametrize(
    ("decision", "expected"),
    [("approve", {"count": 2, "duplicateCount": 0}), ("reject", {"count": 2})],
)
def test_bulk_decision_leaves_a_registrant_who_was_not_shown(session, api, decision, expected):
    create_pending_registrants(session, api.election, 2)
    shown_count = api.get("roll-summary").json()["registrantCount"]
    late_registrant = create_registrant(session, api.election)

    response = api.post(f"registrants/{decision}", registrantCount=shown_count)

    assert response.json() == expected
    assert [item["email"] for item in api.get("registrants").json()["items"]] == [
        late_registrant.email
    ]


@pytest.mark.parametrize(("number", "expected_count"), [("aw-1", 0), ("aw-2", 1)])
def test_approve_all_skips_the_number_of_a_voter(session, api, number, expected_count):
    create_voter(session, api.election, membership_key="aw-1")
    create_registrant(session, api.election, membership_key=number)

    result = api.post("registrants/approve", registrantCount=2).json()

    assert result == {"count": expected_count, "duplicateCount": 1 - expected_count}


@pytest.mark.parametrize(
    ("label", "expected_count"), [("Membership number", 0), ("Number of household members", 2)]
)
def test_approve_all_skips_equal_answers_only_for_a_membership_number(
    session, client, label, expected_count
):
    field = build_registration_field(label=label)
    api = create_election_api(session, client, registration_fields=[field])
    for email in ("ann@example.org", "bo@example.org"):
        api.post("registrants", name="Ann Lee", email=email, answers={str(field.id): "2"})

    result = api.post("registrants/approve", registrantCount=2).json()

    assert result == {"count": expected_count, "duplicateCount": 2 - expected_count}


def test_approve_all_does_not_reverse_a_rejection(session, api):
    create_registrant(session, api.election, status=RegistrantStatus.REJECTED)

    result = api.post("registrants/approve", registrantCount=1).json()

    assert result == {"count": 0, "duplicateCount": 0}


def test_rejected_registrant_is_told(session, api):
    registrant = create_registrant(session, api.election)

    api.post(f"registrants/{registrant.id}/reject")

    [mail] = send_queued_mail(session)
    assert mail.to == registrant.email
    assert "has not approved your registration" in mail.text


def test_rejection_reversed_before_its_mail_sends_only_the_code(session, api):
    registrant = create_registrant(session, api.election)
    api.post(f"registrants/{registrant.id}/reject")

    api.post(f"registrants/{registrant.id}/approve")

    assert [mail.subject for mail in send_queued_mail(session)] == [
        "Your voting code for Annual Election"
    ]


def test_approved_voter_cannot_be_rejected(session, api):
    voter, _ = create_voter(session, api.election)

    assert api.post(f"registrants/{voter.id}/reject").json()["code"] == "already_reviewed"


def test_approval_fails_after_close(session, client):
    api = create_election_api(session, client, closes_at=get_time_from_now(minutes=-1))
    registrant = create_registrant(session, api.election)

    assert api.post(f"registrants/{registrant.id}/approve").json()["code"] == "election_closed"


def test_code_still_queued_at_close_leaves_the_sealed_hash_unchanged(session, api):
    registrant = create_registrant(session, api.election)
    api.post(f"registrants/{registrant.id}/approve")
    session.refresh(registrant)
    hash_at_close = registrant.credential_hash
    api.election.closes_at = get_time_from_now(seconds=-1)

    assert send_queued_mail(session) == []
    assert registrant.credential_hash == hash_at_close


def test_registrant_of_another_election_is_not_found(session, api):
    registrant = create_registrant(session, create_election(session))

    assert api.post(f"registrants/{registrant.id}/approve").status_code == 404


def test_removal_voids_the_code_and_tells_the_voter(session, upcoming_api):
    voter, code = create_voter(session, upcoming_api.election)

    upcoming_api.post(f"registrants/{voter.id}/remove", reason="duplicate")

    assert not is_code_valid(session, code)
    assert "no longer works" in send_queued_mail(session)[0].text


def test_removal_is_audited_with_its_reason(session, upcoming_api):
    voter, _ = create_voter(session, upcoming_api.election)

    upcoming_api.post(f"registrants/{voter.id}/remove", reason="duplicate")

    entry = session.query(AuditEntry).filter_by(action="voter.removed").one()
    assert '"reason":"duplicate"' in entry.payload


def test_removed_voters_index_is_not_reassigned(session, upcoming_api):
    voter, _ = create_voter(session, upcoming_api.election)
    registrant = create_registrant(session, upcoming_api.election)
    upcoming_api.post(f"registrants/{voter.id}/remove", reason="not_eligible")

    upcoming_api.post(f"registrants/{registrant.id}/approve")

    session.refresh(registrant)
    assert registrant.roll_index == voter.roll_index + 1


def test_removal_is_refused_once_voting_is_open(session, api):
    voter, _ = create_voter(session, api.election)

    response = api.post(f"registrants/{voter.id}/remove", reason="duplicate")

    assert response.json()["code"] == "roll_final"


def test_list_shows_answers_under_their_labels(session, client):
    field = build_registration_field(label="Flat")
    api = create_election_api(session, client, registration_fields=[field])
    create_registrant(session, api.election, answers={str(field.id): "Block A, 14"})

    [item] = api.get("registrants").json()["items"]

    assert item["answers"] == [{"label": "Flat", "value": "Block A, 14"}]


@pytest.mark.parametrize("search", ["ŻÓŁĆ", "zolc lukasz", "lukasz@", "AW-7"])
def test_search_matches_name_address_and_membership_number(session, api, search):
    create_registrant(session, api.election)
    create_registrant(
        session, api.election, name="Łukasz Żółć", email="lukasz@example.org", membership_key="aw-7"
    )

    items = api.get("registrants", search=search).json()["items"]

    assert [item["name"] for item in items] == ["Łukasz Żółć"]
