"""An A4 document with embedded fonts, in which no character is dropped or read as markup."""

import io
import unicodedata
from collections.abc import Sequence
from pathlib import Path
from typing import Literal, cast

import segno
from fpdf import FPDF
from fpdf.enums import MethodReturnValue
from fpdf.fonts import TTFFont

from tallyseal.documents.styles import NAVY, Box, TextStyle

_ASSETS_DIRECTORY = Path(__file__).parent / "assets"
_FONT_NAMES = {"sans": "Roboto", "serif-text": "SourceSerif4", "mono": "RobotoMono"}
_MIN_FONT_SIZE = 4
_SHRINK_FACTOR = 0.95


class Document(FPDF):
    def __init__(
        self,
        orientation: Literal["P", "L"],
        title: str,
        language: str,
        fallback_font_files: Sequence[Path],
    ) -> None:
        """`fallback_font_files` are tried in order for a character that no bundled font has."""
        super().__init__(orientation, unit="pt", format="A4")
        self.set_title(title)
        self.set_lang(language)
        self.set_creator("Tallyseal")
        # Otherwise fpdf2 replaces "{nb}" in any text with the page count.
        self.alias_nb_pages("")
        self.c_margin = 0

        fonts_directory = _ASSETS_DIRECTORY / "fonts"
        for family, name in _FONT_NAMES.items():
            self.add_font(family, "", fonts_directory / f"{name}-Regular.ttf")
            self.add_font(family, "B", fonts_directory / f"{name}-SemiBold.ttf")
        self._fallback_families = ["sans"]
        # DejaVu Sans adds Arabic, Armenian, Georgian, Hebrew and many symbols.
        for index, path in enumerate([fonts_directory / "DejaVuSans.ttf", *fallback_font_files]):
            self.add_font(f"fallback-{index}", "", path)
            self._fallback_families.append(f"fallback-{index}")
        self.set_fallback_fonts(self._fallback_families, exact_match=False)
        # Kerning, combining marks and right-to-left scripts.
        self.set_text_shaping(True)

    def normalize_text(self, text: str) -> str:
        """Spell out, as `[U+XXXX]`, each character that no font has. fpdf2 would drop it."""
        return "".join(map(self._substitute_character, unicodedata.normalize("NFC", text)))

    def apply_style(self, style: TextStyle) -> None:
        self.set_font(style.family, "B" if style.is_bold else "", style.size)
        self.set_text_color(style.colour)
        self.set_char_spacing(style.letter_spacing)

    def measure_width(self, text: str, style: TextStyle) -> float:
        self.apply_style(style)
        return self.get_string_width(text)

    def measure_height(self, text: str, style: TextStyle, width: float) -> float:
        self.apply_style(style)
        lines = self.multi_cell(width, text=text, dry_run=True, output=MethodReturnValue.LINES)
        return len(cast(list[str], lines)) * style.line_height

    def draw_text(self, text: str, style: TextStyle, box: Box, align: str = "L") -> None:
        """Wrap `text`, shrink it until it fits `box`, and centre it vertically."""
        while (height := self.measure_height(text, style, box.width)) > box.height:
            if style.size <= _MIN_FONT_SIZE:
                break
            style = style._replace(size=style.size * _SHRINK_FACTOR)
        self.set_xy(box.x, box.y + (box.height - height) / 2)
        self.multi_cell(box.width, style.line_height, text, align=align)

    def draw_rule(self, x: float, y: float, width: float, colour: str) -> None:
        with self.local_context(draw_color=colour, line_width=0.75):
            self.line(x, y, x + width, y)

    def draw_logo(self, x: float, y: float, size: float) -> None:
        self.image(_ASSETS_DIRECTORY / "logo.svg", x, y, size, size)

    def draw_qr_code(self, url: str, x: float, y: float, size: float) -> None:
        """Draw a QR code that is also a link. The caller leaves its quiet zone blank."""
        buffer = io.BytesIO()
        segno.make_qr(url, error="m").save(buffer, kind="png", scale=12, border=0, dark=NAVY)
        self.image(buffer, x, y, size, size, link=url, alt_text=url)

    def to_bytes(self) -> bytes:
        return bytes(self.output())

    def _substitute_character(self, character: str) -> str:
        fonts = (self.current_font, *(self.fonts[family] for family in self._fallback_families))
        if character == "\n" or any(
            isinstance(font, TTFFont) and ord(character) in font.cmap for font in fonts
        ):
            return character
        if character.isspace():
            return " "
        is_invisible = unicodedata.category(character) == "Cf"
        return "" if is_invisible else f"[U+{ord(character):04X}]"
