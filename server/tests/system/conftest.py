import pytest

from tests.system.deployment import create_deployment
from tests.system.election_driver import ElectionDriver


@pytest.fixture
def deployment():
    with create_deployment() as deployment:
        deployment.start_engines()
        deployment.start_server()
        yield deployment


@pytest.fixture
def election(deployment):
    """An open election whose registrants all await approval."""
    return ElectionDriver(deployment)
