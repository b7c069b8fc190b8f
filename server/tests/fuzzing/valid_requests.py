"""One request that succeeds for each operation, so that fuzzing gets past 401 and 404."""

from dataclasses import dataclass

from sqlalchemy import select

from tallyseal.access.models import Role
from tallyseal.app import build_openapi_document
from tallyseal.certificates.models import Certificate
from tallyseal.core.settings import get_settings
from tallyseal.delivery.return_addresses import build_return_address
from tallyseal.protocol.write_ins import compute_write_in_id
from tallyseal.registration.lost_codes import create_new_code_token
from tests.access.factories import build_auth_headers, create_account
from tests.accounts.factories import (
    EMAIL,
    PASSWORD,
    build_token_headers,
    read_mailed_token,
    sign_up,
)
from tests.delivery.factories import build_report
from tests.elections.documents import (
    build_draft_document,
    build_field_document,
    build_office_document,
)
from tests.elections.factories import TWO_THIRDS_MOTION, build_registration_field
from tests.protocol.encryption import OfficeChoice
from tests.registration.factories import create_voter
from tests.routes import arrangements
from tests.routes.catalogue import TEAM_ROUTES
from tests.routes.team import REQUEST_OPTION_NAMES, get_routes
from tests.voting.factories import build_cast_body, create_open_election

OPENAPI_DOCUMENT = build_openapi_document()
OPERATIONS = {
    operation["operationId"]: operation
    for path_item in OPENAPI_DOCUMENT["paths"].values()
    for operation in path_item.values()
}
NEW_EMAIL = "new@example.org"


@dataclass(frozen=True)
class ValidRequest:
    operation_id: str
    headers: dict[str, str]
    path_parameters: dict[str, object]
    # Keyword arguments of `TestClient.request`.
    options: dict[str, object]

    def send(self, client, path_parameters=None, headers=None, **options):
        route = get_routes()[self.operation_id]
        return client.request(
            min(route.methods),
            route.path_format.format(**self.path_parameters | (path_parameters or {})),
            headers=self.headers | (headers or {}),
            **self.options | options,
        )


def build_valid_request(team, operation_id):
    if operation_id in ARRANGEMENTS:
        arguments = ARRANGEMENTS[operation_id](team)
        team.session.commit()
    else:
        arguments = TEAM_ROUTES[operation_id].build_arguments(team)
    headers = arguments.get("headers", {})
    if operation_id in TEAM_ROUTES:
        headers = build_auth_headers(team.accounts[TEAM_ROUTES[operation_id].roles[0]])
    path_parameters = {
        name: arguments[name] for name in get_routes()[operation_id].param_convertors
    }
    option_names = {*REQUEST_OPTION_NAMES, "content"} & arguments.keys()
    options = {name: arguments[name] for name in option_names}
    return ValidRequest(operation_id, headers, path_parameters, options)


def arrange_body(**body):
    return lambda _team: {"json": body}


def arrange_full_draft(team):
    """Has every optional part of a draft, so that each of them is mutated."""
    draft = build_draft_document(
        quorum={"kind": "count", "value": 1},
        offices=[
            build_office_document(["Ann Lee"]),
            build_office_document([], motion=TWO_THIRDS_MOTION),
        ],
        registrationFields=[build_field_document(pattern="a+", choices=["A"])],
    )
    return arrangements.arrange_draft(team) | {"json": {"baseRevision": 1, "draft": draft}}


def arrange_sign_up_claim(team):
    return {"json": sign_up(team.client, email=NEW_EMAIL).json()}


def arrange_email_verification(team):
    body = arrange_sign_up_claim(team)["json"]
    token = read_mailed_token(team.session, "verify-email")
    return {"json": body | {"token": token, "password": PASSWORD}}


def arrange_password_reset(team):
    team.client.post("/password-resets", json={"email": EMAIL})
    token = read_mailed_token(team.session, "reset-password")
    return {"json": {"token": token, "password": PASSWORD}}


