from http import HTTPStatus
from uuid import UUID

from fastapi import APIRouter

from tallyseal.access.dependencies import CurrentAccount, Organiser
from tallyseal.accounts.passwords import confirm_password
from tallyseal.core.database import DatabaseSession
from tallyseal.deletion import service
from tallyseal.deletion.schemas import DeletionPlan, DeletionRequest

router = APIRouter(tags=["accounts"])


@router.get("/account/deletion")
def get_deletion_plan(session: DatabaseSession, account: CurrentAccount) -> DeletionPlan:
    return service.plan_deletion(session, account)


@router.post("/account/deletion", status_code=HTTPStatus.NO_CONTENT)
def delete_account(
    session: DatabaseSession, account: CurrentAccount, body: DeletionRequest
) -> None:
    confirm_password(account.email, body.password, account.password_hash)
    service.delete_account(session, account, deletes_organisation=body.deletes_organisation)


@router.delete("/team/{account_id}", status_code=HTTPStatus.NO_CONTENT)
def remove_team_member(session: DatabaseSession, actor: Organiser, account_id: UUID) -> None:
    service.remove_team_member(session, actor, account_id)
