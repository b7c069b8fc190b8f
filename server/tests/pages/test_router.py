from uuid import uuid4

import pytest

from tallyseal.core import links

LINK_BUILDERS = {
    "credential": lambda: links.build_credential_url("ABCDEFGHJKMN"),
    "registration": lambda: links.build_registration_url(uuid4()),
    "result": lambda: links.build_result_url(uuid4()),
    "certificate": lambda: links.build_certificate_url("ABCDEFGHJK"),
    "poll": lambda: links.build_poll_url("slug"),
    "verify_email": lambda: links.build_verify_email_url("token"),
    "reset_password": lambda: links.build_reset_password_url("token"),
    "new_code": lambda: links.build_new_code_url("token"),
    "invitation": links.build_invitation_url,
    "board": lambda: links.build_board_url(uuid4()),
}


@pytest.mark.parametrize("method", ["GET", "HEAD"])
@pytest.mark.parametrize("link_name", LINK_BUILDERS)
def test_every_link_serves_the_page(client, link_name, method):
    response = client.request(method, LINK_BUILDERS[link_name]())

    assert response.status_code == 200
    assert response.headers["Content-Type"].startswith("text/html")


@pytest.mark.parametrize("path", ["/", "/v", "/v/", "/c/", "/l/verify-em", "/e/not/an/id"])
def test_a_typed_or_damaged_link_serves_the_page(client, path):
    assert "<!doctype html>" in client.get(path).text


def test_an_unknown_path_outside_the_link_prefixes_is_not_found(client):
    assert client.get("/unknown").status_code == 404


def test_a_link_refuses_post(client):
    assert client.post("/c").status_code == 405


@pytest.mark.parametrize("path", ["/c", "/assets/index-0a1b2c.js"])
def test_the_policy_allows_only_this_origin(client, path):
    policy = client.get(path).headers["Content-Security-Policy"]

    directives = dict(directive.split(" ", 1) for directive in policy.split("; "))
    assert directives["default-src"] == directives["frame-ancestors"] == "'none'"
    assert directives.pop("img-src") == "'self' blob:"
    assert set(directives.values()) == {"'self'", "'none'"}


def test_the_page_sends_no_referrer(client):
    assert client.get("/c").headers["Referrer-Policy"] == "no-referrer"


def test_assets_are_cached_and_the_page_is_revalidated(client):
    assert "immutable" in client.get("/assets/index-0a1b2c.js").headers["Cache-Control"]
    assert client.get("/c").headers["Cache-Control"] == "no-cache"


@pytest.mark.parametrize("name", ["missing.js", "%2e%2e", "..%2findex.html", "a%00.js", "a" * 300])
def test_an_asset_name_that_is_not_a_built_file_is_not_found(client, name):
    assert client.get(f"/assets/{name}").status_code == 404


def test_page_settings_hold_only_the_app_addresses(client, settings, monkeypatch):
    monkeypatch.setattr(settings, "play_store_url", "https://play.example.org/tallyseal")

    assert client.get("/page-settings").json() == {
        "appLinkUrl": "tallyseal://app",
        "appStoreUrl": None,
        "playStoreUrl": "https://play.example.org/tallyseal",
    }
