from contextlib import suppress

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from tallyseal.delivery.report_parser import MalformedReportError, ReportAction, parse_report
from tallyseal.notices.models import FailureReason
from tests.delivery.factories import build_report

REPORT = build_report("elections+token@example.org")
HEADER_FRAGMENTS = st.sampled_from(
    [b"\n", b"\n\n", b"(", b'"', b";", b"*=", b"=?", b"\xff", b"\x00", b"--A1/mail.example.org\n"]
)


@given(
    action=st.sampled_from(ReportAction),
    change_case=st.sampled_from([str.upper, str.lower, str.title]),
    comment=st.sampled_from(["", " (comment)"]),
    line_end=st.sampled_from([b"\n", b"\r\n"]),
    original=st.text(),
)
def test_action_survives_case_comments_line_ends_and_any_quoted_message(
    action, change_case, comment, line_end, original
):
    content = build_report("a@example.org", change_case(action) + comment, original=original)

    report = parse_report(content.replace(b"\n", line_end))

    assert (report.action, report.return_addresses) == (action, ["a@example.org"])


@settings(max_examples=500)
@given(
    edits=st.lists(
        st.tuples(
            st.integers(0, len(REPORT)),
            st.integers(0, 40),
            HEADER_FRAGMENTS | st.binary(max_size=20),
        ),
        max_size=5,
    )
)
def test_corrupted_report_is_parsed_or_refused_as_malformed(edits):
    content = REPORT
    for offset, deleted_length, inserted in edits:
        content = content[:offset] + inserted + content[offset + deleted_length :]

    with suppress(MalformedReportError):
        report = parse_report(content)
        assert (report.failure_reason is not None) == (report.action is ReportAction.FAILED)


@given(st.binary())
def test_arbitrary_bytes_are_refused(content):
    with pytest.raises(MalformedReportError):
        parse_report(content)


@pytest.mark.parametrize(
    ("status", "expected"),
    [
        ("5.1.1", FailureReason.ADDRESS_NOT_FOUND),
        ("5.1.10 (null MX)", FailureReason.ADDRESS_NOT_FOUND),
        ("4.2.2", FailureReason.MAILBOX_FULL),
        ("5.1.8 (sender domain not found)", FailureReason.REFUSED),
        ("5.7.1", FailureReason.REFUSED),
        ("nonsense", FailureReason.REFUSED),
    ],
)
def test_status_code_gives_the_reason(status, expected):
    assert parse_report(build_report("a@example.org", status=status)).failure_reason is expected


def test_international_report_is_understood():
    content = REPORT.replace(b"message/delivery-status", b"message/global-delivery-status")

    assert parse_report(content).action is ReportAction.FAILED


def test_automatic_reply_that_quotes_a_report_is_refused():
    with pytest.raises(MalformedReportError):
        parse_report(b"Content-Type: message/rfc822\n\n" + REPORT)


def test_deeply_nested_message_is_refused():
    with pytest.raises(MalformedReportError):
        parse_report(b"Content-Type: message/rfc822\n\n" * 5000)
