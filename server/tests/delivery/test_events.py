from unittest.mock import patch

import pytest

from tallyseal.live.events import EventKind
from tests.delivery.factories import create_credential_notice
from tests.delivery.outbox import send_queued_mail


@pytest.mark.parametrize(
    ("replies", "is_resolved", "expected_kind"),
    [
        ({}, False, EventKind.NOTICES_CHANGED),
        ({"ann@example.org": "550 No"}, False, EventKind.NOTICE_BOUNCED),
        ({"ann@example.org": "550 No"}, True, EventKind.NOTICES_CHANGED),
    ],
)
def test_only_a_bounce_that_needs_attention_alerts_the_organiser(
    session, api, replies, is_resolved, expected_kind
):
    notice = create_credential_notice(session, api.election, email="ann@example.org")
    notice.is_resolved = is_resolved

    with patch("tallyseal.delivery.outcomes.publish_event") as publish_event:
        send_queued_mail(session, replies)

    assert [call.args[1:] for call in publish_event.call_args_list] == [
        (api.actor.organisation_id, expected_kind, api.election.id)
    ]
