"""Periodic Celery jobs. Each finds its work in the database, so a lost run loses nothing."""

import asyncio
from collections.abc import Awaitable, Callable
from datetime import timedelta

from celery import Celery
from celery.schedules import crontab

from mynah.attachments.service import delete_unused_attachments
from mynah.crash_reports.service import delete_expired_crash_reports
from mynah.database import SessionFactory, build_engine_url, open_session_factory
from mynah.moderation.mail import send_removal_notices
from mynah.rate_limits.service import delete_expired_counters
from mynah.settings import Settings
from mynah.sites.service import delete_orphaned_revisions

MAIL_INTERVAL = timedelta(seconds=15)

Job = Callable[[SessionFactory, Settings], Awaitable[None]]


async def delete_expired_data(session_factory: SessionFactory, settings: Settings) -> None:
    async with session_factory.begin() as session:
        await delete_expired_crash_reports(session)
        await delete_expired_counters(session)
    async with session_factory.begin() as session:
        await delete_orphaned_revisions(session, settings)
        await delete_unused_attachments(session, settings)


async def run_job(job: Job, settings: Settings) -> None:
    async with open_session_factory(settings.database_url) as session_factory:
        await job(session_factory, settings)


def schedule_job(
    celery: Celery, settings: Settings, job: Job, schedule: crontab | timedelta
) -> None:
    @celery.task(name=job.__name__, shared=False)
    def run_task() -> None:
        asyncio.run(run_job(job, settings))

    celery.conf.beat_schedule[job.__name__] = {"task": job.__name__, "schedule": schedule}


def get_broker_url(settings: Settings) -> str:
    if settings.job_broker_url:
        return settings.job_broker_url.get_secret_value()
    return "sqla+" + build_engine_url(settings.database_url).render_as_string(hide_password=False)


def create_celery(settings: Settings) -> Celery:
    celery = Celery("mynah", broker=get_broker_url(settings))
    celery.conf.update(
        beat_schedule={},
        broker_connection_max_retries=None,
        task_ignore_result=True,
        worker_cancel_long_running_tasks_on_connection_loss=True,
        # Celery's own handler would log exception messages.
        worker_hijack_root_logger=False,
    )
    schedule_job(celery, settings, delete_expired_data, crontab(minute=0))
    if settings.smtp_host and settings.operator_email:
        schedule_job(celery, settings, send_removal_notices, MAIL_INTERVAL)
    return celery
