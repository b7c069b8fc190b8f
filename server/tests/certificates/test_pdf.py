import pytest
from sqlalchemy import select

from tallyseal.certificates.models import Certificate
from tests.access.factories import build_auth_headers, create_account
from tests.certificates.factories import settle_tie
from tests.documents.pdf_text import extract_text, list_link_urls, read_pages, remove_white_space
from tests.elections.factories import build_office
from tests.results.factories import create_certified_election

LONG_NAME = "Grzegorz Łukasz Brzęczyszczykiewicz-Żółć z Chrząszczyżewoszyc"


@pytest.fixture
def election(session, organiser):
    """LONG_NAME is elected; Ann and Bob tie for the second seat."""
    votes = {LONG_NAME: 2, "Ann": 1, "Bob": 1}
    offices = [build_office(seats=2, names=list(votes))]
    return create_certified_election(session, organiser.organisation, votes, offices=offices)


def get_certificate(session, holder_name=LONG_NAME):
    return session.scalars(select(Certificate).filter_by(holder_name=holder_name)).one()


def download_pdf(client, account, election, certificate):
    url = f"/elections/{election.id}/certificates/{certificate.id}/pdf"
    return client.get(url, headers=build_auth_headers(account))


def test_one_page_holds_the_name_the_code_and_three_seals(client, session, organiser, election):
    certificate = get_certificate(session)

    content = download_pdf(client, organiser, election, certificate).content

    code = f"{certificate.verify_code[:5]}-{certificate.verify_code[5:]}"
    seals = [election.config_seal, election.roll_seal, election.results_hash]
    text = extract_text(content)
    assert [
        part for part in [remove_white_space(LONG_NAME), code, *seals] if part not in text
    ] == []
    assert len(read_pages(content)) == 1


def test_qr_code_links_to_the_code_with_the_results_hash(client, session, organiser, election):
    certificate = get_certificate(session)

    content = download_pdf(client, organiser, election, certificate).content

    expected = f"https://vote.example.org/v/{certificate.verify_code}#{election.results_hash}"
    assert list_link_urls(content) == [expected]


@pytest.mark.parametrize(("holder_name", "expected"), [("Ann", True), (LONG_NAME, False)])
def test_statement_is_printed_only_for_the_winner_of_the_tie(
    client, session, organiser, election, holder_name, expected
):
    settle_tie(client, organiser, election, "Ann")

    response = download_pdf(client, organiser, election, get_certificate(session, holder_name))

    assert ("Bylot" in extract_text(response.content)) is expected


def test_certificate_is_not_served_through_another_election(client, session, election):
    outsider = create_account(session)
    own_election = create_certified_election(session, outsider.organisation)

    assert download_pdf(client, outsider, own_election, get_certificate(session)).status_code == 404
