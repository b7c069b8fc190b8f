"""Names the candidates that amendments refer to."""

from collections import defaultdict
from uuid import UUID

from sqlalchemy.orm import Session

from tallyseal.amendments.schemas import AmendmentDetails, AmendmentList, BallotCandidate
from tallyseal.elections.models import Election
from tallyseal.write_ins.ballot_options import list_approved_write_ins


def describe_amendments(session: Session, election: Election) -> AmendmentList:
    """Return the amendments in order, and the candidates who have not withdrawn."""
    candidates_by_key: dict[tuple[UUID | None, str | None], BallotCandidate] = {
        (candidate.office_id, candidate.option_id): candidate
        for candidate in _list_candidates(session, election)
    }
    amendments = [
        AmendmentDetails(
            id=amendment.id,
            kind=amendment.kind,
            reason=amendment.reason,
            amended_at=amendment.amended_at,
            closes_at=amendment.closes_at,
            candidate=candidates_by_key.pop((amendment.office_id, amendment.option_id), None),
        )
        for amendment in election.amendments
    ]
    return AmendmentList(
        amendments=amendments, standing_candidates=list(candidates_by_key.values())
    )


def _list_candidates(session: Session, election: Election) -> list[BallotCandidate]:
    write_ins_by_office = defaultdict(list)
    for write_in in list_approved_write_ins(session, election.id):
        write_ins_by_office[write_in.office_id].append((write_in.option_id, write_in.name))
    return [
        BallotCandidate(
            office_id=office.id, office_title=office.title, option_id=option_id, name=name
        )
        for office in election.offices
        for option_id, name in [
            *((str(candidate.id), candidate.name) for candidate in office.candidates),
            *write_ins_by_office[office.id],
        ]
    ]
