"""Refusals. A feature adds its codes to `ErrorCode` and subclasses `ApiError` for each."""

from collections.abc import Mapping
from enum import StrEnum, auto
from http import HTTPStatus
from typing import ClassVar

from mynah.schemas import ResponseSchema


class ErrorCode(StrEnum):
    DATABASE_UNAVAILABLE = auto()
    INTERNAL_ERROR = auto()
    INVALID_REQUEST = auto()
    METHOD_NOT_ALLOWED = auto()
    NOT_FOUND = auto()
    REQUEST_TOO_LARGE = auto()


class ErrorResponse(ResponseSchema):
    code: ErrorCode
    message: str


class ApiError(Exception):
    """Rolls back the request and responds with `code` and `message`, which the app shows."""

    status: ClassVar[HTTPStatus]
    code: ClassVar[ErrorCode]
    message: str

    def __init__(
        self, message: str | None = None, *, headers: Mapping[str, str] | None = None
    ) -> None:
        super().__init__(self.code)
        self.message = message or self.message
        self.headers = headers


class DatabaseUnavailableError(ApiError):
    status = HTTPStatus.SERVICE_UNAVAILABLE
    code = ErrorCode.DATABASE_UNAVAILABLE
    message = "The server is unavailable right now. Try again in a moment."


class InternalError(ApiError):
    status = HTTPStatus.INTERNAL_SERVER_ERROR
    code = ErrorCode.INTERNAL_ERROR
    message = "Something went wrong on our side. Try again."


class InvalidRequestError(ApiError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY
    code = ErrorCode.INVALID_REQUEST
    message = "Some of what you sent is not valid."


class MethodNotAllowedError(ApiError):
    status = HTTPStatus.METHOD_NOT_ALLOWED
    code = ErrorCode.METHOD_NOT_ALLOWED
    message = "That action is not available here."


class NotFoundError(ApiError):
    status = HTTPStatus.NOT_FOUND
    code = ErrorCode.NOT_FOUND
    message = "We could not find that. It may have been deleted."


class RequestTooLargeError(ApiError):
    status = HTTPStatus.REQUEST_ENTITY_TOO_LARGE
    code = ErrorCode.REQUEST_TOO_LARGE

    def __init__(self, max_byte_count: int) -> None:
        megabyte_count = round(max_byte_count / 1024**2)
        super().__init__(f"That is too large to send. The limit is {megabyte_count} MB.")
