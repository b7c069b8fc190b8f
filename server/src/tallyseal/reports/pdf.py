"""The officer's report: A4 portrait, for the minutes. Lengths are in points."""

from collections.abc import Sequence
from typing import NamedTuple

from fpdf.enums import XPos, YPos

from tallyseal.certificates.seals_block import draw_seals
from tallyseal.core.inputs import Locale
from tallyseal.core.links import build_result_url
from tallyseal.core.settings import get_settings
from tallyseal.core.translation import format_number, translate
from tallyseal.documents.document import Document
from tallyseal.documents.styles import (
    DIVIDER,
    PALE_BLUE,
    PRIMARY,
    SUCCESS,
    TEXT_SECONDARY,
    Box,
    TextStyle,
)
from tallyseal.protocol.configuration import SealedOffice
from tallyseal.protocol.record import RecordTieSettlement
from tallyseal.protocol.tally import OfficeTally
from tallyseal.reports.totals import list_total_rows
from tallyseal.reports.wording import describe_amendment, describe_election, describe_outcome
from tallyseal.results.stored_record import SealedResult

_MARGIN = 56
_LOGO_SIZE = 44
_QR_CODE_SIZE = 108
_CELL_GAP = 12
_ROW_PADDING = 5
_SECTION_GAP = 22
# A heading needs this height below it, or it moves to the next page.
_MIN_SECTION_HEIGHT = 110
_VERIFICATION_SECTION_HEIGHT = 280

_BODY = TextStyle("sans", 10)
_STRONG = _BODY._replace(is_bold=True)
_NOTE = TextStyle("sans", 9.5, TEXT_SECONDARY)
_HEADING = TextStyle("serif-text", 15, is_bold=True)


class _Cell(NamedTuple):
    text: str
    style: TextStyle
    width_fraction: float
    align: str = "L"


