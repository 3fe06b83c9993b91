from http import HTTPStatus

from mynah.errors import ApiError, ErrorCode


class SiteArchiveInvalidError(ApiError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY
    code = ErrorCode.SITE_ARCHIVE_INVALID
    message = "The site's zip file is damaged, encrypted or not a standard zip."


class SiteArchiveTooLargeError(ApiError):
    status = HTTPStatus.REQUEST_ENTITY_TOO_LARGE
    code = ErrorCode.SITE_ARCHIVE_TOO_LARGE
    message = "The site is too large. The limit is 20 MB zipped."


class SiteContentTooLargeError(ApiError):
    status = HTTPStatus.REQUEST_ENTITY_TOO_LARGE
    code = ErrorCode.SITE_CONTENT_TOO_LARGE
    message = "The site is too large. The limit is 50 MB unpacked."


class SiteTooManyFilesError(ApiError):
    status = HTTPStatus.REQUEST_ENTITY_TOO_LARGE
    code = ErrorCode.SITE_TOO_MANY_FILES
    message = "The site has too many files. The limit is 500 files."


class SiteFileTypeUnsupportedError(ApiError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY
    code = ErrorCode.SITE_FILE_TYPE_UNSUPPORTED

    def __init__(self, file_name: str) -> None:
        super().__init__(
            f"“{file_name}” cannot be published. A site holds only static files, such as pages,"
            " styles, scripts and images."
        )


class SiteIndexMissingError(ApiError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY
    code = ErrorCode.SITE_INDEX_MISSING
    message = "The site needs a home page named index.html in its top folder."


class SitePathInvalidError(ApiError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY
    code = ErrorCode.SITE_PATH_INVALID
    message = (
        "Each file needs its own name inside the site's folder, at most 255 bytes long and"
        " 10 levels deep. Links are not allowed."
    )


class SiteTakenDownError(ApiError):
    status = HTTPStatus.FORBIDDEN
    code = ErrorCode.SITE_TAKEN_DOWN
    message = "This site was taken down and cannot be published again."


class StorageFullError(ApiError):
    status = HTTPStatus.INSUFFICIENT_STORAGE
    code = ErrorCode.STORAGE_FULL
    message = "The server has reached its storage limit for sites. Try again later."
