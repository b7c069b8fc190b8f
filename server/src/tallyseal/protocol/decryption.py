"""Threshold decryption of the totals, with Chaum-Pedersen proofs of each factor."""

import math
from collections.abc import Sequence
from typing import NamedTuple
from uuid import UUID

from tallyseal.protocol.ballot_rules import OptionKey
from tallyseal.protocol.configuration import Configuration
from tallyseal.protocol.discrete_log import DiscreteLogTable
from tallyseal.protocol.election_key import (
    compute_verification_key,
    derive_identifier,
    is_schnorr_response,
)
from tallyseal.protocol.exceptions import EncodingError, ProofError, ProtocolError
from tallyseal.protocol.group import (
    GROUP_ORDER,
    POINT_SIZE,
    Point,
    add_points,
    are_points_equal,
    decode_point,
    decode_points,
    decode_scalar,
    encode_point,
    encode_scalar,
    generate_scalar,
    multiply_generator,
    multiply_point,
)
from tallyseal.protocol.hashing import compute_challenge, encode_string, encode_u32
from tallyseal.protocol.messages import Hex, ProtocolMessage
from tallyseal.protocol.totals import EncryptedTally


class PartialDecryption(ProtocolMessage):
    account_id: UUID
    factors: list[Hex | None]


class _ProofContext(NamedTuple):
    config_seal: str
    encrypted_totals_hash: str
    account_id: UUID
    verification_key: Point

    def compute_challenge(self, total_index: int, pad: Point, proof_points: bytes) -> int:
        return compute_challenge(
            "decryption",
            bytes.fromhex(self.config_seal + self.encrypted_totals_hash),
            encode_string(self.account_id),
            encode_u32(total_index),
            encode_point(self.verification_key),
            encode_point(pad),
            proof_points,
        )


def create_partial_decryption(
    tally: EncryptedTally, account_id: UUID, share: int
) -> PartialDecryption:
    context = _ProofContext(
        tally.config_seal, tally.compute_hash(), account_id, multiply_generator(share)
    )
    factors = [
        _create_factor(context, total_index, total.ciphertext.pad, share)
        for total_index, total in enumerate(tally.totals)
    ]
    return PartialDecryption(account_id=account_id, factors=factors)


def verify_partial_decryption(
    configuration: Configuration, tally: EncryptedTally, partial: PartialDecryption
) -> None:
    if len(partial.factors) != len(tally.totals):
        raise EncodingError(f"found {len(partial.factors)} factors, expected {len(tally.totals)}")
    verification_key = compute_verification_key(
        configuration.election_id, configuration.key, partial.account_id
    )
    context = _ProofContext(
        tally.config_seal, tally.compute_hash(), partial.account_id, verification_key
    )
    for total_index, (total, factor) in enumerate(zip(tally.totals, partial.factors, strict=True)):
        pad = total.ciphertext.pad
        if (pad is None) != (factor is None):
            raise EncodingError(f"factor {total_index} must be null exactly if A is the identity")
        if factor is not None:
            _verify_factor(context, total_index, pad, bytes.fromhex(factor))


def decrypt_totals(
    configuration: Configuration, tally: EncryptedTally, partials: Sequence[PartialDecryption]
) -> dict[OptionKey, int]:
    """Combine `threshold` verified partial decryptions: votes·G = B - Σ λ_i D_i."""
    key = configuration.key
    identifiers = [
        derive_identifier(configuration.election_id, key.attempt, partial.account_id)
        for partial in partials
    ]
    if not len(set(identifiers)) == len(partials) == key.threshold:
        raise ProtocolError(f"decryption needs exactly {key.threshold} distinct members")
    coefficients = [_compute_lagrange_coefficient(own, identifiers) for own in identifiers]
    table = DiscreteLogTable(max_value=tally.ballot_count)
    votes = {}
    for total_index, total in enumerate(tally.totals):
        terms = [total.ciphertext.data]
        for partial, coefficient in zip(partials, coefficients, strict=True):
            if factor := partial.factors[total_index]:
                decrypted_pad = decode_point(bytes.fromhex(factor)[:POINT_SIZE])
                terms.append(multiply_point(decrypted_pad, -coefficient))
        votes[OptionKey(total.office_id, total.option_id)] = table.find_value(add_points(terms))
    return votes


def _create_factor(context: _ProofContext, total_index: int, pad: Point, share: int) -> str | None:
    if pad is None:
        return None
    nonce = generate_scalar()
    # The factor D = sA, the commitments a = uG and b = uA, and the response z = u + cs.
    points = [multiply_point(pad, share), multiply_generator(nonce), multiply_point(pad, nonce)]
    proof_points = b"".join(map(encode_point, points))
    challenge = context.compute_challenge(total_index, pad, proof_points)
    return (proof_points + encode_scalar(nonce + challenge * share)).hex()


def _verify_factor(context: _ProofContext, total_index: int, pad: Point, factor: bytes) -> None:
    proof_points = factor[: 3 * POINT_SIZE]
    response = decode_scalar(factor[3 * POINT_SIZE :])
    decrypted_pad, key_commitment, pad_commitment = decode_points(proof_points)
    challenge = context.compute_challenge(total_index, pad, proof_points)
    # zG = a + cY and zA = b + cD
    is_valid = is_schnorr_response(
        context.verification_key, key_commitment, challenge, response
    ) and are_points_equal(
        multiply_point(pad, response),
        add_points([pad_commitment, multiply_point(decrypted_pad, challenge)]),
    )
    if not is_valid:
        raise ProofError(f"the proof of factor {total_index} is invalid")


def _compute_lagrange_coefficient(identifier: int, identifiers: Sequence[int]) -> int:
    others = [other for other in identifiers if other != identifier]
    denominator = math.prod(other - identifier for other in others)
    return math.prod(others) * pow(denominator, -1, GROUP_ORDER) % GROUP_ORDER
