import pytest
from typer.testing import CliRunner

from tallyseal.cli import cli
from tests.access.factories import build_auth_headers, create_account
from tests.billing.factories import INVOICE_PDF


def run_prepare_offer(organiser, **overrides):
    options = {
        "email": organiser.email,
        "plan": "Community",
        "terms": "Twelve months.",
        "amount": "240",
        "currency": "gbp",
        **overrides,
    }
    arguments = [f"--{name}={value}" for name, value in options.items()]
    return CliRunner(env={"COLUMNS": "200"}).invoke(cli, ["prepare-offer", *arguments])


def test_prepared_offer_has_the_exact_amount(client, organiser):
    run_prepare_offer(organiser, amount="1234567.1")

    [offer] = client.get("/offers", headers=build_auth_headers(organiser)).json()["items"]
    assert (offer["amount"], offer["currency"]) == ("1234567.10", "GBP")


def test_address_is_normalised_as_at_sign_up(session):
    organiser = create_account(session, email="ann@bücher.example.org")

    assert run_prepare_offer(organiser, email="Ann@xn--bcher-kva.example.org").exit_code == 0


def test_invoice_file_is_stored(client, organiser, tmp_path):
    (tmp_path / "invoice.pdf").write_bytes(INVOICE_PDF)

    offer_id = run_prepare_offer(organiser, invoice=tmp_path / "invoice.pdf").stdout.strip()

    response = client.get(f"/offers/{offer_id}/invoice", headers=build_auth_headers(organiser))
    assert response.content == INVOICE_PDF


@pytest.mark.parametrize(
    ("overrides", "expected_message"),
    [
        ({"amount": "1.005"}, "more than 2 decimal places"),
        ({"amount": "1,50"}, "amount"),
        ({"currency": "XYZ"}, "not an ISO 4217 code"),
        ({"email": "nobody@example.org"}, "no organisation has the account"),
        ({"invoice": __file__}, "not a PDF"),
    ],
)
def test_invalid_option_is_refused_with_its_cause(organiser, overrides, expected_message):
    result = run_prepare_offer(organiser, **overrides)

    assert result.exit_code == 2
    assert expected_message in result.output
