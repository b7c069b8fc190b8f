import pytest

from tallyseal.registration.models import RegistrantAlias, RegistrantStatus
from tests.access.factories import create_organisation
from tests.elections.factories import build_registration_field, create_election
from tests.registration.factories import (
    create_election_api,
    create_member,
    create_registrant,
    create_voter,
)


@pytest.fixture
def api(session, client):
    field = build_registration_field(label="Membership number")
    return create_election_api(session, client, registration_fields=[field])


def register_and_get_hints(api, email, number):
    answers = {str(api.election.registration_fields[0].id): number}
    api.post("registrants", name="Ann Lee", email=email, answers=answers)
    [item] = api.get("registrants", search=email).json()["items"]
    return {hint["kind"]: hint["name"] for hint in item["hints"]}


@pytest.mark.parametrize(
    ("email", "number", "expected"),
    [
        (
            "mona@example.org",
            "aw-1",
            {"address_matches_member": "Mona Field", "number_matches_member": "Mona Field"},
        ),
        ("mona@example.org", "AW-2", {"address_matches_member": "Mona Field"}),
        ("ann@example.org", "AW-1", {"number_matches_other_member": "Mona Field"}),
        ("ann@example.org", "AW-2", {"no_member_matches": None}),
    ],
)
def test_hints_compare_address_and_number_with_the_directory(session, api, email, number, expected):
    create_member(session, api.actor.organisation, email="mona@example.org", membership_no="AW-1")

    assert register_and_get_hints(api, email, number) == expected


def test_number_of_another_registrant_is_flagged(session, api):
    create_voter(session, api.election, name="Vera Stone", membership_key="aw-1")

    hints = register_and_get_hints(api, "ann@example.org", "AW-1")

    assert hints == {"number_matches_registrant": "Vera Stone"}


def test_member_on_the_roll_under_another_address_is_flagged(session, api):
    voter, _ = create_voter(session, api.election, name="Mona Field")
    session.add(RegistrantAlias(registrant_id=voter.id, email="mona@example.org"))
    session.commit()

    hints = register_and_get_hints(api, "mona@example.org", "AW-9")

    assert hints == {"member_already_on_roll": "Mona Field"}


def test_same_address_in_another_election_gives_no_hint(session, api):
    create_voter(session, create_election(session, api.actor.organisation), email="ann@example.org")

    assert register_and_get_hints(api, "ann@example.org", "AW-1") == {}


def test_alias_of_a_rejected_registrant_gives_no_hint(session, api):
    rejected = create_registrant(session, api.election, status=RegistrantStatus.REJECTED)
    session.add(RegistrantAlias(registrant_id=rejected.id, email="ann@example.org"))
    session.commit()

    assert register_and_get_hints(api, "ann@example.org", "AW-1") == {}


def test_directory_of_another_organisation_gives_no_hint(session, api):
    member = create_member(session, create_organisation(session), membership_no="AW-1")

    assert register_and_get_hints(api, member.email, "AW-1") == {}
