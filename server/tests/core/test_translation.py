import pytest

from tallyseal.core import translation
from tallyseal.core.inputs import Locale
from tallyseal.core.translation import translate

CATALOGUES = {
    Locale.EN: {"test.greeting": "Dear {{name}}", "test.votes_other": "{{count}} votes"},
    Locale.PL: {
        "test.votes_one": "{{count}} głos",
        "test.votes_few": "{{count}} głosy",
        "test.votes_many": "{{count}} głosów",
    },
}


@pytest.fixture(autouse=True)
def use_test_catalogues(monkeypatch):
    monkeypatch.setattr(translation, "load_catalogue", CATALOGUES.get)


@pytest.mark.parametrize(
    ("count", "expected"), [(1, "1 głos"), (22, "22 głosy"), (12, "12 głosów")]
)
def test_count_selects_the_plural_form(count, expected):
    assert translate(Locale.PL, "test.votes", count=count) == expected


def test_numbers_are_formatted():
    assert translate(Locale.EN, "test.votes", count=2320) == "2,320 votes"


def test_missing_string_is_given_in_english():
    assert translate(Locale.PL, "test.greeting", name="Zoë") == "Dear Zoë"


def test_placeholder_inside_a_value_stays_text():
    assert translate(Locale.EN, "test.greeting", name="{{name}}") == "Dear {{name}}"
