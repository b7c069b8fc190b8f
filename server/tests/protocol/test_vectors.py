"""The test vectors that the TypeScript implementation made and also passes."""

import json
from pathlib import Path
from uuid import UUID

import pytest
from pydantic import ValidationError

from tallyseal.protocol.ballot import EncryptedBallot
from tallyseal.protocol.ballot_proofs import verify_ballot_proofs
from tallyseal.protocol.ballot_rules import OptionKey, check_ballot_rules, check_proposed_write_ins
from tallyseal.protocol.configuration import (
    Configuration,
    KeyMember,
    parse_configuration,
    seal_configuration,
)
from tallyseal.protocol.decryption import decrypt_totals, verify_partial_decryption
from tallyseal.protocol.election_key import (
    build_board_key,
    compute_fingerprint,
    compute_transcript_hash,
    compute_verification_key,
    derive_identifier,
    verify_board_package,
    verify_possession_proof,
)
from tallyseal.protocol.exceptions import ProtocolError
from tallyseal.protocol.group import encode_point, encode_scalar
from tallyseal.protocol.outcome import build_tally
from tallyseal.protocol.record import BallotsPage, RecordClosing, RecordHeader
from tallyseal.protocol.seals import compute_ballots_hash, compute_results_hash, compute_roll_seal
from tallyseal.protocol.tally import RecordAmendment
from tallyseal.protocol.totals import EncryptedTally, TotalsAccumulator
from tallyseal.protocol.write_ins import compute_write_in_id, normalize_name

VECTORS_DIRECTORY = Path(__file__).parents[3] / "packages" / "protocol" / "test-vectors"


def load_vectors(name):
    return json.loads((VECTORS_DIRECTORY / f"{name}.json").read_bytes())


def parametrize_vectors(vectors):
    return pytest.mark.parametrize("vector", vectors, ids=[vector["title"] for vector in vectors])


def get_option_key(item):
    return OptionKey(UUID(item["officeId"]), item["optionId"])


def is_accepted(check, *arguments):
    try:
        check(*arguments)
    except ProtocolError:
        return False
    return True


BALLOTS = load_vectors("ballots")
BOARD = load_vectors("board")
BOARD_ELECTION_ID = UUID(BOARD["transcript"]["electionId"])
BOARD_KEY = build_board_key(
    BOARD["transcript"]["attempt"],
    BOARD["transcript"]["threshold"],
    map(KeyMember.model_validate, BOARD["transcript"]["members"]),
)


@parametrize_vectors(load_vectors("write-ins"))
def test_write_in_id(vector):
    assert normalize_name(vector["name"]) == vector["normalizedName"]
    assert compute_write_in_id(UUID(vector["officeId"]), vector["name"]) == vector["optionId"]


@parametrize_vectors(load_vectors("configurations"))
def test_configuration_seal(vector):
    sealed = seal_configuration(Configuration.model_validate(vector["configuration"]))

    assert sealed.configuration_json == vector["configurationJson"]
    assert sealed.config_seal == vector["configSeal"]


@parametrize_vectors(BALLOTS["cases"])
def test_ballot_is_accepted_only_if_valid(vector):
    sealed = parse_configuration(BALLOTS["configurationJson"])
    approved = set(map(get_option_key, BALLOTS["approvedWriteIns"]))
    pending = set(map(get_option_key, BALLOTS["pendingWriteIns"]))

    try:
        ballot = EncryptedBallot.model_validate(vector["ballot"])
        check_ballot_rules(sealed.configuration, ballot, approved)
        check_proposed_write_ins(ballot, approved | pending)
        receipt_hash = verify_ballot_proofs(sealed, ballot)
    except (ProtocolError, ValidationError):
        receipt_hash = None

    assert receipt_hash == (vector["receiptHash"] if vector["expected"] == "valid" else None)


def test_board_key_and_fingerprint():
    assert BOARD_KEY.public_key == BOARD["publicKey"]
    assert compute_transcript_hash(BOARD_ELECTION_ID, BOARD_KEY) == BOARD["transcriptHash"]
    assert compute_fingerprint(BOARD_ELECTION_ID, BOARD_KEY) == BOARD["fingerprint"]


@pytest.mark.parametrize("member", BOARD["members"])
def test_board_member_identifier_and_verification_key(member):
    account_id = UUID(member["accountId"])

    identifier = derive_identifier(BOARD_ELECTION_ID, BOARD_KEY.attempt, account_id)
    verification_key = compute_verification_key(BOARD_ELECTION_ID, BOARD_KEY, account_id)

    assert encode_scalar(identifier).hex() == member["identifier"]
    assert encode_point(verification_key).hex() == member["verificationKey"]


@parametrize_vectors(BOARD["packages"])
def test_board_package(vector):
    member = KeyMember.model_validate(vector["boardPackage"])
    arguments = (BOARD_ELECTION_ID, BOARD_KEY.attempt, BOARD_KEY.threshold, member)

    assert is_accepted(verify_board_package, *arguments) is vector["isValid"]


@parametrize_vectors(BOARD["possessionProofs"])
def test_possession_proof(vector):
    arguments = (BOARD_KEY, UUID(vector["accountId"]), vector["context"], vector["proof"])

    assert is_accepted(verify_possession_proof, BOARD_ELECTION_ID, *arguments) is vector["isValid"]


@parametrize_vectors(load_vectors("tallies"))
def test_canonical_tally(vector):
    tally = build_tally(
        Configuration.model_validate(vector["configuration"]),
        RecordClosing.model_validate(vector["closing"]),
        [RecordAmendment.model_validate(amendment) for amendment in vector["amendments"]],
        {get_option_key(total): total["votes"] for total in vector["totals"]},
    )

    assert tally.to_canonical_json() == vector["tallyJson"]


@pytest.mark.parametrize("name", ["server-key", "board", "no-ballots"])
def test_recount_of_a_finished_record_gives_its_results_hash(name):
    lines = (VECTORS_DIRECTORY / "records" / f"{name}.ndjson").read_bytes().splitlines()
    header = RecordHeader.model_validate_json(lines[0])
    pages = [json.loads(line) for line in lines[1:]]
    roll = [value for page in pages for value in page.get("credentialHashes", [])]
    ballot_pages = [BallotsPage.model_validate(page) for page in pages if "ballots" in page]
    ballots = [ballot for page in ballot_pages for ballot in page.ballots]
    configuration = parse_configuration(header.configuration_json).configuration

    approved = {OptionKey(item.office_id, item.option_id) for item in header.closing.write_ins}
    accumulator = TotalsAccumulator(configuration, approved)
    for ballot in ballots:
        accumulator.add_ballot(ballot.offices)
    ballots_hash = compute_ballots_hash(ballot.receipt_hash for ballot in ballots)
    totals = EncryptedTally(
        header.config_seal, ballots_hash, len(ballots), accumulator.compute_totals()
    )
    for partial in header.result.partial_decryptions:
        verify_partial_decryption(configuration, totals, partial)
    votes = decrypt_totals(configuration, totals, header.result.partial_decryptions)
    tally = build_tally(configuration, header.closing, header.amendments, votes)

    results_hash = compute_results_hash(
        tally.to_canonical_json(), header.config_seal, compute_roll_seal(roll)
    )
    assert results_hash == header.result.results_hash
