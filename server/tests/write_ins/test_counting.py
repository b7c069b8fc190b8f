from uuid import uuid4

import pytest
from sqlalchemy import select

from tallyseal.core.errors import ApiError
from tallyseal.results.stored_record import SealedResult
from tallyseal.write_ins.models import WriteIn
from tests.protocol.encryption import OfficeChoice, select_candidates
from tests.registration.factories import create_voter
from tests.results.factories import end_voting, read_votes
from tests.voting.factories import build_cast_body, cast_choices, post_ballot
from tests.write_ins.factories import build_proposal, get_option_id, post_decision, propose_name


def look_up_write_ins(client, session, election):
    _, credential = create_voter(session, election)
    response = client.post("/credentials/lookup", json={"credential": credential})
    return response.json()["writeIns"][0]


def test_votes_from_before_and_after_an_approval_all_count(client, session, election, headers):
    option_id = get_option_id(election, "Dee Fox")
    cast_choices(session, election, [select_candidates(election.offices[0], "Ann Lee")])
    write_in = propose_name(session, election, "Dee Fox")
    propose_name(session, election, " DEE  FOX")
    cast_choices(session, election, [OfficeChoice([option_id], [], [option_id])])
    post_decision(client, headers, write_in, "approve")
    for _ in range(3):
        cast_choices(session, election, [OfficeChoice([option_id], [option_id])])

    end_voting(session, election)

    assert read_votes(session, election) == {"Ann Lee": 1, "Bob Ray": 0, "Dee Fox": 6, "other": 0}


def test_ballot_made_before_an_approval_counts_when_cast_after_it(
    client, session, election, headers
):
    post_decision(client, headers, propose_name(session, election, "Dee Fox"), "approve")

    propose_name(session, election, "Dee Fox")
    end_voting(session, election)

    assert read_votes(session, election)["Dee Fox"] == 2


def test_pending_and_rejected_names_count_as_other_and_stay_out_of_the_record(
    client, session, election, headers
):
    propose_name(session, election, "Dee Fox")
    post_decision(client, headers, propose_name(session, election, "Mickey Mouse"), "reject")
    cast_choices(session, election, [OfficeChoice(["other"])])

    end_voting(session, election)

    assert read_votes(session, election) == {"Ann Lee": 0, "Bob Ray": 0, "other": 3}
    assert SealedResult(session, election).tally.write_ins == []


def test_listed_candidate_cannot_get_a_second_vote_as_a_write_in(session, election):
    choice = build_proposal(election, " ANN  LEE ")
    choice.selected_ids += select_candidates(election.offices[0], "Ann Lee").selected_ids

    with pytest.raises(ApiError, match="listed candidate's name"):
        cast_choices(session, election, [choice])

    assert session.scalar(select(WriteIn)) is None


def test_pending_name_cannot_be_listed_as_approved(session, election):
    option_id = propose_name(session, election, "Dee Fox").option_id

    with pytest.raises(ApiError, match="is not approved"):
        cast_choices(session, election, [OfficeChoice([option_id], [option_id])])


def test_voters_see_only_approved_names(client, session, election, headers):
    approved, rejected, pending = (propose_name(session, election, name) for name in "ABC")
    post_decision(client, headers, approved, "approve")
    post_decision(client, headers, rejected, "reject")

    assert look_up_write_ins(client, session, election) == {
        "officeId": str(election.offices[0].id),
        "approved": [{"optionId": approved.option_id, "name": "A"}],
        "pendingOptionIds": [pending.option_id],
        "rejectedOptionIds": [rejected.option_id],
    }


def test_voters_get_the_ten_oldest_pending_ids(client, session, election):
    option_ids = [propose_name(session, election, name).option_id for name in "ZYXWVUTSRQPO"]

    pending_ids = look_up_write_ins(client, session, election)["pendingOptionIds"]

    assert pending_ids == sorted(option_ids[:10])


@pytest.mark.parametrize(
    "changes",
    [
        pytest.param({"offices": []}, id="no offices"),
        pytest.param({"writeIns": [{"officeId": str(uuid4()), "name": "A"}]}, id="unknown office"),
    ],
)
def test_malformed_write_in_ballot_is_invalid(client, session, election, changes):
    body = build_cast_body(election, create_voter(session, election)[1])
    body["ballot"].update(changes)

    assert post_ballot(client, election, body).json()["code"] == "invalid_ballot"


def test_name_that_grows_under_normalisation_is_queued(session, election):
    name = "\ufdfa" * 80

    assert propose_name(session, election, name).name == name
