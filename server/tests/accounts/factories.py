import re

from tallyseal.accounts.passwords import hash_password
from tests.access.factories import create_account
from tests.delivery.outbox import send_queued_mail

EMAIL = "ann@example.org"
PASSWORD = "correct horse battery"


def create_account_with_password(session, *arguments, email=EMAIL, **overrides):
    return create_account(
        session, *arguments, email=email, password_hash=hash_password(PASSWORD), **overrides
    )


def sign_up(client, **overrides):
    body = {"name": "Ann Lee", "email": EMAIL, "password": PASSWORD, "organisationName": "Choir"}
    return client.post("/sign-ups", json=body | overrides)


def sign_in(client, email=EMAIL, password=PASSWORD):
    return client.post("/sessions", json={"email": email, "password": password})


def read_mailed_token(session, link_name):
    """Send the queued mail, and return the token of the last `/l/<link_name>` link in it."""
    text = "\n".join(mail.text for mail in send_queued_mail(session))
    return re.findall(rf"/l/{link_name}#(\S+)", text)[-1]


def build_token_headers(token):
    return {"Authorization": f"Bearer {token}"}
