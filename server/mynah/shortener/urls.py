import re
import string
from urllib.parse import quote, unquote

from pydantic import AnyHttpUrl, ValidationError

from mynah.shortener.errors import AlreadyShortenedError, InvalidUrlError, UrlTooLongError

MAX_URL_LENGTH = 8000
# A URL parser would repair missing slashes and drop control characters, but the text is stored.
ABSOLUTE_URL_PATTERN = re.compile(r"https?://(?![/\\])[^\x00-\x1f\x7f]+", re.IGNORECASE)


def get_comparable_address(url: str) -> str:
    """Return the host, port and path of `url`, normalised so that equal resources compare equal."""
    parsed_url = AnyHttpUrl(url)
    host = (parsed_url.host or "").rstrip(".")
    port = "" if parsed_url.port in (80, 443) else parsed_url.port
    return f"{host}:{port}{unquote(parsed_url.path or '')}"


def parse_long_url(text: str, short_url_prefix: str) -> str:
    """Return `text` as a Location header: unchanged, but for spaces and non-ASCII characters."""
    if not ABSOLUTE_URL_PATTERN.fullmatch(text):
        raise InvalidUrlError
    long_url = quote(text, safe=string.punctuation)
    if len(long_url) > MAX_URL_LENGTH:
        raise UrlTooLongError
    try:
        is_short_link = get_comparable_address(long_url).startswith(
            get_comparable_address(short_url_prefix)
        )
    except ValidationError as error:
        raise InvalidUrlError from error
    if is_short_link:
        raise AlreadyShortenedError
    return long_url
