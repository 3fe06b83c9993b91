import hashlib

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from mynah.errors import NotFoundError
from mynah.random_codes import CODE_PATTERN, generate_code
from mynah.shortener.errors import LinkDisabledError
from mynah.shortener.models import ShortLink


async def create_link(session: AsyncSession, long_url: str) -> str:
    """Return the code for `long_url`. An address has one code, so a disabled one stays disabled."""
    long_url_hash = hashlib.sha256(long_url.encode()).digest()
    await session.execute(
        insert(ShortLink)
        .values(code=generate_code(), long_url=long_url, long_url_hash=long_url_hash)
        .on_conflict_do_nothing()
    )
    link = (await session.scalars(select(ShortLink).filter_by(long_url_hash=long_url_hash))).one()
    if link.is_disabled:
        raise LinkDisabledError
    return link.code


async def get_enabled_link(session: AsyncSession, code: str) -> ShortLink:
    link = await session.get(ShortLink, code) if CODE_PATTERN.fullmatch(code) else None
    if link is None:
        raise NotFoundError
    if link.is_disabled:
        raise LinkDisabledError
    return link


async def disable_link(session: AsyncSession, code: str) -> None:
    link = await get_enabled_link(session, code)
    link.is_disabled = True
