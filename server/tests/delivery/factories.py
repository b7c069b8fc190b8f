from sqlalchemy import func, update

from tallyseal.notices.models import Notice, NoticeKind
from tallyseal.registration.notices import queue_registrant_notice
from tests.registration.factories import create_voter


def create_credential_notice(session, election, **voter_overrides):
    """Create a voter and their queued credential notice."""
    voter, _ = create_voter(session, election, **voter_overrides)
    notice = queue_registrant_notice(session, voter, NoticeKind.CREDENTIAL)
    session.commit()
    return notice


def make_retries_due(session):
    session.execute(update(Notice).values(next_attempt_at=func.now()))
    session.commit()


def build_report(return_address, action="failed", status="5.1.1", original="Subject: Hello"):
    """Return an RFC 3464 report in the layout that Postfix writes."""
    return f"""\
From: MAILER-DAEMON@mail.example.org (Mail Delivery System)
To: {return_address}
MIME-Version: 1.0
Content-Type: multipart/report; report-type=delivery-status;
\tboundary="A1/mail.example.org"

--A1/mail.example.org
Content-Type: text/plain; charset=us-ascii

This is the mail system at host mail.example.org.

--A1/mail.example.org
Content-Type: message/delivery-status

Reporting-MTA: dns; mail.example.org

Final-Recipient: rfc822; ann@example.org
Action: {action}
Status: {status}

--A1/mail.example.org
Content-Type: message/rfc822

{original}

--A1/mail.example.org--
""".encode()
