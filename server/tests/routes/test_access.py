import re
from io import BytesIO
from uuid import uuid4

import pytest
from pypdf import PdfReader

from tallyseal.access.models import Role
from tallyseal.app import build_openapi_document
from tests.access.factories import create_account
from tests.routes.catalogue import (
    JOINING_ROUTES,
    ORGANISER_OR_OBSERVER,
    PUBLIC_ROUTES,
    SELF_AUTHENTICATING_ROUTES,
    TEAM_ROUTES,
)
from tests.routes.team import get_routes, is_read_only

READ_ROUTES = [name for name in TEAM_ROUTES if is_read_only(name)]
UUID_OR_HASH = re.compile(r"[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}|[0-9a-f]{64}")


def has_path_parameters(route_name):
    return "{" in get_routes()[route_name].path


def read_text(response):
    if response.headers["content-type"] == "application/pdf":
        return "".join(page.extract_text() for page in PdfReader(BytesIO(response.content)).pages)
    return response.text


def test_every_route_is_classified_once():
    classified = [*PUBLIC_ROUTES, *SELF_AUTHENTICATING_ROUTES, *JOINING_ROUTES, *TEAM_ROUTES]

    assert sorted(classified) == sorted(get_routes())


def test_no_public_route_reads_a_session_token():
    authenticated_routes = {
        operation["operationId"]
        for path in build_openapi_document()["paths"].values()
        for operation in path.values()
        if "security" in operation
    }

    assert authenticated_routes & PUBLIC_ROUTES == set()


@pytest.mark.parametrize("route_name", TEAM_ROUTES)
def test_route_refuses_everyone_but_its_roles(session, team, route_name):
    case = TEAM_ROUTES[route_name]
    arguments = case.build_arguments(team)
    refusals = {
        "nobody": (None, "not_authenticated"),
        "unverified": (
            create_account(session, team.organisation, email_verified=False),
            "email_not_verified",
        ),
    }
    for role in set(Role) - set(case.roles):
        # An organiser may sit on a board, so one who does not is told that there is none.
        refusals[role] = (
            team.accounts[role],
            "not_found" if role is Role.ORGANISER else "forbidden",
        )
    if len(case.roles) < len(Role):
        refusals["no organisation"] = (create_account(session, role=None), "forbidden")
    if has_path_parameters(route_name):
        refusals["other organisation"] = (create_account(session), "not_found")

    codes = {
        caller: team.call_route(route_name, arguments, account).json()["code"]
        for caller, (account, _) in refusals.items()
    }

    assert codes == {caller: code for caller, (_, code) in refusals.items()}


@pytest.mark.parametrize("route_name", sorted(JOINING_ROUTES))
def test_joining_needs_a_verified_account(session, team, route_name):
    callers = [None, create_account(session, role=None, email_verified=False)]

    responses = [
        team.call_route(route_name, {"invitation_id": uuid4()}, caller) for caller in callers
    ]

    assert [response.json()["code"] for response in responses] == [
        "not_authenticated",
        "email_not_verified",
    ]


@pytest.mark.parametrize("route_name", READ_ROUTES)
def test_read_route_answers_each_of_its_roles(team, route_name):
    case = TEAM_ROUTES[route_name]
    arguments = case.build_arguments(team)

    for role in case.roles:
        assert team.call_route(route_name, arguments, team.accounts[role]).status_code == 200


@pytest.mark.parametrize(
    "route_name", [name for name in READ_ROUTES if not has_path_parameters(name)]
)
def test_list_shows_nothing_of_another_organisation(session, team, route_name):
    case = TEAM_ROUTES[route_name]
    arguments = case.build_arguments(team)

    own_reply = team.call_route(route_name, arguments, team.accounts[case.roles[0]])
    strangers_reply = team.call_route(route_name, arguments, create_account(session))

    assert strangers_reply.status_code == 200
    assert set(UUID_OR_HASH.findall(own_reply.text)).isdisjoint(
        UUID_OR_HASH.findall(strangers_reply.text)
    )


@pytest.mark.parametrize(
    "route_name", [name for name in READ_ROUTES if TEAM_ROUTES[name].roles == ORGANISER_OR_OBSERVER]
)
def test_observer_sees_no_name_or_address_of_a_voter_or_organiser(team, route_name):
    arguments = TEAM_ROUTES[route_name].build_arguments(team)

    response = team.call_route(route_name, arguments, team.accounts[Role.OBSERVER])

    assert re.findall("Vera Stone|Olive Hart|@example.org", read_text(response)) == []
