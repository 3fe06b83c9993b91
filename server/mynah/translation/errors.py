from http import HTTPStatus

from mynah.errors import ApiError, ErrorCode


class LanguageNotDetectedError(ApiError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY
    code = ErrorCode.LANGUAGE_NOT_DETECTED
    message = "We could not tell which language this is. Choose it from the list."


class LanguageUnavailableError(ApiError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY
    code = ErrorCode.LANGUAGE_UNAVAILABLE
    message = "This server cannot translate that language."


class SameLanguageError(ApiError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY
    code = ErrorCode.SAME_LANGUAGE
    message = "The text is already in that language. Choose another language to translate into."


class TranslationBusyError(ApiError):
    status = HTTPStatus.SERVICE_UNAVAILABLE
    code = ErrorCode.TRANSLATION_BUSY
    message = "The translator is busy. Try again in a moment."


class TranslationFailedError(ApiError):
    status = HTTPStatus.SERVICE_UNAVAILABLE
    code = ErrorCode.TRANSLATION_FAILED
    message = "That text could not be translated. Try again."


class TranslationTimeoutError(ApiError):
    status = HTTPStatus.SERVICE_UNAVAILABLE
    code = ErrorCode.TRANSLATION_TIMEOUT
    message = "The translation took too long. Try a shorter text."
