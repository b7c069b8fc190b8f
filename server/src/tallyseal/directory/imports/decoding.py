"""Refuses files that are not text, and proposes the encoding of the others."""

import codecs
import re
from itertools import islice

from tallyseal.directory.errors import DirectoryError
from tallyseal.directory.imports.file_error import UnreadableFileError
from tallyseal.directory.imports.schemas import TextEncoding

REPLACEMENT_CHARACTER = "\ufffd"

_SIGNATURES = {
    DirectoryError.FILE_IS_WORKBOOK: rb"PK\x03\x04|\xd0\xcf\x11\xe0",
    DirectoryError.FILE_IS_PDF: rb"%PDF-",
    DirectoryError.FILE_IS_IMAGE: (
        rb"\x89PNG|\xff\xd8\xff|GIF8[79]a|RIFF....WEBP|....ftyp(hei|mif|avif)|II\*\x00|MM\x00\*"
    ),
    DirectoryError.FILE_NOT_CSV: (
        rb"(?i)(\xef\xbb\xbf)?\s*(<\?xml|<!doctype|<html|<table|\{\\rtf|BEGIN:VCARD|\[?\s*\{\s*\")"
        rb"|\x1f\x8b|\xff\xfe\x00\x00|\x00\x00\xfe\xff"
    ),
}
_SAMPLE_SIZE = 4096
_MAX_CONTROL_CHARACTER_RATIO = 0.05
# In order of preference, for a tie.
_SINGLE_BYTE_ENCODINGS = (
    TextEncoding.WINDOWS_1252,
    TextEncoding.WINDOWS_1250,
    TextEncoding.ISO_8859_2,
    TextEncoding.MAC_ROMAN,
    TextEncoding.DOS_850,
)
# The alphabets of the supported languages, and Nordic letters, in which their users spell names.
_ACCENTED_LETTERS = "àáâãäåçèéêëìíîïñòóôõöøùúûüßœąćęłńśźż"


def require_text_file(content: bytes) -> None:
    for code, signature in _SIGNATURES.items():
        if re.match(signature, content[:_SAMPLE_SIZE], re.DOTALL):
            raise UnreadableFileError(code, f"The file's signature is not that of CSV: {code}")
    sample = content[:_SAMPLE_SIZE].decode(detect_encoding(content), errors="replace")
    control_count = len(re.findall("[\x00-\x08\x0e-\x19]", sample))
    if control_count > len(sample) * _MAX_CONTROL_CHARACTER_RATIO:
        raise UnreadableFileError(DirectoryError.FILE_NOT_CSV, "The file is binary")


def detect_encoding(content: bytes) -> TextEncoding:
    """Return the encoding that the preview starts with.

    General detectors rely on the statistics of prose, and misread lists of names.
    """
    sample = content[:_SAMPLE_SIZE]
    # In UTF-16, one byte of each Latin character is zero.
    if sample.startswith(codecs.BOM_UTF16_LE) or sample[1::2].count(0) > len(sample) / 4:
        return TextEncoding.UTF_16_LE
    if sample.startswith(codecs.BOM_UTF16_BE) or sample[::2].count(0) > len(sample) / 4:
        return TextEncoding.UTF_16_BE

    runs = islice(re.finditer(rb"[\x80-\xff]{1,100}", content), _SAMPLE_SIZE)
    non_ascii_bytes = b" ".join(run[0] for run in runs)
    # A few damaged bytes invalidate their rows, and must not change how the others are read.
    text = non_ascii_bytes.decode(errors="replace").replace(" ", "")
    if text.count(REPLACEMENT_CHARACTER) <= len(text) / 2:
        return TextEncoding.UTF_8
    return max(
        _SINGLE_BYTE_ENCODINGS,
        key=lambda encoding: _count_letters(non_ascii_bytes.decode(encoding, errors="replace")),
    )


def _count_letters(text: str) -> int:
    return sum(map(text.lower().count, _ACCENTED_LETTERS))
