"""Seals an election's rows into the protocol's configuration."""

from datetime import datetime

from tallyseal.elections.models import Election, Office
from tallyseal.protocol.configuration import (
    Configuration,
    ElectionKey,
    SealedCandidate,
    SealedMotion,
    SealedOffice,
    seal_configuration,
)
from tallyseal.protocol.write_ins import compute_write_in_id


def seal_election(
    election: Election, organisation_name: str, key: ElectionKey, published_at: datetime
) -> None:
    """Store the configuration of a validated draft with its seal, which freezes `election`."""
    configuration = Configuration.model_validate(
        {
            "election_id": election.id,
            "organisation_name": organisation_name,
            "title": election.title,
            "time_zone": election.time_zone,
            "opens_at": election.opens_at,
            "closes_at": election.closes_at,
            "allow_write_ins": election.allow_write_ins,
            "random_candidate_order": election.random_candidate_order,
            "quorum": election.quorum,
            "registration_fields": election.registration_fields,
            "offices": [_build_sealed_office(office) for office in election.offices],
            "key": key,
        }
    )
    sealed = seal_configuration(configuration)
    election.configuration = sealed.configuration_json
    election.config_seal = sealed.config_seal
    election.public_key = key.public_key
    election.published_at = published_at


def _build_sealed_office(office: Office) -> SealedOffice:
    return SealedOffice(
        id=office.id,
        title=office.title,
        seats=office.seats,
        motion=SealedMotion(**office.motion) if office.motion else None,
        candidates=[
            SealedCandidate(
                id=candidate.id,
                name=candidate.name,
                statement=candidate.statement,
                photo_hash=candidate.photo_hash,
                write_in_id=compute_write_in_id(office.id, candidate.name),
            )
            for candidate in office.candidates
        ],
    )
