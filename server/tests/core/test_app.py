from concurrent.futures import ThreadPoolExecutor
from unittest.mock import Mock

import pytest
from pydantic import ValidationError
from sqlalchemy.exc import OperationalError
from sqlalchemy.orm import Session
from structlog.testing import capture_logs

from tallyseal.core.body_limit import DEFAULT_MAX_BODY_SIZE
from tallyseal.core.settings import Settings
from tests.access.factories import build_auth_headers, create_account


def test_readiness_reports_redis(client):
    assert client.get("/ready").json() == {"status": "ok", "isRedisAvailable": True}


def test_unknown_path_gives_an_error_body(client):
    response = client.get("/no/such/path")

    assert (response.status_code, response.json()["code"]) == (404, "not_found")


@pytest.mark.parametrize(
    "name", ["SESSION_SECRET", "CREDENTIAL_SECRET", "ELECTION_KEY_SECRET", "DELIVERY_REPORT_SECRET"]
)
def test_settings_have_no_default_secret(monkeypatch, name):
    monkeypatch.delenv(name)

    with pytest.raises(ValidationError, match=name.lower()):
        Settings()


def test_oversized_body_is_refused_with_the_limit(client):
    response = client.post("/sessions", content=b" " * (DEFAULT_MAX_BODY_SIZE + 1))

    assert response.status_code == 413
    assert (response.json()["code"], response.json()["params"]) == (
        "body_too_large",
        {"limitMegabytes": 2},
    )


def test_oversized_body_without_a_length_is_refused(client):
    chunks = iter([b" " * DEFAULT_MAX_BODY_SIZE, b" "])

    assert client.post("/sessions", content=chunks).json()["code"] == "body_too_large"


@pytest.mark.parametrize(
    "content", [b"{", b"\xff", b"[]", rb'{"email": "\ud800", "password": "\ud800"}']
)
def test_malformed_body_is_invalid_input(client, content):
    response = client.post(
        "/sessions", content=content, headers={"Content-Type": "application/json"}
    )

    assert response.json()["code"] == "invalid_input"


def test_actions_succeed_while_redis_is_down(client, session, redis_outage):
    headers = build_auth_headers(create_account(session))

    invitation = {"email": "bo@example.org", "role": "board"}

    assert client.post("/team/invitations", json=invitation, headers=headers).is_success
    assert client.get("/ready").json()["isRedisAvailable"] is False


def test_only_authenticated_routes_are_logged(client, session):
    headers = build_auth_headers(create_account(session))

    with capture_logs() as entries:
        client.get("/account", headers=headers)
        client.post("/credentials/lookup", json={"credential": "0" * 12}, headers=headers)

    assert [entry["operation"] for entry in entries] == ["get_account"]


def test_failed_commit_is_an_error_reply(client, session, monkeypatch):
    headers = build_auth_headers(create_account(session))
    monkeypatch.setattr(
        Session, "commit", Mock(side_effect=OperationalError("COMMIT", None, OSError()))
    )

    response = client.put("/account", json={"name": "Ann", "locale": "en"}, headers=headers)

    assert (response.status_code, response.json()["code"]) == (503, "service_unavailable")


def test_more_concurrent_requests_than_threads_and_connections_all_finish(client, session):
    headers = build_auth_headers(create_account(session))

    with ThreadPoolExecutor(80) as executor:
        responses = executor.map(lambda _: client.get("/team", headers=headers), range(80))

    assert {response.status_code for response in responses} == {200}
