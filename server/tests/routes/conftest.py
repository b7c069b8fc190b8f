import pytest

from tests.routes.team import Team


@pytest.fixture
def team(session, client):
    return Team(session, client)
