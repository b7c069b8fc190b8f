import csv
import io

import pytest

from tallyseal.core.csv_export import encode_csv


def export_and_parse(rows):
    return list(csv.reader(io.StringIO(b"".join(encode_csv(rows)).decode("utf-8-sig"))))


@pytest.mark.parametrize("cell", ["=1+1", "+1", "-1", "@SUM(A1)", "\t=1"])
def test_formula_is_exported_as_text(cell):
    assert export_and_parse([[cell]]) == [[f"'{cell}"]]


def test_negative_number_stays_a_number():
    assert export_and_parse([[-1]]) == [["-1"]]


def test_rows_survive_quoting_and_chunking():
    rows = [[f'Żółć, "{index}"', "two\nlines"] for index in range(5000)]

    assert export_and_parse(rows) == rows
