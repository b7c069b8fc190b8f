import pytest
from sqlalchemy.orm import Session

from tallyseal.core.rate_limits import RateLimit
from tests.fuzzing.valid_requests import build_valid_request
from tests.routes.team import Team


@pytest.fixture
def valid_request(session, client, monkeypatch, operation_id):
    """A request that succeeds any number of times: nothing is committed or rate-limited."""
    request = build_valid_request(Team(session, client), operation_id)
    monkeypatch.setattr(Session, "commit", Session.flush)
    monkeypatch.setattr(RateLimit, "consume", lambda *_: None)
    response = request.send(client)
    assert response.is_success, response.text
    return request
