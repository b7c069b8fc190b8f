"""The callers of the route tests, and the way that they call a route by name."""

from functools import cache

from fastapi.routing import iter_route_contexts

from tallyseal.access.models import Role
from tallyseal.app import create_app
from tests.access.factories import build_auth_headers, create_account
from tests.accounts.factories import create_account_with_password
from tests.board.factories import BoardDriver

REQUEST_OPTION_NAMES = {"json", "files", "params"}


@cache
def get_routes():
    return {route.name: route for route in iter_route_contexts(create_app().routes)}


def is_read_only(route_name):
    return get_routes()[route_name].methods <= {"GET", "HEAD"}


class Team:
    """An organisation with one account of each role."""

    def __init__(self, session, client):
        self.session = session
        self.client = client
        self._fill_roles(create_account_with_password(session))

    def _fill_roles(self, organiser, board_member=None):
        self.organisation = organiser.organisation
        self.accounts = {
            Role.ORGANISER: organiser,
            Role.BOARD: board_member or create_account(self.session, self.organisation, Role.BOARD),
            Role.OBSERVER: create_account(self.session, self.organisation, Role.OBSERVER),
        }

    def start_board(self, step_count=0):
        """Move to the organisation of a new 2-of-2 board that has done `step_count` steps."""
        board = BoardDriver(self.session, self.client, size=2)
        board.complete_steps(step_count)
        self._fill_roles(board.organiser, board.members[0])
        return board

    def call_route(self, route_name, arguments, account):
        """`arguments` holds path parameters and REQUEST_OPTION_NAMES. `account` may be None."""
        route = get_routes()[route_name]
        return self.client.request(
            min(route.methods),
            route.path_format.format(**arguments),
            headers=build_auth_headers(account) if account else None,
            **{name: arguments[name] for name in REQUEST_OPTION_NAMES & arguments.keys()},
        )
