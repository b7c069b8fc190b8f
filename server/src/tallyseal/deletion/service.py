from http import HTTPStatus
from uuid import UUID

from sqlalchemy import delete, exists, select
from sqlalchemy.orm import Session

from tallyseal.access.dependencies import Actor, build_actor, get_scoped
from tallyseal.access.models import Account, Organisation, Role
from tallyseal.audit.chain import append_audit_entry, append_system_audit_entry
from tallyseal.board.departure import list_elections_needing_share, vacate_memberships
from tallyseal.core.errors import ApiError
from tallyseal.deletion import organisations
from tallyseal.deletion.audit_actions import DeletionAction
from tallyseal.deletion.errors import DeletionError
from tallyseal.deletion.schemas import DeletionPlan
from tallyseal.invitations.models import Invitation
from tallyseal.live.events import EventKind, publish_event
from tallyseal.notices.models import Notice

_ERROR_MESSAGES = {
    DeletionError.HOLDS_KEY_SHARE: "The account holds a key share of an unopened result",
    DeletionError.ELECTIONS_UNFINISHED: "An election is neither counted nor cancelled",
    DeletionError.CANNOT_REMOVE_SELF: "An organiser cannot remove their own account",
    DeletionError.DELETION_PLAN_CHANGED: "deletesOrganisation no longer matches the team",
}


def _build_error(code: DeletionError) -> ApiError:
    return ApiError(HTTPStatus.CONFLICT, code, _ERROR_MESSAGES[code])


def plan_deletion(session: Session, account: Account) -> DeletionPlan:
    if account.organisation_id is None:
        return DeletionPlan(deletes_organisation=False, obstacle=None)
    has_other_organiser = exists().where(
        Account.organisation_id == account.organisation_id,
        Account.role == Role.ORGANISER,
        Account.id != account.id,
    )
    is_last_organiser = not session.scalar(select(has_other_organiser))
    obstacle = None
    if is_last_organiser and organisations.has_unfinished_election(
        session, account.organisation_id
    ):
        obstacle = DeletionError.ELECTIONS_UNFINISHED
    elif list_elections_needing_share(session, account):
        obstacle = DeletionError.HOLDS_KEY_SHARE
    return DeletionPlan(deletes_organisation=is_last_organiser, obstacle=obstacle)


def delete_account(
    session: Session, account: Account, *, deletes_organisation: bool, by_operator: bool = False
) -> None:
    """Delete `account`. `deletes_organisation` is what the user confirmed."""
    _lock_team(session, account)
    organisation_id = account.organisation_id
    if organisation_id is not None and deletes_organisation:
        organisations.lock_elections(session, organisation_id)
    plan = plan_deletion(session, account)
    if plan.obstacle is not None:
        raise _build_error(plan.obstacle)
    if plan.deletes_organisation != deletes_organisation:
        raise _build_error(DeletionError.DELETION_PLAN_CHANGED)

    if organisation_id is not None:
        _delete_team_member_data(session, organisation_id, account)
        action, details = DeletionAction.ACCOUNT_DELETED, {"accountId": account.id}
        if deletes_organisation:
            organisations.delete_organisation(session, organisation_id)
        elif by_operator:
            append_system_audit_entry(session, organisation_id, action, details)
        else:
            append_audit_entry(session, build_actor(account), action, details)
    session.execute(delete(Account).filter_by(id=account.id))


def remove_team_member(session: Session, actor: Actor, account_id: UUID) -> None:
    """Remove `account_id` from the organisation without deleting the account."""
    _lock_team(session, actor.account)
    # Raises `forbidden` if the member has just removed the caller.
    actor = build_actor(actor.account)
    member = get_scoped(session, actor, Account, account_id, for_update=True)
    if member.id == actor.account_id:
        raise _build_error(DeletionError.CANNOT_REMOVE_SELF)
    if list_elections_needing_share(session, member):
        raise _build_error(DeletionError.HOLDS_KEY_SHARE)
    details = {"accountId": member.id, "role": member.role}
    _delete_team_member_data(session, actor.organisation_id, member)
    member.organisation = None
    member.role = None
    append_audit_entry(session, actor, DeletionAction.TEAM_MEMBER_REMOVED, details)


def _lock_team(session: Session, account: Account) -> None:
    """Serialise removals and deletions, so that concurrent ones cannot remove every organiser."""
    session.execute(
        select(Organisation.id)
        .filter_by(id=account.organisation_id)
        .with_for_update(key_share=True)
    )
    session.refresh(account)


def _delete_team_member_data(session: Session, organisation_id: UUID, member: Account) -> None:
    """Delete what the organisation holds about `member` as a team member, not as a voter."""
    session.execute(
        delete(Invitation).filter_by(organisation_id=organisation_id, email=member.email)
    )
    session.execute(
        delete(Notice).filter_by(
            organisation_id=organisation_id, recipient=member.email, registrant_id=None
        )
    )
    vacate_memberships(session, member)
    publish_event(session, organisation_id, EventKind.TEAM_CHANGED)
