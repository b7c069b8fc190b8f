"""Verification of a ballot's disjunctive Chaum-Pedersen proofs.

Branch j of a proof that (A, B) holds a value in 0..max has two equations:

    a_j + c_j A - z_j G = 0        b_j + c_j (B - jG) - z_j H = 0

All equations of a ballot are multiplied by random weights and added (Bellare, Garay and Rabin,
"Fast Batch Verification for Modular Exponentiation and Digital Signatures", 1998). That leaves
one multiplication for each of A, B, G and H, and a short one for each commitment. A proof about a
sum of ciphertexts adds to the coefficients of its summands, so it needs none for the sum.
"""

import secrets
import struct
from collections.abc import Sequence
from typing import NamedTuple

from tallyseal.protocol.ballot import (
    Ciphertext,
    EncryptedBallot,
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
    """The sum of the ballot's ciphertexts at `indexes` holds a value in 0..`max_value`."""

    indexes: Sequence[int]
    max_value: int

    @property
    def proof_size(self) -> int:
        return BRANCH_SIZE * (self.max_value + 1)


class _EquationBatch:
    """A weighted sum of verification equations, which is the identity if all of them hold."""

    def __init__(self, public_key: Point, ciphertexts: list[Ciphertext]) -> None:
        self._public_key = public_key
        self._ciphertexts = ciphertexts
        self._weighted_commitments: list[Point] = []
        self._pad_coefficients = [0] * len(ciphertexts)
        self._data_coefficients = [0] * len(ciphertexts)
        self._generator_coefficient = 0
        self._public_key_coefficient = 0

    def add_proof(
        self, statement: _Statement, commitments: Sequence[Point], scalars: list[int]
    ) -> None:
        weights = _generate_weights(len(commitments))
        self._weighted_commitments += map(multiply_point, commitments, weights)
        for value in range(statement.max_value + 1):
            pad_weight, data_weight = weights[2 * value : 2 * value + 2]
            challenge, response = scalars[2 * value : 2 * value + 2]
            for index in statement.indexes:
                self._pad_coefficients[index] += pad_weight * challenge
                self._data_coefficients[index] += data_weight * challenge
            self._generator_coefficient -= pad_weight * response + data_weight * challenge * value
            self._public_key_coefficient -= data_weight * response

    def is_satisfied(self) -> bool:
        pads, data_points = zip(*self._ciphertexts, strict=True)
        terms = [
            *self._weighted_commitments,
            *map(multiply_point, pads, self._pad_coefficients),
            *map(multiply_point, data_points, self._data_coefficients),
            multiply_generator(self._generator_coefficient),
            multiply_point(self._public_key, self._public_key_coefficient),
        ]
        return add_points(terms) is None


def verify_ballot_proofs(sealed: SealedConfiguration, ballot: EncryptedBallot) -> str:
    """Verify every proof of a ballot that follows the ballot rules; return its receipt hash."""
    ciphertexts = [item for office in ballot.offices for item in decode_ciphertexts(office)]
    statements = _list_statements(sealed.configuration, ballot)
    proofs = bytes.fromhex(ballot.proofs)
    expected_size = sum(statement.proof_size for statement in statements)
    if len(proofs) != expected_size:
        raise EncodingError(f"proofs has {len(proofs)} bytes, expected {expected_size}")

    receipt_hash = compute_receipt_hash(sealed.config_seal, ballot.offices)
    public_key = decode_point(bytes.fromhex(sealed.configuration.key.public_key))
    batch = _EquationBatch(public_key, ciphertexts)
    offset = 0
    for proof_index, statement in enumerate(statements):
        proof = proofs[offset : offset + statement.proof_size]
        offset += statement.proof_size
        commitments_size = 2 * POINT_SIZE * (statement.max_value + 1)
        commitments = decode_points(proof[:commitments_size])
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
        batch.add_proof(statement, commitments, scalars)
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
    offset = 0
    for office, entry in zip(configuration.offices, ballot.offices, strict=True):
        indexes = range(offset, offset + len(entry.option_ids))
        offset = indexes.stop
        statements += [_Statement([index], 1) for index in indexes]
        statements.append(_Statement(indexes, office.seats))
        if unapproved_indexes := indexes[len(entry.approved_option_ids) :]:
            statements.append(_Statement(unapproved_indexes, 1))
    return statements


def _generate_weights(count: int) -> list[int]:
    """Return `count` scalars, each one of 2^128 equally likely values.

    libsecp256k1 splits a scalar into k1 + k2·λ and doubles once per bit of the longer half, so two
    64-bit halves multiply a third faster than a plain 128-bit integer.
    """
    halves = struct.iter_unpack("QQ", secrets.token_bytes(16 * count))
    return [(low + high * _ENDOMORPHISM_EIGENVALUE) % GROUP_ORDER for low, high in halves]
