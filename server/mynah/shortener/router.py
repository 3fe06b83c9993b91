from http import HTTPStatus

from fastapi import APIRouter, Response

from mynah.database import SessionDependency
from mynah.rate_limits import policies
from mynah.rate_limits.dependencies import limit_per_address
from mynah.settings import PublicUrlDependency
from mynah.shortener import service
from mynah.shortener.schemas import ShortLinkCreate, ShortLinkResponse
from mynah.shortener.urls import parse_long_url

router = APIRouter(tags=["shortener"])


@router.post("/shorten", dependencies=[limit_per_address(policies.SHORT_LINKS)])
async def shorten_url(
    body: ShortLinkCreate, session: SessionDependency, public_url: PublicUrlDependency
) -> ShortLinkResponse:
    """The same address always gets the same short link."""
    short_url_prefix = f"{public_url}/s/"
    code = await service.create_link(session, parse_long_url(body.long_url, short_url_prefix))
    return ShortLinkResponse(short_url=short_url_prefix + code)


@router.api_route("/s/{code}", methods=["GET", "HEAD"], include_in_schema=False)
async def follow_link(code: str, session: SessionDependency) -> Response:
    link = await service.get_enabled_link(session, code)
    # RedirectResponse would re-encode the address. Browsers would cache a permanent redirect
    # beyond the link's being disabled.
    return Response(status_code=HTTPStatus.FOUND, headers={"Location": link.long_url})
