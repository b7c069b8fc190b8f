"""The totals in words, shared by the report and the CSV export."""

from collections.abc import Iterator, Sequence
from typing import NamedTuple

from tallyseal.core.inputs import Locale
from tallyseal.core.translation import translate
from tallyseal.protocol.record import RecordTieSettlement
from tallyseal.protocol.tally import OfficeTally
from tallyseal.protocol.write_ins import OTHER_OPTION_ID
from tallyseal.results.stored_record import SealedResult


class TotalRow(NamedTuple):
    name: str
    votes: int
    outcome: str
    is_winner: bool


def list_total_rows(
    locale: Locale,
    result: SealedResult,
    office: OfficeTally,
    settlements: Sequence[RecordTieSettlement],
) -> list[TotalRow]:
    """Return Yes, No and Abstain, or the candidates by votes and then "Other write-in"."""
    votes = {total.option_id: total.votes for total in office.totals}

    def build_fixed_row(option_id: str, outcome: str = "", is_winner: bool = False) -> TotalRow:
        name = translate(locale, f"reports.options.{option_id}")
        return TotalRow(name, votes[option_id], outcome, is_winner)

    if office.motion is not None:
        outcome_key = "carried" if office.motion.carried else "notCarried"
        outcome = translate(locale, f"reports.outcomes.{outcome_key}")
        yes_row = build_fixed_row("yes", outcome, office.motion.carried)
        return [yes_row, build_fixed_row("no"), build_fixed_row("abstain")]

    outcome_keys = _get_outcome_keys(office, settlements)
    rows = []
    for option_id in votes.keys() - {OTHER_OPTION_ID}:
        key = outcome_keys.get(option_id)
        outcome = translate(locale, f"reports.outcomes.{key}") if key else ""
        is_winner = key in ("elected", "electedAfterTie")
        rows.append(TotalRow(result.option_names[option_id], votes[option_id], outcome, is_winner))
    rows.sort(key=lambda row: (-row.votes, not row.is_winner, row.name))
    return [*rows, build_fixed_row(OTHER_OPTION_ID)] if OTHER_OPTION_ID in votes else rows


def generate_totals_table(
    locale: Locale, result: SealedResult, settlements: Sequence[RecordTieSettlement]
) -> Iterator[Sequence[str | int]]:
    columns = ("office", "option", "votes", "outcome")
    yield [translate(locale, f"reports.columns.{column}") for column in columns]
    for office, tally in zip(result.configuration.offices, result.tally.offices, strict=True):
        for row in list_total_rows(locale, result, tally, settlements):
            yield [office.title, row.name, row.votes, row.outcome]


def _get_outcome_keys(
    office: OfficeTally, settlements: Sequence[RecordTieSettlement]
) -> dict[str, str]:
    settled_ids = [
        option_id
        for settlement in settlements
        if settlement.office_id == office.office_id
        for option_id in settlement.elected_option_ids
    ]
    return (
        dict.fromkeys(office.withdrawn_option_ids, "withdrawn")
        | dict.fromkeys(office.elected_option_ids, "elected")
        | dict.fromkeys(office.tied_option_ids, "tied")
        | dict.fromkeys(settled_ids, "electedAfterTie")
    )
