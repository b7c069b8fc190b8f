"""Reports changes of members to the packages in higher layers, which this one cannot import.

A package's `member_listener.py` implements `MemberListener`. It is called under the directory
lock, before the change is written.
"""

from collections.abc import Sequence
from functools import cache
from typing import Protocol, cast
from uuid import UUID

from sqlalchemy import Subquery
from sqlalchemy.orm import Session

from tallyseal.core.discovery import import_domain_modules
from tallyseal.directory.models import Member


class MemberListener(Protocol):
    def handle_address_changes(
        self, session: Session, organisation_id: UUID, changes: Subquery
    ) -> None:
        """`changes` has the columns `old_email` and `new_email`."""

    def handle_deletion(self, session: Session, member: Member) -> None: ...


@cache
def load_listeners() -> Sequence[MemberListener]:
    return cast("list[MemberListener]", import_domain_modules("member_listener"))
