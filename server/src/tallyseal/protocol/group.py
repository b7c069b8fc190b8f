"""The secp256k1 group on coincurve, which cannot represent the identity: here it is None."""

import secrets
from collections.abc import Iterable
from typing import TypeAlias

from coincurve import PublicKey
from coincurve.utils import GROUP_ORDER_INT

from tallyseal.protocol.exceptions import EncodingError

Point: TypeAlias = PublicKey | None

GROUP_ORDER: int = GROUP_ORDER_INT
POINT_SIZE = 65
COMPRESSED_POINT_SIZE = 33
SCALAR_SIZE = 32
IDENTITY_ENCODING = bytes(POINT_SIZE)


def decode_point(data: bytes) -> PublicKey:
    """Decode an uncompressed SEC1 point. The identity is refused."""
    # libsecp256k1 also parses the hybrid prefixes 06 and 07.
    if len(data) != POINT_SIZE or data[0] != 0x04:
        raise EncodingError(f"a point must be {POINT_SIZE} bytes with the prefix 04")
    return _parse_point(data)


def decode_compressed_point(data: bytes) -> PublicKey:
    if len(data) != COMPRESSED_POINT_SIZE:
        raise EncodingError(f"a compressed point must be {COMPRESSED_POINT_SIZE} bytes")
    return _parse_point(data)


def _parse_point(data: bytes) -> PublicKey:
    try:
        return PublicKey(data)
    except ValueError as error:
        raise EncodingError("the point is not on the curve") from error


def decode_points(data: bytes) -> list[PublicKey]:
    return [
        decode_point(data[start : start + POINT_SIZE]) for start in range(0, len(data), POINT_SIZE)
    ]


def encode_point(point: Point) -> bytes:
    return IDENTITY_ENCODING if point is None else point.format(compressed=False)


def decode_scalar(data: bytes) -> int:
    scalar = int.from_bytes(data)
    if len(data) != SCALAR_SIZE or not 0 < scalar < GROUP_ORDER:
        raise EncodingError(f"a scalar must be {SCALAR_SIZE} bytes, from 1 to the group order - 1")
    return scalar


def decode_scalars(data: bytes) -> list[int]:
    return [
        decode_scalar(data[start : start + SCALAR_SIZE])
        for start in range(0, len(data), SCALAR_SIZE)
    ]


def encode_scalar(scalar: int) -> bytes:
    return (scalar % GROUP_ORDER).to_bytes(SCALAR_SIZE)


def generate_scalar() -> int:
    """Return a uniformly random non-zero scalar."""
    return 1 + secrets.randbelow(GROUP_ORDER - 1)


def add_points(points: Iterable[Point]) -> Point:
    terms = [point for point in points if point is not None]
    # libsecp256k1 aborts the process on an empty list.
    if not terms:
        return None
    try:
        return PublicKey.combine_keys(terms)
    except ValueError:
        # combine_keys fails only if the sum is the identity.
        return None


def multiply_point(point: Point, scalar: int) -> Point:
    if point is None or scalar % GROUP_ORDER == 0:
        return None
    return point.multiply(encode_scalar(scalar))


def multiply_generator(scalar: int) -> Point:
    if scalar % GROUP_ORDER == 0:
        return None
    return PublicKey.from_valid_secret(encode_scalar(scalar))


def are_points_equal(left: Point, right: Point) -> bool:
    return encode_point(left) == encode_point(right)
