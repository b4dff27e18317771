"""Delivers approvals to the WebSockets of every worker, through PostgreSQL's LISTEN and NOTIFY."""

import asyncio
import logging
from collections.abc import Iterator
from contextlib import contextmanager, suppress

import psycopg
from sqlalchemy import func, select
from sqlalchemy.ext.asyncio import AsyncSession

from ritma.core.database import CONNECT_TIMEOUT_SECONDS

CHANNEL = "tv_pairing_approved"
KEEPALIVE_IDLE_SECONDS = 30
RECONNECT_DELAY_SECONDS = 1

logger = logging.getLogger(__name__)


async def publish_approval(database: AsyncSession, secret_hash: str) -> None:
    """Notify every worker when the transaction commits."""
    await database.execute(select(func.pg_notify(CHANNEL, secret_hash)))


class ApprovalListener:
    """Shares one connection, opened outside the pool on first use, among a worker's WebSockets."""

    def __init__(self, database_url: str) -> None:
        self.connection_url = database_url.replace("+psycopg", "", 1)
        self.subscriptions: dict[asyncio.Event, str] = {}
        self.task: asyncio.Task[None] | None = None

    @contextmanager
    def watch_pairing(self, secret_hash: str) -> Iterator[asyncio.Event]:
        """Yield an event that is set whenever the pairing may have been approved."""
        if self.task is None:
            self.task = asyncio.create_task(self.maintain_connection())
        event = asyncio.Event()
        self.subscriptions[event] = secret_hash
        try:
            yield event
        finally:
            del self.subscriptions[event]

    async def aclose(self) -> None:
        if self.task is not None:
            self.task.cancel()
            with suppress(asyncio.CancelledError):
                await self.task

    async def maintain_connection(self) -> None:
        while True:
            try:
                await self.dispatch_notifications()
            except psycopg.Error as error:
                logger.warning("The connection listening on %s failed: %s", CHANNEL, error)
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def dispatch_notifications(self) -> None:
        async with await psycopg.AsyncConnection.connect(
            self.connection_url,
            autocommit=True,
            connect_timeout=CONNECT_TIMEOUT_SECONDS,
            keepalives_idle=KEEPALIVE_IDLE_SECONDS,
        ) as connection:
            await connection.execute(f"LISTEN {CHANNEL}")
            # Notifications sent before LISTEN are lost, so every subscriber checks again.
            for event in self.subscriptions:
                event.set()
            async for notification in connection.notifies():
                for event, secret_hash in self.subscriptions.items():
                    if secret_hash == notification.payload:
                        event.set()
