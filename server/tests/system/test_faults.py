"""Each test breaks one process of a real deployment, and then completes the election."""

from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager, suppress

import httpx2
from sqlalchemy import text

from tests.polling import wait_until
from tests.system.deployment import SMTP_CONNECTION_COUNT
from tests.system.election_driver import VOTER_COUNT, ElectionDriver


def cast_concurrently_with_fault(election, inject_fault):
    """Call `inject_fault` on one receipt while other casts run. Return who got a receipt."""
    acknowledged_emails = set()

    def cast_ballot(email):
        with suppress(httpx2.TransportError):
            response = election.post_ballot(email)
            assert response.status_code in {201, 503}, response.text
            if response.is_success:
                acknowledged_emails.add(email)
        if email == election.emails[VOTER_COUNT // 3]:
            inject_fault()

    with ThreadPoolExecutor(4) as executor:
        list(executor.map(cast_ballot, election.emails[:-1]))
    assert acknowledged_emails
    return acknowledged_emails


def retry_unacknowledged_casts(election, acknowledged_emails):
    """A cast whose reply was lost may have been stored. The others must succeed now."""
    for email in set(election.emails) - acknowledged_emails:
        response = election.post_ballot(email)
        assert response.is_success or response.json()["code"] == "already_voted", response.text


def complete_election(election):
    election.wait_until_mail_is_sent()
    election.cast_ballots()
    election.reach_close_time()
    election.assert_result_is_complete()


def count_idle_workers(deployment):
    return sum(client["cmd"] == "brpop" for client in deployment.redis.client.client_list())


@contextmanager
def block_tally(election, table_name):
    """Close voting, and enter the block once a worker waits to write to `table_name`."""
    with election.deployment.engine.connect() as connection:
        connection.execute(text(f"LOCK TABLE {table_name} IN SHARE MODE"))
        election.reach_close_time()
        wait_until(
            lambda: election.deployment.execute_sql(
                "SELECT pid FROM pg_locks WHERE NOT granted AND relation = to_regclass(:name)",
                name=table_name,
            )
        )
        yield
        # The block may have killed PostgreSQL, so close the connection without a rollback.
        connection.invalidate()


def test_api_killed_during_casts_loses_no_acknowledged_ballot(deployment, election):
    election.issue_credentials()

    acknowledged_emails = cast_concurrently_with_fault(election, deployment.api.kill)
    deployment.api.start()

    assert len(election.list_stored_receipt_hashes()) == election.count_marked_voters()
    retry_unacknowledged_casts(election, acknowledged_emails)
    election.reach_close_time()
    election.assert_result_is_complete()


def test_postgres_crash_during_casts_loses_no_acknowledged_ballot(deployment, election):
    election.issue_credentials()

    acknowledged_emails = cast_concurrently_with_fault(election, deployment.postgres.kill)
    assert election.post_ballot(election.emails[-1]).json()["code"] == "service_unavailable"
    deployment.postgres.start()

    assert len(election.list_stored_receipt_hashes()) == election.count_marked_voters()
    retry_unacknowledged_casts(election, acknowledged_emails)
    election.reach_close_time()
    election.assert_result_is_complete()


def test_worker_killed_during_mailing_leaves_every_voter_a_working_code(deployment, election):
    deployment.mail_server.withhold_replies(after_count=6, count=SMTP_CONNECTION_COUNT)
    election.approve_voters()
    deployment.mail_server.wait_until_withheld()

    deployment.worker.kill()
    deployment.worker.start()

    complete_election(election)


def test_sender_that_lost_its_lock_in_a_postgres_crash_mails_no_obsolete_code(deployment, election):
    mail_server = deployment.mail_server
    mail_server.withhold_replies(after_count=6, count=SMTP_CONNECTION_COUNT)
    election.approve_voters()
    mail_server.wait_until_withheld()

    deployment.postgres.kill()
    deployment.postgres.start()
    # The worker's other process takes the lock, and mails new codes for the rest of the batch.
    election.wait_until_mail_is_sent()
    mail_server.release_replies()
    # A warm shutdown lets the first sender finish.
    deployment.worker.terminate()
    deployment.worker.start()

    complete_election(election)


def test_worker_killed_during_the_tally_is_replaced_by_the_next(deployment, election):
    election.issue_credentials()
    election.cast_ballots()

    with block_tally(election, "partial_decryption"):
        deployment.worker.kill()
    deployment.worker.start()

    election.assert_result_is_complete()


def test_postgres_crash_after_the_shuffle_loses_no_ballot(deployment, election):
    election.issue_credentials()
    election.cast_ballots()

    with block_tally(election, "roll_page"):
        deployment.postgres.kill()
    deployment.postgres.start()

    election.assert_result_is_complete()


def test_tasks_lost_in_a_redis_flush_are_started_again(deployment, election):
    with deployment.worker.suspend():
        election.approve_voters()
        deployment.redis.client.flushall()

    complete_election(election)


def test_approval_and_casting_work_while_redis_is_stopped(deployment):
    election = ElectionDriver(deployment, voter_count=50)

    deployment.redis.kill()
    election.approve_voters()
    deployment.redis.start()
    election.wait_until_mail_is_sent()

    deployment.redis.kill()
    election.cast_ballots()
    election.reach_close_time()
    deployment.redis.start()

    election.assert_result_is_complete()


def test_approval_works_while_redis_gives_no_reply(deployment, election):
    with deployment.redis.suspend():
        election.approve_voters()

    complete_election(election)


def test_mail_server_stopped_during_mailing_loses_no_notice(deployment, election):
    deployment.mail_server.withhold_replies(after_count=6, count=SMTP_CONNECTION_COUNT)
    election.approve_voters()
    deployment.mail_server.wait_until_withheld()

    deployment.mail_server.stop()
    statement = "SELECT id FROM notice WHERE status = 'queued' AND attempt_count >= 2"
    wait_until(lambda: deployment.execute_sql(statement))
    deployment.mail_server.start()

    complete_election(election)


def test_two_beats_and_two_workers_send_each_mail_once(deployment, election):
    deployment.create_worker("second-worker").start()
    deployment.create_beat("second-beat").start()
    wait_until(lambda: count_idle_workers(deployment) == 2)
    wait_until(lambda: any(deployment.directory.glob("second-beat-schedule*")))

    election.issue_credentials()
    election.request("POST", "reminders", message="", localSendAt="2089-01-01T09:00")
    deployment.execute_sql("UPDATE reminder SET send_at = now()")
    wait_until(lambda: deployment.execute_sql("SELECT id FROM notice WHERE kind = 'reminder'"))
    complete_election(election)

    recipients = [mail.to for mail in deployment.mail_server.mails]
    # The credential, the reminder and the result.
    assert {recipients.count(email) for email in election.emails} == {3}
