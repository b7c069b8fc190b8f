"""Domain-separated hashes, and the encodings of their fields."""

from hashlib import sha256
from uuid import UUID

from tallyseal.protocol.group import GROUP_ORDER

TAG_PREFIX = "tallyseal/v1/"
FROST_CONTEXT = b"FROST-secp256k1-SHA256-v1"


def encode_u32(value: int) -> bytes:
    return value.to_bytes(4)


def encode_string(value: str | UUID) -> bytes:
    data = str(value).encode()
    return encode_u32(len(data)) + data


def compute_hash(tag: str, *fields: bytes) -> bytes:
    return sha256(encode_string(TAG_PREFIX + tag) + b"".join(fields)).digest()


def compute_challenge(tag: str, *fields: bytes) -> int:
    return int.from_bytes(compute_hash(tag, *fields)) % GROUP_ORDER


def hash_to_frost_scalar(suffix: str, message: bytes) -> int:
    """Reduce 48 bytes of expand_message_xmd with SHA-256 (RFC 9380, section 5.3.1)."""
    output_size = 48
    domain = FROST_CONTEXT + suffix.encode()
    domain += len(domain).to_bytes(1)
    padding = bytes(sha256().block_size)
    seed = sha256(padding + message + output_size.to_bytes(2) + b"\x00" + domain).digest()
    first_block = sha256(seed + b"\x01" + domain).digest()
    chained = bytes(left ^ right for left, right in zip(seed, first_block, strict=True))
    second_block = sha256(chained + b"\x02" + domain).digest()
    return int.from_bytes((first_block + second_block)[:output_size]) % GROUP_ORDER
