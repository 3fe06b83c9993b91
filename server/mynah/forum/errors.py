from http import HTTPStatus

from mynah.errors import ApiError, ErrorCode


class TopicLockedError(ApiError):
    status = HTTPStatus.CONFLICT
    code = ErrorCode.LOCKED
    message = "This topic is locked and takes no more replies."
