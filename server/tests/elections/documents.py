"""Builds draft documents as the app sends them, and sends them."""

from uuid import uuid4

from tests.access.factories import build_auth_headers


def build_candidate_document(name, **overrides):
    return {"id": str(uuid4()), "name": name, "statement": "", "photoHash": None, **overrides}


def build_office_document(names=("Ann Lee", "Bob Ray"), **overrides):
    candidates = [build_candidate_document(name) for name in names]
    defaults = {"title": "Chair", "seats": 1, "motion": None, "candidates": candidates}
    return {"id": str(uuid4()), **defaults, **overrides}


def build_field_document(**overrides):
    defaults = {"label": "Flat", "type": "text", "required": True, "pattern": None, "choices": []}
    return {"id": str(uuid4()), **defaults, **overrides}


def build_draft_document(**overrides):
    return {
        "title": "Annual Election",
        "timeZone": "Europe/London",
        "localOpensAt": "2090-03-01T09:00:00",
        "localClosesAt": "2090-03-08T20:00:00",
        "allowWriteIns": False,
        "allowSelfRegistration": True,
        "randomCandidateOrder": False,
        "quorum": None,
        "offices": [build_office_document()],
        "registrationFields": [],
        **overrides,
    }


def put_draft(client, account, election_id, draft, base_revision=0):
    return client.put(
        f"/elections/{election_id}/draft",
        json={"baseRevision": base_revision, "draft": draft},
        headers=build_auth_headers(account),
    )


def get_draft(client, account, election_id):
    return client.get(f"/elections/{election_id}/draft", headers=build_auth_headers(account))


def post_publish(client, account, election_id, revision=1):
    return client.post(
        f"/elections/{election_id}/publish",
        json={"revision": revision},
        headers=build_auth_headers(account),
    )
