import csv
import io

import pytest


def test_formulas_are_exported_as_text(api):
    api.create_member(name="=1+1", customFields=[{"label": "@SUM(A1)", "value": "+44 20"}])

    header, row = csv.reader(io.StringIO(api.export().decode("utf-8-sig")))

    assert (header[4], row[0], row[4]) == ("'@SUM(A1)", "'=1+1", "'+44 20")


@pytest.mark.parametrize("text", ["=1+1", "'=1", '="007"', "'t Hof", 'Ł; "Ż", \\N', "b@x.org"])
def test_export_imports_back_to_the_same_members(api, other_api, text):
    labels = [text, "Email", "First name", "Name", "Language"]
    api.create_member(
        name=text,
        email="+ann@example.org",
        membershipNo=text,
        locale="pl",
        customFields=[{"label": label, "value": text} for label in labels],
    )
    api.create_member(email="bo@example.org")

    assert other_api.import_file(api.export()) == (2, 0, 0)
    assert other_api.read_members() == api.read_members()
