"""The encrypted ballot and its receipt hash."""

from collections.abc import Sequence
from typing import Annotated, NamedTuple
from uuid import UUID

from pydantic import FailFast

from tallyseal.protocol.exceptions import EncodingError
from tallyseal.protocol.group import POINT_SIZE, Point, add_points, decode_points
from tallyseal.protocol.hashing import compute_hash, encode_string, encode_u32
from tallyseal.protocol.messages import Hex, OptionId, ProtocolMessage


class Ciphertext(NamedTuple):
    """The ElGamal pair (A, B) = (rG, mG + rH)."""

    pad: Point
    data: Point


class BallotOffice(ProtocolMessage):
    office_id: UUID
    approved_option_ids: Annotated[list[OptionId], FailFast()]
    unapproved_option_ids: Annotated[list[OptionId], FailFast()]
    ciphertexts: Hex

    @property
    def option_ids(self) -> list[str]:
        """The options in the order of `ciphertexts`."""
        return self.approved_option_ids + self.unapproved_option_ids


class ProposedWriteIn(ProtocolMessage):
    office_id: UUID
    name: str


class EncryptedBallot(ProtocolMessage):
    # Without FailFast, 2 MB of invalid items become gigabytes of validation errors.
    offices: Annotated[list[BallotOffice], FailFast()]
    proofs: Hex
    write_ins: Annotated[list[ProposedWriteIn], FailFast()]


def decode_ciphertexts(office: BallotOffice) -> list[Ciphertext]:
    data = bytes.fromhex(office.ciphertexts)
    if len(data) != 2 * POINT_SIZE * len(office.option_ids):
        raise EncodingError(f"office {office.office_id} must hold two points per option")
    points = decode_points(data)
    return [Ciphertext(pad, data) for pad, data in zip(points[::2], points[1::2], strict=True)]


def add_ciphertexts(ciphertexts: Sequence[Ciphertext]) -> Ciphertext:
    return Ciphertext(
        add_points(ciphertext.pad for ciphertext in ciphertexts),
        add_points(ciphertext.data for ciphertext in ciphertexts),
    )


def compute_receipt_hash(config_seal: str, offices: Sequence[BallotOffice]) -> str:
    fields = [bytes.fromhex(config_seal), encode_u32(len(offices))]
    for office in offices:
        fields += [
            encode_string(office.office_id),
            _encode_option_ids(office.approved_option_ids),
            _encode_option_ids(office.unapproved_option_ids),
            bytes.fromhex(office.ciphertexts),
        ]
    return compute_hash("receipt", *fields).hex()


def _encode_option_ids(option_ids: Sequence[str]) -> bytes:
    return encode_u32(len(option_ids)) + b"".join(map(encode_string, option_ids))
