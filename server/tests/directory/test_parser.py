import csv
import io

import pytest
from hypothesis import given
from hypothesis import strategies as st

from tallyseal.core.errors import ApiError, FieldError
from tallyseal.core.inputs import Locale, normalize_email
from tallyseal.directory.imports.rows import MemberRow
from tallyseal.directory.imports.values import parse_email
from tests.directory.factories import parse_file

HEADER = ["Name", "Email", "Membership number", "Building"]
ROWS = [
    ["Chloé Müßig", "chloe@example.org", "00731", "Tower 1"],
    ["D'Arcy, Seán", "sean+union@example.org", "00732", ""],
    ["Inês Muñoz", "ines@example.org", "", "Tower 2"],
]


def format_csv(rows, **dialect):
    buffer = io.StringIO()
    csv.writer(buffer, **dialect).writerows(rows)
    return buffer.getvalue()


def parse_values(content):
    _, rows = parse_file(content)
    return [[row.name, row.email, row.membership_no or "", *row.custom_values] for row in rows]


CLEAN = format_csv([HEADER, *ROWS])
SEMICOLONS = format_csv([HEADER, *ROWS], delimiter=";")
TABS = format_csv([HEADER, *ROWS], delimiter="\t")
VARIANTS = {
    "clean": CLEAN,
    "UTF-8 BOM": CLEAN.encode("utf-8-sig"),
    "German Excel": SEMICOLONS.replace("Email", "E-Mail-Adresse")
    .replace("Membership number", "Mitgliedsnummer")
    .encode("cp1252"),
    "Unicode text": TABS.encode("utf-16"),
    "UTF-16 big endian without BOM": TABS.encode("utf-16be"),
    "carriage returns": CLEAN.replace("\r\n", "\r"),
    "DOS end of file": CLEAN + "\x1a",
    "sep line": "sep=;\n" + SEMICOLONS,
    "decomposed": CLEAN.replace("é", "e\u0301"),
    "all quoted": format_csv([HEADER, *ROWS], quoting=csv.QUOTE_ALL),
    "title and empty rows": format_csv([["Email list", ""], [""] * 4, HEADER, *ROWS, [], [""]]),
    "title with an address": format_csv([["Contact", "office@example.org"], HEADER, *ROWS]),
    "repeated header": format_csv([HEADER, ROWS[0], HEADER, *ROWS[1:]]),
    "empty outer columns": format_csv([["", *row, "", ""] for row in [HEADER, *ROWS]]),
    "spaces": format_csv([[f" {cell}\u00a0" for cell in row] for row in [HEADER, *ROWS]]),
    "capital addresses": CLEAN.replace("example.org", "EXAMPLE.ORG"),
    "text formulas": format_csv([HEADER, *([*row[:2], f'="{row[2]}"', row[3]] for row in ROWS)]),
}


@pytest.mark.parametrize("content", VARIANTS.values(), ids=VARIANTS)
def test_spreadsheet_variants_give_the_same_members(content):
    assert parse_values(content) == ROWS


NAMES_BY_CODE_PAGE = {
    "cp1252": ["Chloé Müßig", "João Conceição", "ÉLODIE LEFÈVRE", "Œuvray O’Neil", "Ann Lee"],
    "cp1250": ["Łukasz Wąsik-Żółć", "Józef Bąk", "ŻANETA ŁĘCKA", "Śliwa", "Jan Nowak"],
}


@pytest.mark.parametrize(("locale", "code_page"), [(Locale.FR, "cp1252"), (Locale.PL, "cp1250")])
@given(data=st.data())
def test_names_survive_unicode_and_the_code_page_of_the_language(locale, code_page, data):
    names = data.draw(st.lists(st.sampled_from(NAMES_BY_CODE_PAGE[code_page]), min_size=1))
    encoding = data.draw(st.sampled_from(["utf-8", "utf-8-sig", "utf-16", code_page]))
    rows = [[name, f"m{index}@x.org", f"AW-{index:04}", ""] for index, name in enumerate(names)]

    _, members = parse_file(format_csv([HEADER, *rows]).encode(encoding), locale)

    assert [member.name for member in members] == names


@pytest.mark.parametrize(
    "header",
    [
        "first_name,last_name,email_address,member_id,language",
        "Prénom,Nom,Courriel,N° d’adhérent,Langue",
        "Nombre,Apellidos,Correo electrónico,Nº de socio,Idioma",
        "Vorname,Name,E-Mail (privat),Mitglieds-Nr.,Sprache",
        "Nome,Cognome,Posta elettronica,Numero tessera,Lingua",
        "Nome,Apelido,Endereço de e-mail,N.º de sócio,Língua",
        "Voornaam,Achternaam,E-mailadres,Lidnummer,Taal",
        "Imię,Nazwisko,Adres e-mail,Nr legitymacji,Język",
    ],
)
def test_headers_are_recognised_in_every_language(header):
    _, rows = parse_file(f"{header}\nAnn,Lee,ann@example.org,007,Deutsch")

    assert rows == [MemberRow(2, "Ann Lee", "ann@example.org", "007", "de", [])]


