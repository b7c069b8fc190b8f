"""The documents by which Android and iOS let the app open this server's links."""

from tallyseal.core.errors import NotFoundError
from tallyseal.core.settings import get_settings

APP_ID = "org.tallyseal.app"
# Android lists the same paths in AndroidManifest.xml.
APP_LINK_PATHS = ("/c", "/e/*", "/l/*", "/p/*", "/r/*", "/v/*")


def build_android_asset_links() -> list[dict[str, object]]:
    fingerprints = get_settings().android_certificate_fingerprints
    if not fingerprints:
        raise NotFoundError("Android link association")
    return [
        {
            "relation": ["delegate_permission/common.handle_all_urls"],
            "target": {
                "namespace": "android_app",
                "package_name": APP_ID,
                "sha256_cert_fingerprints": [fingerprint.upper() for fingerprint in fingerprints],
            },
        }
    ]


def build_apple_site_association() -> dict[str, object]:
    team_id = get_settings().apple_team_id
    if team_id is None:
        raise NotFoundError("Apple link association")
    components = [{"/": path} for path in APP_LINK_PATHS]
    return {
        "applinks": {"details": [{"appIDs": [f"{team_id}.{APP_ID}"], "components": components}]}
    }
