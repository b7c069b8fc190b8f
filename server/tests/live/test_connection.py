from contextlib import contextmanager
from uuid import uuid4

import pytest
from starlette.websockets import WebSocketDisconnect

from tallyseal.access.models import Role
from tallyseal.access.sessions import create_session_token
from tallyseal.live import connection
from tallyseal.live.events import EventKind, publish_event
from tests.access.factories import create_account, create_organisation


@contextmanager
def open_live_socket(client, account):
    with client.websocket_connect("/live") as websocket:
        websocket.send_json({"token": create_session_token(account)})
        assert websocket.receive_json() == {"kind": "ready"}
        yield websocket


def commit_event(session, organisation_id, kind, election_id=None):
    publish_event(session, organisation_id, kind, election_id)
    session.commit()


def receive_close_code(websocket):
    with pytest.raises(WebSocketDisconnect) as disconnect:
        websocket.receive_json()
    return disconnect.value.code


def test_committed_event_reaches_the_socket(client, session):
    account, election_id = create_account(session), uuid4()
    with open_live_socket(client, account) as websocket:
        commit_event(session, account.organisation_id, EventKind.BOARD_CHANGED, election_id)

        assert websocket.receive_json() == {"kind": "board_changed", "electionId": str(election_id)}


def test_burst_of_equal_events_is_merged(client, session):
    account, event_count = create_account(session), 200
    with open_live_socket(client, account) as websocket:
        for _ in range(event_count):
            publish_event(session, account.organisation_id, EventKind.NOTICES_CHANGED)
        commit_event(session, account.organisation_id, EventKind.TEAM_CHANGED)

        kinds = list(iter(lambda: websocket.receive_json()["kind"], "team_changed"))

    assert 0 < len(kinds) < event_count


def test_rolled_back_event_is_not_sent(client, session):
    account = create_account(session)
    with open_live_socket(client, account) as websocket:
        publish_event(session, account.organisation_id, EventKind.POLL_CHANGED)
        session.rollback()
        commit_event(session, account.organisation_id, EventKind.TEAM_CHANGED)

        assert websocket.receive_json()["kind"] == "team_changed"


def test_event_of_another_organisation_is_not_sent(client, session):
    account = create_account(session)
    with open_live_socket(client, account) as websocket:
        commit_event(session, create_organisation(session).id, EventKind.POLL_CHANGED)
        commit_event(session, account.organisation_id, EventKind.TEAM_CHANGED)

        assert websocket.receive_json()["kind"] == "team_changed"


@pytest.mark.parametrize("role", [Role.BOARD, Role.OBSERVER])
def test_only_organisers_hear_of_offers(client, session, role):
    account = create_account(session, role=role)
    with open_live_socket(client, account) as websocket:
        commit_event(session, account.organisation_id, EventKind.OFFER_PREPARED)
        commit_event(session, account.organisation_id, EventKind.BOARD_CHANGED)

        assert websocket.receive_json()["kind"] == "board_changed"


def test_idle_socket_gets_heartbeats(client, session, monkeypatch):
    monkeypatch.setattr(connection, "HEARTBEAT_INTERVAL_SECONDS", 0.01)
    with open_live_socket(client, create_account(session)) as websocket:
        assert websocket.receive_json() == {"kind": "heartbeat"}


def test_socket_closes_when_its_session_ends(client, session):
    account = create_account(session)
    with open_live_socket(client, account) as websocket:
        account.session_version += 1
        commit_event(session, account.organisation_id, EventKind.TEAM_CHANGED)

        assert receive_close_code(websocket) == 1008


@pytest.mark.parametrize("greeting", ['{"token": "forged"}', "{}", "not JSON"])
def test_invalid_greeting_closes_the_socket(client, greeting):
    with client.websocket_connect("/live") as websocket:
        websocket.send_text(greeting)

        assert receive_close_code(websocket) == 1008


def test_silent_client_is_disconnected(client, monkeypatch):
    monkeypatch.setattr(connection, "GREETING_TIMEOUT_SECONDS", 0.01)
    with client.websocket_connect("/live") as websocket:
        assert receive_close_code(websocket) == 1008


def test_client_is_told_to_retry_while_redis_is_down(client, session, redis_outage):
    with client.websocket_connect("/live") as websocket:
        websocket.send_json({"token": create_session_token(create_account(session))})

        assert receive_close_code(websocket) == 1013
