"""A voter's own request for a new credential, confirmed through a mailed link."""

import hashlib
from datetime import timedelta
from http import HTTPStatus

from sqlalchemy import select
from sqlalchemy.orm import Session

from tallyseal.core.errors import ApiError
from tallyseal.core.tokens import TokenClaims, decode_token, encode_token
from tallyseal.elections.models import PUBLISHED_STATES_BEFORE_CLOSE, Election
from tallyseal.live.events import EventKind, publish_event
from tallyseal.notices.models import NoticeKind
from tallyseal.registration.errors import RegistrationError
from tallyseal.registration.models import CredentialChangeKind, Registrant
from tallyseal.registration.notices import IS_ON_ROLL, queue_registrant_notice
from tallyseal.registration.replacement import replace_credential
from tallyseal.registration.roll_lock import lock_roll
from tallyseal.registration.schemas import NewCodeResult

LINK_LIFETIME_HOURS = 24
MAX_ELECTION_COUNT = 20
_PURPOSE = "new-code"


def queue_lost_code_notices(session: Session, email: str) -> None:
    """Mail a link for each current election in which `email` may vote. Changes no credential."""
    registrants = session.scalars(
        select(Registrant)
        .join(Election)
        .where(
            Registrant.email == email,
            IS_ON_ROLL,
            Election.state.in_(PUBLISHED_STATES_BEFORE_CLOSE),
        )
        .order_by(Election.closes_at)
        .limit(MAX_ELECTION_COUNT)
    )
    for registrant in registrants:
        queue_registrant_notice(session, registrant, NoticeKind.LOST_CODE)


def create_new_code_token(registrant: Registrant) -> str:
    claims = TokenClaims(registrant.id, _compute_token_version(registrant))
    return encode_token(_PURPOSE, claims, timedelta(hours=LINK_LIFETIME_HOURS))


def redeem_new_code_token(session: Session, token: str) -> NewCodeResult:
    claims = decode_token(_PURPOSE, token)
    registrant = session.get(Registrant, claims.subject_id) if claims else None
    if claims is None or registrant is None:
        raise _build_invalid_link_error()
    election = lock_roll(session, registrant.election_id)
    session.refresh(registrant)
    if claims.version != _compute_token_version(registrant):
        raise _build_invalid_link_error()
    replace_credential(session, registrant, CredentialChangeKind.LOST_CODE)
    publish_event(session, registrant.organisation_id, EventKind.NOTICES_CHANGED, election.id)
    return NewCodeResult(election_title=election.title, email=registrant.email)


def _compute_token_version(registrant: Registrant) -> str:
    """Any change of credential revokes the token, which makes it single-use."""
    return hashlib.sha256(f"{_PURPOSE}:{registrant.credential_hash}".encode()).hexdigest()[:16]


def _build_invalid_link_error() -> ApiError:
    return ApiError(
        HTTPStatus.BAD_REQUEST,
        RegistrationError.NEW_CODE_LINK_INVALID,
        "The token is invalid, expired or already used",
    )
