"""The wall-clock times and time zone that an organiser enters."""

from datetime import UTC, datetime
from functools import cache
from importlib.resources import files
from typing import Annotated
from zoneinfo import ZoneInfo

from pydantic import AfterValidator, NaiveDatetime, WithJsonSchema

from tallyseal.core.errors import FieldError, FieldErrorCode

SUPPORTED_YEARS = range(1970, 9000)


def resolve_local_time(local_time: datetime | None, time_zone: str) -> datetime | None:
    """Return the UTC instant at which clocks in `time_zone` show the naive `local_time`.

    Returns None if `local_time` is None or is skipped by a daylight saving transition. A time
    that occurs twice resolves to its first occurrence.
    """
    if local_time is None:
        return None
    zone = ZoneInfo(time_zone)
    instant = local_time.replace(tzinfo=zone).astimezone(UTC)
    return instant if instant.astimezone(zone).replace(tzinfo=None) == local_time else None


@cache
def load_time_zone_names() -> frozenset[str]:
    # Unlike `zoneinfo.available_timezones`, this excludes host files such as "localtime".
    return frozenset((files("tzdata") / "zones").read_text().split()) - {"Factory"}


def _check_time_zone_name(name: str) -> str:
    if name not in load_time_zone_names():
        raise FieldError(FieldErrorCode.INVALID_VALUE)
    return name


def _normalize_local_time(local_time: datetime) -> datetime:
    if local_time.year not in SUPPORTED_YEARS:
        raise FieldError(FieldErrorCode.INVALID_VALUE)
    return local_time.replace(microsecond=0)


TimeZoneName = Annotated[str, AfterValidator(_check_time_zone_name)]
LocalTime = Annotated[
    NaiveDatetime,
    AfterValidator(_normalize_local_time),
    # Not the format "date-time", which requires an offset.
    WithJsonSchema({"type": "string", "examples": ["2027-03-28T18:00:00"]}),
]
