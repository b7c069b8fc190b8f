import secrets
from datetime import UTC, datetime, timedelta

from tallyseal.polls.models import Poll


def create_poll(session, organisation, **overrides):
    defaults = {
        "slug": secrets.token_hex(6),
        "question": "Which day suits the summer party?",
        "options": ["Saturday", "Sunday"],
        "closes_at": datetime.now(UTC) + timedelta(days=1),
    }
    poll = Poll(organisation=organisation, **{**defaults, **overrides})
    session.add(poll)
    session.commit()
    return poll
