from tests.access.factories import build_auth_headers
from tests.accounts.factories import (
    EMAIL,
    PASSWORD,
    build_token_headers,
    create_account_with_password,
    read_mailed_token,
    sign_in,
    sign_up,
)
from tests.delivery.outbox import send_queued_mail

NEW_PASSWORD = "an altogether new one"


def request_reset_token(client, session):
    client.post("/password-resets", json={"email": EMAIL})
    return read_mailed_token(session, "reset-password")


def reset_password(client, token):
    return client.post("/password-resets/confirm", json={"token": token, "password": NEW_PASSWORD})


def change_password(client, headers, current_password=PASSWORD):
    body = {"currentPassword": current_password, "newPassword": NEW_PASSWORD}
    return client.put("/account/password", json=body, headers=headers)


def test_reset_replaces_the_password(client, session):
    create_account_with_password(session)

    reset_password(client, request_reset_token(client, session))

    assert sign_in(client).status_code == 403
    assert sign_in(client, password=NEW_PASSWORD).is_success


def test_reset_ends_existing_sessions(client, session):
    headers = build_auth_headers(create_account_with_password(session))

    reset_password(client, request_reset_token(client, session))

    assert client.get("/account", headers=headers).status_code == 401


def test_reset_link_works_once(client, session):
    create_account_with_password(session)
    token = request_reset_token(client, session)
    reset_password(client, token)

    assert reset_password(client, token).json()["code"] == "link_invalid"


def test_reset_discards_an_attackers_sign_up(client, session):
    sign_up(client)

    account = reset_password(client, request_reset_token(client, session)).json()["account"]

    assert account["organisation"] is None
    assert sign_in(client).json()["code"] == "sign_in_failed"


def test_unknown_address_gets_no_mail(client, session):
    client.post("/password-resets", json={"email": EMAIL})

    assert send_queued_mail(session) == []


def test_change_ends_other_sessions_and_starts_a_new_one(client, session):
    headers = build_auth_headers(create_account_with_password(session))

    new_token = change_password(client, headers).json()["token"]

    assert client.get("/account", headers=headers).status_code == 401
    assert client.get("/account", headers=build_token_headers(new_token)).is_success


def test_change_needs_the_current_password(client, session):
    headers = build_auth_headers(create_account_with_password(session))

    assert change_password(client, headers, "wrong").json()["code"] == "wrong_password"
    assert sign_in(client).is_success


def test_change_is_reported_by_mail(client, session):
    change_password(client, build_auth_headers(create_account_with_password(session)))

    assert [(mail.to, mail.subject) for mail in send_queued_mail(session)] == [
        (EMAIL, "Your Tallyseal password was changed")
    ]
