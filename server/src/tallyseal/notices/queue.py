"""Queues notices in the caller's transaction, and wakes a worker once it commits."""

from collections.abc import Mapping
from typing import Any
from uuid import UUID

from pydantic_core import to_jsonable_python
from sqlalchemy import Select, func, insert, literal, select
from sqlalchemy.orm import Session

from tallyseal.core.database import discard_cached_plans
from tallyseal.core.inputs import Locale
from tallyseal.core.jobs import dispatch_task_after_commit
from tallyseal.notices.models import Notice, NoticeKind

# By name, because `delivery` is in a higher layer.
SEND_TASK_NAME = "tallyseal.delivery.tasks.send_notices"


def wake_sender(session: Session) -> None:
    dispatch_task_after_commit(session, SEND_TASK_NAME)


def queue_notice(
    session: Session,
    kind: NoticeKind,
    *,
    recipient: str,
    locale: Locale,
    name: str = "",
    organisation_id: UUID | None = None,
    election_id: UUID | None = None,
    account_id: UUID | None = None,
    registrant_id: UUID | None = None,
    params: Mapping[str, object] | None = None,
) -> Notice:
    """Queue one notice. `params` reaches the composer as JSON and must hold no secret."""
    notice = Notice(
        kind=kind,
        recipient=recipient,
        recipient_name=name,
        locale=locale,
        organisation_id=organisation_id,
        election_id=election_id,
        account_id=account_id,
        registrant_id=registrant_id,
        params=to_jsonable_python(params or {}),
    )
    session.add(notice)
    wake_sender(session)
    return notice


def queue_notices(
    session: Session,
    kind: NoticeKind,
    recipients: Select[*tuple[Any, ...]],
    *,
    organisation_id: UUID | None,
    election_id: UUID | None = None,
    params: Mapping[str, object] | None = None,
) -> int:
    """Queue one notice per row of `recipients` in one statement, and return their count.

    The columns of `recipients` are labelled `recipient`, `recipient_name`, `locale`, and
    `registrant_id` or `account_id`.
    """
    constants = {
        "kind": kind,
        "organisation_id": organisation_id,
        "election_id": election_id,
        "params": to_jsonable_python(params or {}),
    }
    rows = select(
        recipients.subquery(),
        (func.row_number().over() - 1).label("batch_index"),
        *(
            literal(value, Notice.__table__.c[key].type).label(key)
            for key, value in constants.items()
        ),
    )
    statement = insert(Notice).from_select(list(rows.selected_columns.keys()), rows)
    session.flush()
    discard_cached_plans(session)
    result = session.connection().execute(statement.execution_options(preserve_rowcount=True))
    wake_sender(session)
    return result.rowcount
