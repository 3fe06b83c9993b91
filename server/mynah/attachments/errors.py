from http import HTTPStatus

from mynah.errors import ApiError, ErrorCode


class AttachmentUnavailableError(ApiError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY
    code = ErrorCode.ATTACHMENT_UNAVAILABLE
    message = "That image is no longer available. Attach it again."


class ImageTooLargeError(ApiError):
    status = HTTPStatus.REQUEST_ENTITY_TOO_LARGE
    code = ErrorCode.IMAGE_TOO_LARGE
    message = "That image is too large. The limit is 5 MB and 25 megapixels."


class InvalidImageError(ApiError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY
    code = ErrorCode.INVALID_IMAGE
    message = "That image cannot be read. Use a JPEG, PNG, WebP or GIF."
