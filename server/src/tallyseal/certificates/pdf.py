"""The Certificate of Election: one A4 landscape page. Coordinates are in points."""

from zoneinfo import ZoneInfo

import babel.dates

from tallyseal.certificates.schemas import CertificateItem
from tallyseal.certificates.seals_block import draw_seals
from tallyseal.core.inputs import Locale
from tallyseal.core.links import build_certificate_url
from tallyseal.core.settings import get_settings
from tallyseal.core.translation import get_babel_locale, translate
from tallyseal.documents.document import Document
from tallyseal.documents.styles import PALE_BLUE, PRIMARY, TEXT_SECONDARY, Box, TextStyle
from tallyseal.protocol.codes import split_into_groups
from tallyseal.results.stored_record import SealedResult

_MARGIN = 64
_CONTENT_WIDTH = 714
_LOGO_SIZE = 62
_FOOTER_TOP = 429
_QR_CODE_SIZE = 114

_CAPTION = TextStyle("sans", 13, TEXT_SECONDARY)
_OFFICE_SENTENCE = TextStyle("serif-text", 21)
_OFFICE_TITLE = _OFFICE_SENTENCE._replace(is_bold=True)


def render_certificate(
    locale: Locale, result: SealedResult, certificate: CertificateItem, tie_statement: str | None
) -> bytes:
    """`tie_statement` is the organiser's statement, if the holder was elected through one."""
    title = translate(locale, "certificates.title")
    font_files = get_settings().pdf_fallback_font_files
    document = Document("L", f"{title}: {certificate.holder_name}", locale, font_files)
    document.set_auto_page_break(False)
    document.add_page()
    _draw_frame(document)
    document.draw_logo((document.w - _LOGO_SIZE) / 2, 58, _LOGO_SIZE)

    def draw_centred_text(text: str, style: TextStyle, y: float, height: float) -> None:
        document.draw_text(text, style, Box(_MARGIN, y, _CONTENT_WIDTH, height), "C")

    configuration = result.configuration
    issue_date = babel.dates.format_date(
        certificate.issued_at.astimezone(ZoneInfo(configuration.time_zone)),
        "long",
        get_babel_locale(locale),
    )
    caption = translate(
        locale, "certificates.caption", election=configuration.title, date=issue_date
    )
    organisation_style = TextStyle("sans", 11, PRIMARY, is_bold=True, letter_spacing=2)
    draw_centred_text(title, TextStyle("serif-text", 34, is_bold=True), 128, 44)
    draw_centred_text(configuration.organisation_name.upper(), organisation_style, 170, 28)
    draw_centred_text(translate(locale, "certificates.certifies"), _CAPTION, 218, 18)
    draw_centred_text(certificate.holder_name, TextStyle("serif-text", 56, is_bold=True), 236, 72)
    _draw_office(document, locale, certificate.office_title, Box(_MARGIN, 308, _CONTENT_WIDTH, 32))
    draw_centred_text(caption, _CAPTION, 342, 26)
    if tie_statement is not None:
        statement = translate(locale, "certificates.tieStatement", statement=tie_statement)
        draw_centred_text(statement, _CAPTION._replace(size=10), 369, 34)

    document.draw_rule(_MARGIN, 407, _CONTENT_WIDTH, PALE_BLUE)
    draw_seals(document, locale, result, Box(_MARGIN, _FOOTER_TOP, 422, _QR_CODE_SIZE))
    _draw_verification(document, locale, certificate.verify_code, result.results_hash)
    return document.to_bytes()


def _draw_frame(document: Document) -> None:
    for inset, colour, line_width, radius in [(21, PRIMARY, 1.5, 12), (27, PALE_BLUE, 0.75, 7)]:
        with document.local_context(draw_color=colour, line_width=line_width):
            width, height = document.w - 2 * inset, document.h - 2 * inset
            document.rect(inset, inset, width, height, round_corners=True, corner_radius=radius)


def _draw_office(document: Document, locale: Locale, office_title: str, box: Box) -> None:
    """Draw the sentence that names the office, with the title in bold if it fits on one line."""
    marker = "\x00"
    prefix, suffix = translate(locale, "certificates.elected", office=marker).split(marker)
    runs = [(prefix, _OFFICE_SENTENCE), (office_title, _OFFICE_TITLE), (suffix, _OFFICE_SENTENCE)]
    width = sum(document.measure_width(text, style) for text, style in runs)
    if width > box.width:
        document.draw_text(prefix + office_title + suffix, _OFFICE_SENTENCE, box, "C")
        return
    document.set_xy(box.x + (box.width - width) / 2, box.y)
    for text, style in runs:
        if text:
            document.apply_style(style)
            document.cell(h=box.height, text=text)


def _draw_verification(
    document: Document, locale: Locale, verify_code: str, results_hash: str
) -> None:
    qr_code_x = _MARGIN + _CONTENT_WIDTH - _QR_CODE_SIZE
    url = build_certificate_url(verify_code, results_hash)
    document.draw_qr_code(url, qr_code_x, _FOOTER_TOP, _QR_CODE_SIZE)

    def draw_label(text: str, style: TextStyle, width: float, y: float, height: float) -> None:
        document.draw_text(text, style, Box(qr_code_x - 16 - width, y, width, height), "R")

    entry_address = build_certificate_url("").removeprefix("https://").rstrip("/")
    code = "-".join(split_into_groups(verify_code, 5))
    heading_style = TextStyle("sans", 13, is_bold=True)
    draw_label(translate(locale, "results.scanToCheck"), heading_style, 104, 446, 38)
    draw_label(entry_address, TextStyle("sans", 10, TEXT_SECONDARY), 150, 488, 16)
    draw_label(code, TextStyle("mono", 13, is_bold=True), 150, 508, 18)
