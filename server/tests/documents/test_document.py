from importlib.resources import files

import pytest
from fontTools.ttLib import TTFont

from tallyseal.documents.document import Document
from tallyseal.documents.styles import Box, TextStyle
from tests.documents.pdf_text import extract_text, read_pages

BOX = Box(50, 50, 400, 40)


def draw_text(text, fallback_font_files=()):
    document = Document("P", "Test", "en", fallback_font_files)
    document.add_page()
    document.draw_text(text, TextStyle("serif-text", 30, is_bold=True), BOX)
    return document


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        pytest.param("ŁukaszŻółć", "ŁukaszŻółć", id="Polish"),
        pytest.param("Zoe\u0308", "Zo\u00eb", id="decomposed"),
        pytest.param("Արամ", "Արամ", id="fallback font"),
        pytest.param("Li王", "Li[U+738B]", id="no font"),
        pytest.param("**a**{nb}[b](c)", "**a**{nb}[b](c)", id="markup"),
    ],
)
def test_no_character_vanishes(text, expected):
    assert extract_text(draw_text(text).to_bytes()) == expected


def test_a_configured_font_prints_a_character_that_no_bundled_font_has(tmp_path):
    font = TTFont(files("tallyseal.documents") / "assets/fonts/Roboto-Regular.ttf")
    for table in font["cmap"].tables:
        table.cmap = {ord("王"): "W"}
    font.save(tmp_path / "chinese.ttf")

    assert extract_text(draw_text("Li王", [tmp_path / "chinese.ttf"]).to_bytes()) == "Li王"


def test_long_text_shrinks_into_its_box():
    assert draw_text("W" * 120).y <= BOX.y + BOX.height


def test_fonts_are_embedded():
    (page,) = read_pages(draw_text("Ann").to_bytes())

    fonts = [font["/DescendantFonts"][0] for font in page["/Resources"]["/Font"].values()]
    assert {"/FontFile2" in font["/FontDescriptor"] for font in fonts} == {True}
