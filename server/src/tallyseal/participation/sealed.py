"""A published election in the protocol's terms."""

from tallyseal.core.errors import NotFoundError
from tallyseal.elections.models import Election
from tallyseal.protocol.configuration import SealedConfiguration, parse_configuration
from tallyseal.protocol.tally import RecordAmendment


def get_sealed_configuration(election: Election) -> SealedConfiguration:
    if election.configuration is None:
        raise NotFoundError("Published election")
    return parse_configuration(election.configuration)


def list_record_amendments(election: Election) -> list[RecordAmendment]:
    return [RecordAmendment.model_validate(amendment) for amendment in election.amendments]
