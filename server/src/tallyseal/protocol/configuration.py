"""The configuration that Publish freezes."""

from dataclasses import dataclass
from functools import lru_cache
from typing import Literal
from uuid import UUID

from tallyseal.protocol.messages import FORMAT_VERSION, Hash, Hex, ProtocolMessage, Time
from tallyseal.protocol.seals import compute_config_seal

MOTION_OPTION_IDS = ("abstain", "no", "yes")
# Listed options and approved write-ins, over all offices.
MAX_OPTION_COUNT = 500


class SealedCandidate(ProtocolMessage):
    id: UUID
    name: str
    statement: str
    photo_hash: Hash | None
    write_in_id: Hash


class SealedMotion(ProtocolMessage):
    text: str
    numerator: int
    denominator: int
    comparison: Literal["at_least", "more_than"]
    base: Literal["yes_and_no", "ballots_cast", "roll"]


class SealedOffice(ProtocolMessage):
    id: UUID
    title: str
    seats: int
    candidates: list[SealedCandidate]
    motion: SealedMotion | None

    @property
    def listed_option_ids(self) -> set[str]:
        if self.motion is not None:
            return set(MOTION_OPTION_IDS)
        return {str(candidate.id) for candidate in self.candidates}


class SealedQuorum(ProtocolMessage):
    kind: Literal["count", "percentage"]
    value: int


class SealedRegistrationField(ProtocolMessage):
    id: UUID
    label: str
    type: Literal["text", "number", "choice"]
    required: bool
    pattern: str | None
    choices: list[str]


class KeyMember(ProtocolMessage):
    """A key holder's public part. The optional fields are None only for a server key."""

    account_id: UUID
    commitments: list[Hex]
    proof_of_knowledge: Hex | None
    transport_public_key: Hex | None


class ElectionKey(ProtocolMessage):
    holder: Literal["server", "board"]
    public_key: Hex
    attempt: int
    threshold: int
    members: list[KeyMember]


class Configuration(ProtocolMessage):
    format_version: Literal[1] = FORMAT_VERSION
    election_id: UUID
    organisation_name: str
    title: str
    time_zone: str
    opens_at: Time
    closes_at: Time
    allow_write_ins: bool
    random_candidate_order: bool
    quorum: SealedQuorum | None
    registration_fields: list[SealedRegistrationField]
    offices: list[SealedOffice]
    key: ElectionKey

    def accepts_write_ins(self, office: SealedOffice) -> bool:
        return self.allow_write_ins and office.motion is None


@dataclass(frozen=True)
class SealedConfiguration:
    """A configuration with the exact text that its seal covers."""

    configuration: Configuration
    configuration_json: str
    config_seal: str


def seal_configuration(configuration: Configuration) -> SealedConfiguration:
    text = configuration.to_canonical_json()
    return SealedConfiguration(configuration, text, compute_config_seal(text))


@lru_cache(maxsize=32)
def parse_configuration(configuration_json: str) -> SealedConfiguration:
    return SealedConfiguration(
        Configuration.model_validate_json(configuration_json),
        configuration_json,
        compute_config_seal(configuration_json),
    )
