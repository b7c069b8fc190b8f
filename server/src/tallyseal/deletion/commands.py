from typing import Annotated

import typer
from sqlalchemy import select

from tallyseal.access.models import Account
from tallyseal.core.database import open_session
from tallyseal.core.errors import ApiError
from tallyseal.core.inputs import normalize_email
from tallyseal.deletion import service

cli = typer.Typer()


@cli.command("delete-account")
def delete_account(email: Annotated[str, typer.Argument(parser=normalize_email)]) -> None:
    """Delete an account at its owner's request, after a confirmation."""
    with open_session() as session:
        account = session.scalar(select(Account).filter_by(email=email))
        if account is None:
            raise typer.BadParameter(f"No account has the address {email}")
        plan = service.plan_deletion(session, account)
        subject = email
        if plan.deletes_organisation and account.organisation is not None:
            subject += f" and the organisation {account.organisation.name!r}"
        # Planning locks elections, which must not stay locked while the prompt waits.
        session.commit()
        typer.confirm(f"Delete {subject} for good?", abort=True)
        try:
            service.delete_account(
                session, account, deletes_organisation=plan.deletes_organisation, by_operator=True
            )
        except ApiError as error:
            typer.echo(error.message, err=True)
            raise typer.Exit(1) from error
    typer.echo(f"Deleted {subject}")
