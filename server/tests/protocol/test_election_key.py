from uuid import uuid4

import pytest

from tallyseal.protocol.election_key import (
    build_board_key,
    compute_fingerprint,
    compute_verification_key,
    verify_board_package,
    verify_possession_proof,
)
from tallyseal.protocol.exceptions import CommitmentCountError, EncodingError, ProofError
from tallyseal.protocol.group import multiply_generator
from tests.protocol.factories import generate_board, prove_possession

ELECTION_ID = uuid4()
BOARD = generate_board(ELECTION_ID, [uuid4() for _ in range(3)], threshold=2)
MEMBER = BOARD.key.members[0]
SHARE = BOARD.shares[MEMBER.account_id]


def test_verification_key_is_the_share_times_the_generator():
    verification_key = compute_verification_key(ELECTION_ID, BOARD.key, MEMBER.account_id)

    assert verification_key == multiply_generator(SHARE)


@pytest.mark.parametrize(
    ("election_id", "attempt"), [(uuid4(), 1), (ELECTION_ID, 2)], ids=["election", "attempt"]
)
def test_package_is_valid_only_for_its_election_and_attempt(election_id, attempt):
    verify_board_package(ELECTION_ID, 1, 2, MEMBER)

    with pytest.raises(ProofError):
        verify_board_package(election_id, attempt, 2, MEMBER)


def test_refuses_a_package_with_the_wrong_number_of_commitments():
    with pytest.raises(CommitmentCountError):
        verify_board_package(ELECTION_ID, 1, 3, MEMBER)


def test_refuses_a_package_without_a_transport_key():
    member = MEMBER.model_copy(update={"transport_public_key": None})

    with pytest.raises(EncodingError):
        verify_board_package(ELECTION_ID, 1, 2, member)


def test_fingerprint_covers_the_transport_keys():
    substitute = MEMBER.model_copy(update={"transport_public_key": MEMBER.commitments[0]})
    key = build_board_key(1, 2, [substitute, *BOARD.key.members[1:]])

    assert compute_fingerprint(ELECTION_ID, key) != compute_fingerprint(ELECTION_ID, BOARD.key)


def test_possession_proof_is_valid_only_in_its_context():
    proof = prove_possession(ELECTION_ID, BOARD.key, MEMBER.account_id, SHARE, "confirm")
    verify_possession_proof(ELECTION_ID, BOARD.key, MEMBER.account_id, "confirm", proof)

    with pytest.raises(ProofError):
        verify_possession_proof(ELECTION_ID, BOARD.key, MEMBER.account_id, "check:1", proof)


def test_refuses_a_possession_proof_under_a_wrong_share():
    proof = prove_possession(ELECTION_ID, BOARD.key, MEMBER.account_id, SHARE + 1, "confirm")

    with pytest.raises(ProofError):
        verify_possession_proof(ELECTION_ID, BOARD.key, MEMBER.account_id, "confirm", proof)
