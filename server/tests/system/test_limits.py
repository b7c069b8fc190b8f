"""Each limit just past its value, against an API process that cannot allocate more than its cap."""

import json
import resource
from concurrent.futures import ThreadPoolExecutor
from contextlib import contextmanager
from io import BytesIO
from uuid import uuid4

import pytest
from PIL import Image
from sqlalchemy import text

from tallyseal.core.body_limit import MEGABYTE
from tests.access.factories import build_auth_headers
from tests.elections.documents import (
    build_draft_document,
    build_field_document,
    build_office_document,
    post_publish,
    put_draft,
)
from tests.elections.factories import build_registration_field
from tests.registration.factories import create_registrant
from tests.system.api_process import run_api_process
from tests.voting.factories import create_open_election

pytestmark = pytest.mark.skipif(not hasattr(resource, "prlimit"), reason="prlimit needs Linux")

MEMORY_CAP = 500 * MEGABYTE
JSON_HEADERS = {"Content-Type": "application/json"}


@contextmanager
def run_capped_api(log_directory):
    with run_api_process(log_directory) as process:
        resource.prlimit(process.pid, resource.RLIMIT_DATA, (MEMORY_CAP, MEMORY_CAP))
        yield process.client


@pytest.fixture(scope="module")
def capped_client(engine, tmp_path_factory):
    with run_capped_api(tmp_path_factory.mktemp("api")) as client:
        yield client


def build_office_of_size(candidate_count):
    return build_office_document([f"Candidate {index}" for index in range(candidate_count)])


def encode_blank_image(image_format, mode, size):
    content = BytesIO()
    Image.new(mode, size).save(content, image_format)
    return content.getvalue()


def upload_photo(client, organiser, content):
    return client.post("/photos", files={"file": content}, headers=build_auth_headers(organiser))


def upload_csv(client, organiser, content):
    headers = build_auth_headers(organiser)
    return client.post("/directory/imports", files={"file": content}, headers=headers)


def register_voter(client, election, answers=None):
    body = {"name": "Vera", "email": f"{uuid4()}@example.org", "answers": answers or {}}
    return client.post(f"/elections/{election.id}/registrants", json=body)


def read_error(response):
    return response.json()["code"], response.json()["params"]


@pytest.mark.parametrize(
    ("limit", "build_overrides", "expected_path"),
    [
        (50, lambda count: {"offices": [build_office_of_size(2) for _ in range(count)]}, "offices"),
        (100, lambda count: {"offices": [build_office_of_size(count)]}, "offices.0.candidates"),
        (
            200,
            lambda length: {"registrationFields": [build_field_document(pattern="a" * length)]},
            "registrationFields.0.pattern",
        ),
    ],
    ids=["offices", "candidates", "pattern"],
)
def test_draft_is_saved_at_a_limit_and_refused_past_it(
    capped_client, organiser, limit, build_overrides, expected_path
):
    accepted, refused = (
        put_draft(capped_client, organiser, uuid4(), build_draft_document(**build_overrides(size)))
        for size in (limit, limit + 1)
    )

    assert accepted.is_success
    assert refused.json()["params"]["fields"][f"draft.{expected_path}"]["params"] == {
        "limit": limit
    }


def test_ballot_of_500_options_is_published_and_one_of_501_is_not(capped_client, organiser):
    def publish_offices(candidate_counts):
        election_id = uuid4()
        draft = build_draft_document(offices=list(map(build_office_of_size, candidate_counts)))
        put_draft(capped_client, organiser, election_id, draft).raise_for_status()
        return post_publish(capped_client, organiser, election_id)

    assert publish_offices([100] * 5).is_success
    code, params = read_error(publish_offices([100] * 5 + [1]))
    assert (code, params["limit"]) == ("too_many_options", 500)


def test_registrant_250001_is_refused(capped_client, session):
    election = create_open_election(session, allow_self_registration=True)
    # Positions count from 0 and have no gaps, so the last one stands for all before it.
    create_registrant(session, election, position=249_998)

    assert register_voter(capped_client, election).is_success
    assert read_error(register_voter(capped_client, election)) == ("roll_full", {"limit": 250_000})


def test_pattern_that_backtracks_exponentially_gets_a_reply(capped_client, session):
    field = build_registration_field(pattern="(a+)+b")
    election = create_open_election(
        session, registration_fields=[field], allow_self_registration=True
    )

    response = register_voter(capped_client, election, {str(field.id): "a" * 200})

    assert list(response.json()["params"]["fields"]) == [f"answers.{field.id}"]


def test_photo_past_10_megabytes_is_refused(capped_client, organiser):
    response = upload_photo(capped_client, organiser, bytes(10 * MEGABYTE + 1))

    assert read_error(response) == ("body_too_large", {"limitMegabytes": 10})


