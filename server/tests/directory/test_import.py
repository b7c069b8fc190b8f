import gzip
from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import pytest
from sqlalchemy import func, select, update

from tallyseal.directory import changes
from tallyseal.directory.imports import service, table
from tallyseal.directory.models import MemberImport
from tallyseal.directory.tasks import delete_expired_imports

HEADER = "Name,Email,Membership number\n"
ANN_AND_BO = HEADER + "Ann,ann@x.org,1\nBo,bo@x.org,2\n"


def test_preview_stores_no_member(api):
    preview = api.upload(ANN_AND_BO).json()

    assert preview["counts"] == {"addedCount": 2, "updatedCount": 0, "skippedCount": 0}
    assert api.read_members() == []


def test_repeated_rows_are_skipped_and_the_counts_equal_what_is_stored(api):
    lines = [f"Member {index},m{index % 104}@x.org," for index in range(115)]
    preview = api.upload(HEADER + "\n".join(lines)).json()

    counts = api.confirm(preview["id"]).json()

    assert counts == preview["counts"] == {"addedCount": 104, "updatedCount": 0, "skippedCount": 11}
    assert [(row["rowNumber"], row["firstRowNumber"]) for row in preview["skippedRows"]] == [
        (106 + index, 2 + index) for index in range(11)
    ]
    assert len(api.read_members()) == 104


@pytest.mark.parametrize(
    "lines",
    [
        "Ann, Ann@Example.org ,\nAnn,ann@example.org,",
        "Ann,ann@x.org,aw-1\nBo,bo@x.org,AW-1",
        "Ann,ann@x.org,İ1\nBo,bo@x.org,i1",
    ],
)
def test_keys_that_differ_in_case_or_spaces_are_one_person(api, lines):
    assert api.import_file(HEADER + lines) == (1, 0, 1)


@pytest.mark.parametrize(
    ("lines", "expected_counts", "expected_members"),
    [
        pytest.param(
            "Ann,new@x.org,1",
            (0, 1, 0),
            [("Bo", "bo@x.org", "2"), ("Ann", "new@x.org", "1")],
            id="by number",
        ),
        pytest.param(
            "Anna,ann@x.org,9",
            (0, 1, 0),
            [("Anna", "ann@x.org", "9"), ("Bo", "bo@x.org", "2")],
            id="by address",
        ),
        pytest.param(
            ",ann@x.org,",
            (0, 1, 0),
            [("Ann", "ann@x.org", "1"), ("Bo", "bo@x.org", "2")],
            id="empty cells keep the name and number",
        ),
        pytest.param(
            "Ann,bo@x.org,1\nBo,ann@x.org,2",
            (0, 2, 0),
            [("Bo", "ann@x.org", "2"), ("Ann", "bo@x.org", "1")],
            id="swapped addresses",
        ),
        pytest.param(
            "Cy,ann@x.org,3\nAnn,new@x.org,1",
            (1, 1, 0),
            [("Cy", "ann@x.org", "3"), ("Bo", "bo@x.org", "2"), ("Ann", "new@x.org", "1")],
            id="new member takes a replaced address",
        ),
        pytest.param(
            "Cy,ann@x.org,3\nAnn,bo@x.org,1",
            (0, 0, 2),
            [("Ann", "ann@x.org", "1"), ("Bo", "bo@x.org", "2")],
            id="collision skips the rows that depend on it",
        ),
    ],
)
def test_later_import_matches_members(api, lines, expected_counts, expected_members):
    api.import_file(ANN_AND_BO)

    assert api.import_file(HEADER + lines) == expected_counts
    assert api.read_keys() == expected_members


def test_later_import_changes_only_the_custom_columns_of_its_file(api):
    api.import_file("Email,Block,Flat,Role\nann@x.org,A,1,Chair")

    api.import_file("Email,BLOCK,Flat\nann@x.org,B,")

    assert api.read_members()[0][4] == {"Block": "B", "Role": "Chair"}


def test_import_does_not_match_members_of_another_organisation(api, other_api):
    other_api.import_file(ANN_AND_BO)

    assert api.import_file(ANN_AND_BO) == (2, 0, 0)


def test_new_member_without_a_name_is_named_by_address(api):
    api.import_file("ann@x.org")

    assert api.read_keys() == [("ann@x.org", "ann@x.org", None)]


def test_chosen_roles_replace_the_detected_ones(api):
    roles = ["name", "email", "membership_number", "ignored"]

    api.import_file("Who,Where,Card,Secret\nAnn,ann@x.org,7,x", roles=roles)

    assert api.read_members() == [("Ann", "ann@x.org", "7", None, {})]


