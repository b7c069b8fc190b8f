from datetime import timedelta

import pytest
from sqlalchemy import func, select, update

from tallyseal.access.models import Account, Organisation
from tallyseal.access.sessions import create_session_token
from tallyseal.accounts.mailed_links import MailedLink
from tallyseal.accounts.models import SignUp
from tallyseal.accounts.tasks import purge_sign_ups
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

ATTACKER_PASSWORD = "an attacker's password"


def verify_email(client, token, **proof):
    return client.post("/sign-ups/verify", json={"token": token, **proof})


def claim_session(client, sign_up_token):
    return client.post("/sign-ups/claim", json={"signUpToken": sign_up_token}).json()["session"]


def test_verifying_on_the_same_device_signs_in_to_a_new_organisation(client, session):
    pending = sign_up(client).json()

    token = verify_email(client, read_mailed_token(session, "verify-email"), **pending).json()[
        "token"
    ]

    account = client.get("/account", headers=build_token_headers(token)).json()
    assert (account["name"], account["role"]) == ("Ann Lee", "organiser")
    assert account["organisation"]["name"] == "Choir"


def test_no_organisation_exists_before_verification(client, session):
    sign_up(client)

    assert session.scalar(select(func.count(Organisation.id))) == 0


def test_sign_in_is_refused_before_verification(client):
    sign_up(client)

    assert sign_in(client).json()["code"] == "email_not_verified"


def test_waiting_device_gets_its_session_once_after_verification_elsewhere(client, session):
    sign_up_token = sign_up(client).json()["signUpToken"]
    assert claim_session(client, sign_up_token) is None

    verify_email(client, read_mailed_token(session, "verify-email"), password=PASSWORD)

    assert claim_session(client, sign_up_token)["account"]["email"] == EMAIL
    assert claim_session(client, sign_up_token) is None


def test_case_and_spaces_in_an_address_name_one_account(client, session):
    pending = sign_up(client, email=" Ann@Example.org ").json()
    verify_email(client, read_mailed_token(session, "verify-email"), **pending)

    assert sign_in(client, email="ANN@example.ORG ").json()["account"]["email"] == EMAIL


def test_opening_the_mailed_link_changes_nothing(client, session):
    pending = sign_up(client).json()
    token = read_mailed_token(session, "verify-email")

    for method in ("HEAD", "GET"):
        assert client.request(method, f"/sign-ups/verify?token={token}").status_code == 405

    assert verify_email(client, token, **pending).status_code == 200


def test_link_alone_does_not_activate_an_attackers_sign_up(client, session):
    sign_up(client, password=ATTACKER_PASSWORD)

    response = verify_email(client, read_mailed_token(session, "verify-email"))

    assert response.json()["code"] == "wrong_password"
    assert sign_in(client, password=ATTACKER_PASSWORD).status_code == 403


def test_attacker_who_signed_up_first_gets_no_access(client, session):
    attacker_token = sign_up(client, password=ATTACKER_PASSWORD).json()["signUpToken"]
    attacker_link_token = read_mailed_token(session, "verify-email")
    sign_up(client)

    assert verify_email(client, attacker_link_token, password=PASSWORD).status_code == 200

    assert claim_session(client, attacker_token) is None
    assert sign_in(client, password=ATTACKER_PASSWORD).json()["code"] == "sign_in_failed"


def test_attacker_who_signs_up_last_is_not_activated_by_the_owners_link(client, session):
    pending = sign_up(client).json()
    sign_up(client, password=ATTACKER_PASSWORD)

    response = verify_email(client, read_mailed_token(session, "verify-email"), **pending)

    assert response.json()["code"] == "wrong_password"


def test_replies_are_the_same_for_a_taken_and_a_free_address(client, session):
    create_account_with_password(session, email="taken@example.org")

    def collect_replies(email):
        response = sign_up(client, email=email, password=ATTACKER_PASSWORD)
        sign_up_token = response.json()["signUpToken"]
        return [
            (response.status_code, len(sign_up_token)),
            claim_session(client, sign_up_token),
            sign_in(client, email, ATTACKER_PASSWORD).json(),
            sign_in(client, email, "some other password").json(),
            client.post("/sign-ups/resend", json={"email": email}).status_code,
            client.post("/password-resets", json={"email": email}).status_code,
        ]

    assert collect_replies("taken@example.org") == collect_replies("free@example.org")


def test_sign_up_with_a_taken_address_only_tells_its_owner(client, session):
    create_account_with_password(session, name="Olive Hart")

    sign_up(client, name="Mallory", password=ATTACKER_PASSWORD)

    [mail] = send_queued_mail(session)
    assert mail.subject == "You already have a Tallyseal account"
    assert sign_in(client).json()["account"]["name"] == "Olive Hart"


def test_used_link_cannot_apply_a_later_sign_up(client, session):
    pending = sign_up(client).json()
    token = read_mailed_token(session, "verify-email")
    verify_email(client, token, **pending)
    sign_up(client, password=ATTACKER_PASSWORD)

    response = verify_email(client, token, password=ATTACKER_PASSWORD)

    assert response.json()["code"] == "email_already_verified"


def test_verification_mail_carries_no_text_of_the_sender(client, session):
    sign_up(client, name="Buy pills", organisationName="Buy pills")

    [mail] = send_queued_mail(session)
    assert "pills" not in mail.text


@pytest.mark.parametrize(
    "create_token",
    [
        lambda account: "not a token",
        lambda account: MailedLink("verify-email", lifetime_hours=-1).create_token(account),
        create_session_token,
    ],
    ids=["malformed", "expired", "other purpose"],
)
def test_invalid_link_is_refused(client, session, create_token):
    pending = sign_up(client).json()

    response = verify_email(client, create_token(session.scalar(select(Account))), **pending)

    assert response.json()["code"] == "link_invalid"


def test_resent_link_verifies(client, session):
    pending = sign_up(client).json()
    send_queued_mail(session)

    client.post("/sign-ups/resend", json={"email": EMAIL})

    assert verify_email(client, read_mailed_token(session, "verify-email"), **pending).is_success


def test_mail_to_one_address_is_rate_limited(client):
    statuses = [sign_up(client).status_code for _ in range(6)]

    assert statuses == [202] * 5 + [429]


def test_invalid_fields_are_named_without_their_values(client):
    response = sign_up(client, name=" ", email="ann@", password="hunter2")

    assert response.json()["params"]["fields"] == {
        "name": {"code": "required", "params": {}},
        "email": {"code": "invalid_email", "params": {}},
        "password": {"code": "too_short", "params": {"limit": 12}},
    }
    assert "hunter2" not in response.text


def test_purge_deletes_only_accounts_that_expired_unverified(client, session):
    create_account_with_password(session, email="verified@example.org")
    for email in ("verified@example.org", "expired@example.org"):
        sign_up(client, email=email)
    session.execute(update(SignUp).values(expires_at=func.now() - timedelta(seconds=1)))
    session.commit()
    sign_up(client, email="recent@example.org")

    purge_sign_ups()

    assert set(session.scalars(select(Account.email))) == {
        "verified@example.org",
        "recent@example.org",
    }
