"""Each pytest process gets its own database, built by the migrations, and its own Redis prefix."""

import os
import secrets
import socket
from pathlib import Path

import pytest
from alembic import command
from fastapi.testclient import TestClient
from hypothesis import settings as hypothesis_settings
from sqlalchemy import make_url, text
from sqlalchemy.orm import Session

from tallyseal.accounts.passwords import password_context
from tallyseal.app import create_app
from tallyseal.core.database import create_database_engine, get_engine
from tallyseal.core.discovery import import_domain_modules
from tallyseal.core.migration import build_alembic_config
from tallyseal.core.models import Base
from tallyseal.core.redis import build_redis_key, get_redis
from tallyseal.core.settings import get_settings
from tests.access.factories import create_account

DATABASE_NAME = f"tallyseal_test_{secrets.token_hex(4)}"
DATABASE_SERVER_URL = make_url(os.environ.get("DATABASE_URL", "postgresql://postgres@127.0.0.1"))

os.environ.setdefault("REDIS_URL", "redis://127.0.0.1:6379/0")
os.environ.update(
    DATABASE_URL=DATABASE_SERVER_URL.set(database=DATABASE_NAME).render_as_string(False),
    REDIS_KEY_PREFIX=f"{DATABASE_NAME}:",
    SESSION_SECRET=secrets.token_hex(32),
    CREDENTIAL_SECRET=secrets.token_hex(32),
    ELECTION_KEY_SECRET=secrets.token_hex(32),
    DELIVERY_REPORT_SECRET=secrets.token_hex(32),
    PUBLIC_URL="https://vote.example.org",
    PUBLIC_PAGES_DIRECTORY=str(Path(__file__).parent / "pages" / "build"),
    SMTP_HOST="127.0.0.1",
    SMTP_SECURITY="none",
    MAIL_FROM="elections@example.org",
    MAIL_RATE_PER_SECOND="100000",
)

import_domain_modules("models")
password_context.update(argon2__memory_cost=8, argon2__rounds=1)
hypothesis_settings.register_profile("seeded", derandomize=True, deadline=None, database=None)
hypothesis_settings.load_profile("seeded")


def execute_on_server(statement):
    engine = create_database_engine(
        DATABASE_SERVER_URL.set(database="postgres").render_as_string(False)
    )
    with engine.connect().execution_options(isolation_level="AUTOCOMMIT") as connection:
        connection.execute(text(statement))
    engine.dispose()


@pytest.fixture(scope="session")
def engine():
    execute_on_server(f"CREATE DATABASE {DATABASE_NAME} TEMPLATE template0 ENCODING 'UTF8'")
    try:
        execute_on_server(f"ALTER DATABASE {DATABASE_NAME} SET synchronous_commit = off")
        command.upgrade(build_alembic_config(get_settings().database_url), "head")
        yield get_engine()
    finally:
        get_engine().dispose()
        execute_on_server(f"DROP DATABASE {DATABASE_NAME} WITH (FORCE)")


@pytest.fixture
def session(engine):
    """A session apart from the API's. After a request, `session.expire_all()` shows its changes."""
    redis = get_redis()
    with Session(engine, expire_on_commit=False) as session:
        yield session
    with engine.begin() as connection:
        for table in reversed(Base.metadata.sorted_tables):
            connection.execute(table.delete())
    for key in redis.scan_iter(build_redis_key("*"), count=1000):
        redis.delete(key)


@pytest.fixture(scope="session")
def app():
    return create_app()


@pytest.fixture
def client(app, session):
    with TestClient(app) as client:
        yield client


@pytest.fixture
def organiser(session):
    """A verified organiser account in a new organisation."""
    return create_account(session)


@pytest.fixture
def settings():
    """The live settings; change one with `monkeypatch.setattr(settings, name, value)`."""
    return get_settings()


@pytest.fixture
def redis_outage(session, settings, monkeypatch):
    """Points rate limits and live events at a port that refuses connections."""
    with socket.socket() as closed_socket:
        closed_socket.bind(("127.0.0.1", 0))
        port = closed_socket.getsockname()[1]
        monkeypatch.setattr(settings, "redis_url", f"redis://127.0.0.1:{port}")
        get_redis.cache_clear()
        yield
    get_redis.cache_clear()
