"""Names IANA time zones. `packages/i18n` applies the same rules in the app and the web pages."""

from datetime import datetime

import babel
import babel.dates
from babel.core import get_global


def find_time_zone_city(locale: babel.Locale, time_zone: str) -> str | None:
    """Return CLDR's city for `time_zone`, or None for a zone without one, such as UTC."""
    canonical_name = get_global("zone_aliases").get(time_zone, time_zone)
    if "/" not in canonical_name or canonical_name.startswith("Etc/"):
        return None
    return babel.dates.get_timezone_location(canonical_name, locale, return_city=True)


def format_utc_offset(local_time: datetime) -> str:
    """Return, for example, "UTC+05:30", or "UTC" for a zero offset."""
    if not local_time.utcoffset():
        return "UTC"
    offset = f"{local_time:%z}".replace("-", "−")
    return f"UTC{offset[:3]}:{offset[3:5]}"
