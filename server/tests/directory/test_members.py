from concurrent.futures import ThreadPoolExecutor

import pytest

from tallyseal.directory import changes
from tests.core.replies import get_field_codes


def test_created_member_is_normalised(api):
    api.create_member(name=" Zoe\u0308  Roy ", email=" Ann@Example.org ", membershipNo=" ")

    assert api.read_members() == [("Zoë Roy", "ann@example.org", None, None, {})]


@pytest.mark.parametrize(
    ("overrides", "expected_codes"),
    [
        ({"email": "ANN@example.org"}, {"email": "member_email_in_use"}),
        (
            {"email": "bo@example.org", "membershipNo": "aw-1"},
            {"membershipNo": "membership_number_in_use"},
        ),
        (
            {
                "email": "bo@example.org",
                "customFields": [{"label": "Flat", "value": "1"}, {"label": "flat", "value": "2"}],
            },
            {"customFields.1.label": "custom_label_repeated"},
        ),
    ],
)
def test_repeated_value_is_a_field_error(api, overrides, expected_codes):
    api.create_member(membershipNo="AW-1")

    assert get_field_codes(api.create_member(**overrides)) == expected_codes


def test_concurrent_requests_create_one_member(api):
    with ThreadPoolExecutor(4) as executor:
        statuses = executor.map(lambda _: api.create_member().status_code, range(4))

    assert sorted(statuses) == [201, 422, 422, 422]


def test_update_replaces_every_value(api):
    member = api.create_member(membershipNo="1", customFields=[{"label": "Flat", "value": "3"}])
    body = {"name": "Ann Roy", "email": "ann@example.org", "locale": "fr"}

    api.request("PUT", f"/members/{member.json()['id']}", json=body)

    assert api.read_members() == [("Ann Roy", "ann@example.org", None, "fr", {})]


def test_custom_label_takes_the_spelling_in_use(api):
    api.create_member(customFields=[{"label": "Flat", "value": "3"}])

    api.create_member(email="bo@example.org", customFields=[{"label": "FLAT", "value": "4"}])

    assert api.request("GET", "/directory/custom-columns").json() == {"labels": ["Flat"]}


def test_deleted_member_leaves_the_list(api):
    api.request("DELETE", f"/members/{api.create_member().json()['id']}")

    assert api.list_names() == []


def test_member_past_the_limit_is_refused(api, monkeypatch):
    monkeypatch.setattr(changes, "MAX_MEMBER_COUNT", 1)
    api.create_member()

    assert api.create_member(email="bo@example.org").json()["code"] == "directory_full"


def test_list_holds_no_member_of_another_organisation(api, other_api):
    other_api.create_member()

    assert api.request("GET", "/members").json() == {
        "items": [],
        "nextCursor": None,
        "memberCount": 0,
    }


def test_pages_are_ordered_without_regard_to_case_and_accents(api):
    api.import_file("Name,Email\nZed,1@x.org\nÉva,2@x.org\nŁukasz,3@x.org\nde Wit,4@x.org")

    first_page = api.request("GET", "/members", params={"limit": 2}).json()

    assert [member["name"] for member in first_page["items"]] == ["de Wit", "Éva"]
    assert api.list_names(cursor=first_page["nextCursor"]) == ["Łukasz", "Zed"]


@pytest.mark.parametrize(
    ("search", "expected_names"),
    [
        ("zolc lukasz", ["Łukasz Żółć"]),
        ("WEISS", ["Jo Weiß"]),
        ("jo@", ["Jo Weiß"]),
        ("aw-1", ["Łukasz Żółć"]),
        ("mill", ["Jo Weiß"]),
        ("building", []),
        ("%", []),
    ],
)
def test_search_matches_every_word_in_any_value(api, search, expected_names):
    api.import_file(
        "Name,Email,Member no,Building\nŁukasz Żółć,l@x.org,AW-1,Dock\nJo Weiß,jo@x.org,AW-2,Mill"
    )

    assert api.list_names(search=search) == expected_names


def test_custom_values_are_listed_by_frequency(api):
    api.import_file("Email,Block\n1@x.org,A\n2@x.org,B\n3@x.org,b\n4@x.org,")

    values = api.request("GET", "/directory/custom-values", params={"label": "Block"}).json()

    assert [(item["value"].upper(), item["memberCount"]) for item in values] == [("B", 2), ("A", 1)]
