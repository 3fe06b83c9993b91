from http import HTTPStatus

from mynah.errors import ApiError, ErrorCode


class GeolocationUnavailableError(ApiError):
    status = HTTPStatus.SERVICE_UNAVAILABLE
    code = ErrorCode.GEOLOCATION_UNAVAILABLE
    message = "This server has no IP address data."


class InvalidIpAddressError(ApiError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY
    code = ErrorCode.INVALID_IP_ADDRESS
    message = "Enter a valid IPv4 or IPv6 address."


class PrivateAddressError(ApiError):
    status = HTTPStatus.UNPROCESSABLE_ENTITY
    code = ErrorCode.PRIVATE_ADDRESS
    message = "Private address, no public data"
