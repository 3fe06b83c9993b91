"""The caller's identity, from the X-Device-Id and X-Device-Secret headers."""

from typing import Annotated
from uuid import UUID

from fastapi import Depends, Header, Path, Request, params

from mynah.database import SessionDependency
from mynah.errors import InvalidCredentialsError
from mynah.members.credentials import Credentials, find_device_member
from mynah.members.errors import BannedError
from mynah.members.models import Member
from mynah.rate_limits.dependencies import RateLimiterDependency
from mynah.rate_limits.policies import MEMBER_WRITES, RateLimit

DEVICE_ID_HEADER = Header(alias="X-Device-Id")
DEVICE_SECRET_HEADER = Header(alias="X-Device-Secret", pattern="^[0-9a-fA-F]{64}$")

MemberIdParameter = Annotated[UUID, Path(alias="memberId")]


async def get_credentials(
    device_id: Annotated[UUID, DEVICE_ID_HEADER], secret: Annotated[str, DEVICE_SECRET_HEADER]
) -> Credentials:
    return Credentials(device_id, secret)


CredentialsDependency = Annotated[Credentials, Depends(get_credentials)]


async def authenticate_member(
    request: Request,
    credentials: CredentialsDependency,
    session: SessionDependency,
    rate_limiter: RateLimiterDependency,
) -> Member:
    """Return the caller. A write is also rate-limited, and locks the caller's row until commit.

    The lock serialises each member's writes, so a check on the member's own rows (a repeated
    ID, the number of pending requests) still holds when the write commits.
    """
    is_write = request.method != "GET"
    member = await find_device_member(session, credentials, should_lock=is_write)
    if member is None:
        raise InvalidCredentialsError
    if is_write:
        await rate_limiter.count_request(MEMBER_WRITES, str(member.id))
    return member


PossiblyBannedMemberDependency = Annotated[Member, Depends(authenticate_member)]


async def get_active_member(member: PossiblyBannedMemberDependency) -> Member:
    if member.is_banned:
        raise BannedError
    return member


MemberDependency = Annotated[Member, Depends(get_active_member)]


async def get_optional_member(
    session: SessionDependency,
    device_id: Annotated[UUID | None, DEVICE_ID_HEADER] = None,
    secret: Annotated[str | None, DEVICE_SECRET_HEADER] = None,
) -> Member | None:
    """Return the caller of a public route, or None when the request has no credentials."""
    if device_id is None and secret is None:
        return None
    if device_id is None or secret is None:
        raise InvalidCredentialsError
    member = await find_device_member(session, Credentials(device_id, secret), should_lock=False)
    if member is None:
        raise InvalidCredentialsError
    return member


OptionalMemberDependency = Annotated[Member | None, Depends(get_optional_member)]


def limit_per_member(limit: RateLimit) -> params.Depends:
    async def count_request(member: MemberDependency, rate_limiter: RateLimiterDependency) -> None:
        await rate_limiter.count_request(limit, str(member.id))

    return params.Depends(count_request)
