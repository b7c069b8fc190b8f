from dataclasses import dataclass

from fastapi.testclient import TestClient
from sqlalchemy import select
from sqlalchemy.orm import Session

from tallyseal.access.models import Account
from tallyseal.core.inputs import Locale
from tallyseal.directory.imports.columns import build_columns
from tallyseal.directory.imports.decoding import detect_encoding
from tallyseal.directory.imports.rows import read_member_rows
from tallyseal.directory.imports.table import open_table
from tallyseal.directory.models import Member
from tests.access.factories import build_auth_headers


def encode_content(content):
    return content.encode() if isinstance(content, str) else content


def parse_file(content, locale=Locale.EN):
    """Return the columns and rows of `content`, with everything detected."""
    content = encode_content(content)
    table = open_table(content, detect_encoding(content, locale))
    columns = build_columns(table, None)
    return columns, list(read_member_rows(table, columns))


@dataclass
class DirectoryApi:
    """Calls the directory routes as one organiser."""

    client: TestClient
    session: Session
    account: Account

    def request(self, method, path, **arguments):
        headers = build_auth_headers(self.account)
        return self.client.request(method, path, headers=headers, **arguments)

    def create_member(self, **overrides):
        body = {"name": "Ann Lee", "email": "ann@example.org", **overrides}
        return self.request("POST", "/members", json=body)

    def list_names(self, **params):
        page = self.request("GET", "/members", params=params).json()
        return [member["name"] for member in page["items"]]

    def upload(self, content, **params):
        files = {"file": ("members.csv", encode_content(content))}
        return self.request("POST", "/directory/imports", files=files, params=params)

    def preview(self, import_id, **options):
        return self.request("POST", f"/directory/imports/{import_id}/preview", json=options)

    def confirm(self, import_id, **options):
        return self.request("POST", f"/directory/imports/{import_id}/confirmation", json=options)

    def import_file(self, content, **options):
        """Return the added, updated and skipped counts."""
        counts = self.confirm(self.upload(content).json()["id"], **options).json()
        return counts["addedCount"], counts["updatedCount"], counts["skippedCount"]

    def export(self):
        return self.request("GET", "/directory/export").content

    def read_members(self):
        """Return the stored name, address, number, language and custom data, by address."""
        statement = select(
            Member.name, Member.email, Member.membership_no, Member.locale, Member.custom_data
        ).filter_by(organisation_id=self.account.organisation_id)
        return [tuple(row) for row in self.session.execute(statement.order_by(Member.email))]

    def read_keys(self):
        """Return the stored name, address and number, by address."""
        return [member[:3] for member in self.read_members()]
