from uuid import UUID

from sqlalchemy import ColumnElement, and_, func, literal, select, true
from sqlalchemy.orm import Session

from tallyseal.core.paging import PageRequest, fetch_page
from tallyseal.directory.folding import build_folded_text, fold_text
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
            Member.organisation_id == organisation_id, build_member_search(search)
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


def build_member_search(search: str) -> ColumnElement[bool]:
    """Match members whose values contain every word of `search`, ignoring case and accents."""
    # A scalar subquery is evaluated once, also in the generic plan of a prepared statement.
    words = (select(build_folded_text(literal(word))).scalar_subquery() for word in search.split())
    return and_(true(), *(func.strpos(Member.search_text, word) > 0 for word in words))


def count_members(session: Session, organisation_id: UUID, *conditions: ColumnElement[bool]) -> int:
    statement = select(func.count()).where(Member.organisation_id == organisation_id, *conditions)
    return session.execute(statement).scalar_one()


def list_custom_labels(session: Session, organisation_id: UUID) -> list[str]:
    labels = select(func.jsonb_object_keys(Member.custom_data)).where(
        Member.organisation_id == organisation_id
    )
    return sorted(session.scalars(labels.distinct()), key=fold_text)
