"""Refusals. A feature adds its codes to `ErrorCode` and subclasses `ApiError` for each."""

from collections.abc import Mapping
from enum import StrEnum, auto
from http import HTTPStatus
from typing import ClassVar

from mynah.schemas import ResponseSchema


class ErrorCode(StrEnum):
    ALREADY_SHORTENED = auto()
    ATTACHMENT_UNAVAILABLE = auto()
    BANNED = auto()
    CHAT_FAILED = auto()
    CHAT_UNAVAILABLE = auto()
    DATABASE_UNAVAILABLE = auto()
    DUPLICATE_REQUEST = auto()
    FORBIDDEN = auto()
    GEOLOCATION_UNAVAILABLE = auto()
    ID_CONFLICT = auto()
    IMAGE_TOO_LARGE = auto()
    INSTRUCTOR_UNAVAILABLE = auto()
    INTERNAL_ERROR = auto()
    INVALID_CREDENTIALS = auto()
    INVALID_IMAGE = auto()
    INVALID_IP_ADDRESS = auto()
    INVALID_NICKNAME = auto()
    INVALID_REQUEST = auto()
    INVALID_STATUS_CHANGE = auto()
    INVALID_TOKEN = auto()
    INVALID_URL = auto()
    LANGUAGE_NOT_DETECTED = auto()
    LANGUAGE_UNAVAILABLE = auto()
    LIMIT = auto()
    LINK_DISABLED = auto()
    LOCKED = auto()
    METHOD_NOT_ALLOWED = auto()
    NOT_FOUND = auto()
    PRIVATE_ADDRESS = auto()
    RATE_LIMITED = auto()
    REQUEST_NOT_ACCEPTED = auto()
    REQUEST_TOO_LARGE = auto()
    ROLE_IN_USE = auto()
    SAME_LANGUAGE = auto()
    SELF_TARGET = auto()
    SITE_ARCHIVE_INVALID = auto()
    SITE_ARCHIVE_TOO_LARGE = auto()
    SITE_CONTENT_TOO_LARGE = auto()
    SITE_FILE_TYPE_UNSUPPORTED = auto()
    SITE_INDEX_MISSING = auto()
    SITE_PATH_INVALID = auto()
    SITE_TAKEN_DOWN = auto()
    SITE_TOO_MANY_FILES = auto()
    STORAGE_FULL = auto()
    STUDENT_ROLE_REQUIRED = auto()
    TAKEN = auto()
    TRANSLATION_BUSY = auto()
    TRANSLATION_FAILED = auto()
    TRANSLATION_TIMEOUT = auto()
    URL_TOO_LONG = auto()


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


class ForbiddenError(ApiError):
    status = HTTPStatus.FORBIDDEN
    code = ErrorCode.FORBIDDEN
    message = "You are not allowed to do that."


class IdConflictError(ApiError):
    status = HTTPStatus.CONFLICT
    code = ErrorCode.ID_CONFLICT
    message = "This could not be sent. Copy the text and send it as new."


class InternalError(ApiError):
    status = HTTPStatus.INTERNAL_SERVER_ERROR
    code = ErrorCode.INTERNAL_ERROR
    message = "Something went wrong on our side. Try again."


class InvalidCredentialsError(ApiError):
    status = HTTPStatus.UNAUTHORIZED
    code = ErrorCode.INVALID_CREDENTIALS
    message = "The server does not recognise this phone. Join the community again."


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
