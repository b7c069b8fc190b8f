"""An API process with a keep-alive client and no readiness polling, which the benchmarks need."""

import socket
import subprocess
import sys
from contextlib import contextmanager

import httpx2


@contextmanager
def run_api_process():
    """Yield a real API process on a free loopback port, and a client for it."""
    with socket.create_server(("127.0.0.1", 0)) as listener:
        base_url = f"http://127.0.0.1:{listener.getsockname()[1]}"
        command = [sys.executable, "-m", "uvicorn", "--factory", "tallyseal.app:create_app"]
        process = subprocess.Popen(
            [*command, f"--fd={listener.fileno()}"], pass_fds=[listener.fileno()]
        )
    try:
        with httpx2.Client(base_url=base_url, timeout=60, trust_env=False) as http_client:
            yield process, http_client
    finally:
        process.kill()
        process.wait()
