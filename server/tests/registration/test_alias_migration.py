import pytest
from alembic import command
from sqlalchemy import select, text

from tallyseal.core.migration import build_alembic_config
from tallyseal.notices.models import NoticeKind
from tallyseal.registration.models import RegistrantAlias
from tallyseal.registration.notices import queue_registrant_notice
from tests.registration.factories import create_member, create_voter


def repeat_migration(session, settings):
    """Return to the schema of revision 0001, apply 0002, and return the aliases."""
    session.execute(text("DROP TABLE registrant_alias"))
    session.commit()
    config = build_alembic_config(settings.database_url)
    command.stamp(config, "0001")
    command.upgrade(config, "0002")
    command.stamp(config, "head")
    return session.execute(select(RegistrantAlias.registrant_id, RegistrantAlias.email)).all()


@pytest.mark.parametrize(
    ("kind", "expected_emails"),
    [(NoticeKind.ADDRESS_CHANGE, ["old@example.org"]), (NoticeKind.CREDENTIAL, [])],
)
def test_address_before_a_correction_becomes_an_alias(
    session, settings, api, kind, expected_emails
):
    voter, _ = create_voter(session, api.election, email="old@example.org")
    queue_registrant_notice(session, voter, kind)
    voter.email = "new@example.org"

    assert repeat_migration(session, settings) == [(voter.id, email) for email in expected_emails]


def test_changed_address_of_a_linked_member_becomes_an_alias(session, settings, api):
    member = create_member(session, api.actor.organisation)
    voter, _ = create_voter(session, api.election, member_id=member.id)

    assert repeat_migration(session, settings) == [(voter.id, member.email)]
