import pytest

from tests.registration.factories import create_election_api


@pytest.fixture
def api(session, client):
    """An open election and its organiser."""
    return create_election_api(session, client)
