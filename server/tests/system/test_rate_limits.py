"""Default rate limits in real API processes. The test sends a proxy's headers."""

from itertools import cycle, islice

import pytest

from tests.registration.factories import create_voter
from tests.system.api_process import run_api_process
from tests.voting.factories import build_cast_body, create_open_election

pytestmark = pytest.mark.usefixtures("session")

# Documentation addresses (RFC 5737), which appear only in headers and settings.
CLIENT_IP = "203.0.113.7"
OTHER_IP = "203.0.113.8"
UNKNOWN_CODE_ALLOWANCE = 30
EXPECTED_STATUSES = [404] * UNKNOWN_CODE_ALLOWANCE + [429]


@pytest.fixture(scope="module")
def clients(engine, tmp_path_factory):
    """Clients of two processes that trust a proxy on loopback, as they do by default."""
    with (
        run_api_process(tmp_path_factory.mktemp("api")) as first,
        run_api_process(tmp_path_factory.mktemp("api")) as second,
    ):
        yield first.client, second.client


def look_up_unknown_code(client, forwarded_for):
    headers = {"X-Forwarded-For": forwarded_for}
    response = client.post("/credentials/lookup", json={"credential": "0" * 12}, headers=headers)
    return response.status_code


def exceed_limit(clients, build_forwarded_for):
    """Send one unknown code more than is allowed, to `clients` in turn. Return the statuses."""
    turns = islice(cycle(clients), UNKNOWN_CODE_ALLOWANCE + 1)
    return [
        look_up_unknown_code(client, build_forwarded_for(index))
        for index, client in enumerate(turns)
    ]


def test_two_processes_share_one_allowance(clients):
    assert exceed_limit(clients, lambda _: CLIENT_IP) == EXPECTED_STATUSES


def test_clients_behind_one_proxy_have_their_own_allowances(clients):
    exceed_limit(clients, lambda _: CLIENT_IP)

    assert look_up_unknown_code(clients[0], OTHER_IP) == 404


def test_address_that_a_client_puts_before_the_proxys_is_ignored(clients):
    statuses = exceed_limit(clients, lambda index: f"198.51.100.{index}, {CLIENT_IP}")

    assert statuses == EXPECTED_STATUSES


def test_addresses_of_one_ipv6_subscriber_share_one_allowance(clients):
    assert exceed_limit(clients, lambda index: f"2001:db8::{index + 1}") == EXPECTED_STATUSES


def test_header_from_a_peer_that_is_not_the_proxy_is_ignored(tmp_path):
    with run_api_process(tmp_path, FORWARDED_ALLOW_IPS=OTHER_IP) as process:
        statuses = exceed_limit([process.client], lambda index: f"198.51.100.{index}")

    assert statuses == EXPECTED_STATUSES


def test_workplace_with_one_address_registers_and_votes_after_many_typos(clients, session):
    election = create_open_election(session, allow_self_registration=True)
    assert exceed_limit(clients, lambda _: CLIENT_IP) == EXPECTED_STATUSES
    statuses = set()

    for index, client in enumerate(islice(cycle(clients), 120)):
        email = f"colleague-{index}@example.org"
        _, code = create_voter(session, election)
        bodies = {
            f"/elections/{election.id}/registrants": {"name": "Vi", "email": email, "answers": {}},
            "/lost-code-requests": {"email": email},
            "/credentials/lookup": {"credential": code},
            f"/elections/{election.id}/ballots": build_cast_body(election, code),
        }
        for path, body in bodies.items():
            response = client.post(path, json=body, headers={"X-Forwarded-For": CLIENT_IP})
            statuses.add(response.status_code)

    assert statuses == {200, 201, 204}
