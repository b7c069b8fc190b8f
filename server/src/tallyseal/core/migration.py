"""Configures Alembic for the migrations that ship inside the package."""

from alembic.config import Config


def build_alembic_config(database_url: str) -> Config:
    config = Config(attributes={"database_url": database_url})
    config.set_main_option("script_location", "tallyseal:migrations")
    return config
