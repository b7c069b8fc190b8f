"""Drives a board through the API. The shares are computed in the test's process."""

import secrets

from tallyseal.access.models import Role
from tallyseal.protocol.election_key import SUB_SHARE_SIZE
from tests.access.factories import build_auth_headers, create_account
from tests.elections.factories import create_draft
from tests.protocol.factories import generate_board, prove_possession


class BoardDriver:
    """A draft with a `threshold`-of-`size` board that has done no step."""

    def __init__(self, session, client, threshold=2, size=3):
        self.client = client
        self.organiser = create_account(session)
        self.organisation = self.organiser.organisation
        self.election = create_draft(session, self.organisation)
        self.members = [
            create_account(session, self.organisation, Role.BOARD, name=f"Member {index}")
            for index in range(size)
        ]
        self.emails = [member.email for member in self.members]
        self.threshold = threshold
        self.configure_board().raise_for_status()
        self.generate_key()

    def generate_key(self):
        self.attempt = self.read_progress()["attempt"]
        account_ids = [member.id for member in self.members]
        self.generated = generate_board(self.election.id, account_ids, self.threshold, self.attempt)

    def request_as_organiser(self, method, path="/board", body=None):
        url = f"/elections/{self.election.id}{path}"
        headers = build_auth_headers(self.organiser)
        return self.client.request(method, url, json=body, headers=headers)

    def request_as_member(self, member, method, path="", body=None):
        url = f"/board-memberships/{self.election.id}{path}"
        return self.client.request(method, url, json=body, headers=build_auth_headers(member))

    def configure_board(self, **overrides):
        settings = {"threshold": self.threshold, "emails": self.emails, **overrides}
        return self.request_as_organiser("PUT", body=settings)

    def read_progress(self):
        return self.request_as_organiser("GET").json()

    def read_member_fields(self, field_name):
        return [member[field_name] for member in self.read_progress()["members"]]

    def read_membership(self, member):
        return self.request_as_member(member, "GET").json()

    def remind_member(self, index):
        member_id = self.read_member_fields("id")[index]
        return self.request_as_organiser("POST", f"/board/members/{member_id}/reminder")

    def submit_package(self, member, key=None, **overrides):
        packages = (key or self.generated.key).members
        package = next(package for package in packages if package.account_id == member.id)
        body = {"attempt": self.attempt, **package.model_dump(mode="json"), **overrides}
        return self.request_as_member(member, "PUT", "/package", body)

    def submit_sub_shares(self, member, recipients=None, byte_length=SUB_SHARE_SIZE):
        sub_shares = [
            {"recipientAccountId": str(recipient.id), "ciphertext": secrets.token_hex(byte_length)}
            for recipient in recipients or [peer for peer in self.members if peer is not member]
        ]
        body = {"attempt": self.attempt, "subShares": sub_shares}
        return self.request_as_member(member, "POST", "/sub-shares", body)

    def build_possession(self, member, context, share=None):
        share = share or self.generated.shares[member.id]
        proof = prove_possession(self.election.id, self.generated.key, member.id, share, context)
        return {"attempt": self.attempt, "proof": proof}

    def confirm_key(self, member, share=None):
        body = self.build_possession(member, "confirm", share)
        return self.request_as_member(member, "POST", "/confirmation", body)

    def complete_steps(self, step_count=3):
        for step in [self.submit_package, self.submit_sub_shares, self.confirm_key][:step_count]:
            for member in self.members:
                step(member).raise_for_status()

    def publish(self):
        return self.request_as_organiser("POST", "/publish", {"revision": 1})


def get_error_code(response):
    return response.json()["code"]
