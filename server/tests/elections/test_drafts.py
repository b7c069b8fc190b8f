from concurrent.futures import ThreadPoolExecutor
from datetime import UTC, datetime
from uuid import uuid4

import pytest
from sqlalchemy import func, select

from tallyseal.access.models import Role
from tallyseal.audit.models import AuditEntry
from tallyseal.elections.models import Candidate, Election
from tests.access.factories import build_auth_headers, create_account
from tests.elections.documents import (
    build_candidate_document,
    build_draft_document,
    build_field_document,
    build_office_document,
    get_draft,
    put_draft,
)
from tests.elections.factories import TWO_THIRDS_MOTION, create_draft, create_election


@pytest.fixture
def election_id():
    return uuid4()


def test_saved_draft_reads_back_unchanged(client, organiser, election_id):
    draft = build_draft_document(
        quorum={"kind": "percentage", "value": 25},
        offices=[
            build_office_document(["Łukasz Żółć", "Ann Lee"]),
            build_office_document([], motion=TWO_THIRDS_MOTION),
        ],
        registrationFields=[build_field_document(type="choice", choices=["B", "A"])],
    )

    assert put_draft(client, organiser, election_id, draft).json()["revision"] == 1
    assert get_draft(client, organiser, election_id).json()["draft"] == draft


def test_unfinished_draft_saves(client, organiser, election_id):
    draft = build_draft_document(
        title="",
        localOpensAt=None,
        localClosesAt="2027-03-28T01:30:00",
        offices=[build_office_document([""], title="", seats=3)],
        registrationFields=[build_field_document(label="", pattern="(")],
    )

    assert put_draft(client, organiser, election_id, draft).json()["draft"] == draft


def test_save_reorders_and_removes_rows(client, organiser, election_id):
    first, second, third = (build_office_document(title=title) for title in "ABC")
    put_draft(client, organiser, election_id, build_draft_document(offices=[first, second, third]))

    reply = put_draft(
        client, organiser, election_id, build_draft_document(offices=[third, first]), 1
    )

    assert reply.json()["revision"] == 2
    assert reply.json()["draft"]["offices"] == [third, first]


def test_times_are_read_in_the_time_zone_of_the_election(client, session, organiser, election_id):
    draft = build_draft_document(timeZone="Europe/Paris", localOpensAt="2027-03-28T18:00")

    put_draft(client, organiser, election_id, draft)

    assert session.get(Election, election_id).opens_at == datetime(2027, 3, 28, 16, tzinfo=UTC)


def test_time_that_occurs_twice_is_its_first_occurrence(client, session, organiser, election_id):
    draft = build_draft_document(timeZone="Europe/Paris", localOpensAt="2027-10-31T02:30")

    put_draft(client, organiser, election_id, draft)

    assert session.get(Election, election_id).opens_at == datetime(2027, 10, 31, 0, 30, tzinfo=UTC)


def test_save_from_a_stale_revision_is_a_conflict(client, organiser, election_id):
    put_draft(client, organiser, election_id, build_draft_document())
    put_draft(client, organiser, election_id, build_draft_document(title="Theirs"), 1)

    reply = put_draft(client, organiser, election_id, build_draft_document(title="Mine"), 1)

    assert (reply.status_code, reply.json()["code"]) == (409, "draft_conflict")
    assert get_draft(client, organiser, election_id).json()["draft"]["title"] == "Theirs"


def test_one_of_several_concurrent_saves_wins(client, organiser, election_id):
    put_draft(client, organiser, election_id, build_draft_document())

    def save_title(title):
        draft = build_draft_document(title=title)
        return put_draft(client, organiser, election_id, draft, 1).status_code

    with ThreadPoolExecutor(4) as executor:
        assert sorted(executor.map(save_title, "ABCD")) == [200, 409, 409, 409]


