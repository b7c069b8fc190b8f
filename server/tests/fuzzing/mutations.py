"""Values that break databases, encoders and date arithmetic, and documents that hold them."""

HOSTILE_TEXTS = [
    "",
    " ",
    "a\x00b",
    "a\r\nBcc: x@example.org",
    "%_\\",
    "ß İ ﷺ \u202e \U0001f5f3 ²٣",
    "x" * 5000,
    "a\x00@example.org",
    "../../etc",
    "0001-01-01T00:00:00+23:59",
    "9999-12-31T23:59:59-23:59",
    "0001-01-01T00:00",
    "9999-12-31T23:59",
    "00" * 33,
    "ff" * 33,
]
# A lone surrogate fits in JSON, but not in a URL.
HOSTILE_JSON_TEXTS = [*HOSTILE_TEXTS, "\ud800"]
HOSTILE_NUMBERS = [-1, 0, 2**31, 2**63, 10**30, 0.5, float("nan"), float("inf")]


def iterate_mutations(value):
    """Yield copies of the JSON `value`, each with exactly one node replaced."""
    yield None
    match value:
        case dict():
            for key, item in value.items():
                yield from (value | {key: mutation} for mutation in iterate_mutations(item))
        case list():
            yield from ([], value * 2)
            for index, item in enumerate(value):
                for mutation in iterate_mutations(item):
                    yield [*value[:index], mutation, *value[index + 1 :]]
        case bool():
            yield not value
        case int():
            yield from HOSTILE_NUMBERS
        case _:
            yield from HOSTILE_JSON_TEXTS
