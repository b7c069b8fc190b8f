"""Who may call each route. A route that is listed nowhere here fails the tests."""

from collections.abc import Callable
from dataclasses import dataclass

from tallyseal.access.models import Role
from tests.accounts.factories import PASSWORD
from tests.elections.factories import get_time_from_now
from tests.routes import arrangements as given

ORGANISER = (Role.ORGANISER,)
ORGANISER_OR_OBSERVER = (Role.ORGANISER, Role.OBSERVER)
EVERY_ROLE = tuple(Role)
# The route is for the members of one board, which the team's organiser is not on.
BOARD_MEMBER = (Role.BOARD,)


@dataclass(frozen=True)
class RouteCase:
    """A request that succeeds for `roles`."""

    roles: tuple[Role, ...]
    arrange: Callable = given.arrange_nothing
    body: dict | None = None

    def build_arguments(self, team):
        arguments = self.arrange(team)
        team.session.commit()
        return {"json": self.body} | arguments


PROFILE = {"name": "Renamed", "locale": "fr"}
MEMBER = {"name": "Vera Stone", "email": "vera@example.org"}
REASON = {"reason": "By resolution"}
NEXT_WEEK = get_time_from_now(days=7)

# Routes that need no session.
PUBLIC_ROUTES = {
    "answer_poll", "cast_ballot", "claim_session", "confirm_new_code", "download_record",
    "get_android_asset_links", "get_apple_site_association", "get_ballots_page", "get_certificate",
    "get_health", "get_page", "get_page_asset", "get_page_settings", "get_photo", "get_poll",
    "get_proofs_page", "get_readiness", "get_record_header", "get_registration_form",
    "get_roll_page", "look_up_credential", "look_up_receipt", "register_voter", "request_lost_code",
    "request_password_reset", "resend_verification", "reset_password", "sign_in", "sign_up",
    "verify_email",
}  # fmt: skip

# Routes that authenticate in their own way, which the tests of their domain cover.
SELF_AUTHENTICATING_ROUTES = {"stream_events", "submit_delivery_report"}

# Routes for an account that is in no organisation yet, and so has no role.
JOINING_ROUTES = {"accept_invitation", "create_organisation", "list_received_invitations"}

# Routes that change nothing that the audit trail is about, with the reason.
UNAUDITED_ROUTES = {
    "upload_member_file": "Changes no member; confirming the import is audited",
    "preview_member_import": "Only reads the uploaded file",
    "delete_relayed_share": "Discards an encrypted copy that expires anyway; relaying is audited",
}

