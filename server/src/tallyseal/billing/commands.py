from pathlib import Path
from typing import Annotated

import typer
from pydantic import ValidationError
from sqlalchemy import select

from tallyseal.access.models import Account
from tallyseal.billing import service
from tallyseal.billing.schemas import OfferInput
from tallyseal.core.database import open_session
from tallyseal.core.inputs import normalize_email

cli = typer.Typer()


@cli.command("prepare-offer")
def prepare_offer(
    *,
    email: Annotated[
        str,
        typer.Option(
            parser=normalize_email,
            metavar="ADDRESS",
            help="The address of an account in the organisation.",
        ),
    ],
    plan: Annotated[str, typer.Option(help="The plan's name.")],
    terms: Annotated[str, typer.Option()],
    amount: Annotated[str, typer.Option(help="A decimal with a point, such as 240.00.")],
    currency: Annotated[str, typer.Option(help="An ISO 4217 code, such as EUR.")],
    invoice: Annotated[
        Path | None, typer.Option(exists=True, dir_okay=False, help="The invoice PDF.")
    ] = None,
) -> None:
    """Prepare an offer for an organisation, and print its id."""
    try:
        offer_input = OfferInput.model_validate(
            {
                "plan_name": plan,
                "terms": terms,
                "amount": amount,
                "currency": currency,
                "invoice_pdf": invoice.read_bytes() if invoice else None,
            }
        )
    except ValidationError as error:
        problems = (" ".join(map(str, (*item["loc"], item["msg"]))) for item in error.errors())
        raise typer.BadParameter("; ".join(problems)) from error

    with open_session() as session:
        organisation_id = session.scalar(select(Account.organisation_id).filter_by(email=email))
        if organisation_id is None:
            raise typer.BadParameter(f"no organisation has the account {email}")
        offer = service.prepare_offer(session, organisation_id, offer_input)
    typer.echo(offer.id)
