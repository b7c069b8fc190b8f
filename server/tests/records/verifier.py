"""Runs the independent TypeScript verifier."""

import subprocess
from pathlib import Path

ROOT_DIRECTORY = Path(__file__).parents[3]


def assert_record_verifies(content, temporary_directory):
    path = temporary_directory / "record.ndjson"
    path.write_bytes(content)
    command = ["npm", "run", "--silent", "verify", "--", path]
    process = subprocess.run(
        command, cwd=ROOT_DIRECTORY, capture_output=True, text=True, check=False
    )
    # CLOSED and CANCELLED also exit with 0.
    assert process.stdout.startswith("MATCH"), process.stdout + process.stderr
    assert process.returncode == 0
