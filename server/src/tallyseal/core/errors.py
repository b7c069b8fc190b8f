"""Errors that reach the client as `{code, message, params}`."""

from collections.abc import Mapping
from dataclasses import dataclass, field
from enum import StrEnum, auto
from http import HTTPStatus


class ErrorCode(StrEnum):
    """Each domain lists its codes in a subclass; OpenAPI shows their union."""


class CoreError(ErrorCode):
    INVALID_INPUT = auto()
    NOT_FOUND = auto()
    METHOD_NOT_ALLOWED = auto()
    BODY_TOO_LARGE = auto()
    RATE_LIMITED = auto()
    SERVICE_UNAVAILABLE = auto()


class FieldErrorCode(ErrorCode):
    """Codes under `params.fields` of `invalid_input`. A bound is in `params.limit`."""

    REQUIRED = auto()
    INVALID_VALUE = auto()
    INVALID_EMAIL = auto()
    INVALID_CHARACTERS = auto()
    TOO_SHORT = auto()
    TOO_LONG = auto()
    TOO_FEW = auto()
    TOO_MANY = auto()
    TOO_SMALL = auto()
    TOO_LARGE = auto()


class ApiError(Exception):
    """Refuses a request and rolls its transaction back. Keys of `params` are camelCase."""

    def __init__(
        self,
        status_code: int,
        code: ErrorCode,
        message: str,
        params: Mapping[str, object] | None = None,
    ) -> None:
        super().__init__(message)
        self.status_code = status_code
        self.code = code
        self.message = message
        self.params = dict(params or {})


class NotFoundError(ApiError):
    def __init__(self, resource_name: str) -> None:
        super().__init__(HTTPStatus.NOT_FOUND, CoreError.NOT_FOUND, f"{resource_name} not found")


@dataclass
class FieldError(ValueError):
    """The fault of one field. Raise it in a Pydantic validator, or list it in InvalidInputError."""

    code: ErrorCode
    params: Mapping[str, object] = field(default_factory=dict)


class InvalidInputError(ApiError):
    """Refuses the fields of a request, keyed by dotted camelCase path: `offices.0.title`."""

    def __init__(self, fields: Mapping[str, FieldError]) -> None:
        super().__init__(
            HTTPStatus.UNPROCESSABLE_ENTITY,
            CoreError.INVALID_INPUT,
            "The request has invalid fields",
            {
                "fields": {
                    path: {"code": error.code, "params": dict(error.params)}
                    for path, error in fields.items()
                }
            },
        )