@pytest.mark.parametrize(
    ("roles", "expected_code"),
    [
        (["email"], "invalid_input"),
        (["email", "email", "custom"], "invalid_input"),
        (["name", "custom", "custom"], "import_needs_email_column"),
    ],
)
def test_unusable_roles_are_refused(api, roles, expected_code):
    import_id = api.upload(ANN_AND_BO).json()["id"]

    assert api.confirm(import_id, roles=roles).json()["code"] == expected_code


def test_concurrent_confirmations_import_once(api):
    import_id = api.upload(ANN_AND_BO).json()["id"]

    with ThreadPoolExecutor(3) as executor:
        replies = list(executor.map(lambda _: api.confirm(import_id).json(), range(3)))

    assert replies == [{"addedCount": 2, "updatedCount": 0, "skippedCount": 0}] * 3


def test_failure_after_the_rows_are_written_imports_nothing(api, monkeypatch):
    def raise_error(*arguments):
        raise RuntimeError("injected failure")

    monkeypatch.setattr(service, "record_change", raise_error)

    with pytest.raises(RuntimeError, match="injected"):
        api.import_file(ANN_AND_BO)

    assert api.read_members() == []


def test_confirmation_deletes_the_uploaded_content(api, session):
    api.import_file(ANN_AND_BO)

    assert session.scalars(select(MemberImport.content)).all() == [None]


@pytest.mark.parametrize(("age_minutes", "expected_status"), [(119, 200), (121, 404)])
def test_unconfirmed_upload_expires_after_two_hours(api, session, age_minutes, expected_status):
    import_id = api.upload(ANN_AND_BO).json()["id"]
    created_at = func.now() - timedelta(minutes=age_minutes)
    session.execute(update(MemberImport).values(created_at=created_at))
    session.commit()

    delete_expired_imports()

    assert api.preview(import_id).status_code == expected_status


@pytest.mark.parametrize(
    ("content", "expected_code"),
    [
        (b"PK\x03\x04\x14\x00", "file_is_workbook"),
        (b"\xd0\xcf\x11\xe0\xa1\xb1", "file_is_workbook"),
        (b"%PDF-1.7", "file_is_pdf"),
        (b"\x89PNG\r\n", "file_is_image"),
        (b"\xff\xd8\xff\xe0", "file_is_image"),
        (gzip.compress(b"Email", mtime=0), "file_not_csv"),
        (bytes(range(256)), "file_encoding_unknown"),
        ("<html><table>", "file_not_csv"),
        ('[{"email": "a@x.org"}]', "file_not_csv"),
        ("", "file_empty"),
        (HEADER, "file_empty"),
        ("Name,Flat\nAnn,3", "file_has_no_addresses"),
        ('Name,Email,Note\nAnn,a@x.org,"tall\nBo,b@x.org,short', "file_has_unclosed_quote"),
        pytest.param("Email\n" + "," * 300_000, "file_row_too_long", id="long row"),
        pytest.param("a@x.org" + ",x" * 200, "file_has_too_many_columns", id="wide row"),
    ],
)
def test_unusable_file_is_refused_with_its_cause(api, content, expected_code):
    assert api.upload(content).json()["code"] == expected_code


def test_file_over_50_megabytes_is_refused(api):
    assert api.upload(b"x" * (50 * 2**20 + 1)).json()["params"] == {"limitMegabytes": 50}


def test_file_past_the_row_limit_is_refused(api, monkeypatch):
    monkeypatch.setattr(table, "MAX_MEMBER_COUNT", 1)

    assert api.upload(ANN_AND_BO).json()["code"] == "file_has_too_many_rows"


@pytest.mark.parametrize(
    ("limit_name", "expected_code"),
    [
        ("MAX_MEMBER_COUNT", "directory_full"),
        ("MAX_CUSTOM_COLUMN_COUNT", "too_many_custom_columns"),
    ],
)
def test_import_past_a_directory_limit_is_refused(api, monkeypatch, limit_name, expected_code):
    monkeypatch.setattr(changes, limit_name, 1)
    api.import_file("Email,Flat\nann@x.org,1")
    import_id = api.upload("Email,Block\nbo@x.org,A").json()["id"]

    assert api.confirm(import_id).json()["code"] == expected_code


def test_preview_lists_1000_skipped_rows_and_counts_all(api):
    preview = api.upload("Email\n" + "ann@x.org\n" * 1003).json()

    assert (len(preview["skippedRows"]), preview["counts"]["skippedCount"]) == (1000, 1002)
