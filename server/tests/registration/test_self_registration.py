from concurrent.futures import ThreadPoolExecutor

import pytest

from tallyseal.core.inputs import Locale
from tallyseal.elections.models import RegistrationFieldType
from tallyseal.registration.models import Registrant, RegistrantStatus
from tallyseal.registration.schemas import MAX_REGISTRANT_COUNT
from tests.access.factories import create_organisation
from tests.elections.factories import (
    build_registration_field,
    create_draft,
    create_election,
    get_time_from_now,
)
from tests.registration.factories import create_registrant

NUMBER = {"type": RegistrationFieldType.NUMBER}
CHOICE = {"type": RegistrationFieldType.CHOICE, "choices": ["North", "South"]}


def post_registration(client, election, **overrides):
    body = {"name": "Ann Lee", "email": "ann@example.org", "answers": {}, **overrides}
    return client.post(f"/elections/{election.id}/registrants", json=body)


def register_with_answer(client, session, field_settings, answer):
    field = build_registration_field(**field_settings)
    election = create_election(session, registration_fields=[field])
    return str(field.id), post_registration(client, election, answers={str(field.id): answer})


def test_form_lists_the_fields_without_a_session(client, session):
    field = build_registration_field(label="Branch", **CHOICE)
    election = create_election(session, registration_fields=[field])

    form = client.get(f"/elections/{election.id}/registration-form").json()

    assert (form["title"], form["organisationName"]) == ("Annual Election", "Riverside Co-op")
    assert [(item["label"], item["choices"]) for item in form["fields"]] == [
        ("Branch", ["North", "South"])
    ]


def test_draft_is_not_found(client, session):
    draft = create_draft(session)

    assert client.get(f"/elections/{draft.id}/registration-form").status_code == 404
    assert post_registration(client, draft).status_code == 404


def test_registrant_awaits_approval_without_a_credential(client, session):
    post_registration(client, create_election(session))

    registrant = session.query(Registrant).one()
    assert (registrant.status, registrant.credential_hash) == (RegistrantStatus.PENDING, None)


def test_language_defaults_to_the_organisations(client, session):
    post_registration(
        client, create_election(session, create_organisation(session, locale=Locale.PL))
    )

    assert session.query(Registrant).one().locale is Locale.PL


def test_addresses_that_differ_in_case_and_spaces_are_one_person(client, session):
    election = create_election(session)
    post_registration(client, election, email=" Ann@Example.org ")

    response = post_registration(client, election, email="ann@example.org")

    assert response.json()["code"] == "already_registered"
    assert session.query(Registrant).one().email == "ann@example.org"


def test_one_address_can_register_for_two_elections(client, session):
    post_registration(client, create_election(session))

    assert post_registration(client, create_election(session)).status_code == 204


def test_concurrent_registrations_of_one_address_store_one_registrant(client, session):
    election = create_election(session)

    with ThreadPoolExecutor(6) as executor:
        responses = list(executor.map(lambda _: post_registration(client, election), range(6)))

    assert sorted(response.status_code for response in responses) == [204] + [409] * 5


@pytest.mark.parametrize(
    ("field_settings", "answer", "expected_code"),
    [
        ({}, "  ", "required"),
        ({}, "x" * 201, "too_long"),
        (NUMBER, "twelve", "not_a_number"),
        (CHOICE, "West", "invalid_value"),
        ({"pattern": r"AW-\d{4}"}, "AW-12345", "pattern_mismatch"),
        ({"pattern": "(a+)+b"}, "a" * 200, "pattern_mismatch"),
    ],
)
def test_invalid_answer_is_refused_at_its_field(
    client, session, field_settings, answer, expected_code
):
    field_id, response = register_with_answer(client, session, field_settings, answer)

    assert response.json()["params"]["fields"][f"answers.{field_id}"]["code"] == expected_code


@pytest.mark.parametrize(
    ("field_settings", "answer"),
    [(NUMBER, "0042"), (CHOICE, "North"), ({"pattern": r"AW-\d{4}"}, "AW-0231")],
)
def test_valid_answer_is_stored_as_typed(client, session, field_settings, answer):
    field_id, _ = register_with_answer(client, session, field_settings, answer)

    assert session.query(Registrant).one().answers == {field_id: answer}


def test_optional_field_with_a_pattern_may_stay_empty(client, session):
    _, response = register_with_answer(client, session, {"required": False, "pattern": "x"}, "")

    assert response.status_code == 204


def test_registration_is_refused_after_close(client, session):
    election = create_election(session, closes_at=get_time_from_now(minutes=-1))

    assert post_registration(client, election).json()["code"] == "election_closed"


def test_registration_is_refused_once_the_organiser_turns_it_off(client, api):
    api.put("self-registration", isAllowed=False)

    assert post_registration(client, api.election).json()["code"] == "self_registration_off"


def test_full_roll_is_refused_with_its_limit(client, session):
    election = create_election(session)
    create_registrant(session, election, position=MAX_REGISTRANT_COUNT - 1)

    error = post_registration(client, election).json()

    assert (error["code"], error["params"]) == ("roll_full", {"limit": 250_000})
