"""Replaces a voter's credential. Nothing here reads whether the voter has voted."""

from sqlalchemy import select
from sqlalchemy.orm import Session

from tallyseal.core.errors import FieldError, InvalidInputError
from tallyseal.notices.models import Notice, NoticeKind
from tallyseal.registration.aliases import store_aliases
from tallyseal.registration.credentials import build_placeholder_hash
from tallyseal.registration.errors import RegistrationError
from tallyseal.registration.models import CredentialChange, CredentialChangeKind, Registrant
from tallyseal.registration.notices import queue_registrant_notice, withdraw_notices
from tallyseal.registration.review import require_on_roll
from tallyseal.registration.self_registration import is_address_registered

# Superseded by the new credential's mail. An amendment is not, so its bounce stays visible.
SUPERSEDED_KINDS = (NoticeKind.CREDENTIAL, NoticeKind.LOST_CODE, NoticeKind.REMINDER)


def replace_credential(
    session: Session, registrant: Registrant, kind: CredentialChangeKind
) -> Notice:
    """Void the credential now, and queue a new one for the same roll index.

    The caller holds the roll lock.
    """
    require_on_roll(registrant)
    registrant.credential_hash = build_placeholder_hash()
    session.add(
        CredentialChange(election_id=registrant.election_id, registrant_id=registrant.id, kind=kind)
    )
    withdraw_notices(session, registrant, SUPERSEDED_KINDS)
    params = {"isReplacement": True}
    return queue_registrant_notice(session, registrant, NoticeKind.CREDENTIAL, params)


def change_address(session: Session, registrant: Registrant, email: str) -> Notice:
    """Tell the old address, and queue a new credential to `email`. The caller holds the lock."""
    if is_address_registered(session, registrant.election_id, email):
        raise InvalidInputError({"email": FieldError(RegistrationError.ADDRESS_IN_USE)})
    old_address_notice = queue_registrant_notice(session, registrant, NoticeKind.ADDRESS_CHANGE)
    # The old address has usually bounced already, and a second bounce needs no attention.
    old_address_notice.is_resolved = True
    store_aliases(session, select(Registrant.id, Registrant.email).filter_by(id=registrant.id))
    registrant.email = email
    return replace_credential(session, registrant, CredentialChangeKind.ADDRESS_CHANGE)
