import pytest

from tests.access.factories import create_account
from tests.directory.factories import DirectoryApi


@pytest.fixture
def api(session, client):
    return DirectoryApi(client, session, create_account(session))


@pytest.fixture
def other_api(session, client):
    """The organiser of another organisation."""
    return DirectoryApi(client, session, create_account(session))
