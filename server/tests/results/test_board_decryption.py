from concurrent.futures import ThreadPoolExecutor

import pytest
from sqlalchemy import select

from tallyseal.core.database import open_session
from tallyseal.core.errors import ApiError
from tallyseal.elections.models import Election
from tallyseal.notices.models import Notice
from tallyseal.results.decryption import list_submitted_account_ids, submit_partial_decryption
from tests.access.factories import create_account, create_organisation
from tests.results.factories import (
    build_partial_decryption,
    cancel_election,
    create_board_election,
    end_voting,
    read_votes,
)
from tests.voting.factories import cast_votes

VOTES = {"Ann Lee": 1, "Bob Ray": 2}


@pytest.fixture
def ceremony(session):
    """A closed 2-of-3 election, and each member's partial decryption."""
    organisation = create_organisation(session)
    account_ids = [create_account(session, organisation).id for _ in range(4)]
    election, shares = create_board_election(session, account_ids[:3], 2, organisation)
    cast_votes(session, election, VOTES)
    end_voting(session, election)
    return election, [build_partial_decryption(session, election, *item) for item in shares.items()]


def try_submit_partial(election, partial):
    """Return the code of the refusal, if any."""
    try:
        with open_session() as session:
            submit_partial_decryption(session, session.get_one(Election, election.id), partial)
    except ApiError as error:
        return error.code
    return None


def test_close_notifies_each_board_member_and_no_other_account(session, ceremony):
    _, partials = ceremony

    notified_ids = session.scalars(select(Notice.account_id).filter_by(kind="ceremony"))

    assert sorted(notified_ids) == sorted(partial.account_id for partial in partials)


def test_record_holds_no_result_or_factor_before_the_threshold(client, ceremony):
    election, partials = ceremony

    try_submit_partial(election, partials[0])

    response = client.get(f"/elections/{election.id}/record")
    assert (response.json()["state"], response.json()["result"]) == ("closed", None)
    assert partials[0].factors[0] not in response.text


@pytest.mark.parametrize("absent_index", range(3))
def test_any_two_of_three_members_open_the_result(session, ceremony, absent_index):
    election, partials = ceremony
    del partials[absent_index]

    assert [try_submit_partial(election, partial) for partial in partials] == [None, None]

    session.expire_all()
    assert read_votes(session, election) == VOTES


def test_member_counts_once(ceremony):
    election, partials = ceremony
    try_submit_partial(election, partials[0])

    assert try_submit_partial(election, partials[0]) == "partial_decryption_repeated"


def test_member_can_submit_after_a_forged_attempt(session, ceremony):
    election, partials = ceremony
    forged = build_partial_decryption(session, election, partials[0].account_id, share=7)

    assert try_submit_partial(election, forged) == "invalid_partial_decryption"
    assert try_submit_partial(election, partials[0]) is None


def test_concurrent_submissions_store_exactly_the_threshold(session, ceremony):
    election, partials = ceremony

    with ThreadPoolExecutor(3) as executor:
        codes = list(executor.map(try_submit_partial, [election] * 3, partials))

    assert list(filter(None, codes)) == ["results_already_opened"]
    assert len(list_submitted_account_ids(session, election.id)) == 2


def test_election_cancelled_during_the_ceremony_is_not_decrypted(session, ceremony):
    election, partials = ceremony
    try_submit_partial(election, partials[0])

    cancel_election(session, election)

    assert try_submit_partial(election, partials[1]) == "record_not_published"
