from dataclasses import replace
from itertools import combinations
from uuid import uuid4

import pytest

from tallyseal.protocol.ballot_rules import OptionKey
from tallyseal.protocol.decryption import (
    create_partial_decryption,
    decrypt_totals,
    verify_partial_decryption,
)
from tallyseal.protocol.exceptions import EncodingError, ProofError, ProtocolError
from tallyseal.protocol.totals import EncryptedTally, TotalsAccumulator
from tests.protocol.encryption import encrypt_ballot, select_candidates
from tests.protocol.factories import build_office, build_sealed_configuration, generate_board

OFFICE = build_office()
ELECTION_ID = uuid4()


def close_election(threshold=2, member_count=3, names=("Ann Lee", "Bo Chan", "Ann Lee")):
    board = generate_board(ELECTION_ID, [uuid4() for _ in range(member_count)], threshold)
    sealed = build_sealed_configuration([OFFICE], election_id=ELECTION_ID, key=board.key)
    ballots = {name: encrypt_ballot(sealed, [select_candidates(OFFICE, name)]) for name in {*names}}
    accumulator = TotalsAccumulator(sealed.configuration, set())
    for name in names:
        accumulator.add_ballot(ballots[name].offices)
    tally = EncryptedTally(sealed.config_seal, "0" * 64, len(names), accumulator.compute_totals())
    partials = [create_partial_decryption(tally, *member) for member in board.shares.items()]
    return sealed.configuration, tally, partials


def list_votes(configuration, tally, partials):
    for partial in partials:
        verify_partial_decryption(configuration, tally, partial)
    votes = decrypt_totals(configuration, tally, partials)
    return [votes[OptionKey(OFFICE.id, str(candidate.id))] for candidate in OFFICE.candidates]


@pytest.mark.parametrize(("threshold", "member_count"), [(2, 2), (2, 3), (3, 5), (8, 9)])
def test_every_subset_of_threshold_size_opens_the_totals(threshold, member_count):
    configuration, tally, partials = close_election(threshold, member_count)

    for subset in combinations(partials, threshold):
        assert list_votes(configuration, tally, subset) == [2, 1, 0]


def test_totals_of_zero_ballots_are_zero():
    configuration, tally, partials = close_election(names=[])

    assert list_votes(configuration, tally, partials[:2]) == [0, 0, 0]


def test_adds_more_ballots_than_the_accumulator_buffers():
    configuration, tally, partials = close_election(names=["Ann Lee"] * 200 + ["Cy Diaz"] * 101)

    assert list_votes(configuration, tally, partials[:2]) == [200, 0, 101]


@pytest.mark.parametrize("indexes", [[0], [0, 0]])
def test_one_member_cannot_open_the_totals(indexes):
    configuration, tally, partials = close_election()

    with pytest.raises(ProtocolError, match="2 distinct members"):
        decrypt_totals(configuration, tally, [partials[index] for index in indexes])


def test_refuses_a_partial_decryption_under_a_wrong_share():
    configuration, tally, partials = close_election()
    forged = create_partial_decryption(tally, partials[0].account_id, share=7)

    with pytest.raises(ProofError):
        verify_partial_decryption(configuration, tally, forged)


def test_refuses_a_partial_decryption_copied_from_another_member():
    configuration, tally, partials = close_election()
    copied = partials[0].model_copy(update={"account_id": partials[1].account_id})

    with pytest.raises(ProofError):
        verify_partial_decryption(configuration, tally, copied)


def test_refuses_a_partial_decryption_of_other_ballots():
    configuration, tally, partials = close_election()

    with pytest.raises(ProofError):
        verify_partial_decryption(configuration, replace(tally, ballots_hash="1" * 64), partials[0])


@pytest.mark.parametrize("last_factors", [[], [None], ["00"]])
def test_refuses_a_missing_or_truncated_factor(last_factors):
    configuration, tally, partials = close_election()
    partial = partials[0].model_copy(update={"factors": partials[0].factors[:-1] + last_factors})

    with pytest.raises(EncodingError):
        verify_partial_decryption(configuration, tally, partial)
