"""No change to a ballot's JSON is accepted, and every refusal is one that the API expects."""

import pytest
from hypothesis import assume, given, settings
from hypothesis import strategies as st
from pydantic import ValidationError

from tallyseal.protocol.ballot import EncryptedBallot
from tallyseal.protocol.ballot_proofs import verify_ballot_proofs
from tallyseal.protocol.ballot_rules import check_ballot_rules
from tallyseal.protocol.exceptions import ProtocolError
from tests.protocol.encryption import OfficeChoice, encrypt_ballot, select_candidates
from tests.protocol.factories import build_motion, build_office, build_sealed_configuration

OFFICE = build_office(seats=2)
SEALED = build_sealed_configuration([OFFICE, build_motion()], allow_write_ins=True)
BALLOT = encrypt_ballot(SEALED, [select_candidates(OFFICE, "Ann Lee"), OfficeChoice(["yes"])])
BALLOT_JSON = BALLOT.model_dump_json()


def verify_ballot_json(text):
    ballot = EncryptedBallot.model_validate_json(text)
    check_ballot_rules(SEALED.configuration, ballot, approved_write_ins=set())
    verify_ballot_proofs(SEALED, ballot)
    return ballot


def is_same_ballot(text):
    """Whitespace, for example, changes the text and not the ballot."""
    try:
        return EncryptedBallot.model_validate_json(text) == BALLOT
    except ValidationError:
        return False


def test_unchanged_ballot_is_accepted():
    assert verify_ballot_json(BALLOT_JSON) == BALLOT


@settings(max_examples=300)
@given(
    offset=st.integers(0, BALLOT_JSON.index('"proofs"')),
    deleted_length=st.sampled_from([0, 1, 2, 66, 132]),
    inserted=st.text('0123456789abcdef",[]{}', max_size=2)
    | st.sampled_from(["00" * 33, "ff" * 33]),
)
def test_any_edit_of_the_offices_is_refused(offset, deleted_length, inserted):
    text = BALLOT_JSON[:offset] + inserted + BALLOT_JSON[offset + deleted_length :]
    assume(not is_same_ballot(text))

    with pytest.raises((ValidationError, ProtocolError)):
        verify_ballot_json(text)


@given(st.binary(min_size=33, max_size=33))
def test_any_bytes_in_place_of_a_point_are_refused(point):
    text = BALLOT_JSON.replace(BALLOT.offices[0].ciphertexts[:66], point.hex())

    with pytest.raises(ProtocolError):
        verify_ballot_json(text)
