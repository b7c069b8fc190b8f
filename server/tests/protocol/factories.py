"""Configurations and board keys for tests of the pure protocol."""

from dataclasses import dataclass
from datetime import UTC, datetime
from uuid import UUID, uuid4

from tallyseal.protocol.configuration import (
    Configuration,
    ElectionKey,
    KeyMember,
    SealedCandidate,
    SealedMotion,
    SealedOffice,
    seal_configuration,
)
from tallyseal.protocol.election_key import (
    build_board_key,
    build_server_key,
    compute_transcript_hash,
    derive_identifier,
)
from tallyseal.protocol.group import (
    GROUP_ORDER,
    encode_point,
    encode_scalar,
    generate_scalar,
    multiply_generator,
)
from tallyseal.protocol.hashing import compute_challenge, encode_string, hash_to_frost_scalar
from tallyseal.protocol.write_ins import compute_write_in_id

PRIVATE_KEY = 0x1D2C3B4A5F6E7D8C9BAA


def build_office(names=("Ann Lee", "Bo Chan", "Cy Diaz"), seats=1):
    office_id = uuid4()
    candidates = [
        SealedCandidate(
            id=uuid4(),
            name=name,
            statement="",
            photo_hash=None,
            write_in_id=compute_write_in_id(office_id, name),
        )
        for name in names
    ]
    return SealedOffice(
        id=office_id, title="Chair", seats=seats, candidates=candidates, motion=None
    )


def build_motion(numerator=1, denominator=2, comparison="more_than", base="yes_and_no"):
    motion = SealedMotion(
        text="Adopt the rules.",
        numerator=numerator,
        denominator=denominator,
        comparison=comparison,
        base=base,
    )
    return SealedOffice(id=uuid4(), title="Rules", seats=1, candidates=[], motion=motion)


def build_sealed_configuration(offices=None, **overrides):
    """Seal a configuration whose key, unless overridden, is PRIVATE_KEY."""
    election_id = overrides.get("election_id", uuid4())
    fields = {
        "election_id": election_id,
        "organisation_name": "Alder Wharf",
        "title": "Annual Election",
        "time_zone": "Europe/Paris",
        "opens_at": datetime(2027, 3, 1, tzinfo=UTC),
        "closes_at": datetime(2027, 3, 8, tzinfo=UTC),
        "allow_write_ins": False,
        "random_candidate_order": False,
        "quorum": None,
        "registration_fields": [],
        "offices": offices or [build_office()],
        "key": build_server_key(election_id, PRIVATE_KEY),
    }
    return seal_configuration(Configuration(**fields | overrides))


@dataclass
class Board:
    key: ElectionKey
    shares: dict[UUID, int]


def generate_board(election_id, account_ids, threshold, attempt=1):
    """Run the key generation for every member in one process."""
    polynomials = [[generate_scalar() for _ in range(threshold)] for _ in account_ids]
    identifiers = [derive_identifier(election_id, attempt, member) for member in account_ids]
    members = map(_build_package, account_ids, identifiers, polynomials)
    shares = {
        account_id: sum(
            coefficient * identifier**degree
            for polynomial in polynomials
            for degree, coefficient in enumerate(polynomial)
        )
        % GROUP_ORDER
        for account_id, identifier in zip(account_ids, identifiers, strict=True)
    }
    return Board(build_board_key(attempt, threshold, members), shares)


def prove_possession(election_id, key, account_id, share, context):
    nonce = generate_scalar()
    commitment = encode_point(multiply_generator(nonce))
    challenge = compute_challenge(
        "possession",
        bytes.fromhex(compute_transcript_hash(election_id, key)),
        encode_string(account_id),
        encode_string(context),
        encode_point(multiply_generator(share)),
        commitment,
    )
    return (commitment + encode_scalar(nonce + challenge * share)).hex()


def _build_package(account_id, identifier, polynomial):
    commitments = [multiply_generator(coefficient).format() for coefficient in polynomial]
    nonce = generate_scalar()
    nonce_commitment = multiply_generator(nonce).format()
    challenge = hash_to_frost_scalar(
        "dkg", encode_scalar(identifier) + commitments[0] + nonce_commitment
    )
    return KeyMember(
        account_id=account_id,
        commitments=[commitment.hex() for commitment in commitments],
        proof_of_knowledge=(
            nonce_commitment + encode_scalar(nonce + challenge * polynomial[0])
        ).hex(),
        transport_public_key=multiply_generator(generate_scalar()).format().hex(),
    )
