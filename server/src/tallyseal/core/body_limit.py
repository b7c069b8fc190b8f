"""Limits the size of request bodies. A route raises its own limit with `max_body_size`."""

from http import HTTPStatus

from starlette.middleware.body_limit import MAX_BODY_SIZE_SCOPE_KEY, RequestBodyLimitMiddleware
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from tallyseal.core.error_handlers import build_error_response
from tallyseal.core.errors import ApiError, CoreError

MEGABYTE = 1024 * 1024
DEFAULT_MAX_BODY_SIZE = 2 * MEGABYTE


class BodyLimitMiddleware:
    """Starlette's limit, with its plain-text 413 replaced by an error that names the limit."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = RequestBodyLimitMiddleware(app, DEFAULT_MAX_BODY_SIZE)

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        is_refused = False

        async def send_or_replace(message: Message) -> None:
            nonlocal is_refused
            if message.get("status") == HTTPStatus.REQUEST_ENTITY_TOO_LARGE:
                is_refused = True
                limit = scope[MAX_BODY_SIZE_SCOPE_KEY] // MEGABYTE
                error = ApiError(
                    HTTPStatus.REQUEST_ENTITY_TOO_LARGE,
                    CoreError.BODY_TOO_LARGE,
                    f"The request body exceeds {limit} MB",
                    {"limitMegabytes": limit},
                )
                await build_error_response(error)(scope, receive, send)
            elif not is_refused:
                await send(message)

        await self.app(scope, receive, send_or_replace)
