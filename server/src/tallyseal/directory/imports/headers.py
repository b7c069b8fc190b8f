"""Recognises column headers in the supported languages."""

import re

from tallyseal.core.search import fold_text
from tallyseal.directory.imports.schemas import ColumnRole
from tallyseal.directory.membership_numbers import is_membership_number_label


def _build_header_key(header: str) -> str:
    return re.sub("[^a-z0-9]", "", fold_text(header))


def _build_header_keys(headers: str) -> frozenset[str]:
    return frozenset(map(_build_header_key, headers.split(",")))


# These mean the full name, unless a first or last name column exists: Name and Vorname, Nombre
# and Apellidos.
_AMBIGUOUS_NAME_KEYS = _build_header_keys("name, nom, nombre, nome, naam, nazwa")
_KEYS_BY_ROLE = {
    ColumnRole.NAME: _AMBIGUOUS_NAME_KEYS
    | _build_header_keys(
        "full name, member name, display name, contact name, voter name, name and surname,"
        "nom complet, nom et prénom, prénom et nom, nom prénom, prénom nom, nombre completo,"
        "nombre y apellidos, apellidos y nombre, vollständiger Name, Vor- und Nachname,"
        "Name Vorname, Mitgliedsname, nome completo, nome e cognome, cognome e nome, nominativo,"
        "volledige naam, imię i nazwisko, nazwisko i imię"
    ),
    ColumnRole.FIRST_NAME: _build_header_keys(
        "first name, first names, first, given name, given names, forename, forenames, prénom,"
        "prénoms, nombre de pila, nombres, Vorname, Vornamen, primeiro nome, nome próprio,"
        "voornaam, voornamen, roepnaam, imię, imiona"
    ),
    ColumnRole.NAME_PREFIX: _build_header_keys("tussenvoegsel, tussenvoegsels, voorvoegsel"),
    ColumnRole.LAST_NAME: _build_header_keys(
        "last name, last, surname, family name, nom de famille, apellido, apellidos, Nachname,"
        "Familienname, Zuname, cognome, apelido, apelidos, sobrenome, último nome, achternaam,"
        "familienaam, nazwisko"
    ),
    ColumnRole.EMAIL: _build_header_keys(
        "email, mail, email address, mail address, courriel, mél, adresse e-mail, adresse mail,"
        "adresse électronique, correo, correo electrónico, dirección de correo, E-Mail-Adresse,"
        "Mailadresse, indirizzo email, posta elettronica, correio eletrónico, correio electrónico,"
        "endereço de e-mail, e-mailadres, mailadres, adres e-mail, poczta elektroniczna"
    ),
    ColumnRole.MEMBERSHIP_NUMBER: _build_header_keys(
        "membership number, membership no, member number, member no, member id, membership id,"
        "matricule, matricola, matrícula, tessera, número de afiliado, número de associado,"
        "Mitgliedsnummer, lidnummer, lidmaatschapsnummer, relatienummer, numer członkowski"
    ),
    ColumnRole.LOCALE: _build_header_keys(
        "language, locale, preferred language, langue, idioma, lengua, Sprache, lingua, taal, język"
    ),
}


def find_exact_role(header: str) -> ColumnRole | None:
    key = _build_header_key(header)
    return next((role for role, keys in _KEYS_BY_ROLE.items() if key in keys), None)


def find_approximate_role(header: str) -> ColumnRole | None:
    if "@" in header:
        return None
    if re.search("e.?mail|courriel|correo", fold_text(header)):
        return ColumnRole.EMAIL
    if is_membership_number_label(header.replace("_", " ")):
        return ColumnRole.MEMBERSHIP_NUMBER
    return None


def is_ambiguous_name(header: str) -> bool:
    return _build_header_key(header) in _AMBIGUOUS_NAME_KEYS
