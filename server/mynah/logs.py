"""Logging that records no caller address, requested path, token or user text."""

import logging
import time
import traceback
from types import TracebackType
from typing import Any

from starlette.types import ASGIApp, Message, Receive, Scope, Send

logger = logging.getLogger(__name__)

ExceptionInfo = tuple[type[BaseException] | None, BaseException | None, TracebackType | None]


def format_redacted_traceback(error: BaseException) -> str:
    frames = "".join(traceback.format_tb(error.__traceback__))
    sections = [f"{frames}{type(error).__module__}.{type(error).__qualname__}"]
    if error.__cause__:
        sections += ["Caused by:", format_redacted_traceback(error.__cause__)]
    if isinstance(error, BaseExceptionGroup):
        sections += map(format_redacted_traceback, error.exceptions)
    return "\n".join(sections)


class RedactingFormatter(logging.Formatter):
    """Omits exception messages, in which libraries and PostgreSQL quote the offending value."""

    def formatException(self, exception_info: ExceptionInfo) -> str:  # noqa: N802
        _, error, _ = exception_info
        return format_redacted_traceback(error) if error else ""


LOGGING_CONFIG: dict[str, Any] = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {
        "redacting": {"()": RedactingFormatter, "fmt": "%(asctime)s %(levelname)s %(message)s"}
    },
    "handlers": {"stderr": {"class": "logging.StreamHandler", "formatter": "redacting"}},
    # At INFO, uvicorn and httpx log caller addresses and full URLs.
    "root": {"level": "WARNING", "handlers": ["stderr"]},
    "loggers": {"mynah": {"level": "INFO"}},
}


class RequestLogMiddleware:
    """Logs the method, route template, status and duration of each HTTP request."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        start_time = time.perf_counter()

        async def send_message(message: Message) -> None:
            if message["type"] == "http.response.start":
                route_template = scope["route"].path if "route" in scope else "(no route)"
                duration_ms = (time.perf_counter() - start_time) * 1000
                logger.info(
                    "%s %s %d %.1f ms",
                    scope["method"],
                    route_template,
                    message["status"],
                    duration_ms,
                )
            await send(message)

        await self.app(scope, receive, send_message)
