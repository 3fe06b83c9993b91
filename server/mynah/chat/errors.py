from http import HTTPStatus

from mynah.errors import ApiError, ErrorCode


class ChatFailedError(ApiError):
    status = HTTPStatus.BAD_GATEWAY
    code = ErrorCode.CHAT_FAILED
    message = "Enhanced replies are not working right now."


class ChatUnavailableError(ApiError):
    status = HTTPStatus.SERVICE_UNAVAILABLE
    code = ErrorCode.CHAT_UNAVAILABLE
    message = "This server has no enhanced replies."