def arrange_account_without_organisation(team):
    account = create_account(team.session, role=None)
    return {
        "headers": build_auth_headers(account),
        "json": {"name": "Choir", "locale": "en"},
        "params": {"email": account.email},
    }


def arrange_registration(team):
    fields = [
        build_registration_field(pattern=".*"),
        build_registration_field(label="Age", type="number"),
        build_registration_field(label="Branch", type="choice", choices=["1", "2"]),
    ]
    election = create_open_election(
        team.session, registration_fields=fields, allow_self_registration=True
    )
    answers = {str(field.id): "1" for field in fields}
    body = {"name": "Vera", "email": NEW_EMAIL, "locale": "en", "answers": answers}
    return {"election_id": election.id, "json": body}


def arrange_new_code(team):
    voter, _ = create_voter(team.session, create_open_election(team.session))
    return {"json": {"token": create_new_code_token(voter)}}


def arrange_cast(team):
    election = create_open_election(team.session, allow_write_ins=True)
    write_in_id = compute_write_in_id(election.offices[0].id, "Dee")
    choice = OfficeChoice([write_in_id], unapproved_write_in_ids=[write_in_id], proposed_name="Dee")
    body = build_cast_body(election, create_voter(team.session, election)[1], [choice])
    return {"election_id": election.id, "json": body}


def arrange_credential_lookup(team):
    return {"json": {"credential": arrange_cast(team)["json"]["credential"]}}


def arrange_receipt_lookup(team):
    return arrange_cast(team) | {"json": {"receiptHash": "0" * 64}}


def arrange_poll_answer(team):
    return arrangements.arrange_poll(team) | {"json": {"optionIndex": 0, "deviceToken": "a" * 16}}


def arrange_record(team):
    arguments = arrangements.arrange_result(team)
    verify_code = team.session.scalar(select(Certificate.verify_code))
    return arguments | {"page_index": 0, "verify_code": verify_code}


def arrange_photo(team):
    upload = arrangements.arrange_photo_upload(team)
    response = team.call_route("upload_photo", upload, team.accounts[Role.ORGANISER])
    return {"photo_hash": response.json()["photoHash"]}


def arrange_delivery_report(team):
    notice_id = arrangements.arrange_open_election(team)["notice_id"]
    return {
        "headers": build_token_headers(get_settings().delivery_report_secret.get_secret_value()),
        "content": build_report(build_return_address(notice_id)),
    }


# The operations that take input and that TEAM_ROUTES does not cover, or covers too thinly.
ARRANGEMENTS = {
    "sign_up": arrange_body(
        name="Ann", email=NEW_EMAIL, password=PASSWORD, organisationName="Choir", locale="en"
    ),
    "resend_verification": arrange_body(email=EMAIL),
    "verify_email": arrange_email_verification,
    "claim_session": arrange_sign_up_claim,
    "sign_in": arrange_body(email=EMAIL, password=PASSWORD),
    "request_password_reset": arrange_body(email=EMAIL),
    "reset_password": arrange_password_reset,
    "create_organisation": arrange_account_without_organisation,
    "list_received_invitations": arrange_account_without_organisation,
    "save_draft": arrange_full_draft,
    "register_voter": arrange_registration,
    "request_lost_code": arrange_body(email=EMAIL),
    "confirm_new_code": arrange_new_code,
    "look_up_credential": arrange_credential_lookup,
    "cast_ballot": arrange_cast,
    "look_up_receipt": arrange_receipt_lookup,
    "get_poll": arrangements.arrange_poll,
    "answer_poll": arrange_poll_answer,
    "get_certificate": arrange_record,
    "get_roll_page": arrange_record,
    "get_ballots_page": arrange_record,
    "get_proofs_page": arrange_record,
    "get_photo": arrange_photo,
    "submit_delivery_report": arrange_delivery_report,
}
