"""Deletes an organisation. Its published elections stay, without personal data of voters."""

from uuid import UUID

from sqlalchemy import delete, exists, or_, select, update
from sqlalchemy.orm import Session

from tallyseal.access.models import Account, Organisation
from tallyseal.elections.models import Candidate, Election, ElectionState
from tallyseal.invitations.models import Invitation
from tallyseal.photos.models import Photo
from tallyseal.write_ins.models import WriteIn, WriteInStatus

# Counting reads the roll, which is deleted with the organisation.
_UNFINISHED_STATES = (ElectionState.PUBLISHED, ElectionState.OPEN, ElectionState.CLOSED)


def has_unfinished_election(session: Session, organisation_id: UUID) -> bool:
    is_unfinished = exists().where(
        Election.organisation_id == organisation_id, Election.state.in_(_UNFINISHED_STATES)
    )
    return session.execute(select(is_unfinished)).scalar_one()


def lock_elections(session: Session, organisation_id: UUID) -> None:
    """Keep any draft from being published until this transaction ends."""
    session.execute(
        select(Election.id).filter_by(organisation_id=organisation_id).with_for_update()
    )


def delete_organisation(session: Session, organisation_id: UUID) -> None:
    """Foreign keys delete the rest: rolls, the directory, notices, polls, offers and the audit."""
    is_own_election = Election.organisation_id == organisation_id
    session.execute(delete(Election).where(is_own_election, Election.published_at.is_(None)))
    # Names that voters typed. The record holds only the approved ones.
    session.execute(
        delete(WriteIn).where(
            WriteIn.election_id.in_(select(Election.id).where(is_own_election)),
            WriteIn.status != WriteInStatus.APPROVED,
        )
    )
    session.execute(
        delete(Photo).where(
            or_(Photo.organisation_id == organisation_id, Photo.organisation_id.is_(None)),
            ~exists().where(Candidate.photo_hash == Photo.hash),
        )
    )
    # Invitations are deleted first, so that no account joins after the update below.
    session.execute(delete(Invitation).filter_by(organisation_id=organisation_id))
    session.execute(
        update(Account)
        .filter_by(organisation_id=organisation_id)
        .values(organisation_id=None, role=None)
    )
    session.execute(delete(Organisation).filter_by(id=organisation_id))
