import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from tallyseal.protocol.ballot import compute_receipt_hash
from tallyseal.protocol.ballot_proofs import BRANCH_SIZE, verify_ballot_proofs
from tallyseal.protocol.exceptions import EncodingError, ProofError, ProtocolError
from tallyseal.protocol.group import encode_scalar
from tests.protocol.encryption import OfficeChoice, encrypt_ballot, select_candidates
from tests.protocol.factories import build_office, build_sealed_configuration

OFFICE = build_office(seats=2)
SEALED = build_sealed_configuration([OFFICE], allow_write_ins=True)
BALLOT = encrypt_ballot(SEALED, [select_candidates(OFFICE, "Ann Lee")])


def replace_proofs(proofs):
    return BALLOT.model_copy(update={"proofs": proofs.hex()})


@pytest.mark.parametrize("names", [[], ["Ann Lee"], ["Ann Lee", "Cy Diaz"]])
def test_accepts_up_to_as_many_selections_as_seats(names):
    ballot = encrypt_ballot(SEALED, [select_candidates(OFFICE, *names)])

    receipt_hash = verify_ballot_proofs(SEALED, ballot)

    assert receipt_hash == compute_receipt_hash(SEALED.config_seal, ballot.offices)


@pytest.mark.parametrize(
    "choice",
    [
        pytest.param(select_candidates(OFFICE, "Ann Lee", "Ann Lee"), id="two votes for one"),
        pytest.param(select_candidates(OFFICE, "Ann Lee", "Bo Chan", "Cy Diaz"), id="over seats"),
        pytest.param(
            OfficeChoice(["other", "a" * 64], unapproved_write_in_ids=["a" * 64]),
            id="two write-ins",
        ),
    ],
)
def test_refuses_a_ballot_with_too_many_votes(choice):
    with pytest.raises(ProofError):
        verify_ballot_proofs(SEALED, encrypt_ballot(SEALED, [choice]))


def test_refuses_a_ballot_made_for_another_configuration():
    other = build_sealed_configuration([OFFICE], allow_write_ins=True)

    with pytest.raises(ProofError):
        verify_ballot_proofs(other, BALLOT)


def test_refuses_responses_whose_errors_cancel_without_weights():
    proofs = bytearray.fromhex(BALLOT.proofs)
    for offset, error in [(2 * BRANCH_SIZE - 96, 1), (2 * BRANCH_SIZE - 32, -1)]:
        response = int.from_bytes(proofs[offset : offset + 32])
        proofs[offset : offset + 32] = encode_scalar(response + error)

    with pytest.raises(ProofError, match="verification equation"):
        verify_ballot_proofs(SEALED, replace_proofs(proofs))


@pytest.mark.parametrize(
    "proofs", [BALLOT.proofs[:-2], BALLOT.proofs + "00", ""], ids=["short", "long", "empty"]
)
def test_refuses_proofs_of_the_wrong_length(proofs):
    with pytest.raises(EncodingError):
        verify_ballot_proofs(SEALED, replace_proofs(bytes.fromhex(proofs)))


@settings(derandomize=True, max_examples=100, deadline=None, database=None)
@given(bit_index=st.integers(0, 4 * len(BALLOT.proofs) - 1))
def test_refuses_proofs_with_any_flipped_bit(bit_index):
    proofs = bytearray.fromhex(BALLOT.proofs)
    proofs[bit_index // 8] ^= 1 << bit_index % 8

    with pytest.raises(ProtocolError):
        verify_ballot_proofs(SEALED, replace_proofs(proofs))
