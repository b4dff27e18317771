import asyncio
from email.message import EmailMessage
from email.utils import formatdate, make_msgid
from urllib.parse import urlsplit

import aiosmtplib
from celery import Celery

from ritma.settings import Settings

SEND_MAIL_TASK = "send_mail"
IMPLICIT_TLS_PORT = 465
SMTP_TIMEOUT_SECONDS = 20
# A retry that waited longer than the queue's visibility timeout would be delivered twice.
MAX_RETRY_DELAY_SECONDS = 60
MAX_RETRIES = 15


class MailDeliveryError(Exception):
    """Names only the SMTP error's type, because its text can contain the recipient."""


async def deliver_mail(settings: Settings, *, to: str, subject: str, text: str, html: str) -> None:
    message = EmailMessage()
    message["From"] = settings.mail_sender
    message["To"] = to
    message["Subject"] = subject
    message["Date"] = formatdate()
    message["Message-ID"] = make_msgid(domain=urlsplit(settings.public_url).hostname)
    message.set_content(text)
    message.add_alternative(html, subtype="html")
    use_implicit_tls = settings.smtp_port == IMPLICIT_TLS_PORT
    try:
        await aiosmtplib.send(
            message,
            hostname=settings.smtp_host,
            port=settings.smtp_port,
            username=settings.smtp_username,
            password=settings.smtp_password.get_secret_value() if settings.smtp_password else None,
            use_tls=use_implicit_tls,
            start_tls=settings.smtp_require_tls and not use_implicit_tls,
            timeout=SMTP_TIMEOUT_SECONDS,
        )
    except (aiosmtplib.SMTPException, OSError) as error:
        raise MailDeliveryError(type(error).__name__) from None


def register_mail_task(celery: Celery, settings: Settings) -> None:
    @celery.task(
        name=SEND_MAIL_TASK,
        shared=False,
        autoretry_for=(MailDeliveryError,),
        retry_backoff=True,
        retry_backoff_max=MAX_RETRY_DELAY_SECONDS,
        max_retries=MAX_RETRIES,
    )
    def send_mail(*, to: str, subject: str, text: str, html: str) -> None:
        asyncio.run(deliver_mail(settings, to=to, subject=subject, text=text, html=html))
