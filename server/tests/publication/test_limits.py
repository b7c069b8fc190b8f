from uuid import uuid4

from tests.access.factories import create_account
from tests.elections.documents import (
    build_candidate_document,
    build_draft_document,
    build_office_document,
    post_publish,
    put_draft,
)


def build_full_office():
    candidates = [
        build_candidate_document(f"Name {index}", statement="a" * 2000) for index in range(10)
    ]
    return build_office_document(candidates=candidates)


def test_largest_ballot_with_full_statements_saves_and_publishes(client, session):
    organiser, election_id = create_account(session), uuid4()
    draft = build_draft_document(offices=[build_full_office() for _ in range(50)])

    assert put_draft(client, organiser, election_id, draft).status_code == 200
    assert post_publish(client, organiser, election_id).status_code == 200
