from datetime import timedelta

import pytest
from sqlalchemy import func, update

from tallyseal.invitations.models import Invitation
from tests.access.factories import build_auth_headers, create_account, create_organisation
from tests.accounts.factories import EMAIL, read_mailed_token, sign_up
from tests.delivery.outbox import send_queued_mail


@pytest.fixture
def organiser_headers(session):
    return build_auth_headers(create_account(session, create_organisation(session, name="Guild")))


@pytest.fixture
def invitee_headers(session):
    return build_auth_headers(create_account(session, role=None, email=EMAIL))


def send_invitation(client, headers, email=EMAIL, role="board"):
    return client.post("/team/invitations", json={"email": email, "role": role}, headers=headers)


def accept_invitation(client, headers, invitation):
    return client.post(f"/invitations/{invitation['id']}/accept", headers=headers)


def list_sent(client, headers):
    return client.get("/team/invitations", headers=headers).json()["items"]


def list_received(client, headers):
    return client.get("/invitations", params={"email": EMAIL}, headers=headers).json()["items"]


def expire_invitations(session):
    session.execute(update(Invitation).values(expires_at=func.now() - timedelta(seconds=1)))
    session.commit()


def test_invitation_is_mailed(client, session, organiser_headers):
    send_invitation(client, organiser_headers)

    [mail] = send_queued_mail(session)
    assert (mail.to, mail.subject) == (EMAIL, "Invitation to join Guild on Tallyseal")


def test_invited_address_gets_no_organisation_at_verification(client, session, organiser_headers):
    send_invitation(client, organiser_headers)
    pending = sign_up(client).json()

    body = {"token": read_mailed_token(session, "verify-email"), **pending}

    assert client.post("/sign-ups/verify", json=body).json()["account"]["organisation"] is None


def test_invitee_sees_who_invited_them(client, organiser_headers, invitee_headers):
    send_invitation(client, organiser_headers, email=" ANN@example.org")

    [invitation] = list_received(client, invitee_headers)
    assert (invitation["organisationName"], invitation["role"]) == ("Guild", "board")


def test_invitations_of_another_address_are_forbidden(client, organiser_headers):
    response = client.get("/invitations", params={"email": EMAIL}, headers=organiser_headers)

    assert response.status_code == 403


@pytest.mark.parametrize("role", ["organiser", "board", "observer"])
def test_accepting_joins_with_the_invited_role(client, organiser_headers, invitee_headers, role):
    accept_invitation(
        client, invitee_headers, send_invitation(client, organiser_headers, role=role).json()
    )

    account = client.get("/account", headers=invitee_headers).json()
    assert (account["organisation"]["name"], account["role"]) == ("Guild", role)
    assert list_sent(client, organiser_headers) == []


def test_another_account_cannot_accept(client, session, organiser_headers):
    other_account_headers = build_auth_headers(create_account(session, role=None))

    response = accept_invitation(
        client, other_account_headers, send_invitation(client, organiser_headers).json()
    )

    assert response.status_code == 404


def test_member_of_another_organisation_cannot_accept(client, session, organiser_headers):
    member_headers = build_auth_headers(create_account(session, email=EMAIL))

    response = accept_invitation(
        client, member_headers, send_invitation(client, organiser_headers).json()
    )

    assert response.json()["code"] == "already_in_organisation"


def test_revoked_invitation_is_neither_mailed_nor_accepted(
    client, session, organiser_headers, invitee_headers
):
    invitation = send_invitation(client, organiser_headers).json()

    client.delete(f"/team/invitations/{invitation['id']}", headers=organiser_headers)

    assert send_queued_mail(session) == []
    assert accept_invitation(client, invitee_headers, invitation).status_code == 404


def test_expired_invitation_cannot_be_accepted(client, session, organiser_headers, invitee_headers):
    invitation = send_invitation(client, organiser_headers).json()

    expire_invitations(session)

    assert list_sent(client, organiser_headers)[0]["status"] == "expired"
    assert list_received(client, invitee_headers) == []
    assert (
        accept_invitation(client, invitee_headers, invitation).json()["code"]
        == "invitation_not_pending"
    )


def test_inviting_again_renews_the_invitation(client, session, organiser_headers):
    send_invitation(client, organiser_headers)
    expire_invitations(session)

    send_invitation(client, organiser_headers, role="observer")

    [invitation] = list_sent(client, organiser_headers)
    assert (invitation["status"], invitation["role"]) == ("pending", "observer")


def test_team_member_cannot_be_invited(client, organiser_headers, invitee_headers):
    accept_invitation(client, invitee_headers, send_invitation(client, organiser_headers).json())

    assert send_invitation(client, organiser_headers).json()["code"] == "already_on_team"


def test_bounced_invitation_is_marked_until_it_is_sent_again(client, session, organiser_headers):
    send_invitation(client, organiser_headers)
    send_invitation(client, organiser_headers, email="bo@example.org")

    send_queued_mail(session, {EMAIL: "550 No such user"})

    assert [item["isUndelivered"] for item in list_sent(client, organiser_headers)] == [True, False]
    send_invitation(client, organiser_headers)
    assert not list_sent(client, organiser_headers)[0]["isUndelivered"]
