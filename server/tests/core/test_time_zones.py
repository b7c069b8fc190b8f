from datetime import UTC, datetime

import pytest

from tallyseal.core.inputs import Locale
from tallyseal.core.translation import format_date_time

INSTANT = datetime(2027, 3, 28, 16, tzinfo=UTC)


@pytest.mark.parametrize(
    ("locale", "time_zone", "expected"),
    [
        (Locale.EN, "Europe/Paris", "28 March 2027, 18:00 (Paris time)"),
        (Locale.DE, "Europe/Vienna", "28. März 2027, 18:00 (Ortszeit Wien)"),
        (Locale.EN, "Asia/Calcutta", "28 March 2027, 21:30 (Kolkata time)"),
    ],
)
def test_time_names_the_city_of_its_zone(locale, time_zone, expected):
    assert format_date_time(locale, INSTANT, time_zone) == expected


@pytest.mark.parametrize(
    ("time_zone", "expected"),
    [("UTC", "28 March 2027, 16:00 (UTC)"), ("Etc/GMT+5", "28 March 2027, 11:00 (UTC−05:00)")],
)
def test_time_in_a_zone_without_a_city_names_the_offset(time_zone, expected):
    assert format_date_time(Locale.EN, INSTANT, time_zone) == expected
