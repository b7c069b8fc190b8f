import pytest

from tests.access.factories import create_organisation
from tests.delivery.factories import create_credential_notice
from tests.delivery.outbox import send_queued_mail
from tests.elections.factories import create_election
from tests.registration.factories import extract_code


def send_credential(session, organisation_name="Co-op", title="AGM", **voter_overrides):
    organisation = create_organisation(session, name=organisation_name)
    election = create_election(session, organisation, title=title)
    create_credential_notice(session, election, **voter_overrides)
    [mail] = send_queued_mail(session)
    return mail


def test_markup_in_a_name_is_literal_in_text_and_escaped_in_html(session):
    mail = send_credential(session, "O'Brien & Sons <Ltd>")

    assert "O'Brien & Sons <Ltd>" in mail.text
    assert "O&#39;Brien &amp; Sons &lt;Ltd&gt;" in mail.html
    assert "<Ltd>" not in mail.html


def test_organisation_name_cannot_change_the_from_address(session):
    [address] = send_credential(session, "O'Brien & Sons <Ltd>").message["From"].addresses

    assert address.display_name == "O'Brien & Sons <Ltd>"
    assert address.addr_spec == "elections@example.org"


@pytest.mark.parametrize(
    "text", ["AGM\r\nBcc: eve@example.org", "=?utf-8?q?AGM=0D=0ABcc:_eve@example.org?="]
)
def test_line_break_in_a_name_or_title_adds_no_header(session, text):
    mail = send_credential(session, text, text)

    assert "Bcc" not in mail.message
    assert mail.subject == f"Your voting code for {' '.join(text.split())}"


def test_polish_names_are_intact(session):
    mail = send_credential(session, "Spółdzielnia", "Wybory – Żółć", name="Łukasz Żółć")

    assert mail.subject.endswith("Wybory – Żółć")
    assert mail.message["From"].addresses[0].display_name == "Spółdzielnia"
    assert "Łukasz Żółć" in mail.text
    assert "Łukasz Żółć" in mail.html


@pytest.mark.parametrize(
    ("email", "expected_recipient"),
    [("ann@münchen.de", "ann@xn--mnchen-3ya.de"), ("zoë@example.org", "zoë@example.org")],
)
def test_international_address_gets_its_mail(session, email, expected_recipient):
    assert send_credential(session, email=email).to == expected_recipient


def test_html_part_has_the_code_and_its_link(session):
    mail = send_credential(session)

    assert f'href="https://vote.example.org/c#{extract_code(mail)}"' in mail.html
