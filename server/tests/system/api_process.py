"""A real API process on a free loopback port."""

import os
import sys
from contextlib import contextmanager

import httpx2

from tests.delivery.outbox import find_free_port
from tests.system.processes import Process


class ApiProcess(Process):
    def __init__(self, log_path, environment):
        port = find_free_port()
        self.client = httpx2.Client(
            base_url=f"http://127.0.0.1:{port}",
            timeout=60,
            trust_env=False,
            # A reused connection could race with the server's keep-alive timeout.
            limits=httpx2.Limits(max_keepalive_connections=0),
        )
        command = [
            *(sys.executable, "-m", "uvicorn", "--factory", "tallyseal.app:create_app"),
            *("--host=127.0.0.1", f"--port={port}"),
        ]
        super().__init__(command, log_path, self._is_up, env=environment)

    def _is_up(self):
        try:
            return self.client.get("/health").is_success
        except httpx2.TransportError:
            return False


@contextmanager
def run_api_process(log_directory, **settings):
    """Yield a running process that uses the database and the Redis of the `session` fixture."""
    process = ApiProcess(log_directory / "api.log", os.environ | settings)
    try:
        process.start()
        yield process
    finally:
        process.kill()
