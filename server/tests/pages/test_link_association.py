from fnmatch import fnmatch
from urllib.parse import urlsplit

import pytest

from tests.pages.test_router import LINK_BUILDERS

ANDROID_PATH = "/.well-known/assetlinks.json"
APPLE_PATH = "/.well-known/apple-app-site-association"


@pytest.fixture
def apple_details(client, settings, monkeypatch):
    monkeypatch.setattr(settings, "apple_team_id", "ABCDE12345")
    return client.get(APPLE_PATH).json()["applinks"]["details"][0]


@pytest.mark.parametrize("path", [ANDROID_PATH, APPLE_PATH])
def test_an_association_is_absent_until_its_setting_is_given(client, path):
    assert client.get(path).status_code == 404


def test_the_android_association_names_the_app_and_its_certificates(client, settings, monkeypatch):
    monkeypatch.setattr(settings, "android_certificate_fingerprints", ["ab:01", "CD:02"])

    [statement] = client.get(ANDROID_PATH).json()

    assert statement["target"] == {
        "namespace": "android_app",
        "package_name": "org.tallyseal.app",
        "sha256_cert_fingerprints": ["AB:01", "CD:02"],
    }


def test_the_apple_association_names_the_team_and_the_app(apple_details):
    assert apple_details["appIDs"] == ["ABCDE12345.org.tallyseal.app"]


@pytest.mark.parametrize("link_name", LINK_BUILDERS)
def test_the_apple_association_covers_every_link(apple_details, link_name):
    path = urlsplit(LINK_BUILDERS[link_name]()).path

    assert any(fnmatch(path, component["/"]) for component in apple_details["components"])
