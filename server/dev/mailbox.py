"""An SMTP sink that keeps the worker's mail in memory."""

from collections import deque
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from email import message_from_bytes, policy

from aiosmtpd.controller import Controller
from aiosmtpd.smtp import SMTP, Envelope, Session
from fastapi import APIRouter, FastAPI

from ritma.core.schemas import Schema
from ritma.settings import Settings

MAX_MESSAGES = 200


class CapturedMail(Schema):
    to: str
    subject: str
    text: str
    html: str


class Mailbox:
    def __init__(self) -> None:
        self.messages: deque[CapturedMail] = deque(maxlen=MAX_MESSAGES)

    async def handle_DATA(self, _: SMTP, __: Session, envelope: Envelope) -> str:  # noqa: N802 (aiosmtpd's hook name)
        message = message_from_bytes(envelope.original_content or b"", policy=policy.default)
        text, html = (part.get_content() for part in message.iter_parts())
        self.messages.appendleft(
            CapturedMail(to=message["To"], subject=message["Subject"], text=text, html=html)
        )
        return "250 OK"


def create_mailbox_router(settings: Settings) -> APIRouter:
    mailbox = Mailbox()

    @asynccontextmanager
    async def lifespan(_: FastAPI) -> AsyncIterator[None]:
        controller = Controller(mailbox, hostname=settings.smtp_host, port=settings.smtp_port)
        controller.start()
        yield
        controller.stop()

    router = APIRouter(lifespan=lifespan)

    @router.get("/mailbox")
    async def list_mail() -> list[CapturedMail]:
        return list(mailbox.messages)

    return router
