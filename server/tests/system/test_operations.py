"""The procedures and promises of docs/deployment.md."""

import json
import re
import subprocess
from contextlib import chdir
from pathlib import Path

from poetry.core.masonry.api import build_wheel

from tests.accounts.factories import EMAIL, PASSWORD, sign_in
from tests.polling import wait_until
from tests.system.deployment import create_deployment
from tests.system.election_driver import CODE_PATTERN, ElectionDriver
from tests.system.engines import get_postgres_program

SERVER_DIRECTORY = Path(__file__).parents[2]


def read_probes(deployment):
    client = deployment.api.client
    readiness = client.get("/ready")
    is_redis_available = readiness.json().get("isRedisAvailable")
    return client.get("/health").status_code, readiness.status_code, is_redis_available


def test_probes_follow_the_state_of_postgres_and_redis(deployment):
    assert read_probes(deployment) == (200, 200, True)

    deployment.redis.kill()
    assert read_probes(deployment) == (200, 200, False)

    deployment.postgres.kill()
    assert read_probes(deployment) == (200, 503, None)

    deployment.postgres.start()
    deployment.redis.start()
    assert read_probes(deployment) == (200, 200, True)


def generate_log_entries(deployment, election):
    """Request each kind of mailed link, and make Redis, PostgreSQL and one statement fail."""
    client = deployment.api.client
    voter_email = election.emails[0]
    election.issue_credentials()
    client.post("/lost-code-requests", json={"email": voter_email})
    token = deployment.mail_server.wait_for_token(voter_email, "new-code")
    client.post("/lost-code-confirmations", json={"token": token}).raise_for_status()
    client.post("/password-resets", json={"email": EMAIL})
    election.wait_until_mail_is_sent()
    # A mail client that escapes the "#" sends the code in the path.
    client.get(f"/c%23{election.read_code(voter_email)}")

    deployment.redis.kill()
    sign_in(client).raise_for_status()
    deployment.postgres.kill()
    assert election.post_ballot(voter_email).status_code == 503
    deployment.postgres.start()
    deployment.redis.start()

    # PostgreSQL quotes the refused row in its error message.
    deployment.execute_sql("ALTER TABLE ballot ADD CONSTRAINT refuse_all CHECK (false)")
    assert election.post_ballot(voter_email).status_code == 500
    deployment.execute_sql("ALTER TABLE ballot DROP CONSTRAINT refuse_all")
    election.cast_ballots()
    election.reach_close_time()
    wait_until(lambda: election.request("GET", "results").json()["state"] == "certified")
    election.wait_until_mail_is_sent()


def test_logs_are_json_and_hold_no_secret_link_address_or_receipt(deployment):
    election = ElectionDriver(deployment, voter_count=3)

    generate_log_entries(deployment, election)

    processes = (deployment.api, deployment.worker, deployment.beat)
    log = "".join(process.read_log() for process in processes)
    mail_text = "\n".join(mail.text for mail in deployment.mail_server.mails)
    codes = re.findall(CODE_PATTERN, mail_text)
    private_values = [
        *(value for name, value in deployment.environment.items() if name.endswith("_SECRET")),
        *(deployment.postgres.password, deployment.redis.password),
        *(EMAIL, PASSWORD, election.session_token),
        *election.emails,
        *election.receipt_hashes.values(),
        *codes,
        *(code.replace("-", "") for code in codes),
        *re.findall(r"/l/[\w-]+#(\S+)", mail_text),
    ]
    assert [value for value in private_values if value in log] == []
    assert [line for line in log.splitlines() if not line.startswith("{")] == []
    entries = list(map(json.loads, log.splitlines()))
    assert {"request", "redis_unavailable", "database_unavailable"} <= {
        entry["event"] for entry in entries
    }
    assert any("refuse_all" in entry.get("exception", "") for entry in entries)


def test_election_continues_from_a_restored_backup(deployment, election):
    election.issue_credentials()
    election.cast_ballots(election.emails[:10])
    dump_path = deployment.directory / "tallyseal.dump"
    database_option = f"--dbname={deployment.postgres.url}"
    subprocess.check_call(
        [get_postgres_program("pg_dump"), database_option, "--format=custom", f"--file={dump_path}"]
    )
    election.cast_ballots(election.emails[10:15])

    deployment.kill_server()
    deployment.postgres.create_empty_database()
    restore_options = ["--no-owner", "--single-transaction", database_option]
    subprocess.check_call([get_postgres_program("pg_restore"), *restore_options, dump_path])
    deployment.run_python("-m", "tallyseal", "migrate")
    deployment.start_server()

    assert election.post_ballot(election.emails[9]).json()["code"] == "already_voted"
    # The ballots cast after the backup are lost, and their codes work again.
    election.cast_ballots(election.emails[10:])
    election.reach_close_time()
    election.assert_result_is_complete()
    assert election.client.get("/audit/verify", headers=election.headers).json()["fault"] is None


def test_wheel_outside_the_checkout_migrates_a_database_and_runs_an_election(tmp_path):
    with chdir(SERVER_DIRECTORY):
        wheel_path = tmp_path / build_wheel(str(tmp_path))
    install_directory = tmp_path / "site-packages"

    with create_deployment() as deployment:
        # Only the dependencies come from the development environment.
        pip_options = ["--no-deps", "--no-index", f"--target={install_directory}"]
        deployment.run_python("-m", "pip", "install", *pip_options, wheel_path)
        deployment.environment["PYTHONPATH"] = str(install_directory)
        package_path = deployment.run_python("-c", "import tallyseal; print(tallyseal.__file__)")
        assert Path(package_path).is_relative_to(install_directory)
        deployment.start_engines()
        deployment.start_server()

        election = ElectionDriver(deployment, voter_count=3)
        election.issue_credentials()
        election.cast_ballots()
        election.reach_close_time()

        election.assert_result_is_complete()
        [certificate] = election.request("GET", "certificates").json()["items"]
        for path in (f"certificates/{certificate['id']}/pdf", "report.pdf"):
            assert election.request("GET", path).content.startswith(b"%PDF")
