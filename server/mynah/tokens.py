"""Signed tokens. The caller checks the status of a token's subject on every use."""

from datetime import UTC, datetime, timedelta
from enum import StrEnum, auto
from http import HTTPStatus

from jose import JOSEError, jwt

from mynah.errors import ApiError, ErrorCode
from mynah.settings import Settings

ALGORITHM = "HS256"


class TokenAudience(StrEnum):
    CONNECT_EVENTS = auto()
    SITE_MANAGEMENT = auto()


class InvalidTokenError(ApiError):
    status = HTTPStatus.UNAUTHORIZED
    code = ErrorCode.INVALID_TOKEN
    message = "This phone's permission to do that is no longer valid."


def sign_token(
    settings: Settings, audience: TokenAudience, subject: str, lifetime: timedelta | None = None
) -> str:
    claims: dict[str, object] = {"aud": audience, "sub": subject}
    if lifetime is not None:
        claims["exp"] = datetime.now(UTC) + lifetime
    return jwt.encode(claims, settings.signing_key.get_secret_value(), ALGORITHM)


def verify_token(settings: Settings, audience: TokenAudience, token: str) -> str:
    """Return the subject of `token`, or raise `InvalidTokenError`."""
    try:
        claims = jwt.decode(
            token,
            settings.signing_key.get_secret_value(),
            algorithms=[ALGORITHM],
            audience=audience,
            options={"require_aud": True, "require_sub": True},
        )
    except (JOSEError, RecursionError) as error:
        raise InvalidTokenError from error
    return str(claims["sub"])
