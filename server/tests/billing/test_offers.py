import pytest

from tests.access.factories import build_auth_headers, create_account
from tests.billing.factories import INVOICE_PDF, create_offer
from tests.elections.factories import create_draft, create_election
from tests.registration.factories import create_registrant, create_voter


@pytest.fixture
def account(session, client):
    account = create_account(session)
    client.headers.update(build_auth_headers(account))
    return account


@pytest.fixture
def offer(session, account):
    return create_offer(session, account.organisation)


@pytest.mark.parametrize(("verb", "expected"), [("accept", "accepted"), ("decline", "declined")])
def test_decision_sets_the_status(client, offer, verb, expected):
    assert client.post(f"/offers/{offer.id}/{verb}").json()["status"] == expected


def test_offer_is_decided_only_once(client, offer):
    client.post(f"/offers/{offer.id}/decline")

    assert client.post(f"/offers/{offer.id}/accept").json()["code"] == "offer_already_decided"


def test_pending_offer_is_listed_before_a_newer_decided_one(client, session, account, offer):
    decided_offer = create_offer(session, account.organisation)
    client.post(f"/offers/{decided_offer.id}/decline")

    first_page = client.get("/offers", params={"limit": 1}).json()
    second_page = client.get("/offers", params={"cursor": first_page["nextCursor"]}).json()

    listed_ids = [item["id"] for item in first_page["items"] + second_page["items"]]
    assert listed_ids == [str(offer.id), str(decided_offer.id)]


def test_plan_is_the_offer_accepted_last(client, session, account, offer):
    newer_offer = create_offer(session, account.organisation)
    client.post(f"/offers/{newer_offer.id}/accept")
    client.post(f"/offers/{offer.id}/accept")

    assert client.get("/plan").json()["offer"]["id"] == str(offer.id)


def test_invoice_url_serves_the_stored_pdf(client, offer):
    url = client.get("/offers").json()["items"][0]["invoicePdfUrl"]

    assert client.get(url).content == INVOICE_PDF


def test_offer_without_an_invoice_has_no_invoice_url(client, session, account):
    create_offer(session, account.organisation, invoice_pdf=None)

    assert client.get("/offers").json()["items"][0]["invoicePdfUrl"] is None


def test_another_organisation_cannot_fetch_the_invoice(client, session, offer):
    headers = build_auth_headers(create_account(session))

    assert client.get(f"/offers/{offer.id}/invoice", headers=headers).status_code == 404


def test_plan_counts_published_elections_and_approved_voters(client, session, account):
    election = create_election(session, account.organisation)
    create_voter(session, election)
    create_registrant(session, election)
    create_draft(session, account.organisation)
    create_voter(session, create_election(session))

    plan = client.get("/plan").json()

    assert (plan["electionCount"], plan["voterCount"]) == (1, 1)
