import asyncio

import pytest
from aiosmtplib import SMTPConnectError, SMTPException
from pydantic import SecretStr

from mynah.jobs import create_celery
from tests.support.smtp_server import run_smtp_server


@pytest.fixture
def settings(settings, unused_tcp_port):
    return settings.model_copy(
        update={
            "smtp_host": "127.0.0.1",
            "smtp_port": unused_tcp_port,
            "operator_email": "operator@mynah.test",
        }
    )


@pytest.fixture(autouse=True)
async def remove_topic(topic_id, report_post):
    await report_post(topic_id, 4)


async def run_mail_job(settings):
    await asyncio.to_thread(create_celery(settings).tasks["send_removal_notices"])


async def test_removal_mails_restore_command_to_operator(settings, topic_id):
    async with run_smtp_server(settings.smtp_port) as messages:
        await run_mail_job(settings)

    [message] = messages
    assert message["To"] == "operator@mynah.test"
    assert f"moderation restore {topic_id}" in message.get_content()


async def test_removal_is_mailed_once(settings):
    async with run_smtp_server(settings.smtp_port) as messages:
        await run_mail_job(settings)
        await run_mail_job(settings)

    assert len(messages) == 1


async def test_failed_mail_is_sent_by_next_run(settings):
    with pytest.raises(SMTPConnectError):
        await run_mail_job(settings)

    async with run_smtp_server(settings.smtp_port) as messages:
        await run_mail_job(settings)

    assert len(messages) == 1


async def test_password_is_not_sent_without_encryption(settings):
    settings.smtp_username, settings.smtp_password = "operator", SecretStr("password")

    async with run_smtp_server(settings.smtp_port):
        with pytest.raises(SMTPException, match="STARTTLS"):
            await run_mail_job(settings)
