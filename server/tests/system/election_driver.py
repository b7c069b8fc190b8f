"""Runs an election on a deployment, over HTTP and SMTP, and checks that nothing was lost."""

import json
from collections import Counter
from uuid import uuid4

from sqlalchemy.orm import Session

from tallyseal.elections.models import Election
from tallyseal.participation.bitmap import read_voted_bits
from tallyseal.participation.sealed import get_sealed_configuration
from tallyseal.protocol.ballot import compute_receipt_hash
from tests.accounts.factories import EMAIL, PASSWORD, build_token_headers, sign_up
from tests.elections.documents import build_draft_document
from tests.elections.factories import get_time_from_now
from tests.polling import wait_until
from tests.protocol.encryption import encrypt_ballot, select_candidates
from tests.records.verifier import assert_record_verifies

VOTER_COUNT = 24
CODE_PATTERN = r"[0-9A-Z]{4}-[0-9A-Z]{4}-[0-9A-Z]{4}"


class ElectionDriver:
    """Signs up an organiser, publishes an election and registers `voter_count` people."""

    def __init__(self, deployment, voter_count=VOTER_COUNT):
        self.deployment = deployment
        self.client = deployment.api.client
        self.id = uuid4()
        self.emails = [f"voter-{index}@example.org" for index in range(voter_count)]
        self.session_token = self._sign_up_organiser()
        self.headers = build_token_headers(self.session_token)
        self._publish_election()
        with Session(deployment.engine) as session:
            sealed = get_sealed_configuration(session.get_one(Election, self.id))
        [office] = sealed.configuration.offices
        self._ballots = {}
        self.expected_votes = Counter()
        for index, email in enumerate(self.emails):
            self.request("POST", "registrants", name=f"Voter {index}", email=email, answers={})
            choice = select_candidates(office, "Bob Ray" if index % 3 == 0 else "Ann Lee")
            self._ballots[email] = encrypt_ballot(sealed, [choice])
            self.expected_votes.update(choice.selected_ids)
        self.receipt_hashes = {
            email: compute_receipt_hash(sealed.config_seal, ballot.offices)
            for email, ballot in self._ballots.items()
        }

    def request(self, method, path, **body):
        """Call a route under `/elections/<id>` as the organiser, and require success."""
        response = self.client.request(
            method,
            f"/elections/{self.id}/{path}",
            json=body or None,
            headers=self.headers,
        )
        assert response.is_success, f"{method} {path}: {response.status_code} {response.text}"
        return response

    def approve_voters(self):
        self.request("POST", "registrants/approve", registrantCount=len(self.emails))

    def wait_until_mail_is_sent(self):
        statement = "SELECT id FROM notice WHERE status = 'queued'"
        wait_until(lambda: not self.deployment.execute_sql(statement))

    def issue_credentials(self):
        self.approve_voters()
        self.wait_until_mail_is_sent()

    def read_code(self, email):
        """Return the code in the last credential mail that reached `email`."""
        return self.deployment.mail_server.find_last_match(email, CODE_PATTERN)

    def post_ballot(self, email):
        """Each call for one voter sends the same ballot, as the app's retry does."""
        ballot = self._ballots[email].model_dump(mode="json")
        body = {"credential": self.read_code(email), "ballot": ballot}
        return self.client.post(f"/elections/{self.id}/ballots", json=body)

    def cast_ballots(self, emails=None):
        for email in self.emails if emails is None else emails:
            body = self.post_ballot(email).json()
            assert body == {"receiptHash": self.receipt_hashes[email]}, f"{email}: {body}"

    def list_stored_receipt_hashes(self):
        return self.deployment.execute_sql("SELECT receipt_hash FROM ballot")

    def count_marked_voters(self):
        with Session(self.deployment.engine) as session:
            return int.from_bytes(read_voted_bits(session, self.id).data).bit_count()

    def reach_close_time(self):
        self.deployment.execute_sql("UPDATE election SET closes_at = clock_timestamp()")

    def assert_result_is_complete(self):
        """Wait for the result of an election in which everyone voted, and check all of it."""
        wait_until(lambda: self.request("GET", "results").json()["state"] == "certified")
        record = self.request("GET", "record/download")
        [office] = json.loads(self.request("GET", "results").json()["tallyJson"])["offices"]

        assert_record_verifies(record.content, self.deployment.directory)
        assert [value for value in self.receipt_hashes.values() if value not in record.text] == []
        assert len(self.list_stored_receipt_hashes()) == len(self.emails)
        assert self.count_marked_voters() == len(self.emails)
        votes = {total["optionId"]: total["votes"] for total in office["totals"]}
        assert votes == self.expected_votes
        assert self.deployment.execute_sql(
            "SELECT action FROM audit_entry WHERE action LIKE 'count.%' ORDER BY seq"
        ) == ["count.closed", "count.tallied", "count.certified"]
        self._assert_no_notice_is_lost()

    def _assert_no_notice_is_lost(self):
        self.wait_until_mail_is_sent()
        execute_sql = self.deployment.execute_sql
        assert execute_sql("SELECT DISTINCT status FROM notice") == ["sent"]
        received_counts = Counter(mail.to for mail in self.deployment.mail_server.mails)
        assert Counter(execute_sql("SELECT recipient FROM notice")) <= received_counts
        results_hash = self.request("GET", "results").json()["resultsHash"]
        find_last_match = self.deployment.mail_server.find_last_match
        assert [email for email in self.emails if not find_last_match(email, results_hash)] == []

    def _sign_up_organiser(self):
        sign_up(self.client).raise_for_status()
        token = self.deployment.mail_server.wait_for_token(EMAIL, "verify-email")
        response = self.client.post("/sign-ups/verify", json={"token": token, "password": PASSWORD})
        return response.raise_for_status().json()["token"]

    def _publish_election(self):
        draft = build_draft_document(
            timeZone="UTC", localOpensAt=f"{get_time_from_now(hours=-1):%Y-%m-%dT%H:%M}"
        )
        self.request("PUT", "draft", baseRevision=0, draft=draft)
        self.request("POST", "publish", revision=1)
