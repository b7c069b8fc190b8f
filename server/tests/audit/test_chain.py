import csv
import hashlib
import io
from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta
from uuid import uuid4

import pytest
from sqlalchemy import delete, select, update

from tallyseal.access.models import Role
from tallyseal.accounts.audit_actions import AccountAction
from tallyseal.audit.chain import append_audit_entry, append_system_audit_entry, compute_entry_hash
from tallyseal.audit.models import AuditEntry
from tallyseal.core.database import open_session
from tests.access.factories import build_auth_headers, create_account, create_actor
from tests.elections.factories import create_draft, create_election

ACTION = AccountAction.ORGANISATION_UPDATED


@pytest.fixture
def actor(session):
    """An organiser whose organisation has a chain of five entries."""
    actor = create_actor(session)
    for index in range(5):
        append_audit_entry(session, actor, ACTION, {"index": index})
    session.commit()
    return actor


def verify_chain(client, actor, head=None):
    params = {"knownSeq": head["seq"], "knownHash": head["hash"]} if head else {}
    headers = build_auth_headers(actor.account)
    return client.get("/audit/verify", params=params, headers=headers).json()


def commit_statement(session, statement):
    session.execute(statement)
    session.commit()


def rehash_entries(session, first_seq, last_seq):
    entries = session.scalars(select(AuditEntry).order_by(AuditEntry.seq)).all()
    for previous, entry in zip(
        entries[first_seq - 2 :], entries[first_seq - 1 : last_seq], strict=False
    ):
        entry.action = "organisation.created"
        entry.prev_hash = previous.hash
        entry.hash = compute_entry_hash(entry.prev_hash, entry.seq, entry.action, entry.payload)
    session.commit()


def test_untouched_chain_is_valid(client, actor):
    verification = verify_chain(client, actor)

    assert (verification["fault"], verification["head"]["seq"]) == (None, 5)


def test_empty_chain_is_valid(client, session):
    assert verify_chain(client, create_actor(session)) == {"head": None, "fault": None}


@pytest.mark.parametrize(
    "change",
    [
        {"action": "organisation.created"},
        {"payload": "not JSON"},
        {"actor_id": uuid4()},
        {"at": AuditEntry.at + timedelta(microseconds=1)},
        {"prev_hash": "0" * 64},
        {"hash": "0" * 64},
    ],
    ids=lambda change: next(iter(change)),
)
def test_edited_column_is_reported(client, session, actor, change):
    commit_statement(session, update(AuditEntry).filter_by(seq=3).values(change))

    assert verify_chain(client, actor)["fault"] == {"seq": 3, "kind": "entry_altered"}


@pytest.mark.parametrize("seq", [1, 3])
def test_deleted_entry_is_reported(client, session, actor, seq):
    commit_statement(session, delete(AuditEntry).filter_by(seq=seq))

    assert verify_chain(client, actor)["fault"] == {"seq": seq, "kind": "entry_missing"}


def test_rehashed_entry_breaks_the_next_link(client, session, actor):
    rehash_entries(session, 3, 3)

    assert verify_chain(client, actor)["fault"] == {"seq": 4, "kind": "link_broken"}


def test_truncated_tail_is_reported_against_the_known_head(client, session, actor):
    head = verify_chain(client, actor)["head"]

    commit_statement(session, delete(AuditEntry).where(AuditEntry.seq > 3))

    assert verify_chain(client, actor, head)["fault"] == {"seq": 4, "kind": "tail_removed"}


def test_rewritten_chain_is_reported_against_the_known_head(client, session, actor):
    head = verify_chain(client, actor)["head"]

    rehash_entries(session, 3, 5)

    assert verify_chain(client, actor, head)["fault"] == {"seq": 5, "kind": "history_rewritten"}


def test_chain_may_grow_past_the_known_head(client, session, actor):
    head = verify_chain(client, actor)["head"]
    append_system_audit_entry(session, actor.organisation_id, ACTION)
    session.commit()

    verification = verify_chain(client, actor, head)

    assert (verification["fault"], verification["head"]["seq"]) == (None, 6)


def test_concurrent_actions_keep_one_chain(client, actor):
    def append_entry(index):
        with open_session() as session:
            append_audit_entry(session, actor, ACTION, {"index": index})

    with ThreadPoolExecutor(8) as executor:
        list(executor.map(append_entry, range(40)))

    verification = verify_chain(client, actor)
    assert (verification["fault"], verification["head"]["seq"]) == (None, 45)


def test_entries_are_paged_newest_first(client, actor):
    headers = build_auth_headers(actor.account)

    first_page = client.get("/audit", params={"limit": 3}, headers=headers).json()
    last_page = client.get(
        "/audit", params={"cursor": first_page["nextCursor"]}, headers=headers
    ).json()

    assert [entry["seq"] for entry in first_page["items"] + last_page["items"]] == [5, 4, 3, 2, 1]
    assert last_page["nextCursor"] is None


@pytest.mark.parametrize(
    ("role", "expected_name"), [(Role.ORGANISER, "Olive Hart"), (Role.OBSERVER, None)]
)
def test_only_organisers_see_the_actors_name(client, session, actor, role, expected_name):
    headers = build_auth_headers(create_account(session, actor.organisation, role))

    entry = client.get("/audit", headers=headers).json()["items"][0]

    assert (entry["actorName"], entry["actorRole"]) == (expected_name, "organiser")


@pytest.mark.parametrize(
    ("role", "expected_titles"),
    [(Role.ORGANISER, ["Published", "Draft"]), (Role.OBSERVER, ["Published", None])],
)
def test_only_organisers_see_the_title_of_a_draft(client, session, actor, role, expected_titles):
    for election in (
        create_draft(session, actor.organisation, title="Draft"),
        create_election(session, actor.organisation, title="Published"),
    ):
        append_audit_entry(session, actor, ACTION, {"electionId": election.id})
    headers = build_auth_headers(create_account(session, actor.organisation, role))

    entries = client.get("/audit", params={"limit": 2}, headers=headers).json()["items"]

    assert [entry["electionTitle"] for entry in entries] == expected_titles


def test_entry_with_a_malformed_payload_is_still_listed(client, session, actor):
    commit_statement(session, update(AuditEntry).values(payload="[1"))

    assert len(client.get("/audit", headers=build_auth_headers(actor.account)).json()["items"]) == 5


def test_export_is_enough_to_recompute_the_chain(client, actor):
    response = client.get("/audit/export", headers=build_auth_headers(actor.account))

    entry_hash = "0" * 64
    for row in csv.DictReader(io.StringIO(response.content.decode("utf-8-sig"))):
        hash_input = "\n".join([entry_hash, row["seq"], row["action"], row["payload"]])
        entry_hash = hashlib.sha256(hash_input.encode()).hexdigest()
    assert entry_hash == verify_chain(client, actor)["head"]["hash"]
