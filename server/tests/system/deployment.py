"""The processes of docs/deployment.md on free loopback ports, with engines of their own."""

import os
import subprocess
import sys
import tempfile
from contextlib import ExitStack, contextmanager
from pathlib import Path

from sqlalchemy import text

from tallyseal.core.database import create_database_engine
from tests.system.api_process import ApiProcess
from tests.system.engines import PostgresCluster, RedisServer
from tests.system.mail_server import MailServer
from tests.system.processes import Process

CELERY_COMMAND = [sys.executable, "-m", "celery", "--quiet", "--app=tallyseal.worker"]
SMTP_CONNECTION_COUNT = 2


class Deployment:
    """`api`, `worker` and `beat` are created stopped, and share `environment`."""

    def __init__(self, directory, exit_stack):
        self.directory = directory
        self._exit_stack = exit_stack
        self.postgres = self._register_process(PostgresCluster(directory))
        self.redis = self._register_process(RedisServer(directory))
        self.mail_server = MailServer()
        exit_stack.callback(self.mail_server.stop)
        self.engine = create_database_engine(self.postgres.url, pool_size=2)
        exit_stack.callback(self.engine.dispose)
        self.environment = os.environ | {
            "DATABASE_URL": self.postgres.url,
            "REDIS_URL": self.redis.url,
            "SMTP_PORT": str(self.mail_server.port),
            "SMTP_CONNECTION_COUNT": str(SMTP_CONNECTION_COUNT),
            "MAIL_RETRY_DELAY_SECONDS": "0.5",
            "SCHEDULER_INTERVAL_SECONDS": "0.5",
        }
        self.api = self._register_process(ApiProcess(directory / "api.log", self.environment))
        self.worker = self.create_worker("worker")
        self.beat = self.create_beat("beat")

    def create_worker(self, name):
        return self._create_celery_process(name, "worker", "--concurrency=2")

    def create_beat(self, name):
        return self._create_celery_process(name, "beat", f"--schedule={name}-schedule")

    def start_engines(self):
        self.redis.start()
        self.mail_server.start()
        self.postgres.create()
        self.run_python("-m", "tallyseal", "migrate")

    def start_server(self):
        for process in (self.api, self.worker, self.beat):
            process.spawn()
        self.api.wait_until_ready()

    def kill_server(self):
        for process in (self.api, self.worker, self.beat):
            process.kill()

    def run_python(self, *arguments):
        command = [sys.executable, *arguments]
        return subprocess.check_output(command, cwd=self.directory, env=self.environment, text=True)

    def execute_sql(self, statement, **parameters):
        """Commit `statement`, and return the first column of its rows."""
        with self.engine.begin() as connection:
            result = connection.execute(text(statement), parameters)
            return result.scalars().all() if result.returns_rows else []

    def _create_celery_process(self, name, *arguments):
        log_path = self.directory / f"{name}.log"
        process = Process([*CELERY_COMMAND, *arguments], log_path, env=self.environment)
        return self._register_process(process)

    def _register_process(self, process):
        self._exit_stack.callback(process.kill)
        return process


@contextmanager
def create_deployment():
    """Yield a deployment in which nothing runs yet. On exit, print the logs and kill it."""
    with tempfile.TemporaryDirectory(prefix="tallyseal-") as name, ExitStack() as exit_stack:
        directory = Path(name)
        # The postgres user must reach its data directory.
        directory.chmod(0o711)
        exit_stack.callback(_print_logs, directory)
        yield Deployment(directory, exit_stack)


def _print_logs(directory):
    """pytest shows this output for a failed test."""
    for path in sorted(directory.glob("*.log")):
        sys.stdout.write(f"--- {path.name}\n{path.read_text(errors='replace')[-5000:]}\n")
