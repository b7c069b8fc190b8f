"""Each function gives a team the rows that some routes need, and returns their arguments."""

import secrets
from io import BytesIO
from uuid import uuid4

from PIL import Image
from sqlalchemy import select

from tallyseal.access.dependencies import build_actor
from tallyseal.access.models import Role
from tallyseal.accounts.profiles import update_account
from tallyseal.certificates.models import Certificate
from tallyseal.delivery.models import Reminder
from tallyseal.directory.imports.service import create_import
from tallyseal.invitations.service import send_invitation
from tallyseal.notices.models import NoticeStatus
from tallyseal.protocol.election_key import SUB_SHARE_SIZE
from tests.access.factories import create_account
from tests.billing.factories import create_offer
from tests.delivery.factories import create_credential_notice
from tests.elections.documents import build_draft_document
from tests.elections.factories import create_draft, get_time_from_now
from tests.polls.factories import create_poll
from tests.registration.factories import create_member, create_registrant, create_voter
from tests.results.factories import build_partial_decryption, create_certified_election, end_voting
from tests.voting.factories import cast_votes, create_open_election
from tests.write_ins.factories import propose_name


def arrange_nothing(team):
    return {}


def arrange_audit_entry(team):
    organiser = team.accounts[Role.ORGANISER]
    update_account(team.session, organiser, organiser.name, organiser.locale)
    return {}


def arrange_second_organiser(team):
    return {"account_id": create_account(team.session, team.organisation).id}


def arrange_invitation(team):
    actor = build_actor(team.accounts[Role.ORGANISER])
    invitation = send_invitation(team.session, actor, "invitee@example.org", Role.BOARD)
    return {"invitation_id": invitation.id}


def arrange_offer(team):
    return {"offer_id": create_offer(team.session, team.organisation).id}


def arrange_poll(team):
    return {"slug": create_poll(team.session, team.organisation).slug}


def arrange_directory_member(team):
    return {"member_id": create_member(team.session, team.organisation).id}


def arrange_member_import(team):
    actor = build_actor(team.accounts[Role.ORGANISER])
    return {"import_id": create_import(team.session, actor, b"bo@example.org", encoding=None).id}


def arrange_photo_upload(team):
    content = BytesIO()
    Image.new("RGB", (8, 8)).save(content, "JPEG")
    return {"files": {"file": content.getvalue()}}


def arrange_draft(team):
    return {"election_id": create_draft(team.session, team.organisation).id}


def arrange_draft_edit(team):
    return arrange_draft(team) | {"json": {"baseRevision": 1, "draft": build_draft_document()}}


def arrange_open_election(team):
    """One voter, whose credential could not be sent, and one pending registrant."""
    election = create_open_election(team.session, team.organisation)
    notice = create_credential_notice(team.session, election)
    notice.status = NoticeStatus.FAILED
    registrant = create_registrant(team.session, election)
    return {"election_id": election.id, "notice_id": notice.id, "registrant_id": registrant.id}


def arrange_voter_before_opening(team):
    opens_at = get_time_from_now(hours=1)
    election = create_open_election(team.session, team.organisation, opens_at=opens_at)
    return {"election_id": election.id, "registrant_id": create_voter(team.session, election)[0].id}


def arrange_withdrawal(team):
    election = create_open_election(team.session, team.organisation)
    [office] = election.offices
    body = {"reason": "Ill", "officeId": str(office.id), "optionId": str(office.candidates[0].id)}
    return {"election_id": election.id, "json": body}


def arrange_scheduled_reminder(team):
    election = create_open_election(team.session, team.organisation)
    reminder = Reminder(
        id=uuid4(),
        organisation_id=team.organisation.id,
        election_id=election.id,
        message="",
        send_at=get_time_from_now(hours=1),
    )
    team.session.add(reminder)
    return {"election_id": election.id, "reminder_id": reminder.id}


def arrange_write_in(team):
    election = create_open_election(team.session, team.organisation, allow_write_ins=True)
    write_in = propose_name(team.session, election, "Cy Twombly")
    return {"election_id": election.id, "write_in_id": write_in.id}


def arrange_result(team):
    election = create_certified_election(team.session, team.organisation, {"Ann Lee": 1})
    return {
        "election_id": election.id,
        "certificate_id": team.session.scalar(select(Certificate.id)),
    }


def arrange_tie_settlement(team):
    votes = {"Ann Lee": 1, "Bob Ray": 1}
    election = create_certified_election(team.session, team.organisation, votes)
    [office] = election.offices
    body = {
        "officeId": str(office.id),
        "electedOptionIds": [str(office.candidates[0].id)],
        "statement": "By lot",
    }
    return {"election_id": election.id, "json": body}


def arrange_board(team):
    board = team.start_board()
    return {"election_id": board.election.id, "member_id": board.read_member_fields("id")[0]}


def arrange_board_package(team):
    board = team.start_board()
    packages = {package.account_id: package for package in board.generated.key.members}
    body = {"attempt": board.attempt, **packages[board.members[0].id].model_dump(mode="json")}
    return {"election_id": board.election.id, "json": body}


def arrange_sub_shares(team):
    board = team.start_board(step_count=1)
    sub_share = {
        "recipientAccountId": str(board.members[1].id),
        "ciphertext": secrets.token_hex(SUB_SHARE_SIZE),
    }
    body = {"attempt": board.attempt, "subShares": [sub_share]}
    return {"election_id": board.election.id, "json": body}


def arrange_key_confirmation(team):
    board = team.start_board(step_count=2)
    body = board.build_possession(board.members[0], "confirm")
    return {"election_id": board.election.id, "json": body}


def arrange_key_check(team):
    board = team.start_board(step_count=3)
    nonce = board.read_membership(board.members[0])["checkNonce"]
    body = board.build_possession(board.members[0], f"check:{nonce}")
    return {"election_id": board.election.id, "json": body}


def arrange_relayed_share(team):
    board = team.start_board(step_count=3)
    board.request_as_member(board.members[0], "PUT", "/relay", {"blob": "c2VhbGVk"})
    return {"election_id": board.election.id}


def arrange_decryption(team):
    board = team.start_board(step_count=3)
    board.publish().raise_for_status()
    team.session.expire_all()
    cast_votes(team.session, board.election, {"Ann Lee": 1})
    end_voting(team.session, board.election)
    member_id = board.members[0].id
    share = board.generated.shares[member_id]
    decryption = build_partial_decryption(team.session, board.election, member_id, share)
    return {"election_id": board.election.id, "json": {"factors": decryption.factors}}