def test_photo_past_50_megapixels_is_refused(capped_client, organiser):
    response = upload_photo(
        capped_client, organiser, encode_blank_image("PNG", "1", (10_000, 5_001))
    )

    assert read_error(response) == ("image_too_large", {"limit": 50})


@pytest.mark.parametrize(
    ("image_format", "mode", "size"),
    [
        ("JPEG", "RGB", (10_000, 5_000)),
        ("PNG", "RGBA", (10_000, 5_000)),
        ("WEBP", "RGB", (4_000, 3_000)),
    ],
)
def test_concurrent_photos_at_the_pixel_limit_are_stored(
    tmp_path, organiser, image_format, mode, size
):
    content = encode_blank_image(image_format, mode, size)

    # A process of its own, because the cap also counts address space that malloc has freed.
    with run_capped_api(tmp_path) as client, ThreadPoolExecutor(3) as executor:
        responses = list(executor.map(lambda _: upload_photo(client, organiser, content), range(3)))

    assert [response.status_code for response in responses] == [200] * 3


def test_csv_file_past_50_megabytes_is_refused(capped_client, organiser):
    response = upload_csv(capped_client, organiser, bytes(50 * MEGABYTE + 1))

    assert read_error(response) == ("body_too_large", {"limitMegabytes": 50})


@pytest.mark.parametrize(
    "pattern",
    [b"a", b",", b'"', b"\xf0\x9f\x97\xb3" + b"a" * 999],
    ids=["letters", "delimiters", "quotes", "wide characters"],
)
def test_csv_file_of_one_repeated_pattern_is_refused(capped_client, organiser, pattern):
    content = pattern * (49 * MEGABYTE // len(pattern))

    assert upload_csv(capped_client, organiser, content).status_code == 422


def test_csv_file_of_250001_members_is_refused(capped_client, organiser):
    rows = (f"Member {index},member-{index}@example.org\n" for index in range(250_001))

    response = upload_csv(capped_client, organiser, ("Name,Email\n" + "".join(rows)).encode())

    assert (response.status_code, response.json()["params"]["limit"]) == (422, 250_000)


def test_member_250001_is_refused(capped_client, session, organiser):
    session.execute(
        text(
            "INSERT INTO member (id, organisation_id, name, email, custom_data) "
            "SELECT gen_random_uuid(), :organisation_id, 'Member', index || '@example.org', '{}' "
            "FROM generate_series(1, 249999) AS index"
        ),
        {"organisation_id": organiser.organisation_id},
    )
    session.commit()

    accepted, refused = (
        capped_client.post(
            "/members", json={"name": "Vera", "email": email}, headers=build_auth_headers(organiser)
        )
        for email in ("last@example.org", "extra@example.org")
    )

    assert accepted.is_success
    assert refused.json()["params"] == {"limit": 250_000}


def test_body_is_read_at_2_megabytes_and_refused_past_that(capped_client, session):
    def post_padded_body(size):
        content = b'{"credential": "unknown"}'.ljust(size)
        return capped_client.post("/credentials/lookup", content=content, headers=JSON_HEADERS)

    assert post_padded_body(2 * MEGABYTE).json()["code"] == "unknown_credential"
    assert read_error(post_padded_body(2 * MEGABYTE + 1)) == (
        "body_too_large",
        {"limitMegabytes": 2},
    )


@pytest.mark.parametrize(
    ("path", "build_body"),
    [
        ("ballots", lambda: {"ballot": {"offices": [{}] * 600_000}}),
        ("ballots", lambda: {"ballot": {"writeIns": [{}] * 600_000}}),
        ("ballots", lambda: {"ballot": {"offices": [{"approvedOptionIds": [0] * 1_000_000}]}}),
        ("ballots", lambda: {"ballot": {"offices": [{"unapprovedOptionIds": [0] * 1_000_000}]}}),
        ("registrants", lambda: {"answers": {f"{index:x}": 0 for index in range(200_000)}}),
    ],
    ids=["offices", "write-ins", "approved options", "unapproved options", "answers"],
)
def test_body_in_which_every_item_is_an_error_is_refused(capped_client, path, build_body):
    content = json.dumps(build_body(), separators=(",", ":"))

    response = capped_client.post(
        f"/elections/{uuid4()}/{path}", content=content, headers=JSON_HEADERS
    )

    assert (response.status_code, response.json()["code"]) == (422, "invalid_input")


def test_deeply_nested_body_is_refused(capped_client):
    response = capped_client.post("/sessions", content="[" * MEGABYTE, headers=JSON_HEADERS)

    assert response.json()["code"] == "invalid_input"
