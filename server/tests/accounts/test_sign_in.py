import unicodedata
from datetime import timedelta

from fastapi.testclient import TestClient

from tallyseal.access.sessions import create_session_token
from tallyseal.accounts.passwords import hash_password
from tests.access.factories import create_account
from tests.accounts.factories import (
    EMAIL,
    build_token_headers,
    create_account_with_password,
    sign_in,
)


def test_password_is_stored_as_argon2id(session):
    assert create_account_with_password(session).password_hash.startswith("$argon2id$")


def test_wrong_password_and_unknown_address_get_the_same_reply(client, session):
    create_account_with_password(session)

    wrong_password = sign_in(client, password="wrong")
    unknown_address = sign_in(client, email="nobody@example.org")

    assert wrong_password.json()["code"] == "sign_in_failed"
    assert wrong_password.json() == unknown_address.json()


def test_composed_and_decomposed_passwords_are_equal(client, session):
    password = "Zoë's long password"
    create_account(session, email=EMAIL, password_hash=hash_password(password))

    assert sign_in(client, password=unicodedata.normalize("NFD", password)).is_success


def test_ten_failures_block_even_the_right_password(client, session):
    create_account_with_password(session)
    for _ in range(10):
        assert sign_in(client, password="wrong").status_code == 403

    response = sign_in(client)

    assert response.json()["code"] == "rate_limited"
    assert 0 < int(response.headers["Retry-After"]) <= 15 * 60


def test_failures_from_one_ip_do_not_lock_the_owner_out(app, client, session):
    create_account_with_password(session)
    for _ in range(11):
        sign_in(client, password="wrong")

    assert sign_in(TestClient(app, client=("192.0.2.1", 1))).is_success


def test_successful_sign_ins_do_not_consume_the_limit(client, session):
    create_account_with_password(session)

    assert all(sign_in(client).is_success for _ in range(12))


def test_expired_session_is_refused(client, session):
    token = create_session_token(create_account(session), lifetime=timedelta(seconds=-1))

    response = client.get("/account", headers=build_token_headers(token))

    assert (response.status_code, response.json()["code"]) == (401, "not_authenticated")
