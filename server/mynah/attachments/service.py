import asyncio
from datetime import timedelta
from pathlib import Path
from uuid import UUID, uuid4

import aiofiles
import aiofiles.os
from sqlalchemy import ColumnElement, delete, exists, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from mynah.attachments.errors import AttachmentUnavailableError
from mynah.attachments.images import reencode_image
from mynah.attachments.models import Attachment
from mynah.errors import NotFoundError
from mynah.forum.models import Reply
from mynah.forum.posts import get_visible_topic
from mynah.media import delete_after_commit, delete_orphans
from mynah.members.models import Member
from mynah.settings import Settings

MEDIA_SUBDIRECTORY = "attachments"
UNUSED_ATTACHMENT_LIFETIME = timedelta(days=7)
IS_UNUSED = ~exists().where(Reply.attachment_key == Attachment.key)


def get_attachment_path(settings: Settings, key: UUID) -> Path:
    return settings.media_directory / MEDIA_SUBDIRECTORY / f"{key}.jpg"


async def create_attachment(
    session: AsyncSession, settings: Settings, owner: Member, content: bytes
) -> UUID:
    image = await asyncio.to_thread(reencode_image, content)
    key = uuid4()
    path = get_attachment_path(settings, key)
    await aiofiles.os.makedirs(path.parent, exist_ok=True)
    async with aiofiles.open(path, "wb") as file:
        await file.write(image.content)
    session.add(Attachment(key=key, owner_id=owner.id, width=image.width, height=image.height))
    return key


async def lock_unused_attachment(session: AsyncSession, owner: Member, key: UUID) -> Attachment:
    attachment = await session.scalar(
        select(Attachment).filter_by(key=key, owner_id=owner.id).where(IS_UNUSED).with_for_update()
    )
    if attachment is None:
        raise AttachmentUnavailableError
    return attachment


async def get_visible_attachment_path(session: AsyncSession, settings: Settings, key: UUID) -> Path:
    """Raise `NotFoundError` unless the image belongs to a visible reply in a visible topic."""
    topic_id = await session.scalar(
        select(Reply.topic_id).where(Reply.attachment_key == key, ~Reply.is_removed)
    )
    if topic_id is None:
        raise NotFoundError
    await get_visible_topic(session, topic_id)
    return get_attachment_path(settings, key)


async def delete_attachments(
    session: AsyncSession, settings: Settings, condition: ColumnElement[bool]
) -> None:
    for key in await session.scalars(delete(Attachment).where(condition).returning(Attachment.key)):
        delete_after_commit(session, get_attachment_path(settings, key))


async def delete_unused_attachments(session: AsyncSession, settings: Settings) -> None:
    keys = await session.scalars(select(Attachment.key))
    delete_orphans(settings.media_directory / MEDIA_SUBDIRECTORY, set(keys))
    is_expired = Attachment.created_at < func.now() - UNUSED_ATTACHMENT_LIFETIME
    await delete_attachments(session, settings, is_expired & IS_UNUSED)
