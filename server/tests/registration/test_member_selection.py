import pytest
from sqlalchemy import select

from tallyseal.registration.models import Registrant, RegistrantStatus
from tests.access.factories import create_organisation
from tests.registration.factories import create_member, create_registrant, create_voter


@pytest.fixture
def members(session, api):
    rows = [
        {"name": "Ann", "membership_no": "AW-1", "custom_data": {"Block": "A"}},
        {"name": "Bo", "locale": "pl", "custom_data": {"Block": "B"}},
        {"name": "Cy", "email": "cy@mill.org"},
    ]
    return [create_member(session, api.actor.organisation, **row) for row in rows]


def list_voter_names(session):
    statement = select(Registrant.name).filter_by(status=RegistrantStatus.APPROVED)
    return sorted(session.scalars(statement))


def test_all_members_are_added(session, api, members):
    api.post("voters", selection={"kind": "all"}, expectedCount=3)

    assert list_voter_names(session) == ["Ann", "Bo", "Cy"]


def test_only_chosen_members_of_the_organisation_are_added(session, api, members):
    outsider = create_member(session, create_organisation(session))
    member_ids = [str(members[1].id), str(outsider.id)]

    api.post("voters", selection={"kind": "chosen", "memberIds": member_ids}, expectedCount=2)

    assert list_voter_names(session) == ["Bo"]


@pytest.mark.parametrize(
    ("field", "operator", "value", "expected_names"),
    [
        ("custom", "equals", "a", ["Ann"]),
        ("custom", "not_equals", "A", ["Bo", "Cy"]),
        ("custom", "is_empty", "", ["Cy"]),
        ("membership_number", "is_not_empty", "", ["Ann"]),
        ("email", "contains", "@MILL", ["Cy"]),
        ("name", "contains", "%", []),
        ("locale", "equals", "en", ["Ann", "Cy"]),
    ],
)
def test_filter_lists_counts_and_adds_the_same_members(
    session, api, members, field, operator, value, expected_names
):
    member_filter = {"field": field, "label": "Block", "operator": operator, "value": value}
    page = api.get("directory-members", **member_filter).json()
    count = api.get("directory-member-counts", **member_filter).json()["addableCount"]

    api.post("voters", selection={"kind": "filter", "filter": member_filter}, expectedCount=count)

    assert [member["name"] for member in page["items"]] == expected_names
    assert count == len(expected_names)
    assert list_voter_names(session) == expected_names


def test_count_before_confirming_equals_the_number_added(session, api, members):
    create_voter(session, api.election, membership_key="aw-1")
    create_registrant(session, api.election, email=members[1].email)
    create_registrant(session, api.election, email="cy@mill.org", status=RegistrantStatus.REJECTED)
    page = api.get("directory-members").json()
    counts = api.get("directory-member-counts").json()

    result = api.post("voters", selection={"kind": "all"}, expectedCount=1).json()

    assert [member["isAddable"] for member in page["items"]] == [False, True, False]
    assert counts == {"memberCount": 3, "addableCount": 1}
    assert result == {"addedCount": 1, "skippedCount": 2}


def test_selection_that_changed_since_its_count_adds_nobody(session, api, members):
    response = api.post("voters", selection={"kind": "all"}, expectedCount=2)

    assert response.json()["code"] == "member_selection_changed"
    assert list_voter_names(session) == []
