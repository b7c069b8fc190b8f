import csv
import io

import pytest

from tallyseal.access.models import Role
from tests.access.factories import build_auth_headers, create_account
from tests.elections.factories import build_motion, build_office
from tests.protocol.encryption import OfficeChoice, select_candidates
from tests.registration.factories import create_voter
from tests.results.factories import end_voting
from tests.voting.factories import cast_choices, create_open_election


@pytest.fixture
def election(session, organiser):
    election = create_open_election(session, organiser.organisation)
    cast_choices(session, election, name="Zoë", email="zoe@example.org")
    create_voter(session, election, name="Absent")
    cast_choices(session, election, name="adam", email="adam@example.org")
    create_voter(session, election, name="Past the bitmap", roll_index=4000)
    return election


def get_export(client, account, election, path, **params):
    url = f"/elections/{election.id}/{path}"
    return client.get(url, headers=build_auth_headers(account), params=params)


def parse_csv(response):
    return list(csv.reader(io.StringIO(response.content.decode("utf-8-sig"))))


@pytest.mark.parametrize("path", ["participants", "participants.csv"])
def test_who_voted_is_hidden_while_voting_is_open(client, organiser, election, path):
    assert get_export(client, organiser, election, path).json()["code"] == "record_not_published"


@pytest.mark.parametrize("path", ["participants", "participants.csv"])
def test_who_voted_is_hidden_from_observers(client, session, organiser, election, path):
    observer = create_account(session, organiser.organisation, Role.OBSERVER)
    end_voting(session, election)

    assert get_export(client, observer, election, path).status_code == 403


def test_who_voted_is_paged_in_name_order(client, session, organiser, election):
    end_voting(session, election)

    first = get_export(client, organiser, election, "participants", limit=1).json()
    rest = get_export(
        client, organiser, election, "participants", cursor=first["nextCursor"]
    ).json()

    assert [item["name"] for item in first["items"] + rest["items"]] == ["adam", "Zoë"]


def test_who_voted_sorts_accented_names_with_their_letter(client, session, organiser, election):
    cast_choices(session, election, name="Łukasz")
    end_voting(session, election)

    items = get_export(client, organiser, election, "participants").json()["items"]

    assert [item["name"] for item in items] == ["adam", "Łukasz", "Zoë"]


def test_who_voted_search_ignores_accents(client, session, organiser, election):
    cast_choices(session, election, name="Łukasz Żółć")
    end_voting(session, election)

    items = get_export(client, organiser, election, "participants", search="zolc").json()["items"]

    assert [item["name"] for item in items] == ["Łukasz Żółć"]


def test_who_voted_exports_as_csv(client, session, organiser, election):
    end_voting(session, election)

    rows = parse_csv(get_export(client, organiser, election, "participants.csv"))

    assert rows == [["Name", "Email"], ["adam", "adam@example.org"], ["Zoë", "zoe@example.org"]]


def test_totals_export_with_their_outcomes_and_no_formula(client, session, organiser):
    office = build_office(names=["=Ann", "Bob"])
    election = create_open_election(
        session, organiser.organisation, offices=[office, build_motion()], allow_write_ins=True
    )
    cast_choices(session, election, [select_candidates(office, "Bob"), OfficeChoice(["yes"])])
    end_voting(session, election)

    assert parse_csv(get_export(client, organiser, election, "totals.csv"))[1:] == [
        ["Chair", "Bob", "1", "Elected"],
        ["Chair", "'=Ann", "0", ""],
        ["Chair", "Other write-in", "0", ""],
        ["Annual fee", "Yes", "1", "Carried"],
        ["Annual fee", "No", "0", ""],
        ["Annual fee", "Abstain", "0", ""],
    ]


def test_totals_are_not_exported_before_the_tally(client, organiser, election):
    assert (
        get_export(client, organiser, election, "totals.csv").json()["code"] == "results_not_ready"
    )
