from sqlalchemy import func, update

from tallyseal.notices.models import Notice
from tests.board.factories import get_error_code
from tests.delivery.outbox import send_queued_mail


def summarise_mail(session):
    return sorted((mail.to, mail.subject) for mail in send_queued_mail(session))


def test_each_member_is_asked_to_set_up_their_key(session, board):
    expected = [(email, "Set up your key: Annual Election") for email in sorted(board.emails)]

    assert summarise_mail(session) == expected


def test_only_members_who_have_not_done_the_next_step_are_mailed_about_it(session, board):
    send_queued_mail(session)
    board.complete_steps(1)
    assert summarise_mail(session) == []
    for member in board.members[:2]:
        board.submit_sub_shares(member)

    session.execute(update(Notice).values(next_attempt_at=func.now()))

    expected = [(board.emails[2], "Step 2 of your key setup: Annual Election")]
    assert summarise_mail(session) == expected


def test_the_organiser_is_told_when_the_key_is_ready(session, board):
    board.complete_steps()

    session.execute(update(Notice).values(next_attempt_at=func.now()))

    [mail] = send_queued_mail(session)
    assert (mail.to, "key is ready" in mail.subject) == (board.organiser.email, True)


def test_no_setup_notice_is_sent_after_publish(session, published_board):
    session.execute(update(Notice).values(next_attempt_at=func.now()))

    assert summarise_mail(session) == []


def test_a_reminder_after_publish_asks_for_a_key_check(session, published_board):
    send_queued_mail(session)

    published_board.remind_member(0).raise_for_status()

    expected = [(published_board.emails[0], "Please check your key: Annual Election")]
    assert summarise_mail(session) == expected


def test_a_reminder_renews_an_invitation(session, board):
    board.configure_board(emails=[*board.emails[:2], "new@example.org"])
    send_queued_mail(session)

    board.remind_member(2).raise_for_status()

    [mail] = send_queued_mail(session)
    assert (mail.to, "/l/invitation" in mail.text) == ("new@example.org", True)


def test_a_member_who_waits_for_others_is_not_reminded(board):
    board.submit_package(board.members[0])

    assert get_error_code(board.remind_member(0)) == "board_reminder_not_needed"


def test_a_member_gets_at_most_three_reminders_a_day(board):
    assert [board.remind_member(0).status_code for _ in range(4)] == [204, 204, 204, 429]
