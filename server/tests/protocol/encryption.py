"""Ballot encryption for tests and benchmarks. In the product only the voter's device encrypts."""

from dataclasses import dataclass, field

from tallyseal.protocol.ballot import (
    BallotOffice,
    EncryptedBallot,
    ProposedWriteIn,
    compute_receipt_hash,
)
from tallyseal.protocol.ballot_proofs import compute_ballot_challenge
from tallyseal.protocol.group import (
    add_points,
    decode_point,
    encode_point,
    encode_scalar,
    generate_scalar,
    multiply_generator,
    multiply_point,
)
from tallyseal.protocol.write_ins import OTHER_OPTION_ID


@dataclass
class OfficeChoice:
    """One office's plaintext. An id that `selected_ids` repeats gets more than one vote."""

    selected_ids: list[str] = field(default_factory=list)
    approved_write_in_ids: list[str] = field(default_factory=list)
    unapproved_write_in_ids: list[str] = field(default_factory=list)
    proposed_name: str | None = None


def encrypt_ballot(sealed, choices=()):
    """Encrypt one OfficeChoice per office, in order. Offices without a choice are blank."""
    configuration = sealed.configuration
    public_key = decode_point(bytes.fromhex(configuration.key.public_key))
    choices = [*choices, *[OfficeChoice()] * (len(configuration.offices) - len(choices))]
    offices, witnesses, write_ins = [], [], []
    for office, choice in zip(configuration.offices, choices, strict=True):
        approved_ids = sorted([*office.listed_option_ids, *choice.approved_write_in_ids])
        other_ids = [OTHER_OPTION_ID] if configuration.accepts_write_ins(office) else []
        unapproved_ids = sorted(other_ids + choice.unapproved_write_in_ids)
        openings = [
            (generate_scalar(), choice.selected_ids.count(option_id))
            for option_id in approved_ids + unapproved_ids
        ]
        ciphertexts = b"".join(_encrypt_value(public_key, *opening) for opening in openings)
        offices.append(
            BallotOffice(
                office_id=office.id,
                approved_option_ids=approved_ids,
                unapproved_option_ids=unapproved_ids,
                ciphertexts=ciphertexts.hex(),
            )
        )
        witnesses += [(*opening, 1) for opening in openings]
        witnesses.append((*_add_openings(openings), office.seats))
        if unapproved_ids:
            witnesses.append((*_add_openings(openings[len(approved_ids) :]), 1))
        if choice.proposed_name is not None:
            write_ins.append(ProposedWriteIn(office_id=office.id, name=choice.proposed_name))

    receipt_hash = compute_receipt_hash(sealed.config_seal, offices)
    proofs = b"".join(
        _prove_range(public_key, (sealed.config_seal, receipt_hash, proof_index), *witness)
        for proof_index, witness in enumerate(witnesses)
    )
    return EncryptedBallot(offices=offices, proofs=proofs.hex(), write_ins=write_ins)


def select_candidates(office, *names):
    ids_by_name = {candidate.name: str(candidate.id) for candidate in office.candidates}
    return OfficeChoice([ids_by_name[name] for name in names])


def _add_openings(openings):
    return sum(nonce for nonce, _ in openings), sum(value for _, value in openings)


def _encrypt_value(public_key, nonce, value):
    data = add_points([multiply_generator(value), multiply_point(public_key, nonce)])
    return encode_point(multiply_generator(nonce)) + encode_point(data)


def _prove_range(public_key, context, nonce, value, max_value):
    """Follow the prover's steps. A value above `max_value` gives a proof that must be refused."""
    branches = range(max_value + 1)
    branch_nonces = [generate_scalar() for _ in branches]
    challenges = [generate_scalar() for _ in branches]
    commitments = b"".join(
        _encrypt_value(public_key, branch_nonces[branch], (branch - value) * challenges[branch])
        for branch in branches
    )
    challenge = compute_ballot_challenge(*context, max_value, commitments)
    challenges[min(value, max_value)] += challenge - sum(challenges)
    return commitments + b"".join(
        encode_scalar(challenges[branch])
        + encode_scalar(branch_nonces[branch] + challenges[branch] * nonce)
        for branch in branches
    )
