from datetime import UTC, datetime
from itertools import permutations

import pytest

from tallyseal.protocol.ballot_rules import OptionKey
from tallyseal.protocol.configuration import SealedQuorum
from tallyseal.protocol.outcome import build_tally, compute_required_ballot_count
from tallyseal.protocol.record import RecordClosing
from tallyseal.protocol.tally import RecordAmendment
from tests.protocol.factories import build_motion, build_office, build_sealed_configuration


def decide_office(office, votes, amendments=(), quorum=None):
    closing = RecordClosing(
        roll_seal="0" * 64,
        roll_size=150,
        roll_page_count=1,
        ballots_hash="0" * 64,
        ballot_count=100,
        ballot_page_count=1,
        encrypted_totals_hash="0" * 64,
        address_change_count=0,
        write_ins=[],
    )
    configuration = build_sealed_configuration([office], quorum=quorum).configuration
    keyed_votes = {OptionKey(office.id, option_id): count for option_id, count in votes.items()}
    return build_tally(configuration, closing, amendments, keyed_votes).offices[0]


def test_tie_across_the_last_seat_elects_none_of_the_tied_in_any_order():
    office = build_office("abcde", seats=3)

    for totals in set(permutations([10, 8, 5, 5, 3])):
        votes = dict(zip("abcde", totals, strict=True))
        outcome = decide_office(office, votes)

        assert sorted(votes[option_id] for option_id in outcome.elected_option_ids) == [8, 10]
        assert [votes[option_id] for option_id in outcome.tied_option_ids] == [5, 5]
        assert (outcome.tied_seat_count, outcome.unfilled_seat_count) == (1, 0)


def test_equal_totals_within_the_seats_are_all_elected():
    outcome = decide_office(build_office(seats=2), {"a": 5, "b": 5, "c": 1})

    assert (outcome.elected_option_ids, outcome.tied_option_ids) == (["a", "b"], [])


def test_candidate_without_a_vote_leaves_the_seat_unfilled():
    outcome = decide_office(build_office(seats=2), {"a": 1, "b": 0, "c": 0})

    assert (outcome.elected_option_ids, outcome.unfilled_seat_count) == (["a"], 1)


def test_other_write_in_is_never_elected():
    assert decide_office(build_office(), {"a": 1, "other": 9}).elected_option_ids == ["a"]


@pytest.mark.parametrize(("other_votes", "expected"), [(0, False), (2, False), (3, True)])
def test_reports_when_other_write_ins_could_have_changed_a_seat(other_votes, expected):
    outcome = decide_office(build_office(), {"a": 7, "b": 4, "other": other_votes})

    assert outcome.other_could_change_outcome is expected


def test_withdrawn_candidate_keeps_the_votes_but_not_the_seat():
    office = build_office()
    withdrawal = RecordAmendment(
        kind="withdrawal",
        reason="Moved away",
        amended_at=datetime(2027, 3, 2, tzinfo=UTC),
        closes_at=None,
        office_id=office.id,
        option_id="a",
    )

    outcome = decide_office(office, {"a": 9, "b": 1}, [withdrawal])

    assert [total.votes for total in outcome.totals] == [9, 1]
    assert (outcome.elected_option_ids, outcome.withdrawn_option_ids) == (["b"], ["a"])


@pytest.mark.parametrize(
    ("comparison", "base", "expected_required_count", "expected_carried"),
    [
        ("at_least", "yes_and_no", 60, True),
        ("more_than", "yes_and_no", 61, False),
        ("at_least", "ballots_cast", 67, False),
        ("at_least", "roll", 100, False),
    ],
)
def test_two_thirds_motion_with_60_yes_30_no_and_10_abstentions(
    comparison, base, expected_required_count, expected_carried
):
    office = build_motion(2, 3, comparison, base)

    motion = decide_office(office, {"yes": 60, "no": 30, "abstain": 10}).motion

    assert motion.required_yes_count == expected_required_count
    assert motion.carried is expected_carried


def test_motion_without_a_yes_vote_is_not_carried():
    office = build_motion(comparison="at_least")

    assert not decide_office(office, {"yes": 0, "no": 0, "abstain": 100}).motion.carried


@pytest.mark.parametrize(("required_count", "expected"), [(100, ["a"]), (101, [])])
def test_nobody_is_elected_without_the_quorum(required_count, expected):
    quorum = SealedQuorum(kind="count", value=required_count)

    assert decide_office(build_office(), {"a": 9}, quorum=quorum).elected_option_ids == expected


def test_no_motion_is_carried_without_the_quorum():
    quorum = SealedQuorum(kind="percentage", value=67)
    votes = {"yes": 100, "no": 0, "abstain": 0}

    assert not decide_office(build_motion(), votes, quorum=quorum).motion.carried


def test_percentage_quorum_rounds_up():
    assert compute_required_ballot_count(SealedQuorum(kind="percentage", value=25), 101) == 26
