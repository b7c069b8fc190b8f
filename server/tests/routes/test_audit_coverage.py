import json
import re
from pathlib import Path

import pytest
from sqlalchemy import func, select

from tallyseal.audit.chain import AuditAction
from tallyseal.audit.models import AuditEntry
from tallyseal.core.discovery import import_domain_modules
from tests.access.factories import create_account
from tests.routes.arrangements import arrange_invitation
from tests.routes.catalogue import (
    JOINING_ROUTES,
    PROFILE,
    PUBLIC_ROUTES,
    SELF_AUTHENTICATING_ROUTES,
    TEAM_ROUTES,
    UNAUDITED_ROUTES,
)
from tests.routes.team import get_routes, is_read_only

APP_STRINGS_DIRECTORY = Path(__file__).parents[3] / "packages/i18n/src/locales/en"

# From the route table, so that a route missing from the catalogue fails here too.
ADMINISTRATIVE_ROUTES = [
    name
    for name in get_routes()
    if name not in {*PUBLIC_ROUTES, *SELF_AUTHENTICATING_ROUTES, *UNAUDITED_ROUTES}
    and not is_read_only(name)
]


def arrange_request(team, route_name):
    """Return the arguments and the caller of a request that succeeds."""
    if route_name in JOINING_ROUTES:
        invitee = create_account(team.session, role=None, email="invitee@example.org")
        arguments = arrange_invitation(team) | {"json": PROFILE}
        team.session.commit()
        return arguments, invitee
    case = TEAM_ROUTES[route_name]
    arguments = case.build_arguments(team)
    return arguments, team.accounts[case.roles[0]]


@pytest.mark.parametrize("route_name", ADMINISTRATIVE_ROUTES)
def test_administrative_route_is_audited_without_personal_data(session, team, route_name):
    arguments, account = arrange_request(team, route_name)
    start_time = session.scalar(select(func.clock_timestamp()))

    response = team.call_route(route_name, arguments, account)

    assert response.is_success, response.text
    payloads = session.scalars(
        select(AuditEntry.payload).where(
            AuditEntry.actor_id == account.id, AuditEntry.at > start_time
        )
    ).all()
    assert payloads != []
    assert re.findall("Vera Stone|Olive Hart|Cy Twombly|@", "".join(payloads)) == []


def test_app_has_a_sentence_for_every_audit_action():
    import_domain_modules("audit_actions")
    actions = {action.value for domain in AuditAction.__subclasses__() for action in domain}

    described_actions = {
        f"{subject}.{verb.removesuffix('_other')}"
        for file in APP_STRINGS_DIRECTORY.glob("*.json")
        for subject, verbs in json.loads(file.read_text()).get("auditActions", {}).items()
        for verb in verbs
    }

    assert actions - described_actions == set()