class _Report(Document):
    def __init__(
        self, locale: Locale, result: SealedResult, settlements: Sequence[RecordTieSettlement]
    ) -> None:
        title = translate(locale, "reports.title")
        font_files = get_settings().pdf_fallback_font_files
        super().__init__("P", f"{title}: {result.configuration.title}", locale, font_files)
        self._locale = locale
        self._result = result
        self._settlements = settlements
        self.set_margins(_MARGIN, _MARGIN)
        self.set_auto_page_break(True, _MARGIN + 8)
        self.add_page()

    def footer(self) -> None:
        style = _NOTE._replace(size=8)
        y, width = self.h - _MARGIN + 6, self.epw
        page_number = self._get_text("pageNumber", page=self.page_no())
        self.draw_text(self._result.configuration.title, style, Box(_MARGIN, y, width - 80, 20))
        self.draw_text(page_number, style, Box(_MARGIN, y, width, 20), "R")

    def write_title(self) -> None:
        configuration = self._result.configuration
        width = self.epw - _LOGO_SIZE - _CELL_GAP
        self.draw_logo(self.w - _MARGIN - _LOGO_SIZE, _MARGIN, _LOGO_SIZE)
        self._write_paragraph(
            configuration.organisation_name, _STRONG._replace(colour=PRIMARY), width
        )
        self._write_paragraph(self._get_text("title"), _HEADING._replace(size=26), width)
        self._write_paragraph(configuration.title, TextStyle("serif-text", 15), width)
        self.ln(14)
        self.draw_rule(_MARGIN, self.y, self.epw, PALE_BLUE)
        for label, value in describe_election(self._locale, self._result):
            self._write_row([_Cell(label, _NOTE, 0.3), _Cell(value, _BODY, 0.7)])

    def write_office(self, office: SealedOffice, tally: OfficeTally) -> None:
        self._write_heading(office.title)
        if office.motion is None:
            self._write_paragraph(self._get_text("office.seats", count=office.seats), _NOTE)
        else:
            self._write_paragraph(office.motion.text, _BODY)
        columns = [self._get_text(f"columns.{name}") for name in ("option", "votes", "outcome")]
        self._write_totals_row(columns, [_NOTE] * 3)
        for row in list_total_rows(self._locale, self._result, tally, self._settlements):
            style = _STRONG if row.is_winner else _BODY
            outcome_style = style._replace(colour=SUCCESS) if row.is_winner else style
            texts = [row.name, format_number(self._locale, row.votes), row.outcome]
            self._write_totals_row(texts, [style, style, outcome_style])
        notes = describe_outcome(self._locale, self._result, office, tally, self._settlements)
        if text := " ".join(notes):
            self.ln(_ROW_PADDING)
            self._write_paragraph(text, _NOTE)

    def write_amendments(self) -> None:
        self._write_heading(self._get_text("amendments.heading"))
        for amendment in self._result.tally.amendments:
            change, reason = describe_amendment(self._locale, self._result, amendment)
            self._write_paragraph(change, _BODY)
            self._write_paragraph(reason, _NOTE)
            self.ln(_ROW_PADDING)

    def write_verification(self) -> None:
        self._write_heading(self._get_text("verification.heading"), _VERIFICATION_SECTION_HEIGHT)
        election_id = self._result.configuration.election_id
        description = self._get_text("verification.description", url=build_result_url(election_id))
        self._write_paragraph(description, _NOTE)
        y = self.y + _CELL_GAP
        seals_box = Box(_MARGIN, y, self.epw - _QR_CODE_SIZE - 16, _QR_CODE_SIZE)
        draw_seals(self, self._locale, self._result, seals_box)
        url = build_result_url(election_id, self._result.results_hash)
        self.draw_qr_code(url, self.w - _MARGIN - _QR_CODE_SIZE, y, _QR_CODE_SIZE)

        y += _QR_CODE_SIZE + 56
        for key, start, length in [("officer", 0, 0.6), ("date", 0.68, 0.32)]:
            box = Box(_MARGIN + start * self.epw, y, length * self.epw, 20)
            self.draw_rule(box.x, box.y, box.width, TEXT_SECONDARY)
            self.draw_text(self._get_text(f"signature.{key}"), _NOTE, box)

    def _get_text(self, key: str, **params: object) -> str:
        return translate(self._locale, f"reports.{key}", **params)

    def _reserve_height(self, height: float) -> None:
        if self.will_page_break(height):
            self.add_page()

    def _write_heading(self, text: str, section_height: float = _MIN_SECTION_HEIGHT) -> None:
        self.ln(_SECTION_GAP)
        self._reserve_height(section_height)
        self._write_paragraph(text, _HEADING)

    def _write_paragraph(self, text: str, style: TextStyle, width: float = 0) -> None:
        self.apply_style(style)
        self.multi_cell(
            width, style.line_height, text, align="L", new_x=XPos.LMARGIN, new_y=YPos.NEXT
        )
        self.ln(2)

    def _write_totals_row(self, texts: Sequence[str], styles: Sequence[TextStyle]) -> None:
        self._write_row(list(map(_Cell, texts, styles, (0.55, 0.17, 0.28), "LRL")))

    def _write_row(self, cells: Sequence[_Cell]) -> None:
        widths = [cell.width_fraction * self.epw - _CELL_GAP for cell in cells]
        height = 2 * _ROW_PADDING + max(
            self.measure_height(cell.text, cell.style, width)
            for cell, width in zip(cells, widths, strict=True)
        )
        self._reserve_height(height)
        x, y = self.l_margin, self.y
        for cell, width in zip(cells, widths, strict=True):
            self.draw_text(cell.text, cell.style, Box(x, y, width, height), cell.align)
            x += width + _CELL_GAP
        self.draw_rule(_MARGIN, y + height, self.epw, DIVIDER)
        self.set_y(y + height)


def render_report(
    locale: Locale, result: SealedResult, settlements: Sequence[RecordTieSettlement]
) -> bytes:
    report = _Report(locale, result, settlements)
    report.write_title()
    for office, tally in zip(result.configuration.offices, result.tally.offices, strict=True):
        report.write_office(office, tally)
    if result.tally.amendments:
        report.write_amendments()
    report.write_verification()
    return report.to_bytes()
