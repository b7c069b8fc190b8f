"""Turns exceptions into error replies. No reply repeats the request's input."""

from http import HTTPStatus

import structlog
from fastapi import FastAPI, Request
from fastapi.encoders import jsonable_encoder
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from pydantic_core import ErrorDetails
from sqlalchemy.exc import OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from starlette.exceptions import HTTPException

from tallyseal.core.errors import (
    ApiError,
    CoreError,
    FieldError,
    FieldErrorCode,
    InvalidInputError,
)

logger = structlog.get_logger()

MAX_REPORTED_FIELD_COUNT = 100

# Pydantic's error type -> our code, and the key of the bound in Pydantic's context.
_BOUND_ERRORS = {
    "string_too_short": (FieldErrorCode.TOO_SHORT, "min_length"),
    "string_too_long": (FieldErrorCode.TOO_LONG, "max_length"),
    "too_short": (FieldErrorCode.TOO_FEW, "min_length"),
    "too_long": (FieldErrorCode.TOO_MANY, "max_length"),
    "greater_than_equal": (FieldErrorCode.TOO_SMALL, "ge"),
    "less_than_equal": (FieldErrorCode.TOO_LARGE, "le"),
}
_HTTP_ERROR_CODES: dict[int, CoreError] = {
    HTTPStatus.NOT_FOUND: CoreError.NOT_FOUND,
    HTTPStatus.METHOD_NOT_ALLOWED: CoreError.METHOD_NOT_ALLOWED,
}


def build_error_response(error: ApiError) -> JSONResponse:
    body = {"code": error.code, "message": error.message, "params": error.params}
    response = JSONResponse(jsonable_encoder(body), error.status_code)
    if error.status_code == HTTPStatus.UNAUTHORIZED:
        response.headers["WWW-Authenticate"] = "Bearer"
    if error.code is CoreError.RATE_LIMITED:
        response.headers["Retry-After"] = str(error.params["retryAfterSeconds"])
    return response


def convert_validation_error(details: ErrorDetails) -> FieldError:
    context = details.get("ctx", {})
    if isinstance(cause := context.get("error"), FieldError):
        return cause
    is_empty_text = details["type"] == "string_too_short" and not details["input"]
    if details["type"] == "missing" or is_empty_text:
        return FieldError(FieldErrorCode.REQUIRED)
    if details["type"] in _BOUND_ERRORS:
        code, bound_key = _BOUND_ERRORS[details["type"]]
        return FieldError(code, {"limit": context[bound_key]})
    return FieldError(FieldErrorCode.INVALID_VALUE)


def _format_field_path(details: ErrorDetails) -> str:
    # The first item is the part of the request: "body", "query" or "path".
    path = ".".join(map(str, details["loc"][1:]))
    # A key of a dictionary is input, and may hold a lone surrogate.
    return path.encode(errors="replace").decode()


def add_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_request: Request, error: ApiError) -> JSONResponse:
        return build_error_response(error)

    @app.exception_handler(RequestValidationError)
    async def handle_invalid_input(
        _request: Request, error: RequestValidationError
    ) -> JSONResponse:
        fields = {
            _format_field_path(details): convert_validation_error(details)
            for details in error.errors()[:MAX_REPORTED_FIELD_COUNT]
        }
        return build_error_response(InvalidInputError(fields))

    @app.exception_handler(HTTPException)
    async def handle_http_error(_request: Request, error: HTTPException) -> JSONResponse:
        code = _HTTP_ERROR_CODES.get(error.status_code, CoreError.INVALID_INPUT)
        response = build_error_response(ApiError(error.status_code, code, error.detail))
        response.headers.update(error.headers or {})
        return response

    @app.exception_handler(OperationalError)
    @app.exception_handler(PoolTimeoutError)
    async def handle_database_failure(_request: Request, error: Exception) -> JSONResponse:
        logger.error("database_unavailable", exc_info=error)
        return build_error_response(
            ApiError(
                HTTPStatus.SERVICE_UNAVAILABLE,
                CoreError.SERVICE_UNAVAILABLE,
                "The database is unavailable",
            )
        )
