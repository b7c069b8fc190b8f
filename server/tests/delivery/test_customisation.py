from tests.delivery.factories import create_credential_notice
from tests.delivery.outbox import send_queued_mail
from tests.registration.factories import extract_code, is_code_valid


def test_replies_go_to_the_organiser_by_default(session, api):
    create_credential_notice(session, api.election)

    assert send_queued_mail(session)[0].reply_to == api.actor.account.email
    assert api.get("mail-preferences").json()["replyTo"] == api.actor.account.email


def test_saved_reply_to_and_message_reach_the_voter(session, api):
    api.put("mail-preferences", replyTo="officer@example.org", credentialMessage="Vote <early>")
    create_credential_notice(session, api.election)

    [mail] = send_queued_mail(session)

    assert mail.reply_to == "officer@example.org"
    assert "Vote <early>" in mail.text
    assert "Vote &lt;early&gt;" in mail.html


def test_reply_to_must_be_one_address(api):
    response = api.put(
        "mail-preferences", replyTo="a@example.org\r\nBcc: b@example.org", credentialMessage=""
    )

    assert response.json()["params"]["fields"]["replyTo"]["code"] == "invalid_email"


def test_sample_goes_to_the_organiser_with_the_unsaved_message_and_no_real_code(session, api):
    api.post("test-notices", kind="credential", message="Draft wording")

    [mail] = send_queued_mail(session)

    assert (mail.to, mail.subject[:5]) == (api.actor.account.email, "Test:")
    assert "Draft wording" in mail.text
    assert not is_code_valid(session, extract_code(mail))
