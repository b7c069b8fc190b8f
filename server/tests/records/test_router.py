import json
from hashlib import sha256
from uuid import uuid4

import pytest
from sqlalchemy import delete, update

from tallyseal.access.models import Organisation, Role
from tallyseal.results import closing
from tallyseal.results.models import ElectionRecord
from tests.access.factories import build_auth_headers, create_account, create_organisation
from tests.elections.factories import create_draft
from tests.results.factories import cancel_election, create_certified_election, end_voting
from tests.voting.factories import cast_votes, create_open_election

RECORD_PATHS = ["", "/roll/0", "/ballots/0", "/proofs/0", "/download"]


@pytest.fixture
def small_pages(monkeypatch):
    """Two ballots, or three credential hashes, to a page."""
    monkeypatch.setattr(closing, "CIPHERTEXTS_PER_PAGE", 4)
    monkeypatch.setattr(closing, "ROLL_PAGE_SIZE", 3)


def get_record(client, election, path=""):
    return client.get(f"/elections/{election.id}/record{path}")


def download_record(client, election):
    lines = get_record(client, election, "/download").content.splitlines()
    return [json.loads(line) for line in lines]


def test_results_hash_covers_the_tally_and_both_seals(client, session):
    header = get_record(client, create_certified_election(session)).json()

    seals = bytes.fromhex(header["configSeal"] + header["closing"]["rollSeal"])
    expected = sha256(header["result"]["tallyJson"].encode() + seals).hexdigest()
    assert header["result"]["resultsHash"] == expected


def test_ballots_are_published_in_receipt_order_across_pages(client, session, small_pages):
    election = create_open_election(session)
    receipt_hashes = cast_votes(session, election, {"Ann Lee": 5})
    end_voting(session, election)

    pages = [get_record(client, election, f"/ballots/{index}").json() for index in range(3)]

    ballots = [ballot for page in pages for ballot in page["ballots"]]
    assert [ballot["receiptHash"] for ballot in ballots] == sorted(receipt_hashes)
    assert set(ballots[0]) == {"receiptHash", "offices"}


def test_download_holds_the_header_and_every_page_in_order(client, session, small_pages):
    election = create_certified_election(session, votes_by_name={"Ann Lee": 4})

    paths = ["", "/roll/0", "/roll/1", "/ballots/0", "/proofs/0", "/ballots/1", "/proofs/1"]

    expected = [get_record(client, election, path).json() for path in paths]
    assert download_record(client, election) == expected


@pytest.mark.parametrize("path", ["/roll/1", "/ballots/1", "/proofs/1", f"/ballots/{2**70}"])
def test_page_past_the_end_is_not_found(client, session, path):
    assert get_record(client, create_certified_election(session), path).status_code == 404


@pytest.mark.parametrize("path", RECORD_PATHS)
def test_nothing_is_published_while_voting_is_open(client, session, path):
    election = create_open_election(session)
    cast_votes(session, election, {"Ann Lee": 1})

    error = get_record(client, election, path).json()

    assert (error["code"], error["params"]["state"]) == ("record_not_published", "open")


def test_draft_looks_like_an_unknown_election(client, session):
    unknown = client.get(f"/elections/{uuid4()}/record")

    assert get_record(client, create_draft(session)).json() == unknown.json()


def test_cancelled_record_is_a_header_with_the_cancellation(client, session):
    election = create_open_election(session)
    cast_votes(session, election, {"Ann Lee": 1})
    cancel_election(session, election)
    end_voting(session, election)

    (header,) = download_record(client, election)

    assert (header["state"], header["closing"], header["result"]) == ("cancelled", None, None)
    assert [amendment["kind"] for amendment in header["amendments"]] == ["cancellation"]
    assert get_record(client, election, "/ballots/0").status_code == 409


def test_altered_tally_is_served_as_stored_with_the_original_hash(client, session):
    election = create_certified_election(session)
    session.execute(update(ElectionRecord).values(tally_json='{"altered":true}'))
    session.commit()

    result = get_record(client, election).json()["result"]

    assert result["tallyJson"] == '{"altered":true}'
    assert result["resultsHash"] == election.results_hash


def test_record_outlives_the_organisation(client, session):
    election = create_certified_election(session)
    expected = download_record(client, election)

    session.execute(delete(Organisation))
    session.commit()

    assert download_record(client, election) == expected


def test_observer_reads_the_same_tally_as_the_public(client, session):
    organisation = create_organisation(session)
    headers = build_auth_headers(create_account(session, organisation, Role.OBSERVER))
    election = create_certified_election(session, organisation)

    results = client.get(f"/elections/{election.id}/results", headers=headers).json()

    assert results["tallyJson"] == get_record(client, election).json()["result"]["tallyJson"]
