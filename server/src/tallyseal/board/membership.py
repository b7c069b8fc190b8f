"""What one member reads, and their partial decryption."""

from sqlalchemy.orm import Session

from tallyseal.board.audit_actions import BoardAction
from tallyseal.board.changes import record_board_change
from tallyseal.board.lookup import Membership
from tallyseal.board.progress import build_progress
from tallyseal.board.schemas import (
    BoardMembership,
    BoardPublication,
    MemberPackage,
    ReceivedSubShare,
)
from tallyseal.elections.models import Election
from tallyseal.participation.sealed import list_record_amendments
from tallyseal.protocol.decryption import PartialDecryption
from tallyseal.results.decryption import submit_partial_decryption


def describe_membership(membership: Membership) -> BoardMembership:
    board, account_id = membership.board, membership.actor.account_id
    packages = [member.package for member in board.members]
    return BoardMembership(
        board=build_progress(board),
        packages=list(map(MemberPackage.model_validate, packages)) if all(packages) else [],
        sub_shares=[
            ReceivedSubShare(
                sender_account_id=sender.package_account_id,
                recipient_account_id=account_id,
                ciphertext=sender.sub_shares[str(account_id)],
            )
            for sender in board.members
            if sender.package_account_id and sender.sub_shares and sender is not membership.member
        ],
        check_nonce=membership.member.check_nonce,
        publication=_describe_publication(board.election),
    )


def store_decryption(session: Session, membership: Membership, factors: list[str | None]) -> None:
    actor, board = membership.actor, membership.board
    # First, so that the entry precedes the tally's. A refusal rolls it back.
    record_board_change(session, actor, board, BoardAction.DECRYPTION_SUBMITTED)
    partial = PartialDecryption(account_id=actor.account_id, factors=factors)
    submit_partial_decryption(session, board.election, partial)


def _describe_publication(election: Election) -> BoardPublication | None:
    if election.config_seal is None or election.configuration is None:
        return None
    return BoardPublication(
        configuration_json=election.configuration,
        config_seal=election.config_seal,
        amendments=list_record_amendments(election),
    )
