"""The public pages. No route here uses the database, so opening a link changes nothing."""

from fastapi import APIRouter
from fastapi.responses import FileResponse, JSONResponse

from tallyseal.core.settings import get_settings
from tallyseal.pages import files, link_association
from tallyseal.pages.schemas import PageSettings

# Everything below a link prefix gets the page, which explains a damaged link in the reader's
# language.
PAGE_PATHS = ("/", "/c", "/v", *(f"/{prefix}/{{subpath:path}}" for prefix in "celprv"))
READ_METHODS = ["GET", "HEAD"]

router = APIRouter(tags=["pages"])


@router.get("/page-settings")
def get_page_settings() -> PageSettings:
    return PageSettings.model_validate(get_settings())


def get_page() -> FileResponse:
    return files.serve_index()


for page_path in PAGE_PATHS:
    router.add_api_route(page_path, get_page, methods=READ_METHODS, include_in_schema=False)


@router.api_route("/assets/{name}", methods=READ_METHODS, include_in_schema=False)
def get_page_asset(name: str) -> FileResponse:
    return files.serve_asset(name)


@router.api_route("/.well-known/assetlinks.json", methods=READ_METHODS, include_in_schema=False)
def get_android_asset_links() -> JSONResponse:
    return JSONResponse(link_association.build_android_asset_links())


@router.api_route(
    "/.well-known/apple-app-site-association", methods=READ_METHODS, include_in_schema=False
)
def get_apple_site_association() -> JSONResponse:
    return JSONResponse(link_association.build_apple_site_association())