TEAM_ROUTES = {
    # Accounts
    "get_account": RouteCase(EVERY_ROLE),
    "update_account": RouteCase(EVERY_ROLE, body=PROFILE),
    "change_password": RouteCase(
        EVERY_ROLE, body={"currentPassword": PASSWORD, "newPassword": PASSWORD * 2}
    ),
    "get_deletion_plan": RouteCase(EVERY_ROLE),
    "delete_account": RouteCase(
        EVERY_ROLE,
        given.arrange_second_organiser,
        {"password": PASSWORD, "deletesOrganisation": False},
    ),
    "update_organisation": RouteCase(ORGANISER, body=PROFILE),
    "list_team_members": RouteCase(ORGANISER),
    "remove_team_member": RouteCase(ORGANISER, given.arrange_second_organiser),
    "send_invitation": RouteCase(ORGANISER, body={"email": "bo@example.org", "role": "board"}),
    "list_sent_invitations": RouteCase(ORGANISER, given.arrange_invitation),
    "revoke_invitation": RouteCase(ORGANISER, given.arrange_invitation),
    # Audit
    "list_audit_entries": RouteCase(ORGANISER_OR_OBSERVER, given.arrange_audit_entry),
    "verify_audit_chain": RouteCase(ORGANISER_OR_OBSERVER, given.arrange_audit_entry),
    "export_audit_chain": RouteCase(ORGANISER_OR_OBSERVER, given.arrange_audit_entry),
    # Billing
    "get_plan": RouteCase(ORGANISER),
    "list_offers": RouteCase(ORGANISER, given.arrange_offer),
    "accept_offer": RouteCase(ORGANISER, given.arrange_offer),
    "decline_offer": RouteCase(ORGANISER, given.arrange_offer),
    "download_invoice": RouteCase(ORGANISER, given.arrange_offer),
    # Polls
    "list_polls": RouteCase(ORGANISER, given.arrange_poll),
    "create_poll": RouteCase(
        ORGANISER,
        body={"question": "When?", "options": ["A", "B"], "closesAt": NEXT_WEEK.isoformat()},
    ),
    "close_poll": RouteCase(ORGANISER, given.arrange_poll),
    "delete_poll": RouteCase(ORGANISER, given.arrange_poll),
    # Elections
    "list_elections": RouteCase(ORGANISER_OR_OBSERVER, given.arrange_open_election),
    "get_console_badges": RouteCase(ORGANISER),
    "get_election_overview": RouteCase(ORGANISER_OR_OBSERVER, given.arrange_open_election),
    "get_draft": RouteCase(ORGANISER_OR_OBSERVER, given.arrange_open_election),
    "save_draft": RouteCase(ORGANISER, given.arrange_draft_edit),
    "delete_draft": RouteCase(ORGANISER, given.arrange_draft),
    "upload_photo": RouteCase(ORGANISER, given.arrange_photo_upload),
    "get_publication_summary": RouteCase(ORGANISER, given.arrange_draft),
    "publish_election": RouteCase(ORGANISER, given.arrange_draft, {"revision": 1}),
    "get_amendments": RouteCase(ORGANISER_OR_OBSERVER, given.arrange_open_election),
    "extend_election": RouteCase(
        ORGANISER,
        given.arrange_open_election,
        REASON | {"localClosesAt": f"{NEXT_WEEK:%Y-%m-%dT%H:%M}"},
    ),
    "withdraw_candidate": RouteCase(ORGANISER, given.arrange_withdrawal),
    "cancel_election": RouteCase(ORGANISER, given.arrange_open_election, REASON),
    # Board
    "get_board": RouteCase(ORGANISER, given.arrange_board),
    "configure_board": RouteCase(
        ORGANISER,
        given.arrange_draft,
        {"threshold": 2, "emails": ["bo@example.org", "cy@example.org"]},
    ),
    "remove_board": RouteCase(ORGANISER, given.arrange_board),
    "restart_board": RouteCase(ORGANISER, given.arrange_key_confirmation),
    "remind_board_member": RouteCase(ORGANISER, given.arrange_board),
    "list_board_memberships": RouteCase((Role.BOARD, Role.ORGANISER), given.arrange_board),
    "get_board_membership": RouteCase(BOARD_MEMBER, given.arrange_board),
    "submit_board_package": RouteCase(BOARD_MEMBER, given.arrange_board_package),
    "submit_sub_shares": RouteCase(BOARD_MEMBER, given.arrange_sub_shares),
    "confirm_board_key": RouteCase(BOARD_MEMBER, given.arrange_key_confirmation),
    "check_board_key": RouteCase(BOARD_MEMBER, given.arrange_key_check),
    "relay_share": RouteCase(BOARD_MEMBER, given.arrange_relayed_share, {"blob": "b3RoZXI"}),
    "get_relayed_share": RouteCase(BOARD_MEMBER, given.arrange_relayed_share),
    "delete_relayed_share": RouteCase(BOARD_MEMBER, given.arrange_relayed_share),
    "submit_board_decryption": RouteCase(BOARD_MEMBER, given.arrange_decryption),
    # Roll
    "get_roll_summary": RouteCase(ORGANISER_OR_OBSERVER, given.arrange_open_election),
    "update_self_registration": RouteCase(
        ORGANISER, given.arrange_open_election, {"isAllowed": False}
    ),
    "list_registrants": RouteCase(ORGANISER, given.arrange_open_election),
    "approve_all_registrants": RouteCase(
        ORGANISER, given.arrange_open_election, {"registrantCount": 2}
    ),
    "reject_all_registrants": RouteCase(
        ORGANISER, given.arrange_open_election, {"registrantCount": 2}
    ),
    "approve_registrant": RouteCase(ORGANISER, given.arrange_open_election),
    "reject_registrant": RouteCase(ORGANISER, given.arrange_open_election),
    "remove_voter": RouteCase(
        ORGANISER, given.arrange_voter_before_opening, {"reason": "duplicate"}
    ),
    "list_roll_members": RouteCase(ORGANISER, given.arrange_open_election),
    "count_roll_members": RouteCase(ORGANISER, given.arrange_open_election),
    "add_voters": RouteCase(
        ORGANISER, given.arrange_open_election, {"selection": {"kind": "all"}, "expectedCount": 0}
    ),
    # Mail
    "get_delivery_summary": RouteCase(ORGANISER_OR_OBSERVER, given.arrange_open_election),
    "list_notices": RouteCase(ORGANISER, given.arrange_open_election),
    "retry_failed_notices": RouteCase(ORGANISER, given.arrange_open_election),
    "get_resend_options": RouteCase(ORGANISER, given.arrange_open_election),
    "resend_notice": RouteCase(ORGANISER, given.arrange_open_election, {"email": "bo@example.org"}),
    "dismiss_notice": RouteCase(ORGANISER, given.arrange_open_election),
    "get_mail_preferences": RouteCase(ORGANISER, given.arrange_open_election),
    "update_mail_preferences": RouteCase(
        ORGANISER,
        given.arrange_open_election,
        {"replyTo": "bo@example.org", "credentialMessage": ""},
    ),
    "send_test_notice": RouteCase(
        ORGANISER, given.arrange_open_election, {"kind": "reminder", "message": ""}
    ),
    "get_reminders": RouteCase(ORGANISER, given.arrange_scheduled_reminder),
    "create_reminder": RouteCase(ORGANISER, given.arrange_open_election, {"message": ""}),
    "cancel_reminder": RouteCase(ORGANISER, given.arrange_scheduled_reminder),
    # Directory
    "list_members": RouteCase(ORGANISER, given.arrange_directory_member),
    "create_member": RouteCase(ORGANISER, body=MEMBER),
    "get_member": RouteCase(ORGANISER, given.arrange_directory_member),
    "update_member": RouteCase(ORGANISER, given.arrange_directory_member, MEMBER),
    "delete_member": RouteCase(ORGANISER, given.arrange_directory_member),
    "list_custom_columns": RouteCase(ORGANISER),
    "list_custom_values": RouteCase(ORGANISER, lambda _: {"params": {"label": "Flat"}}),
    "export_members": RouteCase(ORGANISER),
    "upload_member_file": RouteCase(ORGANISER, lambda _: {"files": {"file": b"bo@example.org"}}),
    "preview_member_import": RouteCase(ORGANISER, given.arrange_member_import, {}),
    "confirm_member_import": RouteCase(ORGANISER, given.arrange_member_import, {}),
    # Write-ins
    "list_write_ins": RouteCase(ORGANISER, given.arrange_write_in),
    "get_write_in_summary": RouteCase(ORGANISER, given.arrange_write_in),
    "approve_write_in": RouteCase(ORGANISER, given.arrange_write_in),
    "reject_write_in": RouteCase(ORGANISER, given.arrange_write_in, REASON),
    # Results
    "get_results": RouteCase(ORGANISER_OR_OBSERVER, given.arrange_result),
    "list_certificates": RouteCase(ORGANISER_OR_OBSERVER, given.arrange_result),
    "download_certificate": RouteCase(ORGANISER_OR_OBSERVER, given.arrange_result),
    "settle_tie": RouteCase(ORGANISER, given.arrange_tie_settlement),
    "list_participants": RouteCase(ORGANISER, given.arrange_result),
    "export_participants": RouteCase(ORGANISER, given.arrange_result),
    "export_totals": RouteCase(ORGANISER_OR_OBSERVER, given.arrange_result),
    "download_report": RouteCase(ORGANISER_OR_OBSERVER, given.arrange_result),
}
