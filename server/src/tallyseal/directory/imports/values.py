"""Reads addresses and languages from cells."""

import re
from functools import cache, lru_cache

import babel

from tallyseal.core.errors import FieldError
from tallyseal.core.inputs import MAX_EMAIL_LENGTH, Locale, normalize_email
from tallyseal.core.search import fold_text

_ADDRESS_SHAPE = re.compile(r"[^\s@,;|]+@[^\s@,;|]+")
_WRAPPED_ADDRESS = re.compile(r"(?:[^<>@]*<([^<>]+)>|mailto:(.+))")
_INVISIBLE_CHARACTERS = re.compile("[\u200b\u200e\u200f\u202a-\u202e\u2060\ufeff]")
_PLAIN_ADDRESS = re.compile(r"(?=[^@]{1,64}@)[a-z0-9_+-]+(?:\.[a-z0-9_+-]+)*@([a-z0-9.-]+)")


def has_address_shape(cell: str) -> bool:
    return _ADDRESS_SHAPE.fullmatch(_unwrap_address(cell)) is not None


def parse_email(cell: str) -> str:
    """Like `normalize_email`, and also reads `Ann <a@b.org>` and `mailto:`. Raises FieldError."""
    address = _unwrap_address(cell)
    # Validating the domain takes most of the time, and a list has few distinct domains.
    plain_address = len(address) <= MAX_EMAIL_LENGTH and _PLAIN_ADDRESS.fullmatch(address)
    if plain_address and _is_normalized_domain(plain_address[1]):
        return address
    return normalize_email(address)


@lru_cache(maxsize=256)
def parse_locale(cell: str) -> Locale | None:
    """Read a code (`de`, `pt-BR`) or the name of a language in any supported language."""
    return _build_locales_by_name().get(re.split("[-_ (]", fold_text(cell))[0])


def _unwrap_address(cell: str) -> str:
    text = _INVISIBLE_CHARACTERS.sub("", cell).strip().lower()
    wrapped_address = _WRAPPED_ADDRESS.fullmatch(text)
    return (wrapped_address[1] or wrapped_address[2]) if wrapped_address else text


@lru_cache(maxsize=10_000)
def _is_normalized_domain(domain: str) -> bool:
    try:
        return normalize_email(f"a@{domain}") == f"a@{domain}"
    except FieldError:
        return False


@cache
def _build_locales_by_name() -> dict[str, Locale]:
    names = {
        fold_text(babel.Locale(display_locale).languages[locale]): locale
        for display_locale in Locale
        for locale in Locale
    }
    return names | {locale.value: locale for locale in Locale}
