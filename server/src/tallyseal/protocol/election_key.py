"""The public side of the election key, whether a board or the server holds it.

A board runs the Pedersen key generation of FROST (Komlo and Goldberg, 2020, figure 1).
"""

from collections.abc import Iterable
from uuid import UUID

from tallyseal.protocol.configuration import ElectionKey, KeyMember
from tallyseal.protocol.exceptions import (
    CommitmentCountError,
    EncodingError,
    ProofError,
    ProtocolError,
)
from tallyseal.protocol.group import (
    COMPRESSED_POINT_SIZE,
    POINT_SIZE,
    Point,
    add_points,
    are_points_equal,
    decode_compressed_point,
    decode_point,
    decode_scalar,
    encode_point,
    encode_scalar,
    multiply_generator,
    multiply_point,
)
from tallyseal.protocol.hashing import (
    TAG_PREFIX,
    compute_challenge,
    compute_hash,
    encode_string,
    encode_u32,
    hash_to_frost_scalar,
)

FINGERPRINT_SIZE = 20
SUB_SHARE_SIZE = 72


def build_server_key(election_id: UUID, private_key: int) -> ElectionKey:
    """Describe a key that the server holds, in the form of a 1-of-1 board."""
    public_key = encode_point(multiply_generator(private_key))
    member = KeyMember(
        account_id=election_id,
        commitments=[decode_point(public_key).format(compressed=True).hex()],
        proof_of_knowledge=None,
        transport_public_key=None,
    )
    return ElectionKey(
        holder="server", public_key=public_key.hex(), attempt=1, threshold=1, members=[member]
    )


def build_board_key(attempt: int, threshold: int, members: Iterable[KeyMember]) -> ElectionKey:
    """Derive the key from every member's package, each accepted by `verify_board_package`."""
    sorted_members = sorted(members, key=lambda member: member.account_id)
    public_key = _add_commitments(sorted_members, degree=0)
    if public_key is None:
        raise EncodingError("the commitments add up to the identity")
    return ElectionKey(
        holder="board",
        public_key=encode_point(public_key).hex(),
        attempt=attempt,
        threshold=threshold,
        members=sorted_members,
    )


def derive_identifier(election_id: UUID, attempt: int, account_id: UUID) -> int:
    label = f"{TAG_PREFIX}board/{election_id}/{attempt}/{account_id}"
    return hash_to_frost_scalar("id", label.encode())


def verify_board_package(
    election_id: UUID, attempt: int, threshold: int, member: KeyMember
) -> None:
    """Check a step 1 package. One made for another election or attempt raises ProofError."""
    if len(member.commitments) != threshold:
        raise CommitmentCountError(
            f"the package has {len(member.commitments)} commitments, expected {threshold}"
        )
    commitments = [decode_compressed_point(bytes.fromhex(value)) for value in member.commitments]
    decode_compressed_point(bytes.fromhex(member.transport_public_key or ""))
    proof = bytes.fromhex(member.proof_of_knowledge or "")
    nonce_commitment = decode_compressed_point(proof[:COMPRESSED_POINT_SIZE])
    response = decode_scalar(proof[COMPRESSED_POINT_SIZE:])
    identifier = derive_identifier(election_id, attempt, member.account_id)
    challenge = hash_to_frost_scalar(
        "dkg", encode_scalar(identifier) + commitments[0].format() + nonce_commitment.format()
    )
    if not is_schnorr_response(commitments[0], nonce_commitment, challenge, response):
        raise ProofError(f"the proof of knowledge of account {member.account_id} is invalid")


def compute_transcript_hash(election_id: UUID, key: ElectionKey) -> str:
    fields = [
        encode_string(election_id),
        encode_u32(key.attempt),
        encode_u32(key.threshold),
        encode_u32(len(key.members)),
    ]
    for member in key.members:
        parts = [*member.commitments, member.proof_of_knowledge, member.transport_public_key]
        fields += [encode_string(member.account_id), *(bytes.fromhex(part or "") for part in parts)]
    return compute_hash("board", *fields).hex()


def compute_fingerprint(election_id: UUID, key: ElectionKey) -> str:
    return compute_transcript_hash(election_id, key)[: 2 * FINGERPRINT_SIZE]


def compute_verification_key(election_id: UUID, key: ElectionKey, account_id: UUID) -> Point:
    """Return Y_i = Σ x_i^t C_t, which is the member's share times G."""
    if all(member.account_id != account_id for member in key.members):
        raise ProtocolError(f"account {account_id} holds no share of the key")
    identifier = derive_identifier(election_id, key.attempt, account_id)
    return add_points(
        multiply_point(_add_commitments(key.members, degree), identifier**degree)
        for degree in range(key.threshold)
    )


def verify_possession_proof(
    election_id: UUID, key: ElectionKey, account_id: UUID, context: str, proof_hex: str
) -> None:
    """Check that a member holds their share. `context` is `confirm` or `check:<nonce>`."""
    proof = bytes.fromhex(proof_hex)
    nonce_commitment = decode_point(proof[:POINT_SIZE])
    response = decode_scalar(proof[POINT_SIZE:])
    verification_key = compute_verification_key(election_id, key, account_id)
    challenge = compute_challenge(
        "possession",
        bytes.fromhex(compute_transcript_hash(election_id, key)),
        encode_string(account_id),
        encode_string(context),
        encode_point(verification_key),
        proof[:POINT_SIZE],
    )
    if not is_schnorr_response(verification_key, nonce_commitment, challenge, response):
        raise ProofError(f"the possession proof of account {account_id} is invalid")


def is_schnorr_response(
    public_key: Point, commitment: Point, challenge: int, response: int
) -> bool:
    """Test zG = R + cY."""
    expected = add_points([commitment, multiply_point(public_key, challenge)])
    return are_points_equal(multiply_generator(response), expected)


def _add_commitments(members: Iterable[KeyMember], degree: int) -> Point:
    return add_points(
        decode_compressed_point(bytes.fromhex(member.commitments[degree])) for member in members
    )
