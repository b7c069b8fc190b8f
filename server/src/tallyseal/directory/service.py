"""Adds, edits and deletes single members."""

from uuid import UUID, uuid4

from sqlalchemy import func, literal, select
from sqlalchemy.orm import Session

from tallyseal.access.dependencies import Actor, get_scoped
from tallyseal.core.errors import FieldError, InvalidInputError
from tallyseal.directory.audit_actions import DirectoryAction
from tallyseal.directory.changes import (
    lock_directory,
    record_change,
    require_capacity,
    resolve_custom_labels,
)
from tallyseal.directory.errors import DirectoryError
from tallyseal.directory.listeners import load_listeners
from tallyseal.directory.listing import count_members
from tallyseal.directory.models import Member
from tallyseal.directory.schemas import MemberInput


def create_member(session: Session, actor: Actor, member_input: MemberInput) -> Member:
    lock_directory(session, actor.organisation_id)
    require_capacity(count_members(session, actor.organisation_id) + 1)
    member = Member(id=uuid4(), organisation_id=actor.organisation_id)
    _apply_input(session, member, member_input)
    session.add(member)
    record_change(session, actor, DirectoryAction.MEMBER_ADDED, {"memberId": member.id})
    return member


def update_member(
    session: Session, actor: Actor, member_id: UUID, member_input: MemberInput
) -> Member:
    lock_directory(session, actor.organisation_id)
    member = get_scoped(session, actor, Member, member_id)
    if member_input.email != member.email:
        changes = select(
            literal(member.email).label("old_email"), literal(member_input.email).label("new_email")
        ).subquery()
        for listener in load_listeners():
            listener.handle_address_changes(session, actor.organisation_id, changes)
    _apply_input(session, member, member_input)
    record_change(session, actor, DirectoryAction.MEMBER_UPDATED, {"memberId": member.id})
    return member


def delete_member(session: Session, actor: Actor, member_id: UUID) -> None:
    lock_directory(session, actor.organisation_id)
    member = get_scoped(session, actor, Member, member_id)
    for listener in load_listeners():
        listener.handle_deletion(session, member)
    session.delete(member)
    # The deletion locks the member's registrants, and the audit chain must be locked last.
    session.flush()
    record_change(session, actor, DirectoryAction.MEMBER_DELETED, {"memberId": member_id})


def _apply_input(session: Session, member: Member, member_input: MemberInput) -> None:
    _validate_input(session, member, member_input)
    values = {field.label: field.value for field in member_input.custom_fields if field.value}
    labels = resolve_custom_labels(session, member.organisation_id, values)
    member.name = member_input.name
    member.email = member_input.email
    member.membership_no = member_input.membership_no or None
    member.locale = member_input.locale
    member.custom_data = {labels[label]: value for label, value in values.items()}


def _validate_input(session: Session, member: Member, member_input: MemberInput) -> None:
    labels = [field.label.casefold() for field in member_input.custom_fields]
    errors = {
        f"customFields.{index}.label": FieldError(DirectoryError.CUSTOM_LABEL_REPEATED)
        for index, label in enumerate(labels)
        if label in labels[:index]
    }
    has_same_email = Member.email == member_input.email
    has_same_number = func.lower(Member.membership_no) == func.lower(member_input.membership_no)
    for path, condition, code in [
        ("email", has_same_email, DirectoryError.MEMBER_EMAIL_IN_USE),
        ("membershipNo", has_same_number, DirectoryError.MEMBERSHIP_NUMBER_IN_USE),
    ]:
        if count_members(session, member.organisation_id, condition, Member.id != member.id):
            errors[path] = FieldError(code)
    if errors:
        raise InvalidInputError(errors)
