"""The homomorphic sum of the ballots."""

from collections.abc import Sequence, Set
from dataclasses import dataclass
from uuid import UUID

from tallyseal.protocol.ballot import BallotOffice, Ciphertext, add_ciphertexts, decode_ciphertexts
from tallyseal.protocol.ballot_rules import OptionKey
from tallyseal.protocol.configuration import Configuration
from tallyseal.protocol.group import IDENTITY_ENCODING, Point, decode_point, encode_point
from tallyseal.protocol.hashing import compute_hash, encode_string, encode_u32
from tallyseal.protocol.messages import Hex, OptionId, ProtocolMessage
from tallyseal.protocol.write_ins import OTHER_OPTION_ID

# One call adds many points with a single field inversion, so terms are buffered per total.
_MAX_BUFFERED_TERM_COUNT = 128


class EncryptedTotal(ProtocolMessage):
    office_id: UUID
    option_id: OptionId
    pad: Hex
    data: Hex

    @property
    def ciphertext(self) -> Ciphertext:
        return Ciphertext(_decode_sum(self.pad), _decode_sum(self.data))


@dataclass(frozen=True)
class EncryptedTally:
    """The totals of a closed election, in protocol order, with what their hash covers."""

    config_seal: str
    ballots_hash: str
    ballot_count: int
    totals: Sequence[EncryptedTotal]

    def compute_hash(self) -> str:
        fields = [
            bytes.fromhex(self.config_seal + self.ballots_hash),
            encode_u32(self.ballot_count),
            encode_u32(len(self.totals)),
        ]
        for total in self.totals:
            fields += [
                encode_string(total.office_id),
                encode_string(total.option_id),
                bytes.fromhex(total.pad + total.data),
            ]
        return compute_hash("totals", *fields).hex()


class TotalsAccumulator:
    """Adds any number of ballots in bounded memory."""

    def __init__(self, configuration: Configuration, approved_write_ins: Set[OptionKey]) -> None:
        self._terms: dict[UUID, dict[str, list[Ciphertext]]] = {}
        for office in configuration.offices:
            option_ids = office.listed_option_ids
            option_ids |= {
                key.option_id for key in approved_write_ins if key.office_id == office.id
            }
            if configuration.accepts_write_ins(office):
                option_ids.add(OTHER_OPTION_ID)
            self._terms[office.id] = {option_id: [] for option_id in sorted(option_ids)}

    def add_ballot(self, offices: Sequence[BallotOffice]) -> None:
        for entry in offices:
            office_terms = self._terms[entry.office_id]
            for option_id, term in zip(entry.option_ids, decode_ciphertexts(entry), strict=True):
                terms = office_terms[option_id if option_id in office_terms else OTHER_OPTION_ID]
                terms.append(term)
                if len(terms) >= _MAX_BUFFERED_TERM_COUNT:
                    terms[:] = [add_ciphertexts(terms)]

    def compute_totals(self) -> list[EncryptedTotal]:
        totals = []
        for office_id, office_terms in self._terms.items():
            for option_id, terms in office_terms.items():
                pad, data = (encode_point(point).hex() for point in add_ciphertexts(terms))
                totals.append(
                    EncryptedTotal(office_id=office_id, option_id=option_id, pad=pad, data=data)
                )
        return totals


def _decode_sum(point_hex: str) -> Point:
    data = bytes.fromhex(point_hex)
    return None if data == IDENTITY_ENCODING else decode_point(data)
