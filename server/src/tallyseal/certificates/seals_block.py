"""The three seals, as the certificate and the officer's report print them."""

from tallyseal.core.inputs import Locale
from tallyseal.core.translation import translate
from tallyseal.documents.document import Document
from tallyseal.documents.styles import TEXT_SECONDARY, Box, TextStyle
from tallyseal.protocol.codes import split_into_groups
from tallyseal.results.stored_record import SealedResult

_ICON_SIZE = 24
_ROW_HEIGHT = 28


def format_hash(value: str) -> str:
    return " ".join(split_into_groups(value, 4))


def draw_seals(document: Document, locale: Locale, result: SealedResult, box: Box) -> None:
    seals = {
        "configuration": result.config_seal,
        "roll": result.roll_seal,
        "results": result.results_hash,
    }
    label_x = box.x + _ICON_SIZE + 9
    hash_x = box.x + 0.4 * box.width
    label_width = hash_x - label_x - 8
    font_size = box.width / 41
    row_pitch = (box.height - _ROW_HEIGHT) / (len(seals) - 1)
    for index, (name, value) in enumerate(seals.items()):
        y = box.y + index * row_pitch
        document.draw_logo(box.x, y + (_ROW_HEIGHT - _ICON_SIZE) / 2, _ICON_SIZE)
        document.draw_text(
            translate(locale, f"results.seals.{name}.title"),
            TextStyle("sans", font_size + 0.5, is_bold=True),
            Box(label_x, y, label_width, _ROW_HEIGHT / 2),
        )
        document.draw_text(
            translate(locale, f"results.seals.{name}.description"),
            TextStyle("sans", font_size, TEXT_SECONDARY),
            Box(label_x, y + _ROW_HEIGHT / 2, label_width, _ROW_HEIGHT / 2),
        )
        document.draw_text(
            "\n".join(map(format_hash, split_into_groups(value, 32))),
            TextStyle("mono", font_size),
            Box(hash_x, y, 0.6 * box.width, _ROW_HEIGHT),
        )