@pytest.mark.parametrize(
    ("content", "expected_roles"),
    [
        ("Ann Lee,a@x.org,7", ["name", "email", "custom"]),
        ("a@x.org\nb@x.org", ["email"]),
        ("Who,Where\nAnn,a@x.org", ["custom", "email"]),
        ("Email opt-in,Primary email\nyes,a@x.org", ["custom", "email"]),
        ("Email,Member phone number\na@x.org,555", ["email", "custom"]),
        ("Email,Language\na@x.org,Cobol", ["email", "custom"]),
        ("Name,First,Last,Email\nA B,A,B,a@x.org", ["name", "custom", "custom", "email"]),
    ],
)
def test_roles_are_checked_against_the_values(content, expected_roles):
    columns, _ = parse_file(content)

    assert [column.role for column in columns] == expected_roles


def test_dutch_name_prefix_joins_the_name():
    content = "Achternaam;Tussenvoegsel;Voornaam;E-mail\nWit;de;Daan;d@x.org"

    assert parse_values(content) == [["Daan de Wit", "d@x.org", ""]]


def test_repeated_and_empty_headers_get_unique_labels():
    columns, _ = parse_file("Email,Phone,phone,\na@x.org,1,2,3")

    assert [column.label for column in columns] == ["Email", "Phone", "phone (2)", "#4"]


@pytest.mark.parametrize(
    ("line", "expected_reason"),
    [
        (b"Bo,", "missing_email"),
        (b"Bo,bo@example", "invalid_email"),
        (b"Bo,bo@x.org; b@x.org", "invalid_email"),
        (b"Bo,bo@x.org,extra", "too_many_cells"),
        (b"B\x00o,bo@x.org", "invalid_characters"),
        ("B\ufffd,bo@x.org".encode(), "invalid_characters"),
        (b"B" * 121 + b",bo@x.org", "value_too_long"),
    ],
)
def test_invalid_row_is_skipped_with_its_spreadsheet_row_number(line, expected_reason):
    _, [_, row] = parse_file('Name,Email\n"Zoë\nRoy",z@x.org\n\n'.encode() + line)

    assert (row.row_number, row.reason) == (4, expected_reason)


@pytest.mark.parametrize("cell", ["Ann Lee <Ann@x.org>", "mailto:ann@x.org", "\u200bann@x.org"])
def test_address_is_unwrapped(cell):
    assert parse_email(cell) == "ann@x.org"


def get_outcome(parse, address):
    try:
        return parse(address)
    except FieldError as error:
        return error.code


@given(
    st.text("ab.+_-É", max_size=4) | st.text("a", min_size=63, max_size=66),
    st.sampled_from(["x.org", "X.org", "x", "x..org", "-x.org", "x.test", "xn--bcher-kva.de"]),
)
def test_cached_address_validation_agrees_with_the_full_one(local_part, domain):
    address = f"{local_part}@{domain}"

    assert get_outcome(parse_email, address) == get_outcome(normalize_email, address)


cells = st.text("abÉł,;|\"' \t\n", max_size=12).map(lambda text: f"x{text}x")


@given(
    st.lists(st.tuples(cells, cells), min_size=1, max_size=5),
    st.sampled_from(",;\t|"),
    st.sampled_from(["utf-8", "utf-8-sig", "utf-16"]),
    st.sampled_from([csv.QUOTE_MINIMAL, csv.QUOTE_ALL]),
)
def test_any_written_table_is_read_back(values, delimiter, encoding, quoting):
    rows = [
        [name, f"m{index}@x.org", str(index), note] for index, (name, note) in enumerate(values)
    ]
    content = format_csv([HEADER, *rows], delimiter=delimiter, quoting=quoting).encode(encoding)

    assert parse_values(content) == [[" ".join(cell.split()) for cell in row] for row in rows]


fragments = st.sampled_from([b"Email", b"Name", b"a@x.org", b",", b";", b'"', b"\n", b"\r"])


@given(st.lists(fragments | st.binary(max_size=3), max_size=30).map(b"".join))
def test_any_bytes_give_valid_rows_or_a_file_error(content):
    try:
        _, rows = parse_file(content)
    except ApiError as error:
        outcome = error.code
    else:
        emails = [row.email for row in rows if isinstance(row, MemberRow)]
        outcome = "valid" if emails == list(map(normalize_email, emails)) else "invalid"

    assert outcome == "valid" or outcome.startswith("file_")
