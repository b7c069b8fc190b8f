"""Conversion of the wall-clock times that an organiser enters."""

from datetime import UTC, datetime
from zoneinfo import ZoneInfo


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
