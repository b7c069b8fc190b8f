"""Verification of a ballot's disjunctive Chaum-Pedersen proofs.

Branch j of a proof that (A, B) holds a value in 0..max has two equations:

    a_j + c_j A - z_j G = 0        b_j + c_j (B - jG) - z_j H = 0

All equations of a ballot are multiplied by random weights and added (Bellare, Garay and Rabin,
"Fast Batch Verification for Modular Exponentiation and Digital Signatures", 1998). That leaves
one multiplication for each of A, B, G and H, and a short one for each commitment.
"""

import secrets
from typing import NamedTuple

from tallyseal.protocol.ballot import (
    Ciphertext,
    EncryptedBallot,
    add_ciphertexts,
    compute_receipt_hash,
    decode_ciphertexts,
)
from tallyseal.protocol.configuration import Configuration, SealedConfiguration
from tallyseal.protocol.exceptions import EncodingError, ProofError
from tallyseal.protocol.group import (
    GROUP_ORDER,
    POINT_SIZE,
    SCALAR_SIZE,
    Point,
    add_points,
    decode_point,
    decode_points,
    decode_scalars,
    multiply_generator,
    multiply_point,
)
from tallyseal.protocol.hashing import compute_challenge, encode_u32

BRANCH_SIZE = 2 * POINT_SIZE + 2 * SCALAR_SIZE

# The eigenvalue λ of the secp256k1 endomorphism: λ³ = 1 (mod n).
_ENDOMORPHISM_EIGENVALUE = 0x5363AD4CC05C30E0A5261C028812645A122E22EA20816678DF02967C1B23BD72


class _Statement(NamedTuple):
    ciphertext: Ciphertext
    max_value: int

    @property
    def proof_size(self) -> int:
        return BRANCH_SIZE * (self.max_value + 1)


class _EquationBatch:
    """A weighted sum of verification equations, which is the identity if all of them hold."""

    def __init__(self, public_key: Point) -> None:
        self._public_key = public_key
        self._terms: list[Point] = []
        self._generator_coefficient = 0
        self._public_key_coefficient = 0

    def add_proof(
        self, ciphertext: Ciphertext, commitments: list[Point], scalars: list[int]
    ) -> None:
        pad_coefficient = data_coefficient = 0
        for value in range(len(commitments) // 2):
            pad_commitment, data_commitment = commitments[2 * value : 2 * value + 2]
            challenge, response = scalars[2 * value : 2 * value + 2]
            pad_weight, data_weight = _generate_weight(), _generate_weight()
            self._terms.append(multiply_point(pad_commitment, pad_weight))
            self._terms.append(multiply_point(data_commitment, data_weight))
            pad_coefficient += pad_weight * challenge
            data_coefficient += data_weight * challenge
            self._generator_coefficient -= pad_weight * response + data_weight * challenge * value
            self._public_key_coefficient -= data_weight * response
        self._terms.append(multiply_point(ciphertext.pad, pad_coefficient))
        self._terms.append(multiply_point(ciphertext.data, data_coefficient))

    def is_satisfied(self) -> bool:
        generator_term = multiply_generator(self._generator_coefficient)
        public_key_term = multiply_point(self._public_key, self._public_key_coefficient)
        return add_points([*self._terms, generator_term, public_key_term]) is None


def verify_ballot_proofs(sealed: SealedConfiguration, ballot: EncryptedBallot) -> str:
    """Verify every proof of a ballot that follows the ballot rules; return its receipt hash."""
    statements = _list_statements(sealed.configuration, ballot)
    proofs = bytes.fromhex(ballot.proofs)
    expected_size = sum(statement.proof_size for statement in statements)
    if len(proofs) != expected_size:
        raise EncodingError(f"proofs has {len(proofs)} bytes, expected {expected_size}")

    receipt_hash = compute_receipt_hash(sealed.config_seal, ballot.offices)
    batch = _EquationBatch(decode_point(bytes.fromhex(sealed.configuration.key.public_key)))
    offset = 0
    for proof_index, statement in enumerate(statements):
        proof = proofs[offset : offset + statement.proof_size]
        offset += statement.proof_size
        commitments_size = 2 * POINT_SIZE * (statement.max_value + 1)
        commitments: list[Point] = [*decode_points(proof[:commitments_size])]
        scalars = decode_scalars(proof[commitments_size:])
        challenge = compute_ballot_challenge(
            sealed.config_seal,
            receipt_hash,
            proof_index,
            statement.max_value,
            proof[:commitments_size],
        )
        if sum(scalars[::2]) % GROUP_ORDER != challenge:
            raise ProofError(f"the branch challenges of proof {proof_index} have the wrong sum")
        batch.add_proof(statement.ciphertext, commitments, scalars)
    if not batch.is_satisfied():
        raise ProofError("a verification equation of the ballot does not hold")
    return receipt_hash


def compute_ballot_challenge(
    config_seal: str, receipt_hash: str, proof_index: int, max_value: int, commitments: bytes
) -> int:
    return compute_challenge(
        "ballot-proof",
        bytes.fromhex(config_seal + receipt_hash),
        encode_u32(proof_index),
        encode_u32(max_value),
        commitments,
    )


def _list_statements(configuration: Configuration, ballot: EncryptedBallot) -> list[_Statement]:
    statements = []
    for office, entry in zip(configuration.offices, ballot.offices, strict=True):
        ciphertexts = decode_ciphertexts(entry)
        statements += [_Statement(ciphertext, 1) for ciphertext in ciphertexts]
        statements.append(_Statement(add_ciphertexts(ciphertexts), office.seats))
        if unapproved := ciphertexts[len(entry.approved_option_ids) :]:
            statements.append(_Statement(add_ciphertexts(unapproved), 1))
    return statements


def _generate_weight() -> int:
    """Return one of 2^128 equally likely scalars.

    libsecp256k1 splits a scalar into k1 + k2·λ and doubles once per bit of the longer half, so two
    64-bit halves multiply a third faster than a plain 128-bit integer.
    """
    high_half, low_half = divmod(secrets.randbits(128), 2**64)
    return (low_half + high_half * _ENDOMORPHISM_EIGENVALUE) % GROUP_ORDER
