from http import HTTPStatus
from typing import Annotated

from fastapi import APIRouter, Path

from tallyseal.access.dependencies import Organiser
from tallyseal.core.database import DatabaseSession
from tallyseal.core.inputs import SINGLE_LINE
from tallyseal.core.paging import Page, Paging
from tallyseal.core.rate_limits import ClientIp
from tallyseal.polls import service
from tallyseal.polls.schemas import PollInput, PollView, PollVoteInput

router = APIRouter(prefix="/polls", tags=["polls"])

Slug = Annotated[str, Path(), SINGLE_LINE]


@router.get("")
def list_polls(session: DatabaseSession, actor: Organiser, paging: Paging) -> Page[PollView]:
    return service.list_polls(session, actor, paging)


@router.post("", status_code=HTTPStatus.CREATED)
def create_poll(session: DatabaseSession, actor: Organiser, poll_input: PollInput) -> PollView:
    return service.create_poll(session, actor, poll_input)


@router.get("/{slug}")
def get_poll(session: DatabaseSession, slug: Slug) -> PollView:
    return service.get_poll(session, slug)


@router.post("/{slug}/close")
def close_poll(session: DatabaseSession, actor: Organiser, slug: Slug) -> PollView:
    return service.close_poll(session, actor, slug)


@router.delete("/{slug}", status_code=HTTPStatus.NO_CONTENT)
def delete_poll(session: DatabaseSession, actor: Organiser, slug: Slug) -> None:
    service.delete_poll(session, actor, slug)


@router.post("/{slug}/votes", status_code=HTTPStatus.CREATED)
def answer_poll(
    session: DatabaseSession, slug: Slug, vote: PollVoteInput, client_ip: ClientIp
) -> PollView:
    return service.answer_poll(session, slug, vote, client_ip)
