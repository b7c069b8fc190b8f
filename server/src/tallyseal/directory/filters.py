"""Selects members by the value of one column."""

from enum import StrEnum, auto
from typing import Annotated, assert_never

from fastapi import Depends
from sqlalchemy import ColumnElement, SQLColumnExpression, Text, cast, func, select
from sqlalchemy.orm import Session

from tallyseal.access.models import Organisation
from tallyseal.core.schemas import RequestSchema
from tallyseal.directory.models import Member
from tallyseal.directory.schemas import ColumnValue, Value

MAX_SUGGESTED_VALUE_COUNT = 20


class MemberField(StrEnum):
    NAME = auto()
    EMAIL = auto()
    MEMBERSHIP_NUMBER = auto()
    LOCALE = auto()
    CUSTOM = auto()


class FilterOperator(StrEnum):
    EQUALS = auto()
    NOT_EQUALS = auto()
    CONTAINS = auto()
    IS_EMPTY = auto()
    IS_NOT_EMPTY = auto()


class MemberFilter(RequestSchema):
    """`label` names the column if `field` is `custom`. Comparisons ignore case."""

    field: MemberField
    label: Value = ""
    operator: FilterOperator
    value: Value = ""


async def _parse_filter(
    field: MemberField | None = None,
    label: Value = "",
    operator: FilterOperator = FilterOperator.EQUALS,
    value: Value = "",
) -> MemberFilter | None:
    if field is None:
        return None
    return MemberFilter(field=field, label=label, operator=operator, value=value)


FilterQuery = Annotated[MemberFilter | None, Depends(_parse_filter)]


def build_filter_condition(
    organisation: Organisation, member_filter: MemberFilter
) -> ColumnElement[bool]:
    column = func.lower(_build_column(organisation, member_filter.field, member_filter.label))
    value = func.lower(member_filter.value)
    match member_filter.operator:
        case FilterOperator.EQUALS:
            return column == value
        case FilterOperator.NOT_EQUALS:
            return column != value
        case FilterOperator.CONTAINS:
            return func.strpos(column, value) > 0
        case FilterOperator.IS_EMPTY:
            return column == ""
        case FilterOperator.IS_NOT_EMPTY:
            return column != ""
        case unknown_operator:
            assert_never(unknown_operator)


def list_frequent_values(
    session: Session, organisation: Organisation, label: str
) -> list[ColumnValue]:
    """Return the most frequent values of the custom column `label`."""
    value = Member.custom_data[label].astext
    values = (
        select(value.label("value"))
        .where(Member.organisation_id == organisation.id, value.is_not(None))
        .subquery()
    )
    rows = session.execute(
        select(func.min(values.c.value).label("value"), func.count().label("member_count"))
        .group_by(func.lower(values.c.value))
        .order_by(func.count().desc(), func.lower(values.c.value))
        .limit(MAX_SUGGESTED_VALUE_COUNT)
    )
    return [ColumnValue.model_validate(row) for row in rows]


def _build_column(
    organisation: Organisation, field: MemberField, label: str
) -> SQLColumnExpression[str]:
    """Return the column as text that is never null."""
    columns: dict[MemberField, SQLColumnExpression[str]] = {
        MemberField.NAME: Member.name,
        MemberField.EMAIL: Member.email,
        MemberField.MEMBERSHIP_NUMBER: func.coalesce(Member.membership_no, ""),
        MemberField.LOCALE: func.coalesce(cast(Member.locale, Text), organisation.locale.value),
        MemberField.CUSTOM: func.coalesce(Member.custom_data[label].astext, ""),
    }
    return columns[field]
