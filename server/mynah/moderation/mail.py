from email.message import EmailMessage
from email.utils import formatdate

import aiosmtplib
from sqlalchemy import select

from mynah.database import SessionFactory
from mynah.forum.models import Post
from mynah.moderation.formatting import format_post
from mynah.moderation.models import RemovalNotice
from mynah.settings import Settings

IMPLICIT_TLS_PORT = 465
SMTP_TIMEOUT_SECONDS = 10


def build_removal_mail(settings: Settings, post: Post) -> EmailMessage:
    mail = EmailMessage()
    mail["From"] = settings.smtp_sender or settings.operator_email
    mail["To"] = settings.operator_email
    mail["Date"] = formatdate()
    mail["Subject"] = f"Mynah: reports removed a {post.kind}"
    mail.set_content(
        f"Members' reports removed {format_post(post)}\n\n"
        f"To restore it:\npython -m mynah moderation restore {post.id}\n"
    )
    return mail


async def send_mail(settings: Settings, mail: EmailMessage) -> None:
    uses_implicit_tls = settings.smtp_port == IMPLICIT_TLS_PORT
    password = settings.smtp_password.get_secret_value() if settings.smtp_password else None
    await aiosmtplib.send(
        mail,
        hostname=settings.smtp_host,
        port=settings.smtp_port,
        username=settings.smtp_username,
        password=password,
        use_tls=uses_implicit_tls,
        # A password requires STARTTLS. None uses it only if the server offers it.
        start_tls=True if password and not uses_implicit_tls else None,
        timeout=SMTP_TIMEOUT_SECONDS,
    )


async def send_removal_notices(session_factory: SessionFactory, settings: Settings) -> None:
    """Mail each pending notice. One that fails stays pending for the next run."""
    while True:
        async with session_factory.begin() as session:
            notice = await session.scalar(
                select(RemovalNotice).limit(1).with_for_update(skip_locked=True)
            )
            if notice is None:
                return
            await send_mail(settings, build_removal_mail(settings, notice.post))
            await session.delete(notice)
