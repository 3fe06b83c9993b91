from http import HTTPStatus

from mynah.errors import ApiError, ErrorCode


class AlreadyShortenedError(ApiError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY
    code = ErrorCode.ALREADY_SHORTENED
    message = "That is already a Mynah short link."


class InvalidUrlError(ApiError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY
    code = ErrorCode.INVALID_URL
    message = "Enter a valid address that starts with http:// or https://."


class LinkDisabledError(ApiError):
    status = HTTPStatus.GONE
    code = ErrorCode.LINK_DISABLED
    message = "This link has been disabled."


class UrlTooLongError(ApiError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY
    code = ErrorCode.URL_TOO_LONG
    message = "That address is too long. The limit is 8,000 characters."