def test_repeated_save_succeeds_without_a_second_audit_entry(
    client, session, organiser, election_id
):
    draft = build_draft_document(title=" Padded ")
    put_draft(client, organiser, election_id, draft)

    assert put_draft(client, organiser, election_id, draft).json()["revision"] == 1
    assert session.scalars(select(AuditEntry.action)).all() == ["election.created"]


def test_published_election_is_frozen(client, session, organiser):
    election = create_election(session, organiser.organisation)

    saved = put_draft(client, organiser, election.id, build_draft_document(), 1)
    deleted = client.delete(
        f"/elections/{election.id}/draft", headers=build_auth_headers(organiser)
    )

    assert [saved.json()["code"], deleted.json()["code"]] == ["election_frozen"] * 2


def test_deleting_a_draft_removes_its_candidates(client, session, organiser):
    election = create_draft(session, organiser.organisation)

    client.delete(f"/elections/{election.id}/draft", headers=build_auth_headers(organiser))

    assert session.scalar(select(func.count()).select_from(Candidate)) == 0


def test_save_does_not_recreate_a_deleted_draft(client, organiser, election_id):
    assert put_draft(client, organiser, election_id, build_draft_document(), 3).status_code == 404


@pytest.mark.parametrize("base_revision", [0, 1])
def test_draft_of_another_organisation_is_not_found(client, session, organiser, base_revision):
    election = create_draft(session)

    reply = put_draft(client, organiser, election.id, build_draft_document(), base_revision)

    assert reply.status_code == 404


def test_office_id_of_another_election_is_refused(client, session, organiser, election_id):
    office = build_office_document(id=str(create_draft(session).offices[0].id))

    reply = put_draft(client, organiser, election_id, build_draft_document(offices=[office]))

    assert reply.json()["code"] == "invalid_input"
    assert session.get(Election, election_id) is None


def test_observer_reads_an_election_only_after_publish(client, session, organiser):
    observer = create_account(session, organiser.organisation, Role.OBSERVER)
    draft = create_draft(session, organiser.organisation)
    published = create_election(session, organiser.organisation)

    assert get_draft(client, observer, draft.id).status_code == 404
    assert get_draft(client, observer, published.id).status_code == 200


def build_office_with(**candidate):
    return build_office_document(candidates=[build_candidate_document("Ann", **candidate)])


@pytest.mark.parametrize(
    ("overrides", "path", "expected"),
    [
        ({"timeZone": "Mars/Olympus"}, "timeZone", "invalid_value"),
        ({"timeZone": "../etc/passwd"}, "timeZone", "invalid_value"),
        ({"localOpensAt": "2027-03-28T18:00:00Z"}, "localOpensAt", "invalid_value"),
        ({"localOpensAt": "0001-01-01T00:00:00"}, "localOpensAt", "invalid_value"),
        ({"offices": [build_office_document() for _ in range(51)]}, "offices", "too_many"),
        ({"offices": [build_office_document(["A"] * 101)]}, "offices.0.candidates", "too_many"),
        (
            {"offices": [build_office_document(motion=TWO_THIRDS_MOTION)]},
            "offices.0",
            "invalid_value",
        ),
        (
            {"offices": [build_office_with(statement="a" * 2001)]},
            "offices.0.candidates.0.statement",
            "too_long",
        ),
        (
            {"registrationFields": [build_field_document(pattern="a" * 201)]},
            "registrationFields.0.pattern",
            "too_long",
        ),
    ],
)
def test_invalid_input_names_its_field(client, organiser, overrides, path, expected):
    reply = put_draft(client, organiser, uuid4(), build_draft_document(**overrides))

    assert reply.json()["params"]["fields"][f"draft.{path}"]["code"] == expected


def test_photo_that_is_not_stored_is_refused_with_its_candidates_name(client, organiser):
    candidate = build_candidate_document("Cy Doe", photoHash="0" * 64)
    draft = build_draft_document(offices=[build_office_document(candidates=[candidate])])

    reply = put_draft(client, organiser, uuid4(), draft).json()

    assert (reply["code"], reply["params"]) == ("photo_missing", {"name": "Cy Doe"})
