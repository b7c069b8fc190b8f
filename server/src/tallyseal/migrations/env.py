"""Alembic's entry point, for `tallyseal migrate` and for the `alembic` command."""

import os

from alembic import context
from sqlalchemy import Connection

from tallyseal.core.database import create_database_engine
from tallyseal.core.discovery import import_domain_modules
from tallyseal.core.models import Base


def run_migrations(connection: Connection) -> None:
    context.configure(connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()


import_domain_modules("models")
database_url = context.config.attributes.get("database_url") or os.environ["DATABASE_URL"]
engine = create_database_engine(database_url)
with engine.begin() as database_connection:
    run_migrations(database_connection)
engine.dispose()
