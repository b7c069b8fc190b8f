import pytest

from tests.access.factories import build_auth_headers
from tests.elections.factories import build_office
from tests.voting.factories import create_open_election


@pytest.fixture
def headers(organiser):
    return build_auth_headers(organiser)


@pytest.fixture
def election(session, organiser):
    offices = [build_office(seats=2)]
    return create_open_election(
        session, organiser.organisation, offices=offices, allow_write_ins=True
    )
