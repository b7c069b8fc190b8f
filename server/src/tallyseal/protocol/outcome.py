"""From decrypted totals to the outcome: quorum, seats, ties and motions. Integers only."""

from collections.abc import Mapping, Sequence

from tallyseal.protocol.ballot_rules import OptionKey
from tallyseal.protocol.configuration import Configuration, SealedMotion, SealedOffice, SealedQuorum
from tallyseal.protocol.record import RecordClosing
from tallyseal.protocol.tally import (
    MotionOutcome,
    OfficeTally,
    OptionTotal,
    QuorumOutcome,
    RecordAmendment,
    Tally,
)
from tallyseal.protocol.write_ins import OTHER_OPTION_ID


def build_tally(
    configuration: Configuration,
    closing: RecordClosing,
    amendments: Sequence[RecordAmendment],
    votes: Mapping[OptionKey, int],
) -> Tally:
    quorum = None
    if configuration.quorum is not None:
        required_count = compute_required_ballot_count(configuration.quorum, closing.roll_size)
        quorum = QuorumOutcome(
            required_ballot_count=required_count, met=closing.ballot_count >= required_count
        )
    is_quorum_met = quorum is None or quorum.met

    offices = []
    for office in configuration.offices:
        office_votes = {key.option_id: votes[key] for key in votes if key.office_id == office.id}
        if office.motion is None:
            offices.append(_decide_seats(office, office_votes, amendments, is_quorum_met))
        else:
            motion = _decide_motion(office.motion, office_votes, closing, is_quorum_met)
            totals = _list_totals(office_votes)
            offices.append(OfficeTally(office_id=office.id, totals=totals, motion=motion))

    return Tally(
        election_id=configuration.election_id,
        roll_size=closing.roll_size,
        ballot_count=closing.ballot_count,
        ballots_hash=closing.ballots_hash,
        encrypted_totals_hash=closing.encrypted_totals_hash,
        address_change_count=closing.address_change_count,
        amendments=list(amendments),
        write_ins=closing.write_ins,
        quorum=quorum,
        offices=offices,
    )


def compute_required_ballot_count(quorum: SealedQuorum, roll_size: int) -> int:
    if quorum.kind == "count":
        return quorum.value
    return _divide_rounding_up(quorum.value * roll_size, 100)


def _decide_seats(
    office: SealedOffice,
    votes: Mapping[str, int],
    amendments: Sequence[RecordAmendment],
    is_quorum_met: bool,
) -> OfficeTally:
    withdrawn_ids = {
        amendment.option_id
        for amendment in amendments
        if amendment.office_id == office.id and amendment.option_id is not None
    }
    eligible = {
        option_id: count
        for option_id, count in sorted(votes.items())
        if is_quorum_met and count > 0 and option_id not in {OTHER_OPTION_ID, *withdrawn_ids}
    }
    ranked_votes = sorted(eligible.values(), reverse=True) + [0] * (office.seats + 1)
    last_seat_votes, runner_up_votes = ranked_votes[office.seats - 1 : office.seats + 1]

    # No eligible total is 0, so there is no tie while seats are left over.
    tied_ids = [
        option_id
        for option_id, count in eligible.items()
        if count == last_seat_votes == runner_up_votes
    ]
    elected_ids = [option_id for option_id, count in eligible.items() if count > runner_up_votes]
    open_seat_count = office.seats - len(elected_ids)
    other_votes = votes.get(OTHER_OPTION_ID, 0)
    return OfficeTally(
        office_id=office.id,
        totals=_list_totals(votes),
        elected_option_ids=elected_ids,
        tied_option_ids=tied_ids,
        withdrawn_option_ids=sorted(withdrawn_ids),
        tied_seat_count=open_seat_count if tied_ids else 0,
        unfilled_seat_count=0 if tied_ids else open_seat_count,
        other_could_change_outcome=(
            is_quorum_met and other_votes > 0 and runner_up_votes + other_votes >= last_seat_votes
        ),
    )


def _decide_motion(
    motion: SealedMotion, votes: Mapping[str, int], closing: RecordClosing, is_quorum_met: bool
) -> MotionOutcome:
    base_count = {
        "yes_and_no": votes["yes"] + votes["no"],
        "ballots_cast": closing.ballot_count,
        "roll": closing.roll_size,
    }[motion.base]
    product = motion.numerator * base_count
    if motion.comparison == "at_least":
        required_yes_count = max(1, _divide_rounding_up(product, motion.denominator))
    else:
        required_yes_count = product // motion.denominator + 1
    return MotionOutcome(
        base_count=base_count,
        required_yes_count=required_yes_count,
        carried=is_quorum_met and votes["yes"] >= required_yes_count,
    )


def _list_totals(votes: Mapping[str, int]) -> list[OptionTotal]:
    return [OptionTotal(option_id=option_id, votes=votes[option_id]) for option_id in sorted(votes)]


def _divide_rounding_up(dividend: int, divisor: int) -> int:
    return (dividend + divisor - 1) // divisor
