from uuid import uuid4

import pytest

from tallyseal.protocol.ballot import BallotOffice, EncryptedBallot, ProposedWriteIn
from tallyseal.protocol.ballot_rules import OptionKey, check_ballot_rules, check_proposed_write_ins
from tallyseal.protocol.exceptions import BallotRuleError
from tallyseal.protocol.write_ins import compute_write_in_id, normalize_name
from tests.protocol.factories import build_office, build_sealed_configuration

OFFICE = build_office()
CONFIGURATION = build_sealed_configuration([OFFICE], allow_write_ins=True).configuration
LISTED_IDS = sorted(OFFICE.listed_option_ids)
WRITE_IN_ID = compute_write_in_id(OFFICE.id, "Dee Fox")
WRITE_INS = {OptionKey(OFFICE.id, WRITE_IN_ID)}


def build_ballot(approved=LISTED_IDS, unapproved=("other",), names=(), office_id=OFFICE.id):
    office = BallotOffice(
        office_id=office_id,
        approved_option_ids=approved,
        unapproved_option_ids=unapproved,
        ciphertexts="",
    )
    write_ins = [ProposedWriteIn(office_id=office_id, name=name) for name in names]
    return EncryptedBallot(offices=[office], proofs="", write_ins=write_ins)


@pytest.mark.parametrize(
    ("ballot", "expected_message"),
    [
        (build_ballot(office_id=uuid4()), "not those of the configuration"),
        (build_ballot(approved=LISTED_IDS[::-1]), "not sorted"),
        (build_ballot(approved=LISTED_IDS[1:]), "lacks a listed option"),
        (build_ballot(approved=sorted([*LISTED_IDS, "b" * 64])), "is not approved"),
        (build_ballot(sorted([*LISTED_IDS, WRITE_IN_ID]), [WRITE_IN_ID, "other"]), "twice"),
        (build_ballot(unapproved=[]), "lacks the option 'other'"),
        (build_ballot(unapproved=["other", "yes"]), "not 64 hex digits"),
        (build_ballot(unapproved=[*(f"{n:064x}" for n in range(12)), "other"]), "more than 11"),
        (build_ballot(unapproved=[OFFICE.candidates[0].write_in_id, "other"]), "listed candidate"),
    ],
)
def test_refuses_a_ballot_that_breaks_a_rule(ballot, expected_message):
    with pytest.raises(BallotRuleError, match=expected_message):
        check_ballot_rules(CONFIGURATION, ballot, WRITE_INS)


def test_refuses_write_in_options_if_the_election_allows_none():
    configuration = build_sealed_configuration([OFFICE]).configuration

    with pytest.raises(BallotRuleError, match="takes no write-ins"):
        check_ballot_rules(configuration, build_ballot(), set())


@pytest.mark.parametrize(
    ("ballot", "expected_message"),
    [
        (build_ballot(unapproved=[WRITE_IN_ID, "other"]), "unknown id"),
        (build_ballot(names=["Dee Fox"]), "not in unapprovedOptionIds"),
        (build_ballot(names=["Dee Fox", "Eve Gray"]), "two names"),
        (build_ballot(names=["x" * 81]), "exceeds 80"),
        (build_ballot(names=["Dee\x00Fox"]), "control character"),
        (build_ballot(names=[" \u3000"]), "empty"),
    ],
)
def test_refuses_an_invalid_proposal(ballot, expected_message):
    with pytest.raises(BallotRuleError, match=expected_message):
        check_proposed_write_ins(ballot, set())


@pytest.mark.parametrize(
    ("name", "expected"),
    [(" ANN  LEE ", "ann lee"), ("Zoe\u0308", "zo\u00eb"), ("\uff21nn\u00a0Lee", "ann lee")],
)
def test_normalises_case_white_space_and_composition(name, expected):
    assert normalize_name(name) == expected
