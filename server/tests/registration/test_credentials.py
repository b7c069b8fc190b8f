import re

import pytest
from pydantic import SecretStr

from tallyseal.registration.credentials import generate_credential, hash_credential
from tallyseal.registration.models import Registrant
from tests.elections.factories import create_election
from tests.registration.factories import create_voter


def test_credential_is_twelve_crockford_symbols_in_three_groups():
    assert re.fullmatch(r"([0-9A-HJKMNP-TV-Z]{4}-){2}[0-9A-HJKMNP-TV-Z]{4}", generate_credential())


@pytest.mark.parametrize("typed", ["7kq0-4xd1-r2t1", " 7KQO 4XDI R2TL ", "7KQ0\u20134XD1R2T1"])
def test_hash_ignores_case_separators_and_confusable_symbols(typed):
    assert hash_credential(typed) == hash_credential("7KQ0-4XD1-R2T1")


def test_hash_depends_on_the_server_secret(settings, monkeypatch):
    original_hash = hash_credential("7KQ0-4XD1-R2T1")

    monkeypatch.setattr(settings, "credential_secret", SecretStr("another secret"))

    assert hash_credential("7KQ0-4XD1-R2T1") != original_hash


def test_credential_alone_identifies_the_voter(session):
    create_voter(session, create_election(session))
    voter, code = create_voter(session, create_election(session))

    assert session.query(Registrant).filter_by(credential_hash=hash_credential(code)).one() == voter
