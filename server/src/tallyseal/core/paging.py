"""Keyset paging: a cursor holds the sort key of the last row of its page."""

import base64
from collections.abc import Callable, Sequence
from dataclasses import dataclass
from typing import Annotated, Any, Generic, TypeVar

from fastapi import Depends, Query
from pydantic import TypeAdapter
from pydantic_core import from_json, to_json
from sqlalchemy import ColumnElement, Row, Select, SQLColumnExpression, literal, tuple_
from sqlalchemy.exc import DataError
from sqlalchemy.orm import Session

from tallyseal.core.errors import FieldError, FieldErrorCode, InvalidInputError
from tallyseal.core.inputs import SINGLE_LINE
from tallyseal.core.schemas import ResponseSchema

DEFAULT_PAGE_SIZE = 50
MAX_PAGE_SIZE = 200

ItemT = TypeVar("ItemT")


class Page(ResponseSchema, Generic[ItemT]):
    items: list[ItemT]
    next_cursor: str | None


@dataclass(frozen=True)
class PageRequest:
    cursor: str | None = None
    limit: int = DEFAULT_PAGE_SIZE


async def _parse_page_request(
    cursor: Annotated[str | None, Query(max_length=4096)] = None,
    limit: Annotated[int, Query(ge=1, le=MAX_PAGE_SIZE)] = DEFAULT_PAGE_SIZE,
) -> PageRequest:
    return PageRequest(cursor, limit)


Paging = Annotated[PageRequest, Depends(_parse_page_request)]
Search = Annotated[str, Query(max_length=200), SINGLE_LINE]


def fetch_page(
    session: Session,
    statement: Select[*tuple[Any, ...]],
    paging: PageRequest,
    *,
    order_by: Sequence[SQLColumnExpression[Any]],
    build_item: Callable[[Row[*tuple[Any, ...]]], ItemT],
    descending: bool = False,
) -> Page[ItemT]:
    """Return one page of `statement`.

    The columns of `order_by` must be typed, not null and together unique. They are appended to
    each row that `build_item` receives, so read that row by index or name.
    """
    keys: list[ColumnElement[Any]] = [column.label(None) for column in order_by]
    statement = (
        statement.add_columns(*keys)
        .order_by(*(column.desc() if descending else column for column in order_by))
        .limit(paging.limit + 1)
    )
    if paging.cursor is not None:
        sort_key, boundary = tuple_(*order_by), _decode_cursor(paging.cursor, keys)
        statement = statement.where(sort_key < boundary if descending else sort_key > boundary)
    try:
        rows = session.execute(statement).all()
    except DataError as error:
        # A value of the right type that PostgreSQL cannot hold, such as text with NUL.
        raise _build_cursor_error() from error

    page_rows = rows[: paging.limit]
    next_cursor = _encode_cursor(page_rows[-1][-len(keys) :]) if len(rows) > paging.limit else None
    return Page(items=[build_item(row) for row in page_rows], next_cursor=next_cursor)


def _encode_cursor(values: Sequence[object]) -> str:
    return base64.urlsafe_b64encode(to_json(values)).decode()


def _decode_cursor(cursor: str, keys: Sequence[ColumnElement[Any]]) -> ColumnElement[Any]:
    try:
        values = from_json(base64.urlsafe_b64decode(cursor))
        return tuple_(
            *(
                literal(TypeAdapter(key.type.python_type).validate_python(value), key.type)
                for key, value in zip(keys, values, strict=True)
            )
        )
    except (ValueError, TypeError) as error:
        raise _build_cursor_error() from error


def _build_cursor_error() -> InvalidInputError:
    return InvalidInputError({"cursor": FieldError(FieldErrorCode.INVALID_VALUE)})
