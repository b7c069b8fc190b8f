import logging

import pytest
from sqlalchemy import text

from tallyseal.core.models import Base
from tallyseal.core.redis import build_redis_key, get_redis
from tallyseal.protocol.ballot import EncryptedBallot, compute_receipt_hash
from tests.registration.factories import create_voter
from tests.results.factories import end_voting
from tests.voting.factories import build_cast_body, create_open_election, post_ballot


@pytest.fixture
def election(session):
    return create_open_election(session)


@pytest.fixture
def bodies(session, election):
    """Three casts in descending receipt order, which is never the published order."""
    config_seal = election.config_seal
    bodies = [build_cast_body(election, create_voter(session, election)[1]) for _ in range(3)]
    return sorted(bodies, key=lambda body: get_receipt_hash(config_seal, body), reverse=True)


def get_receipt_hash(config_seal, body):
    return compute_receipt_hash(config_seal, EncryptedBallot.model_validate(body["ballot"]).offices)


def cast_all(client, election, bodies):
    return [post_ballot(client, election, body).json()["receiptHash"] for body in bodies]


def test_only_the_shared_participation_row_bears_a_ballots_transaction_id(
    client, session, election, bodies
):
    cast_all(client, election, bodies)

    joined_tables = [
        table.name
        for table in Base.metadata.sorted_tables
        if session.scalar(
            text(
                f'SELECT count(*) FROM ballot JOIN "{table.name}" AS other '
                "ON ballot.xmin IN (other.xmin, other.xmax)"
            )
        )
    ]

    assert sorted(joined_tables) == ["ballot", "participation"]


def test_cast_writes_no_redis_key_and_no_log_line(client, election, bodies, caplog):
    keys_before = set(get_redis().scan_iter(build_redis_key("*"), count=1000))

    with caplog.at_level(logging.DEBUG, "tallyseal"):
        cast_all(client, election, bodies)

    assert set(get_redis().scan_iter(build_redis_key("*"), count=1000)) == keys_before
    assert caplog.records == []


def test_row_order_after_close_is_the_receipt_order(client, session, election, bodies):
    # Without free space left by other tests, `ctid` follows the order of insertion.
    session.execute(text("TRUNCATE ballot"))
    session.commit()
    receipt_hashes = cast_all(client, election, bodies)

    end_voting(session, election)

    stored_order = session.scalars(text("SELECT receipt_hash FROM ballot ORDER BY ctid")).all()
    assert stored_order == receipt_hashes[::-1]


def test_all_ballots_bear_one_transaction_id_after_close(client, session, election, bodies):
    cast_all(client, election, bodies)

    end_voting(session, election)

    assert session.scalar(text("SELECT count(DISTINCT xmin::text) FROM ballot")) == 1


def test_close_rewrites_the_file_that_holds_earlier_bitmaps(client, session, election, bodies):
    cast_all(client, election, bodies)
    file_query = text("SELECT pg_relation_filenode('participation')")
    file_before = session.scalar(file_query)

    end_voting(session, election)

    assert session.scalar(file_query) != file_before
