"""Refuses files that are not text, and proposes the encoding of the others."""

import re

from charset_normalizer import from_bytes

from tallyseal.core.inputs import Locale
from tallyseal.directory.errors import DirectoryError
from tallyseal.directory.imports.file_error import UnreadableFileError
from tallyseal.directory.imports.schemas import EncodingChoice, TextEncoding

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
# By charset-normalizer's names. Without "ascii" it often prefers a code page to valid UTF-8.
_UNICODE_ENCODINGS = {
    "ascii": TextEncoding.UTF_8,
    "utf_8": TextEncoding.UTF_8,
    "utf_16_le": TextEncoding.UTF_16_LE,
    "utf_16_be": TextEncoding.UTF_16_BE,
}
_WESTERN_CODE_PAGE = {"cp1252": TextEncoding.WINDOWS_1252}
_CENTRAL_CODE_PAGE = {"cp1250": TextEncoding.WINDOWS_1250}
_CODE_PAGES = (TextEncoding.WINDOWS_1252, TextEncoding.WINDOWS_1250)
_DIFFERING_BYTES = bytes(
    byte
    for byte in range(256)
    if len({bytes([byte]).decode(code_page, "replace") for code_page in _CODE_PAGES}) > 1
)
_MAX_WORD_PART_LENGTH = 20
_NON_LETTER = re.compile(rb"[^A-Za-z\x80-\xff]")


def require_text_file(content: bytes) -> None:
    for code, signature in _SIGNATURES.items():
        if re.match(signature, content[:_SAMPLE_SIZE], re.DOTALL):
            raise UnreadableFileError(code, f"The file's signature is not that of CSV: {code}")


def detect_encoding(content: bytes, locale: Locale) -> TextEncoding:
    """Choose between Unicode and the Windows code page of `locale`.

    A list of names has too little text to tell several code pages apart.
    """
    code_page = _CENTRAL_CODE_PAGE if locale is Locale.PL else _WESTERN_CODE_PAGE
    encodings = _UNICODE_ENCODINGS | code_page
    match = from_bytes(content, cp_isolation=list(encodings), preemptive_behaviour=False).best()
    if match is None:
        raise UnreadableFileError(
            DirectoryError.FILE_ENCODING_UNKNOWN,
            f"The file is in none of the encodings {', '.join(encodings)}; set `encoding`",
        )
    return encodings[match.encoding]


def list_encoding_choices(content: bytes, detected_encoding: TextEncoding) -> list[EncodingChoice]:
    """Return a word of `content` in both Windows code pages, unless they give the same text."""
    difference = re.search(b"[%b]" % _DIFFERING_BYTES, content)
    if detected_encoding not in _CODE_PAGES or difference is None:
        return []
    index = difference.start()
    prefix = _NON_LETTER.split(content[max(0, index - _MAX_WORD_PART_LENGTH) : index])[-1]
    word = prefix + _NON_LETTER.split(content[index : index + _MAX_WORD_PART_LENGTH])[0]
    return [
        EncodingChoice(encoding=code_page, example=word.decode(code_page, "replace"))
        for code_page in _CODE_PAGES
    ]
