"""Each upload is extracted to a new directory, and one row update makes it the served one."""

import asyncio
import hashlib
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from dataclasses import dataclass
from pathlib import Path
from uuid import UUID, uuid4

from sqlalchemy import func, select
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from mynah.errors import NotFoundError
from mynah.media import MEGABYTE, delete_after_commit, delete_orphans, delete_path
from mynah.random_codes import CODE_PATTERN, generate_code
from mynah.settings import Settings
from mynah.sites.archive import extract_site
from mynah.sites.errors import SiteTakenDownError, StorageFullError
from mynah.sites.models import Site

MEDIA_SUBDIRECTORY = "sites"
QUOTA_ADVISORY_LOCK_ID = 1


@dataclass(frozen=True)
class Revision:
    id: UUID
    byte_count: int


def get_revision_directory(settings: Settings, revision_id: UUID) -> Path:
    return settings.media_directory / MEDIA_SUBDIRECTORY / str(revision_id)


@asynccontextmanager
async def extract_revision(settings: Settings, archive: bytes) -> AsyncIterator[Revision]:
    """Extract `archive` to a new directory, which is deleted if the block raises."""
    revision_id = uuid4()
    directory = get_revision_directory(settings, revision_id)
    try:
        yield Revision(revision_id, await asyncio.to_thread(extract_site, archive, directory))
    except Exception:
        await asyncio.to_thread(delete_path, directory)
        raise


async def lock_site(session: AsyncSession, code: str) -> Site:
    site = await session.get(Site, code, with_for_update=True)
    if site is None:
        raise NotFoundError
    return site


def discard_revision(session: AsyncSession, settings: Settings, site: Site) -> None:
    if site.revision_id:
        delete_after_commit(session, get_revision_directory(settings, site.revision_id))
    site.revision_id, site.byte_count = None, 0


async def activate_revision(
    session: AsyncSession, settings: Settings, code: str, revision: Revision
) -> None:
    site = await lock_site(session, code)
    if site.is_taken_down:
        raise SiteTakenDownError
    discard_revision(session, settings, site)
    site.revision_id, site.byte_count = revision.id, revision.byte_count

    await session.execute(select(func.pg_advisory_xact_lock(QUOTA_ADVISORY_LOCK_ID)))
    total_byte_count = (await session.scalars(select(func.sum(Site.byte_count)))).one()
    if total_byte_count > settings.sites_quota_megabytes * MEGABYTE:
        raise StorageFullError


async def publish_site(
    session: AsyncSession, settings: Settings, archive: bytes, idempotency_key: UUID
) -> str:
    """Return the code of the new site, or of the site already published with `idempotency_key`."""
    key_hash = hashlib.sha256(idempotency_key.bytes).digest()
    async with extract_revision(settings, archive) as revision:
        await session.execute(
            insert(Site)
            .values(code=generate_code(), idempotency_key_hash=key_hash)
            .on_conflict_do_nothing()
        )
        codes = await session.scalars(
            select(Site.code).where(Site.idempotency_key_hash == key_hash)
        )
        code = codes.one()
        await activate_revision(session, settings, code, revision)
    return code


async def republish_site(
    session: AsyncSession, settings: Settings, code: str, archive: bytes
) -> None:
    async with extract_revision(settings, archive) as revision:
        await activate_revision(session, settings, code, revision)


async def unpublish_site(session: AsyncSession, settings: Settings, code: str) -> None:
    discard_revision(session, settings, await lock_site(session, code))


async def take_down_site(session: AsyncSession, settings: Settings, code: str) -> None:
    site = await lock_site(session, code)
    discard_revision(session, settings, site)
    site.is_taken_down = True


async def get_site_directory(session: AsyncSession, settings: Settings, code: str) -> Path:
    site = await session.get(Site, code) if CODE_PATTERN.fullmatch(code) else None
    if site is None or site.revision_id is None:
        raise NotFoundError
    return get_revision_directory(settings, site.revision_id)


async def delete_orphaned_revisions(session: AsyncSession, settings: Settings) -> None:
    revision_ids = await session.scalars(select(Site.revision_id))
    delete_orphans(settings.media_directory / MEDIA_SUBDIRECTORY, set(filter(None, revision_ids)))
