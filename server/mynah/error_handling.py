"""Converts every failure to a `{code, message}` response."""

import logging
from http import HTTPStatus

import sqlalchemy.exc
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import HTMLResponse, JSONResponse, Response
from starlette.datastructures import Headers
from starlette.exceptions import HTTPException
from starlette.middleware.body_limit import MAX_BODY_SIZE_SCOPE_KEY
from starlette.types import ASGIApp, Message, Receive, Scope, Send

from mynah.errors import (
    ApiError,
    DatabaseUnavailableError,
    ErrorResponse,
    InternalError,
    InvalidCredentialsError,
    InvalidRequestError,
    MethodNotAllowedError,
    NotFoundError,
    RequestTooLargeError,
)

logger = logging.getLogger(__name__)

MISSING_STATUSES = (HTTPStatus.NOT_FOUND, HTTPStatus.GONE)
MISSING_PAGE = """<!doctype html>
<html lang="en">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="light dark">
<title>Page not available</title>
<main style="margin: 30vh 1.5rem; text-align: center; font-family: system-ui, sans-serif">
<h1>This page is not available</h1>
<p>It may have been removed. Check the address with the person who sent it.</p>
</main>
"""


def create_error_response(error: ApiError) -> JSONResponse:
    body = ErrorResponse(code=error.code, message=error.message)
    return JSONResponse(body.model_dump(), error.status, error.headers)


async def handle_api_error(request: Request, error: ApiError) -> Response:
    # Browsers reach short links and published sites directly.
    if error.status in MISSING_STATUSES and "text/html" in request.headers.get("Accept", ""):
        return HTMLResponse(MISSING_PAGE, error.status)
    return create_error_response(error)


async def handle_validation_error(_request: Request, error: RequestValidationError) -> JSONResponse:
    issue = error.errors()[0]
    field_name = next(part for part in reversed(issue["loc"]) if isinstance(part, str))
    if field_name.startswith("X-Device-"):
        return create_error_response(InvalidCredentialsError())
    return create_error_response(InvalidRequestError(f"Check {field_name!r}: {issue['msg']}."))


async def handle_http_error(request: Request, error: HTTPException) -> Response:
    """Convert the errors that the framework raises while routing and reading the body."""
    api_error: ApiError
    match error.status_code:
        case HTTPStatus.NOT_FOUND:
            api_error = NotFoundError()
        case HTTPStatus.METHOD_NOT_ALLOWED:
            api_error = MethodNotAllowedError(headers=error.headers)
        case HTTPStatus.REQUEST_ENTITY_TOO_LARGE:
            api_error = RequestTooLargeError(request.scope[MAX_BODY_SIZE_SCOPE_KEY])
        case _:
            api_error = InvalidRequestError()
    return await handle_api_error(request, api_error)


async def handle_database_error(_request: Request, error: Exception) -> JSONResponse:
    logger.error("Database operation failed with %s", type(error.__cause__ or error).__name__)
    return create_error_response(DatabaseUnavailableError())


async def handle_unexpected_error(_request: Request, _error: Exception) -> JSONResponse:
    # Starlette re-raises the exception after this response. uvicorn then logs it and closes
    # the connection, so the client must not reuse it.
    return create_error_response(InternalError(headers={"Connection": "close"}))


def register_error_handlers(api: FastAPI) -> None:
    api.exception_handler(ApiError)(handle_api_error)
    api.exception_handler(RequestValidationError)(handle_validation_error)
    api.exception_handler(HTTPException)(handle_http_error)
    api.exception_handler(sqlalchemy.exc.OperationalError)(handle_database_error)
    api.exception_handler(sqlalchemy.exc.TimeoutError)(handle_database_error)
    api.exception_handler(Exception)(handle_unexpected_error)


class BodyLimitResponseMiddleware:
    """Replaces the plain-text 413 that `max_body_size` sends without calling an error handler."""

    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        is_replaced = False

        async def send_message(message: Message) -> None:
            nonlocal is_replaced
            if is_plain_text_body_limit_response(message):
                is_replaced = True
                error = RequestTooLargeError(scope[MAX_BODY_SIZE_SCOPE_KEY])
                await create_error_response(error)(scope, receive, send)
            elif not is_replaced:
                await send(message)

        await self.app(scope, receive, send_message)


def is_plain_text_body_limit_response(message: Message) -> bool:
    return (
        message["type"] == "http.response.start"
        and message["status"] == HTTPStatus.REQUEST_ENTITY_TOO_LARGE
        and Headers(raw=message["headers"]).get("content-type", "").startswith("text/plain")
    )
