import pytest

from tallyseal.core.errors import FieldError
from tallyseal.core.inputs import normalize_email, normalize_line, normalize_multiline_text


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("  Łukasz Żółć ", "Łukasz Żółć"),
        ("Zoe\u0308", "Zo\u00eb"),
        ("Ann\r\nBcc: eve@example.org", "Ann Bcc: eve@example.org"),
        ("Ann\u2028\tLee", "Ann Lee"),
    ],
    ids=["trimmed", "composed", "header injection", "separators"],
)
def test_line_is_normalised(text, expected):
    assert normalize_line(text) == expected


def test_multiline_text_keeps_its_line_breaks():
    assert normalize_multiline_text("One\r\n\r\nTwo\n") == "One\n\nTwo"


@pytest.mark.parametrize(
    "text", ["a\x00b", "a\x1bb", "a\ud800b"], ids=["NUL", "escape", "surrogate"]
)
def test_unprintable_text_is_refused(text):
    with pytest.raises(FieldError):
        normalize_line(text)


def test_address_is_trimmed_and_lower_cased():
    assert normalize_email(" Ann@Example.ORG ") == "ann@example.org"


@pytest.mark.parametrize(
    "address", ["ann", "ann@", "a b@example.org", "a@example.org\nBcc: e@example.org"]
)
def test_malformed_address_is_refused(address):
    with pytest.raises(FieldError):
        normalize_email(address)
