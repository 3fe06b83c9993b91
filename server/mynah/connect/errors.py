from http import HTTPStatus

from mynah.errors import ApiError, ErrorCode


class DuplicateRequestError(ApiError):
    status = HTTPStatus.CONFLICT
    code = ErrorCode.DUPLICATE_REQUEST
    message = "You have already sent this instructor a request. The limit is one per instructor."


class InstructorUnavailableError(ApiError):
    status = HTTPStatus.NOT_FOUND
    code = ErrorCode.INSTRUCTOR_UNAVAILABLE
    message = "This instructor is not available."


class InvalidStatusChangeError(ApiError):
    status = HTTPStatus.CONFLICT
    code = ErrorCode.INVALID_STATUS_CHANGE
    message = "This request has already been answered or withdrawn."


class PendingLimitError(ApiError):
    status = HTTPStatus.CONFLICT
    code = ErrorCode.LIMIT
    message = (
        "You have reached the limit of 5 pending requests. Wait for an answer or withdraw one."
    )


class RequestNotAcceptedError(ApiError):
    status = HTTPStatus.CONFLICT
    code = ErrorCode.REQUEST_NOT_ACCEPTED
    message = "You can send messages only while the request is accepted."


class RoleInUseError(ApiError):
    status = HTTPStatus.CONFLICT
    code = ErrorCode.ROLE_IN_USE
    message = "You cannot change your role while you have pending or accepted requests."


class StudentRoleRequiredError(ApiError):
    status = HTTPStatus.FORBIDDEN
    code = ErrorCode.STUDENT_ROLE_REQUIRED
    message = "Only students can send requests."
