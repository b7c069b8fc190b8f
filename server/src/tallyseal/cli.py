"""The operator's `tallyseal` command. A domain adds commands as `cli` in its `commands.py`."""

import json
from typing import Annotated

import typer
from alembic import command

from tallyseal.app import build_openapi_document
from tallyseal.core.discovery import import_domain_modules
from tallyseal.core.migration import build_alembic_config

cli = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_enable=False)


@cli.command("migrate")
def migrate_database(database_url: Annotated[str, typer.Option(envvar="DATABASE_URL")]) -> None:
    """Bring the database up to the current schema."""
    command.upgrade(build_alembic_config(database_url), "head")


@cli.command("export-openapi")
def export_openapi() -> None:
    """Print the OpenAPI document."""
    typer.echo(json.dumps(build_openapi_document(), indent=2))


import_domain_modules("models")
for module in import_domain_modules("commands"):
    cli.add_typer(module.cli)
