import pytest
from pydantic import ValidationError

from tallyseal.core.settings import Settings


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
