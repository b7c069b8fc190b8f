"""Child processes that a test can kill, suspend and start again."""

import os
import signal
import subprocess
from contextlib import contextmanager, suppress

from tests.polling import wait_until


class Process:
    """Runs `command` in its own process group, and appends its output to `log_path`."""

    def __init__(self, command, log_path, is_ready=lambda: True, **popen_options):
        self.command = command
        self.log_path = log_path
        self._is_ready = is_ready
        self._popen_options = popen_options
        self._popen = None

    @property
    def pid(self):
        return self._popen.pid

    def spawn(self):
        with self.log_path.open("ab") as log_file:
            self._popen = subprocess.Popen(
                self.command,
                stdin=subprocess.DEVNULL,
                stdout=log_file,
                stderr=log_file,
                cwd=self.log_path.parent,
                process_group=0,
                **self._popen_options,
            )

    def wait_until_ready(self):
        wait_until(lambda: self._popen.poll() is not None or self._is_ready())
        assert self._popen.poll() is None, f"{self.command} exited:\n{self.read_log()}"

    def start(self):
        self.spawn()
        self.wait_until_ready()

    def kill(self, signal_number=signal.SIGKILL):
        """Signal the whole process group, and wait for its leader to exit."""
        if self._popen is not None and self._popen.returncode is None:
            with suppress(ProcessLookupError):
                os.killpg(self.pid, signal_number)
            self._popen.wait()

    def terminate(self):
        """Ask the group's leader to shut down, and wait until it has."""
        self._popen.terminate()
        self._popen.wait(timeout=60)

    @contextmanager
    def suspend(self):
        """Stop the process group for the block. Its sockets stay open and give no reply."""
        os.killpg(self.pid, signal.SIGSTOP)
        try:
            yield
        finally:
            os.killpg(self.pid, signal.SIGCONT)

    def read_log(self):
        return self.log_path.read_text(errors="replace")
