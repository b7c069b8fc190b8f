"""Structured logs, one JSON object a line on standard error."""

import logging
import time

import structlog
from starlette.types import ASGIApp, Message, Receive, Scope, Send
from structlog.typing import Processor

logger = structlog.get_logger()


def configure_logging() -> None:
    shared_processors: list[Processor] = [
        structlog.stdlib.add_log_level,
        structlog.stdlib.add_logger_name,
        structlog.processors.TimeStamper(fmt="iso"),
        structlog.processors.format_exc_info,
    ]
    structlog.configure(
        processors=[*shared_processors, structlog.stdlib.ProcessorFormatter.wrap_for_formatter],
        logger_factory=structlog.stdlib.LoggerFactory(),
    )
    handler = logging.StreamHandler()
    handler.setFormatter(
        structlog.stdlib.ProcessorFormatter(
            processor=structlog.processors.JSONRenderer(), foreign_pre_chain=shared_processors
        )
    )
    logging.basicConfig(handlers=[handler], level=logging.WARNING)
    logging.captureWarnings(True)
    logging.getLogger("tallyseal").setLevel(logging.INFO)

    uvicorn_logger = logging.getLogger("uvicorn")
    uvicorn_logger.handlers.clear()
    uvicorn_logger.propagate = True
    # Uvicorn's access log would record the IP address and the time of every cast.
    logging.getLogger("uvicorn.access").disabled = True


class AccessLogMiddleware:
    """Logs the requests of routes that authenticate an account. Voter routes never do."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        start_time = time.perf_counter()

        async def log_and_send(message: Message) -> None:
            account_id = scope.get("state", {}).get("account_id")
            if message["type"] == "http.response.start" and account_id is not None:
                logger.info(
                    "request",
                    operation=scope["route"].name,
                    status=message["status"],
                    account_id=str(account_id),
                    duration_ms=round((time.perf_counter() - start_time) * 1000),
                )
            await send(message)

        await self.app(scope, receive, log_and_send)
