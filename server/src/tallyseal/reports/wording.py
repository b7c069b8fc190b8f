"""The sentences of the officer's report."""

from collections.abc import Iterator, Sequence
from decimal import Decimal

import babel.numbers

from tallyseal.certificates.seals_block import format_hash
from tallyseal.core.inputs import Locale
from tallyseal.core.translation import format_date_time, format_number, get_babel_locale, translate
from tallyseal.protocol.configuration import SealedOffice
from tallyseal.protocol.election_key import compute_fingerprint
from tallyseal.protocol.record import RecordTieSettlement
from tallyseal.protocol.tally import OfficeTally, RecordAmendment
from tallyseal.results.stored_record import SealedResult


def describe_election(locale: Locale, result: SealedResult) -> Iterator[tuple[str, str]]:
    """Yield the label and value of each line of the summary."""
    configuration, tally = result.configuration, result.tally

    def get_text(key: str, **params: object) -> str:
        return translate(locale, f"reports.summary.{key}", **params)

    extensions = [amendment.closes_at for amendment in tally.amendments if amendment.closes_at]
    closes_at = max([configuration.closes_at, *extensions])
    time_zone = configuration.time_zone
    yield get_text("opened"), format_date_time(locale, configuration.opens_at, time_zone)
    yield get_text("closed"), format_date_time(locale, closes_at, time_zone)

    # Rounded down, so that a turnout just short of a quorum never reads as reaching it.
    fraction = Decimal(1000 * tally.ballot_count // max(tally.roll_size, 1)) / 1000
    percentage = babel.numbers.format_percent(
        fraction, locale=get_babel_locale(locale), decimal_quantization=False
    )
    turnout = get_text(
        "turnout", ballotCount=tally.ballot_count, rollSize=tally.roll_size, percentage=percentage
    )
    yield translate(locale, "results.turnout"), turnout
    if tally.quorum is not None:
        quorum_key = "quorumMet" if tally.quorum.met else "quorumMissed"
        yield get_text("quorum"), get_text(quorum_key, count=tally.quorum.required_ballot_count)
    yield get_text("addressChanges"), format_number(locale, tally.address_change_count)

    key = configuration.key
    holder = get_text(f"{key.holder}Key", threshold=key.threshold, memberCount=len(key.members))
    yield get_text("key"), holder
    if key.holder == "board":
        fingerprint = compute_fingerprint(configuration.election_id, key)
        yield get_text("fingerprint"), format_hash(fingerprint.upper())


def describe_outcome(
    locale: Locale,
    result: SealedResult,
    office: SealedOffice,
    tally: OfficeTally,
    settlements: Sequence[RecordTieSettlement],
) -> Iterator[str]:
    """Yield the notes under an office's totals."""
    if office.motion is not None and tally.motion is not None:
        rule = office.motion
        fraction = f"{rule.numerator}/{rule.denominator}"
        yield translate(locale, f"reports.motion.{rule.comparison}.{rule.base}", fraction=fraction)
        yield translate(
            locale,
            "reports.motion.arithmetic",
            baseCount=tally.motion.base_count,
            count=tally.motion.required_yes_count,
        )
    settlement = next((item for item in settlements if item.office_id == office.id), None)
    if settlement is not None:
        time = format_date_time(locale, settlement.settled_at, result.configuration.time_zone)
        yield translate(
            locale, "reports.office.tieSettled", time=time, statement=settlement.statement
        )
    elif tally.tied_seat_count:
        yield translate(locale, "reports.office.tie", count=tally.tied_seat_count)
    if tally.unfilled_seat_count:
        yield translate(locale, "reports.office.unfilled", count=tally.unfilled_seat_count)
    if tally.other_could_change_outcome:
        yield translate(locale, "reports.office.otherCouldChangeOutcome")


def describe_amendment(
    locale: Locale, result: SealedResult, amendment: RecordAmendment
) -> tuple[str, str]:
    """Return what changed, and when and why. A tallied election has no cancellation."""
    time_zone = result.configuration.time_zone
    if amendment.closes_at is not None:
        time = format_date_time(locale, amendment.closes_at, time_zone)
        change = translate(locale, "reports.amendments.extension", time=time)
    else:
        name = result.option_names[str(amendment.option_id)]
        change = translate(locale, "reports.amendments.withdrawal", name=name)
    time = format_date_time(locale, amendment.amended_at, time_zone)
    reason = translate(locale, "reports.amendments.reason", time=time, reason=amendment.reason)
    return change, reason
