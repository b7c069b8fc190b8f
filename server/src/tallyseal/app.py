"""The API process: `uvicorn --factory tallyseal.app:create_app`."""

from importlib.metadata import version
from typing import Any

import anyio
from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware

from tallyseal.core.body_limit import BodyLimitMiddleware
from tallyseal.core.discovery import import_domain_modules
from tallyseal.core.error_handlers import add_error_handlers
from tallyseal.core.errors import ErrorCode
from tallyseal.core.logs import AccessLogMiddleware, configure_logging
from tallyseal.core.schemas import ResponseSchema
from tallyseal.core.settings import get_settings


class ErrorBody(ResponseSchema):
    code: ErrorCode
    message: str
    params: dict[str, Any]


def _build_api() -> FastAPI:
    """Return the app with its routes. Reads no settings."""
    import_domain_modules("models")
    app = FastAPI(
        title="Tallyseal",
        version=version("tallyseal"),
        generate_unique_id_function=lambda route: route.name,
        responses={"4XX": {"model": ErrorBody, "description": "The request was refused"}},
        # Turns off the documentation pages, which load scripts from a third party.
        openapi_url=None,
        # Telemetry hooks see request bodies, which hold credentials and ballots.
        telemetry={"exclude": lambda _scope: True},
    )
    for module in import_domain_modules("router"):
        app.include_router(module.router)
    return app


def build_openapi_document() -> dict[str, Any]:
    document = _build_api().openapi()
    import_domain_modules("errors")
    codes = {code.value for domain in ErrorCode.__subclasses__() for code in domain}
    schemas = document["components"]["schemas"]
    schemas["ErrorCode"] = {"type": "string", "enum": sorted(codes)}
    schemas["ErrorBody"]["properties"]["code"] = {"$ref": "#/components/schemas/ErrorCode"}
    return document


def create_app() -> FastAPI:
    settings = get_settings()
    configure_logging()
    app = _build_api()
    app.state.database_semaphore = anyio.Semaphore(settings.database_pool_size)
    add_error_handlers(app)
    # The last middleware added is the outermost.
    app.add_middleware(BodyLimitMiddleware)
    app.add_middleware(AccessLogMiddleware)
    app.add_middleware(
        CORSMiddleware,
        allow_origins=settings.cors_origins,
        allow_methods=["*"],
        allow_headers=["*"],
        expose_headers=["Content-Disposition"],
    )
    return app
