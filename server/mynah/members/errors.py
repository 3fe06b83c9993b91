from http import HTTPStatus

from mynah.errors import ApiError, ErrorCode


class BannedError(ApiError):
    status = HTTPStatus.FORBIDDEN
    code = ErrorCode.BANNED
    message = "You have been banned from the community."


class InvalidNicknameError(ApiError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY
    code = ErrorCode.INVALID_NICKNAME
    message = "A nickname needs 3 to 20 characters, and none may be invisible."


class NicknameTakenError(ApiError):
    status = HTTPStatus.CONFLICT
    code = ErrorCode.TAKEN
    message = "That nickname is taken. Try another."


class SelfTargetError(ApiError):
    status = HTTPStatus.FORBIDDEN
    code = ErrorCode.SELF_TARGET
    message = "You cannot report or block yourself."
