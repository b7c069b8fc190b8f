import json
from concurrent.futures import ThreadPoolExecutor
from hashlib import sha256
from uuid import uuid4

from sqlalchemy import select

from tallyseal.audit.models import AuditEntry
from tallyseal.elections.models import Election, ElectionState
from tests.access.factories import build_auth_headers
from tests.delivery.outbox import send_queued_mail
from tests.elections.documents import (
    build_draft_document,
    build_office_document,
    post_publish,
    put_draft,
)
from tests.elections.factories import TWO_THIRDS_MOTION, build_office, create_draft
from tests.registration.factories import create_voter


def test_publish_seals_what_the_draft_says(client, session, organiser):
    election_id = uuid4()
    draft = build_draft_document(
        timeZone="Asia/Tokyo",
        quorum={"kind": "count", "value": 30},
        offices=[
            build_office_document(["Zoe\u0308"]),
            build_office_document([], motion=TWO_THIRDS_MOTION),
        ],
    )
    put_draft(client, organiser, election_id, draft)

    config_seal = post_publish(client, organiser, election_id).json()["configSeal"]

    election = session.get(Election, election_id)
    configuration = json.loads(election.configuration)
    assert election.state is ElectionState.PUBLISHED
    assert config_seal == sha256(election.configuration.encode()).hexdigest()
    assert configuration["organisationName"] == organiser.organisation.name
    assert configuration["opensAt"] == "2090-03-01T00:00:00Z"
    assert configuration["quorum"] == draft["quorum"]
    assert configuration["offices"][0]["candidates"][0]["name"] == "Zo\u00eb"
    assert configuration["offices"][1]["motion"] == TWO_THIRDS_MOTION
    assert configuration["key"]["publicKey"] == election.public_key


def test_office_with_fewer_candidates_than_seats_blocks_publish(client, session, organiser):
    offices = [build_office(seats=2, names=["Ann Lee"])]
    election = create_draft(session, organiser.organisation, offices=offices)

    reply = post_publish(client, organiser, election.id)

    session.expire_all()
    assert reply.json()["message"] == "Office needs at least 2 candidates"
    assert election.state is ElectionState.DRAFT


def test_summary_lists_every_problem_with_its_subject(client, session, organiser):
    office = build_office(seats=3)
    election = create_draft(session, organiser.organisation, title="", offices=[office])

    reply = client.get(
        f"/elections/{election.id}/publication-summary", headers=build_auth_headers(organiser)
    )

    assert [(problem["subjectId"], problem["code"]) for problem in reply.json()["problems"]] == [
        (str(election.id), "title_missing"),
        (str(office.id), "office_needs_candidates"),
    ]


def test_publish_refuses_a_draft_that_changed_after_the_summary(client, session, organiser):
    election = create_draft(session, organiser.organisation, revision=2)

    assert post_publish(client, organiser, election.id, 1).json()["code"] == "draft_conflict"


def test_concurrent_requests_publish_once(client, session, organiser):
    election = create_draft(session, organiser.organisation)

    with ThreadPoolExecutor(3) as executor:
        replies = list(
            executor.map(lambda _: post_publish(client, organiser, election.id), range(3))
        )

    assert sorted(reply.status_code for reply in replies) == [200, 409, 409]
    assert session.scalars(select(AuditEntry.action)).all() == ["election.published"]


def test_voters_added_to_a_draft_get_their_codes_at_publish(client, session, organiser):
    election = create_draft(session, organiser.organisation)
    voter, _code = create_voter(session, election)

    post_publish(client, organiser, election.id)

    [mail] = send_queued_mail(session)
    assert mail.to == voter.email
    assert "/c#" in mail.text
