from tallyseal.access.models import Role
from tests.access.factories import build_auth_headers, create_account

PROFILE = {"name": "Chór Żółć", "locale": "pl"}


def test_account_changes_its_name_and_language(client, session):
    headers = build_auth_headers(create_account(session, role=Role.BOARD))

    client.put("/account", json=PROFILE, headers=headers)

    assert client.get("/account", headers=headers).json().items() >= PROFILE.items()


def test_organiser_changes_the_organisations_name_and_language(client, session):
    headers = build_auth_headers(create_account(session))

    client.put("/organisation", json=PROFILE, headers=headers)

    assert client.get("/account", headers=headers).json()["organisation"].items() >= PROFILE.items()


def test_account_without_an_organisation_creates_one(client, session):
    headers = build_auth_headers(create_account(session, role=None))

    account = client.post("/organisation", json=PROFILE, headers=headers).json()

    assert (account["role"], account["organisation"]["name"]) == ("organiser", PROFILE["name"])


def test_account_cannot_create_a_second_organisation(client, session):
    headers = build_auth_headers(create_account(session))

    response = client.post("/organisation", json=PROFILE, headers=headers)

    assert response.json()["code"] == "already_in_organisation"


def test_team_lists_only_the_own_organisation(client, session):
    organiser = create_account(session, name="Olive")
    create_account(session, organiser.organisation, Role.BOARD, name="Bea")
    create_account(session, name="Stranger")

    team = client.get("/team", headers=build_auth_headers(organiser)).json()["items"]

    assert [(member["name"], member["role"]) for member in team] == [
        ("Bea", "board"),
        ("Olive", "organiser"),
    ]
