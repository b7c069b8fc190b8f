"""A PostgreSQL cluster and a Redis server that belong to one test."""

import os
import secrets
import shutil
import signal
import subprocess
from functools import cache
from pathlib import Path

import psycopg
from redis import Redis, RedisError
from redis.backoff import NoBackoff
from redis.retry import Retry

from tests.delivery.outbox import find_free_port
from tests.system.processes import Process

# PostgreSQL refuses to run as root.
POSTGRES_USER = "postgres" if os.geteuid() == 0 else None


@cache
def get_postgres_program(name):
    return Path(subprocess.check_output(["pg_config", "--bindir"], text=True).strip(), name)


class PostgresCluster(Process):
    """Has the database `tallyseal`, owned by a role of that name that is no superuser."""

    def __init__(self, directory):
        port = find_free_port()
        self.password = secrets.token_hex(16)
        self.url = f"postgresql://tallyseal:{self.password}@127.0.0.1:{port}/tallyseal"
        self._superuser_url = f"postgresql://postgres@127.0.0.1:{port}/postgres"
        self._data_directory = directory / "postgres"
        command = [
            get_postgres_program("postgres"),
            *("-D", self._data_directory, "-h", "127.0.0.1", "-p", str(port)),
            "--unix_socket_directories=",
            # A commit still reaches the kernel, which is enough to survive a crash of PostgreSQL.
            "--fsync=off",
        ]
        super().__init__(command, directory / "postgres.log", self._is_up, user=POSTGRES_USER)

    def create(self):
        self._data_directory.mkdir()
        if POSTGRES_USER:
            shutil.chown(self._data_directory, POSTGRES_USER)
        options = ["--username=postgres", "--auth=trust", "--encoding=UTF8", "--no-locale"]
        subprocess.check_output(
            [get_postgres_program("initdb"), *options, "--no-sync", self._data_directory],
            cwd=self._data_directory,
            user=POSTGRES_USER,
        )
        self.start()
        self._execute_as_superuser("CREATE ROLE tallyseal LOGIN")
        self.create_empty_database()

    def create_empty_database(self):
        self._execute_as_superuser("DROP DATABASE IF EXISTS tallyseal WITH (FORCE)")
        self._execute_as_superuser("CREATE DATABASE tallyseal OWNER tallyseal")

    def kill(self, signal_number=signal.SIGQUIT):
        """SIGQUIT ends every backend without a checkpoint, so the next start is crash recovery."""
        super().kill(signal_number)

    def _execute_as_superuser(self, statement):
        with psycopg.connect(self._superuser_url, autocommit=True) as connection:
            connection.execute(statement)

    def _is_up(self):
        try:
            self._execute_as_superuser("SELECT 1")
        except psycopg.OperationalError:
            return False
        return True


class RedisServer(Process):
    """Persists nothing, so a restart also loses every key."""

    def __init__(self, directory):
        port = find_free_port()
        self.password = secrets.token_hex(16)
        self.url = f"redis://:{self.password}@127.0.0.1:{port}/0"
        self.client = Redis.from_url(self.url, retry=Retry(NoBackoff(), retries=0))
        command = [
            "redis-server",
            *("--bind", "127.0.0.1", "--port", str(port)),
            *("--requirepass", self.password, "--save", ""),
        ]
        super().__init__(command, directory / "redis.log", self._is_up)

    def _is_up(self):
        try:
            return self.client.ping()
        except RedisError:
            return False
