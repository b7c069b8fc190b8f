from uuid import UUID

from sqlalchemy import ColumnElement, func, select
from sqlalchemy.orm import Session

from tallyseal.core.paging import PageRequest, fetch_page
from tallyseal.core.search import build_word_search, fold_text
from tallyseal.directory.models import Member
from tallyseal.directory.schemas import MemberPage, MemberSummary

MEMBER_ORDER = (Member.sort_name, Member.id)
SUMMARY_COLUMNS = (Member.id, Member.name, Member.email, Member.membership_no)


def fetch_member_page(
    session: Session, organisation_id: UUID, search: str, paging: PageRequest
) -> MemberPage:
    page = fetch_page(
        session,
        select(*SUMMARY_COLUMNS).where(
            Member.organisation_id == organisation_id, build_word_search(search, Member.search_text)
        ),
        paging,
        order_by=MEMBER_ORDER,
        build_item=MemberSummary.model_validate,
    )
    return MemberPage(
        items=page.items,
        next_cursor=page.next_cursor,
        member_count=count_members(session, organisation_id),
    )


def count_members(session: Session, organisation_id: UUID, *conditions: ColumnElement[bool]) -> int:
    statement = select(func.count()).where(Member.organisation_id == organisation_id, *conditions)
    return session.execute(statement).scalar_one()


def list_custom_labels(session: Session, organisation_id: UUID) -> list[str]:
    labels = select(func.jsonb_object_keys(Member.custom_data)).where(
        Member.organisation_id == organisation_id
    )
    return sorted(session.scalars(labels.distinct()), key=fold_text)
