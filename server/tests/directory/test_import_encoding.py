import pytest

from tallyseal.core.inputs import Locale
from tests.access.factories import create_account, create_organisation
from tests.directory.factories import DirectoryApi


def test_chosen_encoding_replaces_the_detected_one(api):
    import_id = api.upload("Name,Email\nDvořák,d@x.org".encode("cp1250")).json()["id"]

    preview = api.preview(import_id, encoding="windows-1250").json()

    assert preview["sampleMembers"][0]["name"] == "Dvořák"


def test_code_page_follows_the_language_of_the_organisation(session, client):
    account = create_account(session, create_organisation(session, locale=Locale.PL))

    preview = DirectoryApi(client, session, account).upload("Wąsik,w@x.org".encode("cp1250")).json()

    assert preview["sampleMembers"][0]["name"] == "Wąsik"


@pytest.mark.parametrize(
    ("locale", "name", "encoding", "expected_examples"),
    [
        (Locale.PL, "Zoë Lefèvre", "cp1252", ["Lefèvre", "Lefčvre"]),
        (Locale.DE, "Józef Wąsik", "cp1250", ["W¹sik", "Wąsik"]),
        (Locale.PL, "Jürgen Weiß", "cp1252", []),
        (Locale.PL, "Zoë Lefèvre", "utf-8", []),
    ],
)
def test_preview_offers_both_code_pages_if_they_give_different_text(
    session, client, locale, name, encoding, expected_examples
):
    account = create_account(session, create_organisation(session, locale=locale))
    content = f"Name,Email\n{name},a@x.org".encode(encoding)

    preview = DirectoryApi(client, session, account).upload(content).json()

    assert [choice["example"] for choice in preview["encodingChoices"]] == expected_examples


def test_confirmation_without_an_encoding_is_refused_if_the_code_pages_differ(api):
    import_id = api.upload("Name,Email\nJózef Wąsik,a@x.org".encode("cp1250")).json()["id"]

    assert api.confirm(import_id).json()["code"] == "file_encoding_unknown"
    assert api.read_members() == []


def test_confirmation_needs_no_encoding_if_the_code_pages_agree(api):
    api.import_file("Name,Email\nJürgen Weiß,a@x.org".encode("cp1252"))

    assert api.read_keys() == [("Jürgen Weiß", "a@x.org", None)]


def test_preview_with_a_chosen_encoding_offers_no_choice(api):
    import_id = api.upload("Name,Email\nLefèvre,a@x.org".encode("cp1252")).json()["id"]

    assert api.preview(import_id, encoding="windows-1252").json()["encodingChoices"] == []


@pytest.mark.parametrize("encoding", ["macintosh", "ibm850"])
def test_file_of_unknown_encoding_imports_once_the_encoding_is_given(api, encoding):
    content = "Name,Email\nInês Müßig,ines@x.org\nAnn Lee,ann@x.org".encode(encoding)
    assert api.upload(content).json()["code"] == "file_encoding_unknown"

    api.confirm(api.upload(content, encoding=encoding).json()["id"], encoding=encoding)

    assert api.read_keys()[1] == ("Inês Müßig", "ines@x.org", None)
