"""Writes the names of time-zone cities and countries from the CLDR data in Babel.

Hermes has no `Intl.DisplayNames`, and no engine gives a zone's city. A name is left out where the
lookup's fallback gives the same: English, and for a city the last segment of the IANA name.
"""

import json
from collections.abc import Mapping
from pathlib import Path

from babel.core import get_global

from tallyseal.core.inputs import Locale
from tallyseal.core.time_zones import find_time_zone_city
from tallyseal.core.translation import get_babel_locale
from tallyseal.elections.local_time import load_time_zone_names

REPOSITORY_DIRECTORY = Path(__file__).parents[1]
CITIES_DIRECTORY = REPOSITORY_DIRECTORY / "packages/i18n/src/cldr/cities"
COUNTRIES_PATH = REPOSITORY_DIRECTORY / "packages/i18n/src/cldr/countries.json"


def list_cities(locale: Locale) -> dict[str, str]:
    return {
        time_zone: city
        for time_zone in load_time_zone_names()
        if (city := find_time_zone_city(get_babel_locale(locale), time_zone))
    }


def list_countries(locale: Locale) -> dict[str, str]:
    names = get_babel_locale(locale).territories
    return {code: names[code] for code in get_global("territory_zones") if code.isalpha()}


def drop_fallback_names(names: Mapping[str, str], fallbacks: Mapping[str, str]) -> dict[str, str]:
    return {key: name for key, name in names.items() if name != fallbacks.get(key)}


def write_json(path: Path, content: object) -> None:
    text = json.dumps(content, ensure_ascii=False, indent="\t", sort_keys=True)
    path.write_text(f"{text}\n", encoding="utf-8")


def write_names() -> None:
    english_cities = list_cities(Locale.EN)
    english_countries = list_countries(Locale.EN)
    last_segments = {
        time_zone: time_zone.rpartition("/")[2].replace("_", " ")
        for time_zone in english_cities
        if "/" in time_zone
    }
    countries = {}
    for locale in Locale:
        is_english = locale is Locale.EN
        write_json(
            CITIES_DIRECTORY / f"{locale}.json",
            drop_fallback_names(
                list_cities(locale), last_segments if is_english else english_cities
            ),
        )
        countries[locale] = drop_fallback_names(
            list_countries(locale), {} if is_english else english_countries
        )
    write_json(COUNTRIES_PATH, countries)


if __name__ == "__main__":
    write_names()
