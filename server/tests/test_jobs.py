import asyncio
import os
from datetime import timedelta
from uuid import uuid4

import pytest
from sqlalchemy import func, select, update

from mynah.attachments.models import Attachment
from mynah.crash_reports.models import CrashReport
from mynah.jobs import create_celery
from mynah.rate_limits.models import RateLimitCounter
from tests.support.files import build_zip, list_media_files
from tests.test_crash_reports import REPORT


async def run_cleanup_job(settings):
    await asyncio.to_thread(create_celery(settings).tasks["delete_expired_data"])


async def backdate_column(session_factory, column, day_count):
    async with session_factory.begin() as session:
        await session.execute(
            update(column.class_).values({column: column - timedelta(days=day_count)})
        )


async def count_rows(session_factory, model):
    async with session_factory() as session:
        return await session.scalar(select(func.count()).select_from(model))


def test_only_cleanup_is_scheduled_without_smtp(settings):
    assert list(create_celery(settings).conf.beat_schedule) == ["delete_expired_data"]


@pytest.mark.parametrize(("day_count", "expected_row_count"), [(29, 1), (31, 0)])
async def test_crash_reports_expire_after_30_days(
    client, settings, session_factory, day_count, expected_row_count
):
    await client.post("/crash-reports", json=REPORT)
    await backdate_column(session_factory, CrashReport.created_at, day_count)

    await run_cleanup_job(settings)

    assert await count_rows(session_factory, CrashReport) == expected_row_count


async def test_expired_rate_limit_counters_are_deleted(settings, session_factory, author):
    await backdate_column(session_factory, RateLimitCounter.expires_at, 1)

    await run_cleanup_job(settings)

    assert await count_rows(session_factory, RateLimitCounter) == 0


async def test_only_old_unused_attachments_are_deleted(settings, session_factory, author, topic_id):
    used_key = await author.create_attachment()
    await author.create_reply(topic_id, attachmentKey=used_key)
    await author.create_attachment()
    await backdate_column(session_factory, Attachment.created_at, 8)
    recent_key = await author.create_attachment()

    await run_cleanup_job(settings)

    assert {path.stem for path in list_media_files(settings)} == {used_key, recent_key}


@pytest.mark.parametrize("subdirectory", ["sites", "attachments"])
async def test_only_old_files_without_a_row_are_deleted(client, settings, author, subdirectory):
    await client.post("/sites", files={"file": build_zip({"index.html": "Home"})})
    await author.create_attachment()
    old_orphan_path = settings.media_directory / subdirectory / str(uuid4())
    old_orphan_path.touch()
    for path in settings.media_directory.rglob("*"):
        os.utime(path, (0, 0))
    old_orphan_path.with_name(str(uuid4())).touch()
    initial_paths = set(list_media_files(settings))

    await run_cleanup_job(settings)

    assert initial_paths - set(list_media_files(settings)) == {old_orphan_path}
