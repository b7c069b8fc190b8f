"""Strings for mail and PDFs, from `locales/<locale>/<domain>.json` in i18next's format."""

import json
import re
from collections.abc import Iterator, Mapping
from datetime import datetime
from functools import cache
from importlib.resources import files
from typing import Any
from zoneinfo import ZoneInfo

import babel
import babel.dates
import babel.numbers

from tallyseal.core.inputs import Locale
from tallyseal.core.time_zones import find_time_zone_city, format_utc_offset

_PLACEHOLDER = re.compile(r"\{\{(\w+)\}\}")


def translate(locale: Locale, key: str, /, **params: object) -> str:
    """Return the string `<domain>.<dotted.key>` with its `{{placeholders}}` filled from `params`.

    A `count` selects the plural form `<key>_one`, `_few`, `_many` or `_other`. Integers are
    formatted for `locale`. A string that `locale` lacks is given in English.
    """
    count = params.get("count")
    template = _find_template(locale, key, count) or _find_template(Locale.EN, key, count)
    if template is None:
        raise KeyError(f"No string has the key {key}")

    def format_param(match: re.Match[str]) -> str:
        value = params[match[1]]
        return format_number(locale, value) if isinstance(value, int) else str(value)

    return _PLACEHOLDER.sub(format_param, template)


def format_number(locale: Locale, number: int) -> str:
    return babel.numbers.format_decimal(number, locale=get_babel_locale(locale))


def format_date_time(locale: Locale, instant: datetime, time_zone: str) -> str:
    """Return, for example, "28 March 2027, 18:00 (Paris time)"."""
    local_time = instant.astimezone(ZoneInfo(time_zone))
    babel_locale = get_babel_locale(locale)
    date_text = babel.dates.format_date(local_time, "long", babel_locale)
    time_text = babel.dates.format_time(local_time, "short", locale=babel_locale)
    city = find_time_zone_city(babel_locale, time_zone)
    zone_text = (
        translate(locale, "formats.timeZone", city=city) if city else format_utc_offset(local_time)
    )
    return f"{date_text}, {time_text} ({zone_text})"


@cache
def get_babel_locale(locale: Locale) -> babel.Locale:
    # CLDR's defaults for these two languages are American and Brazilian.
    return babel.Locale.parse({Locale.EN: "en_GB", Locale.PT: "pt_PT"}.get(locale, locale.value))


@cache
def load_catalogue(locale: Locale) -> Mapping[str, str]:
    """Return all strings of `locale` by their full key."""
    directory = files("tallyseal") / "locales" / locale.value
    domains = {
        file.name.removesuffix(".json"): json.loads(file.read_bytes())
        for file in directory.iterdir()
    }
    return dict(_flatten_strings(domains))


def _flatten_strings(tree: Mapping[str, Any], prefix: str = "") -> Iterator[tuple[str, str]]:
    for name, value in tree.items():
        if isinstance(value, str):
            yield f"{prefix}{name}", value
        else:
            yield from _flatten_strings(value, f"{prefix}{name}.")


def _find_template(locale: Locale, key: str, count: object) -> str | None:
    catalogue = load_catalogue(locale)
    if not isinstance(count, int):
        return catalogue.get(key)
    plural_form = get_babel_locale(locale).plural_form(count)
    return catalogue.get(f"{key}_{plural_form}") or catalogue.get(key)
