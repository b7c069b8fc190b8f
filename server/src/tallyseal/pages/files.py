"""Serves the build of apps/public."""

import re

from fastapi.responses import FileResponse

from tallyseal.core.errors import NotFoundError
from tallyseal.core.settings import get_settings

CONTENT_SECURITY_POLICY = "; ".join(
    (
        "default-src 'none'",
        "script-src 'self'",
        "style-src 'self'",
        # The page checks a photo against its sealed hash, then shows it from memory.
        "img-src 'self' blob:",
        "connect-src 'self'",
        "worker-src 'self'",
        "base-uri 'none'",
        "form-action 'none'",
        "frame-ancestors 'none'",
    )
)
# Assets carry these too: a Web Worker takes its policy from the response of its own script.
SECURITY_HEADERS = {
    "Content-Security-Policy": CONTENT_SECURITY_POLICY,
    "Cross-Origin-Opener-Policy": "same-origin",
    "Referrer-Policy": "no-referrer",
    "X-Content-Type-Options": "nosniff",
}
ASSET_NAME_PATTERN = re.compile(r"[\w-][\w.-]{0,199}", re.ASCII)


def _serve_file(relative_path: str, cache_control: str) -> FileResponse:
    path = get_settings().public_pages_directory / relative_path
    if not path.is_file():
        raise NotFoundError("File")
    return FileResponse(path, headers={**SECURITY_HEADERS, "Cache-Control": cache_control})


def serve_index() -> FileResponse:
    return _serve_file("index.html", "no-cache")


def serve_asset(name: str) -> FileResponse:
    if not ASSET_NAME_PATTERN.fullmatch(name):
        raise NotFoundError("File")
    # Vite puts a hash of the content into every asset's name.
    return _serve_file(f"assets/{name}", "public, max-age=31536000, immutable")
